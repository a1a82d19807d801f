import {
    HANDHELD_KINDS,
    PHYSICAL_KINDS,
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
    hasWord,
    isCue,
    isTag,
    isWord,
    say,
    skip,
    type Phrase,
} from './words/token';

const MOST_PROPS = 8;
const STAND_INS: ObjectKind[] = ['gadget', 'goods', 'toy', 'tool', 'vehicle', 'shoes', 'scent'];
const FOODS: ObjectKind[] = ['dish', 'snack', 'produce', 'drink', 'plant'];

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

/** The things that a text says are there, its subject first. */
function objectsIn(phrase: Phrase, thing: NounPhrase | null): NounPhrase[] {
    const present = nounPhrasesIn(phrase).filter((noun) => {
        const lead = at(phrase, noun.start - 1);
        const isPlaceName = noun.head.isName && noun.head.text === capitalise(noun.head.low);
        return (
            isSubstantial(noun) &&
            !isPlaceName &&
            !(noun.head.isPlural && isCue(noun.head, 'reasons', 'routine')) &&
            noun.head.cues.terms !== 2 &&
            !isWord(lead, 'without', 'like', 'per') &&
            !(lead.low === 'for' && noun.kind === 'dish') &&
            lead.tag !== 'price'
        );
    });
    return (thing ? [thing, ...present] : present)
        .map(objectIn)
        .filter(
            (noun) =>
                (noun.core.length > 1 && !hasWord(noun.determiner, 'the')) ||
                !isCue(noun.head, 'terms', 'generic'),
        );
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
    for (const noun of objectsIn(phrase, thing)) {
        const word = say(headOf(noun));
        // A product's parts and ingredients come with it.
        const isPart =
            isProduct &&
            noun !== thing &&
            (isOneOf(noun, FOODS, ['unknown', 'appliance']) ||
                isCue(noun.head, 'material', 'feature', 'mass'));
        if (!isProp(noun, phrase) || isPart || props.has(word)) continue;
        const label = skip(
            labelOf(noun),
            (token) =>
                token !== noun.head && isCue(token, 'superlative', 'praise', 'drawback', 'opinion'),
        );
        props.set(word, { name: label[0]?.isName ? say(label) : capitalise(say(label)), word });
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
