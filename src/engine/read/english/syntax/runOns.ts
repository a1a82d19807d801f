import { at, inGroup, isCue, isTag, isVerb, isWord, makeToken, type Phrase } from '../words/token';

/** "…the wraps they last a year", unlike "the wraps they sell", whose verb lacks its object. */
function opensSentence(tokens: Phrase, index: number): boolean {
    const [token, verb, next] = [at(tokens, index), at(tokens, index + 1), at(tokens, index + 2)];
    if (!isWord(token, 'it', 'he', 'she', 'they') || !verb.isFinite) return false;
    const isWhole =
        verb.tag === 'be'
            ? token.low === 'it' || isTag(next, 'adj', 'det', 'poss')
            : token.low === 'it' || isTag(next, 'det', 'poss', 'num');
    const isAwaited = tokens
        .slice(0, index)
        .some(
            (word) =>
                (word.tag === 'verb' && inGroup(word, 'reports')) ||
                isWord(word, 'if', 'when', 'whenever', 'time'),
        );
    return (
        isWhole &&
        !isAwaited &&
        !isCue(at(tokens, index - 1), 'vague') &&
        at(tokens, index - 2).low !== 'plot' &&
        !(isCue(at(tokens, index - 1), 'time') && at(tokens, index - 2).low === 'the')
    );
}

function lacksComma(tokens: Phrase, index: number): boolean {
    const [before, token, next] = [at(tokens, index - 1), at(tokens, index), at(tokens, index + 1)];
    if (isVerb(token, 'base') && /\d[ap]m$/.test(before.low)) return true;
    if (index < 2 || !(isTag(before, 'noun', 'price') || isWord(before, 'each', 'downtown')))
        return false;
    if (token.cues.afterthought) return true;
    if (token.low === 'no')
        return next.tag === 'noun' && !before.sense?.cast && !at(tokens, index + 2).isFinite;
    return opensSentence(tokens, index);
}

/** Puts in the commas that quick typing leaves out: "Sunday 9am bring a mat". */
export function withMissingCommas(tokens: Phrase): Phrase {
    return tokens.flatMap((token, index) =>
        lacksComma(tokens, index) ? [{ ...makeToken(',', 'mark'), isGlued: true }, token] : token,
    );
}
