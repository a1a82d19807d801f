import { HANDHELD_KINDS, VENUE_KINDS } from '../../../brief';
import { isDated, kindOfFact } from '../facts';
import type { Idea } from '../idea';
import { keepsAngle } from '../slots/qualifier';
import { actionOf, isPast, isSpeakers } from '../syntax/clause';
import {
    isAnimate,
    isOneOf,
    isSubstantial,
    nounPhraseAt,
    type NounPhrase,
} from '../syntax/nounPhrase';
import {
    at,
    first,
    hasCue,
    hasTag,
    hasWord,
    inGroup,
    isCue,
    isWord,
    say,
    skip,
    type Phrase,
} from '../words/token';
import type { Draft } from './draft';

export function isOnSale({ opening, rest }: Idea): boolean {
    return (
        (isDated(opening) && hasTag(opening, 'num')) ||
        hasWord(opening, 'sale') ||
        hasTag(opening, 'price') ||
        rest.some(
            ({ tokens }) =>
                kindOfFact(tokens, true) === 'terms' || kindOfFact(tokens, true) === 'price',
        )
    );
}

export function offerOf(named: NounPhrase, idea: Idea): Draft {
    const isPremises = named.head.singular === 'studio' && idea.template === 'product-seeding';
    const noun: NounPhrase = isPremises ? { ...named, kind: 'service' } : named;
    const isTrade = noun.kind === 'person' && isOnSale(idea);
    const isLesson = noun.head.singular === 'workshop' && (isOnSale(idea) || isDated(idea.opening));
    const isMobile =
        noun.kind === 'vehicle' && noun.core.some((token) => token.sense?.kind === 'service');
    const thing: NounPhrase =
        isTrade || isLesson || isMobile ? { ...noun, kind: isLesson ? 'class' : 'service' } : noun;
    const isService =
        isOneOf(thing, ['service', 'class']) ||
        (isOnSale(idea) &&
            (thing.kind === 'skill' ||
                (thing.kind === 'abstract' &&
                    (thing.head.verb?.form === 'ing' || idea.template === 'product-seeding'))));
    return {
        form: isService ? 'service' : 'thing',
        thing,
        cast: isAnimate(thing) && hasWord(thing.determiner, 'my', 'our') ? thing : null,
    };
}

/** "Selling oak stools", "taking birthday cake orders". */
function waresIn(words: Phrase): NounPhrase | null {
    if (first(words).low === 'selling') return nounPhraseAt(words, 1);
    const orders =
        first(words).low === 'taking'
            ? words.findIndex((token) => isWord(token, 'orders', 'preorders', 'pre-orders'))
            : -1;
    if (orders < 0) return null;
    return orders === 1 ? nounPhraseAt(words, 3) : nounPhraseAt(words.slice(1, orders));
}

/** "Our mug keeps tea hot", "we sell oak shelves": a sentence whose point is the product. */
export function readPitch(idea: Idea): Draft | null {
    const { clause, main } = idea;
    if (idea.template === 'twist-drama' && !hasTag(idea.opening, 'price')) return null;
    if (!clause) {
        const wares = waresIn(skip(main, (token) => token.low === 'now'));
        return wares && isOneOf(wares, HANDHELD_KINDS)
            ? { ...offerOf(wares, idea), traits: ['owner'] }
            : null;
    }
    const action = actionOf(clause.predicate);
    const isOurShop =
        isWord(first(main), 'our', 'my') &&
        !hasWord(main, 'local', 'favorite', 'favourite') &&
        clause.actor !== null &&
        isOneOf(clause.actor, VENUE_KINDS);
    const sells =
        (isSpeakers(clause) || isOurShop) &&
        inGroup(first(action), 'offers') &&
        (isOurShop ||
            first(main).low === 'we' ||
            hasWord(main, 'now') ||
            isOnSale(idea) ||
            hasCue(main, 'new') ||
            isWord(first(action), 'sell', 'offer')) &&
        (!isPast(clause) || hasCue(action.slice(0, 1), 'new'));
    const isOwn =
        isWord(first(main), 'our') ||
        (isWord(first(main), 'my', 'new') &&
            isOnSale(idea) &&
            (idea.rest.length > 0 || keepsAngle(idea) || !isDated(main)));
    const isBack =
        clause.finite.tag === 'be' &&
        at(clause.predicate, 1).low === 'back' &&
        clause.actor?.kind !== 'unknown';
    const isShown =
        isBack ||
        (isOwn && (!isPast(clause) || inGroup(first(action), 'offers'))) ||
        (isWord(first(main), 'this', 'these') &&
            (!isPast(clause) || hasCue(main, 'praise') || first(action).meaning === 'fixes')) ||
        (isWord(first(action), 'saved', 'changed') &&
            at(action, 1).low === 'my' &&
            clause.actor?.kind !== 'unknown');
    const isUrged =
        isWord(first(main), 'you', 'everyone') &&
        first(action).verb?.base === 'need' &&
        isWord(at(action, 1), 'this', 'these', 'our');
    const noun = sells || isUrged ? nounPhraseAt(action, 1) : isShown ? clause.actor : null;
    if (!noun || isOneOf(noun, ['skill', 'person', 'pet', 'abstract'])) return null;
    return { ...offerOf(noun, idea), slots: { claim: say(main) }, traits: sells ? ['owner'] : [] };
}

/** What follows the thing's name, as a fact: "that folds flat" gives "it folds flat". */
function detailOf(after: Phrase, { head }: NounPhrase, { lex }: Idea): Phrase | null {
    if (
        isWord(first(after), 'that', 'which') &&
        after.slice(1, 3).some((token) => token.isFinite) &&
        at(after, 1).tag !== 'pron'
    ) {
        return [...lex(head.isPlural ? 'they' : 'it'), ...after.slice(1)];
    }
    if (first(after).low === 'with' && at(after, 1).low === 'no') return after.slice(1);
    const isFeature =
        first(after).tag === 'verb' ||
        (isWord(first(after), 'with') && !hasTag(after, 'poss', 'pron'));
    return (isFeature && after.length > 1) ||
        (isDated(after.slice(0, 3)) && !isWord(first(after), 'for'))
        ? after
        : null;
}

/** A noun phrase, with whatever is said about it. */
export function readThing(idea: Idea): Draft | null {
    const lead = nounPhraseAt(idea.main);
    // "A tour of my shed" and "a nature documentary about my desk" name the kind of video first.
    const isGenre =
        lead !== null &&
        isCue(lead.head, 'genre') &&
        isWord(at(idea.main, lead.end), 'of', 'about') &&
        (lead.core.length === 1 || at(idea.main, lead.end + 1).tag === 'poss');
    const isPraised = isCue(first(idea.main), 'praise') && at(idea.main, 1).low === 'with';
    const start = isGenre
        ? lead.end + 1
        : isPraised
          ? 2
          : Number(first(idea.main).low === 'inside');
    const noun = nounPhraseAt(idea.main, start);
    if (!noun || idea.clause || first(idea.main).low === 'dear') return null;
    if (idea.hint === 'fact' || (!isSubstantial(noun) && idea.main.length > 1)) return null;
    // In "Nova, our new desk lamp", the second part says what the name is.
    const apposition =
        noun.head.isName && noun.kind === 'unknown'
            ? nounPhraseAt(idea.rest[0]?.tokens ?? [])
            : null;
    const kind = apposition?.determiner.length ? apposition.kind : noun.kind;
    const detail =
        noun.core.length > 1 && !keepsAngle(idea)
            ? detailOf(idea.main.slice(noun.end), noun, idea)
            : null;
    return {
        ...offerOf({ ...noun, kind }, idea),
        ...(detail && { premise: noun.tokens, headline: idea.main, details: [detail] }),
    };
}
