import type { Kit } from '../pack';
import { longestMatches } from './longestMatches';

/** The ids of the kits that each word or phrase leads to. */
export type KitIndex = Map<string, string[]>;

/** One of the index's words, found in an idea. */
export interface KitMatch {
    word: string;
    /** Where it stands, in any one unit: characters or words. `end` is exclusive. */
    start: number;
    end: number;
    /** 1 for an ordinary word, more for the subject's own, less for a passing mention. */
    weight: number;
}

/** An ordinary word is enough only if it leads to a single kit. */
const SURE_SCORE = 1;

/** `toKey` puts a kit's word into the form by which the reader looks it up. */
export function indexKits(kits: Kit[], toKey = (word: string): string => word): KitIndex {
    const index: KitIndex = new Map();
    for (const kit of kits) {
        new Set(kit.words.map(toKey)).forEach((key) => {
            index.set(key, index.get(key)?.concat(kit.id) ?? [kit.id]);
        });
    }
    return index;
}

/** The kit with most weight, or null when unsure. The longest match wins; a tie goes to the first. */
export function chooseKit(index: KitIndex, matches: KitMatch[]): string | null {
    const scores = new Map<string, number>();
    for (const match of longestMatches(matches)) {
        const ids = index.get(match.word) ?? [];
        for (const id of ids) scores.set(id, (scores.get(id) ?? 0) + match.weight / ids.length);
    }
    const top = Math.max(SURE_SCORE, ...scores.values());
    return [...scores].find(([, score]) => score === top)?.[0] ?? null;
}
