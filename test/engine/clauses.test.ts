import { asOneSentence } from '@/engine/plan/clauses';

test.each([
    [[], ''],
    [['it folds'], 'it folds'],
    [['it folds', 'it floats', 'it glows'], 'it folds, it floats, and it glows'],
])('%j is said as %j', (clauses, sentence) => {
    expect(asOneSentence(clauses, { list: ', ', lastClause: ', and ' })).toBe(sentence);
});
