/** Derives the Chinese reader's word list and its Traditional-to-Simplified character table. */
import { writeFileSync } from 'node:fs';

import { dict } from '@node-rs/jieba/dict';
import { Converter } from 'opencc-js';

const FOLDER = 'src/content/zh-Hans/lexicon';
const CORPUS_SIZE = 60_000_000;
const LONG_WORD_FREQUENCY = 70;
const EVIDENT_WORD_FREQUENCY = 120;

/** jieba's tags, the reader's tag for them, and the frequency that earns a word its place. */
const CLASSES: [jiebaTags: string, tag: string, leastFrequency: number][] = [
    ['n ng', 'n', 22],
    ['ns nz', 'n', 150],
    ['nr nrt j', 'n', 300],
    ['v vg vd vi', 'v', 30],
    ['vn', 'w', 20],
    ['a ad an ag b z', 'a', 25],
    ['r', 'a', 500],
    ['d', 'd', 80],
    ['c', 'c', 300],
    ['t', 't', 100],
    ['s', 's', 60],
    ['f', 'f', 100],
    ['i l', 'z', 150],
];
// jieba lists some short phrases as words, which would hide a boundary that the reader cuts at.
const FUSED =
    /^[我你他她这那很太把被的了是]|[的了我你他她是在吗]$|^(?:句话|件事|种人|别说|别看)$|^[两三四五六七八九十]+[个天年步种]/;

const convert = Converter({ from: 'tw', to: 'cn' });
const pairs = new Map([...'妳牠著裏'].map((char, index) => [char, '你它着里'.charAt(index)]));
for (let code = 0x4e00; code <= 0x9fff; code += 1) {
    const char = String.fromCharCode(code);
    const simplified = convert(char);
    // Taiwan's 么 is 幺, but it is also the everyday Simplified form of 麼.
    if (simplified !== char && char !== '么' && /^[\u4e00-\u9fff]$/.test(simplified)) {
        pairs.set(char, simplified);
    }
}

const listed = Buffer.from(dict)
    .toString()
    .split('\n')
    .flatMap((line) => {
        const [word = '', count, jiebaTag = ''] = line.trim().split(' ');
        const [, tag, leastFrequency = Infinity] =
            CLASSES.find(([tags]) => tags.split(' ').includes(jiebaTag)) ?? [];
        const frequency = Number(count);
        const least =
            word.length > 2 ? Math.max(leastFrequency, LONG_WORD_FREQUENCY) : leastFrequency;
        const isWord = /^[\u4e00-\u9fff]{1,4}$/.test(word) && !FUSED.test(word) && !pairs.has(word);
        return isWord && frequency >= least ? [{ word, tag, frequency }] : [];
    });
const tagOf = new Map(listed.map(({ word, tag }) => [word, tag]));

const families = new Map<string, string>();
for (const { word, tag, frequency } of listed) {
    // The reader joins stray noun characters itself, so a rare noun made of them needs no entry.
    const isEvident = tag === 'n' && [...word].every((char) => (tagOf.get(char) ?? 'n') === 'n');
    if ((isEvident && frequency < EVIDENT_WORD_FREQUENCY) || (tag === 'n' && word.length > 3))
        continue;
    const [first = '', ...rest] = [...word].map((char) => pairs.get(char) ?? char);
    const cost = Math.round(Math.log(CORPUS_SIZE / frequency)).toString(36);
    families.set(first, (families.get(first) ?? first) + rest.join('') + tag + cost);
}

function write(name: string, content: object): void {
    writeFileSync(`${FOLDER}/${name}.json`, `${JSON.stringify(content, null, 2)}\n`);
}

write('words', { families: [...families.values()].sort().join(' ') });
write('characters', {
    traditional: [...pairs.keys()].join(''),
    simplified: [...pairs.values()].join(''),
});
