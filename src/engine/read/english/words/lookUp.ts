import type { ObjectKind } from '../../../brief';
import { entriesOf, pairsOf, wordsOf, type Lexicon } from '../lexicon';
import { NAME_KEY } from './table';
import type { Sense, Tag, Word } from './token';
import { createVerbReader } from './verbForms';

/** Shorter words that end like this, or split like this, are mostly names. */
const SHORTEST_DERIVED = 7;
const LONGEST_DERIVED = 22;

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
        .replace(/(?<=..)our/g, 'or')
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

/** Gives all that is known of a lower-case word, from the lists or else from its shape. */
export function createLookUp(
    lexicon: Lexicon,
    senses: Map<string, Sense>,
    derivedKeyOf: (word: string) => string | undefined,
): (word: string) => Word {
    const corrections = new Map(entriesOf(lexicon.grammar.classes));
    const { groups, meanings } = lexicon.verbs;
    const listedVerbs = new Set(
        wordsOf([...Object.values(groups), ...Object.values(meanings)].join(' ')),
    );
    const closed = new Map(entriesOf<Tag>(lexicon.grammar.closed));
    const endings = entriesOf(lexicon.grammar.endings);
    const singulars = new Map(pairsOf(lexicon.grammar.plurals).map(([one, many]) => [many, one]));
    const readVerb = createVerbReader(lexicon.verbs, (word) => classesOf(word).includes('v'));

    function entryOf(word: string): string[] {
        const key = corrections.get(word) ?? derivedKeyOf(word);
        return key && !key.startsWith(NAME_KEY) ? key.split(' ') : [];
    }

    function classesOf(word: string): string {
        const listed = entryOf(word)[0] ?? '';
        const classes = listedVerbs.has(word) && !listed.includes('v') ? `${listed}v` : listed;
        return senses.has(word) && !classes.includes('n') ? `n${classes}` : classes;
    }

    function senseOf(word: string, kind = entryOf(word)[1]): Sense | undefined {
        const cast = kind === 'person' ? 'stranger' : kind === 'pet' ? kind : undefined;
        return (
            senses.get(word) ??
            (kind ? { kind: kind as ObjectKind, cast, isListed: false } : undefined)
        );
    }

    /** To "unpick" or "re-glue" is a job of the same sort as to pick or glue. */
    function guessFromPrefix(word: string): Word | undefined {
        const [, prefix = '', stem = ''] = /^((?:un|re|de)-?)([a-z]{3,})$/.exec(word) ?? [];
        const verb = prefix ? readVerb(stem) : undefined;
        if (verb?.form !== 'base' && verb?.form !== 'ing') return undefined;
        return {
            classes: 'vn',
            singular: word,
            isPlural: false,
            verb: {
                ...verb,
                base: prefix + verb.base,
                ing: prefix + verb.ing,
                groups: ['instructs'],
            },
        };
    }

    function guessFromShape(word: string): Word {
        const isPlural = /^[a-z-]{2,}[^siu']s$/.test(word);
        const singular = isPlural
            ? word.replace(/(?<=[ir]t|or|ar|er|nc|og)ies$/, 'ys').slice(0, -1)
            : word;
        const stems = [
            ...plainDegreeGuesses(word),
            word.replace(/^(?:un|non|over|super)(?=.{4})/, ''),
        ];
        if (stems.some((stem) => classesOf(stem).includes('a')) || /^[a-z]{5,}ed$/.test(word))
            return { classes: 'a', singular: word, isPlural: false };
        const prefixed = guessFromPrefix(word);
        if (prefixed) return prefixed;
        if (singular.length < SHORTEST_DERIVED || singular.length > LONGEST_DERIVED)
            return { classes: '', singular, isPlural };
        const [classes = '', kind] =
            endings.find(([ending]) => singular.endsWith(ending))?.[1].split(' ') ?? [];
        if (classes) return { classes, singular, isPlural, sense: senseOf(singular, kind) };
        // A bedsheet is a sheet.
        for (let split = 3; split <= singular.length - 4; split++) {
            const [modifier, head] = [singular.slice(0, split), singular.slice(split)];
            if (senses.has(head) && /^[nv]/.test(classesOf(modifier)))
                return { classes: 'n', singular, isPlural, sense: senses.get(head) };
        }
        return { classes: '', singular, isPlural };
    }

    function lookUp(word: string): Word {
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
    }

    // Only words with a class are kept, so the cache cannot grow with gibberish.
    const cache = new Map<string, Word>();
    return (word) => {
        const found = cache.get(word) ?? lookUp(word);
        if (found.classes || found.closed) cache.set(word, found);
        return found;
    };
}
