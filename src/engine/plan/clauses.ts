import type { Common } from '../pack';

/** Several clauses as one sentence: "it's vegan, it has pockets and a hood". */
export function asOneSentence(
    clauses: readonly string[],
    { list, lastClause = list, sharedLeads = [] }: Common['joiners'],
): string {
    const said = clauses.map((clause, at) => {
        const shared = sharedLeads.find(
            (lead) => clause.startsWith(lead) && clauses[at - 1]?.startsWith(lead),
        );
        return clause.slice(shared?.length);
    });
    return [said.slice(0, -1).join(list), ...said.slice(-1)].filter(Boolean).join(lastClause);
}
