import { splitAtBlanks } from './blanks';
import type { Language } from './languages';
import { sum } from './pacing';
import type { Blank } from './script';
import { sayNumbers } from './spokenNumbers';
import { toAsciiDigits } from './text';
import { countLetters, WRITING_SYSTEMS } from './writingSystems';

interface SpeakingRate {
    /** Letters or characters a second, unhurried and on camera. */
    units: number;
    /** Null where words are not spaced. */
    words: number | null;
}

/** docs/pacing.md gives the sources. */
export const SPEAKING_RATES: Record<Language, SpeakingRate> = {
    en: { units: 11.5, words: 2.7 },
    'zh-Hans': { units: 3.9, words: null },
    'zh-Hant': { units: 3.9, words: null },
    ja: { units: 5, words: null },
    ko: { units: 4.7, words: 1.6 },
    es: { units: 12, words: 2.5 },
    'pt-BR': { units: 10.7, words: 2.1 },
    fr: { units: 11.6, words: 2.3 },
    de: { units: 10.7, words: 2.1 },
    it: { units: 11.1, words: 2.2 },
    ru: { units: 11.5, words: 2.1 },
    ar: { units: 7.1, words: 1.6 },
    hi: { units: 9.9, words: 2.2 },
    id: { units: 10.7, words: 1.6 },
    vi: { units: 11.7, words: 3.5 },
    th: { units: 8.7, words: null },
    tr: { units: 12.3, words: 1.9 },
};

const SECONDS_PER_DIGIT = 0.3;
const SECONDS_PER_STOP = 0.25;
const SECONDS_PER_COMMA = 0.12;
/** A hook is said about a tenth faster than the rest, so its 3 s hold this much speech. */
const HOOK_SPEECH_SECONDS = 10 / 3;

const DIGITS_AND_SIGNS = /[\d$£€¥₹₩₽₺₫฿%]/g;
const INNER_STOPS = /[.!?:;؟।]+["”’»)]?\s+(?=\S)|[。！？：；]+(?=\s*\S)/g;
const INNER_COMMAS = /[,،]\s+(?=\S)|[，、—](?=\s*\S)/g;

function count(text: string, pattern: RegExp): number {
    return text.match(pattern)?.length ?? 0;
}

/** Each writing system in the text is timed at its own rate, so mixed text comes out right. */
function voicedSeconds(text: string, language: Language): number {
    // The engine times every line that it considers, and most are plain ASCII.
    const plain = /^[ -~]*$/.test(text);
    const spoken = sayNumbers(plain ? text : toAsciiDigits(text.normalize('NFKC')), language);
    let seconds = count(spoken, DIGITS_AND_SIGNS) * SECONDS_PER_DIGIT;
    for (const system of plain ? WRITING_SYSTEMS.slice(0, 1) : WRITING_SYSTEMS) {
        const spokenAs = system.languages.includes(language) ? language : system.languages[0];
        seconds += countLetters(spoken, system) / SPEAKING_RATES[spokenAs].units;
    }
    return seconds;
}

function secondsWithBlanks(text: string, language: Language, blanks: readonly Blank[]): number {
    return sum(
        splitAtBlanks(text, blanks).map(
            (part) => part.blank?.seconds ?? voicedSeconds(part.text, language),
        ),
    );
}

/** How long a line takes to say: its letters, its numbers as spoken, its blanks and its pauses. */
export function speechSeconds(
    line: string,
    language: Language,
    blanks: readonly Blank[] = [],
): number {
    return (
        secondsWithBlanks(line, language, blanks) +
        count(line, INNER_STOPS) * SECONDS_PER_STOP +
        count(line, INNER_COMMAS) * SECONDS_PER_COMMA
    );
}

/** The most letters or characters that a hook may have. */
export function hookCap(language: Language): number {
    return Math.floor(SPEAKING_RATES[language].units * HOOK_SPEECH_SECONDS + 1e-9);
}

/** A line's size in the units of `hookCap`, with numbers counted as spoken. */
export function hookUnits(line: string, language: Language, blanks: readonly Blank[] = []): number {
    return Math.round(secondsWithBlanks(line, language, blanks) * SPEAKING_RATES[language].units);
}
