import { anyOf, pairsOf, type Lexicon } from '../lexicon';
import type { Dictionary } from './dictionary';
import { capitalise } from './token';

/** In shorter words, one slip too often makes another real word. */
const SHORTEST_MENDED = 5;
const WORD = /w\/o?(?= )|(?<![\p{L}\d@#./'-])\p{L}+(?![\p{L}\d'-]|\.\p{L})/giu;
const WORD_PAIR = /\b(to |i |we )?([a-z]{3,8}) (?=([a-z]+)( (?:my|the|an?|your|our)\b)?)/gi;

/** What a word may have been before two letters swapped, or one was doubled or undoubled. */
function slipsOf(word: string): string[] {
    const slips: string[] = [];
    for (let index = 1; index < word.length; index++) {
        const [start, letter, end] = [
            word.slice(0, index),
            word.charAt(index),
            word.slice(index + 1),
        ];
        slips.push(start + end.charAt(0) + letter + end.slice(1));
        if (index > 1) slips.push(start + letter + letter + end);
        if (start.endsWith(letter)) slips.push(start + end);
    }
    return slips;
}

function inCaseOf(typed: string, word: string): string {
    if (typed.length > 1 && typed === typed.toUpperCase()) return word.toUpperCase();
    return typed === typed.toLowerCase() ? word : word.split(' ').map(capitalise).join(' ');
}

/** Mends listed typos and slips in everyday words, and hyphenates words that act as one. */
export function createSpeller(lexicon: Lexicon, dictionary: Dictionary): (text: string) => string {
    const { lookUp, nameOf, cues } = dictionary;
    const typos = new Map(pairsOf(lexicon.spelling.typos));
    const verbStarts = new Set(lexicon.grammar.classes.vn?.match(/\w+(?=-)/g));
    const joined = new RegExp(
        `\\b(?:\\d+ (?=(?:year|month).old))?${anyOf(lexicon.grammar.joined)}(?=s?\\b)`,
        'gi',
    );

    function isEveryday(word: string): boolean {
        const { closed, classes, singular, verb } = lookUp(word);
        const isCommonVerb =
            verb !== undefined &&
            verb.groups.length > 0 &&
            (verb.ing === word || verb.base === word);
        return (
            closed !== undefined ||
            isCommonVerb ||
            (classes !== '' &&
                word.startsWith(singular) &&
                (dictionary.senses.has(singular) || cues.has(singular)))
        );
    }

    function mend(typed: string): string {
        const low = typed.toLowerCase();
        const listed = typos.get(low);
        if (listed) return inCaseOf(typed, listed.replace('_', ' '));
        // A word with a capital may be a name, which keeps its spelling.
        if (typed !== low || low.length < SHORTEST_MENDED || low.length > 12 || nameOf(low))
            return typed;
        const word = lookUp(low);
        return word.classes || word.closed ? typed : (slipsOf(low).find(isEveryday) ?? typed);
    }

    /** "Deep cleaning the oven" has one verb. */
    function joinVerb(
        pair: string,
        to: string | undefined,
        one: string,
        other: string,
        object: string | undefined,
    ): string {
        const start = one.toLowerCase();
        const verb = verbStarts.has(start)
            ? lookUp(`${start}-${other.toLowerCase()}`).verb
            : undefined;
        return verb && (verb.form !== 'base' || to || object) ? `${to ?? ''}${one}-` : pair;
    }

    return (text) =>
        text
            .replace(WORD, mend)
            .replace(joined, (words) => words.replace(/ /g, '-'))
            .replace(WORD_PAIR, joinVerb);
}
