import { pack } from '@/content/en';

import { describeReadings } from '../describeReadings';

const { read } = pack;

const spoken = (idea, template) => read(idea, template).facts.map(({ text, said = text }) => said);

describeReadings("a shop's brief is about what it sells", read, [
    ['Knit leg warmers, six colours, $18', null, { form: 'thing' }],
    ['Slip on sandals, vegan, $30', 'product-seeding', { slots: { thing: 'slip-on sandals' } }],
    ['we turn sails into backpacks', 'product-seeding', { slots: { thing: 'backpacks' } }],
    ['our blinds block light', 'product-seeding', { slots: { thing: 'blinds' } }],
    ['I teach cello at home', 'product-seeding', { slots: { thing: 'cello lessons' } }],
    ['I mend old clocks', 'product-seeding', { slots: { thing: 'clock repair service' } }],
    ['the peeler I never knew I needed', 'product-seeding', { form: 'thing' }],
    [
        'our apron ties at the front so it fits anyone',
        'product-seeding',
        { slots: { thing: 'apron' } },
    ],
    ['pencil case with a ruler in the lid', 'product-seeding', { slots: { thing: 'pencil case' } }],
    ['my app finds a free desk', 'product-seeding', { traits: expect.arrayContaining(['owner']) }],
    [
        'our flask has a cup in the lid so you can share',
        'product-seeding',
        { slots: { 'angle.object': 'the cup' } },
    ],
    ['my app plans walks from your door', 'product-seeding', { slots: { thing: 'app' } }],
    ['camera case with a spare lid', 'product-seeding', { slots: { thing: 'camera case' } }],
    [
        'Product: cork coasters. Audience: renters. Goal: more sales. CTA: tap the link',
        null,
        {
            slots: { thing: 'cork coasters', audience: 'renters' },
            facts: [{ text: 'for renters' }, { kind: 'terms', text: 'tap the link' }],
        },
    ],
]);

test("what a seller's one thing does is not part of its name", () => {
    expect(read('our lamp screws onto any shelf', 'product-seeding').slots.thing).toBe('lamp');
});

test.each([
    ['wool vests, XS to 3XL, $60', 'sizes run from XS to 3XL'],
    ['oak racks, holds 9 bottles, $45', 'each one holds 9 bottles'],
    ['my bike repair service, tune-ups from $12', 'tune-ups are from $12'],
])('the pitch "%s" says "%s"', (idea, said) => {
    expect(spoken(idea, 'product-seeding')).toContain(said);
});

describeReadings('a review is about the place or thing that was tried', read, [
    ['honest take on the night ferry', 'store-review', { slots: { thing: 'night ferry' } }],
    [
        'little soup and sandwich shop, $6',
        'store-review',
        { slots: { 'thing.short': 'the sandwich shop' } },
    ],
    ['falafel window by the park', 'store-review', { kind: 'eatery' }],
    ['caravan site review', 'store-review', { kind: 'stay' }],
]);

test.each([
    ['ice rink review: dingy lobby', 'the lobby is dingy'],
    ['noodle bar, 8 dumplings for $7', "it's $7 for 8 dumplings"],
    ['harbour cafe, crab sandwich $11', 'the crab sandwich is $11'],
    ['harbour cafe, $6 waffles', 'they do $6 waffles'],
    ['puffin trip, $40, saw three birds', 'I saw three birds'],
])('the review "%s" says "%s"', (idea, said) => {
    expect(spoken(idea, 'store-review')).toContain(said);
});

test.each([
    [
        'tea room inside a windmill',
        { 'angle.object': 'the windmill', topic: 'this tea room inside a windmill' },
    ],
    ['is the ferry to the island worth it?', { 'question.short': 'is it worth it' }],
    [
        'is the museum exciting or just tiring?',
        { 'question.short': 'is it exciting or just tiring' },
    ],
    ['corner diner, amazing pancakes', { order: 'the pancakes' }],
    ['bowling alley with my uncle', { cast: 'my uncle' }],
    ['cheese shop tour', { thing: 'cheese shop' }],
])('the review "%s" keeps what sets it apart', (idea, slots) => {
    expect(read(idea, 'store-review').slots).toMatchObject(slots);
});

test('one overpriced part is no verdict against a place', () => {
    const traitsOf = (idea) => read(idea, 'store-review').traits;
    expect(traitsOf('tram museum, lovely staff, shop is overpriced')).not.toContain('against');
    expect(traitsOf('tram museum, totally overpriced')).toContain('against');
});

test('a priced "massage for cyclists" is a service, and no command', () => {
    expect(read('Massage for cyclists, 45 minutes, £40').form).toBe('service');
});
