import { fitToLength } from '@/domain/fit';
import type { Scene, Script } from '@/domain/script';

import { generalBeat, type Draft, type Version } from '../plan/draft';
import { singleStep, type Step } from '../plan/outline';
import { scopeSteps, stepOf, type ScopedStep } from '../plan/scopedSteps';
import { writeSceneTexts } from './sceneTexts';
import { voiceFor, type TimedStep } from './speech';
import { timeScenes } from './timing';

/** A scene keeps its beat, so its shots still belong to it. One without takes a beat that is free. */
function stepsFor(scenes: readonly Scene[], draft: Draft): Step[] {
    if (scenes.length === 0) return draft.steps;
    const free = [...draft.steps, ...draft.spare].filter(
        ({ key }) => !scenes.some(({ beat }) => beat === key),
    );
    return scenes.map(
        (scene, at) => stepOf(scene, draft) ?? free.shift() ?? singleStep(generalBeat(draft, at)),
    );
}

/** As many scenes as there are, under their ids, or the length's own count when there are none. */
export function writeScenes(
    script: Pick<Script, 'request' | 'hook' | 'scenes' | 'shots' | 'blanks'>,
    draft: Draft,
    version: Version,
): TimedStep[] {
    const steps = scopeSteps(stepsFor(script.scenes, draft), script.hook, draft);
    const rehearsals = timeScenes(steps, draft, voiceFor(draft, version, script));
    const scenes = writeSceneTexts(steps, script.hook, draft, version).map((text, at): Scene => ({
        id: script.scenes[at]?.id ?? `scene-${at + 1}`,
        ...text,
        seconds: rehearsals[at]?.seconds ?? 1,
    }));
    return fitToLength(scenes, script).map((scene, at) => ({
        ...(steps[at] as ScopedStep),
        scene,
        rehearsed: rehearsals[at]?.lines,
    }));
}
