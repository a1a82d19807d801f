import { FIXED_KINDS, HANDHELD_KINDS } from '../../../brief';
import type { Draft } from '../forms/draft';
import type { Idea } from '../idea';
import { clauseSlots } from '../slots/clauses';
import { lacksArticle, withArticle } from '../slots/thing';
import { isOneOf, nounPhraseAt } from '../syntax/nounPhrase';
import { at, hasWord, inGroup, isCue, isWord, say, type Token } from '../words/token';

const TREATMENTS = [
    'pedicure',
    'manicure',
    'trim',
    'rescue',
    'revival',
    'removal',
    'treatment',
    'correction',
    'lamination',
    'organization',
    'organisation',
    'reset',
    'rescape',
];

function namesWork(token: Token): boolean {
    const isVerbal = inGroup(token, 'changes') || token.meaning === 'fixes';
    const isObject = token.sense?.isListed && !['service', 'abstract'].includes(token.sense.kind);
    return (
        isCue(token, 'change') ||
        isWord(token, ...TREATMENTS) ||
        (isVerbal && !isObject && !token.isPlural)
    );
}

/** "Torn tent repair" is about the tent. */
function withoutJobName({ lex }: Idea, draft: Draft): Draft | null {
    const { thing } = draft;
    if (!thing || thing.core.length < 2 || !namesWork(thing.head)) return null;
    const words = lex(say(thing.tokens.slice(0, thing.tokens.indexOf(thing.head))));
    const object = nounPhraseAt(words);
    return object?.end === words.length
        ? { ...draft, thing: object, meaning: draft.meaning ?? thing.head.meaning }
        : null;
}

/** "Bench from an old bed" names the result first. */
function fromMaterial({ main, lex }: Idea, draft: Draft): Draft | null {
    const result = nounPhraseAt(main);
    if (!result || draft.slots?.goal || draft.task?.length) return null;
    const link = result.end + Number(isWord(at(main, result.end), 'made', 'built'));
    if (!isWord(at(main, link), 'from', 'out')) return null;
    const source = nounPhraseAt(main, link + (at(main, link + 1).low === 'of' ? 2 : 1));
    const isMaterial =
        source?.end === main.length &&
        !hasWord(source.determiner, 'the') &&
        !isWord(source.head, 'skip', 'dumpster', 'bin', 'barn', 'attic', 'loft', 'garage') &&
        isOneOf(source, HANDHELD_KINDS, FIXED_KINDS);
    if (!isMaterial) return null;
    const goal = lacksArticle(result) ? withArticle(say(result.tokens)) : say(result.tokens);
    const sides = { ...clauseSlots('a', source.tokens), ...clauseSlots('b', lex(goal)) };
    return { ...draft, thing: source, slots: { ...draft.slots, goal, ...sides } };
}

/** Makes sure that a makeover's `thing` is what gets worked on. */
export function withWorkpiece(idea: Idea, draft: Draft): Draft {
    if (draft.form !== 'change') return draft;
    return fromMaterial(idea, draft) ?? withoutJobName(idea, draft) ?? draft;
}
