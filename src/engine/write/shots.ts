import { sum, totalSeconds } from '@/domain/pacing';
import type { Blank, Scene, Script, Shot } from '@/domain/script';

import type { Wording } from '../pack';
import { factsOf } from '../plan/briefScope';
import { penFor, type Draft, type Version } from '../plan/draft';
import { settingsOfScenes, type Setting } from '../plan/settings';
import { usable } from '../wording/scope';
import { candidates, firstWhere, type Line, type Voice } from './candidates';
import { requiredSpeech } from './manner';
import { addOnScreenText } from './onScreen';
import { writePicture } from './pictures';
import { SceneLines, secondsOf } from './sceneLines';

/** The hook says how the type is filmed. A reminder every few scenes keeps the actions readable. */
const STAGED_EVERY = 3;
/** Any hook may be regenerated into one of only this many seconds. */
const SHORTEST_HOOK = 1;

export function voiceFor(
    draft: Draft,
    version: Version,
    script: Pick<Script, 'hook' | 'blanks'>,
): Voice {
    const prices = factsOf(draft.brief, 'price');
    return {
        ...penFor(draft, 'lines', version),
        speaks: true,
        // A price that the hook teases is still due at the end.
        said: `\n${prices.reduce((line, price) => line.replace(price.toLowerCase(), ''), script.hook.line.toLowerCase())}\n`,
        answered: script.blanks.filter((blank) => blank.answer !== null),
    };
}

/** A scene that the user made too short for its beat, or one of very many, gets a word or two. */
function linesWithin(seconds: number, setting: Setting, draft: Draft, voice: Voice): Line[] {
    const { said } = voice;
    const lines = new SceneLines(setting, seconds, draft, voice).write();
    const moment = lines[0]?.moment ?? setting.beat.moments[0];
    if (!moment || (lines.length > 0 && secondsOf(lines) <= seconds)) return lines;

    const brief = { ...moment, lines: draft.pack.common.phrases.briefLine as Wording[] };
    const fits = (line: Line): boolean => line.seconds <= seconds;
    const line =
        firstWhere(candidates(brief, setting.scope, { ...voice, said }), fits) ??
        firstWhere(candidates(brief, setting.scope, { ...voice, said: '' }), fits);
    if (!line) return lines;
    voice.said = `${said}${line.text.toLowerCase()}\n`;
    return [line];
}

/** Each scene's lines. A script that comes out too quiet, or mostly blanks, is spoken again, more fully. */
function linesFor(
    settings: readonly (Setting & { scene: Scene })[],
    draft: Draft,
    newVoice: () => Voice,
): Line[][] {
    const speak = (voice: Voice): Line[][] =>
        settings.map((setting) => linesWithin(setting.scene.seconds, setting, draft, voice));
    const lines = speak(newVoice());
    const required =
        totalSeconds(settings.map(({ scene }) => scene)) * requiredSpeech(draft.request);
    const spoken = secondsOf(lines.flat()) + SHORTEST_HOOK;
    const leftOpen = sum(
        lines.flat().flatMap(({ blanks }) => blanks.map(({ seconds }) => seconds)),
    );
    if (spoken >= required && leftOpen <= spoken / 2) return lines;
    const voice = newVoice();
    // A saved blank keeps its seconds, so only a first version can allow answers less time.
    const shorterAnswers = leftOpen > spoken / 2 && voice.counter === 0;
    return speak({
        ...voice,
        talkative: true,
        answerScale: shorterAnswers ? 1 : voice.answerScale,
    });
}

/** Shots for the scenes as they stand, and the blanks that their lines ask for. */
export function writeShots(
    script: Pick<Script, 'hook' | 'scenes' | 'blanks'>,
    draft: Draft,
    version: Version,
): { shots: Shot[]; blanks: Blank[] } {
    const pen = penFor(draft, 'pictures', version);
    const settings = settingsOfScenes(script.scenes, draft);
    const spoken = linesFor(settings, draft, () => voiceFor(draft, version, script));
    const shots: Shot[] = [];
    const blanks: Blank[] = [];
    for (const [position, setting] of settings.entries()) {
        const staged = position % STAGED_EVERY === 1;
        spoken[position]?.forEach((line, at) => {
            const own = line.wording.picture;
            const options = own && usable(own, line.scope).length > 0 ? own : line.moment.pictures;
            const order = { options, place: setting.beat.place, leads: staged && at === 0 };
            const picture = writePicture(order, line.scope, draft, pen);
            pen.said += `${picture.action.toLowerCase()}\n`;
            shots.push({
                id: `shot-${shots.length + 1}`,
                sceneId: setting.scene.id,
                ...picture,
                line: line.text,
            });
            blanks.push(...line.blanks);
        });
    }
    const byScene = new Map(settings.map((setting) => [setting.scene.id, setting]));
    return { shots: addOnScreenText(shots, script.hook, byScene, draft, pen), blanks };
}
