import { folded, type CueFinder, type PlainLexicon } from './cues';

/** How many words before its unit a count may stand, as in "3 common mistakes". */
const REACH = 2;

function countEnding(before: string, lexicon: PlainLexicon): number | undefined {
    const unspaced = lexicon.cuesMatchInsideWords;
    const words = folded(before)
        .split(/[^\p{L}\p{M}\d]+/u)
        .filter(Boolean)
        .slice(unspaced ? -1 : -REACH);
    const digits = words.map((word) => /(?<!\d)\d{1,3}$/.exec(word)?.[0]).find(Boolean);
    const isThere = (form: string): boolean =>
        form !== '' && words.some((word) => (unspaced ? word.endsWith(form) : word === form));
    const spelled = lexicon.numbers
        .split(/, ?/)
        .findIndex((forms) => folded(forms).split('/').some(isThere));
    const count = digits ? Number(digits) : spelled + 2;
    return count >= 2 ? count : undefined;
}

/** The number in "5 tips" or "three mistakes". */
export function promisedCount(text: string, lexicon: PlainLexicon, find: CueFinder): number | null {
    const counts = find('listUnit', text).map(({ start }) =>
        countEnding(text.slice(0, start), lexicon),
    );
    return counts.find(Boolean) ?? null;
}
