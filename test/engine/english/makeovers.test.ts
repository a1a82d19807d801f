import { pack } from '@/content/en';

import { describeReadings } from '../describeReadings';

const { read } = pack;

describeReadings('a makeover finds what changes', read, [
    ['my scar cover up', 'before-after', { slots: { thing: 'scar' } }],
    ['scruffy terrier full groom', 'before-after', { kind: 'pet' }],
    ['turning the nook by the door into a bench', 'before-after', { slots: { goal: 'a bench' } }],
    [
        'making a skirt out of old sheets',
        'before-after',
        { slots: { thing: 'old sheets', goal: 'a skirt' } },
    ],
]);

test.each([
    ['torn tent repair', 'before-after', { thing: 'torn tent' }],
    ['bench from an old bed', 'before-after', { a: 'an old bed', goal: 'a bench' }],
    ['grimy tiles back to white', 'before-after', { a: 'grimy tiles' }],
    ['old jeans into a bag', 'tutorial', { task: 'turn old jeans into a bag' }],
    ['what to do when your sauce splits', 'tutorial', { aim: 'respond when your sauce splits' }],
])('"%s" is read for what gets worked on', (idea, template, slots) => {
    expect(read(idea, template).slots).toMatchObject(slots);
});

test.each([
    ['tablecloth into a skirt', 'into:sewn', 'skirt'],
    ['attic into a guest room', 'into:space', 'guest room'],
    ['ladder into a bookshelf', 'into:built', 'bookshelf'],
])('"%s" makes one thing into another', (idea, craft, product) => {
    const { traits, slots } = read(idea, 'before-after');
    expect(traits).toContain(craft);
    expect(slots.product).toBe(product);
});

test('two moments in time are told from a job with a deadline', () => {
    const progress = read('banjo day 1 vs day 90', 'before-after');
    expect(progress.traits).toContain('elapsed');
    expect(progress.slots).toMatchObject({ outset: 'on day 1', milestone: 'on day 90' });

    const job = read('rusty wheelbarrow makeover in one evening', 'before-after');
    expect(job.traits).not.toContain('elapsed');
    expect(job.slots).toMatchObject({ limit: 'one evening', state: 'rusty' });
});
