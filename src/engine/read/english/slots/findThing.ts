import { FIXED_KINDS, PHYSICAL_KINDS } from '../../../brief';
import {
    isAnimate,
    isOneOf,
    isSubstantial,
    nounPhrasesIn,
    type NounPhrase,
} from '../syntax/nounPhrase';
import { at, first, hasTag, isCue, isTag, isWord, type Phrase, type Token } from '../words/token';
import { isMass } from './thing';

/** One plain noun out of a whole sentence is seldom what the sentence is about. */
export function namesSubject(noun: NounPhrase): boolean {
    return (
        noun.core.length > 1 ||
        noun.head.isName ||
        hasTag(noun.determiner, 'poss') ||
        (noun.determiner.length === 0 && isMass(noun))
    );
}

/** A lone word that names nothing to show or discuss, or that may really be a verb. */
function isSlight({ core, head, determiner, start }: NounPhrase): boolean {
    const mayBeVerb =
        start > 0 &&
        determiner.length === 0 &&
        !head.isName &&
        !head.sense?.isListed &&
        !isCue(head, 'mass') &&
        head.verb?.form === 'base';
    if (
        start > 1 &&
        determiner.length === 0 &&
        head.verb?.form === 'ing' &&
        first(core).tag === 'adj'
    )
        return true;
    return core.length === 1 && (mayBeVerb || isCue(head, 'slight'));
}

/** The first noun phrase that is neither a character nor a mere circumstance. */
export function findThing(phrase: Phrase): NounPhrase | null {
    const leadOf = (noun: NounPhrase): Token => at(phrase, noun.start - 1);
    const nouns = nounPhrasesIn(phrase).filter((noun) => {
        const verb = at(phrase, noun.end);
        if (
            noun.head.isName &&
            noun.kind === 'unknown' &&
            noun.determiner.length === 0 &&
            verb.isFinite &&
            verb.meaning
        )
            return false;
        const isQuality = leadOf(noun).tag === 'be' && noun.start > 2 && !noun.head.sense?.isListed;
        // Nobody needs a bus at hand to draw a bus.
        const isPictured =
            ['draw', 'sketch', 'sculpt'].includes(leadOf(noun).verb?.base ?? '') &&
            isOneOf(noun, FIXED_KINDS, ['abstract']) &&
            !hasTag(noun.determiner, 'poss');
        return (
            isSubstantial(noun) &&
            !isAnimate(noun) &&
            !isQuality &&
            !isPictured &&
            !isSlight(noun) &&
            !isWord(leadOf(noun), 'without', 'like', 'than', 'as')
        );
    });
    const isCircumstance = (noun: NounPhrase): boolean =>
        isTag(leadOf(noun), 'prep', 'to') &&
        (!isWord(leadOf(noun), 'about', 'of') || at(phrase, noun.start - 2).low === 'out');
    const isObject = (noun: NounPhrase): boolean =>
        isOneOf(noun, PHYSICAL_KINDS, ['software']) &&
        noun.kind !== 'room' &&
        !(
            isOneOf(noun, ['fixture', 'furniture']) &&
            noun.head.isPlural &&
            noun.tokens.length === 1
        );
    return nouns.find((noun) => !isCircumstance(noun)) ?? nouns.find(isObject) ?? null;
}
