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

/** The words of `text` that `other` does not have. */
export function wordsMissingFrom(other: string, text: string): string[] {
    const known = new Set(wordsOf(other.toLowerCase()));
    return wordsOf(text).filter((word) => !known.has(word.toLowerCase()));
}

function wordPairs(text: string): string[] {
    return text
        .split('\n')
        .flatMap((line) =>
            wordsOf(line.toLowerCase()).map((word, at, words) => `${words[at - 1] ?? ''} ${word}`),
        );
}

/** How much of `text` is new beside `previous`, from 0 to 1, by pairs of neighbouring words. */
export function shareChanged(text: string, previous: string): number {
    const known = new Set(wordPairs(previous));
    const pairs = wordPairs(text);
    return pairs.filter((pair) => !known.has(pair)).length / Math.max(1, pairs.length);
}
