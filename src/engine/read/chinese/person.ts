import type { AddedWords } from './lexicon';
import type { Phrase } from './phrase';

export const SHORT_KIN = /^[妈爸哥姐弟妹奶爷姥]$/;

/** The same words said to the creator. 我妈 becomes 你妈妈, since the bare 你妈 is an insult. */
export function toYou({ words }: Phrase, added: AddedWords): string {
    let isQuoted = false;
    return words
        .map(({ key, text, tag }, index) => {
            if (tag === '"') isQuoted = !isQuoted;
            if (isQuoted) return text;
            if (tag === 'r' && /^[我咱俺]/.test(key)) return added.you + text.slice(1);
            return SHORT_KIN.test(key) && words[index - 1]?.tag === 'r' ? text + text : text;
        })
        .join('');
}
