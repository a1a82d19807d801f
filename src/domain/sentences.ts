import type { Language } from './languages';

// An opening quote or an emoji may stand before the first word.
const SENTENCE_START = /(^|\n|(?<!\.)[.!?]["”]? )[^\p{L}\d[\]]{0,4}$/u;
const END_MARK = /[.!?…。！？؟।]$/;
const LEADING_STOP = /^[.?。？؟।](?!\.)/;

/** Leaves a name such as iPhone as it is spelled. */
export function capitalised(text: string, language: Language): string {
    return text.replace(/^[¿¡"“«]*\p{Ll}(?!\p{Lu})/u, (start) =>
        (language === 'tr' ? start.replace('i', 'İ') : start).toUpperCase(),
    );
}

/** Adds the user's words to a text, with a capital if they start a sentence. */
export function withWords(text: string, words: string, language: Language): string {
    const startsSentence = text === '' || SENTENCE_START.test(text.slice(-8));
    return text + (startsSentence ? capitalised(words, language) : words);
}

/** Adds what follows the user's words, which may have brought their own end mark. */
export function withSequel(text: string, sequel: string): string {
    const doubled = text !== '' && LEADING_STOP.test(sequel) && END_MARK.test(text.slice(-1));
    // A full-width stop has its own space.
    const spaced = sequel.startsWith(' ') && text.endsWith('。');
    return text + (doubled || spaced ? sequel.slice(1) : sequel);
}
