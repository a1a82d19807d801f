import { at, isCue, isTag, isWord, until, type Phrase, type Token } from '../words/token';

/** A word that could be a verb. Tokens after it have only their dictionary tags so far. */
export interface Position {
    tokens: Phrase;
    index: number;
    token: Token;
    /** The nearest token before it that is not an adverb. */
    before: Token;
    next: Token;
    /** The verb that this clause already has. */
    clauseVerb: Token | null;
    /** The latest verb of any clause. */
    lastVerb: Token | null;
}

export const LOOK_AHEAD = 8;

export function canBeSubject(token: Token): boolean {
    return token.tag === 'pron' && !/^(?:me|him|us|them|mine)$|sel(?:f|ves)$/.test(token.low);
}

export function looksNominal(token: Token): boolean {
    return (
        token.tag === 'noun' &&
        (token.classes === '' || (/[na]/.test(token.classes) && !token.classes.startsWith('r')))
    );
}

export function objectFollows({ next, tokens, index }: Position): boolean {
    if (next.tag === 'pron') {
        const afterNext = at(tokens, index + 2);
        const startsClause = isTag(afterNext, 'modal', 'be') || afterNext.classes.startsWith('v');
        return (
            !isWord(next, 'i', 'we', 'he', 'she', 'they') && !(canBeSubject(next) && startsClause)
        );
    }
    return isTag(next, 'det', 'poss', 'quote');
}

export function isMostlyVerb(token: Token): boolean {
    return token.classes.startsWith('v') && !token.sense?.isListed;
}

export function followsAdverb({ tokens, index }: Position): boolean {
    return at(tokens, index - 1).tag === 'adv';
}

export function wordsAhead({ tokens, index }: Position): Phrase {
    return until(tokens.slice(index + 1, index + LOOK_AHEAD), (token) => token.tag !== 'noun');
}

/** As in "packing tips" or "paint review", where the last word names the kind of video. */
export function modifiesLabel(position: Position): boolean {
    return wordsAhead(position).some(
        (word) =>
            isCue(word, 'tips', 'mistakes', 'howto', 'review', 'change', 'routine', 'topical') ||
            word.sense?.kind === 'class' ||
            isWord(word, 'service', 'services', 'business'),
    );
}

/** Where the noun phrase that ends just before this position starts. */
export function startBefore({ tokens, index }: Position): number {
    let start = index - 1;
    while (
        index - start < LOOK_AHEAD &&
        isTag(at(tokens, start), 'noun', 'adj', 'adv', 'price') &&
        isTag(at(tokens, start - 1), 'noun', 'adj', 'det', 'poss', 'num', 'price')
    )
        start--;
    return start;
}

export function openerBefore(position: Position): Token {
    return at(position.tokens, startBefore(position));
}
