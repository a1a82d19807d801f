import { asOneSentence } from '@/engine/plan/clauses';

test.each([
    [[], ''],
    [['it folds'], 'it folds'],
    [['it folds', 'it floats', 'it glows'], 'it folds, it floats and it glows'],
    [['it has pockets', 'it has a hood'], 'it has pockets and a hood'],
])('%j is said as %j', (clauses, sentence) => {
    expect(
        asOneSentence(clauses, { list: ', ', lastClause: ' and ', sharedLeads: ['it has '] }),
    ).toBe(sentence);
});
