import { hasLetter } from '@/domain/text';

import type { Form } from '../../../brief';
import { OFFER_FORMS, type Draft } from '../forms/draft';
import type { Idea } from '../idea';
import { readClause, withoutLeadIn } from '../syntax/clause';
import { isAnimate, isSubstantial, nounPhrasesIn } from '../syntax/nounPhrase';
import {
    at,
    first,
    hasTag,
    hasWord,
    inGroup,
    isCue,
    isNegative,
    isTag,
    isWord,
    say,
    type Phrase,
} from '../words/token';
import { inflect, shortAction } from './task';

const MOST_LETTERS = 28;
const LETTERS_IN_A_DIGIT = 4;
const UNCUT: Form[] = ['service', 'question', 'comparison', 'notice'];

/** Short enough with its numbers said in full. */
export function isHookLength(text: string): boolean {
    const spoken = text.replace(/[\d%\p{Sc}]/gu, 'x'.repeat(LETTERS_IN_A_DIGIT));
    return [...spoken].filter(hasLetter).length <= MOST_LETTERS;
}

export function fitsHook(phrase: Phrase): boolean {
    return isHookLength(say(phrase));
}

/** These hang on what follows: "never run | before breakfast", "the only guest | who stayed". */
function needsTheRest(kept: Phrase): boolean {
    return kept.some(
        (token) =>
            isNegative(token) ||
            isCue(token, 'superlative') ||
            (token.tag === 'adj' && token.low.endsWith('est')) ||
            isWord(token, 'more', 'less', 'too', 'so', 'stop', 'should', 'every', 'better'),
    );
}

/** Whether the words before an index are a whole thought that the rest only adds to. */
function endsThought(words: Phrase, index: number): boolean {
    const [kept, joint] = [words.slice(0, index), at(words, index)];
    const object = nounPhrasesIn(kept).at(-1);
    const verb = kept.findLast((token) => isTag(token, 'verb', 'be'));
    // A sum is the point of its sentence, and without a noun there is no picture.
    if (hasTag(words.slice(index, index + 2), 'price') || object?.end !== index) return false;
    if (verb?.tag !== 'verb' || !isSubstantial(object)) return false;
    const inner = kept.findLastIndex(
        (token) =>
            isTag(token, 'wh', 'sub', 'conj') ||
            (token.tag === 'verb' && inGroup(token, 'reports') && token.meaning !== 'finds'),
    );
    if (inner >= kept.indexOf(verb)) return false;
    if (joint.tag === 'conj')
        return (
            joint.low !== 'or' &&
            (isTag(at(words, index + 1), 'verb', 'adv', 'modal', 'conj') ||
                readClause(words.slice(index + 1)) !== null)
        );
    // "I have kept bees" is left hanging without its "for ten years".
    if (needsTheRest(kept) || hasWord(kept, "'ve", 'have', 'has', 'been')) return false;
    if (isWord(joint, 'because', 'while', 'so', 'during', 'without')) return true;
    return (
        isWord(joint, 'in', 'at', 'on', 'for', 'with', 'from', 'after', 'before', 'every') &&
        !hasTag(object.core, 'num') &&
        isTag(at(kept, object.start - 1), 'verb', 'particle') &&
        !inGroup(verb, 'needsPlace') &&
        !inGroup(verb, 'states') &&
        !isAnimate(object) &&
        // "I drew a portrait" was news only with what followed it.
        (object.core.length > 1 || hasWord(object.determiner, 'my', 'our', 'your'))
    );
}

function gistOf(premise: Phrase, form: Form, mark: string): string | undefined {
    // A list's count and an offer's price are for the storyline to give away.
    if (
        form === 'list' ||
        form === 'unknown' ||
        (OFFER_FORMS.includes(form) && hasTag(premise, 'price'))
    )
        return undefined;
    if (fitsHook(premise)) return premise.length > 2 ? say(premise) + mark : undefined;
    const isClause = readClause(premise) !== null;
    const words = (
        isClause && first(premise).tag !== 'sub' ? withoutLeadIn(premise) : premise
    ).filter(
        (token, index, all) =>
            !isCue(token, 'padding') ||
            at(all, index + 1).tag === 'prep' ||
            all.slice(0, index).some(isNegative),
    );
    const cuts =
        mark || UNCUT.includes(form)
            ? []
            : words
                  .slice(0, MOST_LETTERS / 2)
                  .flatMap((_, index) =>
                      endsThought(words, index) ? [words.slice(0, index)] : [],
                  );
    const gist = [...cuts, words].findLast(
        (kept) => kept.length > 2 && fitsHook(kept) && (!isClause || readClause(kept)),
    );
    return gist && say(gist) + mark;
}

/** The premise in a hook's few words, unless cutting it would bend its grammar or its meaning. */
export function findGist(
    { lex }: Idea,
    draft: Draft,
    premise: Phrase,
    mark: string,
): string | undefined {
    const { form, headline, traits, topic } = draft;
    const task = shortAction(draft.task ?? []);
    const whole = [headline ?? [], premise].map((words) => gistOf(words, form, mark)).find(Boolean);
    const isEffort = form === 'change' || form === 'experiment';
    const standIns = [
        isWord(first(premise), 'why') && !mark ? premise.slice(1) : [],
        form === 'howto' ? [...lex('how to'), ...inflect(task, 'base')] : [],
        traits?.includes('lesson') ? (topic ?? []) : [],

        isEffort && !hasTag(task, 'to') ? inflect(task, 'ing') : [],
    ];
    return whole ?? standIns.map((words) => gistOf(words, form, '')).find(Boolean);
}
