import { pack } from '@/content/en';

import { describeReadings } from '../describeReadings';

const { read } = pack;
const facts = (idea, template) => read(idea, template).facts;

test("a shop's brief keeps every value and qualifier", () => {
    const brief = read('new cheese scone at Mill House, from £2.80, baked at 7am, Fridays only');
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
    expect(read('rooftop cafe, great view but no shade').facts).toMatchObject([
        { kind: 'detail', text: 'great view', said: 'the view is great' },
        { kind: 'drawback', text: 'no shade', said: "there's no shade" },
    ]);
});

test('a price in the main phrase is a fact, and money saved is not', () => {
    expect(read('hallway makeover for under $80').facts).toMatchObject([
        { kind: 'price', text: 'under $80' },
    ]);
    expect(read('how to save $500').facts).toEqual([]);
});

test.each([
    ['plum jam, 340g jar, $7', 'it comes in a 340g jar'],
    ['seed kits, fits through the door, $9', 'they fit through the door'],
    ['loose tea, $8, code LEAF for 10% off', 'use code LEAF for 10% off'],
    ['steel flask, $20, 5 year guarantee', "there's a 5 year guarantee"],
    ['fencing class, masks provided, $12', 'masks are provided'],
    ['our noodle bar, closes at 11pm', 'it closes at 11pm'],
    ['our blues club, $8 cover', "there's an $8 cover"],
    ['lost parrot, last seen on Monday, $50 reward', "there's a $50 reward"],
])('a fragment of "%s" with one reading is completed', (idea, said) => {
    expect(facts(idea, 'product-seeding').map((fact) => fact.said)).toContain(said);
});

test('a note with no sure reading is spoken as typed', () => {
    expect(facts('harvest season, 4am tractor check', 'day-in-life')[0]).not.toHaveProperty('said');
});

describeReadings('facts keep their sense', read, [
    ['harbour hotel, $6 waffles', 'store-review', { facts: [{ said: 'they do $6 waffles' }] }],
    [
        'our mop really gets into tight corners',
        null,
        { facts: [{ said: 'it really gets into tight corners' }] },
    ],
    ['a steel pan that beats the expensive ones', null, { facts: [{ kind: 'detail' }] }],
    [
        "repainting my parents' old van",
        'before-after',
        { slots: { 'thing.short': "my parents' van" } },
    ],
    [
        'hiking socks, waterproof, 4 sizes',
        null,
        { facts: [{ said: "they're waterproof" }, { said: 'they come in 4 sizes' }] },
    ],
    ['our wool slippers they last a decade', null, { facts: [{ text: 'they last a decade' }] }],
    ['the slippers they sell', null, { facts: [] }],
]);

describeReadings('facts are whole and of the right kind', read, [
    ['our flasks keep soup hot all day', null, { facts: [{ said: 'they keep soup hot all day' }] }],
    [
        "old arcade, 2/10 snacks, machines don't work",
        'store-review',
        { facts: [{ kind: 'drawback' }, { kind: 'drawback' }] },
    ],
    ['station hotel, lifts kinda slow', 'store-review', { facts: [{ text: 'lifts kinda slow' }] }],
    [
        'oak stool, sanded, stained and waxed',
        'before-after',
        { facts: [{ text: 'sanded, stained and waxed' }] },
    ],
    ['oak vs pine from someone who builds beds', null, { slots: { b: 'pine' } }],
]);

test.each([
    ['guest house review: comfy beds, trams pass your window', 'drawback'],
    ['canteen review: cheap soup, chaos at noon', 'drawback'],
    ['maze review: lovely hedges, $30 is too much', 'drawback'],
    ['guest house review: comfy beds, the owner is lovely', 'detail'],
    ['tapas bar review: good wine, open kitchen', 'detail'],
])('the last remark of "%s" is a %s', (idea, kind) => {
    expect(facts(idea, 'store-review').at(-1).kind).toBe(kind);
});

test.each([
    ['city pool, not enough lanes', 'store-review', 'drawback'],
    ['city pool, only two lockers', 'store-review', 'drawback'],
    ['city pool, broken tiles', 'store-review', 'drawback'],
    ['roof repairs, broken tiles', 'product-seeding', 'detail'],
])('in "%s" under %s, the fact is a %s', (idea, template, kind) => {
    expect(read(idea, template).facts).toMatchObject([{ kind }]);
});

test('a mixed verdict is one remark', () => {
    expect(facts('corner diner, noisy but friendly', 'store-review')).toMatchObject([
        { kind: 'detail', said: "it's noisy but friendly" },
    ]);
});

test('what an owner does without is a feature', () => {
    expect(facts('lakeside yurt, no wifi, $80 a night', 'product-seeding')[0].kind).toBe('detail');
});
