import { pack } from '@/content/en';

import { describeReadings } from '../describeReadings';

const { read } = pack;

test.each([
    ['could you make a short video about our candle workshop?', 'Our candle workshop'],
    ['POV: the kettle is slower than you lol', 'The kettle is slower than you'],
    ['TIFU by microwaving a fork', 'I messed up by microwaving a fork'],
    ['hwo to clean a matress', 'How to clean a mattress'],
    ['my ipad survived lisbon', 'My iPad survived Lisbon'],
    ['I carried ten litres of paint', 'I carried ten litres of paint'],
])('"%s" is titled "%s"', (idea, title) => {
    expect(read(idea).slots.title).toBe(title);
});

describeReadings('acronyms and names keep their capitals', read, [
    [
        'why my PIN is never a birthday',
        null,
        { slots: { title: 'Why my PIN is never a birthday' } },
    ],
    ['lost cat, answers to Mango', null, { facts: [{ text: 'answers to Mango' }] }],
]);

test.each(['ferris', 'rescape', 'boise'])('the unlisted word "%s" is not mended', (word) => {
    expect(read(`my ${word} video diary`).slots.title.toLowerCase()).toContain(word);
});
