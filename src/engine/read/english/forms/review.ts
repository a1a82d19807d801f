import { PHYSICAL_KINDS, VENUE_KINDS } from '../../../brief';
import { kindOfFact } from '../facts';
import type { Idea } from '../idea';
import { isCompany } from '../slots/qualifier';
import { findSpan } from '../slots/span';
import { lacksArticle } from '../slots/thing';
import { actionOf, isSpeakers } from '../syntax/clause';
import { isFood } from '../syntax/nounKind';
import {
    isOneOf,
    isSubstantial,
    nounPhraseAt,
    nounPhrasesIn,
    type NounPhrase,
} from '../syntax/nounPhrase';
import {
    at,
    findCue,
    first,
    hasCue,
    hasTag,
    hasWord,
    inGroup,
    isCue,
    isTag,
    isWord,
    say,
    skip,
    until,
    type Phrase,
} from '../words/token';
import type { Draft } from './draft';
import { isQuestion } from './question';
import { isAgenda } from './routine';

const VISIT_WORDS = ['tour', 'visit', 'trip', 'experience', 'strategy', 'guide', 'run'];

/** The noun phrase that a word such as "review" or "makeover" is about, on either side of it. */
export function besideLabel(
    phrase: Phrase,
    label: { start: number; end: number },
): NounPhrase | null {
    if (
        /^(?:\w+ of|(?:opinion|take|thoughts|verdict) on)$/.test(
            say(phrase.slice(label.end - 1, label.end + 1)),
        )
    )
        return nounPhraseAt(phrase, label.end + 1);
    const before = nounPhraseAt(
        phrase.slice(0, label.start).filter((token) => !isCue(token, 'opinion')),
    );
    const after = nounPhraseAt(
        skip(phrase.slice(label.end), (token) => isWord(token, 'on', 'for', 'at', 'with')),
    );
    return before && isSubstantial(before) ? before : after;
}

function questioned({ main, template }: Idea): NounPhrase | null {
    const isWeighed =
        isQuestion(main) &&
        first(main).tag !== 'wh' &&
        (hasCue(main, 'verdict') || (template === 'store-review' && hasWord(main, 'fun')));
    return isWeighed
        ? nounPhraseAt(
              until(
                  main,
                  (token, index) =>
                      token.cues.verdict !== undefined ||
                      (index > 1 && token.low === 'fun' && at(main, index + 1).tag !== 'noun'),
              ),
              1,
          )
        : null;
}

function labelled({ main, clause, hint, rest }: Idea): NounPhrase | null {
    const label = findCue(main, 'review');
    if (
        clause ||
        isTag(first(main), 'wh', 'verb') ||
        (label &&
            (at(main, label.start).nounLength > 1 || at(main, label.start - 1).tag === 'prep'))
    )
        return null;
    if (label)
        return at(main, label.start).low === 'haul'
            ? nounPhraseAt(main.slice(0, label.end))
            : besideLabel(main, label);
    const isJudged =
        hint === 'review' || rest.some(({ tokens }) => hasCue(tokens, 'review', 'verdict'));
    return isJudged ? nounPhraseAt(main) : null;
}

function tried({ main, clause, template }: Idea): NounPhrase | null {
    const action = clause ? (isSpeakers(clause) ? actionOf(clause.predicate) : []) : main;
    const verb = first(action);
    const place = nounPhraseAt(action, 2);
    const isNotable = place !== null && isOneOf(place, VENUE_KINDS) && place.core.length > 1;
    const isVisit =
        verb.verb?.base === 'go'
            ? isNotable && !hasWord(action, 'wrong')
            : ['eat', 'stay', 'sleep', 'dine'].includes(verb.verb?.base ?? '') &&
              isWord(at(action, 1), 'at', 'in') &&
              place !== null &&
              isOneOf(place, VENUE_KINDS, ['unknown'], template === 'store-review' ? ['room'] : []);
    if (
        verb.tag !== 'verb' ||
        !(
            inGroup(verb, 'reviews') ||
            isVisit ||
            (verb.verb?.base === 'check' && at(action, 1).low === 'out')
        ) ||
        findSpan(action, 'for')
    )
        return null;
    const thing = nounPhraseAt(action, isVisit || isWord(at(action, 1), 'out') ? 2 : 1);
    const isKin = thing?.kind === 'person' && thing.head.sense?.cast !== 'stranger';
    return thing && !isKin && thing.kind !== 'skill' ? thing : null;
}

/** Somebody else's place, or a product "after six months". */
function visitedOrUsed(idea: Idea): NounPhrase | null {
    const { main, clause, opening, rest, template } = idea;
    // In a story, a place is only the setting.
    if (template === 'twist-drama') return null;
    const isPointedOut =
        isWord(first(main), 'this', 'that', 'new', 'local') ||
        (first(main).low === 'the' &&
            clause?.finite.tag === 'be' &&
            hasCue(main, 'praise', 'drawback', 'against'));
    const visit = /^(?:my )?first time (?:at|in|trying) /.test(say(main.slice(0, 5)))
        ? main.findIndex((token) => token.low === 'time') + 2
        : 0;
    const thing = clause && !isPointedOut ? null : nounPhraseAt(main, visit);
    if (!thing || isAgenda(idea) || at(main, thing.end).cues.routine === 2) return null;
    if (
        isOneOf(thing, PHYSICAL_KINDS) &&
        !isOneOf(thing, ['body', 'room', 'plant']) &&
        findSpan(main, 'after')
    )
        return thing;
    // "Castles" is a subject, and no castle in particular.
    if (thing.head.isPlural && thing.end === opening.length && template !== 'store-review')
        return null;
    const isOwn =
        hasWord(opening, 'our', 'we', 'us') ||
        (hasWord(thing.determiner, 'my') &&
            !hasCue(thing.core, 'praise') &&
            !hasWord(thing.core, 'local'));
    const isCriticised =
        (template ?? 'store-review') === 'store-review' &&
        rest.some(({ tokens }) => kindOfFact(tokens, true) === 'drawback');
    const isRanked =
        /^(?:best|worst|cheapest|top-rated)/.test(first(thing.core).low) &&
        isWord(at(main, thing.end), 'in', 'near');
    return (isOneOf(thing, VENUE_KINDS) || isCriticised || isRanked) && !isOwn ? thing : null;
}

/** A ticket stands for the place that it opens, and a tradesperson for their trade. */
export function reviewedIn(noun: NounPhrase): NounPhrase {
    const isOfPlace = isCue(noun.head, 'admission') || isWord(noun.head, ...VISIT_WORDS);
    const place = isOfPlace ? nounPhraseAt(noun.tokens.slice(0, -1)) : null;
    if (place && isOneOf(place, VENUE_KINDS)) return place;
    const sellsFood =
        isWord(noun.head, 'stand', 'stall', 'cart', 'kiosk', 'window', 'hatch') &&
        noun.core.some(isFood);
    if (sellsFood || ['takeaway', 'takeout'].includes(noun.head.singular))
        return { ...noun, kind: 'eatery' };
    if (
        noun.head.singular === 'studio' ||
        (noun.head.nounLength === 1 && noun.head.singular === 'pool')
    )
        return { ...noun, kind: 'outing' };
    if (isWord(noun.head, 'haul', 'sale')) return { ...noun, kind: 'shop' };
    if (noun.kind === 'body' && first(noun.core).isName) return { ...noun, kind: 'unknown' };
    if (noun.head.low === 'tasting') return { ...noun, kind: 'outing' };
    if (noun.kind !== 'person') return noun;
    return {
        ...noun,
        kind: /barber|hairdresser|stylist/.test(noun.head.low) ? 'salon' : 'service',
    };
}

/** "With my sister": whoever the reviewer brought along. */
export function companyIn({ main }: Idea): NounPhrase | null {
    const found = nounPhrasesIn(main).find(
        (noun) =>
            isCompany(noun) &&
            hasWord(noun.determiner, 'my', 'our') &&
            isWord(at(main, noun.start - 1), 'with', 'took', 'taking', 'brought'),
    );
    return found ?? null;
}

/** "Taste test" names the kind of video, and is no fact about the thing. */
function isLabel(phrase: Phrase): boolean {
    return hasCue(phrase, 'review') && !hasTag(phrase, 'num', 'price', 'prep', 'pron', 'be');
}

/** A headline leaves out its article: "corner deli makes its own bread". */
export function withItsArticle(
    { main, clause }: Idea,
    claim: string | undefined,
): string | undefined {
    const actor = clause?.actor;
    const isBare = actor?.start === 0 && lacksArticle(actor) && !first(main).isName;
    return claim && isBare ? `the ${claim}` : claim;
}

export function readReview(idea: Idea): Draft | null {
    const asked = questioned(idea);
    const found = asked ?? labelled(idea) ?? tried(idea) ?? visitedOrUsed(idea);
    if (asked?.kind === 'abstract' && idea.template !== 'store-review') return null;
    if (!found || !isSubstantial(found) || idea.twist.length > 0) return null;
    return {
        form: 'review',
        thing: reviewedIn(found),
        cast: companyIn(idea),
        rest: idea.rest.filter(({ tokens }) => !isLabel(tokens)),
        clause: idea.clause,
        isAsked: asked !== null,
        slots: {
            question: asked ? say(idea.main) : undefined,
            claim: idea.clause ? say(idea.main) : undefined,
        },
    };
}
