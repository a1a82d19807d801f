/** The derived word classes, packed to be small and to need no indexing at start-up. */
export interface WordTable {
    /** A word's classes, commonest first, then any kind: "nv person". */
    keys: string[];
    /**
     * By first two letters: the rest of each word, then the number of its key. A capital stands
     * for more letters shared with the word before: A for one, B for two.
     */
    pages: Record<string, string>;
}

export const SHARED_LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
export const NAME_KEY = 'name';
export const FIRST_NAME_KEY = 'name person';

/** Gives a word's key. A page is unpacked when it is first needed. */
export function openTable({ keys, pages }: WordTable): (word: string) => string | undefined {
    const packed = new Map(Object.entries(pages));
    const words = new Map<string, string | undefined>();
    return (word) => {
        const start = word.slice(0, 2);
        const page = packed.get(start);
        if (page) {
            packed.delete(start);
            const pieces = page.split(/(\d+)/);
            let previous = start;
            for (let index = 1; index < pieces.length; index += 2) {
                const rest = pieces[index - 1] ?? '';
                const shared = rest ? SHARED_LETTERS.indexOf(rest.charAt(0)) + 1 : 0;
                previous = previous.slice(0, start.length + shared) + rest.slice(Math.sign(shared));
                words.set(previous, keys[Number(pieces[index])]);
            }
        }
        return words.get(word);
    };
}
