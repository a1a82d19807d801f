import type { Script } from '@/domain/script';
import { regenerate, type Pack } from '@/engine';
import { shareChanged } from '@/engine/overlap';
import { wordsOfSection } from '@/engine/regenerate';

export const VARIED_KINDS = ['hook', 'scenes', 'shots', 'caption'] as const;
export const VERSIONS_WANTED = { hook: 8, scenes: 5, shots: 5, caption: 5 };
/** Less than this share of new text is the same version with a few words changed. */
export const APART = 0.25;
const REGENERATIONS = 10;

/**
 * How many versions ten regenerations give, up to the number wanted. To count, one must change
 * `changed` of the text that it replaces and stand `APART` from every version counted before it.
 * The idea's own words and the blanks have to stay, so they count for neither.
 */
export function countVersions(
    kind: (typeof VARIED_KINDS)[number],
    first: Script,
    pack: Pack,
    changed: number,
): number {
    const { idea } = first.request;
    const engineWords = (script: Script): string =>
        (kind === 'hook' ? script.hook.line : wordsOfSection(kind, script)).replace(/\[.*?\]/g, '');

    const versions: string[] = [];
    let script = first;
    for (
        let counter = 1;
        counter <= REGENERATIONS && versions.length < VERSIONS_WANTED[kind];
        counter++
    ) {
        const replaced = engineWords(script);
        script = regenerate(kind, script, counter, pack);
        const words = engineWords(script);
        const isNew = versions.every((version) => shareChanged(words, version, idea) >= APART);
        if (isNew && shareChanged(words, replaced, idea) >= changed) versions.push(words);
    }
    return versions.length;
}
