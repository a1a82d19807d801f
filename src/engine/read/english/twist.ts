import type { TemplateId } from '@/domain/options';

import type { Lex } from './idea';
import { isCommand, isPast, readClause } from './syntax/clause';
import { isAnimate, nounPhraseAt, type NounPhrase } from './syntax/nounPhrase';
import {
    at,
    findCue,
    first,
    hasCue,
    hasTag,
    hasWord,
    inGroup,
    isTag,
    isVerb,
    isWord,
    last,
    say,
    skip,
    trim,
    until,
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
    const lacksObject =
        isTag(last(relative), 'verb', 'prep', 'to') && first(relative).tag !== 'prep';
    if (lacksObject && readClause(relative)) return [...relative, ...definite(actor, lex)];
    return [...subject, ...lex(actor.head.isPlural ? 'have a secret' : 'has a secret')];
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
function splitIdentity(tokens: Phrase, lex: Lex): Told | null {
    const clause = readClause(tokens);
    if (!clause?.actor || clause.subject.some((token) => token.tag === 'mark')) return null;
    const { actor, subject, predicate, finite } = clause;
    const turnsOut = finite.cues.twist !== undefined && isWord(at(predicate, 3), 'be');
    const isUnmasked =
        finite.tag === 'be' &&
        isWord(at(predicate, 1), 'actually', 'secretly', 'really') &&
        isAnimate(actor);
    const truth = predicate.slice(turnsOut ? 4 : 2);
    if (!turnsOut && wasSoAllAlong(predicate))
        return {
            opening: introduce(subject, actor, lex),
            twist: [...definite(actor, lex), ...predicate],
        };
    if (!turnsOut && !(isUnmasked && isTag(first(truth), 'det', 'poss', 'num'))) return null;
    const [present, past] = actor.head.isPlural ? ['are', 'were'] : ['is', 'was'];
    const be = lex(isPast(clause) ? past : present);
    return {
        opening: introduce(subject, actor, lex),
        twist: [...definite(actor, lex), ...be, ...truth],
    };
}

function splitAtCue(tokens: Phrase, lex: Lex): Told | null {
    const cue = findCue(tokens, 'twist');
    if (!cue) return null;
    const marker = tokens.slice(cue.start, cue.end);
    if (marker.length === 1 && at(tokens, cue.end).low !== ':') return null;
    const opening = trim(tokens.slice(0, cue.start));
    const reveal = trim(skip(tokens.slice(cue.end), (token) => isWord(token, 'that')));
    if (opening.length < 2) return null;
    if (readClause(reveal)) return { opening, twist: reveal };
    const clause = readClause(opening);
    const be = clause && isPast(clause) ? ' was' : "'s";
    if (isWord(at(reveal, 1), 'be')) {
        const lead = last(opening);
        const subject = isWord(lead, 'he', 'she') ? lead.low : 'it';
        return {
            opening: isTag(lead, 'pron', 'wh') ? trim(opening.slice(0, -1)) : opening,
            twist: [...lex(subject + be), ...reveal.slice(2)],
        };
    }
    if (!nounPhraseAt(reveal)) return null;
    return {
        opening,
        twist: [
            ...lex((isWord(last(marker), 'find', 'discover') ? 'there' : 'it') + be),
            ...reveal,
        ],
    };
}

/** "I thought…, but…", and a story whose last sentence says who or what it really was. */
function splitAtCorrection(tokens: Phrase): Told | null {
    const clause = readClause(until(tokens, (token) => token.low === '.'));
    if (!clause) return null;
    const believed =
        inGroup(clause.finite, 'reports') &&
        inGroup(clause.finite, 'states') &&
        (isPast(clause) || !isWord(first(clause.subject), 'i'));
    const isStory = clause.actor
        ? isAnimate(clause.actor)
        : !isWord(first(clause.subject), 'i', 'we', 'you', 'it', 'this');
    const words = trim(tokens);
    const namesKin = last(words).sense?.cast !== undefined && hasTag(words.slice(-3), 'poss');
    const index = words.findLastIndex(
        (token) => isWord(token, '.', '…', 'but') || (token.low === ',' && (believed || namesKin)),
    );
    const twist = words.slice(index + 1);
    const reveal = index > 0 ? readClause(twist) : null;
    if (!reveal) return null;
    const unmasks =
        reveal.finite.tag === 'be' &&
        (at(words, index).low !== 'but' || twist.some((token) => token.low === 'actually'));
    const isPuzzle =
        at(words, index).low === '.' &&
        words
            .slice(0, index)
            .some(
                (token) =>
                    token.cues.secret === 2 || isWord(token, 'thinks', 'assumes', 'suspects'),
            );
    const isTurn =
        at(words, index).low === 'but' &&
        at(words, index - 1).low === ',' &&
        !hasWord(words, 'i', 'my', 'me', 'we', 'our', 'you');
    return believed || (isStory && (unmasks || isPuzzle || isTurn))
        ? { opening: trim(words.slice(0, index)), twist }
        : null;
}

/** "A first date where the waiter is secretly her ex". */
function splitSetting(tokens: Phrase, lex: Lex): Told | null {
    const index = tokens.findLastIndex(
        (token) => isWord(token, 'where', 'but', '.') && token !== last(tokens),
    );
    const told = index > 1 ? splitIdentity(tokens.slice(index + 1), lex) : null;
    return told && { opening: trim(tokens.slice(0, index)), twist: told.twist };
}

/** In a drama, the last sentence or a closing "but…" is the reveal, if it tells of anything. */
function splitLastThought(tokens: Phrase, lex: Lex): Told | null {
    const words = trim(tokens);
    const lead = until(words, (token) => token.tag === 'mark');
    if (last(tokens).low === '?' || isCommand(lead) || isWord(first(lead), 'how', 'what'))
        return null;
    const joints = [
        words.findLastIndex((token) => isWord(token, '.', '…', '!', '?', ';', '—', '–', '-')),
        words.findLastIndex((token) => token.low === 'but'),
        words.findLastIndex((token) => token.low === ','),
        words.findLastIndex((token) => isWord(token, 'until', 'because')),
        words.findLastIndex((token) => token.low === 'and'),
    ];
    for (const index of joints.filter((joint) => joint > 2)) {
        const opening = trim(words.slice(0, index));
        const reveal = skip(
            words.slice(index + 1),
            (token) => token.tag === 'conj' || isWord(token, 'until', 'except'),
        );
        if (
            !opening.some((token) => isTag(token, 'verb', 'be')) ||
            isWord(first(reveal), 'you') ||
            hasTag(reveal.slice(-2), 'wh')
        )
            continue;
        const isEcho =
            isWord(first(reveal), 'so', 'neither') &&
            isWord(at(reveal, 1), 'did', 'does', 'is', 'was', 'has', 'had');
        if (isEcho || readClause(reveal)) return { opening, twist: reveal };
        if (
            first(reveal).tag === 'poss' &&
            !hasTag(reveal, 'num') &&
            nounPhraseAt(reveal)?.end === reveal.length &&
            !isWord(at(words, index), ',', 'and')
        )
            return { opening, twist: [...lex("it's"), ...reveal] };
    }
    return null;
}

/** In a drama, "the new lodger is her lost son" gives away who someone is. */
function splitRelation(tokens: Phrase, lex: Lex): Told | null {
    const clause = readClause(trim(tokens));
    if (clause?.actor?.kind !== 'person' || clause.finite.tag !== 'be') return null;
    const { actor, subject, predicate } = clause;
    const isSomeone =
        (nounPhraseAt(predicate, 1)?.kind === 'person' ||
            (at(predicate, 2).low === 'one' && predicate.length > 3)) &&
        isWord(at(predicate, 1), 'the', 'his', 'her', 'my', 'their') &&
        !hasCue(predicate, 'superlative');
    return isSomeone
        ? {
              opening: introduce(subject, actor, lex),
              twist: [...definite(actor, lex), ...predicate],
          }
        : null;
}

/** In a drama, "the porter who never smiles has been paying my rent" says what is really going on. */
function splitSecretDeed(tokens: Phrase, lex: Lex): Told | null {
    const words = trim(tokens);
    const actor = nounPhraseAt(words);
    if (!actor || at(words, actor.end).low !== 'who') return null;
    const start = words.findLastIndex(
        (token, index) =>
            (token.low === 'is' && isVerb(at(words, index + 1), 'ing')) ||
            (token.low === 'has' && at(words, index + 1).low === 'been'),
    );
    if (start < actor.end + 3) return null;
    return {
        opening: introduce(words.slice(0, start), actor, lex),
        twist: [...definite(actor, lex), ...words.slice(start)],
    };
}

/** Two sentences about somebody else are a set-up and its reveal. */
function isTale(tokens: Phrase): boolean {
    const hero = nounPhraseAt(tokens);
    return (
        (hero
            ? hero.kind === 'person' && !hero.head.isPlural
            : isWord(first(tokens), 'he', 'she')) &&
        trim(tokens).filter((token) => token.low === '.').length === 1 &&
        !hasWord(tokens, 'i', 'my', 'me', 'we', 'our', 'you', 'your')
    );
}

export function splitTwist(tokens: Phrase, lex: Lex, template: TemplateId | null): Told {
    // A reviewer's "but…" is a drawback.
    const isReport = template === 'store-review' || template === 'product-seeding';
    const isDrama = template ? template === 'twist-drama' : isTale(tokens);
    return (
        splitIdentity(tokens, lex) ??
        splitAtCue(tokens, lex) ??
        splitSetting(tokens, lex) ??
        (isDrama
            ? (splitLastThought(tokens, lex) ??
              splitRelation(tokens, lex) ??
              splitSecretDeed(tokens, lex))
            : null) ??
        (isReport ? null : splitAtCorrection(tokens)) ?? { opening: tokens, twist: [] }
    );
}
