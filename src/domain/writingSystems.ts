import type { Language } from './languages';

interface WritingSystem {
    /** Runs of this system's letters and marks. */
    letters: RegExp;
    /** The languages written in it. The first stands for it when the text's language is another. */
    languages: readonly [Language, ...Language[]];
    /** About how many letters make a word, so that systems can be weighed against each other. */
    lettersPerWord: number;
}

const KANA: WritingSystem = {
    letters: /[\u3041-\u3096\u30a1-\u30fa\u30fc]+/gu,
    languages: ['ja'],
    lettersPerWord: 2,
};
const HAN: WritingSystem = {
    letters: /[\u3005\u3007\u3400-\u4dbf\u4e00-\u9fff\u{20000}-\u{323af}]+/gu,
    languages: ['zh-Hans', 'zh-Hant', 'ja'],
    lettersPerWord: 1.5,
};

export const WRITING_SYSTEMS: readonly WritingSystem[] = [
    {
        letters: /[A-Za-z\u00c0-\u00d6\u00d8-\u00f6\u00f8-\u024f\u1e00-\u1eff]+/gu,
        languages: ['en', 'es', 'pt-BR', 'fr', 'de', 'it', 'id', 'vi', 'tr'],
        lettersPerWord: 5,
    },
    HAN,
    KANA,
    { letters: /[\u3131-\u318e\uac00-\ud7a3]+/gu, languages: ['ko'], lettersPerWord: 2 },
    { letters: /[\u0400-\u0481\u048a-\u052f]+/gu, languages: ['ru'], lettersPerWord: 5 },
    // Leaves out tatweel and the vowel marks, which take no time of their own.
    {
        letters: /[\u0621-\u063f\u0641-\u064a\u0671-\u06d3]+/gu,
        languages: ['ar'],
        lettersPerWord: 4,
    },
    { letters: /[\u0900-\u0963]+/gu, languages: ['hi'], lettersPerWord: 4 },
    { letters: /[\u0e01-\u0e3a\u0e40-\u0e4e]+/gu, languages: ['th'], lettersPerWord: 4 },
];

export function countLetters(text: string, system: WritingSystem): number {
    const letters = text.match(system.letters)?.join('') ?? '';
    // Only Han has letters that take two UTF-16 units.
    return system === HAN ? Array.from(letters).length : letters.length;
}

/** The language to offer when most of the idea is in a writing system that `current` lacks. */
export function suggestLanguage(idea: string, current: Language): Language | null {
    const text = idea.normalize('NFKC');
    const words = (system: WritingSystem): number =>
        countLetters(text, system) / system.lettersPerWord;
    const commonest = WRITING_SYSTEMS.reduce((a, b) => (words(b) > words(a) ? b : a));
    // Japanese mixes kanji with kana, and Chinese has no kana.
    const system = commonest === HAN && words(KANA) >= 1 ? KANA : commonest;
    return words(system) === 0 || system.languages.includes(current) ? null : system.languages[0];
}
