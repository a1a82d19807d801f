import type { Meaning, ObjectKind, Trait } from '../../brief';

/** Words with a space between them. */
type WordList = string;

/** The only words that the reader puts into slots itself, in the script of the pack. */
export interface AddedWords {
    you: string;
    of: string;
    make: string;
    must: string;
    shop: string;
    /** "This" with each measure word. The first stands in for an unknown one. */
    these: string[];
}

/** Everything but `added` is in Simplified characters and lower case, under either pack. */
export interface ChineseLexicon {
    added: AddedWords;
    characters: { traditional: string; simplified: string };
    /**
     * Words by first character, with a space between families. Each word is the rest of its
     * characters, its tag and its cost in base 36: "茶n9叶na壶nc". A rarer word costs more.
     */
    words: { families: string };
    /** By tag (see phrase.ts). These overrule every other list. */
    grammar: Record<string, WordList>;
    /** By kind, then by measure word. "-鞋" also stands for any word that ends in 鞋. */
    things: Partial<Record<ObjectKind, Record<string, WordList>>>;
    /** By the name after `cast:`. */
    cast: Record<string, WordList>;
    meanings: Partial<Record<Meaning, WordList>>;
    /** Words that set a trait wherever they stand. */
    cues: Partial<Record<Trait, WordList>>;
}

export interface ThingEntry {
    kind: ObjectKind;
    measure: string;
}

export interface Entry {
    tag: string;
    cost: number;
    thing?: ThingEntry;
    /** For a person or a pet, which of the `cast:` traits they have. */
    cast?: Trait;
}

export interface Dictionary {
    /** The words that start with a character. */
    wordsFrom: (char: string) => Map<string, Entry>;
    /** Kinds by a noun's last character. */
    suffixes: Map<string, ThingEntry>;
    meanings: Map<string, Meaning>;
    cues: Map<string, Trait>;
    added: AddedWords;
    /** A copy of the same length: Simplified, lower case, with narrow punctuation. */
    fold: (text: string) => string;
}

export const PERSON: ThingEntry = { kind: 'person', measure: '位' };
const PET: ThingEntry = { kind: 'pet', measure: '只' };

const CURATED_COST = 9;
const GRAMMAR_COST = 7;
const WIDE = '，！？：；（）～｜／￥「」『』ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const NARROW = ',!?:;()~|/¥“”“”abcdefghijklmnopqrstuvwxyz';

function forEachWord<Key extends string>(
    lists: Partial<Record<Key, WordList>>,
    visit: (word: string, key: Key) => void,
): void {
    for (const [key, list] of Object.entries(lists) as [Key, WordList][]) {
        list.split(' ').forEach((word) => visit(word, key));
    }
}

export function createFold({
    traditional,
    simplified,
}: ChineseLexicon['characters']): Dictionary['fold'] {
    const [from, to] = [traditional + WIDE, simplified + NARROW];
    const table = new Map<number, string>();
    for (let at = 0; at < from.length; at += 1) table.set(from.charCodeAt(at), to.charAt(at));
    return (text) => {
        let folded = '';
        for (let at = 0; at < text.length; at += 1)
            folded += table.get(text.charCodeAt(at)) ?? text.charAt(at);
        return folded;
    };
}

/** Unpacks a family of words when it is first needed, which keeps building a reader quick. */
function createLookup(families: string, curated: Map<string, Entry>): Dictionary['wordsFrom'] {
    const packed = new Map<string, string>();
    for (const family of families.split(' ')) packed.set(family.charAt(0), family);
    const overrules = new Map<string, [string, Entry][]>();
    curated.forEach((entry, word) => {
        const family = overrules.get(word.charAt(0));
        if (family) family.push([word, entry]);
        else overrules.set(word.charAt(0), [[word, entry]]);
    });
    const unpack = (char: string): Map<string, Entry> => {
        const derived = [...(packed.get(char) ?? '').slice(1).matchAll(/([^a-z]*)(.)(.)/g)].map(
            ([, rest, tag = 'n', cost = '']): [string, Entry] => [
                char + rest,
                { tag, cost: parseInt(cost, 36) },
            ],
        );
        return new Map([...derived, ...(overrules.get(char) ?? [])]);
    };
    const unpacked = new Map<string, Map<string, Entry>>();
    return (char) => {
        const family = unpacked.get(char) ?? unpack(char);
        unpacked.set(char, family);
        return family;
    };
}

export function createDictionary(lexicon: ChineseLexicon): Dictionary {
    const entries = new Map<string, Entry>();
    const suffixes = new Map<string, ThingEntry>();

    for (const [kind, lists] of Object.entries(lexicon.things)) {
        forEachWord(lists, (word, measure) => {
            const thing = { kind: kind as ObjectKind, measure };
            if (word.startsWith('-')) suffixes.set(word.slice(1), thing);
            else entries.set(word, { tag: 'n', cost: CURATED_COST, thing });
        });
    }
    forEachWord(lexicon.cast, (word, group) => {
        const thing = group === 'pet' ? PET : PERSON;
        entries.set(word, { tag: 'h', cost: CURATED_COST, thing, cast: `cast:${group}` as Trait });
    });
    const meanings = new Map<string, Meaning>();
    forEachWord(lexicon.meanings, (word, meaning) => {
        meanings.set(word, meaning);
        if (!entries.has(word)) entries.set(word, { tag: 'v', cost: CURATED_COST });
    });
    forEachWord(lexicon.grammar, (word, tag) => {
        const listed = entries.get(word);
        const cost = Math.min(listed?.cost ?? Infinity, GRAMMAR_COST + word.length - 1);
        entries.set(word, { tag, cost, thing: listed?.thing, cast: listed?.cast });
    });
    const cues = new Map<string, Trait>();
    forEachWord(lexicon.cues, (word, trait) => cues.set(word, trait));
    const fold = createFold(lexicon.characters);
    const wordsFrom = createLookup(lexicon.words.families, entries);
    return { wordsFrom, suffixes, meanings, cues, added: lexicon.added, fold };
}
