import { pack } from '@/content/en';

import { describeReadings } from '../describeReadings';

const { read } = pack;

describeReadings('a then-and-now has both its times, which are no facts', read, [
    [
        'our balcony in April vs September',
        'before-after',
        { traits: ['elapsed'], slots: { outset: 'in April', milestone: 'in September' } },
    ],
    [
        'my posture, January vs June',
        'before-after',
        { facts: [], slots: { outset: 'in January', milestone: 'in June' } },
    ],
    [
        'my kitten at 8 weeks vs 2 years',
        null,
        { slots: { outset: 'at 8 weeks', milestone: 'at 2 years' } },
    ],
    [
        'our hall the day we moved in vs now',
        'before-after',
        { slots: { outset: 'on the day we moved in', milestone: 'now' } },
    ],
    [
        'my lashes after 8 weeks of serum',
        'before-after',
        { slots: { outset: 'at the start', milestone: '8 weeks later' } },
    ],
    [
        'learning cello, week 1 vs week 12',
        'before-after',
        { facts: [], slots: { milestone: 'in week 12' } },
    ],
    ['iPhone 14 vs iPhone 15', 'talking-head', { traits: [] }],
    ['Rome in summer vs winter', 'talking-head', { traits: [], slots: { b: 'Rome in winter' } }],
]);

describeReadings('a stretch without something is an experiment', read, [
    [
        'I went two weeks without my phone',
        null,
        { form: 'experiment', slots: { span: 'two weeks', task: 'go without my phone' } },
    ],
]);

describeReadings('a striking number is a stat', read, [
    ['I applied to 214 jobs', null, { slots: { stat: '214 jobs' } }],
    ['I waited 3 hours for a burger', null, { slots: { stat: '3 hours' } }],
    ['why I only own 3 mugs', null, { slots: { stat: 'only 3 mugs' } }],
    ['me refreshing my inbox every 2 minutes', 'comedy', { slots: { stat: 'every 2 minutes' } }],
    ['5am shift at the airport', 'day-in-life', { slots: { stat: 'a 5am shift' } }],
]);

describeReadings('a day has its occasion and a sentence', read, [
    [
        'Open the kiosk with me on my own',
        null,
        {
            slots: {
                task: 'open the kiosk',
                occasion: 'on my own',
                sentence: "I'm opening the kiosk on my own",
            },
        },
    ],
    [
        'Pack orders with me the night before Easter',
        'day-in-life',
        { slots: { occasion: 'the night before Easter' } },
    ],
    [
        '3am alarm at our orchard during picking',
        'day-in-life',
        {
            slots: {
                occasion: 'during picking',
                sentence: "I've got a 3am alarm at our orchard during picking",
            },
        },
    ],
]);

test('an age in the subject is not one of the two times', () => {
    expect(read('learning to swim at 50, day 1 vs day 90', 'before-after').slots).toMatchObject({
        outset: 'on day 1',
        milestone: 'on day 90',
    });
});
