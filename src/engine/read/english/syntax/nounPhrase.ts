import type { ObjectKind } from '../../../brief';
import {
    at,
    first,
    hasTag,
    isCue,
    isTag,
    isWord,
    last,
    type Phrase,
    type Token,
} from '../words/token';
import { isFood, kindOfNoun } from './nounKind';

export interface NounPhrase {
    tokens: Phrase;
    /** "the", "my" or "my dad's". */
    determiner: Phrase;
    /** Everything after the determiner. */
    core: Phrase;
    head: Token;
    kind: ObjectKind;
    /** Typed with no article where it would need one if it could be counted. */
    isUncounted?: boolean;
    /** Where it stands in the phrase that it was read from. */
    start: number;
    end: number;
}

const MOST_DETERMINERS = 2;
const LONGEST_PHRASE = 14;

/** A second thing that the verb takes: "paint the doors sage", "give my class homework". */
function isComplement(phrase: Phrase, index: number, start: number): boolean {
    const [verb, before, token] = [at(phrase, start - 1), at(phrase, index - 1), at(phrase, index)];
    if (isCue(token, 'colour'))
        return before.isPlural || (verb.tag === 'be' && at(phrase, index + 1).tag !== 'noun');
    return (
        before.sense?.cast !== undefined &&
        token.nounLength === 1 &&
        (!token.sense?.cast || isCue(token, 'kin')) &&
        at(phrase, start).tag === 'poss' &&
        ['call', 'charge', 'give', 'teach', 'send', 'feed', 'tell', 'owe'].includes(
            verb.verb?.base ?? '',
        )
    );
}

/** "Spray my bike matte black" ends with what the bike becomes. */
function isRecoloured(phrase: Phrase, index: number, start: number): boolean {
    return (
        ['paint', 'repaint', 'dye', 'wrap', 'spray'].includes(
            at(phrase, start - 1).verb?.base ?? '',
        ) &&
        at(phrase, index - 1).sense?.isListed === true &&
        phrase.slice(index).every((token) => token.classes.includes('a'))
    );
}

function continuesPhrase(phrase: Phrase, index: number, start: number): boolean {
    const [before, token, next] = [at(phrase, index - 1), at(phrase, index), at(phrase, index + 1)];
    const followsNoun = index > start && before.tag === 'noun';
    // In "the mistake new drivers make", a clause starts after "mistake".
    if (
        followsNoun &&
        (isCue(before, 'mistakes') ||
            before.singular === 'thing' ||
            ((before.isPlural || isCue(before, 'howto', 'tips')) &&
                !before.isName &&
                token.isPlural &&
                token.sense?.cast)) &&
        token.low !== "'s"
    )
        return false;
    switch (token.tag) {
        case 'prep':
            return isWord(token, 'by', 'of') && before.isName && next.isName;
        case 'noun':
            if (followsNoun && isComplement(phrase, index, start)) return false;
            return !(
                followsNoun &&
                (isCue(token, 'day', 'unit')
                    ? token.isName || next.tag === 'num'
                    : /^(?:March|May)$/.test(token.text)) &&
                !before.isName
            );
        case 'adj':
            if (followsNoun && isRecoloured(phrase, index, start)) return false;
            return !(
                followsNoun &&
                (isWord(token, 'last', 'next', 'new', 'available') || next.low === 'thing')
            );
        case 'num':
            return (
                !followsNoun ||
                (before.sense?.cast !== undefined && /\d(?:st|nd|rd|th)$/.test(token.low)) ||
                (before.isName &&
                    !before.isPlural &&
                    !isCue(before, 'day') &&
                    /^\d+[a-z]?$/.test(token.low))
            );
        case 'price':
            return !followsNoun;
        case 'poss':
            return token.low === "'s";
        case 'adv':
            return !followsNoun && next.tag === 'adj' && index > start;
        case 'conj':
            return index > start && isWord(token, 'and', '&') && joinsModifiers(phrase, index);
        default:
            return false;
    }
}

/** "Black and white film" and "salt and pepper squid" are one thing each. */
function joinsModifiers(phrase: Phrase, index: number): boolean {
    const [before, next] = [at(phrase, index - 1), at(phrase, index + 1)];
    if (before.tag === 'adj') return next.tag === 'adj';
    if (before.isName) return next.isName && at(phrase, index).low === '&';
    const isDish = isFood(next) && !hasTag(phrase.slice(0, index), 'verb', 'prep', 'mark');
    if (isFood(before) && (isDish || isCue(at(phrase, index + 2), 'venueHead'))) return true;
    return (
        !before.isPlural &&
        next.tag === 'noun' &&
        next.verb?.form !== 'ing' &&
        !next.isInCompound &&
        at(phrase, index + 2).tag === 'noun' &&
        at(phrase, index - 2).tag !== 'noun'
    );
}

/** The noun phrase that starts at a token, without any modifiers after its head. */
export function nounPhraseAt(phrase: Phrase, start = 0): NounPhrase | null {
    if (
        isTag(at(phrase, start), 'verb', 'mark', 'be', 'to', 'edge', 'wh', 'modal', 'sub') ||
        at(phrase, start).low === "'s"
    )
        return null;
    const owner = at(phrase, start + 1).low === 'else' ? start + 2 : start + 1;
    const isSomeones =
        at(phrase, start).tag === 'pron' &&
        at(phrase, owner).low === "'s" &&
        at(phrase, owner).tag === 'poss';
    let coreStart = isSomeones ? owner : start;
    while (coreStart < start + MOST_DETERMINERS && isTag(at(phrase, coreStart), 'det', 'poss'))
        coreStart++;
    let end = coreStart;
    while (end < start + LONGEST_PHRASE && continuesPhrase(phrase, end, start)) end++;
    const isHead = (index: number): boolean =>
        at(phrase, index).tag === 'noun' ||
        (at(phrase, index).tag === 'num' && at(phrase, index - 1).isName && index > coreStart);
    while (end > coreStart && !isHead(end - 1)) end--;
    // In "America's ‘best’ diner", the owner is not the thing.
    const isOwner = at(phrase, end).tag === 'poss' && at(phrase, end).low === "'s";
    if (end === coreStart || (isOwner && /^[‘“"']/.test(at(phrase, end + 1).text))) return null;
    for (let index = coreStart; index < end; index++) {
        // "Mario's Deli" and "a children's book" are whole labels.
        const isInLabel =
            (at(phrase, index - 1).isName && at(phrase, index + 1).isName) ||
            (isWord(at(phrase, start), 'a', 'an') && at(phrase, index - 1).isPlural);
        if (at(phrase, index).tag === 'poss' && !isInLabel) coreStart = index + 1;
    }
    const words = phrase.slice(coreStart, end);
    const head = words.findLast((token) => token.tag === 'noun') ?? last(words);
    const contents =
        isCue(head, 'container') && isWord(at(phrase, end), 'of')
            ? nounPhraseAt(phrase.slice(end + 1, end + 5))
            : null;
    if (contents) end += 1 + contents.end;
    return {
        tokens: phrase.slice(start, end),
        determiner: phrase.slice(start, coreStart),
        core: phrase.slice(coreStart, end),
        head,
        kind: contents?.kind ?? kindOfNoun(words, head, at(phrase, phrase.indexOf(head) - 1)),
        start,
        end,
    };
}

/** Many rules ask about the same phrase. */
const foundIn = new WeakMap<Phrase, readonly NounPhrase[]>();

export function nounPhrasesIn(phrase: Phrase): readonly NounPhrase[] {
    const known = foundIn.get(phrase);
    if (known) return known;
    const found: NounPhrase[] = [];
    for (let index = 0; index < phrase.length; index++) {
        const noun = nounPhraseAt(phrase, index);
        if (!noun) continue;
        found.push(noun);
        index = noun.end - 1;
    }
    foundIn.set(phrase, found);
    return found;
}

export function isAnimate({ kind }: NounPhrase): boolean {
    return kind === 'person' || kind === 'pet';
}

export function isOneOf(noun: NounPhrase, ...kinds: (readonly ObjectKind[])[]): boolean {
    return kinds.some((group) => group.includes(noun.kind));
}

/** Not a time, a sum or a word like "stuff", and not denied ("no parking"). */
export function isSubstantial({ head, core, determiner, kind }: NounPhrase): boolean {
    if (
        isWord(first(determiner), 'no', 'any') ||
        (first(core).low === 'zero' && kind === 'abstract') ||
        (first(core).low === 'next' && head.low === 'door')
    )
        return false;
    if (['eatery', 'cafe', 'outing'].includes(kind) || head.nounLength > 1) return true;
    if (head.singular === 'case' && at(core, core.length - 2).sense?.isListed) return true;
    return (
        !(
            isCue(head, 'time', 'unit', 'day', 'currency') ||
            isWord(head, 'march', 'may') ||
            (isCue(head, 'measure') && first(core).tag === 'num')
        ) && !(isCue(head, 'vague') && last(core) === head)
    );
}
