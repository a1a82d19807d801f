import { createFold, type ChineseLexicon } from './lexicon';

const WORD_LENGTHS = [1, 2, 3, 4, 5];

/** Every run of characters that could be a word, in Simplified, and every Latin word. */
export function chineseStems({ characters }: ChineseLexicon): (text: string) => string[] {
    const fold = createFold(characters);
    return (text) => {
        const folded = fold(text);
        const runs = Array.from(folded, (_, at) =>
            WORD_LENGTHS.map((length) => folded.slice(at, at + length)),
        );
        return [...runs.flat(), ...(folded.match(/[a-z]{6,}/g) ?? [])];
    };
}
