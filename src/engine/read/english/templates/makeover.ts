import { FIXED_KINDS, HANDHELD_KINDS, VENUE_KINDS, type Form } from '../../../brief';
import { kindOfFact, standingAlone } from '../facts';
import { asWork, readChange } from '../forms/change';
import type { Draft } from '../forms/draft';
import { isOnSale } from '../forms/thing';
import type { Idea } from '../idea';
import { happeningsOf } from '../leftovers';
import { clauseSlots } from '../slots/clauses';
import { findSpan } from '../slots/span';
import { inflect, shortAction } from '../slots/task';
import { articleFor, headOf, lacksArticle, withArticle } from '../slots/thing';
import { actionOf, isSpeakers, readClause } from '../syntax/clause';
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
    hasTag,
    hasWord,
    inGroup,
    isCue,
    isNegative,
    isTag,
    isVerb,
    isWord,
    last,
    say,
    skip,
    until,
    type Phrase,
} from '../words/token';

const OPEN: Form[] = [
    'thing',
    'service',
    'statement',
    'event',
    'plot',
    'review',
    'change',
    'routine',
    'unknown',
];

/** Work on an object or a place is a change. Work on a skill or a habit is an experiment. */
function isWorkedOn(thing: NounPhrase | null | undefined): boolean {
    return (
        !!thing &&
        (isOneOf(thing, FIXED_KINDS, HANDHELD_KINDS, VENUE_KINDS, ['pet', 'software']) ||
            (thing.kind === 'unknown' && thing.determiner.length > 0))
    );
}

/** What changes: a named object or skill, or else the speaker's hair or progress. */
function changedIn(phrase: Phrase, { opening, lex }: Idea): NounPhrase | null {
    const nouns = nounPhrasesIn(phrase).filter(isSubstantial);
    const body = nouns.find((noun) => isOneOf(noun, FIXED_KINDS, ['pet']));
    if (!body && hasCue(opening, 'hairdo')) return nounPhraseAt(lex('my hair'));
    // "Attic junk heap" is the attic.
    const room = phrase
        .filter((token) => token.sense?.kind === 'room' && !token.isInCompound)
        .slice(0, 1);
    return (
        nouns.find((noun) => noun.head.sense?.isListed && !isOneOf(noun, ['person'])) ??
        nounPhraseAt(room) ??
        nouns.find(
            (noun) =>
                !isAnimate(noun) &&
                (noun.head.classes.startsWith('n') || hasWord(noun.determiner, 'my')),
        ) ??
        nounPhraseAt(lex('my progress'))
    );
}

/** A side of "A to B" as it is said in a sentence. */
function sideOf(words: Phrase, { lex }: Idea): Phrase {
    const noun = nounPhraseAt(words);
    const isCountable =
        noun?.end === words.length &&
        noun.head.sense?.isListed &&
        lacksArticle(noun) &&
        first(words).low !== 'one';
    return isCountable ? [...lex(articleFor(first(words).text)), ...words] : words;
}

/** "Box room to studio", "my lawn: from mud to meadow". */
function fromPair(idea: Idea, words: Phrase): Draft | null {
    const from = words.findIndex((token) => token.low === 'from');
    const joint = words.findIndex(
        (token, index) =>
            index > from + 1 &&
            !token.isInCompound &&
            isWord(token, 'to', 'into', 'turned', 'becomes'),
    );
    if (joint < 0) return null;
    const before = words.slice(
        from + 1,
        isWord(at(words, joint - 1), 'down', 'up', 'back') ? joint - 1 : joint,
    );
    const after = until(
        skip(words.slice(joint + 1), (token) => token.low === 'into'),
        (token, index) =>
            index > 0 && isTag(token, 'prep', 'sub', 'mark') && !isWord(token, 'of', 'as'),
    );
    const isSentence =
        from < 0 &&
        (hasTag(before, 'pron', 'be', 'wh') ||
            first(before).tag === 'verb' ||
            readClause(before) !== null);
    const isPurpose =
        first(after).tag === 'verb' &&
        hasTag(after, 'det', 'poss', 'pron') &&
        !isVerb(first(after), 'ing');
    if (after.length === 0 || isSentence || isPurpose) return null;
    const goal = sideOf(after, idea);
    return {
        form: 'change',
        thing: changedIn(words === idea.main ? words.slice(0, joint) : idea.main, idea),
        slots: {
            goal: say(goal),
            ...clauseSlots('a', sideOf(before, idea)),
            ...clauseSlots('b', goal),
        },
        rest: idea.rest.filter(({ tokens }) => tokens !== words),
        listing: 'steps',
    };
}

/** "I couldn't swim a length. Now I swim a mile": the outcome is the goal. */
function fromOutcome(idea: Idea, draft: Draft): Draft | null {
    const { main, clause, rest, lex } = idea;
    const wasUnable =
        clause !== null &&
        (isWord(clause.finite, "couldn't", 'could', 'used') ||
            (isSpeakers(clause) && clause.finite.low === 'was'));
    const outcome =
        rest.find(({ tokens }) => hasWord(tokens, 'now', 'today', 'finally')) ??
        (wasUnable ? rest.at(-1) : undefined);
    if (!outcome) return null;
    const words = standingAlone(outcome.tokens).filter(
        (token) => !isWord(token, 'now', 'today', 'just', 'finally'),
    );
    const result = readClause(words);
    const room = nounPhrasesIn(main).find((noun) => noun.kind === 'room');
    const isOthers =
        isTag(first(words), 'det', 'poss') && (result !== null || last(words).verb?.form === 's');
    const predicate = result?.predicate ?? words;
    const action = actionOf(predicate);
    const state = skip(predicate, (token) => token.tag === 'be' || token.verb?.base === 'have');
    const isDone =
        action.length > 0 && first(action).verb?.base !== 'have' && first(predicate).tag !== 'be';
    const place = room ? `${withArticle(say(headOf(room)))} where` : 'the point where';
    const goal = isOthers ? [...lex(place), ...words] : isDone ? inflect(action, 'ing') : state;
    if (
        goal.length === 0 ||
        isTag(first(goal), 'modal', 'pron', 'prep') ||
        predicate.some(isNegative)
    )
        return null;
    const skill = nounPhraseAt(
        lex(`my ${main.findLast((token) => token.tag === 'verb')?.verb?.ing ?? ''}`),
    );
    const ability =
        skill?.kind === 'skill'
            ? skill
            : changedIn(
                  clause?.finite.low === 'used' && hasWord(main, 'my', 'our')
                      ? main
                      : (clause?.subject ?? []),
                  idea,
              );
    return {
        ...(draft.form === 'change'
            ? draft
            : { thing: wasUnable ? ability : changedIn(main, idea) }),
        form: 'change',
        slots: {
            goal: say(goal),
            claim: clause ? say(main) : undefined,
            ...clauseSlots(
                'turn',
                happeningsOf([outcome], idea).map(standingAlone).find(readClause) ?? [],
            ),
        },
        rest: rest.filter((part) => part !== outcome),
    };
}

/** "Van interior refit", "the grill hasn't been scrubbed in years": the object named first. */
function fromObject({ main, clause, opening }: Idea, { form }: Draft): Draft | null {
    const isNeglected = clause !== null && isWord(clause.finite, "hasn't", "haven't");
    if (
        !(isNeglected || (!clause && ['thing', 'review'].includes(form))) ||
        hasCue(opening, 'terms')
    )
        return null;
    const lead = nounPhraseAt(main)?.tokens ?? [];
    const isReworked = main.some(
        (token) =>
            token.cues.neglected || (token.verb?.form === 'past' && inGroup(token, 'changes')),
    );
    const thing = lead
        .map((_, index) => nounPhraseAt(lead.slice(0, index + 1)))
        .findLast((noun) => noun && isOneOf(noun, FIXED_KINDS, isReworked ? HANDHELD_KINDS : []));
    const isProduct = !isReworked && HANDHELD_KINDS.some((kind) => kind === last(lead).sense?.kind);
    return thing && !isProduct && !isCue(last(lead), 'business', 'venueHead')
        ? { form: 'change', thing, listing: 'steps' }
        : null;
}

/** "The shed is now a gym", "old sheets become a tent". */
function fromBecoming({ clause, main }: Idea): Draft | null {
    if (!clause?.actor || clause.actor.kind === 'person') return null;
    const { actor, finite, predicate } = clause;
    const hasLink = isWord(at(predicate, 1), 'now', 'into');
    const goal = nounPhraseAt(predicate, hasLink ? 2 : 1);
    if (!goal || !(hasLink || finite.verb?.base === 'become')) return null;
    return { form: 'change', thing: actor, slots: { claim: say(main), goal: say(goal.tokens) } };
}

/** A sentence tells of a change if it is about hair, an object or something of the speaker's. */
function mayHaveChanged({ clause, opening }: Idea): boolean {
    if (!clause || hasCue(opening, 'hairdo')) return true;
    const { actor } = clause;
    if (!actor || actor.kind === 'person') return false;
    if (hasCue(actor.core, 'neglected', 'faulty')) return true;
    return hasWord(actor.determiner, 'my', 'our')
        ? actor.kind !== 'pet' || clause.finite.tag === 'be'
        : isOneOf(actor, FIXED_KINDS, ['plant', 'shoes']) && clause.finite.tag === 'verb';
}

/** Whoever chose this template has a change in mind, even if no word says so. */
function fromAnything(idea: Idea, draft: Draft): Draft | null {
    const { main, opening, template } = idea;
    const isOtherwise =
        draft.traits?.includes('advice') ||
        isOnSale(idea) ||
        first(main).tag === 'wh' ||
        hasCue(opening, 'routine');
    if (template !== 'before-after' || draft.form === 'change' || isOtherwise) return null;
    if (first(shortAction(draft.task ?? [])).meaning === 'learns')
        return { ...draft, form: 'experiment', listing: undefined };
    const task = shortAction(asWork(draft.task ?? []));
    const thing = changedIn(main, idea);
    if (task.length > 0 && (!isWorkedOn(thing) || hasCue(main, 'habit')))
        return { ...draft, form: 'experiment', listing: undefined };
    return task.length > 0 || mayHaveChanged(idea)
        ? { form: 'change', thing, task, slots: { claim: draft.slots?.claim }, listing: 'steps' }
        : null;
}

export function asMakeover(idea: Idea, draft: Draft): Draft | null {
    const isJob =
        draft.form === 'howto'
            ? isVerb(first(idea.main), 'ing')
            : draft.form === 'experiment' && inGroup(first(draft.task ?? []), 'changes');
    if (isJob && isWorkedOn(draft.thing)) return { ...draft, form: 'change', listing: 'steps' };
    if (!OPEN.includes(draft.form) || (draft.slots?.goal && draft.task) || idea.twist.length > 0)
        return null;
    const pairs = idea.rest
        .map(({ tokens }) => tokens)
        .filter(
            (tokens) =>
                (kindOfFact(tokens, true) === 'detail' &&
                    !hasTag(tokens, 'verb') &&
                    !hasCue(tokens, 'variant') &&
                    !isTag(first(tokens), 'det', 'prep', 'pron')) ||
                (first(tokens).low === 'from' && !hasTag(tokens, 'price')),
        );
    const told = [idea.main, ...pairs].map((words) => fromPair(idea, words)).find(Boolean);
    if (told)
        return draft.form === 'change' && draft.task
            ? { ...draft, slots: { ...draft.slots, ...told.slots }, rest: told.rest }
            : told;
    const span = findSpan(idea.main, 'in');
    if (
        draft.form === 'event' &&
        span &&
        shortAction(draft.task ?? []).length > 0 &&
        !isWorkedOn(draft.thing)
    )
        return { ...draft, form: 'experiment', listing: undefined };
    const reread = draft.form === 'change' ? null : readChange({ ...idea, hint: 'change' });
    const canChange =
        reread?.thing &&
        isOneOf(
            reread.thing,
            FIXED_KINDS,
            ['pet', 'plant', 'shoes', 'skill'],
            reread.task ? HANDHELD_KINDS : [],
        );
    const isWork =
        first(draft.task ?? []).tag === 'verb' &&
        draft.thing &&
        isOneOf(draft.thing, FIXED_KINDS) &&
        (draft.form === 'event' || isVerb(first(idea.main), 'ing'));
    return (
        fromOutcome(idea, draft) ??
        fromBecoming(idea) ??
        (canChange
            ? reread
            : isWork
              ? { ...draft, form: 'change', listing: 'steps' }
              : fromObject(idea, draft)) ??
        fromAnything(idea, draft)
    );
}
