import { FIXED_KINDS, HANDHELD_KINDS } from '../../../brief';
import type { Idea } from '../idea';
import { findThing } from '../slots/thing';
import { actionOf, isPast, isSpeakers } from '../syntax/clause';
import { isOneOf, isSubstantial, nounPhraseAt } from '../syntax/nounPhrase';
import { at, findCue, first, hasCue, inGroup, isVerb, isWord, say, skip } from '../words/token';
import type { Draft } from './draft';
import { besideLabel } from './review';

function isLabelled({ hint, rest }: Idea): boolean {
    return (
        hint === 'change' ||
        rest.some(({ tokens }) => hasCue(tokens, 'change') && tokens.length <= 4)
    );
}

/** "Turning the shed into a studio", "I restored a bike". */
function fromAction(idea: Idea): Draft | null {
    const { main, clause } = idea;
    const isDone =
        clause !== null && isSpeakers(clause) && (isPast(clause) || clause.finite.tag === 'be');
    const task = isDone
        ? actionOf(clause.predicate)
        : skip(main, (token) => isWord(token, 'finally', 'slowly'));
    const verb = first(task);
    if (!isDone && (clause || !isVerb(verb, 'ing'))) return null;
    const thing = nounPhraseAt(task, isWord(at(task, 1), 'out', 'up') ? 2 : 1);
    if (!thing || !isSubstantial(thing)) return null;
    const goal = isWord(at(task, thing.end), 'into') ? nounPhraseAt(task, thing.end + 1) : null;
    const isWork =
        inGroup(verb, 'changes') &&
        (goal !== null ||
            (verb.verb?.base !== 'turn' &&
                isOneOf(thing, HANDHELD_KINDS, FIXED_KINDS, ['unknown'])));
    if (!isWork && !isLabelled(idea) && !hasCue(task.slice(thing.end), 'change')) return null;
    return {
        form: 'change',
        thing,
        task,
        clause,
        traits: ['me'],
        listing: 'steps',
        slots: { goal: goal ? say(goal.tokens) : undefined, claim: clause ? say(main) : undefined },
    };
}

/** "Sofa makeover", "my lawn before and after". */
function fromLabel(idea: Idea): Draft | null {
    const { main, clause } = idea;
    const label = findCue(main, 'change');
    if (clause || first(main).tag === 'wh' || first(main).isFinite) return null;
    const thing = label
        ? besideLabel(main, label)
        : isLabelled(idea)
          ? (nounPhraseAt(main) ?? findThing(main))
          : null;
    return thing && isSubstantial(thing) ? { form: 'change', thing, listing: 'steps' } : null;
}

export function readChange(idea: Idea): Draft | null {
    return idea.twist.length > 0 ? null : (fromAction(idea) ?? fromLabel(idea));
}
