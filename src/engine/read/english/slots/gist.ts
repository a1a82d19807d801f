import { FIXED_KINDS, HANDHELD_KINDS, type Form } from '../../../brief';
import type { Draft } from '../forms/draft';
import type { Idea } from '../idea';
import { OFFER_FORMS } from '../leftovers';
import { readClause, withoutLeadIn } from '../syntax/clause';
import { isOneOf, nounPhrasesIn } from '../syntax/nounPhrase';
import {
    at,
    first,
    hasCue,
    hasTag,
    hasWord,
    inGroup,
    isCue,
    isNegative,
    isTag,
    isVerb,
    isWord,
    last,
    say,
    type Phrase,
} from '../words/token';
import { inflect, shortAction } from './task';
import { articleFor, headOf } from './thing';

const MOST_LETTERS = 28;
const LETTERS_IN_A_DIGIT = 4;
const CUTTABLE: Form[] = [
    'statement',
    'event',
    'plot',
    'situation',
    'whatif',
    'howto',
    'review',
    'experiment',
    'change',
    'routine',
    'thing',
];

/** With its numbers said in full. */
export function spokenLetters(phrase: Phrase): number {
    const spoken = say(phrase).replace(/[\d%\p{Sc}]/gu, 'x'.repeat(LETTERS_IN_A_DIGIT));
    return spoken.replace(/\P{L}/gu, '').length;
}

export function fitsHook(phrase: Phrase): boolean {
    return spokenLetters(phrase) <= MOST_LETTERS;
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
    const verb = kept.findLast((token) => isTag(token, 'verb', 'be'));
    const isClosed = isTag(last(kept), 'noun', 'particle') || isWord(last(kept), 'me', 'it');
    // A sum is the point of its sentence, and without a noun there is no picture.
    if (hasTag(words.slice(index, index + 2), 'price') || !hasTag(kept, 'noun')) return false;
    if (!verb || !isClosed || isCue(last(kept), 'vague')) return false;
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
    if (needsTheRest(kept) || verb.tag === 'be') return false;
    // "I have kept bees" is left hanging without its "for ten years".
    if (isVerb(verb, 'past', 'done', 'ing') && hasWord(kept, "'ve", 'have', 'has', 'been'))
        return false;
    const isDescribed =
        isWord(joint, 'that', 'which', 'where') &&
        hasWord(nounPhrasesIn(kept).at(-1)?.determiner ?? [], 'a', 'an', 'my', 'our') &&
        last(kept).sense?.kind !== 'abstract';
    const isPurpose =
        joint.tag === 'to' &&
        at(words, index + 1).tag === 'verb' &&
        !last(kept).sense?.cast &&
        last(kept).tag === 'noun' &&
        !inGroup(verb, 'wantsTo') &&
        !inGroup(verb, 'needsPlace');
    if (
        isDescribed ||
        isPurpose ||
        (joint.low === 'like' && !['treat', 'make'].includes(verb.verb?.base ?? ''))
    )
        return true;
    if (
        isWord(
            joint,
            'because',
            'while',
            'so',
            'after',
            'before',
            'during',
            'without',
            'until',
            'every',
        )
    )
        return true;
    return (
        isWord(joint, 'in', 'at', 'on', 'for', 'with', 'from', 'by') &&
        !inGroup(verb, 'needsPlace') &&
        !inGroup(verb, 'states') &&
        last(kept).tag === 'noun' &&
        !last(kept).sense?.cast
    );
}

/** "My battered leather armchair" is still "my armchair". */
function withoutModifiers(words: Phrase): Phrase {
    const modifiers = nounPhrasesIn(words)
        .filter(
            (noun) =>
                noun.head.sense?.isListed &&
                noun.determiner.length > 0 &&
                isOneOf(noun, HANDHELD_KINDS, FIXED_KINDS) &&
                !hasCue(
                    noun.core,
                    'container',
                    'partial',
                    'assortment',
                    'superlative',
                    'generic',
                ) &&
                !hasWord(noun.core, 'wrong', 'fake', 'own', 'other') &&
                !hasTag(noun.core, 'num', 'price', 'adv') &&
                !noun.core.some((token) => token.sense?.cast),
        )
        .flatMap((noun) => noun.core.filter((token) => !headOf(noun).includes(token)));
    return words
        .filter((token) => !modifiers.includes(token))
        .map((token, index, kept) =>
            isWord(token, 'a', 'an')
                ? { ...token, text: articleFor(at(kept, index + 1).text) }
                : token,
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
        (token, index, all) => !isCue(token, 'padding') || all.slice(0, index).some(isNegative),
    );
    const cuts =
        mark || !CUTTABLE.includes(form)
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
    const standIns = [
        isWord(first(premise), 'why') && !mark ? premise.slice(1) : [],
        form === 'howto' ? [...lex('how to'), ...inflect(task, 'base')] : [],
        traits?.includes('lesson') ? (topic ?? []) : [],
        mark || OFFER_FORMS.includes(form) || form === 'comparison'
            ? []
            : withoutModifiers(premise),
        form === 'change' || form === 'experiment' ? inflect(task, 'ing') : [],
    ];
    return whole ?? standIns.map((words) => gistOf(words, form, '')).find(Boolean);
}
