import type { Dictionary, Entry } from './lexicon';
import { phraseOf, type Phrase, type Word } from './phrase';

const LONGEST_WORD = 6;
const UNKNOWN: Entry = { tag: 'x', cost: 13 };
const HAN = /[\u3400-\u9fff]/;
const NUMERAL = /第?[零一二两三四五六七八九十百千万几半]{1,8}多?|第\d+/y;
/** Runs that are one word whatever the dictionary says. */
const RUNS: [RegExp, Entry][] = [
    [
        /[¥$]?\d+(?:[.:\-~/]\d+|,\d{3}(?!\d))*(?:[%+]|[万千百]|[wk](?![a-z]))?多?/y,
        { tag: 'm', cost: 6 },
    ],
    [/[a-zà-ɏ][a-zà-ɏ\d]*(?:['&.-][a-z\d]+)*/y, UNKNOWN],
    [/ /y, { tag: '_', cost: 0 }],
    [/[“”"《》]/y, { tag: '"', cost: 0 }],
    [/[·&+×/]|[^\p{P}~|]/uy, UNKNOWN],
    [/./uy, { tag: '.', cost: 0 }],
];

interface Step {
    entry: Entry;
    end: number;
    /** Of the cheapest way from this word to the end of the text. */
    cost: number;
}

function runAt(key: string, at: number): [Entry, end: number] {
    const runs: typeof RUNS = HAN.test(key.charAt(at)) ? [[NUMERAL, { tag: 'm', cost: 6 }]] : RUNS;
    for (const [pattern, entry] of runs) {
        pattern.lastIndex = at;
        if (pattern.test(key)) return [entry, pattern.lastIndex];
    }
    return [UNKNOWN, at + 1];
}

function cheapestSteps(key: string, { entries }: Dictionary): Step[] {
    const steps = new Array<Step>(key.length);
    for (let at = key.length - 1; at >= 0; at -= 1) {
        const [run, runEnd] = runAt(key, at);
        let best = { entry: run, end: runEnd, cost: run.cost + (steps[runEnd]?.cost ?? 0) };
        for (let end = runEnd; end <= Math.min(at + LONGEST_WORD, key.length); end += 1) {
            const entry = entries.get(key.slice(at, end));
            if (!entry) continue;
            const cost = entry.cost + (steps[end]?.cost ?? 0);
            if (cost <= best.cost) best = { entry, end, cost };
        }
        steps[at] = best;
    }
    return steps;
}

// These are measure words only after a number or 这: 一把伞, but 把伞打开.
const ALSO_MEASURES =
    /^(?:[把只家天年月周块包盒杯碗瓶袋盘锅道对套支根节步招点号折分米平人口顿门面头束盆场种]|小时)$/;

function inContext(word: Word, before: Word | undefined, { suffixes }: Dictionary): Word {
    if (before && 'mk'.includes(before.tag) && ALSO_MEASURES.test(word.key)) {
        return { text: word.text, key: word.key, cost: word.cost, tag: 'q' };
    }
    if ('nx'.includes(word.tag)) word.likeThing = suffixes.get(word.key.slice(-1));
    return word;
}

/** Splits text into its likeliest words. */
export function segment(text: string, dictionary: Dictionary): Phrase {
    const key = dictionary.fold(text);
    const steps = cheapestSteps(key, dictionary);
    const words: Word[] = [];
    for (let at = 0, step = steps[0]; step; at = step.end, step = steps[at]) {
        const { tag, cost, thing, cast } = step.entry;
        const word = {
            tag,
            cost,
            thing,
            cast,
            text: text.slice(at, step.end),
            key: key.slice(at, step.end),
        };
        words.push(inContext(word, words.at(-1), dictionary));
    }
    return phraseOf(words);
}
