import { HANDHELD_KINDS, type Form } from '../../../brief';
import { OFFER_FORMS, PLAIN_FORMS, type Draft } from '../forms/draft';
import { readRoutine } from '../forms/routine';
import type { Idea } from '../idea';
import { isOccupation, roleSlots } from '../slots/role';
import { topicOf } from '../slots/thing';
import { isSpeakers } from '../syntax/clause';
import { isOneOf, isSubstantial, nounPhraseAt } from '../syntax/nounPhrase';
import {
    at,
    first,
    hasCue,
    hasTag,
    hasWord,
    isCue,
    isVerb,
    last,
    say,
    type Phrase,
} from '../words/token';

const OPEN: Form[] = [...PLAIN_FORMS, 'service', 'situation', 'review', 'routine', 'plot'];

/** The job in "what does a night porter do all day?". */
export function jobAskedAbout(main: Phrase): Phrase | null {
    if (first(main).low !== 'what') return null;
    const job = nounPhraseAt(main, at(main, 1).low === 'does' ? 2 : 1);
    return job &&
        hasWord(job.determiner, 'a', 'an') &&
        hasWord(main.slice(job.end, job.end + 2), 'do', 'does')
        ? job.tokens
        : null;
}

/** "Night porter, 9 floors", "I'm a night porter": the job is the whole subject. */
function fromJob({ main, clause, lex }: Idea, isAskedAbout = false): Draft | null {
    const isIntroduced = clause !== null && isSpeakers(clause) && clause.finite.tag === 'be';
    const words = isIntroduced ? clause.predicate.slice(1) : main;
    const job = clause && !isIntroduced ? null : nounPhraseAt(words);
    const isTrade =
        job?.kind === 'person' ||
        ((isIntroduced || isAskedAbout) && job?.kind === 'unknown') ||
        (!job?.head.sense?.isListed && /...(?:er|or|ist|ian)$|^tech$/.test(job?.head.low ?? ''));
    if (
        !job ||
        !isTrade ||
        !isSubstantial(job) ||
        !isOccupation(job) ||
        job.head.isPlural ||
        hasTag(job.determiner, 'poss')
    )
        return null;
    const slots = roleSlots(job);
    const day = [...lex('a day as'), ...lex(slots['role.a'] ?? '').slice(0, 1), ...job.core];
    return {
        form: 'routine',
        premise:
            isIntroduced || at(words, job.end).tag === 'verb'
                ? main
                : [...day, ...words.slice(job.end)],
        slots: { ...slots, topic: say(day) },
        topic: job.core,
        traits: ['me'],
        cast: null,
        listing: 'points',
    };
}

export function asDay(idea: Idea, draft: Draft): Draft | null {
    const asked = jobAskedAbout(idea.main);
    const answer = asked && fromJob({ ...idea, main: asked, clause: null }, true);
    const question = draft.slots?.question;
    if (answer) return { ...answer, isAsked: false, slots: { ...answer.slots, question } };
    // With no date or price, "sales" are somebody's work.
    const isSalesWork =
        draft.traits?.includes('notice:sale') &&
        hasWord(idea.main, 'sales') &&
        !hasTag(idea.opening, 'price');
    const isOuting =
        isSalesWork || (draft.traits?.includes('notice:event') && !draft.traits.includes('owner'));
    if (
        !(
            OPEN.includes(draft.form) ||
            isOuting ||
            (draft.form === 'list' &&
                hasTag(idea.main, 'conj') &&
                !hasCue(idea.main, 'types', 'tips', 'picks', 'mistakes', 'reasons')) ||
            (draft.form === 'howto' &&
                (isVerb(first(idea.main), 'ing') || at(idea.main, 1).low === 'i'))
        ) ||
        (!isOuting &&
            nounPhraseAt(idea.main)?.kind !== 'person' &&
            (hasTag(idea.opening, 'price') || hasCue(idea.opening, 'terms')) &&
            idea.hint !== 'routine' &&
            OFFER_FORMS.includes(draft.form))
    )
        return null;
    const job = last(idea.main).low === 'me' ? null : fromJob(idea);
    if (job || draft.form === 'routine') return job;
    const { main, clause } = idea;
    const day: Draft = {
        form: 'routine',
        slots: { topic: draft.thing?.kind === 'skill' ? topicOf(draft.thing) : 'my day' },
        traits: ['me'],
        listing: 'points',
    };
    if (clause && (idea.twist.length > 0 || draft.traits?.includes('advice'))) return null;
    if (clause) return { ...day, slots: { ...day.slots, claim: say(main) } };
    const lead = nounPhraseAt(main);
    const isNamed =
        lead !== null &&
        ((lead.kind === 'abstract' && isCue(lead.head, 'mass')) ||
            hasCue(lead.core, 'superlative', 'celebration') ||
            isCue(lead.head, 'time'));
    if (isVerb(first(main), 'ing') || isNamed) return readRoutine({ ...idea, hint: 'routine' });
    const isObject = draft.thing && isOneOf(draft.thing, HANDHELD_KINDS) && idea.rest.length < 2;
    return isObject && main.length <= 2 ? null : day;
}
