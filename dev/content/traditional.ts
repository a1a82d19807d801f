import { Converter } from 'opencc-js';

import kinds from '@/content/zh-Hans/kinds.json';
import { kits } from '@/content/zh-Hans/kits';
import added from '@/content/zh-Hans/lexicon/added.json';
import { niches } from '@/content/zh-Hans/niches';
import { common } from '@/content/zh-Hans/phrases';
import { storylines } from '@/content/zh-Hans/storylines';
import type { NicheTable } from '@/engine/pack';

import taiwanWords from './taiwanWords.json';

const OWN_WORDS = new Map(Object.values(taiwanWords).flatMap((group) => Object.entries(group)));
const OWN_WORD = new RegExp(
    `(${[...OWN_WORDS.keys()].sort((a, b) => b.length - a.length).join('|')})`,
);
const openCC = Converter({ from: 'cn', to: 'twp' });

/** Our own words are cut out first, so that OpenCC never sees them. */
export function toTraditional(text: string): string {
    return text
        .split(OWN_WORD)
        .map((piece) => OWN_WORDS.get(piece) ?? openCC(piece))
        .join('');
}

/** Keys are converted too, since a blank's name is a key. */
function converted<Content>(content: Content): Content {
    return JSON.parse(toTraditional(JSON.stringify(content))) as Content;
}

/** The text of the Traditional pack's content file. */
export function traditionalContent(): string {
    const content = {
        ...converted({ added, common, kinds, storylines }),
        // The reader folds an idea to Simplified before it looks for a kit's or a niche's words.
        kits: kits.map((kit) => ({ ...converted(kit), words: kit.words })),
        niches: (niches as NicheTable[]).map((table) => ({
            ...table,
            rows: table.rows.map(([triggers, ...cells]) => [triggers, ...converted(cells)]),
        })),
    };
    return `${JSON.stringify(content, null, 1)}\n`;
}
