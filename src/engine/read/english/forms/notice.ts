import { VENUE_KINDS, type Trait } from '../../../brief';
import { hasDayAndHour, isDated } from '../facts';
import type { Idea } from '../idea';
import { findThing } from '../slots/findThing';
import { roleSlots } from '../slots/role';
import { isPast, type Clause } from '../syntax/clause';
import {
    isAnimate,
    isOneOf,
    isSubstantial,
    nounPhraseAt,
    nounPhrasesIn,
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
    isVerb,
    isWord,
    last,
    say,
    type Phrase,
} from '../words/token';
import type { Draft } from './draft';

const CHANGES = 'move open reopen close start change return resume end'.split(' ');
const NEWS: Draft = { form: 'notice', traits: ['notice:closure', 'owner'] };
const OWN_NEWS =
    /^(?:we(?:'re| are) (?:sold out|raising|putting (?:our )?prices up)|(?:our )?prices (?:(?:are )?going|go|will go) up)/;
const BIRTHDAY =
    /^(?:turns|is turning|is) (?:\d+|one|two|three|five|ten)(?: years? old| on| this| next| today| tomorrow|$)/;

function isDiscount(phrase: Phrase): boolean {
    return phrase.some(
        (token, index) =>
            token.low === 'off' &&
            (at(phrase, index - 1).low.endsWith('%') || at(phrase, index - 1).tag === 'price'),
    );
}

/** "The netball club needs a coach, Fridays at 6". */
function seeksHelper({ main, opening }: Idea): boolean {
    const verb = main.findIndex((token) => isWord(token, 'needs', 'seeks', 'seeking'));
    return (
        verb >= 0 &&
        nounPhraseAt(main, verb + 1)?.kind === 'person' &&
        (isDated(opening) || hasWord(opening, 'volunteer', 'experience', 'apply'))
    );
}

/** Whatever is given a day and an hour is an event, unless it is for sale or somebody's own day. */
function isScheduled({ main, opening, template }: Idea): boolean {
    if (template !== null || !hasDayAndHour(opening) || hasWord(opening, 'i', 'me', 'my'))
        return false;
    const lead = nounPhraseAt(main);
    if (!lead || hasCue(main, 'routine')) return false;
    const isGathering =
        lead.core.length > 1 &&
        isCue(lead.head, 'gathering') &&
        !hasCue(lead.core, 'day') &&
        !hasTag(lead.core, 'adj');
    return isGathering || (isSubstantial(lead) && isOneOf(lead, ['abstract', 'unknown']));
}

/** "Drivers wanted for June", unlike "the drivers wanted a break". */
function isWantAd({ actor, predicate }: Clause): boolean {
    return (
        actor !== null &&
        isWord(first(predicate), 'wanted', 'needed') &&
        (predicate.length === 1 ||
            (actor.determiner.length === 0 && at(predicate, 1).tag === 'prep'))
    );
}

/** "Choir starts on June 3". */
function isStarting({ clause, main, template }: Idea): boolean {
    return (
        template === null &&
        !!clause?.actor &&
        isOneOf(clause.actor, ['class', 'skill']) &&
        inGroup(clause.finite, 'launches') &&
        isDated(main)
    );
}

function noticeKind(idea: Idea): Trait | null {
    const { main, opening } = idea;
    const seeksStaff =
        (hasWord(main, 'wanted', 'needed') && !hasTag(main, 'pron')) ||
        (hasWord(main, 'looking', 'need') &&
            hasWord(opening, 'apply', 'cv', 'resume', 'part-time', 'full-time'));
    const seeking = /^we(?:(?:'re| are) looking for| need)(?= an? )/i.exec(say(main.slice(0, 6)));
    const seeksSomeone =
        seeking && nounPhraseAt(main, hasWord(main.slice(0, 2), 'need') ? 2 : 4)?.kind === 'person';
    if (
        seeksSomeone ||
        (hasCue(main, 'hiring') && !hasCue(main, 'tips', 'mistakes')) ||
        seeksStaff ||
        seeksHelper(idea)
    )
        return 'notice:hiring';
    if (hasCue(main, 'closure') || (hasWord(main, 'shut') && isDated(main)))
        return 'notice:closure';
    const event = findCue(main, 'event');
    const isOccasion =
        event !== null &&
        (at(main, event.end).sense === undefined || isCue(at(main, event.end), 'day', 'time'));
    if (
        isOccasion &&
        (isDated(opening) || hasCue(main, 'future') || hasWord(opening, 'join', 'tickets'))
    )
        return 'notice:event';
    if (isStarting(idea)) return 'notice:event';
    if (isDiscount(opening) && !findThing(main)) return 'notice:sale';
    const sale = findCue(main, 'sale');
    return isDiscount(main) ||
        (sale &&
            (sale.end - sale.start > 1 || !at(main, sale.end).sense?.isListed) &&
            !hasCue(main, 'review', 'picks'))
        ? 'notice:sale'
        : null;
}

/** A business's announcement: a job, a closure, an event or a sale. */
export function readNotice(idea: Idea): Draft | null {
    const { main, opening, clause, hint } = idea;
    const isTold =
        clause !== null &&
        !isWantAd(clause) &&
        ((isPast(clause) && clause.finite.low !== 'shut') ||
            !(
                hasWord(clause.subject, 'we', 'our') ||
                (clause.actor &&
                    clause.actor.kind !== 'person' &&
                    (isDated(opening) || seeksHelper(idea)))
            ));
    const isTopic =
        isTag(first(main), 'wh', 'sub') ||
        isWord(first(main), 'me') ||
        ((idea.template === 'store-review' || idea.template === 'twist-drama') &&
            !hasWord(opening, 'our', 'we', 'us', 'my')) ||
        (idea.template === 'day-in-life' && hasCue(main, 'routine')) ||
        (isVerb(first(main), 'ing') &&
            !hasCue(main.slice(0, 1), 'hiring', 'closure') &&
            !isWord(first(main), 'looking'));
    const kind =
        hint !== 'none' || isTold || isTopic || idea.isAsked
            ? null
            : (noticeKind(idea) ?? (isScheduled(idea) ? 'notice:event' : null));
    if (!kind) return null;
    const isPublic =
        hasWord(main, 'market', 'festival', 'fair') && !hasWord(opening, 'our', 'we', 'us', 'my');
    const traits: Trait[] = isPublic ? [kind] : [kind, 'owner'];
    if (kind === 'notice:hiring') {
        const role = nounPhrasesIn(
            hasWord(main.slice(1), 'needed', 'wanted') ? main : opening,
        ).find((noun) => noun.kind === 'person' && !isWord(noun.head, 'team', 'staff', 'people'));
        return {
            form: 'notice',
            traits,
            slots: roleSlots(
                role && nounPhraseAt(role.tokens.filter((token) => token.low !== 'hiring')),
            ),
        };
    }
    const thing =
        kind === 'notice:event'
            ? findThing(main)
            : nounPhrasesIn(main).find(
                  (noun) =>
                      noun.head.sense?.isListed && noun.kind !== 'abstract' && !isAnimate(noun),
              );
    return {
        form: 'notice',
        traits,
        thing: kind === 'notice:closure' && thing?.start !== 0 ? null : thing,
    };
}

/** "The pool closes early from Monday", "Price update: …" and "our deli turns 5" are no opinions. */
export function readNews({ main, clause, template, rest }: Idea): Draft | null {
    if (template !== null && template !== 'product-seeding') return null;
    const [told, ...others] = rest;
    const isHeaded =
        main.length === 2 &&
        isWord(last(main), 'update', 'notice', 'change', 'announcement') &&
        !isWord(first(main), 'life', 'personal');
    if (isHeaded && told?.opener.low === ':' && !hasWord(told.tokens, 'i', 'my'))
        return { ...NEWS, premise: told.tokens, rest: others, cast: null };
    if (OWN_NEWS.test(say(main)) || /\bwe(?:'re| are) (?:still|now) open\b/.test(say(main)))
        return NEWS;
    if (!clause) return null;
    const { actor, finite, predicate, subject } = clause;
    if (
        actor &&
        (isCue(actor.head, 'business') || isOneOf(actor, VENUE_KINDS)) &&
        !isAnimate(actor) &&
        BIRTHDAY.test(say(predicate))
    )
        return {
            form: 'notice',
            traits: ['notice:event', 'owner'],
            slots: { topic: say(actor.tokens) },
        };
    const isPlace = actor
        ? !isAnimate(actor) && !hasWord(subject, 'my', 'our', 'new')
        : first(subject).low === 'we';
    const changes = isVerb(finite, 's', 'base') && CHANGES.includes(finite.verb?.base ?? '');
    return template === null && isPlace && changes && isDated(main) ? NEWS : null;
}
