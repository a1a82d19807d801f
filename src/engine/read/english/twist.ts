import type { TemplateId } from '@/domain/options';

import {
    splitHiddenSide,
    splitIdentity,
    splitRelation,
    splitSecretDeed,
    splitSetting,
    splitSource,
    type Told,
} from './identities';
import { isCommand, isPast, readClause } from './syntax/clause';
import { isAnimate, nounPhraseAt } from './syntax/nounPhrase';
import {
    at,
    findCue,
    first,
    hasTag,
    hasWord,
    inGroup,
    isCue,
    isTag,
    isWord,
    last,
    skip,
    trim,
    until,
    type Lex,
    type Phrase,
} from './words/token';

const BELIEFS = ['think', 'assume', 'suspect', 'believe', 'accuse', 'blame', 'expect'];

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
    if (!nounPhraseAt(reveal) || isCue(last(reveal), 'vague')) return null;
    // Only a bare name takes "it's". Anything with a verb of its own stays as it was typed.
    const told = until(reveal, (token) => isTag(token, 'wh', 'pron'));
    if (told.some((token) => token.isFinite || token.tag === 'verb'))
        return { opening, twist: reveal };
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
        !hasWord(words, 'i', 'my', 'me', 'we', 'our', 'you', 'still');
    return believed || (isStory && (unmasks || isPuzzle || isTurn))
        ? { opening: trim(words.slice(0, index)), twist }
        : null;
}

/** "…but I still hear footsteps" is the mystery itself. "…but it's his sister" answers one. */
function answers(opening: Phrase, reveal: Phrase): boolean {
    const clause = readClause(reveal);
    const names =
        clause?.finite.tag === 'be' && nounPhraseAt(clause.predicate, 1)?.kind === 'person';
    return (
        names ||
        hasWord(reveal, 'actually', 'secretly') ||
        opening.some((token) => BELIEFS.includes(token.verb?.base ?? ''))
    );
}

/** In a drama, the last sentence is the reveal, and so is a last clause that answers the rest. */
function splitLastThought(tokens: Phrase): Told | null {
    const words = trim(tokens);
    const lead = until(words, (token) => token.tag === 'mark');
    if (last(tokens).low === '?' || isCommand(lead) || isWord(first(lead), 'how', 'what'))
        return null;
    const lastOf = (...joints: string[]): number =>
        words.findLastIndex((token) => isWord(token, ...joints));
    const stop = lastOf('.', '…', '!', '?', ';', '—', '–', '-');
    const turns = [lastOf('but'), stop < 0 ? lastOf('and') : -1].filter(
        (index) =>
            index > stop + 1 && answers(words.slice(stop + 1, index), words.slice(index + 1)),
    );
    for (const index of [
        ...turns,
        Math.max(stop, lastOf('until')),
        stop,
        lastOf(','),
        lastOf('because'),
    ].filter((joint) => joint > 2)) {
        const opening = trim(words.slice(0, index));
        const reveal = skip(
            words.slice(index + 1),
            (token) => token.tag === 'conj' || isWord(token, 'until', 'except'),
        );
        const goesOn = index !== stop && hasWord(reveal, 'still', 'keeps');
        if (
            !hasTag(opening, 'verb', 'be') ||
            goesOn ||
            isWord(first(reveal), 'you') ||
            hasTag(reveal.slice(-2), 'wh')
        )
            continue;
        const isSentence =
            index === stop &&
            (isWord(first(reveal), 'so', 'neither', 'when', 'after') ||
                first(reveal).tag === 'poss');
        if (isSentence || readClause(reveal)) return { opening, twist: reveal };
    }
    return null;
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
            ? (splitLastThought(tokens) ??
              splitRelation(tokens, lex) ??
              splitSecretDeed(tokens, lex) ??
              splitHiddenSide(tokens, lex) ??
              splitSource(tokens, lex))
            : null) ??
        (isReport ? null : splitAtCorrection(tokens)) ?? { opening: tokens, twist: [] }
    );
}
