import { PHYSICAL_KINDS, VENUE_KINDS } from '../../../brief';
import type { Draft } from '../forms/draft';
import { isAnimate, isOneOf, isSubstantial, nounPhraseAt } from '../syntax/nounPhrase';
import {
    at,
    first,
    hasCue,
    hasTag,
    inGroup,
    isCue,
    isNegative,
    isTag,
    isVerb,
    isWord,
    last,
    say,
    skip,
    type Phrase,
} from '../words/token';

const SETTING_WORDS = ['with', 'behind', 'in', 'inside', 'on', 'under', 'from'];
const UNSEEN = 'wifi wait scent speed mode setting playlist'.split(' ');
/** No demonstration can show these. */
const STATES = ['last', 'smell', 'taste', 'look', 'feel', 'cost'];

/** What the thing does, as it follows "it" or "that": "stays cold all night". */
export function featIn(after: Phrase, { form }: Draft): Phrase {
    const words = skip(after, (token) => isWord(token, 'that', 'which', 'who'));
    const verb = first(skip(words, (token) => token.tag === 'adv'));
    if (verb.tag === 'be' || STATES.includes(verb.verb?.base ?? '')) return [];
    if (verb.verb?.base === 'have' && at(words, 1).tag === 'num') return [];
    if (isVerb(last(words), 'past') && inGroup(last(words), 'launches')) return [];
    // What a place is or has is nothing that a camera can catch it doing.
    const isState = verb.tag === 'modal' || isNegative(verb) || verb.verb?.base === 'have';
    if (form === 'review' && isState) return [];
    return verb.isFinite && !verb.isGlued ? words : [];
}

/** What follows the name and sets it apart: "in a lighthouse", "I keep in the car". */
export function angleIn(after: Phrase): Phrase {
    const opens =
        isTag(first(after), 'prep', 'wh', 'num', 'pron', 'poss', 'sub') ||
        isWord(first(after), 'that');
    const isPrice = after.length === 2 && hasTag(after, 'price');
    return opens && after.length > 1 && !isPrice && !hasCue(after, 'review', 'verdict')
        ? after
        : [];
}

/** The thing that some words start with, if a camera can be pointed at it. */
export function featureIn(words: Phrase): string | undefined {
    const noun = nounPhraseAt(words);
    if (
        !noun ||
        noun.head.isName ||
        !isSubstantial(noun) ||
        hasTag(noun.tokens, 'poss', 'num', 'price')
    )
        return undefined;
    const isSolid =
        isCue(noun.head, 'feature') || isOneOf(noun, PHYSICAL_KINDS, VENUE_KINDS, ['pet']);
    const isWhole = !isWord(at(words, noun.end), 'of', 'and', 'than');
    return isSolid && isWhole && !isWord(noun.head, ...UNSEEN)
        ? `the ${say(noun.core)}`
        : undefined;
}

/** What there is to film of an angle: "in a lighthouse" gives "the lighthouse". */
export function sightIn(angle: Phrase): string | undefined {
    const isSetting = isWord(first(angle), ...SETTING_WORDS) && at(angle, 1).tag === 'det';
    return isSetting || first(angle).low === 'with' ? featureIn(angle.slice(1)) : undefined;
}

/** "For night nurses", but not "for weddings" or "for my aunt". */
export function audienceIn(angle: Phrase): string | undefined {
    const noun = first(angle).low === 'for' ? nounPhraseAt(angle, 1) : null;
    const isGroup =
        noun?.determiner.length === 0 && (isAnimate(noun) || /(?:ers|people)$/.test(noun.head.low));
    return isGroup ? say(angle.slice(1)) : undefined;
}
