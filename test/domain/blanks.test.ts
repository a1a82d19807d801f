import { fillBlanks } from '@/domain/blanks';

const take = (line) => ({ line, action: '', overlay: '', props: [] });
const filled = (line, answer) =>
    fillBlanks(
        {
            request: { language: 'en' },
            hook: take(line),
            ...{ scenes: [], shots: [], props: [], locations: [], checklist: [], caption: '' },
            blanks: [{ token: '[it]', question: 'What?', seconds: 2, answer: null }],
        },
        { '[it]': answer },
    ).hook.line;

test.each([
    ['The crust? [it].', 'very crisp', 'The crust? Very crisp.'],
    ['I left because [it].', 'it rained.', 'I left because it rained.'],
    ['The crust? [it].', 'so good!', 'The crust? So good!'],
    ['Which one? [it].', 'iPhone', 'Which one? iPhone.'],
    ['Where? [it].', 'https://example.com/a', 'Where? https://example.com/a.'],
])('%j with the answer %j reads %j', (line, answer, expected) => {
    expect(filled(line, answer)).toBe(expected);
});
