// Chinese and Japanese have no spaces, so each of their characters counts as a word.
const WORD =
    /[\u3040-\u30ff\u3400-\u9fff]|(?:[A-Za-z\d]|(?![\u3040-\u30ff\u3400-\u9fff])[\p{L}\p{M}\d])+/gu;

export function wordsOf(text: string): string[] {
    return text.match(WORD) ?? [];
}

export function mentions(text: string, phrase: string): boolean {
    return text.toLowerCase().includes(phrase.toLowerCase());
}

export function headWord(phrase: string): string {
    return phrase.slice(phrase.lastIndexOf(' ') + 1);
}

/** "The cookie" is enough to recall a pistachio cookie. */
export function mentionsSubject(text: string, subject: string): boolean {
    return mentions(text, headWord(subject));
}

const NAME_OR_NUMBER = /^\p{Lu}.|\d/u;

/** A headline may be told in other words, but its names and numbers must all come through. */
export function comesAcross(headline: string, told: string): boolean {
    const known = new Set(wordsOf(told.toLowerCase()));
    const words = wordsOf(headline);
    const missing = words.filter((word) => !known.has(word.toLowerCase()));
    const lostName = missing.some((word) => (word === words[0] ? /\d/ : NAME_OR_NUMBER).test(word));
    return !lostName && missing.length <= words.length / 3;
}

function wordPairs(text: string, ignored: ReadonlySet<string>): string[] {
    return text.split('\n').flatMap((line) =>
        wordsOf(line.toLowerCase())
            .filter((word) => !ignored.has(word))
            .map((word, at, words) => `${words[at - 1] ?? ''} ${word}`),
    );
}

/**
 * How much of `text` is new beside `previous`, from 0 to 1, by pairs of neighbouring words. Those
 * of the `idea` have to stay, so they do not count.
 */
export function shareChanged(text: string, previous: string, idea: string): number {
    const own = new Set(wordsOf(idea.toLowerCase()));
    const known = new Set(wordPairs(previous, own));
    const pairs = wordPairs(text, own);
    return pairs.filter((pair) => !known.has(pair)).length / Math.max(1, pairs.length);
}
