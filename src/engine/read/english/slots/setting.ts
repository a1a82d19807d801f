import { VENUE_KINDS, type BriefSlots } from '../../../brief';
import { readClause } from '../syntax/clause';
import { isOneOf, isSubstantial, nounPhrasesIn, type NounPhrase } from '../syntax/nounPhrase';
import {
    at,
    capitalise,
    first,
    hasTag,
    hasWord,
    inGroup,
    isCue,
    isTag,
    isWord,
    say,
    skip,
    trim,
    until,
    type Phrase,
    type Token,
} from '../words/token';
import { labelOf, thingSlots } from './thing';

const LONGEST_ASIDE = 48;

function isBusinessName(noun: NounPhrase, lead: string): boolean {
    const isNamed =
        noun.head.isName && !noun.core.some((token) => isCue(token, 'day', 'time', 'celebration'));
    return isNamed && (isOneOf(noun, VENUE_KINDS) || (lead === 'at' && noun.kind !== 'software'));
}

function isOnline({ core }: NounPhrase): boolean {
    return core.some((token) => token.low === 'online' || token.sense?.kind === 'software');
}

function locationOf(noun: NounPhrase): string {
    const label = labelOf(noun);
    const name = say(skip(label, (token) => token.tag === 'adj' && !token.isName));
    if (name === 'room' && hasTag(noun.determiner, 'poss')) return 'Bedroom';
    return capitalise(name === 'place' || name === 'spot' ? say(label.slice(-2)) : name);
}

/** "The bus" and "on a bus" are somewhere. Buses in general are not. */
function isParticular({ head, determiner }: NounPhrase, lead: Token): boolean {
    const isPlaced = determiner.length > 0 && isWord(lead, 'on', 'in');
    return (
        !head.isPlural &&
        (isPlaced || lead.low === 'at' || hasWord(determiner, 'the', 'my', 'your', 'our'))
    );
}

function placeImpliedBy(noun: NounPhrase, lead: Token): string | undefined {
    const { head, kind } = noun;
    const isVenue = isOneOf(noun, VENUE_KINDS, ['room']) && !isCue(head, 'dwelling');
    if (!(head.place || isVenue) || head.isName || isOnline(noun) || !isSubstantial(noun))
        return undefined;
    if (isWord(lead, 'without', 'like', 'than', 'as', 'for', 'vs')) return undefined;
    if (kind === 'furniture' && head.nounLength === 1)
        return isWord(lead, 'in', 'on', 'at', 'under') ? head.place : undefined;
    if (!isVenue && kind !== 'vehicle' && kind !== 'abstract') return head.place;
    return isParticular(noun, lead) && !isWord(lead, 'from', 'into')
        ? (head.place ?? locationOf(noun))
        : undefined;
}

/** "On the bus", "reseal a bathtub", "leaving the gym", if the first thought says so. */
function impliedLocation(phrase: Phrase): string | undefined {
    const thought = until(phrase, (token) => token.tag === 'mark' || token.low === 'that');
    return nounPhrasesIn(thought)
        .map((noun) => placeImpliedBy(noun, at(thought, noun.start - 1)))
        .find(Boolean);
}

/** Nobody is at "art school" in general, or at a castle that they only want. */
function isSetting(thing: NounPhrase, phrase: Phrase): boolean {
    const lead = at(phrase, phrase.indexOf(first(thing.tokens)) - 1);
    const isWished =
        inGroup(lead, 'wantsTo') &&
        lead.verb?.base !== 'have' &&
        inGroup(lead, 'states') &&
        hasWord(thing.determiner, 'a', 'an');
    return (
        isOneOf(thing, VENUE_KINDS, ['room']) &&
        !thing.head.isPlural &&
        !thing.isUncounted &&
        !isWished
    );
}

/** Where it happens, where it could be filmed, and the business that it names. */
export function placeSlots(phrase: Phrase, thing: NounPhrase | null): BriefSlots {
    const slots: BriefSlots = {};
    if (thing && isSetting(thing, phrase)) {
        if (!isOnline(thing) && (!isCue(thing.head, 'dwelling') || thing.kind !== 'room'))
            slots.location = locationOf(thing);
        if (thing.kind !== 'room') slots.venue = thingSlots(thing)['thing.the'];
    }
    for (const noun of nounPhrasesIn(phrase)) {
        const lead = at(phrase, noun.start - 1);
        const isBusiness = isBusinessName(noun, lead.low) && isWord(lead, 'at', 'from');
        if (isBusiness) slots.venue ??= say(noun.tokens);
        const isSomewhere =
            isOneOf(noun, VENUE_KINDS, ['room']) &&
            !noun.head.isPlural &&
            (noun.determiner.length > 0 || lead.low === 'at');
        const isOuting =
            lead.tag === 'to' &&
            isSomewhere &&
            phrase
                .slice(0, noun.start)
                .some((token) => ['go', 'take', 'come'].includes(token.verb?.base ?? ''));
        if (isOuting && !isCue(noun.head, 'dwelling')) slots.location ??= locationOf(noun);
        const isInside =
            isWord(lead, 'at', 'in', 'inside') ||
            (lead.low === 'on' && /balcony|porch|patio|beach|terrace|farm/.test(noun.head.low));
        if (!isInside || !(isBusiness || isSomewhere)) continue;
        if (!isCue(noun.head, 'dwelling')) slots.location ??= locationOf(noun);
        if (hasWord(noun.determiner, 'our') && noun.kind !== 'room')
            slots.venue ??= say(noun.tokens);
    }
    slots.location ??= impliedLocation(phrase);
    return slots;
}

function asideFrom(phrase: Phrase, start: number): Phrase {
    const words = trim(
        until(
            phrase.slice(start),
            (token, index) => index > 0 && isTag(token, 'mark', 'sub', 'price'),
        ),
    );
    return say(words).length > LONGEST_ASIDE ? [] : words;
}

export function findAudience(phrase: Phrase): string | undefined {
    const noun = nounPhrasesIn(phrase).find(
        ({ start, kind, head, determiner }) =>
            isWord(at(phrase, start - 1), 'for') &&
            kind === 'person' &&
            head.isPlural &&
            determiner.length === 0,
    );
    if (!noun) return undefined;
    const isNarrowed =
        isWord(at(phrase, noun.end), 'who', 'with', 'that', 'over', 'under', 'without') ||
        noun.head.low === 'people';
    return say(isNarrowed ? asideFrom(phrase, noun.start) : noun.tokens) || undefined;
}

export function findCondition(phrase: Phrase): string | undefined {
    const start = phrase.findIndex(
        (token, index) =>
            token.low === 'if' &&
            isWord(at(phrase, index + 1), 'you', 'your') &&
            (hasWord(phrase, 'vs') || !isTag(at(phrase, index - 1), 'verb', 'wh', 'adv', 'prep')),
    );
    const condition = start < 0 ? [] : asideFrom(phrase, start);
    const isWhole = condition.length < phrase.length && readClause(condition.slice(1)) !== null;
    return isWhole ? say(condition) : undefined;
}
