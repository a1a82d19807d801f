import type { Idea } from '../idea';
import { findThing } from '../slots/findThing';
import { durationAt, findSpan } from '../slots/span';
import { shortAction } from '../slots/task';
import { actionOf, innerAction, isSpeakers } from '../syntax/clause';
import { isAnimate, nounPhraseAt } from '../syntax/nounPhrase';
import {
    at,
    first,
    hasWord,
    inGroup,
    isTag,
    isVerb,
    isWord,
    last,
    say,
    until,
    type Phrase,
} from '../words/token';
import { isThenAndNow } from './comparison';
import type { Draft } from './draft';

/** "30 days of yoga", "a week without coffee", "no sugar for a month". */
function fromFragment({ main, lex }: Idea): { task: Phrase; span?: string } | null {
    const duration = durationAt(main, 0);
    const words = until(main.slice(duration?.length ?? 0), (token) =>
        isWord(token, 'results', 'progress'),
    );
    if (
        last(words).low === 'challenge' &&
        words.length > 2 &&
        !duration &&
        first(words).tag !== 'verb'
    )
        return {
            task: [
                ...lex(isTag(first(words), 'det', 'poss') ? 'to try' : 'to try the').slice(1),
                ...words,
            ],
        };
    const span = duration ? say(duration) : findSpan(main, 'for');
    if (!span) return null;
    const subject = isWord(first(words), 'of') ? words.slice(1) : words;
    if (isWord(first(subject), 'no', 'without') && nounPhraseAt(subject, 1))
        return { task: [...lex('to go without').slice(1), ...subject.slice(1)], span };
    if (isVerb(first(subject), 'ing')) return { task: subject, span };
    const isTried = duration
        ? subject !== words && last(duration).low !== 'years'
        : at(words, nounPhraseAt(words)?.end ?? -1).low === 'for' || hasWord(words, 'every');
    const tried = nounPhraseAt(subject);
    return isTried && tried && !isAnimate(tried) && !hasWord(subject, 'life')
        ? { task: [...lex('to try').slice(1), ...subject], span }
        : null;
}

/** "Went a month without sugar", "spent a week living on rice": the span comes before the trial. */
function fromStretch(action: Phrase, { lex }: Idea): { task: Phrase; span: string } | null {
    const isSpent = ['go', 'spend', 'last', 'survive', 'do'].includes(
        first(action).verb?.base ?? '',
    );
    const duration = isSpent ? durationAt(action, 1) : null;
    if (!duration || /^(?:sec|min)/.test(last(duration).low)) return null;
    const trial = action.slice(duration.length + 1);
    const span = say(duration);
    if (first(trial).low === 'without') return { task: [...lex('to go').slice(1), ...trial], span };
    const isKeptUp =
        isVerb(first(trial), 'ing') &&
        /^(?:day|week|month)$/.test(last(duration).singular) &&
        hasWord(trial, 'only', 'every', 'like', 'without', 'living');
    return isKeptUp ? { task: trial, span } : null;
}

function fromClause(idea: Idea): { task: Phrase; span?: string } | null {
    const { clause, main, rest } = idea;
    const isDare = first(main).low === 'can' && isWord(at(main, 1), 'i', 'we');
    const limit = isDare ? findSpan(main, 'in', 'for') : undefined;
    if (limit) return { task: main.slice(2), span: limit };
    const action = clause ? (isSpeakers(clause) ? actionOf(clause.predicate) : []) : main;
    const stretch = fromStretch(action, idea);
    if (stretch) return stretch;
    const verb = first(action);
    const span =
        verb.meaning === 'learns' ? findSpan(action, 'for', 'in') : findSpan(action, 'for');
    const only = clause?.predicate.slice(0, 1).find((token) => token.low === 'only');
    const isTrial =
        verb.verb?.base === 'try' &&
        (isVerb(at(action, 1), 'ing') || at(action, 1).sense?.kind === 'skill');
    const isMishap =
        inGroup(verb, 'states') ||
        ['fails', 'forgets', 'loses', 'waits'].includes(verb.meaning ?? '') ||
        (verb.meaning === 'avoids' && !hasWord(main, 'every')) ||
        (hasWord(main, 'been') && at(action, 2).sense?.cast !== undefined) ||
        hasWord(main, 'accidentally', 'wrong', 'stuck');
    if (verb.tag !== 'verb' || (!clause && !isVerb(verb, 'ing')) || isMishap) return null;
    return span ||
        isTrial ||
        rest.some(({ tokens }) => isThenAndNow(tokens) && verb.meaning === 'learns')
        ? { task: innerAction(only ? [verb, only, ...action.slice(1)] : action), span }
        : null;
}

/** Something that the speaker tried, usually for a set time. */
export function readExperiment(idea: Idea): Draft | null {
    const trial =
        fromClause(idea) ??
        (idea.clause || idea.template === 'day-in-life' ? null : fromFragment(idea));
    if (!trial || shortAction(trial.task).length === 0 || idea.twist.length > 0) return null;
    return {
        form: 'experiment',
        task: trial.task,
        thing: findThing(shortAction(trial.task)),
        clause: idea.clause,
        traits: ['me'],
        slots: { span: trial.span, claim: idea.clause ? say(idea.main) : undefined },
    };
}
