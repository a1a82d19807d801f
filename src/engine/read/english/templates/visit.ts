import { VENUE_KINDS, type ObjectKind } from '../../../brief';
import { kindOfFact } from '../facts';
import type { Draft } from '../forms/draft';
import { companyIn, reviewedIn } from '../forms/review';
import type { Idea } from '../idea';
import { isOccupation } from '../slots/role';
import { readClause } from '../syntax/clause';
import {
    isAnimate,
    isOneOf,
    isSubstantial,
    nounPhraseAt,
    nounPhrasesIn,
    type NounPhrase,
} from '../syntax/nounPhrase';
import { at, first, hasCue, hasWord, isCue, isWord, last } from '../words/token';
import { asOfferOf, findOffered, UNMARKED, WARES } from './offer';

/** A name alone, or a trade, stands for its premises: "Rosa's", "my florist". */
function asBusiness({ main, opening }: Idea): NounPhrase | null {
    const lead = nounPhraseAt(main);
    if (!lead || !isSubstantial(lead)) return null;

    if (isWord(lead.head, 'butcher', 'florist', 'tailor', 'cobbler', 'optician'))
        return { ...lead, kind: 'shop' };
    if (
        lead.head.sense?.cast === 'stranger' &&
        !lead.head.isName &&
        isOccupation(lead) &&
        (first(main).low === 'my' || !readClause(main))
    )
        return lead;
    if (!lead.head.isName || lead.kind !== 'unknown') return null;
    const sort = nounPhrasesIn(opening).find((noun) =>
        isOneOf(noun, VENUE_KINDS, ['dish', 'drink', 'bread', 'cake']),
    );
    if (!sort || isOneOf(sort, VENUE_KINDS)) return { ...lead, kind: sort?.kind ?? 'shop' };
    return { ...lead, kind: sort.kind === 'dish' ? 'eatery' : 'cafe' };
}

/** "Our Lakeside weekend: great pool, awful beds". Nobody runs down what they sell. */
function asVerdict({ main, rest }: Idea, draft: Draft): Draft | null {
    const lead = nounPhraseAt(main);
    const isTrip =
        draft.form === 'routine' ||
        hasCue(main, 'journey') ||
        isWord(last(main), 'holiday', 'stay', 'visit');
    const isJudged = rest.some(
        ({ tokens }) =>
            kindOfFact(tokens, true) === 'drawback' ||
            (isTrip && (hasCue(tokens, 'praise') || kindOfFact(tokens, true) === 'price')),
    );
    if (!lead || !isJudged || !['routine', 'service', 'notice', 'thing'].includes(draft.form))
        return null;
    const place = isCue(lead.head, 'stint') ? nounPhraseAt(lead.core.slice(0, -1)) : null;
    const thing = place ?? draft.thing ?? nounPhrasesIn(main).find(isSubstantial) ?? lead;
    const isExperience = place ? !isOneOf(place, VENUE_KINDS) : thing.kind === 'abstract';
    return {
        form: 'review',
        thing: isExperience ? { ...thing, kind: 'outing' } : thing,
        cast: null,
    };
}

export function asVisit(idea: Idea, draft: Draft): Draft | null {
    const verdict = asVerdict(idea, draft);
    if (verdict) return verdict;
    if (draft.form === 'review' && draft.thing?.kind === 'room')
        return { ...draft, thing: { ...draft.thing, kind: 'outing' } };
    const isOwn =
        draft.traits?.includes('owner') ||
        (first(idea.main).low === 'our' &&
            !isWord(at(idea.main, 1), 'town', 'village', 'city', 'local')) ||
        (first(idea.main).low === 'my' &&
            hasCue(idea.main, 'business') &&
            draft.form === 'thing') ||
        idea.fields.facts.some(({ kind }) => kind === 'terms');
    if (isOwn) return null;
    const isTried =
        draft.form === 'service' && !hasWord(idea.opening, 'my', 'we', 'us', 'code', 'dm');
    if (isTried) return { ...draft, form: 'review' };
    if (!UNMARKED.includes(draft.form)) return null;
    const isLead = draft.form === 'thing' || idea.clause?.finite.low === 'paid';
    // A laundrette with a bar, or by a park, is still a laundrette.
    const isPlaced = isWord(at(idea.main, draft.thing?.end ?? -1), 'with', 'by', 'near', 'behind');
    const kinds: ObjectKind[] =
        isPlaced && !draft.thing?.head.isName ? ['unknown', 'abstract', 'fixture'] : [];
    const named = isLead && draft.thing && isOneOf(draft.thing, WARES, kinds) ? draft.thing : null;
    if (named && hasCue(idea.opening, 'terms', 'new') && !hasWord(idea.main, 'at', 'from', 'in'))
        return null;
    const thing =
        named ??
        asBusiness(idea) ??
        findOffered(idea, VENUE_KINDS) ??
        findOffered(idea, WARES) ??
        (draft.form === 'thing' && draft.thing && !isAnimate(draft.thing) ? draft.thing : null);
    return thing
        ? asOfferOf(idea, draft, {
              form: 'review',
              thing: reviewedIn(thing),
              cast: companyIn(idea),
          })
        : null;
}
