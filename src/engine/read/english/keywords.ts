import { headOf, labelOf } from './slots/thing';
import { isSubstantial, nounPhrasesIn, type NounPhrase } from './syntax/nounPhrase';
import { isPassing, isPastime, isWeak, pairsIn } from './weakWords';
import {
    at,
    first,
    hasCue,
    hasTag,
    inGroup,
    isCue,
    isTag,
    isVerb,
    isWord,
    last,
    say,
    until,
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
    // "First job" and "last train" are names of their own.
    if (isWeak(head) && isWord(at(label, label.length - 2), 'first', 'last'))
        return label.slice(-2);
    return (
        label
            .map((_, index) => label.slice(index))
            .find((words) => words.length > head.length && isKeyPhrase(words)) ?? head
    );
}

function isTaggable(phrase: Phrase): boolean {
    return (
        !isWeak(phrase) &&
        phrase.every((token) => isTag(token, 'noun', 'adj', 'num', 'poss')) &&
        hasTag(phrase, 'noun')
    );
}

/** A brand may stand before the noun that it sells: "Lidl" in "Lidl bakery cookies". */
function namesIn(noun: NounPhrase): Phrase {
    if (noun.head.isName) return headOf(noun);
    const name = until(noun.core, (token) => !token.isName);
    return last(name).sense?.isListed && !hasCue(name, 'day') ? name : [];
}

/** One word that is not the subject earns a tag only if it names a sort of thing or an occasion. */
function standsAlone({ head, kind }: NounPhrase, lead: Token): boolean {
    if (isCue(head, 'celebration') || (lead.low === 'during' && head.verb?.form === 'ing'))
        return true;

    return (
        head.sense?.isListed === true &&
        (!isPassing(lead) || kind === 'pet') &&
        !['abstract', 'body', 'fixture'].includes(kind)
    );
}

/** A weak subject is tagged with what is done to it or in it: "raising my prices", "night swimming". */
function withItsVerb(word: Token, main: Phrase): string[] {
    const noun = nounPhrasesIn(main).find(({ head }) => head === word);
    const lead = at(main, (noun?.start ?? 0) - 1);
    const isPlaced = lead.tag === 'prep' && noun?.tokens.length === 1;
    const verb = isPlaced ? at(main, noun.start - 2) : lead;
    if (
        !noun ||
        verb.tag !== 'verb' ||
        !verb.verb ||
        inGroup(verb, 'states') ||
        ['get', 'do'].includes(verb.verb.base)
    )
        return [];
    if (isPlaced) return [`${verb.verb.ing} ${say([lead, word])}`];
    if (isCue(word, 'time')) return isCue(word, 'unit') ? [] : [`${word.low} ${verb.verb.ing}`];
    const isAny = isWord(first(noun.tokens), 'a', 'an', 'one');
    const plural = /(?:[sxyo]|[cs]h)$/.test(word.low) ? say(noun.tokens) : `${word.low}s`;
    return [`${verb.verb.ing} ${isAny ? plural : say([...noun.determiner, word])}`];
}

/** The subject first, then names, compounds, the subject's head noun and the activity. */
export function findKeywords(subject: Phrase, main: Phrase, opening: Phrase): string[] {
    const nouns = nounPhrasesIn(opening).filter(isSubstantial);
    const word = last(subject);
    const isSort =
        word.sense?.isListed &&
        word.sense.kind !== 'abstract' &&
        !word.isName &&
        !isCue(word, 'venueHead');
    const others = nouns.flatMap((noun) => {
        const [lead, phrase] = [at(opening, noun.start - 1), keyPhraseOf(noun)];
        const isApart =
            main.includes(noun.head) &&
            !subject.includes(noun.head) &&
            !isWord(lead, 'by', 'near', 'above', 'like');
        // In "fruit shops reject", the last word is a verb.
        const isClause =
            first(phrase).isPlural && phrase.length > 1 && noun.head.verb?.form === 'base';
        return isApart && !isClause && (phrase.length > 1 || standsAlone(noun, lead))
            ? [phrase]
            : [];
    });
    const names = nouns.map(namesIn).filter((name) => name.length > 0 && !hasCue(name, 'terms'));
    const phrases = [
        subject,
        ...names,
        ...others,
        isSort ? subject.slice(-word.nounLength) : [],
    ].filter((phrase) => phrase.length > 0 && isTaggable(phrase));
    const pairs = phrases.length === 0 ? pairsIn(main).map(say) : [];
    const activities = main.filter(
        (token) =>
            isPastime(token) &&
            token.verb?.form !== 's' &&
            token.verb?.form !== 'done' &&
            (phrases.length < 2 || inGroup(token, 'changes')),
    );
    const keywords = [
        ...phrases.map(say),
        ...pairs,
        ...(isWeak(subject) ? withItsVerb(word, main) : []),
        ...activities.map((token) => token.verb?.ing ?? ''),
    ];
    const fitting = [...new Set(keywords)].filter(
        (keyword) => keyword.length > 1 && keyword.length <= LONGEST_KEYWORD + 2,
    );
    const ing = word.verb?.ing ?? '';
    const isCovered =
        word.closed || fitting.some((keyword) => keyword.toLowerCase().includes(word.low));
    return (
        isCovered
            ? fitting
            : [
                  isVerb(word, 'base') && ing.startsWith(say(subject)) ? ing : say(subject),
                  ...fitting,
              ]
    ).slice(0, MOST_KEYWORDS);
}
