import { HOOK_SECONDS, splitSeconds, sum, type Claim } from '@/domain/pacing';

import type { Draft } from '../plan/draft';
import type { ScopedStep } from '../plan/scopedSteps';
import { bestFirst } from '../random';
import type { Pen } from '../wording/pen';
import { secondsInBlanks } from './answers';
import { candidates, secondsOf, shortest, type Line } from './candidates';
import { rhythmAt } from './manner';
import { SceneLines } from './sceneLines';

const SHORTEST_SCENE = 2;

/** A scene's speech in seconds, from all that it could say down to the least that it must. */
interface Appetite {
    lines: Line[];
    full: number;
    essential: number;
    /** With the user's words, put as briefly as they can be. */
    terse: () => number;
    /** With the user's words left to the screen. */
    bare: () => number;
}

function appetiteOf(step: ScopedStep, draft: Draft, voice: Pen): Appetite {
    const { said } = voice;
    const lines = new SceneLines(step, Infinity, draft, voice).write();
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
        full: secondsOf(lines) + secondsInBlanks(lines),
        essential: secondsOf(lines.filter((line) => line.moment.rank === 1 || line.bringsNews)),
        terse: () => least((line, other) => other.bringsNews === line.bringsNews),
        bare: () => least(() => true),
    };
}

/** A scene's claim on the time, once those that cannot all be met have been cut down. */
interface Need extends Pick<Appetite, 'full' | 'essential'> {
    least: number;
}

/** What each scene cannot do without, giving up more until the length can hold it all. */
function needsWithin(total: number, appetites: readonly Appetite[]): Need[] {
    const fits = (all: Need[]): boolean =>
        sum(all.map(({ least }) => Math.max(SHORTEST_SCENE, Math.ceil(least)))) <= total;
    const whole = appetites.map(({ full, essential }) => ({ full, essential, least: essential }));
    if (fits(whole)) return whole;
    const reduced = appetites.map((appetite) => ({ ...appetite, least: appetite.terse() }));
    for (const scene of bestFirst(reduced, ({ least }) => least)) {
        if (fits(reduced)) break;
        // Words that move to the screen need time to be read, but not to be said.
        scene.least = scene.bare();
        scene.full = scene.essential = Math.min(scene.essential, total / reduced.length);
    }
    return reduced;
}

/** A scene's share of the time, and what it would say if it had all that it wanted. */
interface Rehearsal {
    seconds: number;
    lines: Line[];
}

/** Rehearses the script with no clock, then shares out the length by what each scene has to say. */
export function timeScenes(steps: readonly ScopedStep[], draft: Draft, voice: Pen): Rehearsal[] {
    const total = draft.request.lengthSec - HOOK_SECONDS;
    const appetites = steps.map((step) => appetiteOf(step, draft, voice));
    const needs = needsWithin(total, appetites);
    const essential = sum(needs.map((need) => need.essential));
    const optional = sum(needs.map((need) => need.full)) - essential;
    const afforded = Math.max(0, Math.min(1, (total - essential) / Math.max(1, optional)));
    const claims = needs.map((need, position): Claim => {
        const speech = need.essential + (need.full - need.essential) * afforded;
        const rhythm = rhythmAt(position, steps.length, draft.request.style);
        return { weight: (speech + 1) * rhythm, needs: need.least };
    });
    return splitSeconds(total, claims).map((seconds, at) => ({
        seconds,
        lines: appetites[at]?.lines ?? [],
    }));
}
