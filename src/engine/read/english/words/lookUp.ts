import type { ObjectKind } from '../../../brief';
import { entriesOf, pairsOf, wordsOf, type Lexicon } from '../lexicon';
import type { Sense, Tag, Word } from './token';
import { createVerbReader } from './verbForms';

/** Shorter words that end like this, or split like this, are mostly names. */
const SHORTEST_DERIVED = 7;

function singularGuesses(word: string): string[] {
    if (
        !/..s$/.test(word) ||
        /ss$|^(?:news|gas|bus|lens|yes|series|has|does|thanks|tennis)$/.test(word)
    )
        return [];
    const guesses = [
        word.slice(0, -1),
        word.replace(/ies$/, 'y'),
        word.replace(/(?<=[sxzho])es$/, ''),
    ];
    return guesses.filter((guess) => guess !== word);
}

/** The adjectives that "bigger" or "ugliest" could come from. */
function plainDegreeGuesses(word: string): string[] {
    const stem = /^(.{3,})(?:er|est)$/.exec(word)?.[1];
    return stem ? [stem, `${stem}e`, stem.replace(/i$/, 'y'), stem.replace(/(.)\1$/, '$1')] : [];
}

/** The table has few British spellings, so "litres" is looked up as "liters". */
function readAsBritish(word: string, lookUp: (word: string) => Word): Word | undefined {
    const american = word
        .replace(/(?<=..)our/, 'or')
        .replace(/(?<=..[tb])re(?=s?$)/, 'er')
        .replace(/(?<=...)is(?=(?:e[sdr]?|ing|ation)$)/, 'iz');
    const found = american === word ? undefined : lookUp(american);
    if (!found?.classes) return undefined;
    const respell = (form: string): string => form.replace(/iz(?=e$|ing$)/, 'is');
    const verb = found.verb && {
        ...found.verb,
        base: respell(found.verb.base),
        ing: respell(found.verb.ing),
    };
    return { ...found, verb };
}

/** Each word's classes, then its kind if the table gives one. */
function indexClasses({ words, grammar, verbs }: Lexicon): Map<string, string[]> {
    const table = new Map<string, string[]>();
    for (const source of [words.classes, grammar.classes]) {
        for (const [key, list] of Object.entries(source)) {
            const entry = key.split(' ');
            for (const word of wordsOf(list)) table.set(word, entry);
        }
    }
    const listedVerbs = [...entriesOf(verbs.groups), ...entriesOf(verbs.meanings)].filter(
        ([verb]) => !verb.includes('-'),
    );
    for (const [verb] of listedVerbs) {
        const [classes = '', ...kind] = table.get(verb) ?? [];
        if (!classes.includes('v')) table.set(verb, [`${classes}v`, ...kind]);
    }
    return table;
}

/** Gives all that is known of a lower-case word, from the lists or else from its shape. */
export function createLookUp(lexicon: Lexicon, senses: Map<string, Sense>): (word: string) => Word {
    const table = indexClasses(lexicon);
    const closed = new Map(entriesOf<Tag>(lexicon.grammar.closed));
    const endings = entriesOf(lexicon.grammar.endings);
    const singulars = new Map(pairsOf(lexicon.grammar.plurals).map(([one, many]) => [many, one]));
    const readVerb = createVerbReader(lexicon.verbs, (word) => classesOf(word).includes('v'));

    function classesOf(word: string): string {
        const classes = table.get(word)?.[0] ?? '';
        return senses.has(word) && !classes.includes('n') ? `n${classes}` : classes;
    }

    function senseOf(word: string, kind = table.get(word)?.[1]): Sense | undefined {
        const cast = kind === 'person' ? 'stranger' : kind === 'pet' ? kind : undefined;
        return (
            senses.get(word) ??
            (kind ? { kind: kind as ObjectKind, cast, isListed: false } : undefined)
        );
    }

    function guessFromShape(word: string): Word {
        const isPlural = /^[a-z-]{2,}[^siu']s$/.test(word);
        const singular = isPlural ? word.slice(0, -1) : word;
        const stems = [
            ...plainDegreeGuesses(word),
            word.replace(/^(?:un|non|over|super)(?=.{4})/, ''),
        ];
        if (stems.some((stem) => classesOf(stem).includes('a')) || /^[a-z]{5,}ed$/.test(word))
            return { classes: 'a', singular: word, isPlural: false };
        if (singular.length < SHORTEST_DERIVED) return { classes: '', singular, isPlural };
        const [classes = '', kind] =
            endings.find(([ending]) => singular.endsWith(ending))?.[1].split(' ') ?? [];
        if (classes) return { classes, singular, isPlural, sense: senseOf(singular, kind) };
        // A bedsheet is a sheet.
        for (let split = 3; split <= singular.length - 4; split++) {
            const [modifier, head] = [singular.slice(0, split), singular.slice(split)];
            if (senses.has(head) && classesOf(modifier))
                return { classes: 'n', singular, isPlural, sense: senses.get(head) };
        }
        return { classes: '', singular, isPlural };
    }

    return function lookUp(word): Word {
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
        if (!classes && !verb) return readAsBritish(word, lookUp) ?? guessFromShape(word);
        return {
            classes: classes || 'v',
            singular: singular ?? word,
            isPlural: singular !== undefined,
            verb,
            sense: senses.get(word) ?? senseOf(singular ?? word),
        };
    };
}
