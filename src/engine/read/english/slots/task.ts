import type { BriefSlots } from '../../../brief';
import { sayToCreator } from '../syntax/secondPerson';
import {
    at,
    first,
    hasTag,
    inGroup,
    isCue,
    isTag,
    isWord,
    last,
    say,
    trim,
    until,
    type Phrase,
    type Token,
} from '../words/token';
import { durationAt } from './span';

/** Beyond this, modifiers are dropped from the end where the rest stays true. */
const COMFORTABLE_TASK = 30;
const LONGEST_TASK = 64;

/** Puts a verb phrase's verbs, also those joined by "and", into another form. */
export function inflect(action: Phrase, form: 'base' | 'ing'): Phrase {
    const verb = first(action).verb;
    const own = until(
        action,
        (token, index) =>
            index > 0 &&
            (isTag(token, 'sub', 'wh') ||
                isWord(token, 'i', 'he', 'she', 'we', 'they') ||
                (token.tag === 'to' && verb?.form === 'base')),
    );
    return action.map((token, index) => {
        const isJoined =
            index < own.length &&
            token.tag === 'verb' &&
            at(action, index - (at(action, index - 1).tag === 'adv' ? 2 : 1)).tag === 'conj' &&
            token.verb?.form === verb?.form;
        return token.verb && (index === 0 || isJoined)
            ? { ...token, text: token.verb[form] }
            : token;
    });
}

function endsTask(action: Phrase, index: number): boolean {
    const [token, next] = [at(action, index), at(action, index + 1)];
    if (isTag(token, 'mark', 'sub') || isWord(token, 'but', 'then')) return true;
    if (isWord(token, 'when', 'until', 'using') || (token.low === 'from' && next.low === 'when'))
        return index > 1;
    if (token.low === 'in' && next.tag === 'num' && last(action).low === 'steps') return true;
    if (token.low === 'having' && index > 2 && /past|done/.test(next.verb?.form ?? '')) return true;
    if (token.low === 'for' && isWord(next, 'beginners', 'dummies')) return true;
    if (token.low === 'made' && isWord(next, 'easy', 'simple')) return true;
    if (isWord(token, 'just', 'only', 'even') && (next.tag === 'sub' || next.low === 'when'))
        return true;
    if (at(action, index + (durationAt(action, index)?.length ?? -index)).low === 'ago')
        return true;
    if (token.tag === 'conj')
        return (
            (index > 1 || next.tag === 'pron') &&
            (isTag(next, 'verb', 'pron', 'adv', 'be', 'modal') ||
                action.slice(index).some((word) => word.isFinite))
        );
    if (isWord(token, 'for', 'in', 'after', 'under', 'on'))
        return (
            durationAt(action, index + 1) !== null ||
            (hasTag(action.slice(index + 1, index + 3), 'price') && !isTag(next, 'det', 'poss'))
        );
    if (isWord(token, 'last', 'next', 'this'))
        return isCue(next, 'time', 'day') && !isTag(at(action, index - 1), 'det', 'poss', 'prep');
    if (token.low === 'the' && isCue(next, 'time'))
        return (
            at(action, index - 1).tag !== 'prep' && isWord(at(action, index + 2), 'before', 'after')
        );
    if (token.low === 'vlog') return next.tag === 'edge' && at(action, index - 1).tag === 'noun';
    return isWord(token, 'today', 'yesterday', 'tomorrow', 'tonight');
}

function canCutAt(action: Phrase, token: Token, index: number): boolean {
    const before = at(action, index - 1);
    const isPurpose =
        token.tag === 'to' &&
        at(action, index + 1).tag === 'verb' &&
        !inGroup(first(action), 'wantsTo') &&
        first(action).verb?.base !== 'get';
    if (isPurpose && (before.tag === 'noun' || before.low === 'myself')) return true;
    if (isWord(token, 'before', 'after') && index > 2) return at(action, index + 1).tag !== 'num';
    if (
        before.tag !== 'noun' ||
        isCue(before, 'vague') ||
        durationAt(action, index - 2) ||
        (inGroup(first(action), 'wantsTo') && hasTag(action.slice(index), 'to'))
    )
        return false;
    if (token.tag === 'wh' || isWord(token, 'i', 'we', 'you'))
        return !hasTag(action.slice(0, index), 'wh');
    const own = action.slice(
        action.findLastIndex((word, place) => place < index && word.tag === 'verb'),
        index,
    );
    const isNeeded =
        (inGroup(first(own), 'needsPlace') ||
            (token.low === 'from' && at(action, index + 1).verb?.form === 'ing')) &&
        !hasTag(own, 'prep', 'to') &&
        !isWord(token, 'without', 'before', 'after', 'during', 'by', 'like') &&
        first(own).verb?.base !== 'make';
    return (
        token.tag === 'prep' &&
        !isWord(token, 'of', 'than', 'as', 'into', 'about', 'past') &&
        !isNeeded &&
        !hasTag(action.slice(0, index), 'wh')
    );
}

/** "With me" invites the viewer along, and is no part of what is done. */
export function withoutInvitation(phrase: Phrase): Phrase {
    return phrase.filter(
        (_, index) =>
            ![index, index - 1].some(
                (start) =>
                    at(phrase, start).cues.routine === 2 && at(phrase, start + 2).low !== 'and',
            ),
    );
}

/** The verb and what it needs, short enough to say. Empty when there is no such phrase. */
export function shortAction(phrase: Phrase): Phrase {
    const action = withoutInvitation(phrase);
    if ((first(action).tag !== 'verb' || !first(action).verb) && !isWord(first(action), 'be'))
        return [];
    let words = trim(until(action, (_, index) => index > 0 && endsTask(action, index)));
    while (say(words).length > COMFORTABLE_TASK) {
        const current = words;
        const cut = current.findLastIndex((token, index) => canCutAt(current, token, index));
        if (cut < 0) break;
        words = current.slice(0, cut);
    }
    const isCutShort =
        isTag(last(words), 'det', 'poss', 'to') ||
        (words.length === 1 &&
            (inGroup(first(words), 'reports') || inGroup(first(words), 'needsPlace')));
    if (isCutShort) words = until(action, (token) => token.tag === 'mark');
    const isVague =
        isWord(at(words, 1), 'this', 'it', 'that', 'them') &&
        (at(words, 1).tag === 'pron' || (words.length <= 3 && last(words).tag !== 'noun'));
    const isReport =
        inGroup(first(words), 'reports') &&
        !hasTag(words, 'wh') &&
        words.slice(1).some((token) => token.isFinite);
    const isChained =
        first(words).low === 'go' &&
        at(words, 1).verb?.form === 'base' &&
        at(words, 1).classes.startsWith('v');
    const isCount =
        words.length === 2 && last(words).tag === 'num' && !/\d\D/.test(last(words).low);
    return isVague || isCount || isReport || isChained || say(words).length > LONGEST_TASK
        ? []
        : words;
}

export function taskSlots(task: Phrase): BriefSlots {
    if (task.length === 0) return {};
    const base = inflect(task, 'base');
    return {
        task: say(base),
        'task.ing': say(inflect(task, 'ing')).replace(/^be\b/, 'being'),
        'task.you': sayToCreator(base),
    };
}
