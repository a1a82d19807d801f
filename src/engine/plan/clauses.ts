import type { Common } from '../pack';

/** Several clauses as one sentence: "it's vegan, it's local, and it ships free". */
export function asOneSentence(
    clauses: readonly string[],
    { list, lastClause = list }: Common['joiners'],
): string {
    const earlier = clauses.slice(0, -1).join(list);
    return [earlier, ...clauses.slice(-1)].filter(Boolean).join(lastClause);
}
