import { bestFirst } from '../../random';
import type { KitIndex } from '../chooseKit';
import { spokenLength } from './nounPhrase';
import { isAbsent, mayBePartial, type Phrase, type Word } from './phrase';

const LONGEST_SUBJECT = 5;
const PER_COST = 0.1;

/** Listed words say most about an idea, then nouns, then rare words. */
function weightOf({ key, tag, cost, thing, cast }: Word, kits: KitIndex): number {
    const isListed = thing && thing.kind !== 'abstract' && cast !== 'cast:unseen';
    return (
        Number(kits.has(key)) +
        Number(Boolean(isListed) && !cast) +
        Number('nwxh'.includes(tag)) -
        Number((thing?.kind === 'abstract' && tag === 'n') || /^\d/.test(key)) +
        cost * PER_COST
    );
}

/** The phrase if it is a short name, or else its most telling word. */
export function coreOf(phrase: Phrase, kits: KitIndex): string | undefined {
    const isName = /^(?:[nwxhvast]{0,2}[nwxh]|[vast])$/.test(phrase.tags) && phrase.key !== '人';
    if (isName && spokenLength(phrase) <= LONGEST_SUBJECT) return phrase.text;
    const words = phrase.words.filter(
        ({ key, tag, cast }, at) =>
            'nwxhvzt'.includes(tag) &&
            (key.length > 1 || cast) &&
            !mayBePartial(phrase, at) &&
            !isAbsent(phrase, at),
    );
    // A compound's head comes last, so later words win ties.
    return bestFirst(words.reverse(), (word) => weightOf(word, kits))[0]?.text;
}
