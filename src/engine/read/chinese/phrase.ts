import type { Entry, ThingEntry } from './lexicon';

/**
 * A word's tag is one character, so that a pattern can match a run of them:
 *
 *     n noun        h person or pet   x name, or unknown   w verb or noun (装修)
 *     v verb        o 是, 有, modal   a adjective          z idiom
 *     d adverb      g degree (很)     b negation           i question word
 *     r pronoun     k 这, 那          m number             q measure word
 *     t time        s place word      f 里, 上, 后         p preposition
 *     c conjunction j 和              u 的                 l 了, 过, 着
 *     y particle    _ space           " quotation mark     . other punctuation
 */
export interface Word extends Entry {
    /** As typed. */
    text: string;
    /** Folded, for matching. */
    key: string;
    /** What its last character suggests, which is less sure than `thing`. */
    likeThing?: ThingEntry;
    /** In no list, so it may be only part of a word. */
    isGuess?: boolean;
}

/** A run of whole words. Patterns match `key` and `tags`; slots are made of `text`. */
export interface Phrase {
    words: Word[];
    text: string;
    key: string;
    tags: string;
}

function isSeparator(word?: Word): boolean {
    return (
        word !== undefined && (word.tag === '_' || (word.tag === '.' && ',、:'.includes(word.key)))
    );
}

export function phraseOf(all: Word[]): Phrase {
    let words = all;
    while (isSeparator(words[0])) words = words.slice(1);
    while (isSeparator(words[words.length - 1])) words = words.slice(0, -1);
    const phrase = { words, text: '', key: '', tags: '' };
    for (const word of words) {
        phrase.text += word.text;
        phrase.key += word.key;
        phrase.tags += word.tag;
    }
    return phrase;
}

export function slice(phrase: Phrase, from: number, to?: number): Phrase {
    return phraseOf(phrase.words.slice(from, to));
}

export function concat(...phrases: Phrase[]): Phrase {
    return phraseOf(([] as Word[]).concat(...phrases.map((phrase) => phrase.words)));
}

type Parts = [Phrase, Phrase, Phrase, Phrase, Phrase];

/**
 * Cuts a phrase into the groups of a pattern, which together must cover all of it.
 * Null if it does not match, or if a cut would fall inside a word.
 */
export function cut(phrase: Phrase, pattern: RegExp): Parts | null {
    const groups = pattern.exec(phrase.key);
    if (!groups) return null;
    const parts: Phrase[] = [];
    let next = 0;
    for (const group of groups.slice(1)) {
        const from = next;
        let left = group?.length ?? 0;
        while (left > 0) left -= phrase.words[next++]?.key.length ?? Infinity;
        if (left < 0) return null;
        parts.push(slice(phrase, from, next));
    }
    return parts as Parts;
}

const LONGEST_RUN = 6;

/** Drops opening words for as long as a run of them matches `pattern`, which is anchored. */
export function dropStart(phrase: Phrase, pattern: RegExp): Phrase {
    let run = '';
    let found = 0;
    phrase.words.slice(0, LONGEST_RUN).forEach((word, index) => {
        run += word.key;
        if (pattern.test(run)) found = index + 1;
    });
    return found ? dropStart(slice(phrase, found), pattern) : phrase;
}

export function opensWith(phrase: Phrase, pattern: RegExp): boolean {
    return dropStart(phrase, pattern) !== phrase;
}

/** As `dropStart`, from the end. */
export function dropEnd(phrase: Phrase, pattern: RegExp): Phrase {
    let run = '';
    let found = 0;
    phrase.words
        .slice(-LONGEST_RUN)
        .reverse()
        .forEach((word, index) => {
            run = word.key + run;
            if (pattern.test(run)) found = index + 1;
        });
    return found ? dropEnd(slice(phrase, 0, -found), pattern) : phrase;
}

/** What follows the opening words whose tags match `pattern`. */
export function afterTags(phrase: Phrase, pattern: RegExp): Phrase {
    return slice(phrase, pattern.exec(phrase.tags)?.[0].length ?? 0);
}

/** In 没有烤箱 there is no oven to film. */
export function isAbsent({ words, tags }: Phrase, at: number): boolean {
    return (
        /b[vpo]?$/.test(tags.slice(Math.max(at - 2, 0), Math.max(at, 0))) ||
        /^(?:[像比免]|不用)$/.test(words[at - 1]?.key ?? '')
    );
}

/** Whether a stray character beside a word may belong with it: the 单元 of 单元格. */
export function mayBePartial({ words }: Phrase, at: number): boolean {
    const isStray = ({ key, tag, thing, isGuess }: Word): boolean =>
        !thing && (Boolean(isGuess) || (key.length === 1 && 'nx'.includes(tag)));
    return !words[at]?.thing && words.slice(Math.max(at - 1, 0), at + 2).some(isStray);
}

interface Found<Value> {
    value: Value;
    key: string;
    /** In words. `end` is exclusive. */
    start: number;
    end: number;
}

/** Every run of up to three whole words that `table` lists. */
export function findRuns<Value>({ words }: Phrase, table: Map<string, Value>): Found<Value>[] {
    const found: Found<Value>[] = [];
    for (let start = 0; start < words.length; start += 1) {
        let key = '';
        for (let end = start + 1; end <= Math.min(start + 3, words.length); end += 1) {
            key += words[end - 1]?.key;
            const value = table.get(key);
            if (value) found.push({ value, key, start, end });
        }
    }
    return found;
}
