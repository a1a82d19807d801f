import { HOOK_SECONDS, splitSeconds, sum, type Claim } from '@/domain/pacing';

import type { Draft } from '../plan/draft';
import type { Setting } from '../plan/settings';
import { bestFirst } from '../random';
import { candidates, shortest, type Line, type Voice } from './candidates';
import { rhythmAt } from './manner';
import { SceneLines, secondsOf } from './sceneLines';

/** A scene's speech in seconds, from all that it could say down to the least that it must. */
interface Appetite {
    full: number;
    essential: number;
    /** With the user's words, put as briefly as they can be. */
    brief: () => number;
    /** With the user's words left to the screen. */
    bare: () => number;
}

function appetiteOf(setting: Setting, draft: Draft, voice: Voice): Appetite {
    const { said } = voice;
    const lines = new SceneLines(setting, Infinity, draft, voice).write();
    const essentials = lines.filter((line) => line.moment.rank === 1);
    const least = (mayReplace: (line: Line, other: Line) => boolean): number =>
        secondsOf(
            essentials.map((line) => {
                const others = [...candidates(line.moment, line.scope, { ...voice, said })];
                return shortest(others.filter((other) => mayReplace(line, other))) ?? line;
            }),
        );
    return {
        full: secondsOf(lines),
        essential: secondsOf(lines.filter((line) => line.moment.rank === 1 || line.carries)),
        brief: () => least((line, other) => other.carries === line.carries),
        bare: () => least(() => true),
    };
}

/** What each scene cannot do without, giving up more until the length can hold it all. */
function needsWithin(total: number, appetites: readonly Appetite[]): number[] {
    const fits = (needs: number[]): boolean =>
        sum(needs.map((need) => Math.max(2, Math.ceil(need)))) <= total;
    const essential = appetites.map((appetite) => appetite.essential);
    if (fits(essential)) return essential;
    const needs = appetites.map((appetite) => appetite.brief());
    for (const position of bestFirst([...needs.keys()], (at) => needs[at] ?? 0)) {
        if (!fits(needs)) needs[position] = appetites[position]?.bare() ?? 0;
    }
    return needs;
}

/** Rehearses the script with no clock, then shares out the length by what each scene has to say. */
export function timeScenes(settings: readonly Setting[], draft: Draft, voice: Voice): number[] {
    const total = draft.request.lengthSec - HOOK_SECONDS;
    const appetites = settings.map((setting) => appetiteOf(setting, draft, voice));
    const needs = needsWithin(total, appetites);
    const essential = sum(appetites.map((appetite) => appetite.essential));
    const optional = sum(appetites.map((appetite) => appetite.full)) - essential;
    const afforded = Math.max(0, Math.min(1, (total - essential) / Math.max(1, optional)));
    const claims = appetites.map((appetite, position): Claim => {
        const speech = appetite.essential + (appetite.full - appetite.essential) * afforded;
        const rhythm = rhythmAt(position, settings.length, draft.request.style);
        return { weight: (speech + 1) * rhythm, needs: needs[position] ?? 0 };
    });
    return splitSeconds(total, claims);
}
