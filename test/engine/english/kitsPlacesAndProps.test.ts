import { pack } from '@/content/en';
import { lexicon } from '@/content/en/lexicon';
import { createEnglishReader } from '@/engine/read/english';

import { describeReadings } from '../describeReadings';

const { read } = pack;
const readWithFewKits = createEnglishReader(lexicon, [
    { id: 'fruit', words: ['apple', 'pear'] },
    { id: 'gadgets', words: ['gadget'] },
    { id: 'baking', words: ['baking', 'scone'] },
    { id: 'dogs', words: ['dog', 'puppy'] },
    { id: 'yoga', words: ['yoga'] },
    { id: 'cleaning', words: ['cleaning', 'drain'] },
]);

describeReadings('a word in passing chooses no kit', read, [
    ['a judge finds a photo in her robe', 'twist-drama', { kit: null }],
    ['never throw bread at swans', null, { kit: null }],
    ['a kettle that packs like a suitcase', 'product-seeding', { kit: 'cooking' }],
]);

describeReadings('what is done chooses the kit', read, [
    ['scrubbing my yoga mat', null, { kit: 'cleaning' }],
]);

test.each([
    ['my dog interrupts my yoga', 'yoga'],
    ['apple watch for swimmers', 'gadgets'],
    ['clear a drain with baking soda', 'cleaning'],
    ['thoughts on jury duty', null],
])('%s leads to the kit %s', (idea, kit) => {
    expect(readWithFewKits(idea).kit).toBe(kit);
});

describeReadings('places and props come from the idea', read, [
    ['when someone sings on the bus', 'comedy', { slots: { location: 'Bus' } }],
    ['how to descale a shower head', null, { slots: { location: 'Bathroom' } }],
    ['my uncle hides his theremin behind the fridge', null, { props: [{ word: 'theremin' }] }],
]);

test.each(['how to fold a paper plane', 'why buses come in threes', 'my niece wants a castle'])(
    '"%s" implies no place',
    (idea) => {
        expect(read(idea).slots.location).toBeUndefined();
    },
);

test('props are what could be carried to a shoot', () => {
    const { props } = read(
        'You sit in the kitchen with your dog and a laptop. The wifi drops, so you hide behind a mug.',
    );
    expect(props).toEqual([
        { name: 'Laptop', word: 'laptop' },
        { name: 'Mug', word: 'mug' },
    ]);
});
