import { HANDHELD_KINDS, type OwnProp } from '../../brief';
import { headOf, labelOf } from './slots/thing';
import { isOneOf, isSubstantial, nounPhrasesIn, type NounPhrase } from './syntax/nounPhrase';
import { at, capitalise, isCue, isWord, say, skip, type Phrase } from './words/token';

const MOST_PROPS = 6;

/** The objects that a text names and that could be carried to a shoot. */
export function findProps(phrase: Phrase, thing: NounPhrase | null): OwnProp[] {
    const present = nounPhrasesIn(phrase).filter((noun) => {
        const lead = at(phrase, noun.start - 1);
        const isBare = noun.tokens.length === 1;
        if (isBare && isCue(noun.head, 'terms', 'generic')) return false;
        return (
            isSubstantial(noun) && !isWord(lead, 'without', 'like', 'per') && lead.tag !== 'price'
        );
    });
    const props = new Map<string, OwnProp>();
    for (const noun of thing ? [thing, ...present] : present) {
        const word = say(headOf(noun));
        const isPlaceName =
            noun.head.isName && noun !== thing && noun.head.text === capitalise(noun.head.low);
        if (!isOneOf(noun, HANDHELD_KINDS) || isPlaceName || props.has(word)) continue;
        const label = skip(
            labelOf(noun),
            (token) =>
                token !== noun.head && isCue(token, 'superlative', 'praise', 'drawback', 'opinion'),
        );
        props.set(word, { name: label[0]?.isName ? say(label) : capitalise(say(label)), word });
    }
    return [...props.values()].slice(0, MOST_PROPS);
}
