import { FIXED_KINDS, PHYSICAL_KINDS, VENUE_KINDS } from '../../../brief';
import type { Idea } from '../idea';
import { durationAt, findSpan } from '../slots/span';
import { actionOf, isCommand, isPast, isSpeakers } from '../syntax/clause';
import { isOneOf, isSubstantial, nounPhraseAt, type NounPhrase } from '../syntax/nounPhrase';
import {
    at,
    findCue,
    first,
    hasCue,
    hasTag,
    hasWord,
    inGroup,
    isCue,
    isVerb,
    isWord,
    last,
    say,
    skip,
    type Phrase,
    type Token,
} from '../words/token';
import { isThenAndNow } from './comparison';
import type { Draft } from './draft';
import { besideLabel } from './review';

function isLabelled({ hint, rest, template }: Idea): boolean {
    if (template === 'product-seeding') return hint === 'change';
    return (
        hint === 'change' ||
        rest.some(
            ({ tokens }) =>
                (hasCue(tokens, 'change') && tokens.length <= 4) || isThenAndNow(tokens),
        )
    );
}

function goalAt(phrase: Phrase, index: number): NounPhrase | null {
    const goal = nounPhraseAt(phrase, index + 1);
    const isPair =
        at(phrase, index).tag === 'to' &&
        [goal, nounPhraseAt(phrase)].every(
            (noun) =>
                noun &&
                isOneOf(noun, FIXED_KINDS, noun === goal ? VENUE_KINDS : [], [
                    'clothing',
                    'bag',
                    'cosmetic',
                ]) &&
                noun.kind !== 'vehicle' &&
                noun.determiner.length === 0,
        );
    return isWord(at(phrase, index), 'into') || isPair ? goal : null;
}

/** Cutting hair is a makeover, and cutting an onion is not. */
function leavesChanged(verb: Token, thing: NounPhrase): boolean {
    if (['turn', 'cut', 'style', 'flip'].includes(verb.verb?.base ?? ''))
        return (
            isOneOf(thing, ['body', 'furniture', 'room']) &&
            !/finger|hand|foot|leg|knee/.test(thing.head.low)
        );
    return isOneOf(thing, PHYSICAL_KINDS, ['unknown']);
}

/** Having, finding or buying a thing comes before the work on it. */
export function asWork(task: Phrase): Phrase {
    const verb = first(task);
    const isPrelude =
        inGroup(verb, 'states') ||
        inGroup(verb, 'reports') ||
        verb.meaning === 'finds' ||
        verb.meaning === 'buys';
    return isPrelude ? [] : task;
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
    if ((!isDone && (clause || !isVerb(verb, 'ing'))) || hasWord(main, 'accidentally')) return null;
    // "Clearing ten years of junk" is about the junk.
    const amount = at(task, 3).low === 'of' ? durationAt(task, 1) : null;
    const isPart = isCue(at(task, 2), 'vague') && at(task, 3).low === 'of';
    const thing = nounPhraseAt(
        task,
        amount || isPart ? 4 : isWord(at(task, 1), 'out', 'up') ? 2 : 1,
    );
    if (!thing || !isSubstantial(thing)) return null;
    if (thing.kind === 'person' && verb.verb?.base !== 'give') return null;
    const later = task.findIndex(
        (token, index) => inGroup(token, 'changes') && isWord(at(task, index + 1), 'it', 'them'),
    );
    const into = inGroup(verb, 'changes') ? task.findIndex((token) => token.low === 'into') : -1;
    const goal = goalAt(task, later > 0 ? later + 2 : Math.max(into, thing.end));
    // "Making my hall less gloomy", "getting my brows done".
    const isImproved =
        ['make', 'get'].includes(verb.verb?.base ?? '') &&
        hasWord(thing.determiner, 'my', 'our') &&
        isOneOf(thing, ['room', 'body']) &&
        isWord(at(task, thing.end), 'done', 'less', 'more', 'look', 'feel', 'cozy', 'cosy', 'cut');
    const isWork =
        isImproved ||
        later > 0 ||
        (inGroup(verb, 'changes') && (goal !== null || leavesChanged(verb, thing)));
    if (
        !isWork &&
        !isLabelled(idea) &&
        !task.slice(thing.end).some((token) => token.cues.change && token.tag !== 'verb')
    )
        return null;
    return {
        form: 'change',
        thing,
        task:
            later > 0 ? [at(task, later), ...thing.tokens, ...task.slice(later + 2)] : asWork(task),
        clause,
        traits: ['me'],
        listing: 'steps',
        slots: { goal: goal ? say(goal.tokens) : undefined, claim: clause ? say(main) : undefined },
    };
}

/** "Sofa makeover", "my lawn before and after", "the hallway gets a refresh". */
function fromLabel(idea: Idea): Draft | null {
    const { main, clause, rest } = idea;
    const label = findCue(main, 'change');
    if (clause) {
        const verb = clause.finite.verb?.base;
        const isGiven =
            verb === 'get' &&
            (label !== null ||
                isWord(last(main), 'groom', 'haircut', 'trim') ||
                (hasWord(clause.predicate, 'new') &&
                    clause.actor !== null &&
                    isOneOf(clause.actor, FIXED_KINDS)));
        const hasBecome =
            verb === 'go' && at(clause.predicate, 1).low === 'from' && hasTag(main, 'to');
        return clause.actor && (isGiven || hasBecome)
            ? { form: 'change', thing: clause.actor, slots: { claim: say(main) } }
            : null;
    }
    const isOnOffer = rest.some(
        ({ tokens }) =>
            hasCue(tokens, 'terms') || (first(tokens).low === 'from' && hasTag(tokens, 'price')),
    );
    if (
        first(main).tag === 'wh' ||
        first(main).isFinite ||
        isCommand(main) ||
        isOnOffer ||
        (last(main).low === 'day' && idea.template === 'day-in-life')
    )
        return null;

    const origin = first(main).low === 'from' && hasTag(main, 'to') ? nounPhraseAt(main, 1) : null;
    if (origin && isOneOf(origin, ['body', 'room'])) return { form: 'change', thing: origin };
    const sequel = rest[0]?.tokens ?? [];
    const [source] = [main, ...(label ? [sequel] : [])].filter((phrase) =>
        goalAt(phrase, nounPhraseAt(phrase)?.end ?? -1),
    );
    const thing = source
        ? nounPhraseAt(source)
        : label
          ? (besideLabel(main, label) ?? nounPhraseAt(sequel))
          : nounPhraseAt(main);
    if (!thing || !isSubstantial(thing)) return null;
    const hasGrown =
        isOneOf(thing, ['body', 'room', 'plant', 'pet', 'skill', 'fixture']) &&
        findSpan(main, 'after') !== undefined;
    if (!source && !label && !hasGrown && !isLabelled(idea)) return null;
    const goal = say((source && goalAt(source, thing.end))?.tokens ?? []);
    return { form: 'change', thing, listing: 'steps', slots: { goal } };
}

export function readChange(idea: Idea): Draft | null {
    return idea.twist.length > 0 ? null : (fromAction(idea) ?? fromLabel(idea));
}
