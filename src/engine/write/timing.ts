import { HOOK_SECONDS, splitSeconds, sum, type Claim } from '@/domain/pacing';

import type { Draft } from '../plan/draft';
import type { Setting } from '../plan/settings';
import { bestFirst } from '../random';
import type { Pen } from '../wording/pen';
import { secondsOpen } from './answers';
import { candidates, secondsOf, shortest, type Line } from './candidates';
import { rhythmAt } from './manner';
import { SceneLines } from './sceneLines';

/** A scene's speech in seconds, from all that it could say down to the least that it must. */
interface Appetite {
    lines: Line[];
    full: number;
    essential: number;
    /** With the user's words, put as briefly as they can be. */
    brief: () => number;
    /** With the user's words left to the screen. */
    bare: () => number;
}

function appetiteOf(setting: Setting, draft: Draft, voice: Pen): Appetite {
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
        lines,
        // An answer may be given twice its least time.
        full: secondsOf(lines) + secondsOpen(lines),
        essential: secondsOf(lines.filter((line) => line.moment.rank === 1 || line.carries)),
        brief: () => least((line, other) => other.carries === line.carries),
        bare: () => least(() => true),
    };
}

/** A scene's claim on the time, once those that cannot all be met have been cut down. */
interface Need extends Pick<Appetite, 'full' | 'essential'> {
    needs: number;
}

/** What each scene cannot do without, giving up more until the length can hold it all. */
function needsWithin(total: number, appetites: readonly Appetite[]): Need[] {
    const fits = (all: Need[]): boolean =>
        sum(all.map(({ needs }) => Math.max(2, Math.ceil(needs)))) <= total;
    const whole = appetites.map(({ full, essential }) => ({ full, essential, needs: essential }));
    if (fits(whole)) return whole;
    const cut = appetites.map((appetite) => ({ ...appetite, needs: appetite.brief() }));
    for (const scene of bestFirst(cut, ({ needs }) => needs)) {
        if (fits(cut)) break;
        // Words that move to the screen need time to be read, but not to be said.
        scene.needs = scene.bare();
        scene.full = scene.essential = Math.min(scene.essential, total / cut.length);
    }
    return cut;
}

/** A scene's share of the time, and what it would say if it had all that it wanted. */
interface Rehearsal {
    seconds: number;
    lines: Line[];
}

/** Rehearses the script with no clock, then shares out the length by what each scene has to say. */
export function timeScenes(settings: readonly Setting[], draft: Draft, voice: Pen): Rehearsal[] {
    const total = draft.request.lengthSec - HOOK_SECONDS;
    const wanted = settings.map((setting) => appetiteOf(setting, draft, voice));
    const appetites = needsWithin(total, wanted);
    const essential = sum(appetites.map((appetite) => appetite.essential));
    const optional = sum(appetites.map((appetite) => appetite.full)) - essential;
    const afforded = Math.max(0, Math.min(1, (total - essential) / Math.max(1, optional)));
    const claims = appetites.map((appetite, position): Claim => {
        const speech = appetite.essential + (appetite.full - appetite.essential) * afforded;
        const rhythm = rhythmAt(position, settings.length, draft.request.style);
        return { weight: (speech + 1) * rhythm, needs: appetite.needs };
    });
    return splitSeconds(total, claims).map((seconds, at) => ({
        seconds,
        lines: wanted[at]?.lines ?? [],
    }));
}
