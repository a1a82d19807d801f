import type { VerbGroup } from './lexicon';
import { headOf, labelOf } from './slots/thing';
import { isSubstantial, nounPhrasesIn, type NounPhrase } from './syntax/nounPhrase';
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
    type Phrase,
    type Token,
} from './words/token';

const LONGEST_KEYWORD = 22;
const MOST_KEYWORDS = 4;
const MOST_WORDS = 3;

function isKeyPhrase(words: Phrase): boolean {
    const opener = first(words);
    const isTelling =
        !isWord(opener, 'minute', 'minutes', 'min', 'hour', 'month', 'year', 'time') &&
        !isCue(opener, 'measure', 'superlative', 'praise', 'opinion', 'drawback', 'faint');
    const isNatural =
        opener.tag === 'noun'
            ? opener.nounLength === 1
            : opener.tag === 'adj' && words.length === 2;
    return (
        isTelling &&
        isNatural &&
        words.length <= MOST_WORDS &&
        !hasTag(words, 'conj') &&
        say(words).length <= LONGEST_KEYWORD
    );
}

/** The head noun with the words that say what sort it is: "desk lamp" from "a cheap desk lamp". */
export function keyPhraseOf(noun: NounPhrase): Phrase {
    const label = labelOf(noun);
    if (label.some((token) => token.low === 'of' && !token.isInCompound)) return label.slice(-1);
    const head = headOf(noun);
    return (
        label
            .map((_, index) => label.slice(index))
            .find((words) => words.length > head.length && isKeyPhrase(words)) ?? head
    );
}

function isTaggable(phrase: Phrase): boolean {
    const isEmpty =
        phrase.length === 1 &&
        isCue(first(phrase), 'vague', 'generic', 'reasons', 'types', 'unit', 'mistakes', 'tips');
    return (
        phrase.length > 0 &&
        !isEmpty &&
        phrase.every((token) => isTag(token, 'noun', 'adj', 'num', 'poss')) &&
        hasTag(phrase, 'noun')
    );
}

/** A verb that names a pastime, unlike "get" or "start". */
function isActivity(token: Token): boolean {
    const groups: VerbGroup[] = ['needsPlace', 'chains', 'wantsTo', 'reports', 'states'];
    return (
        token.tag === 'verb' &&
        token.low.length > 3 &&
        !groups.some((group) => inGroup(token, group)) &&
        !['do', 'come'].includes(token.verb?.base ?? '')
    );
}

/** The subject first, then names, the subject's head noun, other nouns and the activity. */
export function findKeywords(subject: Phrase, main: Phrase, opening: Phrase): string[] {
    const nouns = nounPhrasesIn(opening).filter(isSubstantial);
    const names = nouns.filter((noun) => noun.head.isName).map(headOf);
    const head =
        last(subject).sense?.isListed && !last(subject).isName && !isCue(last(subject), 'venueHead')
            ? subject.slice(-last(subject).nounLength)
            : [];
    const others = nouns
        .filter(
            (noun) =>
                main.includes(noun.head) &&
                !isWord(at(opening, noun.start - 1), 'by', 'near') &&
                !subject.includes(first(noun.core)) &&
                (noun.head.sense?.isListed || noun.core.length > 1 || nouns.length <= 2),
        )
        .map(keyPhraseOf);
    const phrases = [subject, ...names, head, ...others].filter(isTaggable).map(say);
    const activities = main.filter(
        (token) => isActivity(token) && (phrases.length < 2 || inGroup(token, 'changes')),
    );
    const keywords = [...phrases, ...activities.map((token) => token.verb?.ing ?? '')];
    const fitting = [...new Set(keywords)].filter(
        (keyword) => keyword.length > 1 && keyword.length <= LONGEST_KEYWORD + 2,
    );
    const word = last(subject);
    const isCovered =
        word.closed || fitting.some((keyword) => keyword.toLowerCase().includes(word.low));
    return (isCovered ? fitting : [word.text, ...fitting]).slice(0, MOST_KEYWORDS);
}
