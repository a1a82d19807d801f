import { pack } from '@/content/en';

test.each([
    ['my rabbit when I open the fridge', 'this is my rabbit when I open the fridge'],
    ['me at the garden center', 'this is me at the garden center'],
    ['guy who owns a kayak', 'this is the guy who owns a kayak'],
    ['every uncle carving a turkey', 'this is every uncle carving a turkey'],
    ['when you drop your toast', undefined],
])('the sketch %j is presented as %j', (idea, claim) => {
    expect(pack.read(idea, 'comedy').slots.claim).toBe(claim);
});

test('a what-if is about its subject, not what the subject is given', () => {
    expect(pack.read('if my kettle had a lawyer', 'comedy').slots.topic).toBe('my kettle');
});

test('what a character has really been doing is kept for the twist', () => {
    const idea = 'the porter who never smiles has been paying my rent';
    expect(pack.read(idea, 'twist-drama').slots).toMatchObject({
        premise: 'the porter never smiles',
        twist: 'the porter has been paying my rent',
    });
});
