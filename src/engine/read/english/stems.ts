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

/** Other spellings and forms of a word, each followed by the one that triggers use. */
const VARIANTS: [variants: string, word: string][] = [
    ['mum mums mother mothers mama', 'mom'],
    ['father fathers papa', 'dad'],
    ['grandmother granny gran nan nana nonna abuela', 'grandma'],
    ['grandfather grandad granddad', 'grandpa'],
    ['auntie aunty aunties', 'aunt'],
    ['neighbour neighbours', 'neighbor'],
    ['flatmate flatmates housemate housemates', 'roommate'],
    ['colleague colleagues', 'coworker'],
    ['bought', 'buy'],
    ['forgot', 'forget'],
    ['found', 'find'],
    ['heard', 'hear'],
    ['said', 'say'],
    ['stole stolen', 'steal'],
];
const USUAL_WORD = new Map(
    VARIANTS.flatMap(([variants, word]) => variants.split(' ').map((variant) => [variant, word])),
);

/** Alone, these say nothing of what an idea is about. */
const FILLER =
    /^(when|what|your|that|this|with|they|them|their|there|then|from|into|about|just|have|were|people|someone|every|keeps?|trying|gets|goes|says|same)$/i;

/** Each English word with every dictionary form that it might have. A wrong guess matches nothing. */
export function englishStems(text: string): string[] {
    if (FILLER.test(text)) return [];
    const words = wordsOf(text.toLowerCase().replace(GENRE_WORDS, ''));
    const guesses = words
        .filter((word) => /[sgd]$/.test(word))
        .flatMap((word) =>
            ENDINGS.filter(([ending]) => ending.test(word)).map(([ending, base]) =>
                word.replace(ending, base),
            ),
        );
    return [...words, ...guesses, ...words.flatMap((word) => USUAL_WORD.get(word) ?? [])];
}
