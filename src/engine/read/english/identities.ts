import { isPast, readClause } from './syntax/clause';
import { isAnimate, nounPhraseAt, type NounPhrase } from './syntax/nounPhrase';
import {
    at,
    first,
    hasCue,
    hasTag,
    hasWord,
    isTag,
    isVerb,
    isWord,
    last,
    say,
    skip,
    trim,
    type Lex,
    type Phrase,
} from './words/token';

export interface Told {
    opening: Phrase;
    /** A whole clause, or empty. */
    twist: Phrase;
}

export function definite({ determiner, core, head }: NounPhrase, lex: Lex): Phrase {
    const needsThe =
        isWord(first(determiner), 'a', 'an') || (determiner.length === 0 && !head.isName);
    return [...(needsThe ? lex('the') : determiner), ...core];
}

/** Makes a clause of a character whose only verb went to the twist. */
function introduce(subject: Phrase, actor: NounPhrase, lex: Lex): Phrase {
    const relative = skip(subject.slice(actor.end), (token) => token.tag === 'wh');
    if (first(skip(relative, (token) => token.tag === 'adv')).isFinite)
        return [...actor.tokens, ...relative];

    const [has, is] = actor.head.isPlural ? ['have', 'are'] : ['has', 'is'];
    return [...subject, ...lex(isAnimate(actor) ? `${has} a secret` : `${is} a mystery`)];
}

/** The character opens the story, and what is said of them is the twist. */
function unmasked(subject: Phrase, actor: NounPhrase, predicate: Phrase, lex: Lex): Told {
    return {
        opening: introduce(subject, actor, lex),
        twist: [...definite(actor, lex), ...predicate],
    };
}

function wasSoAllAlong(predicate: Phrase): boolean {
    const words = trim(predicate);
    return (
        hasTag(words.slice(0, 2), 'be') &&
        !hasTag(words, 'mark', 'conj') &&
        !hasTag(words.slice(1), 'verb') &&
        words.some((token) => token.sense?.cast) &&
        /(?:all along|(?:the|this) (?:whole|entire) time)$/.test(say(words))
    );
}

/** "The cleaner is actually the owner", or "turns out to be". */
export function splitIdentity(tokens: Phrase, lex: Lex): Told | null {
    const clause = readClause(tokens);
    if (!clause?.actor || clause.subject.some((token) => token.tag === 'mark')) return null;
    const { actor, subject, predicate, finite } = clause;
    const isRevealed = finite.verb?.base === 'turn' && at(predicate, 1).low === 'out';
    const turnsOut = isRevealed && isWord(at(predicate, 3), 'be');
    const deed =
        isRevealed && !isPast(clause) && at(predicate, 2).tag === 'to' ? at(predicate, 3) : null;
    if (deed && isWord(deed, 'belong', 'have', 'own', 'know', 'live', 'work')) {
        const verb = actor.head.isPlural ? deed.low : `${deed.low}s`.replace('haves', 'has');
        return unmasked(
            subject,
            actor,
            [{ ...deed, text: verb, isFinite: true }, ...predicate.slice(4)],
            lex,
        );
    }
    const isUnmasked =
        finite.tag === 'be' &&
        isWord(at(predicate, 1), 'actually', 'secretly', 'really') &&
        isAnimate(actor);
    const truth = predicate.slice(turnsOut ? 4 : 2);
    if (!turnsOut && wasSoAllAlong(predicate)) return unmasked(subject, actor, predicate, lex);
    if (!turnsOut && !(isUnmasked && isTag(first(truth), 'det', 'poss', 'num'))) return null;
    const [present, past] = actor.head.isPlural ? ['are', 'were'] : ['is', 'was'];
    const be = lex(isPast(clause) ? past : present);
    return unmasked(subject, actor, [...be, ...truth], lex);
}

/** "A first date where the waiter is secretly her ex". */
export function splitSetting(tokens: Phrase, lex: Lex): Told | null {
    const index = tokens.findLastIndex(
        (token) => isWord(token, 'where', 'but', '.') && token !== last(tokens),
    );
    const told = index > 1 ? splitIdentity(tokens.slice(index + 1), lex) : null;
    return told && { opening: trim(tokens.slice(0, index)), twist: told.twist };
}

/** In a drama, "the new lodger is her lost son" gives away who someone is. */
export function splitRelation(tokens: Phrase, lex: Lex): Told | null {
    const clause = readClause(trim(tokens));
    if (clause?.actor?.kind !== 'person' || clause.finite.tag !== 'be') return null;
    const { actor, subject, predicate } = clause;
    const named = skip(predicate.slice(1), (token) => token.low === 'just');
    const isSomeone =
        (nounPhraseAt(named)?.kind === 'person' ||
            (at(named, 1).low === 'one' && named.length > 2)) &&
        isWord(first(named), 'the', 'his', 'her', 'my', 'their') &&
        !hasCue(predicate, 'superlative');
    return isSomeone ? unmasked(subject, actor, predicate, lex) : null;
}

/** In a drama, "the porter who never smiles has been paying my rent" says what is really going on. */
export function splitSecretDeed(tokens: Phrase, lex: Lex): Told | null {
    const words = trim(tokens);
    const actor = nounPhraseAt(words);
    if (!actor || at(words, actor.end).low !== 'who') return null;
    const start = words.findLastIndex(
        (token, index) =>
            (token.low === 'is' && isVerb(at(words, index + 1), 'ing')) ||
            (token.low === 'has' && at(words, index + 1).low === 'been'),
    );
    if (start < actor.end + 3) return null;
    return unmasked(words.slice(0, start), actor, words.slice(start), lex);
}

/** In a drama, "the porter nobody greets owns the hotel" sets what is seen against what is so. */
export function splitHiddenSide(tokens: Phrase, lex: Lex): Told | null {
    const clause = readClause(trim(tokens));
    if (clause?.actor?.kind !== 'person' || hasTag(clause.predicate, 'mark', 'conj')) return null;
    const { actor, subject, predicate, finite } = clause;
    const isDescribed = hasTag(actor.core, 'adj') || hasWord(subject, 'everyone', 'nobody');
    const isHidden =
        finite.verb?.base === 'own' ||
        (at(predicate, 1).low === 'been' && isVerb(at(predicate, 2), 'ing'));
    return first(subject).low === 'the' && isDescribed && isHidden
        ? unmasked(subject, actor, predicate, lex)
        : null;
}

/** In a drama, "the notes are coming from his own son" says who or what is behind a mystery. */
export function splitSource(tokens: Phrase, lex: Lex): Told | null {
    const clause = readClause(trim(tokens));
    if (!clause?.actor || isAnimate(clause.actor) || hasTag(clause.predicate, 'mark', 'conj'))
        return null;
    const { actor, subject, predicate } = clause;
    const told = skip(
        predicate,
        (token) => isTag(token, 'be', 'adv') || token.verb?.base === 'have',
    );
    const link = first(told).tag === 'verb' ? 1 : 0;
    const comesFrom =
        at(told, link).low === 'from' && (link === 0 || first(told).verb?.base === 'come');
    const isDoneBy =
        (at(told, link).low === 'by' && link > 0) ||
        (first(told).verb?.base === 'belong' && at(told, link).tag === 'to');
    const source = nounPhraseAt(told, link + 1);
    const isSomeone = source !== null && isAnimate(source) && source.determiner.length > 0;
    // "A parcel comes from a stranger" is how a story starts.
    const isKnown = isWord(first(subject), 'the', 'my', 'her', 'his', 'our', 'their');
    if (
        !isKnown ||
        !(comesFrom ? isSomeone || first(told).low === 'coming' : isDoneBy && isSomeone)
    )
        return null;
    const [present, past] = actor.head.isPlural ? ['are', 'were'] : ['is', 'was'];
    return {
        opening: [...subject, ...lex(`${isPast(clause) ? past : present} a mystery`)],
        twist: [...subject, ...predicate],
    };
}
