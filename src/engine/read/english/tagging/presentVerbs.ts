import { at, inGroup, isCue, isTag, isWord, last, trim } from '../words/token';
import { isPresentAfterNoun } from './afterNoun';
import {
    canBeSubject,
    followsAdverb,
    isMostlyVerb,
    looksNominal,
    modifiesLabel,
    objectFollows,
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
    if (
        index === 0 &&
        next.tag === 'particle' &&
        token.sense?.isListed &&
        at(tokens, 2).tag === 'mark'
    )
        return false;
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
            !isTag(next, 'noun', 'adv') ||
            (next.classes.startsWith('a') && next === last(trim(tokens))))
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
    if (
        token.verb?.base === 'turn' &&
        next.low === 'out' &&
        at(position.tokens, position.index + 2).tag === 'to'
    )
        return true;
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
