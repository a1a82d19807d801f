import type { Form } from '../../../brief';
import type { Draft } from '../forms/draft';
import type { Idea } from '../idea';
import { nounPhraseAt, type NounPhrase } from '../syntax/nounPhrase';
import {
    at,
    first,
    hasCue,
    hasTag,
    hasWord,
    isTag,
    isVerb,
    isWord,
    last,
    trim,
    until,
    type Phrase,
} from '../words/token';
import { durationAt } from './span';

const OFFERS: Form[] = ['thing', 'service', 'review'];
const QUALIFIED: Form[] = [...OFFERS, 'howto', 'change'];

/** A pitch or a review says its first thought whole, so no part of that is a separate fact. */
export function keepsAngle({ template }: Idea): boolean {
    return template === 'product-seeding' || template === 'store-review';
}

/** Someone who comes along, rather than someone who works there. */
export function isCompany(noun: NounPhrase | null): boolean {
    return noun?.kind === 'person' && noun.head.sense?.cast !== 'stranger';
}

/** What sets the subject apart, when neither `thing` nor `task` says it: "for curly hair". */
export function findQualifier(
    idea: Idea,
    { form, thing, slots }: Draft,
    task: Phrase,
): Phrase | null {
    const { main, clause, isAsked } = idea;
    if (keepsAngle(idea) && OFFERS.includes(form)) return null;
    const end = Math.max(main.indexOf(last(thing?.tokens ?? [])), main.indexOf(last(task))) + 1;
    if (!QUALIFIED.includes(form) || end === 0 || isAsked || slots?.question) return null;
    // What a pitch says of its product is the selling point.
    if (
        form === 'thing' &&
        clause &&
        clause.actor?.head === thing?.head &&
        at(main, end) === first(clause.predicate)
    )
        return clause.predicate.length > 3 && !hasTag(clause.predicate, 'price')
            ? clause.predicate
            : null;
    const words = trim(
        until(
            main.slice(end),
            (token, index) =>
                isTag(token, 'mark', 'sub') ||
                token.low === 'but' ||
                (token.low === 'in' &&
                    form === 'howto' &&
                    durationAt(main, end + index + 1) !== null),
        ),
    );
    const [opener, next] = [first(words), at(words, 1)];
    if (words.length < 2 || hasTag(words, 'price') || hasCue(words, 'currency', 'change'))
        return null;

    if (isWord(opener, 'that', 'which'))
        return next.isFinite && !next.isGlued && !isVerb(next, 'past') && words.length > 2
            ? words.slice(1)
            : null;
    const isClause = words.some((token) => token.isFinite) && !hasWord(words, 'who', 'that');
    if (isClause || form === 'change') return null;
    if (opener.low === 'for')
        return durationAt(words, 1) ||
            next.tag === 'num' ||
            isWord(next, 'free', 'sale', 'the') ||
            slots?.claim
            ? null
            : words;

    if (opener.low === 'with' && next.low === 'no') return task.length > 0 ? words : words.slice(1);
    const isFeature =
        opener.low === 'with' &&
        (form === 'review' || form === 'thing') &&
        !slots?.claim &&
        !hasWord(words, 'my', 'our', 'me', 'us', 'his', 'her', 'their', 'you', 'your', 'it') &&
        !isCompany(nounPhraseAt(words, 1));
    return isFeature || opener.low === 'without' ? words : null;
}
