import { canBeSubject } from '../tagging/position';
import {
    at,
    first,
    inGroup,
    isCue,
    isNegative,
    isTag,
    isVerb,
    isWord,
    skip,
    type Phrase,
    type Token,
} from '../words/token';
import { nounPhraseAt, type NounPhrase } from './nounPhrase';

/** A subject and what is said of it. */
export interface Clause {
    subject: Phrase;
    /** Null when the subject is a pronoun or an activity. */
    actor: NounPhrase | null;
    /** From any adverbs before the verb to the end. */
    predicate: Phrase;
    /** The word that carries the tense. */
    finite: Token;
}

/** Without an opening such as "every night", "at 3am" or "if you rent,". */
export function withoutLeadIn(phrase: Phrase): Phrase {
    const words = skip(phrase, (token) => isTag(token, 'adv', 'conj') && !isNegative(token));
    const opener = first(words);
    const comma = words.findIndex((token) => token.low === ',');
    if (comma > 0 && (isTag(opener, 'prep', 'sub', 'to') || isWord(opener, 'when', 'every')))
        return words.slice(comma + 1);

    if (isTag(opener, 'pron', 'poss', 'verb', 'wh')) return words;
    const start = opener.tag === 'prep' ? 1 : 0;
    const noun = nounPhraseAt(words, start);
    const isAdverbial =
        opener.tag === 'prep' ||
        (noun !== null &&
            isCue(noun.head, 'time', 'day') &&
            isWord(opener, 'every', 'each', 'last', 'next', 'this', 'one'));
    const after = words.slice(noun?.end ?? start + 1);
    if (first(after).low === 'later' && noun && isCue(noun.head, 'unit')) return after.slice(1);
    return isAdverbial && isTag(first(after), 'pron', 'det', 'poss') ? after : words;
}

/** The index of the subject's own verb, past those of any relative clause. */
function findOwnVerb(words: Phrase, from: number): number {
    let openClauses = 0;
    for (let index = from; index < words.length; index++) {
        const [before, token] = [at(words, index - 1), at(words, index)];
        if (token.tag === 'sub') break;
        const isNewSubject =
            (canBeSubject(token) ||
                token.tag === 'poss' ||
                isWord(token, 'the', 'most') ||
                (index === from &&
                    isTag(token, 'noun', 'adj') &&
                    !isWord(token, 'last', 'next') &&
                    !isCue(token, 'day')) ||
                (token.low === 'every' && !isCue(at(words, index + 1), 'time', 'day'))) &&
            token.low !== "'s";
        if (token.tag === 'wh' || (isNewSubject && before.tag === 'noun')) openClauses++;
        else if (isWord(token, 'i', 'we', 'he', 'she', 'they') && !isTag(before, 'wh', 'conj'))
            openClauses++;
        else if (
            isWord(token, 'you', 'it') &&
            isTag(before, 'prep', 'verb') &&
            at(words, index + 1).isFinite
        )
            openClauses++;
        else if (token.isFinite && before.tag !== 'conj' && openClauses-- === 0) return index;
    }
    return -1;
}

export function readClause(phrase: Phrase): Clause | null {
    const words = withoutLeadIn(phrase);
    const opener = first(words);
    if (opener.low === 'not' && /^(?:all|every)/.test(at(words, 1).low)) {
        const denied = readClause(words.slice(1));
        return denied && { ...denied, subject: [opener, ...denied.subject], actor: null };
    }
    if ((opener.tag === 'num' || isWord(opener, 'most', 'none')) && at(words, 1).low === 'of') {
        const whole = isWord(at(words, 2), 'us', 'them') ? null : readClause(words.slice(2));
        if (whole?.actor)
            return { ...whole, subject: [...words.slice(0, 2), ...whole.subject], actor: null };
    }
    const actor = nounPhraseAt(words);
    const isPronoun =
        canBeSubject(opener) ||
        (opener.low === 'me' && at(words, 1).low === 'and') ||
        (isWord(opener, 'that', 'both', 'all') && at(words, 1).isFinite);
    if (!actor && !isPronoun && !isVerb(opener, 'ing') && opener.low !== 'being') return null;
    const verbIndex = findOwnVerb(words, actor?.end ?? 1);
    if (verbIndex < 0) return null;
    let split = verbIndex;
    while (
        at(words, split - 1).tag === 'adv' &&
        !isWord(at(words, split - 1), 'upstairs', 'downstairs', 'here', 'else', 'abroad', 'alone')
    )
        split--;
    // In "tidying before the guests come", the only verb is the time clause's.
    if (
        at(words, verbIndex).tag === 'verb' &&
        words
            .slice(1, split)
            .some(
                (token, index) =>
                    isWord(token, 'before', 'after', 'until', 'since', 'like') &&
                    isTag(at(words, index + 2), 'det', 'poss'),
            )
    )
        return null;
    return {
        subject: words.slice(0, split),
        actor,
        predicate: words.slice(split),
        finite: at(words, verbIndex),
    };
}

export function isSpeakers({ subject, actor }: Clause): boolean {
    const isWithSpeaker =
        actor !== null &&
        isWord(at(subject, actor.end), 'and') &&
        isWord(at(subject, actor.end + 1), 'i');
    return isWord(first(subject), 'i', 'we', 'me') || isWithSpeaker;
}

export function isPast({ finite, predicate, actor }: Clause): boolean {
    if (
        isWord(finite, 'was', 'were', "wasn't", "weren't", "didn't", "couldn't") ||
        isVerb(finite, 'past') ||
        (!finite.verb && finite.low.endsWith('ed'))
    )
        return true;
    return (
        finite.verb?.mayBePast === true &&
        !actor?.head.isPlural &&
        !predicate.some((token) => isCue(token, 'habit'))
    );
}

export function isCommand(phrase: Phrase): boolean {
    const opener = first(skip(withoutLeadIn(phrase), (token) => token.tag === 'adv'));
    return isVerb(opener, 'base') || isWord(opener, "don't", "let's", 'be');
}

/** From the verb that says what is done: "has been hiding socks" gives "hiding socks". */
export function fromMainVerb(predicate: Phrase): Phrase {
    const words = skip(predicate, (token) => isTag(token, 'adv', 'be', 'modal'));
    const verb = first(words);
    const after = skip(words.slice(1), (token) => isTag(token, 'adv', 'be'));
    const isHelper = ['have', 'do', 'keep'].includes(verb.verb?.base ?? '');
    if (isHelper && first(after).tag === 'verb') return after;
    if (isWord(verb, 'going') && first(after).tag === 'to' && at(after, 1).tag === 'verb')
        return after.slice(1);
    return verb.tag === 'verb' ? words : [];
}

/** The action of a predicate, if its subject does it: not denied, nearly done or undergone. */
export function actionOf(predicate: Phrase): Phrase {
    const action = fromMainVerb(predicate);
    const helpers = predicate.slice(0, predicate.length - action.length);
    const isPassive =
        helpers.some((token) => token.tag === 'be') && isVerb(first(action), 'past', 'done');
    return isPassive || helpers.some((token) => isNegative(token) || isCue(token, 'hedge'))
        ? []
        : action;
}

/** "Tried baking bread" and "learning to swim" are about the second verb. */
export function innerAction(action: Phrase): Phrase {
    const verb = first(action);
    if (!inGroup(verb, 'attempts')) return action;
    const after = action.slice(at(action, 1).tag === 'to' ? 2 : 1);
    return isVerb(first(after), 'base', 'ing') && !inGroup(first(after), 'states') ? after : action;
}
