import { type BriefSlots } from '../../../brief';
import type { Draft } from '../forms/draft';
import { readClause } from '../syntax/clause';
import { nounPhraseAt } from '../syntax/nounPhrase';
import { sayToCreator } from '../syntax/secondPerson';
import {
    at,
    first,
    hasTag,
    hasWord,
    isCue,
    isNegative,
    isTag,
    isWord,
    last,
    say,
    skip,
    trim,
    until,
    type Phrase,
} from '../words/token';
import { momentSlots } from './moments';
import { findSpan } from './span';
import { inflect } from './task';

const LONGEST_AIM = 60;
const AFTER_YOU = new Map(Object.entries({ are: 'am', "'re": "'m", were: 'was' }));

const OWN_PRONOUNS = new Map(Object.entries({ your: 'my', yours: 'mine', yourself: 'myself' }));

/** A second thing that happens: "and the phone rang", "and never looked back". */
function opensSequel(words: Phrase, index: number, isTaught: boolean): boolean {
    if (at(words, index).tag !== 'conj') return false;
    const sequel = words.slice(index + 1);
    const verb = first(skip(sequel, (token) => token.tag === 'adv'));
    return readClause(sequel) !== null || (!isTaught && verb.isFinite);
}

/** The task with all that follows it in the same thought. */
function wholeTask(main: Phrase, task: Phrase, isTaught: boolean): Phrase {
    const end = main.indexOf(last(task)) + 1;
    const after = end > 0 ? main.slice(end) : [];
    // In "a map trick for when you're lost", only the occasion belongs to the task.
    const isTrickFor = isCue(first(after), 'howto') && isWord(at(after, 2), 'when', 'if');
    const told = isTrickFor ? after.slice(2) : after;
    const rest = trim(
        until(told, (token, index) => token.tag === 'mark' || opensSequel(told, index, isTaught)),
    );
    const continues =
        !first(rest).cues.routine &&
        (isTag(first(rest), 'conj', 'prep', 'sub', 'wh', 'to') ||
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

/** What sets one how-to or makeover apart from others about the same thing. */
export function angleSlots(main: Phrase, opening: Phrase, draft: Draft, task: Phrase): BriefSlots {
    const source = main.includes(last(task)) ? main : (draft.task ?? []);
    const isTaught = draft.form === 'howto';
    const aim = task.length > 0 ? wholeTask(source, task, isTaught) : [];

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
        ...momentSlots(opening, draft),
    };
}
