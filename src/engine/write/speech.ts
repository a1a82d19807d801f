import { totalSeconds } from '@/domain/pacing';
import type { Scene, Script } from '@/domain/script';

import { mentions } from '../overlap';
import type { Wording } from '../pack';
import { penFor, type Draft, type Version } from '../plan/draft';
import type { Setting } from '../plan/settings';
import { bestFirst } from '../random';
import type { Pen } from '../wording/pen';
import { secondsOpen, withTimeToAnswer } from './answers';
import { asSaid, candidates, firstWhere, secondsOf, type Line } from './candidates';
import { mostSpeech, NEAREST_STYLE, requiredSpeech } from './manner';
import { SceneLines, WAYS_TO_SAY_MORE } from './sceneLines';

export interface StagedScene extends Setting {
    scene: Scene;
    /** The lines that it was timed by, if it has only just been written. */
    rehearsed?: Line[];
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
        borrows: version.counter > 0 ? NEAREST_STYLE[draft.request.style] : undefined,
        hook: hook.line,
        said: `${mentions(hook.line, premise) ? premise.toLowerCase() : ''}\n`,
        asked: blanks,
    };
}

/** A scene that the user made too short for its beat, or one of very many, gets a word or two. */
function briefLine(setting: Setting, seconds: number, draft: Draft, voice: Pen): Line | undefined {
    const [moment] = setting.beat.moments;
    if (!moment) return undefined;
    const brief = { ...moment, lines: draft.pack.common.phrases.briefLine as Wording[] };
    const fits = (line: Line): boolean => line.seconds <= seconds;
    return (
        firstWhere(candidates(brief, setting.scope, voice), fits) ??
        firstWhere(candidates(brief, setting.scope, { ...voice, said: '' }), fits)
    );
}

/** Each scene's lines. A script that is too quiet, or mostly blanks, says more, quietest scene first. */
export function speakScenes(settings: readonly StagedScene[], draft: Draft, voice: Pen): Line[][] {
    const opening = voice.said;
    let isAsRehearsed = true;
    const scenes = settings.map((setting) => {
        const { seconds } = setting.scene;
        const { rehearsed } = setting;
        // What one scene has no time for may fall to a later one.
        isAsRehearsed &&=
            rehearsed !== undefined && secondsOf(rehearsed) <= seconds * mostSpeech(draft.request);
        const { said } = voice;
        const writer = new SceneLines(setting, seconds, draft, voice);
        const lines = rehearsed && isAsRehearsed ? writer.adopt(rehearsed) : writer.write();
        const fits = lines.length > 0 && secondsOf(lines) <= seconds;
        const brief = fits ? undefined : briefLine(setting, seconds, draft, { ...voice, said });
        if (!brief) return { seconds, lines, writer };
        voice.said = said + asSaid([brief]);
        return { seconds, lines: [brief] };
    });

    const required = totalSeconds(scenes) * requiredSpeech(draft.request);
    const timed = (): Line[][] =>
        withTimeToAnswer(
            scenes.map(({ lines }) => lines),
            scenes.map(({ seconds }) => seconds),
            voice.asked,
        );
    const isEnough = (lines: Line[]): boolean => {
        const spoken = secondsOf(lines) + SHORTEST_HOOK;
        return spoken >= required && secondsOpen(lines) <= spoken / 2;
    };
    for (const way of WAYS_TO_SAY_MORE) {
        for (const scene of bestFirst(scenes, ({ seconds, lines }) => seconds - secondsOf(lines))) {
            const lines = timed();
            if (isEnough(lines.flat())) return lines;
            const elsewhere = scenes.flatMap((other) => (other === scene ? [] : other.lines));
            scene.lines = scene.writer?.sayMore(way, opening + asSaid(elsewhere)) ?? scene.lines;
        }
    }
    return timed();
}
