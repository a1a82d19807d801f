import { isDated } from '../facts';
import type { Idea } from '../idea';
import { findThing } from '../slots/findThing';
import { roleSlots } from '../slots/role';
import { shortAction } from '../slots/task';
import { withArticle } from '../slots/thing';
import { isCommand, isSpeakers, type Clause } from '../syntax/clause';
import { isOneOf, nounPhraseAt } from '../syntax/nounPhrase';
import {
    at,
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
    until,
    type Phrase,
    type Token,
} from '../words/token';
import type { Draft } from './draft';

const LONGEST_TOPIC = 44;
const JOINTS = 'as of for with while when that at on'.split(' ');
const FIRST_THINGS = 'gym coffee breakfast run swim walk yoga lie-in'.split(' ');

/** Gives a headline its missing determiner: "my night routine", "a slow Sunday". */
function stintOf(idea: Idea): string {
    const main = until(
        idea.main,
        (token, index) => index > 0 && token.low === 'with' && token.cues.routine === 2,
    ).filter(
        (token, index) =>
            index === 0 || token.low !== 'vlog' || !isCue(at(idea.main, index - 1), 'stint'),
    );
    const noun = nounPhraseAt(main);
    const isJoint = (token: Token, index: number): boolean =>
        index > 2 && at(main, index - 1).low !== 'life' && isWord(token, ...JOINTS);
    const words = say(main).length > LONGEST_TOPIC ? until(main, isJoint) : main;
    if (
        !noun ||
        noun.determiner.length > 0 ||
        noun.head.isPlural ||
        (isCue(noun.head, 'mass') && !isCue(noun.head, 'stint')) ||
        (noun.core.length === 1 && noun.head.isName)
    )
        return say(words);
    return isCue(noun.head, 'routine') ||
        isWord(noun.head, 'life') ||
        hasCue(noun.core, 'superlative', 'beginning', 'celebration')
        ? `${hasTag(words, 'poss') || / of an? /.test(say(words)) ? 'the' : 'my'} ${say(words)}`
        : withArticle(say(words));
}

/** "Come shopping with me" is to go shopping, and "come bake with me" is to bake. */
export function sharedAction({ main, lex }: Idea): Phrase {
    const ready = main.findIndex(
        (token, index) => token.verb?.base === 'get' && at(main, index + 1).low === 'ready',
    );
    if (ready >= 0)
        return [
            ...lex('to get ready').slice(1),
            ...skip(main.slice(ready), (token) => token.low !== 'for'),
        ];
    // "Meal prep with me" opens with a verb of two words.
    const joined = lex(`to ${first(main).low}-${at(main, 1).low}`).slice(1);
    if (at(main, 2).cues.routine === 2 && first(joined).tag === 'verb')
        return [...joined, ...main.slice(2)];
    const words = main.slice(at(main, 1).cues.routine === 2 ? 3 : 1);
    if (!isWord(first(main), 'come') || words.length === 0) return main;
    if (first(words).tag === 'to' && at(words, 1).tag === 'verb') return words.slice(1);
    return first(words).verb?.form === 'base'
        ? [{ ...first(words), tag: 'verb' }, ...words.slice(1)]
        : [...lex('to go').slice(1), ...words];
}

/** "I get up at 5, walk the dog, open the shop". */
function fromSchedule({ rest, hint }: Idea, clause: Clause): Draft | null {
    const [next] = rest;
    const chores = rest.filter(({ tokens, opener }) => opener.low === ',' && isCommand(tokens));
    if (
        !next ||
        chores.length < 2 ||
        !isSpeakers(clause) ||
        !isVerb(clause.finite, 'base') ||
        hint === 'event'
    )
        return null;
    return {
        form: 'routine',
        slots: { topic: 'my day' },
        clause,
        rest: [{ ...next, tokens: clause.predicate }, ...rest],
        listing: 'points',
    };
}

/** "Gym, calls, errands, dinner", "6am swim, two meetings, lunch": a day told as a bare list. */
export function isAgenda({ main, rest, template }: Idea): boolean {
    if (rest.length < 2 || rest.some(({ opener }) => opener.low !== ',')) return false;
    const entries = [main, ...rest.map((part) => part.tokens)];
    if (/\d[ap]m$/.test(first(main).low))
        return (
            template === 'day-in-life' || (template === null && !hasTag(entries.flat(), 'price'))
        );
    if (template === 'day-in-life' && main.length <= 2 && isWord(last(main), ...FIRST_THINGS))
        return true;
    return (
        rest.length > 2 &&
        entries.every(
            (entry) =>
                entry.length <= 3 &&
                !hasTag(entry, 'price', 'adj', 'det') &&
                !hasCue(entry, 'terms'),
        ) &&
        entries.some((entry) => hasCue(entry, 'stint', 'routine', 'generic') || isDated(entry))
    );
}

/** "The night the dam broke" and "the school week" are subjects, and nobody's own day. */
function isTalkedAbout({ main, template }: Idea): boolean {
    if (first(main).low !== 'the' || template === 'day-in-life') return false;
    return template === 'talking-head' || isVerb(last(main), 'past') || at(main, 3).low === 'of';
}

/** "A day as a vet", "close the cafe with me", "my night routine". */
export function readRoutine(idea: Idea): Draft | null {
    const { main, clause, hint, opening } = idea;
    const opener = first(main);
    const noun = nounPhraseAt(main);
    const isShared =
        last(main).low === 'vlog' ||
        main.some((token) => (token.cues.routine ?? 0) > (token.tag === 'num' ? 0 : 1));
    const weekday = at(main, noun?.end ?? -1);
    const isStint =
        noun !== null &&
        opener.low !== 'every' &&
        !isTalkedAbout(idea) &&
        (isCue(noun.head, 'stint', 'routine') ||
            (isOneOf(noun, ['person', 'abstract']) &&
                isCue(weekday, 'stint') &&
                !weekday.isPlural &&
                !hasTag(opening, 'num', 'price'))) &&
        !(hasTag(opening, 'price') && hasCue(opening, 'terms'));
    const isChore =
        isVerb(opener, 'ing') &&
        inGroup(opener, 'daily') &&
        (hasCue(main, 'business', 'stint', 'day') ||
            hasWord(main, 'ready') ||
            isWord(opener, 'packing', 'restocking', 'prepping', 'resetting', 'commuting') ||
            main.some((token) => /\d[ap]m$/.test(token.low)));
    if (clause) return fromSchedule(idea, clause);
    const [next] = idea.rest;
    if (next && !isShared && !isStint && isAgenda(idea))
        return {
            form: 'routine',
            premise: idea.lex('a day in my life'),
            slots: { topic: 'my day' },
            traits: ['me'],
            rest: [{ ...next, tokens: main }, ...idea.rest],
            listing: 'points',
        };
    if (!(isShared || isStint || isChore || hint === 'routine')) return null;

    const job = idea.rest.length === 1 ? nounPhraseAt(idea.rest[0]?.tokens ?? []) : null;
    const action = sharedAction(idea);
    const task =
        isWord(first(action), 'come') ||
        (isCue(last(action), 'routine') && !hasTag(action, 'det', 'poss'))
            ? []
            : shortAction(action);
    return {
        form: 'routine',
        task,
        thing: findThing(task),
        traits: ['me'],
        slots: {
            ...roleSlots(
                job?.kind === 'person' && !job.head.isPlural && !hasTag(job.determiner, 'poss')
                    ? job
                    : null,
            ),
            topic: task.length > 0 ? undefined : opener.isFinite ? 'my day' : stintOf(idea),
        },
        listing: 'points',
    };
}
