import { PHYSICAL_KINDS, type Brief, type Form } from '../../brief';
import type { Draft } from './forms/draft';
import { isOnSale } from './forms/thing';
import type { Idea } from './idea';
import { keyPhraseOf } from './keywords';
import type { Casting } from './slots/cast';
import { namesSubject } from './slots/findThing';
import { findRole, roleSlots } from './slots/role';
import { shortAction, taskSlots } from './slots/task';
import { topicOf } from './slots/thing';
import { isOneOf, isSubstantial, nounPhrasesIn, type NounPhrase } from './syntax/nounPhrase';
import { isPassing, isWeak, pairsIn } from './weakWords';
import {
    at,
    first,
    hasTag,
    hasWord,
    inGroup,
    isCue,
    isTag,
    isVerb,
    isWord,
    say,
    type Phrase,
} from './words/token';

const LONGEST_TOPIC = 28;
const MOST_SUBJECT_WORDS = 3;
const DISCUSSED: Form[] = ['statement', 'question', 'unknown', 'thing'];

/** Goods and a story's objects drop their article only because the idea is a headline. */
function isUncounted(noun: NounPhrase, idea: Idea, form: Form): boolean {
    const { head, determiner } = noun;
    if (determiner.length > 0 || head.isPlural || head.isName || !DISCUSSED.includes(form))
        return false;
    const isTalk = idea.template === 'talking-head' || form !== 'thing';
    if (head.cues.mass) return isTalk;
    const isTopic =
        isTalk ||
        ((idea.template ?? 'comedy') === 'comedy' && idea.rest.length === 0 && !isOnSale(idea));
    return (
        isTopic &&
        !head.sense?.isListed &&
        !head.cues.venueHead &&
        isOneOf(noun, ['abstract', 'unknown'])
    );
}

/** The verb and its object, if what follows them can go: "sell the van (for a tent)". */
function coreOf(task: Phrase): Phrase {
    const [object] = nounPhrasesIn(task);
    if (
        !object ||
        !isSubstantial(object) ||
        object.start > 2 ||
        hasTag(task.slice(0, object.start), 'wh')
    )
        return [];
    const next = at(task, object.end);
    const isWhole = inGroup(first(task), 'needsPlace')
        ? isWord(next, 'without', 'before', 'after', 'by') ||
          (first(task).verb?.base === 'leave' && next.low === 'for')
        : isTag(next, 'prep', 'conj', 'wh') && !isWord(next, 'of', 'from', 'into');
    return isWhole ? task.slice(0, object.end) : [];
}

/** "A day in the life of a porter in Leeds" is "a day as a porter". */
function shortDay(day: string): string {
    if (day.length <= LONGEST_TOPIC) return day;
    return day
        .replace(/ in (?:my|the) life (?:as|of)(?= an? )/, ' as')
        .replace(/( as an? .+?) (?:in|on|at|with|during) .*/, '$1');
}

/** A clause or a long activity gives way to a few words that name the same subject. */
function shortTopic({ topic, task = [], thing, slots, form }: Draft): string | undefined {
    const day = form === 'routine' ? (slots?.topic ?? say(topic ?? [])) : '';
    if (day) return shortDay(day);
    if (slots?.topic) return slots.topic.startsWith('when ') ? undefined : slots.topic;
    if (topic) return thing && first(topic).tag === 'wh' ? topicOf(thing) : undefined;
    // "Stopping snoring" is no topic.
    const habit = /^(?:stop|avoid)\w* (\w+ing\b.*)/.exec(say(shortAction(task)))?.[1];
    if (habit) return form === 'howto' || form === 'experiment' ? `not ${habit}` : habit;
    const action = shortAction(task);
    if (say(action).length <= LONGEST_TOPIC) return undefined;
    const core = coreOf(action);
    if (core.length > 0 && say(core).length <= LONGEST_TOPIC) return taskSlots(core)['task.ing'];
    return thing &&
        !hasWord(thing.determiner, 'their', 'his', 'her') &&
        ['howto', 'change', 'situation'].includes(form)
        ? topicOf(thing)
        : undefined;
}

/** Settles how the subject is spoken of, whichever rule found it. */
export function withPlainSubject(idea: Idea, draft: Draft): Draft {
    const thing =
        draft.thing && isUncounted(draft.thing, idea, draft.form)
            ? { ...draft.thing, isUncounted: true }
            : draft.thing;
    const topic =
        first(draft.topic ?? []).tag === 'wh' && draft.form !== 'routine' ? undefined : draft.topic;
    const slots = { ...draft.slots, topic: shortTopic({ ...draft, thing }) };
    return { ...draft, thing, topic, slots };
}

/** The word or two of the title that the video is about, and that its slots will speak. */
export function subjectOf(
    main: Phrase,
    { thing, topic, form, clause }: Draft,
    casting: Casting,
    slots: Brief['slots'],
): Phrase {
    const title = slots.title.toLowerCase();
    const spoken = [slots.topic, slots.thing, slots.task, slots.cast, slots.setup]
        .join('|')
        .toLowerCase();
    let unspoken: Phrase | undefined;
    const fits = (phrase: Phrase): boolean => {
        const words = say(phrase).toLowerCase();
        if (!title.includes(words)) return false;
        unspoken ??= phrase;
        return spoken.includes(words);
    };
    // In "parenting takes a village", the activity is the subject.
    const activity =
        clause?.subject.length === 1 && isVerb(first(clause.subject), 'ing')
            ? clause.subject
            : null;
    if (activity && fits(activity)) return activity;
    const nouns = topic ? nounPhrasesIn(topic).concat(nounPhrasesIn(main)) : nounPhrasesIn(main);
    // "A snow day" and "lambing season" say what kind of day it is.
    const day = nouns.find(
        ({ core, head, start }) =>
            start === 0 && core.length === 2 && first(core).tag === 'noun' && isCue(head, 'time'),
    );
    const leads = casting.slots.deed
        ? [casting.noun, thing]
        : [thing, form === 'routine' ? day : null, casting.noun];
    const named = [...leads.flatMap((noun) => noun ?? []), ...nouns.filter(isSubstantial)];
    const phraseOf = (noun: NounPhrase): Phrase => keyPhraseOf(noun).slice(-MOST_SUBJECT_WORDS);
    // "A man" or "the start" gives way to whatever else is named, unless only in passing.
    const [lead] = named;
    if (lead && !isWeak(phraseOf(lead)) && fits(phraseOf(lead))) return phraseOf(lead);
    const yields = !lead || (isWeak(phraseOf(lead)) && isOneOf(lead, ['person', 'unknown']));
    const others = named.filter(
        (noun) =>
            !isWeak(phraseOf(noun)) &&
            (noun.core.length > 1 || !isPassing(at(main, main.indexOf(first(noun.tokens)) - 1))),
    );
    const better = yields ? others.map(phraseOf) : [];
    const pairs = !lead || isWeak(phraseOf(lead)) ? pairsIn(main) : [];
    const found = [...better, ...pairs, ...[...named, ...nouns].map(phraseOf)].find(fits);
    if (found) return found;
    const word =
        main.find((token) => token.tag === 'noun' && fits([token])) ??
        main.findLast((token) => isTag(token, 'verb', 'adj') && fits([token]));
    return word ? [word] : (unspoken ?? [first(main)]);
}

/** With no thing to talk about, there may be a character or the speaker's job. */
export function fallbackTopic(
    { opening }: Idea,
    { form }: Draft,
    { noun, slots }: Casting,
): string | undefined {
    if (form === 'question') return undefined;
    if (noun) return noun.head.isPlural && noun.tokens.length === 1 ? say(noun.tokens) : slots.cast;
    const role = roleSlots(findRole(opening, false))['role.a'];
    return role && form !== 'notice' ? `being ${role}` : undefined;
}

/** The thing as the topic, unless a question, a claim or a scene only mentions it. */
export function topicOfThing(
    thing: NounPhrase,
    { form, clause, meaning, traits }: Draft,
): string | undefined {
    const isTold =
        form === 'statement'
            ? clause || traits?.includes('you')
            : form === 'situation' && !isOneOf(thing, PHYSICAL_KINDS);
    const isMentioned =
        form === 'question' ? meaning !== 'explains' : isTold && clause?.actor?.head !== thing.head;
    return isMentioned && !namesSubject(thing) ? undefined : topicOf(thing);
}
