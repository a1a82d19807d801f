import { at, hasCue, hasWord, isTag, isWord, until, type Phrase, type Token } from '../words/token';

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
