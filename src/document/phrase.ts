import type { Translate } from '@/locales/keys';

/** Interface text and the script's own text can differ in language and direction. */
export interface Run {
    text: string;
    source: 'interface' | 'script';
}

/** Unescaped text, where `\n` is the only line break. Empty text has no runs. */
export type Phrase = Run[];

export function fromInterface(text: string): Phrase {
    return text === '' ? [] : [{ text, source: 'interface' }];
}

export function fromScript(typed: string): Phrase {
    const text = typed
        .replace(/\r\n|[\r\v\f\u0085\u2028\u2029]/g, '\n')
        .replace(/(?![\n\t])[\p{Cc}\p{Cs}]/gu, '')
        .trim();
    return text === '' ? [] : [{ text, source: 'script' }];
}

const SLOT = '\ufffc';

/** Sets a phrase into a translation, keeping the two apart as runs. */
export function within(translate: (slot: string) => string, phrase: Phrase): Phrase {
    const [before = '', after = ''] = translate(SLOT).split(SLOT);
    return [...fromInterface(before), ...phrase, ...fromInterface(after)];
}

export function labelled(label: string, phrase: Phrase, t: Translate): Phrase {
    return within((value) => t('document.labelled', { label, value }), phrase);
}

export function plain(phrase: Phrase): string {
    return phrase.map((run) => run.text).join('');
}

/** Joins the parts that say something, so that an empty field leaves no stray separator. */
export function joinFilled(parts: readonly string[], separator: string): string {
    return parts.filter((part) => part !== '').join(separator);
}

/** A list item whose later lines stand under its first. */
export function hanging(marker: string, text: string): string {
    return `${marker} ${text.replace(/\n(?=.)/g, `\n${' '.repeat(marker.length + 1)}`)}`;
}
