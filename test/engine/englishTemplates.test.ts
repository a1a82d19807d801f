import * as fc from 'fast-check';

import { lexicon } from '@/content/en/lexicon';
import { createEnglishReader } from '@/engine/read/english';

const read = createEnglishReader(lexicon, []);

const SETTLED = [
    [
        'before-after',
        "the grill hasn't been scrubbed in years",
        { form: 'change', slots: { thing: 'grill' } },
    ],
    [
        'twist-drama',
        'a busker plays outside the bank, one morning he is gone',
        { slots: { twist: 'one morning he is gone' }, facts: [] },
    ],
    [
        'before-after',
        'Before: bare wall. After: gallery',
        { form: 'change', slots: { goal: 'a gallery' } },
    ],
    [
        'comedy',
        'goat eats my map, demands dessert',
        { slots: { turn: 'the goat demands dessert' } },
    ],
    [
        'twist-drama',
        'my kettle boils at midnight. I unplugged it in May',
        { form: 'plot', slots: { twist: 'I unplugged it in May' } },
    ],
    [
        'twist-drama',
        'a tailor sews a coat for a rival, but the rival is blind',
        { slots: { twist: 'the rival is blind' } },
    ],
    [
        'comedy',
        'I alphabetised my spices. I only use salt',
        { form: 'situation', slots: { turn: 'I only use salt' } },
    ],
    [
        'comedy',
        'assembling a tent in the wind',
        { slots: { setup: "I'm assembling a tent in the wind" } },
    ],
    [
        'before-after',
        'coal cellar → reading nook',
        { form: 'change', slots: { goal: 'a reading nook' }, facts: [] },
    ],
    [
        'before-after',
        "I couldn't swim in June. Now I swim a mile",
        { form: 'change', slots: { goal: 'swimming a mile' }, facts: [] },
    ],
    [
        'day-in-life',
        'night porter, 9 floors, 2 radios',
        {
            form: 'routine',
            slots: { role: 'night porter' },
            items: [],
            facts: [{ text: '9 floors' }, { text: '2 radios' }],
        },
    ],
    [
        'tutorial',
        'leek soup for fussy eaters',
        { form: 'howto', slots: { task: 'make leek soup' }, facts: [{ text: 'for fussy eaters' }] },
    ],
    ['tutorial', 'banjo chords', { slots: { task: 'play banjo chords', object: 'banjo' } }],
    [
        'product-seeding',
        'Sore neck? buckwheat pillows',
        { form: 'thing', slots: { thing: 'buckwheat pillows', question: 'sore neck' } },
    ],
    [
        'store-review',
        'the noodle bar by the pier, $6... is it too cheap?',
        { form: 'review', slots: { question: 'is it too cheap' }, facts: [{ kind: 'price' }] },
    ],
];

test.each(SETTLED)('%s settles "%s"', (template, idea, brief) => {
    expect(read(idea, template)).toMatchObject(brief);
});

test.each([
    [
        'Product: cork coasters. Audience: renters. Goal: more sales. CTA: tap the link',
        {
            slots: { thing: 'cork coasters', audience: 'renters' },
            facts: [{ text: 'for renters' }, { kind: 'terms', text: 'tap the link' }],
        },
    ],
    ['missing ferret, last seen by the canal', { traits: ['notice:appeal'] }],
    ['thank you for 300 orders', { traits: ['notice:thanks'] }],
    ['what night shifts taught me', { slots: { topic: 'night shifts' } }],
    ["explain tides like I'm 5", { form: 'question', slots: { question: 'what are tides' } }],
    [
        '2 phrases to retire: no offence but, calm down',
        { items: [{ said: '"no offence but"' }, { said: '"calm down"' }] },
    ],
    [
        'decision fatigue',
        { slots: { 'thing.the': 'decision fatigue', 'thing.short': 'decision fatigue' } },
    ],
    [
        'hiking socks, waterproof, 4 sizes',
        { facts: [{ said: "they're waterproof" }, { said: 'they come in 4 sizes' }] },
    ],
    [
        'my rabbit secretly chews my charger during every video call',
        { slots: { gist: 'my rabbit chews my charger' } },
    ],
    ['repainting the shed, 9 hours on a ladder', { slots: { stat: '9 hours on a ladder' } }],
])('%s', (idea, brief) => {
    expect(read(idea)).toMatchObject(brief);
});

test('a gist never cuts off what a negation depends on', () => {
    expect(read('never water your orchids with ice from the freezer').slots.gist).toBeUndefined();
});

test('only an occupation is a role', () => {
    expect(read('a day as an introvert', 'day-in-life').slots.role).toBeUndefined();
});

test('under any template, a form has the slots that it promises', () => {
    const promised = {
        plot: ['claim', 'setup'],
        situation: ['setup'],
        change: ['thing', 'topic'],
        routine: ['topic'],
        howto: ['task', 'topic'],
        thing: ['thing', 'topic'],
        review: ['thing', 'topic'],
    };
    const words = fc.array(fc.constantFrom(...SETTLED.flatMap(([, idea]) => idea.split(' '))), {
        minLength: 1,
        maxLength: 12,
    });
    fc.assert(
        fc.property(
            words,
            fc.constantFrom(...SETTLED.map(([template]) => template)),
            (idea, template) => {
                const { form, slots } = read(idea.join(' '), template);
                expect(['title', ...(promised[form] ?? [])].filter((name) => !slots[name])).toEqual(
                    [],
                );
            },
        ),
        { seed: 1, numRuns: 1500 },
    );
});
