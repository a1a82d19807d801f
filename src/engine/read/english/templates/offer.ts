import { HANDHELD_KINDS, VENUE_KINDS, type Form, type ObjectKind } from '../../../brief';
import { PLAIN_FORMS, type Draft } from '../forms/draft';
import { withItsArticle } from '../forms/review';
import { isOnSale, offerOf } from '../forms/thing';
import type { Idea } from '../idea';
import { headOf } from '../slots/thing';
import { actionOf, isPast, isSpeakers } from '../syntax/clause';
import {
    isAnimate,
    isOneOf,
    isSubstantial,
    nounPhraseAt,
    nounPhrasesIn,
    type NounPhrase,
} from '../syntax/nounPhrase';
import {
    at,
    first,
    hasCue,
    hasWord,
    inGroup,
    isCue,
    isVerb,
    isWord,
    say,
    type Lex,
    type Phrase,
} from '../words/token';

export const UNMARKED: Form[] = [...PLAIN_FORMS, 'question'];
export const WARES: ObjectKind[] = [
    ...HANDHELD_KINDS,
    'appliance',
    'furniture',
    'vehicle',
    'software',
    'service',
    'class',
];

/** The noun of one of these kinds that the idea points at, or else the first thought's first. */
export function findOffered(
    { main, opening }: Idea,
    kinds: readonly ObjectKind[],
): NounPhrase | undefined {
    const nouns = nounPhrasesIn(opening).filter(
        (noun) =>
            isSubstantial(noun) &&
            isOneOf(noun, kinds) &&
            !hasWord(noun.determiner, 'every', 'your'),
    );
    return (
        nouns.find(
            (noun) =>
                hasWord(noun.determiner, 'this', 'these', 'our') ||
                at(opening, noun.start - 1).verb?.base === 'sell',
        ) ??
        nouns.find(
            (noun) =>
                main.includes(noun.head) &&
                (noun.head.sense?.isListed || isCue(noun.head, 'container', 'venueHead')),
        )
    );
}

/** The same words, as being about the thing that they sell or review. */
export function asOfferOf(idea: Idea, draft: Draft, offer: Draft): Draft {
    const { claim, question } = draft.slots ?? {};
    return {
        ...offer,
        slots: { claim: withItsArticle(idea, claim), question },
        clause: idea.clause,
        isAsked: draft.isAsked,
        traits: draft.traits?.filter((trait) => trait !== 'advice'),
    };
}

/** "Sore back? Cork rollers", "a gift for dads: a key finder": a need, then what meets it. */
function afterNeed(idea: Idea, draft: Draft): Draft | null {
    const { main, rest, isAsked } = idea;
    const isNeed =
        isAsked ||
        !draft.thing ||
        !isOneOf(draft.thing, WARES, VENUE_KINDS, rest[0]?.opener.low === '!' ? [] : ['unknown']) ||
        (isCue(draft.thing.head, 'generic') && draft.thing.kind === 'goods');
    const answer = rest[0]?.tokens ?? [];
    const product = nounPhraseAt(answer, isWord(first(answer), 'try', 'meet') ? 1 : 0);
    if (
        !isNeed ||
        !product ||
        !isSubstantial(product) ||
        !(isOneOf(product, WARES) || first(answer).low === 'our') ||
        rest[0]?.opener.low === ','
    )
        return null;
    return {
        ...offerOf(product, idea),
        premise: answer,
        rest: rest.slice(1),
        details: isAsked ? [] : [main],
        isAsked: false,
        slots: { question: isAsked ? say(main) : undefined },
    };
}

/** What the speaker's work yields: "I teach piano", "we turn sails into bags", "I wrote a thriller". */
function productOf(action: Phrase, lex: Lex): NounPhrase | null {
    const verb = first(action);
    const object = nounPhraseAt(action, 1);
    if (!object || !isSubstantial(object) || isAnimate(object)) return null;
    if (at(action, object.end).low === 'into') return nounPhraseAt(action, object.end + 1);
    if (isWord(verb, 'teach', 'tutor', 'coach'))
        return nounPhraseAt([...lex('my'), ...object.core, ...lex('lessons')]);
    if (isWord(verb, 'wrote', 'written', 'published', 'self-published'))
        return object.kind === 'software' ? object : { ...object, kind: 'paper' };
    if (!isVerb(verb, 'base')) return null;
    if (verb.low === 'sell') return object;
    const trade = verb.meaning === 'fixes' ? 'repair' : verb.meaning === 'cleans' ? 'cleaning' : '';
    if (!trade) return verb.meaning === 'makes' ? object : null;
    const served = headOf(object).map((token) =>
        token.isPlural && !token.isName ? { ...token, text: token.singular } : token,
    );
    return nounPhraseAt([...lex('the'), ...served, ...lex(`the ${trade} service`).slice(1)]);
}

function fromMaker(idea: Idea, draft: Draft): Draft | null {
    const { clause, lex } = idea;
    if (!clause || !isSpeakers(clause) || hasWord(idea.main, 'this', 'these')) return null;
    const product = productOf(actionOf(clause.predicate), lex);
    return product && { ...asOfferOf(idea, draft, offerOf(product, idea)), traits: ['owner'] };
}

/** Whatever "my …" does or is, at a price, or whatever is launched, is the product, listed or not. */
function ownSubject(idea: Idea): NounPhrase | undefined {
    const actor = idea.clause?.actor;
    if (!idea.clause || !actor || isAnimate(actor)) return undefined;
    const isOffered =
        inGroup(idea.clause.finite, 'launches') ||
        (hasWord(actor.determiner, 'my', 'our') &&
            (isOnSale(idea) || (!isPast(idea.clause) && isOneOf(actor, ['abstract', 'unknown']))));
    return isOffered ? actor : undefined;
}

/** "Pasta night, $30 a head" is sold by the seat, and a shop with no verdict is being shown off. */
function fromOccasion(idea: Idea, { form, thing }: Draft): Draft | null {
    const lead = idea.clause ? null : nounPhraseAt(idea.main);
    if (!lead) return null;
    if (form === 'review' && thing && isOnSale(idea) && isOneOf(thing, VENUE_KINDS))
        return { ...offerOf(thing, idea), traits: ['owner'] };
    if (form === 'routine' && isOnSale(idea) && !hasCue(idea.main, 'routine'))
        return offerOf({ ...lead, kind: 'class' }, idea);
    return form === 'review' && thing?.end === idea.opening.length ? offerOf(thing, idea) : null;
}

export function asProduct(idea: Idea, draft: Draft): Draft | null {
    const answer = UNMARKED.includes(draft.form)
        ? (afterNeed(idea, draft) ?? fromMaker(idea, draft))
        : fromOccasion(idea, draft);
    if (answer) return answer;
    const isSettled =
        draft.form === 'thing' && draft.thing && isOneOf(draft.thing, WARES, ['unknown']);
    const product =
        UNMARKED.includes(draft.form) && !isSettled
            ? (findOffered(idea, WARES) ?? ownSubject(idea))
            : undefined;
    const isInPassing =
        product?.determiner.length === 0 &&
        product.head !== draft.thing?.head &&
        !hasWord(idea.main, 'sell', 'selling');
    if (!product || isInPassing || draft.traits?.includes('owner')) return null;
    return asOfferOf(idea, draft, offerOf(product, idea));
}
