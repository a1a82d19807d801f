import { mergeClauses, type Clause } from './clauses';
import { factKind } from './facts';
import { readComparison } from './forms/comparison';
import { readChange, readExperiment, readRoutine } from './forms/doing';
import { readHowto } from './forms/howto';
import { readList } from './forms/list';
import { readNotice, readReview, readThing } from './forms/offering';
import { readQuestion, readSentence, readSituation, readWhatIf } from './forms/sentence';
import type { FormReader, Reading } from './reading';
import { hasPredicate } from './verbPhrase';

/** Forms that words of their own announce. The first that fits a clause wins. */
const MARKED_FORMS: FormReader[] = [
    readWhatIf,
    readComparison,
    readNotice,
    readList,
    readReview,
    readExperiment,
    readRoutine,
    readHowto,
    readSituation,
    readChange,
];

const SENTENCE_LENGTH = 26;
const NEEDS_NEXT =
    /^(?:如果你|虽然|因为|只要你|自从|为了|不是|与其|明明)|(?:之后|以后|[^前最0]后)$/;
const NEEDS_LAST =
    /^(?:却|而是?|才|就(?!是)|也|都|还是|所以|到底|究竟|值不值|值得.*吗|哪个|怎么选|怎么办|是一?种什么|真的.*吗)/;

/** Joins clauses that cannot be said on their own to the one that they lean on. */
export function joinDependent(clauses: Clause[]): Clause[] {
    const joined: Clause[] = [];
    for (const clause of clauses) {
        const last = joined.at(-1);
        const isOpener =
            last &&
            joined.length === 1 &&
            (/^[tsdc]+$/.test(last.tags) || /^\d+岁$/.test(last.key));
        const isSpeaker = last && /^r?h$|^r$/.test(last.tags) && last.mark !== ':';
        const leans =
            last &&
            (isOpener ||
                isSpeaker ||
                NEEDS_NEXT.test(last.key) ||
                (NEEDS_LAST.test(clause.key) && factKind(clause) === 'detail'));
        if (leans && last.key.length + clause.key.length < SENTENCE_LENGTH) {
            joined[joined.length - 1] = mergeClauses([last, clause]);
        } else joined.push(clause);
    }
    return joined;
}

export interface MainClause {
    lead: Clause;
    reading: Reading;
}

const LONGEST_CLAUSE = 48;
const LEADING_CLAUSES = 3;

function firstReading(
    clauses: Clause[],
    readers: FormReader[],
    labels: string,
): MainClause | undefined {
    for (const lead of clauses) {
        for (const read of readers) {
            const reading = read(lead, labels);
            if (reading) return { lead, reading };
        }
    }
    return undefined;
}

/** Chooses the clause that the video is about, and reads it. */
export function readMainClause(
    clauses: [Clause, ...Clause[]],
    labels: string,
    isStory: boolean,
): MainClause {
    const [first] = clauses;
    if (first.key.length > LONGEST_CLAUSE) return { lead: first, reading: { form: 'unknown' } };
    const leading = clauses
        .slice(0, isStory || first.mark === ':' ? 1 : LEADING_CLAUSES)
        .filter(({ key }) => key.length <= LONGEST_CLAUSE);
    const named = firstReading([first], [readThing], labels);
    const isProduct =
        named && !/^(?:unknown|abstract|person|skill)$/.test(named.reading.thing?.kind ?? '');
    const later = leading
        .slice(1)
        .filter((clause) => factKind(clause, false) === 'detail' || /改/.test(clause.key));
    const marked =
        firstReading([first], MARKED_FORMS, labels) ??
        firstReading(later, isProduct ? [readHowto, readNotice] : MARKED_FORMS, '') ??
        firstReading([first], [readQuestion], labels);
    const isFeature = isProduct && marked?.lead !== first && marked?.reading.span;
    if (marked && !isFeature) return marked;
    const lead = leading.find((clause) => hasPredicate(clause) && !readThing(clause, labels));
    if (named && (isProduct || !lead || named.reading.thing?.kind !== 'person')) return named;
    const isAside = lead !== first || (factKind(first) !== 'detail' && first.key.length < 8);
    const offered = isAside ? firstReading(later, [readThing], labels) : undefined;
    return offered ?? { lead: lead ?? first, reading: readSentence(lead ?? first, isStory) };
}
