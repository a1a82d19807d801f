import { folded } from './cues';

const WORD = /[\p{L}\p{M}\d]+/gu;
const LONGEST_PIECE = 14;

/** Each word, and each piece of one as a trigger writes it: `pan*` opens a word, `*brot*` is anywhere in it. */
export function plainStems(text: string): string[] {
    return (folded(text).match(WORD) ?? []).flatMap((word) => {
        const stems = [word];
        for (let from = 0; from < word.length; from++) {
            for (let to = from + 1; to <= Math.min(word.length, from + LONGEST_PIECE); to++) {
                stems.push(`*${word.slice(from, to)}*`);
                if (from === 0) stems.push(`${word.slice(0, to)}*`);
            }
        }
        return stems;
    });
}
