import { at, first, inGroup, isCue, isTag, isWord, until, type Token } from '../words/token';
import {
    followsAdverb,
    isMostlyVerb,
    LOOK_AHEAD,
    looksNominal,
    objectFollows,
    openerBefore,
    startBefore,
    type Position,
} from './position';

function agreesWith(subject: Token, { token, tokens, index, next }: Position): boolean {
    if (token.verb?.form === 's') return !subject.isPlural || subject.isName;
    const isPair = tokens.slice(Math.max(0, index - 3), index).some((word) => word.low === 'and');
    return (
        subject.isPlural ||
        subject.low === 'couple' ||
        (isPair &&
            (subject.sense?.cast !== undefined || (isMostlyVerb(token) && next.tag === 'det'))) ||
        token.verb?.mayBePast === true
    );
}

/** "Our tents zip at the side", "the porter fixes a lamp". */
function followsDefiniteSubject(position: Position): boolean {
    const { token, before, next } = position;
    const opener = openerBefore(position);
    if (before.sense?.cast)
        return isWord(opener, 'a', 'an', 'the', 'my') && isWord(next, 'a', 'an', 'the');
    // A seller says what one thing does: "our tent folds into a pocket".
    if (!before.isPlural && before.sense?.isListed && opener.low === 'our')
        return (
            isWord(next, 'into', 'onto', 'to', 'with') &&
            !token.isInCompound &&
            inGroup(token, 'instructs')
        );
    return (
        before.isPlural &&
        !before.isName &&
        isWord(opener, 'our', 'these') &&
        isTag(next, 'prep', 'to', 'noun', 'num') &&
        !isWord(next, 'of', 'for', 'vs')
    );
}

export function isPresentAfterNoun(position: Position): boolean {
    const { token, before, next, clauseVerb } = position;
    if (!/[na]/.test(token.classes)) return clauseVerb !== null || agreesWith(before, position);
    // "Help a stranger use the till", "watch my dad cook".
    const isLetDo = ['help', 'watch', 'let', 'make', 'see'].includes(clauseVerb?.verb?.base ?? '');
    if (
        isLetDo &&
        (before.sense?.cast || before.isName) &&
        token.verb?.form === 'base' &&
        (isMostlyVerb(token) || objectFollows(position) || clauseVerb?.verb?.base === 'let')
    )
        return true;
    // The clause's verb so far may have been a relative clause's: "the man I met sells hats".
    const resumes =
        clauseVerb !== null &&
        objectFollows(position) &&
        !isWord(next, 'every', 'this', 'all') &&
        token.verb?.form === 's' &&
        (isMostlyVerb(token) ||
            isWord(next, 'me', 'him', 'them', 'us') ||
            (next.low === 'her' && at(position.tokens, position.index + 2).tag === 'det'));
    if (next.low === 'like' && isWord(token, 'looks', 'feels', 'sounds')) return true;
    if ((clauseVerb && !resumes) || !agreesWith(before, position)) return false;
    if (
        isCue(next, 'passive') &&
        isWord(at(position.tokens, position.index + 2), 'from', 'out', 'by')
    )
        return false;
    if (followsDefiniteSubject(position)) return true;
    if (
        isTag(next, 'be', 'modal') ||
        isWord(next, 'of', 'vs', 'i', 'we') ||
        isCue(token, 'tips', 'mistakes', 'reasons')
    )
        return (
            next.tag === 'poss' ||
            (isWord(next, 'it', 'them', before.isPlural ? 'you' : 'us') && objectFollows(position))
        );
    if (objectFollows(position) || followsAdverb(position) || next.tag === 'particle') return true;
    if (inGroup(token, 'chains') && next.verb?.form === 'ing') return true;
    const opener = openerBefore(position);
    // "A coin rolls" cannot be one plural phrase, and "5 nail designs" must be.
    if (token.isPlural && isWord(opener, 'a', 'an', 'this', 'every', 'one')) return true;
    if (token.isPlural && (opener.tag === 'num' || opener.low === 'free')) return false;
    const lead = at(position.tokens, startBefore(position) - 1);
    const ahead = position.tokens.slice(position.index + 1, position.index + LOOK_AHEAD);
    const needsVerb = isWord(lead, 'how', 'why', 'when', 'if', 'because');
    if (
        needsVerb &&
        !until(
            ahead,
            (word, index) =>
                word.low === 'for' || (word.tag === 'conj' && at(ahead, index + 1).tag === 'pron'),
        ).some(
            (word) =>
                isTag(word, 'be', 'modal') ||
                (word.verb &&
                    word.verb.form !== 'ing' &&
                    (word === next || next.tag === 'adv' || isMostlyVerb(word))),
        )
    )
        return true;
    if (isWord(next, 'more', 'less', 'better', 'most') && at(ahead, 1).low === 'than') return true;
    if (token.verb?.base === 'cost' && !isTag(next, 'edge', 'mark', 'prep')) return true;
    if (
        before.isPlural &&
        !before.isName &&
        token.meaning &&
        !token.sense?.isListed &&
        next.isPlural
    )
        return true;
    const isActor = before.sense?.cast !== undefined;
    const isSecondClause =
        isWord(lead, 'and', 'but') && isWord(first(position.tokens), 'when', 'you');
    const isDefinite = isTag(opener, 'det', 'poss') && token.verb?.form === 's';
    if (isDefinite && ((isSecondClause && next.tag === 'edge') || (isActor && isWord(next, 'at'))))
        return true;
    if (
        isDefinite &&
        before.sense?.kind === 'person' &&
        before.sense.cast !== 'child' &&
        looksNominal(next) &&
        next.sense?.isListed
    )
        return true;
    if (isTag(next, 'edge', 'mark'))
        return isMostlyVerb(token) && (isActor || before.isPlural || position.index > 1);
    return (
        isMostlyVerb(token) ||
        (isActor &&
            (before.sense?.kind === 'person' || token.meaning !== undefined) &&
            (!token.sense?.isListed || token.sense.kind === 'abstract'))
    );
}
