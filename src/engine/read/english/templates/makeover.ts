import {
    FIXED_KINDS,
    HANDHELD_KINDS,
    isAmong,
    PHYSICAL_KINDS,
    VENUE_KINDS,
    type Form,
} from '../../../brief';
import { kindOfFact } from '../facts';
import { asWork, readChange } from '../forms/change';
import { PLAIN_FORMS, type Draft } from '../forms/draft';
import { isOnSale } from '../forms/thing';
import type { Idea } from '../idea';
import { findSpan } from '../slots/span';
import { shortAction } from '../slots/task';
import { isOneOf, nounPhraseAt, type NounPhrase } from '../syntax/nounPhrase';
import { first, hasCue, hasTag, inGroup, isCue, isTag, isVerb, isWord, last } from '../words/token';
import { changedIn, fromBecoming, fromOutcome, fromPair } from './outcomes';

const OPEN: Form[] = [...PLAIN_FORMS, 'service', 'plot', 'review', 'change', 'routine'];

/** Work on an object or a place is a change. Work on a skill or a habit is an experiment. */
function isWorkedOn(thing: NounPhrase | null | undefined): boolean {
    return (
        !!thing &&
        (isOneOf(thing, PHYSICAL_KINDS, VENUE_KINDS, ['pet', 'software']) ||
            (thing.kind === 'unknown' && thing.determiner.length > 0))
    );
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
    const isProduct = !isReworked && isAmong(HANDHELD_KINDS, last(lead).sense?.kind);
    return thing && !isProduct && !isCue(last(lead), 'business', 'venueHead')
        ? { form: 'change', thing, listing: 'steps' }
        : null;
}

/** A sentence tells of a change if it is about hair, an object or something of the speaker's. */
function mayHaveChanged({ clause, opening }: Idea): boolean {
    if (!clause || hasCue(opening, 'hairdo')) return true;
    const { actor } = clause;
    if (!actor || actor.kind === 'person') return false;
    return hasCue(actor.core, 'neglected', 'faulty') || isOneOf(actor, PHYSICAL_KINDS);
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
    const job: Draft = { ...draft, form: 'change', listing: 'steps' };
    const isJob =
        draft.form === 'howto'
            ? isVerb(first(idea.main), 'ing')
            : draft.form === 'experiment' && inGroup(first(draft.task ?? []), 'changes');
    if (isJob && (isWorkedOn(draft.thing) || draft.thing?.head.isName)) return job;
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
    const small = reread?.task ? HANDHELD_KINDS : (['plant', 'shoes'] as const);
    const canChange = reread?.thing && isOneOf(reread.thing, FIXED_KINDS, small, ['pet', 'skill']);
    const isWork =
        first(draft.task ?? []).tag === 'verb' &&
        draft.thing &&
        isOneOf(draft.thing, FIXED_KINDS) &&
        (draft.form === 'event' || isVerb(first(idea.main), 'ing'));
    const work = canChange ? reread : isWork ? job : fromObject(idea, draft);
    return fromOutcome(idea, draft) ?? fromBecoming(idea) ?? work ?? fromAnything(idea, draft);
}
