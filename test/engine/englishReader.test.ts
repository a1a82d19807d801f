import * as fc from 'fast-check';

import { lexicon } from '@/content/en/lexicon';
import { createEnglishReader } from '@/engine/read/english';

import { missingSlots } from './readerContract';

const kits = Object.entries({
    fruit: ['apple', 'pear'],
    gadgets: ['gadget'],
    baking: ['baking', 'scone'],
    dogs: ['dog', 'puppy'],
    yoga: ['yoga'],
    cleaning: ['cleaning', 'drain'],
    dance: ['tango'],
}).map(([id, words]) => ({ id, words }));
const read = createEnglishReader(lexicon, kits);

const EXAMPLES = [
    [
        'waxed canvas aprons, two pockets, $48',
        'thing',
        {
            thing: 'waxed canvas aprons',
            'thing.this': 'these waxed canvas aprons',
            'thing.short': 'the aprons',
        },
    ],
    [
        'our gutter cleaning service, from $60',
        'service',
        { 'thing.the': 'our gutter cleaning service', 'thing.you': 'your cleaning service' },
    ],
    [
        'my rabbit chews my charger',
        'statement',
        {
            cast: 'my rabbit',
            'cast.you': 'your rabbit',
            deed: 'chews my charger',
            'deed.ing': 'chewing my charger',
        },
    ],
    [
        'why i sold my motorbike',
        'statement',
        { claim: 'I sold my motorbike', task: 'sell my motorbike' },
    ],
    ['dropped my passport in a lake', 'event', { claim: 'I dropped my passport in a lake' }],
    [
        'sailor finds a letter in his coat',
        'plot',
        { setup: 'a sailor finds a letter in his coat', cast: 'the sailor' },
    ],
    [
        'when you hold the door and they start running',
        'situation',
        { setup: 'you hold the door', turn: 'they start running' },
    ],
    ['me hiding from my emails', 'situation', { setup: "I'm hiding from my emails" }],
    ['omar hides a key in the piano', 'plot', { cast: 'Omar', thing: 'key' }],
    [
        'what if pigeons had jobs',
        'whatif',
        { claim: 'pigeons had jobs', premise: 'what if pigeons had jobs?' },
    ],
    [
        'why does bread go stale',
        'question',
        { question: 'why does bread go stale', topic: 'bread' },
    ],
    [
        'how do i descale my kettle',
        'howto',
        {
            task: 'descale my kettle',
            'task.ing': 'descaling my kettle',
            'task.you': 'descale your kettle',
        },
    ],
    ['how to open a jar with a spoon', 'howto', { aid: 'a spoon' }],
    [
        'six camping mistakes',
        'list',
        { list: 'camping mistakes', unit: 'mistake', units: 'mistakes' },
    ],
    ['$4 umbrella vs $40 umbrella', 'comparison', { a: 'the $4 umbrella', b: 'the $40 umbrella' }],
    [
        'is the new noodle bar worth the queue?',
        'review',
        { 'thing.the': 'the noodle bar', location: 'Noodle bar' },
    ],
    [
        'I swam every morning for six weeks',
        'experiment',
        { task: 'swim every morning', span: 'six weeks' },
    ],
    [
        'converting our attic into an office',
        'change',
        { 'thing.the': 'our attic', goal: 'an office' },
    ],
    ['a day as an electrician', 'routine', { role: 'electrician', 'role.a': 'an electrician' }],
    ['now hiring: evening cook, apply by June 9', 'notice', { 'role.a': 'an evening cook' }],
];

describe('forms', () => {
    test.each(EXAMPLES)('%s', (idea, form, slots) => {
        expect(read(idea)).toMatchObject({ form, slots });
    });

    test.each(EXAMPLES)('%s reads the same in capitals and Title Case', (idea) => {
        const brief = read(idea);
        expect(read(idea.toUpperCase())).toEqual(brief);
        expect(read(idea.replace(/(^| )[a-z]/g, (start) => start.toUpperCase()))).toEqual(brief);
    });

    test.each(['mein Hund frisst meine Socken', '周末去爬山', 'qwfp zxcv'])(
        '%s is only shown',
        (idea) => {
            expect(read(idea)).toMatchObject({ form: 'unknown', kit: null });
            expect(read(idea).slots).toEqual({ title: idea });
        },
    );
});

describe('twists', () => {
    test.each([
        ['my dad sneaks out every night, turns out he teaches tango', 'he teaches tango'],
        [
            'the quiet librarian is actually a tango champion',
            'the quiet librarian is a tango champion',
        ],
        ['I thought my sister was ill but she was learning tango', 'she was learning tango'],
        ['I opened the garage only to find a tango class', 'there was a tango class'],
    ])('%s', (idea, twist) => {
        const {
            slots: { twist: found, 'twist.you': _, ...slots },
            ...brief
        } = read(idea);
        expect(found).toBe(twist);
        expect(JSON.stringify([slots, brief])).not.toMatch(/tango|dance/);
    });
});

describe('staying true', () => {
    test('a denied action is no task and has no meaning', () => {
        for (const idea of ["don't fix your own boiler", 'I never clean my oven']) {
            expect(read(idea).slots.task).toBeUndefined();
            expect(read(idea).meaning).toBeNull();
        }
        expect(read("my puppy won't eat his dinner").slots['deed.ing']).toBe(
            'not eating his dinner',
        );
    });

    test.each([
        ['used bike', 'a used bike'],
        ['oak stool', 'an oak stool'],
        ['wild honey', 'wild honey'],
        ['the tallest sunflower', 'the tallest sunflower'],
    ])('%s takes the right article', (idea, phrase) => {
        expect(read(idea).slots['thing.a']).toBe(phrase);
    });

    test('an unlisted name that acts is not the thing', () => {
        expect(read('Zorvel hides a key').slots.thing).toBe('key');
    });

    test('only a living thing is mourned', () => {
        expect(read('my hamster died on Sunday').traits).toContain('sensitive');
        expect(read('my laptop died on Sunday').traits).not.toContain('sensitive');
    });

    test('props are what could be carried to a shoot', () => {
        const { props } = read(
            'You sit in the kitchen with your dog and a laptop. The wifi drops, so you hide behind a mug.',
        );
        expect(props).toEqual([
            { name: 'Laptop', word: 'laptop' },
            { name: 'Mug', word: 'mug' },
        ]);
    });

    test.each([
        ['my dog interrupts my yoga', 'yoga'],
        ['apple watch for swimmers', 'gadgets'],
        ['clear a drain with baking soda', 'cleaning'],
        ['thoughts on jury duty', null],
    ])('%s leads to the kit %s', (idea, kit) => {
        expect(read(idea).kit).toBe(kit);
    });
});

describe('ideas as people type them', () => {
    test.each([
        ['Slept in a treehouse: quiet, freezing', { form: 'review', kind: 'stay' }],
        ['the time I missed my own party', { form: 'event' }],
        ['50 squats a day challenge', { form: 'experiment' }],
        ['pastry chef wanted', { form: 'notice', slots: { role: 'pastry chef' } }],
        ['first day at the depot', { form: 'routine', meaning: 'starts' }],
        ['what I ate on the night ferry', { form: 'routine', meaning: 'eats' }],
        ['wrap a bottle in 4 steps', { form: 'howto', count: 4, slots: { task: 'wrap a bottle' } }],
        ['get ink out of a cardigan', { form: 'howto', meaning: 'cleans' }],
        ['boy gets postcards from a sailor its his gran', { slots: { twist: "it's his gran" } }],
        ['camping expectation vs reality', { slots: { topic: 'camping', a: 'expectation' } }],
        [
            'I sell mittens and need a video that feels cosy',
            { slots: { premise: 'I sell mittens' } },
        ],
        ['our wool slippers they last a decade', { facts: [{ text: 'they last a decade' }] }],
        ['the slippers they sell', { facts: [] }],
        ['scrubbing my yoga mat', { kit: 'cleaning' }],
    ])('%s', (idea, brief) => {
        expect(read(idea)).toMatchObject(brief);
    });

    test.each(['a man waits at the pier', 'learning to whistle in 9 days'])(
        '%s has its subject in a slot and a keyword',
        (idea) => {
            const { subject, slots, keywords } = read(idea);
            expect([slots.topic, slots.thing, slots.task, slots.cast].join()).toContain(subject);
            expect(keywords.join()).toContain(subject);
        },
    );
});

test('any mix of words gives a brief that keeps the contract', () => {
    const word = fc.constantFrom(
        ...EXAMPLES.flatMap(([idea]) => idea.split(' ')),
        ...'.,:("|'.split(''),
        'constructor',
    );
    const text = fc.oneof(
        fc.array(word, { minLength: 1, maxLength: 14 }).map((words) => words.join(' ')),
        fc.string({ unit: 'grapheme', minLength: 1 }).filter((typed) => typed.trim() !== ''),
    );
    fc.assert(
        fc.property(text, (idea) => {
            const { form, slots } = read(idea);
            expect(missingSlots({ form, slots })).toEqual([]);
        }),
        { seed: 1, numRuns: 2000 },
    );
});
