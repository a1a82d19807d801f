import type { Meaning, ObjectKind } from '../../../brief';
import type { CastGroup, Cue, VerbGroup } from '../lexicon';

export type Tag =
    | 'det'
    | 'poss'
    | 'pron'
    | 'prep'
    | 'to'
    | 'particle'
    | 'conj'
    | 'sub'
    | 'wh'
    | 'be'
    | 'modal'
    | 'adv'
    | 'adj'
    | 'noun'
    | 'num'
    | 'price'
    | 'verb'
    | 'quote'
    | 'mark'
    | 'edge';

export interface Verb {
    base: string;
    /** `done` is a past participle. */
    form: 'base' | 's' | 'past' | 'done' | 'ing';
    ing: string;
    /** As "quit" may be. */
    mayBePast: boolean;
    groups: VerbGroup[];
}

/** What a noun stands for. `isListed` is false for a guess from the derived table. */
export interface Sense {
    kind: ObjectKind;
    cast?: CastGroup;
    isListed: boolean;
}

export interface Word {
    /** Of n(oun), v(erb), a(djective) and r (adverb), commonest first. Empty when unknown. */
    classes: string;
    closed?: Tag;
    singular: string;
    isPlural: boolean;
    verb?: Verb;
    sense?: Sense;
}

export interface Token extends Word {
    text: string;
    low: string;
    /** No space stands before it. */
    isGlued: boolean;
    isName: boolean;
    tag: Tag;
    /** A verb with a tense of its own, or a command. */
    isFinite: boolean;
    /** The length, in tokens, of each cue that starts here. */
    cues: Partial<Record<Cue, number>>;
    /** Most words start no cue, and this spares looking. */
    isCued: boolean;
    /** The length of the listed noun, such as "air fryer", that ends here. */
    nounLength: number;
    isInCompound: boolean;
    meaning?: Meaning;
    /** Where the noun that ends here is found: "Bathroom" for a shower head. */
    place?: string;
}

export type Phrase = Token[];

/** Reads a few words of the reader's own, to put among the user's. */
export type Lex = (text: string) => Phrase;

export function makeToken(text: string, tag: Tag, word?: Word): Token {
    const low = text.toLowerCase();
    return {
        text,
        low,
        tag,
        classes: word?.classes ?? '',
        closed: word?.closed,
        singular: word?.singular ?? low,
        isPlural: word?.isPlural ?? false,
        verb: word?.verb,
        sense: word?.sense,
        isGlued: false,
        isName: false,
        isFinite: false,
        cues: {},
        isCued: false,
        nounLength: 1,
        isInCompound: false,
        meaning: undefined,
        place: undefined,
    };
}

const EDGE = makeToken('', 'edge');

/** Beyond either end there is an empty token, so rules need no bounds checks. */
export function at(phrase: Phrase, index: number): Token {
    return index >= 0 && index < phrase.length ? (phrase[index] ?? EDGE) : EDGE;
}

export function first(phrase: Phrase): Token {
    return at(phrase, 0);
}

export function last(phrase: Phrase): Token {
    return at(phrase, phrase.length - 1);
}

export function isTag(token: Token, ...tags: Tag[]): boolean {
    return tags.includes(token.tag);
}

export function isWord(token: Token, ...words: string[]): boolean {
    return words.includes(token.low);
}

/** The token alone is in one of the lists. */
export function isCue(token: Token, ...cues: Cue[]): boolean {
    if (token.isCued) for (const cue of cues) if (token.cues[cue] === 1) return true;
    return false;
}

export function isVerb(token: Token, ...forms: Verb['form'][]): boolean {
    return token.tag === 'verb' && token.verb !== undefined && forms.includes(token.verb.form);
}

export function inGroup(token: Token, group: VerbGroup): boolean {
    return token.verb?.groups.includes(group) ?? false;
}

export function isNegative(token: Token): boolean {
    return isCue(token, 'negative') || token.low.endsWith("n't");
}

export function hasCue(phrase: Phrase, ...cues: Cue[]): boolean {
    return phrase.some((token) => token.isCued && cues.some((cue) => token.cues[cue]));
}

export function hasWord(phrase: Phrase, ...words: string[]): boolean {
    for (const token of phrase) if (words.includes(token.low)) return true;
    return false;
}

export function hasTag(phrase: Phrase, ...tags: Tag[]): boolean {
    return phrase.some((token) => tags.includes(token.tag));
}

export function findCue(phrase: Phrase, cue: Cue): { start: number; end: number } | null {
    const start = phrase.findIndex((token) => token.cues[cue]);
    return start < 0 ? null : { start, end: start + (at(phrase, start).cues[cue] ?? 1) };
}

/** The tokens before the first that passes the test, or all of them. */
export function until(phrase: Phrase, test: (token: Token, index: number) => boolean): Phrase {
    const index = phrase.findIndex(test);
    return index < 0 ? phrase : phrase.slice(0, index);
}

export function skip(phrase: Phrase, test: (token: Token) => boolean): Phrase {
    const start = phrase.findIndex((token) => !test(token));
    return start < 0 ? [] : start === 0 ? phrase : phrase.slice(start);
}

/** Without marks at either end, or a conjunction left hanging. */
export function trim(phrase: Phrase): Phrase {
    let end = phrase.length;
    while (isTag(at(phrase, end - 1), 'mark', 'conj')) end--;
    return skip(
        end < phrase.length ? phrase.slice(0, end) : phrase,
        (token) => token.tag === 'mark',
    );
}

export function say(phrase: Phrase): string {
    let text = '';
    for (const token of phrase) text += text && !token.isGlued ? ` ${token.text}` : token.text;
    return text;
}

export function capitalise(text: string): string {
    return text.charAt(0).toUpperCase() + text.slice(1);
}
