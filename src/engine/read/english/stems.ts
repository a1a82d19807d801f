import { wordsOf } from '../../overlap';

const ENDINGS: [ending: RegExp, base: string][] = [
    [/s$/, ''],
    [/(?<=[sxzo]|[cs]h)es$/, ''],
    [/ie[sd]$/, 'y'],
    [/ves$/, 'f'],
    [/ives$/, 'ife'],
    [/(?<=.{3})(ing|ed)$/, ''],
    [/(?<=.{2})(ing|ed)$/, 'e'],
    [/(.)\1(ing|ed)$/, '$1'],
];

/** These name the kind of video, not its subject. */
const GENRE_WORDS = /\bday (in (the|my) life|as)\b|\bbefore and after\b|\bbeing\b/g;

/** Each English word with every dictionary form that it might have. A wrong guess matches nothing. */
export function englishStems(text: string): string[] {
    const words = wordsOf(text.toLowerCase().replace(GENRE_WORDS, ''));
    const guesses = words
        .filter((word) => /[sgd]$/.test(word))
        .flatMap((word) =>
            ENDINGS.filter(([ending]) => ending.test(word)).map(([ending, base]) =>
                word.replace(ending, base),
            ),
        );
    return [...words, ...guesses];
}
