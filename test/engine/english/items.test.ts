import { pack } from '@/content/en';

import { describeReadings } from '../describeReadings';

const { read } = pack;
const items = (idea, template) => read(idea, template).items.map(({ said }) => said);

describeReadings('parts after a heading are items', read, [
    [
        'before a long hike: eat well, pack socks',
        'talking-head',
        { items: [{ said: 'eat well' }, { said: 'pack socks' }] },
    ],
    ['how to steam leeks, trim them, low heat, lid on', 'tutorial', { items: { length: 3 } }],
    ['cork mat: light, grippy, $30', 'product-seeding', { items: [] }],
]);

test('steps keep their order, and a list inside a step stays in it', () => {
    const brief = read('flapjacks: melt butter, sugar and syrup, stir in oats, then bake');
    expect(brief.items.map((item) => item.said)).toEqual([
        'melt butter, sugar and syrup',
        'stir in oats',
        'bake',
    ]);
    expect(brief.traits).toContain('steps');
});

test('steps with no heading start with the first of them', () => {
    expect(
        pack
            .read('1. soak the beans 2. drain them 3. boil for an hour')
            .items.map((item) => item.said),
    ).toEqual(['soak the beans', 'drain them', 'boil for an hour']);
});

test('steps get the small words that they were typed without', () => {
    const idea = 'Quick broth: bowl of water, half an onion, spoon of miso, simmer 10 min';
    expect(items(idea, 'tutorial')).toEqual([
        'start with a bowl of water',
        'add half an onion',
        'add a spoon of miso',
        'simmer for 10 minutes',
    ]);
});

test('steps typed as bare nouns become instructions', () => {
    const { items } = read('Iced tea: steep the leaves, honey, fridge', 'tutorial');
    expect(items.map(({ said }) => said)).toEqual([
        'steep the leaves',
        'add the honey',
        'put it in the fridge',
    ]);
});

test('the happenings of a story are whole clauses', () => {
    expect(
        pack
            .read('I missed my train, hired a bike, rode into a hedge')
            .items.map((item) => item.shown),
    ).toEqual(['you missed your train', 'you hired a bike', 'you rode into a hedge']);
});
