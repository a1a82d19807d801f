import type { Meaning, ObjectKind } from '../../../brief';
import { entriesOf, pairsOf, wordsOf, type Cue, type Lexicon } from '../lexicon';
import { capitalise, type Sense, type Tag, type Word } from './token';
import { createVerbReader } from './verbForms';

/** The lexicon, indexed. A phrase's key is its lower-case words joined by hyphens. */
export interface Dictionary {
    lookUp: (word: string) => Word;
    senses: Map<string, Sense>;
    cues: Map<string, Cue[]>;
    meanings: Map<string, Meaning>;
    names: Map<string, string>;
    typos: Map<string, string>;
    /** The keys that some longer phrase starts with. */
    openings: Set<string>;
}

export function openingsOf(keys: string[]): Set<string> {
    const openings = new Set<string>();
    for (const key of keys) {
        for (let end = key.indexOf('-'); end > 0; end = key.indexOf('-', end + 1))
            openings.add(key.slice(0, end));
    }
    return openings;
}

function indexSenses({ nouns, cast }: Lexicon): Map<string, Sense> {
    const senses = new Map<string, Sense>();
    for (const [word, kind] of entriesOf(nouns)) senses.set(word, { kind, isListed: true });
    for (const [word, group] of entriesOf(cast)) {
        senses.set(word, { kind: group === 'pet' ? 'pet' : 'person', cast: group, isListed: true });
    }
    return senses;
}

function singularGuesses(word: string): string[] {
    if (!/..s$/.test(word) || /ss$|^(?:news|gas|bus|lens|yes|series|has|does|thanks)$/.test(word))
        return [];
    const guesses = [
        word.slice(0, -1),
        word.replace(/ies$/, 'y'),
        word.replace(/(?<=[sxzho])es$/, ''),
    ];
    return guesses.filter((guess) => guess !== word);
}

function createLookUp(lexicon: Lexicon, senses: Map<string, Sense>): Dictionary['lookUp'] {
    const table = new Map<string, string[]>();
    for (const source of [lexicon.words.classes, lexicon.grammar.classes]) {
        for (const [key, list] of Object.entries(source)) {
            const entry = key.split(' ');
            for (const word of wordsOf(list)) table.set(word, entry);
        }
    }
    const closed = new Map(entriesOf<Tag>(lexicon.grammar.closed));
    const singulars = new Map(pairsOf(lexicon.grammar.plurals).map(([one, many]) => [many, one]));
    const readVerb = createVerbReader(lexicon.verbs, (word) => classesOf(word).includes('v'));

    function classesOf(word: string): string {
        const classes = table.get(word)?.[0] ?? '';
        return senses.has(word) && !classes.includes('n') ? `n${classes}` : classes;
    }

    function senseOf(word: string): Sense | undefined {
        const kind = table.get(word)?.[1] as ObjectKind | undefined;
        const cast = kind === 'person' ? 'stranger' : undefined;
        return senses.get(word) ?? (kind && { kind, cast, isListed: false });
    }

    return (word) => {
        if (closed.has(word)) {
            return {
                classes: '',
                closed: closed.get(word),
                singular: word,
                isPlural: false,
                sense: senses.get(word),
            };
        }
        const verb = readVerb(word);
        const singular =
            singulars.get(word) ??
            singularGuesses(word).find((guess) => classesOf(guess).includes('n'));
        const classes = singular ? classesOf(singular).replace(/[ar]/g, '') : classesOf(word);
        return {
            classes: classes || (verb ? 'v' : ''),
            singular: singular ?? word,
            isPlural:
                singular !== undefined || (!classes && !verb && /^[a-z-]{2,}[^siu']s$/.test(word)),
            verb,
            sense: senses.get(word) ?? senseOf(singular ?? word),
        };
    };
}

export function createDictionary(lexicon: Lexicon): Dictionary {
    const senses = indexSenses(lexicon);
    const meanings = new Map(entriesOf(lexicon.verbs.meanings));
    const cues = new Map<string, Cue[]>();
    for (const [key, cue] of entriesOf(lexicon.cues))
        cues.set(key, [...(cues.get(key) ?? []), cue]);
    const names = new Map<string, string>();
    for (const name of wordsOf(lexicon.words.names)) {
        if (!senses.has(name)) names.set(name, capitalise(name));
    }
    for (const name of wordsOf(lexicon.spelling.names)) names.set(name.toLowerCase(), name);
    return {
        lookUp: createLookUp(lexicon, senses),
        senses,
        cues,
        meanings,
        names,
        typos: new Map(pairsOf(lexicon.spelling.typos)),
        openings: openingsOf([senses, cues, meanings, names].flatMap((map) => [...map.keys()])),
    };
}
