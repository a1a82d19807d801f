import { pack } from '@/content/en';

test.each([
    ['my rabbit when I open the fridge', 'this is my rabbit when I open the fridge'],
    ['me at the garden center', 'this is me at the garden center'],
    ['when you drop your toast', undefined],
])('the sketch %j is presented as %j', (idea, claim) => {
    expect(pack.read(idea, 'comedy').slots.claim).toBe(claim);
});

test('a what-if is about its subject, not what the subject is given', () => {
    expect(pack.read('if my kettle had a lawyer', 'comedy').slots.topic).toBe('my kettle');
});
