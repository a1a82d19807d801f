import type { Script, SectionKind } from '@/domain/script';
import { regenerate, type Pack } from '@/engine';
import { shareChanged } from '@/engine/overlap';
import { wordsOfSection } from '@/engine/regenerate';

/**
 * How many versions a run of regenerations gives. To count, one must change half the text that it
 * replaces, and `apart` of every version counted before it.
 */
export function countVersions(
    kind: SectionKind,
    first: Script,
    regenerations: number,
    pack: Pack,
    apart = 1 / 3,
): number {
    const versions: string[] = [];
    const wordsOf = (script: Script): string =>
        kind === 'hook' ? script.hook.line : wordsOfSection(kind, script);
    let script = first;
    for (let counter = 1; counter <= regenerations; counter++) {
        const replaced = wordsOf(script);
        script = regenerate(kind, script, counter, pack);
        const words = wordsOf(script);
        const isNew = versions.every((version) => shareChanged(words, version) >= apart);
        if (isNew && shareChanged(words, replaced) >= 0.5) versions.push(words);
    }
    return versions.length;
}
