import { pack } from '@/content/en';
import { makeDraft } from '@/engine/plan/draft';

describe.each([
    [
        'the thing is what the idea is about',
        [
            ['is the $20 zoo ticket worth it?', null, { kind: 'outing', slots: { thing: 'zoo' } }],
            ['Mini review, harbour hostel, $25 a night', null, { form: 'review', kind: 'stay' }],
            ["$5 ramen at a bar with no sign and I'm hooked", 'store-review', { kind: 'dish' }],
            ['nature documentary about my fridge', 'comedy', { slots: { thing: 'fridge' } }],
            ['numerology', null, { slots: { 'thing.the': 'numerology' } }],
            [
                'what does a florist do all day?',
                null,
                { form: 'routine', slots: { role: 'florist' } },
            ],
        ],
    ],
    [
        'the topic of a question is what it asks about',
        [
            ['why are flamingos pink', null, { slots: { topic: 'flamingos' } }],
            ['should dogs wear boots?', null, { slots: { topic: 'dogs' } }],
        ],
    ],
    [
        'talk to the app is set aside',
        [
            [
                'something dark but funny about a tailor who sews at night',
                'twist-drama',
                { form: 'plot', slots: { premise: 'a tailor sews at night' } },
            ],
            [
                'not sure if this works but my goat hates rain',
                null,
                { slots: { premise: 'my goat hates rain' } },
            ],
        ],
    ],
    [
        'the reveal is kept back',
        [
            [
                'a nurse opens her locker. Her coat is wet',
                'twist-drama',
                { slots: { twist: 'her coat is wet' } },
            ],
            [
                'A pilot fakes a cold. So does the crew',
                null,
                { slots: { twist: 'so does the crew' } },
            ],
        ],
    ],
    [
        'facts are whole and of the right kind',
        [
            [
                'our flasks keep soup hot all day',
                null,
                { facts: [{ said: 'they keep soup hot all day' }] },
            ],
            [
                "old arcade, 2/10 snacks, machines don't work",
                'store-review',
                { facts: [{ kind: 'drawback' }, { kind: 'drawback' }] },
            ],
            [
                'station hotel, lifts kinda slow',
                'store-review',
                { facts: [{ text: 'lifts kinda slow' }] },
            ],
            [
                'oak stool, sanded, stained and waxed',
                'before-after',
                { facts: [{ text: 'sanded, stained and waxed' }] },
            ],
            ['oak vs pine from someone who builds beds', null, { slots: { b: 'pine' } }],
        ],
    ],
    [
        'a count makes a list',
        [
            ['the 4 people in every choir', null, { form: 'list', count: 4 }],
            [
                'night photography, 4 common mistakes',
                null,
                { count: 4, slots: { topic: 'night photography' } },
            ],
            ['vet here, 3 signs of a bored rabbit', null, { count: 3, slots: { role: 'vet' } }],
        ],
    ],
])('%s', (_, cases) => {
    test.each(cases)('%s', (idea, template, brief) => {
        expect(pack.read(idea, template)).toMatchObject(brief);
    });
});

test.each(['who moved the ladder?', 'everything is an app these days'])(
    'a noun in passing is not the topic of "%s"',
    (idea) => {
        expect(pack.read(idea).slots.topic).toBeUndefined();
    },
);

test('a divorce is not treated as a bereavement', () => {
    expect(pack.read('repainting the hall after my divorce').traits).not.toContain('sensitive');
});

test.each([
    ['rusty garden gate', 'before-after'],
    ['dark box room to music studio', 'before-after'],
    ['night porter on a Friday', 'day-in-life'],
    ['I paid $9 for toast at the airport hotel', 'store-review'],
    ['pancakes: flour, egg, milk', 'tutorial'],
    ['we mend torn tents, from $15', 'product-seeding'],
    ['I built an app that names birds', 'product-seeding'],
    ['learning the piano is easier at 60', 'talking-head'],
])('with no template, "%s" goes to %s', (idea, template) => {
    const request = {
        idea,
        templateId: null,
        videoType: 'showcase',
        style: 'informative',
        lengthSec: 30,
        platform: 'tiktok',
        language: 'en',
    };
    expect(makeDraft(request, pack, null).template.id).toBe(template);
});

test('an unlisted "-ing" word before its object is a verb', () => {
    expect(pack.read('microcementing our hallway', 'before-after').slots).toMatchObject({
        thing: 'hallway',
        task: 'microcement our hallway',
    });
});

test.each(['ferris', 'rescape', 'boise'])('the unlisted word "%s" is not mended', (word) => {
    expect(pack.read(`my ${word} video diary`).slots.title.toLowerCase()).toContain(word);
});

test("what a seller's one thing does is not part of its name", () => {
    expect(pack.read('our lamp screws onto any shelf', 'product-seeding').slots.thing).toBe('lamp');
});
