import { joinClauses, mergeClauses, type Clause } from './clauses';
import { factKind } from './facts';
import { readComparison } from './forms/comparison';
import { readChange, readExperiment, readRoutine } from './forms/doing';
import { readHowto } from './forms/howto';
import { readList } from './forms/list';
import { readNotice, readOffer, readReview, readThing } from './forms/offering';
import {
    readAdvice,
    readQuestion,
    readSentence,
    readSituation,
    readWhatIf,
} from './forms/sentence';
import { isObject, toThing } from './nounPhrase';
import type { Context, FormReader, Reading } from './reading';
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
    readAdvice,
];

const LATER_FORMS = MARKED_FORMS.filter((read) => read !== readSituation && read !== readWhatIf);

const SENTENCE_LENGTH = 26;
const NEEDS_NEXT =
    /^(?:如果|虽然|因为|只要你|自从|为了|与其|明明|在(?!.*(?:的第|拍|做)))[^,]*$|^(?:如何|怎么)用[^,]{1,5}$|(?:[^前最0]后|的时候|[那当][天年晚]|[^小]时|说)$/;
const NEEDS_LAST =
    /^(?:却|而是?|才|就(?!是)|也|都(?!是)|还是|所以|到底|究竟|值不值|值得.*吗|哪个|怎么选|.{0,4}怎么办|是|坚持了?[\d一二两三半]|会怎|真.*吗|.{1,4}还.{1,3}吗$)/;

function belongTogether(first: Clause, second: Clause, opensIdea: boolean): boolean {
    if (first.key.length + second.key.length >= SENTENCE_LENGTH || /[?!。]/.test(first.mark))
        return false;
    if (/vs/.test(first.key + second.key)) return false;
    if (first.mark === ':' && first.key.endsWith('前')) return true;
    const setsScene = /^[tsdc]+w?$|^t+mqm?$/.test(first.tags) || /^\d+岁$/.test(first.key);
    const isSubject = first.tags.endsWith('h') && /^[dt]*[vpo]/.test(second.tags) && toThing(first);
    const isSpeaker = /^r?h$|^r$/.test(first.tags);
    if (
        opensIdea &&
        (setsScene || isSubject || isSpeaker) &&
        hasPredicate(second) &&
        !second.key.includes('、')
    )
        return true;
    return (
        NEEDS_NEXT.test(first.key) || (NEEDS_LAST.test(second.key) && factKind(second) === 'detail')
    );
}

/** Joins clauses that cannot be said on their own to the one that they lean on. */
export function joinDependent(clauses: Clause[]): Clause[] {
    const joined: Clause[] = [];
    for (const clause of clauses) {
        const last = joined.at(-1);
        if (last && belongTogether(last, clause, joined.length === 1)) {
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
    context: Context,
): MainClause | undefined {
    for (const lead of clauses) {
        for (const read of readers) {
            const reading = read(lead, context);
            if (reading) return { lead, reading };
        }
    }
    return undefined;
}

/** Chooses the clause that the video is about, and reads it. */
export function readMainClause(
    clauses: [Clause, ...Clause[]],
    context: Context,
    isStory: boolean,
): MainClause {
    const [first] = clauses;
    if (first.key.length > LONGEST_CLAUSE) return { lead: first, reading: { form: 'unknown' } };
    const leading = clauses
        .slice(0, isStory || first.mark === ':' ? 1 : LEADING_CLAUSES)
        .filter(({ key }) => key.length <= LONGEST_CLAUSE);
    const isOffer = clauses.slice(1).some((clause) => factKind(clause) !== 'detail');
    const named = firstReading([first], [isOffer ? readOffer : readThing], context);
    const isProduct = isObject(named?.reading.thing);
    const later = leading
        .slice(1)
        .filter((clause) => factKind(clause, false) === 'detail' || /改/.test(clause.key));
    const marked =
        firstReading([first], MARKED_FORMS, context) ??
        firstReading(later, isProduct ? [readHowto, readNotice, readComparison] : LATER_FORMS, {
            ...context,
            labels: '',
        }) ??
        firstReading([first], [readQuestion], context);
    const isFeature =
        isProduct && marked?.lead !== first && (isOffer || /^mq/.test(marked?.lead.tags ?? ''));
    // Two sides make no sense without the clause that says what they are sides of.
    if (marked?.reading.form === 'comparison' && marked.lead !== first) {
        const premise = joinClauses([first, marked.lead]);
        return { ...marked, reading: { ...marked.reading, premise, thing: named?.reading.thing } };
    }
    if (marked && !isFeature) return marked;
    if (named) return named;
    const isBrief =
        first.key.length < (factKind(first) === 'detail' ? 5 : 8) && !first.key.startsWith('先');
    const isAside = isBrief || !hasPredicate(first);
    if (!isAside) return { lead: first, reading: readSentence(first, isStory) };
    const lead = leading.find((clause) => hasPredicate(clause) && clause.key.length > 3) ?? first;
    return (
        firstReading(later, [readThing], context) ??
        firstReading([lead], [readQuestion], context) ?? {
            lead,
            reading: readSentence(lead, isStory),
        }
    );
}
