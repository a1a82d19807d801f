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
