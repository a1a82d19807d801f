import { PHYSICAL_KINDS, type BriefSlots } from '../../../brief';
import type { Draft } from '../forms/draft';
import type { Idea } from '../idea';
import { isOneOf } from '../syntax/nounPhrase';
import {
    at,
    capitalise,
    first,
    hasTag,
    hasWord,
    isCue,
    isTag,
    isVerb,
    isWord,
    last,
    say,
    trim,
    until,
    type Phrase,
} from '../words/token';
import { durationAt } from './span';

const LONG_UNITS = ['week', 'month', 'year'];
const YEAR = /^(?:19|20)\d\d$/;
const MONTH =
    /^(?:jan(?:uary)?|feb(?:ruary)?|march|april|may|june|july|aug(?:ust)?|sept(?:ember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)$/;
const SEASONS = ['spring', 'summer', 'autumn', 'fall', 'winter'];
const LONGEST_MOMENT = 32;

/** A time that some words name. */
interface Moment {
    /** As an adverb: "in March". */
    said: string;
    start: number;
    /** A month, a season or a weekday, which may only be an alternative to another. */
    recurs?: boolean;
}

/** "Day 1", "6 months later", "at 8 weeks", "at 30". */
function countedAt(words: Phrase, index: number, isPaired: boolean): string | undefined {
    const [token, next] = [at(words, index), at(words, index + 1)];
    if (isWord(token, 'day', ...LONG_UNITS) && next.tag === 'num' && !durationAt(words, index + 1))
        return `${token.low === 'day' ? 'on' : 'in'} ${token.low} ${next.text}`;
    if (isWord(token, 'day', ...LONG_UNITS) && next.low === 'one')
        return `${token.low === 'day' ? 'on' : 'in'} ${token.low} one`;
    const lead = at(words, index - 1);
    if (YEAR.test(token.low) && (isPaired ? !next.sense : lead.low === 'in'))
        return `in ${token.text}`;
    const span = durationAt(words, index);
    if (!span)
        return isPaired && /^\d\d?$/.test(token.low) && isWord(lead, 'at', 'age', 'aged')
            ? `at ${token.text}`
            : undefined;
    const after = at(words, index + span.length);
    if (after.low === 'ago') return `${say(span)} ago`;
    if (isWord(after, 'later', 'on') || (isPaired && (lead.low === 'after' || after.low === 'in')))
        return `${say(span)} later`;
    const isAge = lead.low === 'at' || (isPaired && (after.tag === 'edge' || after.low === 'old'));
    return isAge && !isWord(lead, 'for', 'in') ? `at ${say(span)}` : undefined;
}

/** "Now", "last year", "opening day", "the day we moved in". */
function namedAt(words: Phrase, index: number): string | undefined {
    const [token, next] = [at(words, index), at(words, index + 1)];
    if (isWord(token, 'now', 'today', 'yesterday')) return token.low;
    if (token.low === 'then') return 'back then';
    const link = isWord(next, 'day', 'night', 'morning') ? 'on' : 'in';
    const isPeriod = link === 'on' || isWord(next, ...LONG_UNITS, ...SEASONS);
    const told = until(words.slice(index), (word) => word.tag === 'mark');
    const isTold =
        (token.low === 'when' && next.tag === 'pron') ||
        (token.low === 'the' && isPeriod && at(words, index + 2).tag === 'pron');
    if (isTold && say(told).length <= LONGEST_MOMENT)
        return token.low === 'when' ? say(told) : `${link} ${say(told)}`;
    if (isWord(token, 'last', 'this') && (MONTH.test(next.low) || (isPeriod && link === 'in')))
        return say([token, next]);
    if (isPeriod && isWord(token, 'first', 'last', 'final'))
        return `${link} the ${say([token, next])}`;
    return next.low === 'day' && /ing$|^(?:move-in|launch|adoption|race|harvest)$/.test(token.low)
        ? `on ${token.low} day`
        : undefined;
}

function recurringAt(words: Phrase, index: number): string | undefined {
    const [token, next] = [at(words, index), at(words, index + 1)];
    if (token.tag !== 'noun' || isTag(next, 'noun', 'adj')) return undefined;
    if (MONTH.test(token.low))
        return `in ${capitalise(token.low)}${YEAR.test(next.low) ? ` ${next.text}` : ''}`;
    if (isWord(token, ...SEASONS)) return `in ${token.low}`;
    return isCue(token, 'day') && /[^ro]day$|rday$/.test(token.low)
        ? `on ${token.text}`
        : undefined;
}

/** The first time that one side of a pair names. */
export function momentIn(side: Phrase, isPaired = true): Moment | undefined {
    for (let start = 0; start < side.length; start++) {
        const said = countedAt(side, start, isPaired) ?? (isPaired && namedAt(side, start));
        if (said) return { said, start };
        const recurring = isPaired && recurringAt(side, start);
        if (recurring) return { said: recurring, start, recurs: true };
    }
    return undefined;
}

/** The words name a time and nothing before it. */
export function isOnlyMoment(side: Phrase): boolean {
    const moment = momentIn(side);
    return (
        moment !== undefined &&
        side.slice(0, moment.start).every((token) => isTag(token, 'prep', 'det', 'adv'))
    );
}

/** What stands on either side of "vs", or of a word that leads from one time to another. */
function sidesOf(words: Phrase): [Phrase, Phrase] | undefined {
    const versus = words.findIndex((token) => isWord(token, 'vs', 'versus', 'v'));
    const joint =
        versus > 0
            ? versus
            : words.findIndex(
                  (token, index) =>
                      isWord(token, 'to', 'and', ',', '→') &&
                      isOnlyMoment(words.slice(index + 1, index + 5)) &&
                      momentIn(words.slice(0, index)),
              );
    if (joint <= 0) return undefined;
    // In "running at 40, day 1 vs day 90", the times follow the comma.
    const before = words.slice(0, joint);
    const afterMark = before.slice(before.findLastIndex((token) => token.tag === 'mark') + 1);
    return [isOnlyMoment(afterMark) ? afterMark : before, words.slice(joint + 1)];
}

/** The first length of time that runs to weeks or more. */
function longSpanIn(words: Phrase): Phrase | undefined {
    return words
        .map((_, index) => durationAt(words, index) ?? [])
        .find((span) => LONG_UNITS.includes(last(span).singular));
}

/** "After a year of lessons". In "cut back after ten years", the time went by before the work. */
function effortIn(words: Phrase): Phrase | undefined {
    const isJob = words.some((word) => isVerb(word, 'past', 'done') || word.cues.neglected);
    for (const [index, token] of words.entries()) {
        const span = token.low === 'after' ? durationAt(words, index + 1) : null;
        if (span && (!isJob || isWord(at(words, index + span.length + 1), 'of', 'on'))) return span;
    }
    return undefined;
}

/** "My first loaf vs my latest", "attempt 1 vs attempt 40". Two phone models are two things. */
function pairsAttempts(words: Phrase): boolean {
    const [early = [], late = []] = sidesOf(words) ?? [];
    const isFirst = hasWord(early, 'first', '1st') || (early.length > 1 && last(early).low === '1');
    const isLater =
        hasTag(late, 'num') || /\b(?:l(?:ate|a)st|newest|recent|\w+th)\b/.test(say(late));
    return (isFirst && isLater) || /^(?:my|our) old /.test(say(early));
}

/** Two moments are compared, so the first exists only as an old picture. */
export function comparesTimes(words: Phrase, { form, thing }: Draft): boolean {
    if (!['change', 'comparison', 'experiment'].includes(form)) return false;
    const [early, late] = (sidesOf(words) ?? []).map((side) => momentIn(side));
    if (early && late && (form === 'change' || !late.recurs)) return true;
    if (form === 'experiment') return false;
    const isPaired = hasWord(words, 'vs', 'versus', 'and', 'to');
    if (hasWord(words, 'later', 'ago') || (isPaired && hasWord(words, 'now', 'today', 'latest')))
        return true;
    if (form === 'comparison') return pairsAttempts(words);
    const isObject = thing && thing.kind !== 'body' && isOneOf(thing, PHYSICAL_KINDS);
    return (
        momentIn(words, false) !== undefined ||
        hasWord(words, 'progress', 'journey', 'growth', 'evolution') ||
        (!isObject && words.some((token) => LONG_UNITS.includes(token.singular))) ||
        effortIn(words) !== undefined
    );
}

/** The two times of a then-and-now. One that the idea leaves out is the start, or the present. */
export function momentSlots(words: Phrase, draft: Draft): BriefSlots {
    if (!comparesTimes(words, draft)) return {};
    const sides = sidesOf(words);
    const [early, late] = sides?.map((side) => momentIn(side)?.said) ?? [];
    const lone = sides ? undefined : momentIn(words, false)?.said;
    const isStart = /ago$| (?:1|one|\d{4})$/.test(lone ?? '');
    const outset = isStart ? lone : early;
    const span = say(effortIn(words) ?? longSpanIn(words) ?? []);
    const reached = isStart ? undefined : (late ?? lone);
    return {
        outset: outset ?? 'at the start',
        milestone: reached ?? (span && !outset ? `${span} later` : 'now'),
        span: outset ? undefined : span,
    };
}

/** The times have slots of their own, and are not also a fact. */
export function withoutMoments({ opening, rest }: Idea, draft: Draft): Draft {
    if (!comparesTimes(opening, draft)) return draft;
    const isTimes = (words: Phrase): boolean =>
        (sidesOf(words) ?? [words]).every(
            (side) => isOnlyMoment(side) && (trim(side).length <= 3 || first(side).low === 'the'),
        ) && !hasTag(words, 'price');
    return { ...draft, rest: (draft.rest ?? rest).filter(({ tokens }) => !isTimes(tokens)) };
}
