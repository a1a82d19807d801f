import type { BriefSlots } from '../../../brief';
import { buildOf } from '../build';
import { readClause } from '../syntax/clause';
import { nounPhraseAt, nounPhrasesIn } from '../syntax/nounPhrase';
import { at, first, hasTag, isTag, isWord, last, say, trim, type Phrase } from '../words/token';
import { spokenLetters } from './gist';

/** Leaves a hook room for a few words after it. */
const MOST_LETTERS = 26;

/** How well the words from an index stand alone as an echo: "Without an oven?". 0 is not at all. */
function standing(words: Phrase, index: number): number {
    const [before, tail] = [at(words, index - 1), words.slice(index)];
    const opener = first(tail);
    if (isTag(before, 'wh', 'sub', 'conj') && readClause(tail)) return 3;
    if (isWord(before, 'that', 'which') && tail.slice(0, 2).some((token) => token.isFinite))
        return isTag(opener, 'be', 'modal') ? 0 : 3;
    if (isWord(opener, 'without', 'inside') || (opener.low === 'with' && at(tail, 1).low === 'no'))
        return 3;
    if (tail.some((token) => token.isFinite)) return 0;
    if (
        isWord(opener, 'in', 'for', 'after', 'under', 'at') &&
        hasTag(tail.slice(0, 3), 'num', 'price')
    )
        return 2;
    const isObject = isTag(before, 'verb', 'prep', 'to', 'be', 'particle') || before.low === 'not';
    const startsNoun = nounPhrasesIn(words).some(({ start }) => start === index);
    // "The kitchen" and "my sofa" are known already. "A kitchen" is news.
    const isNews = !isTag(opener, 'poss') && !isWord(opener, 'the') && !opener.isName;
    return isObject && startsNoun && isNews && !isWord(before, 'of', 'as') ? 1 : 0;
}

function isTelling(tail: Phrase): boolean {
    const content = tail.filter((token) =>
        isTag(token, 'noun', 'verb', 'adj', 'adv', 'num', 'price'),
    );
    const needed = first(tail).low === 'without' ? 1 : 2;
    return (
        content.length >= needed &&
        spokenLetters(tail) <= MOST_LETTERS &&
        !hasTag(tail, 'mark') &&
        !isTag(last(tail), 'prep', 'to', 'be')
    );
}

/** English saves its news for last, so the end of the first thought is what sets an idea apart. */
export function sparkSlots(premise: Phrase): BriefSlots {
    const words = trim(premise);
    const from = Math.max(1, nounPhraseAt(words)?.end ?? 1);
    let best: { tail: Phrase; score: number } | undefined;
    for (
        let index = Math.max(from, words.length - MOST_LETTERS / 2);
        index < words.length;
        index++
    ) {
        const tail = words.slice(index);
        const score = isTelling(tail) ? standing(words, index) : 0;
        if (score > (best?.score ?? 0)) best = { tail, score };
    }
    return best ? { spark: say(best.tail), 'spark.object': buildOf(best.tail).object } : {};
}
