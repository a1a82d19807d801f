import { HANDHELD_KINDS } from '../../../brief';
import type { Idea } from '../idea';
import { findThing } from '../slots/findThing';
import { articleFor } from '../slots/thing';
import { actionOf, innerAction, isPast, isSpeakers, type Clause } from '../syntax/clause';
import {
    isAnimate,
    isOneOf,
    isSubstantial,
    nounPhrasesIn,
    type NounPhrase,
} from '../syntax/nounPhrase';
import { at, first, hasWord, inGroup, isCue, isWord, say, type Phrase } from '../words/token';
import type { Draft } from './draft';

/** What the speaker does in a clause, if it is something that one can set out to do. */
export function speakersTask(clause: Clause): Phrase {
    const action = isSpeakers(clause) ? innerAction(actionOf(clause.predicate)) : [];
    if (isWord(at(action, 2), 'by') && first(action).meaning === 'fails')
        return innerAction(actionOf(action.slice(3)));
    return inGroup(first(action), 'states') ? [] : action;
}

/** Something that really happened to the speaker. */
export function readEvent({ main, clause, hint, twist }: Idea): Draft | null {
    if (!clause || hint === 'plot') return null;
    const isOwn = hasWord(main, 'i', 'we', 'my', 'our', 'me', 'us');
    if (
        hint !== 'event' &&
        !(isOwn && isPast(clause) && (twist.length > 0 || !isWord(clause.finite, 'used')))
    )
        return null;
    return {
        form: 'event',
        slots: { claim: say(main) },
        traits: ['past'],
        clause,
        task: speakersTask(clause),
        thing: findThing(main),
        listing: 'story',
    };
}

function isInvented({ actor, subject, finite }: Clause, main: Phrase): boolean {
    if (
        hasWord(main, 'i', 'my', 'me', 'we', 'our', 'you', 'your') ||
        isWord(finite, 'should', "shouldn't")
    )
        return false;
    if (!actor) return isWord(first(subject), 'he', 'she', 'they', 'someone', 'somebody');
    // A name with "is" may well be a town's or a brand's.
    if (
        isWord(first(subject), 'every', 'most', 'all') ||
        (actor.head.isName && finite.tag !== 'verb')
    )
        return false;
    const isParticular =
        !actor.head.isPlural || actor.determiner.length > 0 || first(actor.core).tag === 'num';
    return isAnimate(actor)
        ? isParticular
        : isWord(first(subject), 'a', 'an') && finite.tag === 'verb' && !inGroup(finite, 'states');
}

/** A story about made-up people. */
export function readPlot({ main, clause, hint, twist, template, lex }: Idea): Draft | null {
    if (!clause || !(hint === 'plot' || twist.length > 0 || isInvented(clause, main))) return null;
    if (hint === 'fact' || (template === 'talking-head' && twist.length === 0)) return null;
    const { actor } = clause;
    const isHeadline =
        actor !== null &&
        isAnimate(actor) &&
        first(main) === first(actor.core) &&
        !actor.head.isPlural &&
        !actor.head.isName &&
        !isCue(actor.head, 'kin');
    const told = isHeadline ? [...lex(articleFor(first(main).text)), ...main] : main;
    // A story is about its people and what they handle, not an abstraction in passing.
    const thing = findThing(main);
    const isHeld = (noun: NounPhrase): boolean => isOneOf(noun, HANDHELD_KINDS);
    const held = nounPhrasesIn(main).filter(isSubstantial).find(isHeld);
    const tangible = thing && thing.kind !== 'abstract' ? thing : held;
    return {
        form: 'plot',
        premise: told,
        traits: hasWord(main, 'i', 'my', 'me', 'we', 'our', 'us') ? ['personal'] : [],
        slots: { claim: say(told), setup: say(told) },
        clause,
        cast:
            actor && isAnimate(actor) && actor.head.isPlural && actor.tokens.length === 1
                ? actor
                : undefined,
        thing: tangible ?? (actor && isAnimate(actor) ? null : thing),
        listing: 'story',
    };
}
