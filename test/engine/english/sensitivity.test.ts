import { pack } from '@/content/en';

const { read } = pack;

test.each([
    ['a tailor sews a suit for a funeral', false],
    ['five years sober today', false],
    ['my gran loves death metal', false],
    ['we put our cat down on Monday', true],
    ['I put my phone down for a week', false],
    ["what I wore to my dad's funeral", true],
    ['a teacher notices signs of abuse', true],
])('whether "%s" is sensitive: %s', (idea, isSensitive) => {
    expect(read(idea).traits.includes('sensitive')).toBe(isSensitive);
});

test('only a living thing is mourned', () => {
    expect(read('my hamster died on Sunday').traits).toContain('sensitive');
    expect(read('my laptop died on Sunday').traits).not.toContain('sensitive');
});

test('a divorce is not treated as a bereavement', () => {
    expect(read('repainting the hall after my divorce').traits).not.toContain('sensitive');
});
