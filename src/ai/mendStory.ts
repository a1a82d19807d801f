import { splitAtBlanks } from '@/domain/blanks';
import { hookFit, sceneFit, type SpeechFit } from '@/domain/fit';
import type { LengthSec } from '@/domain/options';
import { SCENE_COUNTS } from '@/domain/pacing';
import {
    MAX_SHOTS_PER_SCENE,
    type Hook,
    type Scene,
    type Script,
    type Shot,
} from '@/domain/script';

import { InvalidReply } from './errors';
import type { ScriptJson } from './scriptJson';

/**
 * Speech is timed by an estimate that can be off by a quarter. A reply that runs over by less is
 * kept, and its card says what to cut, which serves the user better than a paid request that fails.
 */
const OVERRUN_ALLOWED = 1.25;

function overruns({ spoken, available }: SpeechFit): boolean {
    return spoken > available * OVERRUN_ALLOWED;
}

export function toHook(hook: ScriptJson['hook']): Hook {
    return { ...hook, props: [], place: null, promise: null };
}

/** New scenes keep the count and ids of the current ones, so that the shots keep their scenes. */
export function sceneIdsFor(lengthSec: LengthSec, current: readonly Scene[] = []): string[] {
    if (current.length > 0) return current.map((scene) => scene.id);
    return Array.from({ length: SCENE_COUNTS[lengthSec] }, (_, at) => `scene-${at + 1}`);
}

export function toScenes(scenes: ScriptJson['scenes'], ids: readonly string[]): Scene[] {
    const ordered = [...scenes].sort((a, b) => a.index - b.index);
    const isNumbered = new Set(scenes.map((scene) => scene.index)).size === scenes.length;
    return ids.map((id, position) => {
        const scene = (isNumbered ? ordered : scenes)[position];
        if (!scene || scenes.length !== ids.length) {
            throw new InvalidReply(`It had ${scenes.length} scenes in place of ${ids.length}.`);
        }
        const { heading, summary, seconds } = scene;
        return { id, heading, summary, seconds, beat: null };
    });
}

/** Shots in scene order, however the reply ordered and numbered them. */
export function toShots(shots: ScriptJson['shots'], scenes: readonly Scene[]): Shot[] {
    // Some models count from zero.
    const firstIndex = shots.some((shot) => shot.sceneIndex === 0) ? 0 : 1;
    const ordered = scenes.flatMap((scene, position) => {
        const own = shots.filter((shot) => shot.sceneIndex === firstIndex + position);
        if (own.length === 0 || own.length > MAX_SHOTS_PER_SCENE) {
            throw new InvalidReply(`Scene ${position + 1} had ${own.length} shots.`);
        }
        return own.map(({ framing, action, line }) => ({
            sceneId: scene.id,
            framing,
            action,
            line,
        }));
    });
    if (ordered.length < shots.length) throw new InvalidReply('A shot belonged to no scene.');
    return ordered.map((shot, at) => ({ ...shot, id: `shot-${at + 1}`, props: [], place: null }));
}

export function checkHook({ hook, request, blanks }: Script): void {
    if (splitAtBlanks(hook.line + hook.overlay, blanks).some((part) => part.blank)) {
        throw new InvalidReply('The hook had a blank in it.');
    }
    if (overruns(hookFit(hook.line, request.language))) {
        throw new InvalidReply("The hook's line was too long.");
    }
}

export function checkSpeech(script: Script): void {
    const position = script.scenes.findIndex((scene) => overruns(sceneFit(scene, script)));
    if (position >= 0) {
        throw new InvalidReply(`The lines took too long to say, first in scene ${position + 1}.`);
    }
}
