import { pack } from '@/content/en';

import { describeReadings } from '../describeReadings';

const { read } = pack;

test.each([
    ['my aunt is happy to be on camera', []],
    ['how to bake a sturdy cake in a cheap oven', ['Cake']],
    ['noodle bar, deep bowls, three tables, great gyoza', ['Gyoza']],
    ['what five years of waiting tables did to me', []],
    ['sanding my dresser', ['Dresser']],
])('%s has only props that one would fetch', (idea, names) => {
    expect(read(idea).props.map(({ name }) => name)).toEqual(names);
});

describeReadings('a keyword is never a lone weak word', read, [
    ['girl finds a snow globe', 'twist-drama', { keywords: ['snow globe'] }],
    ['the hard part of living abroad', null, { keywords: ['living abroad'] }],
    ['why I doubled my prices', null, { keywords: ['doubling my prices'] }],
]);

describeReadings('a word in passing chooses no kit', read, [
    ['Thank you for 5k subscribers!', null, { kit: null }],
    ['Closed next week for our wedding', null, { kit: null }],
]);
