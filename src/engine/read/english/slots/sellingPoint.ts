import { PHYSICAL_KINDS, VENUE_KINDS } from '../../../brief';
import type { Draft } from '../forms/draft';
import { readClause } from '../syntax/clause';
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
    trim,
    type Phrase,
} from '../words/token';

const SETTING_WORDS = ['with', 'behind', 'in', 'inside', 'on', 'under', 'from'];
const UNSEEN = 'wifi wait scent speed mode setting playlist'.split(' ');
/** No demonstration can show these. */
const STATES = ['last', 'smell', 'taste', 'look', 'feel', 'cost'];

/** "Has a lid so it never spills" is a feature, and then what that is good for. */
export function splitBenefit(after: Phrase, next: Phrase = []): { point: Phrase; benefit: Phrase } {
    if (after.length > 0 && first(next).low === 'so') return splitBenefit([...after, ...next]);
    const joint = after.findIndex(
        (token, index) =>
            index > 0 &&
            token.low === 'so' &&
            at(after, index - 1).tag !== 'be' &&
            !isTag(at(after, index + 1), 'adj', 'adv') &&
            !isWord(at(after, index + 1), 'much', 'many'),
    );
    const benefit = skip(after.slice(joint + 1), (token) => token.low === 'that');
    return joint > 0 && readClause(benefit)
        ? { point: trim(after.slice(0, joint)), benefit }
        : { point: after, benefit: [] };
}

/** "Is made from cork" and "is undated" say how it is built. "Is amazing" is only a view. */
function isBuild(words: Phrase): boolean {
    const state = skip(words.slice(1), (token) => token.tag === 'adv');
    return (
        isWord(first(words), 'is', 'are') &&
        !hasCue(state, 'praise', 'drawback', 'superlative', 'new', 'terms') &&
        !hasTag(state, 'price') &&
        (isCue(first(state), 'passive') ||
            /^(?:un\w+ed|(?:machine.|dishwasher.)?\w*(?: ?safe|able|ible|proof|less|-free))\b/.test(
                say(state),
            ))
    );
}

/** What the thing does, as it follows "it" or "that": "stays cold all night". */
export function featIn(after: Phrase, { form }: Draft): Phrase {
    const words = skip(after, (token) => isWord(token, 'that', 'which', 'who'));
    const verb = first(skip(words, (token) => token.tag === 'adv'));
    if (form !== 'review' && isBuild(words)) return words;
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
        isCue(noun.head, 'feature', 'material') ||
        isOneOf(noun, PHYSICAL_KINDS, VENUE_KINDS, ['pet']);
    const isWhole = !isWord(at(words, noun.end), 'of', 'and', 'than');
    return isSolid && isWhole && !isWord(noun.head, ...UNSEEN)
        ? `the ${say(noun.core)}`
        : undefined;
}

/** The part that a feat names: "has a wide base", "is made from cork", "folds into a pouch". */
export function partIn(feat: Phrase): string | undefined {
    const start = feat.findIndex((token) =>
        isWord(token, 'has', 'have', 'uses', 'use', 'with', 'from'),
    );
    const named = feat.slice(start + 1);
    const noun = start < 0 ? null : nounPhraseAt(named);
    if (!noun || (at(feat, start).low === 'from' && !isCue(at(feat, start - 1), 'passive')))
        return undefined;
    // In "have grips and don't slip", the "and" starts a second feat.
    const isAlone = at(named, noun.end).low === 'and' && at(named, noun.end + 1).isFinite;
    return featureIn(isAlone ? noun.tokens : named);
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
