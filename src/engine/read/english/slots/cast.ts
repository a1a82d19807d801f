import { PHYSICAL_KINDS, type BriefSlots, type Trait } from '../../../brief';
import { actionOf, fromMainVerb, isSpeakers, type Clause } from '../syntax/clause';
import { isAnimate, isOneOf, nounPhrasesIn, type NounPhrase } from '../syntax/nounPhrase';
import { sayToCreator } from '../syntax/secondPerson';
import { canBeSubject } from '../tagging/position';
import {
    at,
    capitalise,
    first,
    hasWord,
    isCue,
    isNegative,
    isTag,
    isVerb,
    isWord,
    last,
    say,
    skip,
    trim,
    until,
    type Phrase,
} from '../words/token';
import { inflect } from './task';

export interface Casting {
    slots: BriefSlots;
    traits: Trait[];
    noun: NounPhrase | null;
}

const NOBODY: Casting = { slots: {}, traits: [], noun: null };
const SOMEONE: Casting = {
    slots: { cast: 'someone', 'cast.you': 'someone' },
    traits: ['cast:unseen', 'secret'],
    noun: null,
};
const LONGEST_DEED = 64;
const WILFUL = /^(?:judges|hides|steals|ignores|demands|haunts|argues|eats|pretends|waits)$/;
const MINDFUL = /^(?:hate|know|think|refuse|decide|want)$/;

function nameOf({ determiner, core, head, tokens }: NounPhrase, speak: typeof say): string {
    if (last(determiner).tag === 'poss') return speak(tokens).replace(/^an? /, 'the ');
    if (determiner.length === 0 && head.isName) return say(core);
    return tokens.length === 1 && isCue(head, 'kin') && !head.isPlural
        ? capitalise(head.text)
        : `the ${say(skip(core, (token) => token.low === 'one'))}`;
}

export function castAs(noun: NounPhrase): Casting {
    return {
        slots: { cast: nameOf(noun, say), 'cast.you': nameOf(noun, sayToCreator) },
        traits: [
            `cast:${noun.head.sense?.cast ?? 'object'}`,
            ...(noun.head.isPlural ? (['casts'] as const) : []),
        ],
        noun,
    };
}

function deedSlots({ predicate }: Clause): BriefSlots {
    const endsDeed = (index: number): boolean => {
        const token = at(predicate, index);
        const isNewClause =
            token.tag === 'conj' &&
            !isTag(at(predicate, index + 1), 'verb', 'noun', 'adj') &&
            predicate.slice(index).some((word) => word.isFinite);
        const leavesQuotation =
            token.low === 'then' && predicate.slice(1, index).some((word) => canBeSubject(word));
        return (
            isNewClause ||
            leavesQuotation ||
            token.tag === 'mark' ||
            (isWord(token, 'but', 'because', 'so', 'while') &&
                token.tag !== 'adv' &&
                at(predicate, index + 1).tag !== 'adj')
        );
    };
    const whole = trim(until(predicate, (_, index) => endsDeed(index)));
    const deed =
        say(whole).length > LONGEST_DEED
            ? until(
                  whole,
                  (token, index) =>
                      index > 1 &&
                      token.tag === 'conj' &&
                      isTag(at(whole, index + 1), 'verb', 'adv'),
              )
            : whole;
    const action = fromMainVerb(deed);
    const helpers = deed.slice(0, deed.length - action.length);
    const isPassive =
        isVerb(first(action), 'past', 'done') && helpers.some((token) => token.tag === 'be');
    const isSupposed = helpers.some((token) => token.tag === 'modal' && !isNegative(token));
    if (
        !first(action).verb ||
        first(deed).isGlued ||
        isPassive ||
        isSupposed ||
        say(deed).length > LONGEST_DEED
    )
        return {};
    const goesOn = first(action).low === 'stop' && helpers.some(isNegative);
    const manner = helpers.flatMap((token) =>
        token.tag === 'adv' ? [token.text] : isNegative(token) ? ['not'] : [],
    );
    const doing =
        goesOn && at(action, 1).verb
            ? say(inflect(action.slice(1), 'ing'))
            : [...manner, say(inflect(action, 'ing'))].join(' ');
    return { deed: say(deed), 'deed.ing': doing };
}

/** A particular someone, unlike "people" or "every parent". */
function isCharacter(noun: NounPhrase): boolean {
    const isGeneral =
        hasWord(noun.determiner, 'every', 'no', 'any', 'all', 'some', 'most', 'many') ||
        (noun.determiner.length === 0 && noun.head.isPlural && first(noun.core).tag !== 'num');
    return isAnimate(noun) && !isGeneral;
}

/** A thing that behaves like a person: "my printer hates me". */
function isActingObject({ actor, predicate }: Clause): boolean {
    const action = first(predicate).tag === 'be' ? actionOf(predicate) : fromMainVerb(predicate);
    const isWilful =
        WILFUL.test(first(action).meaning ?? '') || MINDFUL.test(first(action).verb?.base ?? '');
    return (
        actor !== null &&
        actor.determiner.length > 0 &&
        isOneOf(actor, PHYSICAL_KINDS, ['software']) &&
        isWilful
    );
}

function castSubject(clause: Clause): Casting | null {
    const { actor, subject } = clause;
    if (first(subject).sense?.cast === 'unseen') return SOMEONE;
    const isAlone = !hasWord(subject, 'and') && !isSpeakers(clause);
    return actor && isAlone && (isCharacter(actor) || isActingObject(clause))
        ? castAs(actor)
        : null;
}

/** The clause's subject with its deed, or else the first other character in the phrase. */
export function findCast(phrase: Phrase, clause: Clause | null): Casting {
    const subject = clause && castSubject(clause);
    if (subject) return { ...subject, slots: { ...subject.slots, ...deedSlots(clause) } };
    const other = nounPhrasesIn(phrase).find((noun) => {
        const lead = at(phrase, noun.start - 1);
        const isRole =
            lead.tag === 'be' || isWord(lead, 'as', 'like', 'of') || lead.verb?.base === 'become';
        const isKnown = clause
            ? noun.determiner.length > 0 || isCue(noun.head, 'kin')
            : hasWord(noun.determiner, 'my', 'our');
        return isCharacter(noun) && noun.head.sense?.isListed && isKnown && !isRole;
    });
    return other ? castAs(other) : NOBODY;
}
