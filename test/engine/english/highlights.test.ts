import { pack } from '@/content/en';

import { describeReadings } from '../describeReadings';

const { read } = pack;

describeReadings('a hook gets the gist and the most telling number', read, [
    [
        'my rabbit secretly chews my charger during every video call',
        null,
        { slots: { gist: 'my rabbit chews my charger' } },
    ],
    ['repainting the shed, 9 hours on a ladder', null, { slots: { stat: '9 hours on a ladder' } }],
]);

test('a gist never cuts off what a negation depends on', () => {
    expect(read('never water your orchids with ice from the freezer').slots.gist).toBeUndefined();
});

test.each([
    ['I went to work at 5 every morning for a month', 'before-after', 'gist'],
    ['Revise with me the evening before my exam', 'day-in-life', 'gist'],
    ['I ate at the oldest cafe on the main street', 'store-review', 'angle.object'],
    ['room 12', 'twist-drama', 'sentence'],
    ['Why I never lend tools to neighbours anymore', 'talking-head', 'spark'],
])('"%s" under %s has no %s', (idea, template, slot) => {
    expect(read(idea, template).slots[slot]).toBeUndefined();
});
