import { Converter, CustomConverter, Locale, Trie } from 'opencc-js';

import { files } from '@/content/zh-Hans';

import taiwanWords from './taiwanWords.json';

const OWN_WORDS = new Map(Object.values(taiwanWords).flatMap((group) => Object.entries(group)));
const OWN_WORD = new RegExp(
    `(${[...OWN_WORDS.keys()].sort((a, b) => b.length - a.length).join('|')})`,
);
const openCC = Converter({ from: 'cn', to: 'twp' });

/** Our own words are cut out first, so that OpenCC never sees them. */
function toTraditional(text: string): string {
    return text
        .split(OWN_WORD)
        .map((piece) => OWN_WORDS.get(piece) ?? openCC(piece))
        .join('');
}

/** The Simplified pack's words, in runs between punctuation. */
function runsInPack(): string[] {
    return [...new Set(JSON.stringify(files).match(/\p{Script=Han}+|[“”‘’]/gu))];
}

/** The runs that a converter gives otherwise than OpenCC does with all its tables. */
export function misconverted(convert: (text: string) => string): string[] {
    return runsInPack().filter((run) => convert(run) !== toTraditional(run));
}

/** The few thousand of OpenCC's entries that the Simplified pack needs. */
export function traditionalWords(): Record<string, string> {
    const known = new Trie();
    Locale.from.cn?.forEach((group) => known.loadDictGroup(group));
    const pieces = new Set([
        ...OWN_WORDS.keys(),
        ...runsInPack().flatMap((run) => known.segment(run)),
    ]);
    const pairs = (words: string[]): [string, string][] =>
        words.map((word) => [word, toTraditional(word)]);
    const changing = pairs([...pieces]).filter(([word, traditional]) => word !== traditional);
    const exceptions = pairs(misconverted(CustomConverter(changing)));
    return Object.fromEntries([...changing, ...exceptions].sort());
}
