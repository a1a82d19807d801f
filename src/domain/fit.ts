import type { Language } from './languages';
import { HOOK_SECONDS, splitSeconds, sum } from './pacing';
import { shotsOfScene, type Blank, type Scene, type Script } from './script';
import { hookCap, hookUnits, SPEAKING_RATES, speechSeconds } from './speech';

/** How the spoken lines sit in the time that they have. */
export interface SpeechFit {
    /** To a tenth of a second. */
    spoken: number;
    available: number;
    /** What to cut so that they fit. Null when they do. */
    cut: { amount: number; unit: 'words' | 'characters' } | null;
}

/** Rounds up, so that lines never look as if they fit when they do not. */
function toTenths(seconds: number): number {
    return Math.max(0, Math.ceil(seconds * 10 - 1e-6)) / 10;
}

/** `pace` is how much faster than usual the lines are said. */
function measure(seconds: number, available: number, language: Language, pace = 1): SpeechFit {
    const spoken = toTenths(seconds);
    if (spoken <= available) return { spoken, available, cut: null };
    const { units, words } = SPEAKING_RATES[language];
    const amount = Math.ceil((seconds - available) * pace * (words ?? units) - 1e-9);
    return { spoken, available, cut: { amount, unit: words ? 'words' : 'characters' } };
}

/** A hook at its cap counts as exactly 3 s. */
export function hookFit(
    line: string,
    language: Language,
    blanks: readonly Blank[] = [],
): SpeechFit {
    const share = hookUnits(line, language, blanks) / hookCap(language);
    const pace = hookCap(language) / HOOK_SECONDS / SPEAKING_RATES[language].units;
    return measure(share * HOOK_SECONDS, HOOK_SECONDS, language, pace);
}

type Spoken = Pick<Script, 'shots' | 'blanks' | 'request'>;

export function sceneFit(scene: Pick<Scene, 'id' | 'seconds'>, script: Spoken): SpeechFit {
    const { language } = script.request;
    const seconds = shotsOfScene(script.shots, scene.id).map(({ line }) =>
        speechSeconds(line, language, script.blanks),
    );
    return measure(sum(seconds), scene.seconds, language);
}

/** Rescales scenes to the script's length, giving each the time that its lines need if it can. */
export function fitToLength(scenes: readonly Scene[], script: Spoken): Scene[] {
    const seconds = splitSeconds(
        script.request.lengthSec - HOOK_SECONDS,
        scenes.map((scene) => ({ weight: scene.seconds, needs: sceneFit(scene, script).spoken })),
    );
    return scenes.map((scene, position) => ({
        ...scene,
        seconds: seconds[position] ?? scene.seconds,
    }));
}
