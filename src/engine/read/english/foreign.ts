import { first, hasWord, isTag, type Phrase } from './words/token';

/** A lone word that can be pronounced is a subject, even if no list has it. */
const RARE_WORD = /^(?!.*[^aeiouy]{4})(?!.*(.)\1\1)[a-z]{6,18}$/;

/** Short words such as "a", "die" and "con" are English by accident, so they count for less. */
export function isEnglish(tokens: Phrase): boolean {
    if (tokens.length === 1 && RARE_WORD.test(first(tokens).low)) return true;
    let known = 0;
    let unknown = 0;
    for (const token of tokens) {
        if (isTag(token, 'mark', 'num', 'price', 'quote')) continue;
        if (
            /^[A-Z]{2,4}$/.test(token.text) &&
            !token.classes &&
            !token.closed &&
            hasWord(tokens, 'vs')
        )
            continue;
        const isLatin = /^[\u0020-\u024f]+$/.test(token.low);
        if (
            token.sense?.isListed ||
            (token.cues.day && token.low.length > 5) ||
            (token.closed && token.low.length > 2)
        )
            known += 2;
        else if (token.classes || token.closed) known += token.low.length > 3 ? 1 : 0.25;
        else
            unknown += isLatin
                ? token.isName && /^[ -~]+$/.test(token.low)
                    ? 0.5
                    : 1
                : Math.max(1, token.low.length / 2);
    }
    return known > 0 && known >= unknown && (tokens.length > 1 || !first(tokens).closed);
}
