import {
    at,
    first,
    hasTag,
    inGroup,
    isCue,
    isTag,
    isVerb,
    isWord,
    last,
    makeToken,
    skip,
    type Phrase,
} from '../words/token';
import { nounPhraseAt } from './nounPhrase';

/** "Tell the boss it's fine" and "every time it rains" expect a second clause. */
function awaitsClause(told: Phrase): boolean {
    const isMoment =
        isCue(last(told), 'time', 'unit') &&
        (at(told, told.length - 2).low === 'the' ||
            (isWord(at(told, told.length - 2), 'one', 'next', 'last', 'every', 'this', 'that') &&
                isTag(at(told, told.length - 3), 'edge', 'mark', 'conj')));
    return (
        isMoment ||
        isCue(last(told), 'vague', 'twist', 'reasons') ||
        told.some(
            (word) =>
                (word.tag === 'verb' && inGroup(word, 'reports')) ||
                isWord(word, 'if', 'when', 'whenever'),
        )
    );
}

/** "…my mugs they hold a pint", unlike "the mugs they sell", whose verb lacks its object. */
function opensSentence(tokens: Phrase, index: number): boolean {
    const [token, verb] = [at(tokens, index), at(tokens, index + 1)];
    if (!isWord(token, 'it', 'he', 'she', 'they', 'i') || !verb.isFinite) return false;
    const next = first(skip(tokens.slice(index + 2), (word) => word.tag === 'adv'));
    const isWhole =
        token.low === 'i'
            ? verb.tag === 'be' && isWord(next, 'a', 'an')
            : token.low === 'it' || isTag(next, 'det', 'poss', verb.tag === 'be' ? 'adj' : 'num');
    return isWhole && !isTag(last(tokens), 'prep', 'to') && !awaitsClause(tokens.slice(0, index));
}

function lacksComma(tokens: Phrase, index: number): boolean {
    const [before, token, next] = [at(tokens, index - 1), at(tokens, index), at(tokens, index + 1)];
    if (isVerb(token, 'base') && /\d[ap]m$/.test(before.low)) return true;
    const endsThought =
        isTag(before, 'noun', 'price') ||
        isWord(before, 'each', 'downtown') ||
        at(tokens, index - 2).cues.routine === 2;
    if (index < 2 || !endsThought) return false;
    // "Cookie boxes 4 for $10 pickup only".
    if (token.tag === 'num' && next.low === 'for' && at(tokens, index + 2).tag === 'price')
        return before.isPlural;
    if (before.tag === 'price' && next.low === 'only') return token.cues.terms !== undefined;
    if (token.low === 'available' && isTag(next, 'edge', 'mark')) return false;
    // In ", lifts kinda slow", the lone noun is what is slow.
    if (token.cues.afterthought) return token.tag !== 'adv' || at(tokens, index - 2).tag !== 'mark';
    if (before.tag === 'price' && isWord(token, 'book', 'order', 'only'))
        return next.tag !== 'edge';
    // "Corner cafe lovely staff weak coffee".
    if (token.tag === 'adj' && next.tag === 'noun')
        return (
            (isCue(token, 'praise', 'drawback') || isWord(token, 'nice', 'good')) &&
            !hasTag(tokens, 'verb', 'be')
        );
    if (token.low === 'no')
        return (
            next.tag === 'noun' &&
            !before.sense?.cast &&
            next.low !== 'problem' &&
            !at(tokens, index + 2).isFinite
        );
    return opensSentence(tokens, index);
}

/** Puts in the commas that quick typing leaves out: "Sunday 9am bring a mat". */
export function withMissingCommas(tokens: Phrase): Phrase {
    const words: Phrase = [];
    tokens.forEach((token, index) => {
        if (lacksComma(tokens, index)) words.push({ ...makeToken(',', 'mark'), isGlued: true });
        words.push(token);
    });
    return words;
}

/** In a review or a pitch, each clause of "I went and it was fun but we queued" is its own fact. */
export function withClausesApart(tokens: Phrase): Phrase {
    return tokens.flatMap((token, index) => {
        const next = at(tokens, index + 1);
        const opensClause =
            index > 3 &&
            isWord(token, 'and', 'but') &&
            !hasTag(tokens.slice(index - 3, index), 'mark') &&
            isTag(next, 'pron', 'det') &&
            (tokens.slice(0, index).some((word) => word.isFinite) ||
                isWord(at(tokens, index + 2), "'m", "'s")) &&
            at(tokens, nounPhraseAt(tokens, index + 1)?.end ?? index + 2).isFinite;
        return opensClause ? [{ ...makeToken(',', 'mark'), isGlued: true }, token] : [token];
    });
}
