import { pack } from '@/content/en';

import { describeReadings } from '../describeReadings';

const { read } = pack;

test.each([
    ['my rabbit when I open the fridge', 'this is my rabbit when I open the fridge'],
    ['me at the garden center', 'this is me at the garden center'],
    ['guy who owns a kayak', 'this is the guy who owns a kayak'],
    ['every uncle carving a turkey', 'this is every uncle carving a turkey'],
    ['when you drop your toast', undefined],
])('the sketch %j is presented as %j', (idea, claim) => {
    expect(read(idea, 'comedy').slots.claim).toBe(claim);
});

test('a what-if is about its subject, not what the subject is given', () => {
    expect(read('if my kettle had a lawyer', 'comedy').slots.topic).toBe('my kettle');
});

describeReadings('a sketch finds its cast', read, [
    ["POV: dad's reversing into the garage", 'comedy', { slots: { cast: 'Dad' } }],
]);
