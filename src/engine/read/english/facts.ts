import type { FactKind } from '../../brief';
import { isOpeningHours } from './said/arrangements';
import {
    at,
    first,
    hasCue,
    hasTag,
    hasWord,
    isCue,
    isNegative,
    isTag,
    isWord,
    last,
    say,
    skip,
    until,
    type Phrase,
    type Token,
} from './words/token';

const CLOCK_TIME = /\d(?:[ap]m|:\d\d)/;
const HOURS = /\b\d\d?(?:-| to | till | until )\d\d?\b/;
const GRIPE =
    /\b(?:grim|dingy|(?:big|huge) bill|tiny (?:portion|plate)|watch out|beware|destroyed|ruined|damp)/;
const LOW_SCORE = /^(?:[0-5]\/10|[0-2]\/5)$/;

function isSum(phrase: Phrase, index: number): boolean {
    return (
        at(phrase, index).tag === 'price' ||
        (at(phrase, index).tag === 'num' && isCue(at(phrase, index + 1), 'currency'))
    );
}

function isDay(token: Token, index: number, phrase: Phrase): boolean {
    const isDate =
        isWord(token, 'march', 'may', 'sat', 'sun') &&
        [index - 1, index + 1].some((near) => at(phrase, near).tag === 'num');
    return (
        isDate ||
        (isCue(token, 'day') && !at(phrase, index + 1).sense?.cast) ||
        /^(?:mon|tues?|wed|thu|fri|sat)\w*-(?:fri|sat|sun)/.test(token.low)
    );
}

export function isDated(phrase: Phrase): boolean {
    return phrase.some((token, index) => isDay(token, index, phrase) || CLOCK_TIME.test(token.low));
}

export function hasDayAndHour(phrase: Phrase): boolean {
    return phrase.some(isDay) && (CLOCK_TIME.test(say(phrase)) || HOURS.test(say(phrase)));
}

function isTerms(phrase: Phrase): boolean {
    // "Baked at 6am" and "roasted every Monday" say how it is made, not when to come.
    if (first(phrase).verb?.form === 'past' && !isCue(first(phrase), 'terms')) return false;
    if (at(phrase, 1).verb?.form === 'past' && at(phrase, 1).meaning === 'makes') return false;
    const isLimited =
        (last(phrase).low === 'only' && hasCue(phrase, 'time')) ||
        (first(phrase).low === 'only' &&
            at(phrase, 1).tag === 'num' &&
            !hasCue(phrase, 'measure', 'unit'));
    const isFree =
        hasWord(phrase, 'free') &&
        (first(phrase).low === 'free' || phrase.length > 2) &&
        !hasWord(phrase, 'wifi', 'parking', 'range', 'from', 'of');
    return (
        isLimited ||
        isOpeningHours(phrase) ||
        first(phrase).low === 'wishlist' ||
        isFree ||
        (isDated(phrase) && first(phrase).low !== 'with') ||
        phrase.some(
            (token, index) =>
                token.cues.terms &&
                token.low !== 'books' &&
                (token.low !== 'left' || index > 0) &&
                !isTag(at(phrase, index - 1), 'det', 'poss') &&
                (token.low !== 'off' || isTag(at(phrase, index - 1), 'num', 'price')),
        )
    );
}

export function praises(phrase: Phrase): boolean {
    return (
        (hasCue(phrase, 'praise', 'merit') || hasWord(phrase, 'worth')) && !phrase.some(isNegative)
    );
}

function isDrawback(phrase: Phrase): boolean {
    const isBadFood = isWord(first(phrase), 'dry', 'tough') && at(phrase, 1).sense?.kind === 'dish';
    if (isBadFood || GRIPE.test(say(phrase)) || phrase.some((token) => LOW_SCORE.test(token.low)))
        return true;
    const index = phrase.findIndex(
        (token) =>
            (token.cues.drawback || token.cues.mishap) &&
            !(token.low === 'too' && token === last(phrase)) &&
            !(token.low === 'slow' && phrase.some((word) => word.verb?.form === 'past')),
    );
    return (
        index >= 0 &&
        !praises(skip(phrase, (token) => token.low !== 'but')) &&
        !isWord(at(phrase, index + 1), 'ones', 'brands') &&
        !phrase
            .slice(0, index)
            .some((token) => isNegative(token) || isWord(token, 'for', 'without', 'than'))
    );
}

/** Terms and drawbacks belong to something on offer. Elsewhere the same words are plain details. */
export function kindOfFact(phrase: Phrase, isOffer: boolean): FactKind {
    const sum = phrase.findIndex((_, index) => isSum(phrase, index));
    const isThreshold =
        isWord(at(phrase, sum + 1), 'off') ||
        (isWord(at(phrase, sum - 1), 'over') && hasCue(phrase, 'terms'));
    // "$42 is too much" is a verdict.
    if (isOffer && sum === 0 && at(phrase, 1).tag === 'be' && !praises(phrase)) return 'drawback';
    if (
        sum >= 0 &&
        !isThreshold &&
        (isOffer || !hasTag(phrase, 'verb') || phrase.some((token) => token.verb?.base === 'cost'))
    )
        return 'price';
    if (!isOffer) return 'detail';
    if (isDrawback(phrase)) return 'drawback';
    return isTerms(phrase) ? 'terms' : 'detail';
}

/** Without the words that only tie it to what came before: "and", "but", "mention that". */
export function standingAlone(phrase: Phrase): Phrase {
    const opener = first(phrase);
    const length = opener.cues.mention ?? (opener.tag === 'conj' && opener.low !== 'or' ? 1 : 0);
    return length > 0 && length < phrase.length ? standingAlone(phrase.slice(length)) : phrase;
}

/** The one price inside a phrase, with its qualifiers: "from $20 a month". */
export function findPrice(phrase: Phrase): { price: Phrase; others: Phrase } | null {
    const sums = phrase.flatMap((_, index) => (isSum(phrase, index) ? [index] : []));
    const [index] = sums;
    if (index === undefined || sums.length > 1 || isWord(at(phrase, index + 1), 'off')) return null;
    let start = index;
    while (at(phrase, start - 2).cues.priceLead === 2 || isCue(at(phrase, start - 1), 'priceLead'))
        start -= at(phrase, start - 2).cues.priceLead === 2 ? 2 : 1;
    const lead = at(phrase, start - 1);
    // Money that is saved, won or lost is not what anything costs.
    if (
        lead.tag === 'num' ||
        (isTag(lead, 'verb', 'pron', 'particle', 'wh') &&
            !['cost', 'pay', 'start'].includes(lead.verb?.base ?? '') &&
            start === index &&
            at(phrase, index + 1).tag !== 'noun')
    )
        return null;
    let end = index + (at(phrase, index).tag === 'price' ? 1 : 2);
    if (isWord(at(phrase, end), 'a', 'an', 'per') && at(phrase, end + 1).tag === 'noun') end += 2;
    else if (isWord(at(phrase, end), 'each')) end += 1;
    const isJoint = isWord(at(phrase, start), 'for', 'at', 'with', 'on', 'costs');
    const canLeave =
        end === phrase.length && lead.tag === 'noun' && !isWord(at(phrase, start), 'costs');
    return {
        price: phrase.slice(isJoint ? start + 1 : start, end),
        others: canLeave ? phrase.slice(0, start) : phrase,
    };
}

/** "No lockers", "only two tables". */
function lacksAmenity(tokens: Phrase, index: number): boolean {
    const [token, next] = [at(tokens, index), at(tokens, index + 1)];
    const isScarce =
        isWord(token, 'no', 'zero') ||
        (token.low === 'only' && (next.tag === 'num' || next.low === 'one'));
    if (!isScarce) return false;
    const lacking = until(tokens.slice(index + 1), (word) => isTag(word, 'mark', 'conj'));
    return (
        hasCue(lacking.slice(0, 3), 'amenity') &&
        !hasWord(lacking, 'needed', 'required', 'fee', 'fees')
    );
}

function isComplaint(token: Token, index: number, tokens: Phrase): boolean {
    const isColdFood =
        token.low === 'cold' &&
        at(tokens, index - 1).tag === 'mark' &&
        at(tokens, index + 1).sense?.kind === 'dish';
    return isColdFood || token.cues.complaint !== undefined || lacksAmenity(tokens, index);
}

/** "Broken locks" is a drawback in a review, though a locksmith's brief may well list them. */
export function withComplaints(tokens: Phrase): Phrase {
    return tokens.map((token, index) =>
        isComplaint(token, index, tokens)
            ? { ...token, isCued: true, cues: { ...token.cues, drawback: 1 } }
            : token,
    );
}
