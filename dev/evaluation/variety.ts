import type { Script, SectionKind } from '@/domain/script';
import { regenerate, type Pack } from '@/engine';
import { shareChanged, wordsOf } from '@/engine/overlap';
import { wordsOfSection } from '@/engine/regenerate';

/**
 * How many versions a run of regenerations gives. To count, one must change half the text that it
 * replaces, and `apart` of every version counted before it. The idea's own words and the blanks
 * have to stay, so they count for neither.
 */
export function countVersions(
    kind: SectionKind,
    first: Script,
    regenerations: number,
    pack: Pack,
    apart = 1 / 3,
): number {
    const versions: string[] = [];
    const own = new Set(wordsOf(first.request.idea.toLowerCase()));
    const engineWords = (script: Script): string =>
        (kind === 'hook' ? script.hook.line : wordsOfSection(kind, script))
            .replace(/\[.*?\]/g, '')
            .split('\n')
            .map(
                (line) =>
                    wordsOf(line.toLowerCase())
                        .filter((word) => !own.has(word))
                        .join(' ') || 'own',
            )
            .join('\n');
    let script = first;
    for (let counter = 1; counter <= regenerations; counter++) {
        const replaced = engineWords(script);
        script = regenerate(kind, script, counter, pack);
        const words = engineWords(script);
        const isNew = versions.every((version) => shareChanged(words, version) >= apart);
        if (isNew && shareChanged(words, replaced) >= 0.5) versions.push(words);
    }
    return versions.length;
}
