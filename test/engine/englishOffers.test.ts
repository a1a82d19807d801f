import { pack } from '@/content/en';

const spoken = (idea, template) =>
    pack.read(idea, template).facts.map(({ text, said = text }) => said);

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
    ['wool vests, XS to 3XL, $60', 'sizes run from XS to 3XL'],
    ['oak racks, holds 9 bottles, $45', 'each one holds 9 bottles'],
    ['my bike repair service, tune-ups from $12', 'tune-ups are from $12'],
])('the pitch "%s" says "%s"', (idea, said) => {
    expect(spoken(idea, 'product-seeding')).toContain(said);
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
    expect(pack.read(idea, 'store-review').slots).toMatchObject(slots);
});
