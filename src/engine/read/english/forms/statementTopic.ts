import { asTopic } from '../slots/clauses';
import { findSpan } from '../slots/span';
import { shortAction, taskSlots } from '../slots/task';
import { fromMainVerb, innerAction, type Clause } from '../syntax/clause';
import { isAnimate, isSubstantial } from '../syntax/nounPhrase';
import {
    at,
    first,
    hasWord,
    inGroup,
    isVerb,
    isWord,
    last,
    say,
    skip,
    until,
    type Phrase,
    type Token,
} from '../words/token';

/** The activity in "stop ironing jeans" or "don't iron jeans", which is talked about, not done. */
export function activityOf(predicate: Phrase): string | undefined {
    const outer = fromMainVerb(predicate);
    const action = first(outer).verb?.base === 'learn' ? outer : innerAction(outer);
    const inner =
        inGroup(first(action), 'chains') && isVerb(at(action, 1), 'ing') ? action.slice(1) : action;
    // The age or the time in "stopped smoking at 40" is when it ended.
    const isEnd = (token: Token, index: number): boolean =>
        token.low === 'anymore' ||
        (inner !== action && isWord(token, 'at', 'after') && at(inner, index + 1).tag === 'num');
    const short = shortAction(until(inner, isEnd));
    return inGroup(first(inner), 'states') || hasWord(short, 'this', 'it')
        ? undefined
        : taskSlots(short)['task.ing'];
}

/** "It's fine to not reply" is about not replying. */
function denied(judged: Phrase, activity: string | undefined): string | undefined {
    return activity && isWord(first(judged), 'not', 'never')
        ? `${first(judged).low} ${activity}`
        : activity;
}

export function topicOfClause({ subject, actor, predicate }: Clause): string | undefined {
    if (first(subject).low === 'being' || /^\w+ and (?!I)\w+$/.test(say(subject)))
        return say(subject);
    if (isVerb(first(subject), 'ing')) return taskSlots(shortAction(subject))['task.ing'];
    const isKind = actor?.determiner.length === 0 && actor.head.isPlural && isSubstantial(actor);
    if (actor) return isKind && isAnimate(actor) ? say(actor.tokens) : undefined;
    const about = predicate.findIndex((token) => token.low === 'about');
    if (about > 0 && at(predicate, about + 1).tag !== 'to')
        return findSpan(predicate, 'in')
            ? undefined
            : say(asTopic(predicate.slice(about + 1)) ?? []);
    const judged = skip(predicate, (token) => token.tag !== 'to').slice(1);
    if (first(subject).low === 'it')
        return first(judged).low === 'be' && asTopic(judged)
            ? `being ${say(judged.slice(1))}`
            : denied(judged, activityOf(judged));
    if (!isWord(first(subject), 'i', 'we', 'you')) return undefined;
    // In "you're allowed to rest", the activity is the resting.
    if (first(predicate).tag === 'be' && isVerb(first(fromMainVerb(predicate)), 'past', 'done'))
        return denied(judged, activityOf(judged));
    const isState =
        first(predicate).tag === 'be' &&
        last(predicate).tag === 'adj' &&
        predicate.slice(1, -1).every((token) => token.tag === 'adv');
    if (isState) return `being ${last(predicate).text}`;
    const activity = activityOf(predicate);
    const hasQuit = first(predicate).low === 'quit' && activity && !activity.startsWith('quit');
    return hasQuit ? `quitting ${activity}` : activity;
}
