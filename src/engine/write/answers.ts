import { sum } from '@/domain/pacing';
import type { Blank } from '@/domain/script';

import { OPEN_ANSWER_SECONDS } from '../pack';
import { secondsOf, type Line } from './candidates';

/** Enough to turn a few words into a whole sentence. */
const MOST_EXTRA_SECONDS = 3;
const STEP_SECONDS = 0.5;

export function secondsInBlanks(lines: readonly Line[]): number {
    return sum(lines.map(({ blanks }) => sum(blanks.map(({ seconds }) => seconds))));
}

/**
 * Spare time goes to the user's own answers before it goes to filler, as far as each scene has room
 * and blanks stay within half of the speech. Over half, they give a little back. The `existing` ones
 * keep their seconds.
 */
export function withTimeToAnswer(
    scenes: readonly Line[][],
    seconds: readonly number[],
    existing: readonly Blank[],
): Line[][] {
    const all = scenes.flat();
    const asked = all.flatMap(({ blanks }) => blanks.map(({ token }) => token));
    // A blank has one length, which two scenes could not both decide.
    const canGrow = (blank: Blank): boolean =>
        blank.seconds >= OPEN_ANSWER_SECONDS &&
        asked.indexOf(blank.token) === asked.lastIndexOf(blank.token) &&
        !existing.some(({ token }) => token === blank.token);
    const countGrowing = (lines: readonly Line[]): number =>
        sum(lines.map(({ blanks }) => blanks.filter(canGrow).length));
    const fairShare = (secondsOf(all) - 2 * secondsInBlanks(all)) / countGrowing(all);

    return scenes.map((lines, at) => {
        if (countGrowing(lines) === 0) return lines;
        const room = ((seconds[at] ?? 0) - secondsOf(lines)) / countGrowing(lines);
        const steps = Math.floor(Math.min(MOST_EXTRA_SECONDS, fairShare, room) / STEP_SECONDS);
        const extra = Math.max(-1, steps) * STEP_SECONDS;
        return lines.map((line) => ({
            ...line,
            seconds: line.seconds + extra * countGrowing([line]),
            blanks: line.blanks.map((blank) =>
                canGrow(blank) ? { ...blank, seconds: blank.seconds + extra } : blank,
            ),
        }));
    });
}
