import { at, isCue, isWord, say, type Phrase } from '../words/token';

/** The length of time that starts at a token: "30 days", "a whole week", "under an hour". */
export function durationAt(phrase: Phrase, start: number): Phrase | null {
    let index = isWord(at(phrase, start), 'under', 'just', 'only', 'about', 'over')
        ? start + 1
        : start;
    if (at(phrase, index).tag !== 'num' && !isWord(at(phrase, index), 'a', 'an')) return null;
    index += isWord(at(phrase, index + 1), 'whole', 'full', 'few', 'entire', 'straight') ? 2 : 1;
    const next = at(phrase, index + 1);
    const isModifier = next.tag === 'noun' && !at(phrase, index).isPlural;
    return isCue(at(phrase, index), 'unit') && !isModifier ? phrase.slice(start, index + 1) : null;
}

/** How long something took or lasted, after one of the given prepositions. */
export function findSpan(phrase: Phrase, ...leads: string[]): string | undefined {
    const spans = phrase.map((token, index) =>
        isWord(token, ...leads)
            ? durationAt(phrase, index + 1)
            : token.low === 'later' && leads.includes('after')
              ? durationAt(phrase, index - 2)
              : null,
    );
    const span = spans.findLast((found) => found !== null);
    return span ? say(span) : undefined;
}
