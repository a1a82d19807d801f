import type { Dictionary, Entry } from './lexicon';
import { phraseOf, type Phrase, type Word } from './phrase';

const LONGEST_WORD = 6;
const UNKNOWN: Entry = { tag: 'x', cost: 13 };
const MEASURE: Entry = { tag: 'q', cost: 3 };
const HAN = /[\u3400-\u9fff]/;
const NUMERAL = /第?[零一二两三四五六七八九十百千万几半]{1,8}多?|第\d+/y;
/** Runs that are one word whatever the dictionary says. */
const RUNS: [RegExp, Entry][] = [
    [
        /[¥$]?\d+(?:[.:\-~/]\d+|,\d{3}(?!\d))*(?:[%+]|[万千百]|[wk](?![a-z]))?多?/y,
        { tag: 'm', cost: 6 },
    ],
    [/[a-zà-ɏ][a-zà-ɏ\d]*(?:['&.-][a-z\d]+)*/y, UNKNOWN],
    [/《[^》]{1,20}》/y, { tag: 'x', cost: 0 }],
    [/ /y, { tag: '_', cost: 0 }],
    [/[“”"《》]/y, { tag: '"', cost: 0 }],
    [/[&+×/]|[^\p{P}~|]/uy, UNKNOWN],
    [/./uy, { tag: '.', cost: 0 }],
];

interface Step {
    entry: Entry;
    end: number;
    /** Of the cheapest way from this word to the end of the text. */
    cost: number;
    next?: Step;
}

function runAt(key: string, at: number): [Entry, end: number] {
    const runs: typeof RUNS = HAN.test(key.charAt(at)) ? [[NUMERAL, { tag: 'm', cost: 6 }]] : RUNS;
    for (const [pattern, entry] of runs) {
        pattern.lastIndex = at;
        if (pattern.test(key)) return [entry, pattern.lastIndex];
    }
    return [UNKNOWN, at + 1];
}

function stepTo(end: number, entry: Entry, next?: Step): Step {
    return { entry, end, next, cost: entry.cost + (next?.cost ?? 0) };
}

/** The first step of the cheapest way through the text. */
function cheapestPath(key: string, { wordsFrom }: Dictionary): Step | undefined {
    const steps = new Array<Step>(key.length);
    for (let at = key.length - 1; at >= 0; at -= 1) {
        const [run, runEnd] = runAt(key, at);
        let best = stepTo(runEnd, run, steps[runEnd]);
        if (run.tag === 'm' && ALSO_MEASURES.test(key.charAt(runEnd))) {
            const counted = stepTo(runEnd, run, stepTo(runEnd + 1, MEASURE, steps[runEnd + 1]));
            if (counted.cost < best.cost) best = counted;
        }
        const family = wordsFrom(key.charAt(at));
        for (let end = runEnd; end <= Math.min(at + LONGEST_WORD, key.length); end += 1) {
            const entry = family.get(key.slice(at, end));
            const step = entry && stepTo(end, entry, steps[end]);
            if (step && step.cost <= best.cost) best = step;
        }
        steps[at] = best;
    }
    return steps[0];
}

// These are measure words only after a number or 这: 一把伞, but 把伞打开.
const ALSO_MEASURES =
    /^(?:[个勺桶箱罐串把只家天年月周块包盒杯碗瓶袋盘锅道对套支根节步招点号折分米平人口顿门面头束盆场种日字晚栋堆批]|小时)$/;

// These are nouns unless what follows shows them to be verbs: 锁, but 锁在车里.
const ALSO_VERBS = /^[锁包花招值宅钉漆堆盖]$/;
// These are prepositions only where another verb follows: 用手机拍照, but 第一次用手机.
const ALSO_MAIN_VERBS = /^[用靠当]$/;
// These are nouns at the end of a compound: 读书会.
const ALSO_NOUN_ENDINGS = /^[会欲刷夹贴卷冻干烧控套垫]$/;
const LONGEST_UNLISTED_WORD = 4;

function tagInContext(word: Word, index: number, words: Word[]): string {
    const before = words[index - 1];
    const after = words[index + 1];
    if (before && 'mk'.includes(before.tag) && ALSO_MEASURES.test(word.key)) return 'q';
    if (before?.key === '个' && /^(?:月|小时|星期)$/.test(word.key)) return 'q';
    if (after && 'lpmi'.includes(after.tag) && ALSO_VERBS.test(word.key)) return 'v';
    if (after?.thing && /[di]/.test(before?.tag ?? '') && /^[套包锁]$/.test(word.key)) return 'v';
    if (after?.thing && before?.tag === '.' && /^[包钉漆]$/.test(word.key)) return 'v';
    const endsPhrase = !after || 'u._f'.includes(after.tag);
    if (
        endsPhrase &&
        ALSO_NOUN_ENDINGS.test(word.key) &&
        (before?.key.length ?? 0) > 1 &&
        /[nvw]/.test(before?.tag ?? '')
    )
        return 'n';
    if (after?.tag === 'n' && before?.tag === 'v' && /^[顿双瓶碗杯]$/.test(word.key)) return 'q';
    if (after?.tag === 'n' && word.key === '不用') return 'v';
    if (word.key === '过' && !/[vwa]/.test(before?.tag ?? '')) return 'v';
    if (word.tag === 'q' && before && 'nxa'.includes(before.tag)) return 'n';
    if (word.tag !== 'p' || !ALSO_MAIN_VERBS.test(word.key)) return word.tag;
    const next = words.slice(index + 1, index + 12).find(({ tag }) => 'vw.'.includes(tag));
    return next && next.tag !== '.' && !/[ul]/.test(after?.tag ?? '') ? 'p' : 'v';
}

function isStray({ key, tag }: Word): boolean {
    return key.length === 1 && 'nx'.includes(tag) && HAN.test(key);
}

/** Noun characters in a row are a word that no list has, such as a name. */
function joinStrays(words: Word[]): Word[] {
    const joined: Word[] = [];
    let open: Word | undefined;
    for (const word of words) {
        if (open && isStray(word) && open.key.length < LONGEST_UNLISTED_WORD) {
            Object.assign(open, {
                key: open.key + word.key,
                text: open.text + word.text,
                tag: 'n',
                thing: undefined,
                isGuess: true,
            });
        } else {
            joined.push(word);
            open = isStray(word) ? word : undefined;
        }
    }
    return joined;
}

/** Splits text into its likeliest words. */
export function segment(text: string, dictionary: Dictionary): Phrase {
    const key = dictionary.fold(text);

    const found: Word[] = [];
    for (let at = 0, step = cheapestPath(key, dictionary); step; at = step.end, step = step.next) {
        const { tag, cost, thing, cast } = step.entry;
        found.push({
            tag,
            cost,
            thing,
            cast,
            text: text.slice(at, step.end),
            key: key.slice(at, step.end),
        });
    }
    found.forEach((word, index) => (word.tag = tagInContext(word, index, found)));
    const words = joinStrays(found);
    for (const word of words) {
        if (word.tag === 'n' && /(?:[师匠]|.员|干部)$/.test(word.key)) word.tag = 'h';
        word.likeThing = 'nx'.includes(word.tag)
            ? dictionary.suffixes.get(word.key.slice(-1))
            : undefined;
    }
    return phraseOf(words);
}
