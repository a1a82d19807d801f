import { PHYSICAL_KINDS, type BriefSlots } from '../../../brief';
import type { Draft } from '../forms/draft';
import { readClause } from '../syntax/clause';
import { isOneOf, nounPhraseAt } from '../syntax/nounPhrase';
import { sayToCreator } from '../syntax/secondPerson';
import {
    at,
    first,
    hasTag,
    hasWord,
    isCue,
    isNegative,
    isTag,
    isVerb,
    isWord,
    last,
    say,
    trim,
    until,
    type Phrase,
} from '../words/token';
import { durationAt, findSpan } from './span';
import { inflect } from './task';

const LONGEST_AIM = 60;
const AFTER_YOU = new Map(Object.entries({ are: 'am', "'re": "'m", were: 'was' }));
const LONG_UNITS = ['week', 'month', 'year'];
const YEAR = /^(?:19|20)\d\d$/;
const OWN_PRONOUNS = new Map(Object.entries({ your: 'my', yours: 'mine', yourself: 'myself' }));

/** The task with all that follows it in the same thought. */
function wholeTask(main: Phrase, task: Phrase): Phrase {
    const end = main.indexOf(last(task)) + 1;
    const rest = end > 0 ? trim(until(main.slice(end), (token) => token.tag === 'mark')) : [];
    const continues =
        first(rest).tag === 'conj'
            ? !readClause(rest)
            : !first(rest).cues.routine &&
              (isTag(first(rest), 'prep', 'sub', 'wh', 'to') ||
                  isWord(first(rest), 'using', 'that', 'so', 'the'));
    const whole = continues ? [...task, ...rest] : task;
    return inflect(say(whole).length <= LONGEST_AIM ? whole : task, 'base');
}

/** "In ten minutes", "in one evening". */
function findLimit(main: Phrase): string | undefined {
    const start = main.findIndex(
        (token, index) =>
            at(main, index - 1).low === 'in' &&
            isWord(token, 'one', 'a', 'an') &&
            isCue(at(main, index + 1), 'time'),
    );
    return findSpan(main, 'in') ?? (start < 0 ? undefined : say(main.slice(start, start + 2)));
}

/** What a job is done with. A dish "with" something only contains it. */
function findAid(aim: Phrase): string | undefined {
    const leads = first(aim).meaning === 'makes' ? ['using'] : ['using', 'with'];
    const lead = aim.findLastIndex((token, index) => index > 1 && isWord(token, ...leads));
    const start = lead + (isWord(at(aim, lead + 1), 'just', 'only') ? 2 : 1);
    const noun = lead < 0 ? null : nounPhraseAt(aim, start);
    if (!noun || noun.tokens.some(isNegative)) return undefined;
    return ['person', 'pet', 'body', 'abstract'].includes(noun.kind) ? undefined : say(noun.tokens);
}

/** What sets it apart from the usual way: "without a drill", "so the lid stays on". */
function findProviso(aim: Phrase, aid: string | undefined): string | undefined {
    const start = aim.findIndex((token, index) => {
        const next = at(aim, index + 1);
        if (token.low === 'for')
            return (
                !hasTag(aim.slice(index), 'num') && !isWord(next, 'beginners', 'dummies', 'a', 'an')
            );
        if (token.low === 'with')
            return next.low === 'no' || (!aid && first(aim).meaning !== 'makes');
        return isWord(token, 'without', 'when', 'if', 'so', 'before', 'while');
    });
    return start > 1 && start < aim.length - 1 ? sayToCreator(aim.slice(start)) : undefined;
}

/** "Wash your boots" as the speaker would say it of themselves. */
function asOwn(aim: Phrase): string {
    const words = aim.map((token, index) => {
        const isSubject = token.low === 'you' && isTag(at(aim, index + 1), 'verb', 'be', 'modal');
        const agreed = at(aim, index - 1).low === 'you' ? AFTER_YOU.get(token.low) : undefined;
        const text = isSubject ? 'I' : (OWN_PRONOUNS.get(token.low) ?? agreed);
        return text ? { ...token, text } : token;
    });
    return say(words);
}

/** "On day 1", "in week 6", "at 3 months", in the order typed. */
function milestonesIn(words: Phrase): string[] {
    return words.flatMap((token, index) => {
        const age = token.low === 'at' ? durationAt(words, index + 1) : null;
        if (age) return `at ${say(age)}`;
        const next = at(words, index + 1);
        if (token.low === 'in' && YEAR.test(next.text)) return `in ${next.text}`;
        const isNumbered =
            isWord(token, 'day', 'week', 'month', 'year') &&
            next.tag === 'num' &&
            !durationAt(words, index + 1);
        return isNumbered ? `${token.low === 'day' ? 'on' : 'in'} ${token.low} ${next.text}` : [];
    });
}

/** The first length of time that runs to weeks or more. */
function longSpanIn(words: Phrase): Phrase | undefined {
    return words
        .map((_, index) => durationAt(words, index) ?? [])
        .find((span) => LONG_UNITS.includes(last(span).singular));
}

/** "After a year of lessons". In "cut back after ten years", the time went by before the work. */
function followsEffort(words: Phrase): boolean {
    const isJob = words.some((word) => isVerb(word, 'past', 'done') || word.cues.neglected);
    return words.some((token, index) => {
        const span = token.low === 'after' ? durationAt(words, index + 1) : null;
        return span && (!isJob || isWord(at(words, index + span.length + 1), 'of', 'on'));
    });
}

/** Two moments are compared, so the first exists only as an old picture. */
export function comparesTimes(words: Phrase, { form, thing }: Draft): boolean {
    if (form !== 'change' && form !== 'comparison') return false;
    const isObject = thing && thing.kind !== 'body' && isOneOf(thing, PHYSICAL_KINDS);
    const isPaired = hasWord(words, 'vs', 'versus', 'and', 'to');
    return (
        milestonesIn(words).length > 0 ||
        hasWord(words, 'later', 'ago', 'progress', 'journey', 'growth', 'evolution') ||
        (isPaired && hasWord(words, 'now', 'today', 'latest')) ||
        (form === 'comparison' &&
            (hasWord(words, 'first', 'old', 'day') || hasTag(words, 'num'))) ||
        (!isObject && words.some((token) => LONG_UNITS.includes(token.singular))) ||
        followsEffort(words)
    );
}

/** What sets one how-to or makeover apart from others about the same thing. */
export function angleSlots(main: Phrase, opening: Phrase, draft: Draft, task: Phrase): BriefSlots {
    const source = main.includes(last(task)) ? main : (draft.task ?? []);
    const aim = task.length > 0 ? wholeTask(source, task) : [];
    const overTime = comparesTimes(opening, draft) ? opening : [];
    const [outset, milestone] = milestonesIn(overTime);
    const isTaught = draft.form === 'howto';
    const aid = isTaught ? findAid(aim) : undefined;
    // The reader supplies a verb for a bare subject, which a hook does better without.
    const isBare =
        isTaught && isWord(first(task), 'master', 'do') && !hasWord(main, first(task).low);
    return {
        aim: say(aim),
        'aim.you': sayToCreator(aim),
        'aim.my': asOwn(aim),
        aid,
        proviso: isTaught ? findProviso(aim, aid) : undefined,
        showpiece: isBare ? say(aim.filter((token) => main.includes(token))) : undefined,
        limit: findLimit(
            until(opening, (token) => token.low === 'first' || token.low.endsWith("n't")),
        ),
        state: main.find((token) => isCue(token, 'neglected', 'faulty'))?.low,
        span: outset ? undefined : say(longSpanIn(overTime) ?? []),
        outset,
        milestone,
    };
}
