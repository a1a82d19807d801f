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
