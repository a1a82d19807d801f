import { replaceSection } from '@/domain/replaceSection';
import { textsOf, type Script, type SectionKind } from '@/domain/script';

import { deriveCaption } from './derive/caption';
import { deriveChecklist } from './derive/checklist';
import { deriveHashtags } from './derive/hashtags';
import { deriveLocations } from './derive/locations';
import { deriveProps } from './derive/props';
import { shareChanged } from './overlap';
import type { Pack } from './pack';
import { makeDraft, type Draft, type Version } from './plan/draft';
import { scopeScenes } from './plan/scopedSteps';
import { bestFirst } from './random';
import { writeHook } from './write/hook';
import { writeScenes } from './write/scenes';
import { writeShots } from './write/shots';

const TRIES = 4;
const LITTLE_NEW = 0.15;
/** Keeps the seeds of further tries clear of the counters that later regenerations will use. */
const TRY_STRIDE = 100_003;
/** Lists keep what the shots need, so only these are expected to read as new. */
const WRITTEN_KINDS: readonly SectionKind[] = ['scenes', 'shots', 'caption'];

/** A section's words, a field to a line. */
export function wordsOfSection(kind: SectionKind, script: Script): string {
    if (kind === 'caption') return script.caption;
    if (kind === 'hook')
        return [script.hook.line, script.hook.overlay, script.hook.action].join('\n');
    if (kind === 'scenes')
        return script.scenes.flatMap((scene) => [scene.heading, scene.summary]).join('\n');
    if (kind === 'shots')
        return script.shots.flatMap((shot) => [shot.action, shot.line]).join('\n');
    return textsOf(script[kind]).join('\n');
}

function rewrite(kind: SectionKind, script: Script, draft: Draft, version: Version): Script {
    switch (kind) {
        case 'hook': {
            const taken = [script.hook, ...script.shots].map((take) => take.line);
            return replaceSection(script, kind, writeHook(draft, version, taken), []);
        }
        case 'scenes':
            // New scenes name their beats, which only this plan explains.
            return replaceSection(
                { ...script, plan: draft.plan },
                kind,
                writeScenes(script, draft, version).map(({ scene }) => scene),
                [],
            );
        case 'shots': {
            const steps = scopeScenes(script, draft);
            const { shots, blanks } = writeShots(steps, script, draft, version);
            return replaceSection(script, kind, shots, blanks);
        }
        case 'props':
            return replaceSection(script, kind, deriveProps(script, draft, version), []);
        case 'locations':
            return replaceSection(script, kind, deriveLocations(script, draft, version), []);
        case 'checklist':
            return replaceSection(script, kind, deriveChecklist(script, draft, version), []);
        case 'caption': {
            const { caption, blanks } = deriveCaption(script.hashtags, draft, version);
            return replaceSection(script, kind, caption, blanks);
        }
        case 'hashtags':
            return replaceSection(script, kind, deriveHashtags(script.caption, draft, version), []);
    }
}

/** Writes one section anew for the script as it stands. `counter` is 1 the first time. */
export function regenerate(kind: SectionKind, script: Script, counter: number, pack: Pack): Script {
    const draft = makeDraft(script.request, pack, script.plan);
    const replaces = wordsOfSection(kind, script);
    const noveltyOf = (next: Script): number => {
        const words = wordsOfSection(kind, next);
        if (words === replaces) return -1;
        return WRITTEN_KINDS.includes(kind) ? shareChanged(words, replaces, draft.idea.text) : 1;
    };
    const tries: { next: Script; novelty: number }[] = [];
    while (tries.length < TRIES) {
        // Notes clutter a shot, so a first regeneration has them only if little else will change.
        const isStuck = tries.length > 1 && tries.every(({ novelty }) => novelty < LITTLE_NEW);
        const next = rewrite(kind, script, draft, {
            counter: counter + tries.length * TRY_STRIDE,
            replaces,
            retakes: counter > 1 || isStuck,
        });
        const novelty = noveltyOf(next);
        if (novelty >= 0.5) return next;
        tries.push({ next, novelty });
    }
    return bestFirst(tries, ({ novelty }) => novelty)[0]?.next ?? script;
}
