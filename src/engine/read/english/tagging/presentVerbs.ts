import { at, first, inGroup, isCue, isTag, isWord, until, type Token } from '../words/token';
import {
    canBeSubject,
    followsAdverb,
    isMostlyVerb,
    LOOK_AHEAD,
    looksNominal,
    modifiesLabel,
    objectFollows,
    openerBefore,
    startBefore,
    wordsAhead,
    type Position,
} from './position';

function opensClause({ before }: Position): boolean {
    return isTag(before, 'edge', 'mark', 'sub') || isWord(before, 'then');
}

function opensCommand(position: Position): boolean {
    const { token, next, tokens, index, lastVerb } = position;
    if (objectFollows(position) || isWord(token, 'stop', 'quit') || !/[na]/.test(token.classes))
        return true;
    if (isTag(next, 'be', 'modal') || isWord(next, 'of', 'vs', 'versus')) return false;
    if (next.tag === 'particle' || followsAdverb(position) || isWord(position.before, 'then'))
        return true;
    if (!isMostlyVerb(token) && !inGroup(token, 'instructs')) return false;
    if (
        lastVerb?.verb?.form === 'base' &&
        inGroup(token, 'instructs') &&
        !token.classes.startsWith('a')
    )
        return true;
    const ahead = wordsAhead(position);
    const after = at(tokens, index + 1 + ahead.length);
    if (after.cues.routine) return true;
    if (next.tag === 'edge' || modifiesLabel(position) || isTag(after, 'be', 'modal')) return false;
    if (ahead.length === 0)
        return token.classes.startsWith('v') || (index > 0 && token.classes.startsWith('n'));
    // A bare singular cannot be an object, so "wrap dress" is a thing.
    const head = ahead.find(
        (word) =>
            word.isPlural ||
            isCue(word, 'mass') ||
            word.isName ||
            /^[ar]/.test(word.classes) ||
            word.verb?.form === 'ing',
    );
    if (token.meaning === 'fixes' && token.classes.startsWith('v') && token.low.startsWith('un'))
        return true;
    if (token.meaning === 'cleans' && isWord(after, 'with', 'without', 'in')) return true;
    const isEveryday = token.meaning !== undefined || token.verb?.groups.length !== 0;
    return head !== undefined && token.classes.startsWith('v') && isEveryday;
}

function isInfinitive(position: Position): boolean {
    const { token, tokens, index, next } = position;
    const lead = at(tokens, index - 2);
    if (lead.tag === 'wh' || isCue(lead, 'tips', 'reasons', 'picks') || inGroup(lead, 'wantsTo'))
        return true;
    if (lead.tag === 'pron' && inGroup(at(tokens, index - 3), 'wantsTo')) return true;
    if (lead.verb?.base === 'go' && token.sense?.isListed) return false;
    return (
        objectFollows(position) ||
        followsAdverb(position) ||
        isMostlyVerb(token) ||
        (inGroup(token, 'instructs') && looksNominal(next))
    );
}

function agreesWith(subject: Token, { token, tokens, index }: Position): boolean {
    if (token.verb?.form === 's') return !subject.isPlural || subject.isName;
    const isPair = tokens.slice(Math.max(0, index - 3), index).some((word) => word.low === 'and');
    return (
        subject.isPlural ||
        (isPair && subject.sense?.cast !== undefined) ||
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

function isPresentAfterNoun(position: Position): boolean {
    const { token, before, next, clauseVerb } = position;
    if (!/[na]/.test(token.classes)) return clauseVerb !== null || agreesWith(before, position);
    // "Help a stranger use the till", "watch my dad cook".
    const isLetDo = ['help', 'watch', 'let', 'make', 'see'].includes(clauseVerb?.verb?.base ?? '');
    if (
        isLetDo &&
        before.sense?.cast &&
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
    if ((clauseVerb && !resumes) || !agreesWith(before, position)) return false;
    if (followsDefiniteSubject(position)) return true;
    if (
        isTag(next, 'be', 'modal') ||
        isWord(next, 'of', 'vs', 'i', 'we') ||
        isCue(token, 'tips', 'mistakes', 'reasons')
    )
        return next.tag === 'poss' || (isWord(next, 'it', 'them') && objectFollows(position));
    if (objectFollows(position) || followsAdverb(position) || next.tag === 'particle') return true;
    if (inGroup(token, 'chains') && next.verb?.form === 'ing') return true;
    const opener = openerBefore(position);
    // "A coin rolls" cannot be one plural phrase, and "5 nail designs" must be.
    if (token.isPlural && isWord(opener, 'a', 'an', 'this', 'every', 'one')) return true;
    if (token.isPlural && (opener.tag === 'num' || opener.low === 'free')) return false;
    const needsVerb = isWord(
        at(position.tokens, startBefore(position) - 1),
        'how',
        'why',
        'when',
        'if',
        'because',
    );
    if (
        needsVerb &&
        !until(
            position.tokens.slice(position.index + 1, position.index + LOOK_AHEAD),
            (word, index) =>
                word.tag === 'conj' &&
                at(position.tokens, position.index + index + 2).tag === 'pron',
        ).some(
            (word) =>
                isTag(word, 'be', 'modal') ||
                (word.verb &&
                    word.verb.form !== 'ing' &&
                    (word === next || next.tag === 'adv' || isMostlyVerb(word))),
        )
    )
        return true;
    if (
        isWord(next, 'more', 'less', 'better', 'most') &&
        at(position.tokens, position.index + 2).low === 'than'
    )
        return true;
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
        isWord(at(position.tokens, startBefore(position) - 1), 'and', 'but') &&
        isWord(first(position.tokens), 'when', 'you');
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

/** In "why do cats purr", the verb comes after the helper's subject. */
function completesQuestion({ before, clauseVerb, token, next, tokens }: Position): boolean {
    if (!clauseVerb || (clauseVerb.tag !== 'modal' && clauseVerb.verb?.base !== 'do')) return false;
    const lead = at(tokens, tokens.lastIndexOf(clauseVerb) - 1);
    const isAsked =
        (isTag(lead, 'wh', 'edge', 'mark') && !isWord(lead, 'who', 'that')) ||
        isWord(lead, 'much', 'long', 'often');
    const nextIsLikelier =
        next.verb?.form === 'base' && next.classes.startsWith('v') && !isMostlyVerb(token);
    return (
        isAsked &&
        isTag(before, 'noun', 'pron') &&
        !nextIsLikelier &&
        (before.isPlural ||
            before.tag === 'pron' ||
            isMostlyVerb(token) ||
            !isTag(next, 'noun', 'adv'))
    );
}

/** Whether a word such as "plant" or "orders" is a verb where it stands. */
export function isPresentVerb(position: Position): boolean {
    const { token, before, next, lastVerb, clauseVerb } = position;
    const isBase = token.verb?.form === 'base';
    if (before.tag === 'to') return isBase && isInfinitive(position);
    if (isBase && completesQuestion(position)) return true;
    if (before.tag === 'modal')
        return (
            isBase &&
            (position.index > 1 ||
                !token.sense?.isListed ||
                objectFollows(position) ||
                before.low.endsWith("n't"))
        );
    if (isWord(token, 'do', 'does', 'have', 'has')) return true;
    if (canBeSubject(before) && !clauseVerb) return true;
    if (before.tag === 'pron')
        return (
            isMostlyVerb(token) ||
            objectFollows(position) ||
            (lastVerb?.verb?.base === 'make' && !token.classes.includes('a'))
        );
    if (before.tag === 'wh')
        return (
            isWord(before, 'who') ||
            objectFollows(position) ||
            isMostlyVerb(token) ||
            (isWord(before, 'that', 'which') &&
                position.index > 1 &&
                (!isBase || !token.sense?.isListed))
        );
    if (
        opensClause(position) &&
        token.isPlural &&
        isCue(token, 'tips', 'mistakes', 'reasons', 'types', 'picks')
    )
        return false;
    if (opensClause(position))
        return isBase
            ? opensCommand(position)
            : objectFollows(position) ||
                  (isMostlyVerb(token) && position.index > 0 && !isTag(next, 'edge', 'mark', 'be'));
    if (before.tag === 'conj') {
        const tensed = position.tokens.slice(0, position.index).findLast((word) => word.isFinite);
        const continues = [lastVerb, tensed].some((verb) => verb?.verb?.form === token.verb?.form);
        const isPair = at(position.tokens, position.index - 2) === lastVerb;
        return (
            objectFollows(position) ||
            (continues &&
                (isPair ||
                    isMostlyVerb(token) ||
                    next.tag === 'particle' ||
                    (!isBase && next.verb?.form === 'ing')))
        );
    }
    if (before.tag === 'noun') return isPresentAfterNoun(position);
    if (before.verb?.base === 'do' && followsAdverb(position)) return true;
    if (
        before.tag === 'verb' &&
        isBase &&
        isMostlyVerb(token) &&
        objectFollows(position) &&
        !isWord(next, 'every', 'all', 'this')
    )
        return true;
    return !/[na]/.test(token.classes) && !isTag(before, 'det', 'poss');
}
