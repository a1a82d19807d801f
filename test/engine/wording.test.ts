import { parseWording } from '@/engine/wording/parse';
import { renderBest } from '@/engine/wording/render';
import { scopeOf, withValues } from '@/engine/wording/scope';

import { pen } from './pen';

const scope = (values, ...flags) => withValues(scopeOf('funny', flags), values);

test('a slot gets a capital where it starts a sentence, unless it is a name like iPhone', () => {
    const text = renderBest(
        '{a}, {a}. {a}... {a}! {b}.',
        scope({ a: 'my hat', b: 'iPhone' }),
        pen(),
    ).text;
    expect(text).toBe('My hat, my hat. My hat... my hat! iPhone.');
});

test("the user's words are never read as syntax", () => {
    const a = '{b} <knife> [step {n}] $& ~ @@';
    expect(renderBest('See {a}', scope({ a, b: 'x' }), pen())).toMatchObject({
        text: `See ${a}`,
        props: [],
        blanks: [],
    });
});

test('a value with its own end mark gets no second one', () => {
    expect(renderBest('{a}. Yes.', scope({ a: 'is it?' }), pen()).text).toBe('Is it? Yes.');
});

test('a wording is skipped when a slot or a condition fails', () => {
    const wordings = [
        '{missing}',
        '(calm) Calm',
        '(!funny) Grave',
        '(kind:bread/cake funny) {plural?They|It} rose',
    ];
    expect(renderBest(wordings, scope({}, 'funny', 'kind:cake'), pen()).text).toBe('It rose');
    expect(renderBest(wordings, scope({}, 'funny'), pen())).toBeUndefined();
});

test('a wording is skipped when the side that it would choose lacks a slot', () => {
    const wording = 'Look{funny? at {a}| closely}.';
    expect(renderBest(wording, scope({}), pen())).toBeUndefined();
    expect(renderBest(wording, scope({ a: 'it' }), pen()).text).toBe('Look at it.');
});

test('props and blanks are collected', () => {
    expect(renderBest('Lift the <big pan>: [step {n}].', scope({ n: '2' }), pen())).toMatchObject({
        text: 'Lift the big pan: [step 2].',
        props: ['big pan'],
        blanks: [{ token: '[step 2]', question: 'What is step 2?', seconds: 2 }],
    });
});

test('a blank may bring its own question, which is not spoken', () => {
    const wording = 'First, [job {n}: What do you do to {a}: wash or dry?].';
    expect(renderBest(wording, scope({ n: '1', a: 'the wool' }), pen())).toMatchObject({
        text: 'First, [job 1].',
        blanks: [
            { token: '[job 1]', question: 'What do you do to the wool: wash or dry?', seconds: 2 },
        ],
    });
});

test('a blank never takes the token of brackets in the idea', () => {
    const { blanks } = renderBest('[step {n}]', scope({ n: '2' }), pen({ idea: 'my [step 2]' }));
    expect(blanks[0].token).toBe('[step 2…]');
});

test('a fact wins until it has been said', () => {
    const wordings = ['(funny) Ha.', 'Plain.', '{price}.'];
    const priced = scope({ price: '$4' }, 'funny');
    expect(renderBest(wordings, priced, pen()).text).toBe('$4.');
    expect(renderBest(wordings, priced, pen({ said: 'only $4' })).text).not.toBe('$4.');
});

test('regenerating deals every wording before any comes back', () => {
    const dealt = [0, 1, 2, 3].map(
        (counter) => renderBest(['A', 'B', 'C', 'D'], scope({}), pen({ counter })).text,
    );
    expect(dealt.sort()).toEqual(['A', 'B', 'C', 'D']);
});

test('unbalanced syntax is refused', () => {
    expect(() => parseWording('{plural?are} <pan')).toThrow('Unbalanced');
});

test('no space follows a full-width stop that a slot brings', () => {
    const sentences = scope({ a: '到了。', b: '慢慢看。' });
    expect(renderBest('{a} {b}', sentences, pen()).text).toBe('到了。慢慢看。');
});
