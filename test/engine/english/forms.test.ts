import fc from 'fast-check';

import { pack } from '@/content/en';

import { describeReadings } from '../describeReadings';
import { missingSlots } from '../readerContract';

const { read } = pack;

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

test.each(EXAMPLES)('"%s" is a %s', (idea, form, slots) => {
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

describeReadings('a fragment finds its form', read, [
    ['not all moss is bad', 'talking-head', { slots: { claim: 'not all moss is bad' } }],
    ['before you hire a van', null, { form: 'statement', slots: { topic: 'hiring a van' } }],
    ['back up your laptop', 'tutorial', { slots: { task: 'back up your laptop' } }],
    ['hem curtains without pins', null, { form: 'howto' }],
    ['in praise of tinned peas', null, { form: 'statement', slots: { topic: 'tinned peas' } }],
    ['when the train stops and nobody moves', 'comedy', { slots: { location: 'Train' } }],
    ['our album lands Friday', null, { form: 'thing' }],
    ['a magic trick to amaze your aunt', 'tutorial', { slots: { task: 'do a magic trick' } }],
    ['now taking orders for mince pies', null, { form: 'thing', slots: { thing: 'mince pies' } }],
    [
        'cookie boxes 4 for $10 pickup only',
        'product-seeding',
        { facts: [{ text: '4 for $10' }, { text: 'pickup only' }] },
    ],
    ['the $8 manicure', 'store-review', { form: 'review' }],
    ['two shifts and no lunch', 'day-in-life', { form: 'routine' }],
    ['the 5 hour rule', null, { slots: { 'thing.short': 'the 5 hour rule' } }],
    ['Slept in a treehouse: quiet, freezing', null, { form: 'review', kind: 'stay' }],
    ['the time I missed my own party', null, { form: 'event' }],
    ['50 squats a day challenge', null, { form: 'experiment' }],
    ["explain tides like I'm 5", null, { form: 'question', slots: { question: 'what are tides' } }],
]);

test('a saying is a claim', () => {
    expect(read('less is more').slots.claim).toBe('less is more');
});

test('a denied action is no task and has no meaning', () => {
    for (const idea of ["don't fix your own boiler", 'I never clean my oven']) {
        expect(read(idea).slots.task).toBeUndefined();
        expect(read(idea).meaning).toBeNull();
    }
    expect(read("my puppy won't eat his dinner").slots['deed.ing']).toBe('not eating his dinner');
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
