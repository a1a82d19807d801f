import { pack } from '@/content/en';

const facts = (idea, template) => pack.read(idea, template).facts;
const items = (idea, template) => pack.read(idea, template).items.map(({ said }) => said);

test.each([
    ['plum jam, 340g jar, $7', 'it comes in a 340g jar'],
    ['seed kits, fits through the door, $9', 'it fits through the door'],
    ['loose tea, $8, code LEAF for 10% off', 'use code LEAF for 10% off'],
    ['steel flask, $20, 5 year guarantee', "there's a 5 year guarantee"],
    ['fencing class, masks provided, $12', 'masks are provided'],
    ['our noodle bar, closes at 11pm', 'it closes at 11pm'],
    ['our blues club, $8 cover', "there's an $8 cover"],
    ['lost parrot, last seen on Monday, $50 reward', "there's a $50 reward"],
])('a fragment of "%s" with one reading is completed', (idea, said) => {
    expect(facts(idea, 'product-seeding').map((fact) => fact.said)).toContain(said);
});

test.each([
    ['our cobbler van, heels mended at your door, $9', 'product-seeding'],
    ['my payroll service, small charities, $40 a month', 'product-seeding'],
    ['cotton pads, last about a year, $6', 'product-seeding'],
    ['falafel stand, vegan options, $6', 'store-review'],
    ['harvest season, 4am tractor check', 'day-in-life'],
])('the first fact of "%s" is spoken as typed', (idea, template) => {
    expect(facts(idea, template)[0]).not.toHaveProperty('said');
});

test('steps get the small words that they were typed without', () => {
    const idea = 'Quick broth: bowl of water, half an onion, spoon of miso, simmer 10 min';
    expect(items(idea, 'tutorial')).toEqual([
        'take a bowl of water',
        'add half an onion',
        'add a spoon of miso',
        'simmer for 10 min',
    ]);
});

test.each([
    ['6am milking, two vets, hot soup', ['6am milking', 'two vets', 'hot soup']],
    ['match day, 3 buses, a pie, one lucky goal', ['3 buses', 'a pie', 'one lucky goal']],
    ['snow day, cocoa, 2 episodes, bed', ['cocoa', '2 episodes', 'bed']],
])('every part of the day "%s" is an item', (idea, parts) => {
    expect(items(idea, 'day-in-life')).toEqual(parts);
});

test.each([
    ['guest house review: comfy beds, trams pass your window', 'drawback'],
    ['canteen review: cheap soup, chaos at noon', 'drawback'],
    ['maze review: lovely hedges, $30 is too much', 'drawback'],
    ['guest house review: comfy beds, the owner is lovely', 'detail'],
    ['tapas bar review: good wine, open kitchen', 'detail'],
])('the last remark of "%s" is a %s', (idea, kind) => {
    expect(facts(idea, 'store-review').at(-1).kind).toBe(kind);
});

test('a mixed verdict is one remark', () => {
    expect(facts('corner diner, noisy but friendly', 'store-review')).toMatchObject([
        { kind: 'detail', said: "it's noisy but friendly" },
    ]);
});

test('what an owner does without is a feature', () => {
    expect(facts('lakeside yurt, no wifi, $80 a night', 'product-seeding')[0].kind).toBe('detail');
});

describe('facts and items', () => {
    test("a shop's brief keeps every value and qualifier", () => {
        const brief = pack.read(
            'new cheese scone at Mill House, from £2.80, baked at 7am, Fridays only',
        );
        expect(brief.facts).toMatchObject([
            { kind: 'price', text: 'from £2.80' },
            { kind: 'detail', text: 'baked at 7am', said: "it's baked at 7am" },
            { kind: 'terms', text: 'Fridays only' },
        ]);
        expect(brief.slots).toMatchObject({
            thing: 'cheese scone',
            venue: 'Mill House',
        });
        expect(brief.traits).toEqual(expect.arrayContaining(['new', 'owner']));
        expect(brief.keywords).toEqual(['cheese scone', 'Mill House', 'scone']);
    });

    test('a drawback stays a drawback', () => {
        expect(pack.read('rooftop cafe, great view but no shade').facts).toMatchObject([
            { kind: 'detail', text: 'great view', said: 'the view is great' },
            { kind: 'drawback', text: 'no shade', said: "there's no shade" },
        ]);
    });

    test('a price in the main phrase is a fact, and money saved is not', () => {
        expect(pack.read('hallway makeover for under $80').facts).toMatchObject([
            { kind: 'price', text: 'under $80' },
        ]);
        expect(pack.read('how to save $500').facts).toEqual([]);
    });

    test('steps keep their order, and a list inside a step stays in it', () => {
        const brief = pack.read('flapjacks: melt butter, sugar and syrup, stir in oats, then bake');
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

    test('the happenings of a story are whole clauses', () => {
        expect(
            pack
                .read('I missed my train, hired a bike, rode into a hedge')
                .items.map((item) => item.shown),
        ).toEqual(['you missed your train', 'you hired a bike', 'you rode into a hedge']);
    });
});
