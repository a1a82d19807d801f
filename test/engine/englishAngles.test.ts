import { pack } from '@/content/en';

test.each([
    ['shine a kettle with half a lemon in 2 minutes', { limit: '2 minutes' }],
    ['lift a carpet dent using an ice cube', { aid: 'an ice cube' }],
    [
        'open a jar when the lid is stuck',
        { aim: 'open a jar when the lid is stuck', proviso: 'when the lid is stuck' },
    ],
    ['How do I waterproof my boots?', { 'aim.you': 'waterproof your boots' }],
    [
        'wax your skis so they glide',
        { proviso: 'so they glide', 'aim.my': 'wax my skis so they glide' },
    ],
    ["how to park when you're nervous", { 'aim.my': "park when I'm nervous" }],
    ['lay gravel', { task: 'lay gravel' }],
])('the how-to "%s" keeps its angle', (idea, slots) => {
    expect(pack.read(idea, 'tutorial').slots).toMatchObject(slots);
});

test('what a dish contains is not what it is made with', () => {
    expect(pack.read('make porridge with raisins', 'tutorial').slots.aid).toBeUndefined();
});

test('two moments in time are told from a job with a deadline', () => {
    const progress = pack.read('banjo day 1 vs day 90', 'before-after');
    expect(progress.traits).toContain('elapsed');
    expect(progress.slots).toMatchObject({ outset: 'on day 1', milestone: 'on day 90' });

    const job = pack.read('rusty wheelbarrow makeover in one evening', 'before-after');
    expect(job.traits).not.toContain('elapsed');
    expect(job.slots).toMatchObject({ limit: 'one evening', state: 'rusty' });
});

test('steps typed as bare nouns become instructions', () => {
    const { items } = pack.read('Iced tea: steep the leaves, honey, fridge', 'tutorial');
    expect(items.map(({ said }) => said)).toEqual([
        'steep the leaves',
        'add the honey',
        'put it in the fridge',
    ]);
});

test.each([
    ['torn tent repair', 'before-after', { thing: 'torn tent' }],
    ['bench from an old bed', 'before-after', { a: 'an old bed', goal: 'a bench' }],
    ['grimy tiles back to white', 'before-after', { a: 'grimy tiles' }],
    ['old jeans into a bag', 'tutorial', { task: 'turn old jeans into a bag' }],
    ['what to do when your sauce splits', 'tutorial', { aim: 'respond when your sauce splits' }],
])('"%s" is read for what gets worked on', (idea, template, slots) => {
    expect(pack.read(idea, template as 'tutorial').slots).toMatchObject(slots);
});

test.each([
    ['tablecloth into a skirt', 'into:sewn', 'skirt'],
    ['attic into a guest room', 'into:space', 'guest room'],
    ['ladder into a bookshelf', 'into:built', 'bookshelf'],
])('"%s" makes one thing into another', (idea, craft, product) => {
    const { traits, slots } = pack.read(idea, 'before-after');
    expect(traits).toContain(craft);
    expect(slots.product).toBe(product);
});
