import type { FactKind, Meaning, ObjectKind } from '../../brief';
import type { WordTable } from './words/table';

/** Entries separated by spaces. Hyphens join the words of a phrase. */
export type WordList = string;

export type CastGroup =
    'pet' | 'child' | 'family' | 'partner' | 'friend' | 'work' | 'stranger' | 'unseen';

/** What a label such as "POV:" says about the idea after it. */
export type Hint =
    | 'situation'
    | 'plot'
    | 'event'
    | 'advice'
    | 'howto'
    | 'review'
    | 'routine'
    | 'change'
    | 'fact'
    | 'none';

/** What the value of a brief's label is. A note is for the writer, and is never spoken. */
export type FieldRole = Exclude<FactKind, 'subtitle'> | 'subject' | 'maker' | 'audience' | 'note';

export type VerbGroup =
    | 'instructs'
    | 'changes'
    | 'reviews'
    | 'daily'
    | 'visits'
    | 'chains'
    | 'wantsTo'
    | 'needsPlace'
    | 'reports'
    | 'states'
    | 'urges'
    | 'attempts'
    | 'launches'
    | 'offers';

/** A list of words and phrases that some rule looks for. */
export type Cue =
    | 'mass'
    | 'pluralOnly'
    | 'male'
    | 'female'
    | 'kin'
    | 'unit'
    | 'measure'
    | 'number'
    | 'currency'
    | 'day'
    | 'time'
    | 'terms'
    | 'drawback'
    | 'priceLead'
    | 'against'
    | 'praise'
    | 'sensitive'
    | 'secret'
    | 'habit'
    | 'future'
    | 'new'
    | 'tips'
    | 'mistakes'
    | 'reasons'
    | 'types'
    | 'picks'
    | 'howto'
    | 'review'
    | 'verdict'
    | 'change'
    | 'routine'
    | 'stint'
    | 'hiring'
    | 'closure'
    | 'sale'
    | 'event'
    | 'business'
    | 'venueHead'
    | 'container'
    | 'vague'
    | 'twist'
    | 'ending'
    | 'direction'
    | 'mention'
    | 'negative'
    | 'hedge'
    | 'superlative'
    | 'generic'
    | 'dwelling'
    | 'faint'
    | 'weak'
    | 'angle'
    | 'assortment'
    | 'model'
    | 'partial'
    | 'afterthought'
    | 'clutter'
    | 'colour'
    | 'dirt'
    | 'beginning'
    | 'celebration'
    | 'journey'
    | 'diet'
    | 'hairdo'
    | 'noJob'
    | 'played'
    | 'look'
    | 'crafted'
    | 'padding'
    | 'passive'
    | 'material'
    | 'feature'
    | 'variant'
    | 'mishap'
    | 'search'
    | 'fundraising'
    | 'thanks'
    | 'wording'
    | 'aside'
    | 'written'
    | 'admission'
    | 'neglected'
    | 'genre'
    | 'topical'
    | 'slight'
    | 'amenity'
    | 'gathering'
    | 'imitation'
    | 'complaint'
    | 'tone'
    | 'filming'
    | 'channel'
    | 'harmless'
    | 'harrowing'
    | 'shunned'
    | 'charity'
    | 'plea'
    | 'faulty'
    | 'treatment'
    | 'recipe'
    | 'figurative'
    | 'subtitle'
    | 'merit'
    | 'extent'
    | 'opinion';

export interface Lexicon {
    words: WordTable;
    nouns: Partial<Record<ObjectKind, WordList>>;
    cast: Record<CastGroup, WordList>;
    /** A place to film, and the nouns that name or imply it. */
    places: Record<string, WordList>;
    cues: Record<Cue, WordList>;
    verbs: {
        meanings: Record<Meaning, WordList>;
        groups: Record<VerbGroup, WordList>;
        /** base:past, or base:past:participle. */
        irregular: WordList;
        /** The past is spelt like the base. */
        unchanged: WordList;
        /** Longer verbs that double their last letter. */
        doubling: WordList;
    };
    grammar: {
        closed: Record<string, WordList>;
        /** Additions and corrections to `words`, by the same keys. */
        classes: Record<string, WordList>;
        /** The classes of unlisted words that end so. */
        endings: Record<string, WordList>;
        /** Read as one word even when typed with spaces. */
        joined: WordList;
        /** singular:plural. */
        plurals: WordList;
    };
    spelling: {
        /** A typo is wrong:right, with an underscore for a space. */
        typos: WordList;
        names: WordList;
        /** Everyday words that are names when typed in capitals. */
        acronyms: WordList;
    };
    labels: { hints: Record<Hint, WordList>; fields: Record<FieldRole, WordList> } & Record<
        | 'bare'
        | 'request'
        | 'media'
        | 'tones'
        | 'about'
        | 'pitch'
        | 'openers'
        | 'fillers'
        | 'noise',
        WordList
    >;
}

export function wordsOf(list: WordList): string[] {
    return list.split(' ');
}

/** Every word of a table of lists, with the name of its list. */
export function entriesOf<Name extends string>(
    table: Partial<Record<Name, WordList>>,
): [word: string, name: Name][] {
    const entries: [string, Name][] = [];
    for (const [name, list] of Object.entries(table) as [Name, WordList][]) {
        wordsOf(list).forEach((word) => entries.push([word, name]));
    }
    return entries;
}

export function pairsOf(list: WordList): [string, string][] {
    return wordsOf(list).map((pair) => pair.split(':') as [string, string]);
}

/** The source of a pattern that matches any entry, typed with spaces or hyphens. */
export function anyOf(list: WordList): string {
    return `(?:${wordsOf(list).join('|').replace(/-/g, '[ -]')})`;
}

/** The names of all the lists that each word is in. */
export function groupsByWord<Name extends string>(
    table: Record<Name, WordList>,
): Map<string, Name[]> {
    const groups = new Map<string, Name[]>();
    for (const name of Object.keys(table) as Name[]) {
        wordsOf(table[name]).forEach((word) =>
            groups.set(word, groups.get(word)?.concat(name) ?? [name]),
        );
    }
    return groups;
}
