import { hookFit, sceneFit } from '@/domain/fit';
import { sum } from '@/domain/pacing';
import type { Script } from '@/domain/script';
import { generate, type Pack } from '@/engine';

import { lostParticulars, particulars, sectionsWithoutSubject, sharedLines } from './measures';
import { RULES } from './scriptFaults';
import { APART, countVersions, VARIED_KINDS, VERSIONS_WANTED } from './variety';

export interface Sample {
    script: Script;
    pack: Pack;
}

const COMPARED_WITH = 5;

function percent(share: number): string {
    return Number.isNaN(share) ? 'none to count' : `${(share * 100).toFixed(1)}%`;
}

function tally(measure: string, count: number, of: number): string {
    return `${measure}: ${count} of ${of} (${percent(count / of)})`;
}

function tallyOf(measure: string, results: readonly boolean[]): string {
    return tally(measure, results.filter(Boolean).length, results.length);
}

/** Each script beside those that the next few ideas for its template get under the same options. */
function sharedLineShares(samples: readonly Sample[]): number[] {
    return samples.flatMap(({ script, pack }, at) => {
        const { idea, templateId, language } = script.request;
        return [...samples.slice(at), ...samples.slice(0, at)]
            .map((other) => other.script.request)
            .filter(
                (other) =>
                    other.idea !== idea &&
                    other.templateId === templateId &&
                    other.language === language,
            )
            .slice(0, COMPARED_WITH)
            .map((other) =>
                sharedLines(script, generate({ ...script.request, idea: other.idea }, pack)),
            );
    });
}

/** All that can be counted. Whether a script is shootable takes a reader. */
export function report(samples: readonly Sample[]): string[] {
    const scripts = samples.map(({ script }) => script);
    const given = scripts.flatMap(({ request }) => particulars(request.idea)).length;
    const shared = sharedLineShares(samples);
    return [
        tallyOf(
            'Subject in the hook, scenes, shots, caption and tags',
            samples.map(({ script, pack }) => sectionsWithoutSubject(script, pack).length === 0),
        ),
        tally(
            'Prices, numbers and names that reach the script',
            given - scripts.flatMap(lostParticulars).length,
            given,
        ),
        tallyOf(
            'Hooks within their cap',
            scripts.map(({ hook, request }) => hookFit(hook.line, request.language).cut === null),
        ),
        tallyOf(
            'Scenes whose lines fit',
            scripts.flatMap((script) =>
                script.scenes.map((scene) => sceneFit(scene, script).cut === null),
            ),
        ),
        `Spoken lines that two ideas share: ${percent(sum(shared) / shared.length)} over ${shared.length} pairs`,
        ...VARIED_KINDS.flatMap((kind) =>
            [APART, 0.5].map((changed) =>
                tallyOf(
                    `${VERSIONS_WANTED[kind]} versions of the ${kind} in ten regenerations, each ${changed * 100}% new`,
                    samples.map(
                        ({ script, pack }) =>
                            countVersions(kind, script, pack, changed) === VERSIONS_WANTED[kind],
                    ),
                ),
            ),
        ),
        ...Object.entries(RULES).map(([rule, holds]) =>
            tallyOf(`Rule, ${rule}`, scripts.map(holds)),
        ),
    ];
}
