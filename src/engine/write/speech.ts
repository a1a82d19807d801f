import { totalSeconds } from '@/domain/pacing';
import type { Scene, Script } from '@/domain/script';

import { mentions } from '../overlap';
import type { Wording } from '../pack';
import { penFor, type Draft, type Version } from '../plan/draft';
import type { ScopedStep } from '../plan/scopedSteps';
import { bestFirst } from '../random';
import type { Pen } from '../wording/pen';
import { holds } from '../wording/scope';
import { secondsInBlanks, withTimeToAnswer } from './answers';
import { asSaid, candidates, firstWhere, secondsOf, type Line } from './candidates';
import { mostSpeech, NEAREST_STYLE, requiredSpeech } from './manner';
import { SceneLines, WAYS_TO_SAY_MORE } from './sceneLines';

export interface TimedStep extends ScopedStep {
    scene: Scene;
    /** The lines that it was timed by, if it has only just been written. */
    rehearsed?: Line[];
}

interface SpokenScene {
    seconds: number;
    lines: Line[];
    /** Absent when the scene has no room to say more. */
    writer?: SceneLines;
}

/** Any hook may be regenerated into one of only this many seconds. */
const SHORTEST_HOOK = 1;

/** The pen for spoken lines. A hook may be regenerated alone, so they leave it only the premise. */
export function voiceFor(
    draft: Draft,
    version: Version,
    { hook, blanks }: Pick<Script, 'hook' | 'blanks'>,
): Pen {
    const { premise = '' } = draft.brief.slots;
    return {
        ...penFor(draft, 'lines', version),
        borrowedStyle: version.counter > 0 ? NEAREST_STYLE[draft.request.style] : undefined,
        hookLine: hook.line,
        said: `${mentions(hook.line, premise) ? premise.toLowerCase() : ''}\n`,
        existingBlanks: blanks,
    };
}

/** "(funny) I'd pick [your pick]." keeps its conditions, and becomes "(funny) [your pick]." */
function bareBlankOf(line: Wording): Wording[] {
    const [, conditions = '', blank] = /^(\([^)]*\) )?.*(\[[^\]]+\][.。]?)$/.exec(line) ?? [];
    return blank ? [conditions + blank] : [];
}

/** A scene too short for its beat gets its blank alone, or else a word or two. */
function fallbackLine(
    step: ScopedStep,
    seconds: number,
    draft: Draft,
    voice: Pen,
): Line | undefined {
    const [moment] = step.beat.moments;
    if (!moment) return undefined;
    const fewWords = { ...moment, lines: draft.pack.common.phrases.briefLine as Wording[] };
    const fits = (line: Line): boolean => line.seconds <= seconds;
    const bareBlanks = step.beat.moments
        .filter(({ rank, when }) => rank === 1 && holds(when, step.scope))
        .flatMap((essential) => {
            const lines = [essential.lines].flat().flatMap(bareBlankOf);
            return lines.length > 0
                ? [...candidates({ ...essential, lines }, step.scope, voice)]
                : [];
        });
    return (
        bareBlanks.find(fits) ??
        firstWhere(candidates(fewWords, step.scope, voice), fits) ??
        firstWhere(candidates(fewWords, step.scope, { ...voice, said: '' }), fits)
    );
}

function firstLines(steps: readonly TimedStep[], draft: Draft, voice: Pen): SpokenScene[] {
    let isAsRehearsed = true;
    return steps.map((step) => {
        const { seconds } = step.scene;
        const { rehearsed } = step;
        // What one scene has no time for may fall to a later one.
        isAsRehearsed &&=
            rehearsed !== undefined && secondsOf(rehearsed) <= seconds * mostSpeech(draft.request);
        const { said } = voice;
        const writer = new SceneLines(step, seconds, draft, voice);
        const lines = rehearsed && isAsRehearsed ? writer.adopt(rehearsed) : writer.write();
        const fits = lines.length > 0 && secondsOf(lines) <= seconds;
        const fallback = fits ? undefined : fallbackLine(step, seconds, draft, { ...voice, said });
        if (!fallback) return { seconds, lines, writer };
        voice.said = said + asSaid([fallback]);
        return { seconds, lines: [fallback] };
    });
}

function saysEnough(lines: readonly Line[], requiredSeconds: number): boolean {
    const spoken = secondsOf(lines) + SHORTEST_HOOK;
    return spoken >= requiredSeconds && secondsInBlanks(lines) <= spoken / 2;
}

/** Each scene's lines. A script that is too quiet, or mostly blanks, says more, quietest scene first. */
export function speakScenes(steps: readonly TimedStep[], draft: Draft, voice: Pen): Line[][] {
    const saidInHook = voice.said;
    const scenes = firstLines(steps, draft, voice);
    const required = totalSeconds(scenes) * requiredSpeech(draft.request);
    const timed = (): Line[][] =>
        withTimeToAnswer(
            scenes.map(({ lines }) => lines),
            scenes.map(({ seconds }) => seconds),
            voice.existingBlanks,
        );
    for (const way of WAYS_TO_SAY_MORE) {
        for (const scene of bestFirst(scenes, ({ seconds, lines }) => seconds - secondsOf(lines))) {
            const lines = timed();
            if (saysEnough(lines.flat(), required)) return lines;
            const elsewhere = scenes.flatMap((other) => (other === scene ? [] : other.lines));
            scene.lines = scene.writer?.sayMore(way, saidInHook + asSaid(elsewhere)) ?? scene.lines;
        }
    }
    return timed();
}
