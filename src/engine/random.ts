/** The next number in [0, 1). */
export type Random = () => number;

/** Folds text into a 32-bit seed (FNV-1a). Pass an earlier seed to branch from it. */
export function seedOf(text: string, from = 0x811c9dc5): number {
    let hash = from;
    for (let at = 0; at < text.length; at++)
        hash = Math.imul(hash ^ text.charCodeAt(at), 0x01000193);
    return hash;
}

/** Integer arithmetic only, so that every JavaScript engine gives the same sequence. */
export function randomFrom(seed: number): Random {
    let state = seed;
    return () => {
        state = (state + 0x9e3779b9) | 0;
        const once = Math.imul(state ^ (state >>> 16), 0x85ebca6b);
        const twice = Math.imul(once ^ (once >>> 13), 0xc2b2ae35);
        return ((twice ^ (twice >>> 16)) >>> 0) / 2 ** 32;
    };
}

/** Highest score first. Ties keep their order, which Hermes' own sort does not promise. */
export function bestFirst<T>(options: readonly T[], score: (option: T) => number): T[] {
    // The lists are short and many, so inserting beats sorting.
    const ordered: T[] = [];
    const scores: number[] = [];
    for (const option of options) {
        const own = score(option);
        let at = ordered.length;
        for (; at > 0 && (scores[at - 1] as number) < own; at--) {
            ordered[at] = ordered[at - 1] as T;
            scores[at] = scores[at - 1] as number;
        }
        ordered[at] = option;
        scores[at] = own;
    }
    return ordered;
}

export function shuffled<T>(options: readonly T[], random: Random): T[] {
    return bestFirst(options, random);
}
