import { splitAtBlanks } from '@/domain/blanks';
import { captionFits } from '@/domain/caption';
import { hookFit, sceneFit } from '@/domain/fit';
import { MAX_WRITTEN_HASHTAGS, MIN_HASHTAGS, writtenHashtags } from '@/domain/hashtags';
import { SCENE_COUNTS, sum, totalSeconds } from '@/domain/pacing';
import {
    MAX_SHOTS_PER_SCENE,
    SECTION_KINDS,
    shotsOfScene,
    type Blank,
    type Script,
    type Take,
} from '@/domain/script';
import { wordsOfSection } from '@/engine/regenerate';
import { requiredSpeech } from '@/engine/write/manner';

const SYNTAX = ['{', '}', '<', '>', ' ~ ', '@@', '(!', 'undefined'];

export function allWords(script: Script): string {
    return SECTION_KINDS.map((kind) => wordsOfSection(kind, script)).join('\n');
}

function blanksIn(takes: readonly Take[], script: Script): Blank[] {
    return takes.flatMap(({ line }) =>
        splitAtBlanks(line, script.blanks).flatMap(({ blank }) => blank ?? []),
    );
}

function spokenSeconds(script: Script): number {
    const hook = hookFit(script.hook.line, script.request.language).spoken;
    return hook + sum(script.scenes.map((scene) => sceneFit(scene, script).spoken));
}

/** The rules that every newly written script keeps. */
export const RULES: Record<string, (script: Script) => boolean> = {
    'scene count': ({ scenes, request }) => scenes.length === SCENE_COUNTS[request.lengthSec],
    'whole seconds that sum to the length': ({ scenes, request }) =>
        totalSeconds(scenes) === request.lengthSec &&
        scenes.every(({ seconds }) => Number.isInteger(seconds) && seconds >= 2),
    'one to three shots a scene, in order': ({ scenes, shots }) => {
        const grouped = scenes.map((scene) => shotsOfScene(shots, scene.id));
        return (
            grouped.every(({ length }) => length >= 1 && length <= MAX_SHOTS_PER_SCENE) &&
            shots.every((shot, at) => shot === grouped.flat()[at])
        );
    },
    'no empty field': (script) =>
        SECTION_KINDS.every(
            (kind) => kind === 'caption' || !wordsOfSection(kind, script).split('\n').includes(''),
        ) && script.caption !== '',
    'hook within its cap': ({ hook, request }) => hookFit(hook.line, request.language).cut === null,
    'lines fit their scenes': (script) =>
        script.scenes.every((scene) => sceneFit(scene, script).cut === null),
    'enough speech': (script) =>
        spokenSeconds(script) >= script.request.lengthSec * requiredSpeech(script.request),
    'no line twice': ({ hook, shots }) =>
        new Set([hook, ...shots].map(({ line }) => line)).size === shots.length + 1,
    'no blank in the hook, and two a scene at most': (script) =>
        blanksIn([script.hook], script).length === 0 &&
        script.scenes.every(
            (scene) => blanksIn(shotsOfScene(script.shots, scene.id), script).length <= 2,
        ),
    'blanks take half the speech at most': (script) =>
        sum(blanksIn(script.shots, script).map(({ seconds }) => seconds)) <=
        spokenSeconds(script) / 2,
    'caption and tags fit the platform': ({ caption, hashtags, request }) =>
        captionFits(
            caption,
            request.platform,
            hashtags.map(({ text }) => text),
        ),
    'three to five clean hashtags': ({ hashtags }) => {
        const tags = hashtags.map(({ text }) => text);
        const counted = tags.length >= MIN_HASHTAGS && tags.length <= MAX_WRITTEN_HASHTAGS;
        return counted && writtenHashtags(tags).join() === tags.join();
    },
    'no leaked slot': (script) => {
        const words = allWords(script);
        const typed = script.request.idea.normalize('NFKC');
        return SYNTAX.every((mark) => !words.includes(mark) || typed.includes(mark.trim()));
    },
};

export function brokenRules(script: Script): string[] {
    return Object.entries(RULES).flatMap(([name, holds]) => (holds(script) ? [] : name));
}
