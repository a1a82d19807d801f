import { pack } from '@/content/en';

import { describeReadings } from '../describeReadings';

const { read } = pack;

describeReadings('a how-to finds its task', read, [
    ['the trick to fluffy rice', 'tutorial', { slots: { task: 'make fluffy rice' } }],
    ["Can't whistle? Start here", 'tutorial', { slots: { task: 'whistle' } }],
    [
        'wrap a bottle in 4 steps',
        null,
        { form: 'howto', count: 4, slots: { task: 'wrap a bottle' } },
    ],
    ['get ink out of a cardigan', null, { form: 'howto', meaning: 'cleans' }],
]);

describeReadings('a command or a question keeps its sense', read, [
    ['how to not burn toast', null, { slots: { task: 'avoid burning toast' } }],
    ['can I freeze hummus?', 'tutorial', { slots: { task: 'freeze hummus' } }],
    ['my scones are always flat', 'tutorial', { slots: { task: 'fix my scones' } }],
    ['avoid these 4 plants', null, { count: 4, traits: expect.arrayContaining(['list:mistakes']) }],
    ['help us mend the village hall', null, { form: 'notice' }],
    ['building a bench', 'before-after', { form: 'change' }],
]);

test.each([
    ['shine a kettle with half a lemon in 2 minutes', { limit: '2 minutes' }],
    ['lift a carpet dent using an ice cube', { aid: 'an ice cube' }],
    [
        'open a jar when the lid is stuck',
        { aim: 'open a jar when the lid is stuck', proviso: 'when the lid is stuck' },
    ],
    ['How do I waterproof my boots?', { 'aim.you': 'waterproof your boots' }],
    [
        'wax your skis so they glide',
        { proviso: 'so they glide', 'aim.my': 'wax my skis so they glide' },
    ],
    ["how to park when you're nervous", { 'aim.my': "park when I'm nervous" }],
    ['lay gravel', { task: 'lay gravel' }],
])('the how-to "%s" keeps its angle', (idea, slots) => {
    expect(read(idea, 'tutorial').slots).toMatchObject(slots);
});

test('what a dish contains is not what it is made with', () => {
    expect(read('make porridge with raisins', 'tutorial').slots.aid).toBeUndefined();
});

test.each([
    ['bleed a heater: open the valve, wait for water, close it', 'wait for water'],
    ['jelly: dissolve the cubes, pour, chill', 'chill'],
])('no step of %j is taken for a note to the app', (idea, step) => {
    expect(read(idea, 'tutorial').items.map(({ said }) => said)).toContain(step);
});
