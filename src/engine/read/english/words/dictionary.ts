import type { Meaning, ObjectKind } from '../../../brief';
import {
    entriesOf,
    groupsByWord,
    wordsOf,
    type CastGroup,
    type Cue,
    type Lexicon,
    type WordList,
} from '../lexicon';
import { createLookUp } from './lookUp';
import { FIRST_NAME_KEY, NAME_KEY, openTable } from './table';
import { capitalise, type Sense, type Word } from './token';

/** The lexicon, indexed. A phrase's key is its lower-case words joined by hyphens. */
export interface Dictionary {
    lookUp: (word: string) => Word;
    senses: Map<string, Sense>;
    cues: Map<string, Cue[]>;
    meanings: Map<string, Meaning>;
    places: Map<string, string>;
    /** How a well-known name is spelt. */
    nameOf: (key: string) => string | undefined;
    isFirstName: (key: string) => boolean;
    acronyms: Set<string>;

    /** The keys that some longer phrase starts with. */
    openings: Set<string>;
}

export function openingsOf(...indexes: Map<string, unknown>[]): Set<string> {
    const openings = new Set<string>();
    for (const index of indexes) {
        index.forEach((_, key) => {
            for (let end = key.indexOf('-'); end > 0; end = key.indexOf('-', end + 1))
                openings.add(key.slice(0, end));
        });
    }
    return openings;
}

function indexSenses({ nouns, cast }: Lexicon): Map<string, Sense> {
    const senses = new Map<string, Sense>();
    const addAll = (list: WordList, sense: Sense): void =>
        wordsOf(list).forEach((word) => senses.set(word, sense));
    for (const [kind, list] of Object.entries(nouns))
        addAll(list, { kind: kind as ObjectKind, isListed: true });
    for (const [group, list] of Object.entries(cast)) {
        addAll(list, {
            kind: group === 'pet' ? 'pet' : 'person',
            cast: group as CastGroup,
            isListed: true,
        });
    }
    return senses;
}

export function createDictionary(lexicon: Lexicon): Dictionary {
    const derivedKeyOf = openTable(lexicon.words);
    const senses = indexSenses(lexicon);
    const meanings = new Map(entriesOf(lexicon.verbs.meanings));
    const cues = groupsByWord(lexicon.cues);
    const places = new Map(entriesOf(lexicon.places));
    const names = new Map(
        wordsOf(lexicon.spelling.names).map((name) => [name.toLowerCase(), name]),
    );
    const isName = (key: string): boolean =>
        derivedKeyOf(key)?.startsWith(NAME_KEY) === true && !senses.has(key) && !cues.has(key);
    return {
        lookUp: createLookUp(lexicon, senses, derivedKeyOf),
        nameOf: (key) => names.get(key) ?? (isName(key) ? capitalise(key) : undefined),
        isFirstName: (key) => derivedKeyOf(key) === FIRST_NAME_KEY && !names.has(key),
        acronyms: new Set(wordsOf(lexicon.spelling.acronyms)),
        senses,
        cues,
        meanings,
        places,
        openings: openingsOf(senses, cues, meanings, names, places),
    };
}
