import { pack } from '@/content/en';

import { describeReadings } from '../describeReadings';

const { read } = pack;

describeReadings('a side keeps the shared head and leaves the condition', read, [
    [
        'renting vs buying if you move a lot',
        'talking-head',
        { slots: { b: 'buying', condition: 'if you move a lot' } },
    ],
    [
        'travelling alone vs with friends',
        'talking-head',
        { slots: { b: 'travelling with friends' } },
    ],
]);

describeReadings('an opening that looks like an action may be a subject or a name', read, [
    [
        'gardening counts as a workout',
        'talking-head',
        { slots: { topic: 'gardening', claim: 'gardening counts as a workout' } },
    ],
    [
        'Rabbit sitting at your place, £12 a visit',
        'product-seeding',
        { form: 'service', slots: { thing: 'rabbit sitting' } },
    ],
    [
        'rusted out wheelbarrow',
        'before-after',
        { slots: { thing: 'rusted-out wheelbarrow', state: 'rusted-out' } },
    ],
]);

describeReadings('a task or a topic ends where its phrase does', read, [
    [
        'POV: you lie down for a minute and the phone rings',
        'comedy',
        { slots: { aim: 'lie down for a minute' } },
    ],
    ['Why I quit smoking at 40', 'talking-head', { slots: { topic: 'quitting smoking' } }],
    [
        "Spotify trick for when you're offline",
        'tutorial',
        { slots: { proviso: "when you're offline" } },
    ],
]);

describeReadings('a source or an owner is a twist, and a storey is a place', read, [
    [
        'The love letters were written by her best friend',
        'twist-drama',
        { slots: { premise: 'the love letters were a mystery' } },
    ],
    [
        'the stray cat turns out to belong to the mayor',
        'twist-drama',
        { slots: { twist: 'the stray cat belongs to the mayor' } },
    ],
    [
        'a porter hears knocking on the 13th floor',
        'twist-drama',
        { slots: { location: '13th floor' } },
    ],
]);

describeReadings('a headline is made a sentence', read, [
    [
        'the problem with open offices',
        'talking-head',
        { slots: { sentence: "let's talk about the problem with open offices" } },
    ],
    [
        'fluffy pancakes without eggs',
        'tutorial',
        { slots: { sentence: "here's how to make fluffy pancakes without eggs" } },
    ],
    [
        'hallway makeover on a budget',
        'before-after',
        { slots: { sentence: 'this is the hallway makeover on a budget' } },
    ],
    ['80% of resolutions fail', 'talking-head', { slots: { claim: '80% of resolutions fail' } }],
]);

describeReadings('what is said of an activity or a decade is a claim', read, [
    ['Saying no gets easier', 'talking-head', { slots: { claim: 'saying no gets easier' } }],
    ['your 30s are underrated', 'talking-head', { slots: { claim: 'your 30s are underrated' } }],
]);

describeReadings('a hole in the wall is a place', read, [
    ['hole in the wall tacos, cash only', 'store-review', { form: 'review', kind: 'eatery' }],
]);

describeReadings('what follows a bar is a subtitle, unless it lists facts', read, [
    [
        'Acme tint | full face, swatches',
        'product-seeding',
        {
            facts: [
                { kind: 'subtitle', text: 'full face' },
                { kind: 'subtitle', text: 'swatches' },
            ],
        },
    ],
    [
        'canvas tote | inside pocket | $20',
        'product-seeding',
        { facts: [{ kind: 'detail' }, { kind: 'price' }] },
    ],
]);

describeReadings('a confession is a true story, not a plot', read, [
    ['TIFU by waving at the wrong uncle', 'twist-drama', { form: 'event' }],
]);

test('one of several "activities" is an activity', () => {
    expect(read('6 car activities for twins').slots.unit).toBe('activity');
});
