import type { Meaning } from '../../../brief';
import { entriesOf, wordsOf, type Cue, type Lexicon } from '../lexicon';
import { createLookUp } from './lookUp';
import { capitalise, type Sense, type Word } from './token';

/** The lexicon, indexed. A phrase's key is its lower-case words joined by hyphens. */
export interface Dictionary {
    lookUp: (word: string) => Word;
    senses: Map<string, Sense>;
    cues: Map<string, Cue[]>;
    meanings: Map<string, Meaning>;
    names: Map<string, string>;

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

        openings: openingsOf([senses, cues, meanings, names].flatMap((map) => [...map.keys()])),
    };
}
