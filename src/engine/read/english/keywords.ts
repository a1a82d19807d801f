import { headOf, labelOf } from './slots/thing';
import { isSubstantial, nounPhrasesIn, type NounPhrase } from './syntax/nounPhrase';
import { first, inGroup, isCue, isTag, say, type Phrase } from './words/token';

const LONGEST_KEYWORD = 22;
const MOST_KEYWORDS = 4;

/** The head noun with the noun before it, if any: "desk lamp" from "the cheap desk lamp". */
export function keyPhraseOf(noun: NounPhrase): Phrase {
    const label = labelOf(noun);
    if (label.some((token) => token.low === 'of' && !token.isInCompound)) return label.slice(-1);
    const head = headOf(noun);
    const start = label.indexOf(first(head));
    const modifier = label[start - 1];
    if (!modifier || modifier.tag !== 'noun' || isCue(modifier, 'unit', 'measure')) return head;
    const phrase = label.slice(Math.max(0, start - modifier.nounLength));
    return say(phrase).length > LONGEST_KEYWORD ? head : phrase;
}

/** The subject first, then names, other nouns and the activity. */
export function findKeywords(subject: Phrase, main: Phrase, opening: Phrase): string[] {
    const nouns = nounPhrasesIn(opening).filter(isSubstantial);
    const names = nouns.filter((noun) => noun.head.isName).map(headOf);
    const others = nouns
        .filter(
            (noun) =>
                main.includes(noun.head) && (noun.head.sense?.isListed || noun.core.length > 1),
        )
        .map(keyPhraseOf);
    const parts = subject
        .filter((token) => token.sense?.isListed && !token.isInCompound && !token.isName)
        .map((token) => [token])
        .reverse();
    const activities = main
        .filter(
            (token) =>
                token.tag === 'verb' &&
                (inGroup(token, 'instructs') || inGroup(token, 'changes')) &&
                token.meaning,
        )
        .map((token) => token.verb?.ing ?? '');
    const phrases = [subject, ...names, ...others, ...parts].filter(
        (phrase) =>
            phrase.length > 0 &&
            phrase.every((token) => isTag(token, 'noun', 'adj', 'num', 'verb')) &&
            !(phrase.length === 1 && isCue(first(phrase), 'vague', 'reasons', 'types')),
    );
    const keywords = [...phrases.map(say), ...activities].filter(
        (keyword) => keyword.length > 1 && keyword.length <= LONGEST_KEYWORD + 2,
    );
    return [...new Set(keywords)].slice(0, MOST_KEYWORDS);
}
