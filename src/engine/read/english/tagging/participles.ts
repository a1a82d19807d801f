import { at, inGroup, isCue, isTag, isWord } from '../words/token';
import {
    isMostlyVerb,
    looksNominal,
    modifiesLabel,
    objectFollows,
    openerBefore,
    wordsAhead,
    type Position,
} from './position';

/** What is often said of an activity, and hardly ever its object. */
const PREDICATES = ['takes', 'gets', 'makes', 'feels', 'helps', 'hurts', 'means', 'saves'];

/** An "-ed" word is a verb in "I roasted nuts", and describes in "roasted nuts". */
export function isPastVerb(position: Position): boolean {
    const { token, before, next, clauseVerb } = position;
    if (isTag(before, 'det', 'poss', 'prep', 'to', 'num', 'price')) return false;
    if (
        before.tag === 'be' &&
        isWord(token, 'tired', 'bored', 'scared', 'excited', 'broke', 'stuck', 'done')
    )
        return false;
    if (objectFollows(position) || isTag(before, 'be', 'modal') || before.verb?.base === 'have')
        return before.tag !== 'verb' || !looksNominal(next) || !token.classes.includes('a');
    if (before.tag === 'adj') return false;
    if (before.tag === 'edge' && isCue(next, 'number')) return true;
    if (next.low === 'of' && token.classes.includes('a')) return false;
    if (isTag(before, 'pron', 'wh')) return !isWord(before, 'why', 'how', 'when');
    if (before.tag === 'conj' && position.lastVerb?.verb?.mayBePast) return true;
    if (before.tag === 'noun' && !clauseVerb) {
        const hasOwner = openerBefore(position).tag === 'poss';
        if (
            before.sense?.cast ||
            (before.isPlural && (token.classes === 'v' || !before.isName)) ||
            inGroup(token, 'chains') ||
            (hasOwner && !token.classes.includes('a'))
        )
            return true;
    }
    return !looksNominal(next) || (inGroup(token, 'chains') && next.verb?.form === 'ing');
}

/** An "-ing" word is a verb in "frying eggs", and describes in "frying pan". */
export function isGerund(position: Position): boolean {
    const { token, before, next } = position;
    if (
        token.classes === 'a' &&
        !objectFollows(position) &&
        !isWord(next, 'off', 'up', 'out') &&
        (before.tag === 'be' || looksNominal(next)) &&
        !token.meaning &&
        token.verb?.groups.length === 0
    )
        return false;
    if (isCue(token, 'time') || isTag(before, 'det', 'poss', 'num', 'price')) return false;
    if (objectFollows(position) || isTag(next, 'particle', 'to')) return true;
    if (token.low === 'having' && /past|done/.test(next.verb?.form ?? '')) return true;
    if (
        before.tag === 'edge' &&
        token.sense?.kind === 'abstract' &&
        isWord(next, 'for', 'on') &&
        isTag(at(position.tokens, 2), 'det', 'poss')
    )
        return true;
    const isThing =
        token.sense?.isListed === true && !token.meaning && token.sense.kind !== 'skill';
    if (isTag(before, 'be', 'pron') || (before.tag === 'verb' && inGroup(before, 'chains')))
        return true;
    const isKit =
        token.sense?.kind === 'skill' &&
        token.meaning !== 'makes' &&
        ['clothing', 'shoes', 'bag', 'accessory'].includes(next.sense?.kind ?? '');
    // "Acting casual leaving the shop" does two things.
    const link = at(position.tokens, position.index - 2).verb?.base ?? '';
    if (
        before.tag === 'adj' &&
        ['act', 'look', 'feel', 'stay', 'sound'].includes(link) &&
        next.tag !== 'edge'
    )
        return true;
    if (before.tag === 'adj' || isThing || isKit || modifiesLabel(position)) return false;
    if (before.tag === 'noun') {
        if (['stop', 'prevent'].includes(position.clauseVerb?.verb?.base ?? '')) return true;
        if (before.low === 'time') return true;
        const isDefinite = isTag(openerBefore(position), 'det', 'poss');
        if (before.sense?.cast) return isDefinite || !isTag(next, 'edge', 'mark');
        return (
            before.isPlural ||
            isWord(token, 'using', 'starting', 'including', 'featuring', 'selling') ||
            (isDefinite
                ? !token.sense?.isListed && !looksNominal(next)
                : !token.classes.includes('n') && next.tag === 'prep')
        );
    }
    if (
        looksNominal(next) &&
        (inGroup(token, 'wantsTo') || inGroup(token, 'reviews') || token.meaning === 'quits')
    )
        return true;
    if (before.tag === 'verb') return false;
    if (!looksNominal(next))
        return !isTag(next, 'edge', 'mark', 'be') && !isWord(next, 'vs', 'of', 'or');
    return wordsAhead(position).some(
        (word) =>
            /[^s]s$/.test(word.low) ||
            word.isPlural ||
            word.isName ||
            isCue(word, 'mass') ||
            /^[ar]/.test(word.classes) ||
            word.low === 'home',
    );
}

/** In "dancing counts as cardio" and "rushing ruins your skin", an activity is the subject. */
export function followsActivity({ tokens, index, token, next }: Position): boolean {
    if (index === 0 || at(tokens, 0).verb?.form !== 'ing' || token.verb?.form !== 's') return false;
    if (
        !isWord(at(tokens, index - 1), 'hot', 'my', 'your', 'our', 'the') &&
        isWord(token, ...PREDICATES) &&
        !isTag(next, 'edge', 'mark', 'prep', 'be') &&
        !tokens.slice(0, index).some((word) => word.isFinite || word.tag === 'mark')
    )
        return true;
    if (index > (at(tokens, 1).tag === 'adv' ? 2 : 1)) return false;
    if (token.isInCompound || token.isName || isCue(token, 'tips', 'mistakes', 'howto'))
        return false;
    if (next.low === 'as') return isWord(token, 'counts', 'works', 'doubles', 'qualifies');
    const isLastWord = !tokens
        .slice(index + 2)
        .some((word) => isTag(word, 'modal') || word.classes === 'v');
    const takesObject = isWord(
        next,
        'me',
        'us',
        'you',
        'your',
        'nothing',
        'everything',
        'better',
        'best',
    );
    return (
        (takesObject && isLastWord && (!token.sense?.isListed || token.low === 'works')) ||
        (isMostlyVerb(token) && at(tokens, 0).sense?.kind === 'skill' && next.tag !== 'edge')
    );
}
