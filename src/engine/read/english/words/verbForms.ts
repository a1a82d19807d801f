import { groupsByWord, wordsOf, type Lexicon } from '../lexicon';
import type { Verb } from './token';

const ONE_SHORT_SYLLABLE = /^[^aeiou]*[aeiou][^aeiouwxy]$/;

/** The bases that a stem could have had before "-ed" or "-ing", likeliest first. */
function basesOf(stem: string): string[] {
    if (/([^aeiou])\1$/.test(stem)) return [stem, stem.slice(0, -1)];
    const withE = `${stem}e`;
    return /[^aeiou][aeiou][^aeiouwxy]$|th$|^us$/.test(stem) ? [withE, stem] : [stem, withE];
}

function guessesFor(word: string): [bases: string[], form: Verb['form']] {
    if (/^.ying$/.test(word)) return [[`${word.charAt(0)}ie`], 'ing'];
    if (/..ing$/.test(word)) return [basesOf(word.slice(0, -3)), 'ing'];
    if (/..ie[ds]$/.test(word))
        return [[`${word.slice(0, -3)}y`, word.slice(0, -1)], word.endsWith('d') ? 'past' : 's'];
    if (/..ed$/.test(word)) return [basesOf(word.slice(0, -2)), 'past'];
    return [/[^s]s$/.test(word) ? [word.slice(0, -1), word.replace(/es$/, '')] : [], 's'];
}

/** For an unlisted "-ing" word that its place shows to be a verb. */
export function assumedGerund(word: string): Verb | undefined {
    const [[base], form] = guessesFor(word);
    return base && form === 'ing'
        ? { base, form, ing: word, mayBePast: false, groups: [] }
        : undefined;
}

/** Gives the verb that a word is a form of, if any. */
export function createVerbReader(
    verbs: Lexicon['verbs'],
    isBase: (word: string) => boolean,
): (word: string) => Verb | undefined {
    const unchanged = new Set(wordsOf(verbs.unchanged));
    const doubling = new Set(wordsOf(verbs.doubling));
    const groups = groupsByWord(verbs.groups);

    function ingOf(base: string): string {
        if (base.endsWith('ie')) return `${base.slice(0, -2)}ying`;
        if (/.[^eoy]e$/.test(base)) return `${base.slice(0, -1)}ing`;
        const doubles =
            doubling.has(base) || ONE_SHORT_SYLLABLE.test(base.slice(base.lastIndexOf('-') + 1));
        return `${base}${doubles ? base.slice(-1) : ''}ing`;
    }

    const irregular = new Map<string, [base: string, form: Verb['form']]>([['has', ['have', 's']]]);
    for (const base of unchanged) irregular.set(ingOf(base), [base, 'ing']);
    for (const entry of wordsOf(verbs.irregular)) {
        const [base = '', past = '', done] = entry.split(':');
        irregular.set(past, [base, 'past']);
        if (done) irregular.set(done, [base, 'done']);
    }

    function verbOf(base: string, form: Verb['form']): Verb {
        const mayBePast = form === 'past' || (form === 'base' && unchanged.has(base));
        return { base, form, ing: ingOf(base), mayBePast, groups: groups.get(base) ?? [] };
    }

    return (word) => {
        const known = irregular.get(word);
        if (known) return verbOf(...known);
        if (isBase(word)) return verbOf(word, 'base');
        const [bases, form] = guessesFor(word);
        const base = bases.find(isBase);
        return base ? verbOf(base, form) : undefined;
    };
}
