import { HANDHELD_KINDS, isAmong, type ObjectKind } from '../../../brief';
import { at, first, isCue, isWord, type Phrase, type Token } from '../words/token';

export const FOOD_KINDS: ObjectKind[] = ['dish', 'bread', 'cake', 'snack', 'drink'];

export function isFood({ sense }: Token): boolean {
    return isAmong(FOOD_KINDS, sense?.kind);
}

export function kindOfNoun(core: Phrase, head: Token, owner: Token): ObjectKind {
    const served = at(core, core.indexOf(head) - 1);
    if (isCue(head, 'venueHead') && head.nounLength === 1) {
        if (head.low === 'bars' && /produce|snack/.test(served.sense?.kind ?? '')) return 'snack';
        if (isFood(served))
            return served.sense?.kind === 'dish' || head.low === 'bar' ? 'eatery' : 'cafe';
        if (
            (served.isName ||
                isWord(served, 'vegan', 'vegetarian', 'halal', 'kosher') ||
                first(core).sense?.kind === 'dish') &&
            isWord(head, 'place', 'spot', 'joint')
        )
            return 'eatery';
        if (head.low === 'place' && served.sense?.isListed) return 'outing';
    }
    if (isCue(head, 'assortment') && isAmong(HANDHELD_KINDS, served.sense?.kind))
        return served.sense?.kind ?? 'goods';
    if (
        head.singular === 'floor' &&
        /^(?:\d+\w\w|\w+th|first|second|third|top|ground)$/.test(served.low)
    )
        return 'room';
    // A paper frog is no pet, and a knitted carrot is not for eating.
    if (
        isCue(served, 'imitation') &&
        head.nounLength === 1 &&
        ['pet', 'produce', 'vehicle'].includes(head.sense?.kind ?? '')
    )
        return 'toy';
    if (head.isName && served.isName && isWord(head, 'books', 'records', 'flowers')) return 'shop';
    if (head.isName && !served.isName && served.sense?.cast && !head.sense?.isListed)
        return served.sense.kind;
    if (head.isName && core.length === 1 && head.sense?.kind === 'person') return 'person';
    if (head.isName && isFood(head) && owner.low === "'s") return 'eatery';
    if (head.isName)
        return (
            core.findLast((token) => token.isName && token.sense?.isListed)?.sense?.kind ??
            'unknown'
        );
    return head.sense?.kind ?? (head.verb?.form === 'ing' ? 'abstract' : 'unknown');
}
