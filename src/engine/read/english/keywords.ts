import type { VerbGroup } from './lexicon';
import { headOf, labelOf } from './slots/thing';
import { isSubstantial, nounPhrasesIn, type NounPhrase } from './syntax/nounPhrase';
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

/** Alone, such a word could head a video about anything: "start", "boy", "bag". */
export function isWeak(phrase: Phrase): boolean {
    const word = first(phrase);
    if (phrase.length !== 1 || word.isName) return false;
    if (
        isCue(
            word,
            'vague',
            'generic',
            'slight',
            'weak',
            'reasons',
            'types',
            'unit',
            'mistakes',
            'tips',
        )
    )
        return true;
    if (isWord(word, 'morning', 'afternoon', 'evening')) return true;
    if (word.tag === 'verb') return !isPastime(word);
    if (word.tag !== 'noun') return true;
    return !word.sense?.isListed && word.verb !== undefined && word.verb.form !== 'ing';
}

/** A verb that names a pastime or a job of work, unlike "get" or "talk". */
function isPastime(token: Token): boolean {
    const isDone = ['makes', 'cleans', 'fixes', 'learns', 'travels'].includes(token.meaning ?? '');
    const groups: VerbGroup[] = ['needsPlace', 'chains', 'wantsTo', 'reports', 'states'];
    return (
        token.tag === 'verb' &&
        !groups.some((group) => inGroup(token, group)) &&
        !isCue(token, 'weak') &&
        (isDone || token.sense?.kind === 'skill' || inGroup(token, 'changes'))
    );
}

/** A weak word may tell much beside its neighbour: "moving abroad", "waiting tables", "on mute". */
export function pairsIn(main: Phrase): Phrase[] {
    return main.flatMap((token, index) => {
        const [before, next, after] = [
            at(main, index - 1),
            at(main, index + 1),
            at(main, index + 2),
        ];
        const isLast = !isTag(after, 'noun', 'adj', 'det', 'poss');
        const isPhrasal =
            token.tag === 'verb' &&
            (isWord(next, 'abroad', 'alone') ||
                (next.tag === 'particle' && isLast && isTag(after, 'edge', 'mark', 'conj')));
        const isActivity =
            isVerb(token, 'ing') &&
            !inGroup(token, 'needsPlace') &&
            isTag(next, 'noun', 'adj') &&
            isLast &&
            isWeak([next]) &&
            !isCue(next, 'vague', 'unit');
        const isState =
            before.tag === 'be' &&
            isWord(token, 'on', 'in') &&
            isTag(next, 'noun', 'adj') &&
            isLast &&
            !next.isName;
        const isTimed = /^\d+[ap]m$/.test(token.low) && next.tag === 'noun' && isLast;
        return isPhrasal || isActivity || isState || isTimed ? [[token, next]] : [];
    });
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

/** What follows such a word is only where or how something happens. */
export function isPassing(lead: Token): boolean {
    return isTag(lead, 'prep', 'to') && !isWord(lead, 'vs', 'about', 'of', 'into');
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
    const verb = at(main, (noun?.start ?? 0) - 1);
    if (
        !noun ||
        verb.tag !== 'verb' ||
        !verb.verb ||
        inGroup(verb, 'states') ||
        ['get', 'do'].includes(verb.verb.base)
    )
        return [];
    if (isCue(word, 'time')) return [`${word.low} ${verb.verb.ing}`];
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
    const isCovered =
        word.closed || fitting.some((keyword) => keyword.toLowerCase().includes(word.low));
    return (isCovered ? fitting : [say(subject), ...fitting]).slice(0, MOST_KEYWORDS);
}
