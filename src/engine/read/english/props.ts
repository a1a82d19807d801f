import {
    HANDHELD_KINDS,
    PHYSICAL_KINDS,
    VENUE_KINDS,
    type BriefSlots,
    type ObjectKind,
    type OwnProp,
} from '../../brief';
import { headOf, labelOf, thingSlots } from './slots/thing';
import {
    isOneOf,
    isSubstantial,
    nounPhraseAt,
    nounPhrasesIn,
    type NounPhrase,
} from './syntax/nounPhrase';
import {
    at,
    capitalise,
    first,
    hasWord,
    isCue,
    isTag,
    isWord,
    say,
    skip,
    until,
    type Phrase,
} from './words/token';

const MOST_PROPS = 8;
const STAND_INS: ObjectKind[] = ['gadget', 'goods', 'toy', 'tool', 'vehicle', 'shoes', 'scent'];
const FOODS: ObjectKind[] = ['dish', 'snack', 'produce', 'drink', 'plant'];
const JUDGEMENTS =
    'better latest free viral daily hot massive ugly weird stupid famous fancy favourite favorite trusty humble beloved'.split(
        ' ',
    );

/** "Banjo chords" cannot be filmed, but the banjo can. */
function objectIn(noun: NounPhrase): NounPhrase {
    const modifier = at(noun.core, noun.core.indexOf(noun.head) - 1);
    const inner =
        modifier.sense?.isListed &&
        !modifier.isName &&
        !modifier.isInCompound &&
        !isCue(modifier, 'container', 'material')
            ? nounPhraseAt([modifier])
            : null;
    const isStandIn =
        inner &&
        isOneOf(inner, STAND_INS) &&
        !isWord(noun.head, 'number', 'code', 'point', 'points');
    return isStandIn && isOneOf(noun, ['abstract', 'unknown', 'class', 'service', 'skill'])
        ? inner
        : noun;
}

/** "On camera", "screen 3", "waiting tables" and "wrap round the pole" name nothing to fetch. */
function isFigurative(noun: NounPhrase, phrase: Phrase): boolean {
    const { head, tokens } = noun;
    const start = phrase.indexOf(first(tokens));
    const [lead, next] = [at(phrase, start - 1), at(phrase, start + tokens.length)];
    // In "a 2 bed flat", the number describes.
    if (tokens.length > 1)
        return tokens.length === 2 && !head.isPlural && /^[2-9]$/.test(first(tokens).low);
    const isCounted = !head.isPlural && !isCue(head, 'mass');
    const mayBeCommand =
        head.verb?.form === 'base' &&
        lead.tag === 'mark' &&
        !isTag(next, 'mark', 'edge', 'be', 'conj', 'price');
    return (
        (isCounted && (isWord(lead, 'on', 'off', 'by', 'at', 'to') || /^\d$/.test(next.low))) ||
        (mayBeCommand && !isOneOf(noun, FOODS) && next.low !== 'of' && !next.isFinite) ||
        (['wait', 'bus', 'turn'].includes(lead.verb?.base ?? '') && head.singular === 'table')
    );
}

/** The things that a text says are there, its subject first. */
function objectsIn(phrase: Phrase, thing: NounPhrase | null): NounPhrase[] {
    const thought = until(phrase, (token) => token.tag === 'mark');
    // What a time is known by is long gone: "the day we got the keys".
    const dated = phrase.findIndex(
        (token, index) =>
            isCue(token, 'time') &&
            at(phrase, index - 1).low === 'the' &&
            at(phrase, index + 1).tag === 'pron',
    );
    const present = nounPhrasesIn(phrase).filter((noun) => {
        const lead = at(phrase, noun.start - 1);
        const isPlaceName = noun.head.isName && noun.head.text === capitalise(noun.head.low);
        return (
            isSubstantial(noun) &&
            !isPlaceName &&
            !(dated > 0 && noun.start > dated) &&
            !(noun.head.isPlural && isCue(noun.head, 'reasons', 'routine')) &&
            noun.head.cues.terms !== 2 &&
            !isWord(lead, 'without', 'like', 'per') &&
            !(lead.low === 'for' && noun.kind === 'dish') &&
            lead.tag !== 'price'
        );
    });
    return (thing ? [thing, ...present] : present)
        .filter((noun) => !isFigurative(noun, phrase))
        .map((noun) => (noun === thing || noun.start < thought.length ? objectIn(noun) : noun))
        .filter(
            ({ core, determiner, head }) =>
                (core.length > 1 &&
                    at(core, core.length - 2).tag === 'noun' &&
                    !hasWord(determiner, 'the')) ||
                head.nounLength > 1 ||
                !isCue(head, 'terms', 'generic'),
        );
}

/** An oven or a bed is part of the location, unless the video is about it. */
function staysPut(noun: NounPhrase, phrase: Phrase): boolean {
    if (noun.kind === 'appliance') return noun.head.place !== undefined;
    const isSetting =
        isTag(at(phrase, noun.start - 1), 'prep', 'to') &&
        !isWord(at(phrase, noun.start - 1), 'with', 'vs');
    return isOneOf(noun, ['furniture', 'vehicle']) && (isSetting || noun.determiner.length === 0);
}

/** "Pan" for "a very hot pan": the list says what to fetch, not what to think of it. */
function nameOf(noun: NounPhrase): string {
    const words = labelOf(noun);
    const isSized = first(words).tag === 'num' || isWord(first(words), 'half');
    const label = skip(
        isSized && isCue(at(words, 1), 'measure', 'container') && words.length > 2
            ? words.slice(2)
            : words,
        (token) =>
            token !== noun.head &&
            !token.isInCompound &&
            !token.isName &&
            (token.tag === 'adv' ||
                isWord(token, ...JUDGEMENTS) ||
                isCue(token, 'superlative', 'praise', 'drawback', 'opinion', 'merit')),
    );
    return first(label).isName ? say(label) : capitalise(say(label));
}

/** An unlisted noun is taken for an object when it is counted or owned: "a trug", "my theremin". */
function isProp(noun: NounPhrase, phrase: Phrase): boolean {
    if (noun.kind !== 'unknown')
        return isOneOf(noun, HANDHELD_KINDS, ['appliance', 'vehicle', 'furniture']);
    const { head, determiner } = noun;
    const lead = at(phrase, noun.start - 1);
    return (
        (!isTag(lead, 'prep', 'to', 'be') || lead.low === 'with') &&
        determiner.length > 0 &&
        !head.isGlued &&
        !/\d|ing$/.test(head.low) &&
        !head.isName &&
        !head.verb &&
        !head.isCued &&
        !head.place &&
        !head.classes.includes('a')
    );
}

/** The objects that a text names and that a shoot would need. */
export function findProps(phrase: Phrase, thing: NounPhrase | null, isOffer: boolean): OwnProp[] {
    const props = new Map<string, OwnProp>();
    const isProduct = isOffer && thing !== null && isOneOf(thing, PHYSICAL_KINDS);
    const isVisited = isOffer && thing !== null && isOneOf(thing, VENUE_KINDS);
    for (const noun of objectsIn(phrase, thing)) {
        const word = say(headOf(noun));
        // A product's parts and ingredients come with it.
        const isPart =
            isProduct &&
            noun !== thing &&
            (isOneOf(noun, FOODS, ['unknown', 'appliance']) ||
                isCue(noun.head, 'material', 'feature', 'mass'));
        // A restaurant has its own bowls.
        const isTheirs = isVisited && !isOneOf(noun, FOODS, ['bread', 'cake', 'clothing', 'shoes']);
        const isThere =
            noun.head !== thing?.head && !thing?.core.includes(noun.head) && staysPut(noun, phrase);
        if (!isProp(noun, phrase) || isPart || isTheirs || isThere || props.has(word)) continue;
        props.set(word, { name: nameOf(noun), word });
    }
    return [...props.values()].slice(0, MOST_PROPS);
}

/** The object most worth pointing a camera at: one to hold, or else one to stand beside. */
export function objectSlots(phrase: Phrase, thing: NounPhrase | null): BriefSlots {
    const known = objectsIn(phrase, thing).filter(
        (noun) => noun.head.sense?.isListed || noun === thing,
    );
    const isStanding = (noun: NounPhrase): boolean =>
        isOneOf(noun, ['appliance', 'furniture', 'fixture', 'vehicle']);
    const object =
        known.find(
            (noun) => isOneOf(noun, HANDHELD_KINDS) || (noun === thing && isStanding(noun)),
        ) ?? known.find(isStanding);
    if (!object) return {};
    const yours = thingSlots(object)['thing.you'];
    return {
        object: thingSlots({ ...object, determiner: [] })['thing.you']?.replace(/^the /, ''),
        'object.you': yours,
    };
}
