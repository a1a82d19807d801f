import {
    at,
    capitalise,
    inGroup,
    isCue,
    isTag,
    isWord,
    type Phrase,
    type Tag,
    type Token,
} from '../words/token';
import { assumedGerund } from '../words/verbForms';
import { followsActivity, isGerund, isPastVerb } from './participles';
import { canBeSubject, looksNominal, openerBefore, startBefore, type Position } from './position';
import { isPresentVerb } from './presentVerbs';

/** "'s" is "is" in "it's" and "dad's making a mess", and an owner in "dad's shed". */
function tagOfApostropheS({ before, next, token, tokens, index }: Position): Tag {
    if (token.isName || token.isInCompound) return 'noun';
    if (before.tag !== 'noun') return /one$|body$/.test(before.low) && next.sense ? 'poss' : 'be';
    const isActing =
        next.verb?.form === 'ing' &&
        isTag(at(tokens, index + 2), 'det', 'poss', 'to', 'prep', 'particle') &&
        !next.sense?.isListed;
    if (isActing || isTag(next, 'det', 'poss') || isWord(next, 'not', 'been', 'got')) return 'be';
    return isTag(next, 'noun', 'num', 'price', 'quote') || next.low === 'only' ? 'poss' : 'noun';
}

function tagOfNonVerb({ token, before, next, tokens, index }: Position): Tag {
    const classes = token.classes.replace('v', '');
    const isInPhrase = isTag(before, 'det', 'poss', 'adj', 'num');
    const goesOn = looksNominal(next) || isTag(next, 'num', 'price');
    if (classes === 'r' || (classes.startsWith('r') && !isInPhrase && !goesOn)) return 'adv';
    if (token.verb?.form === 'ing' && (classes !== 'a' || (!goesOn && before.tag !== 'be')))
        return 'noun';
    if (token.verb?.form === 'past' || token.verb?.form === 'done')
        return classes.startsWith('n') ? 'noun' : 'adj';
    if (!classes.includes('a')) return 'noun';
    if (!classes.includes('n')) return 'adj';
    const isPredicate = before.tag === 'be' || at(tokens, index - 1).tag === 'adv';
    if (isPredicate && !goesOn) return 'adj';
    if (classes.startsWith('n')) return 'noun';
    return !goesOn && (token.sense?.isListed || (isInPhrase && !isTag(next, 'mark', 'conj')))
        ? 'noun'
        : 'adj';
}

function readsAsVerb(position: Position): boolean {
    const form = position.token.verb?.form;
    const actsOnSomeones =
        position.index === 0 &&
        position.next.sense?.cast !== undefined &&
        at(position.tokens, 2).low === "'s" &&
        !position.token.sense?.isListed;
    if (form === 'ing')
        return (
            actsOnSomeones ||
            (position.before.low === 'one' && position.before.tag === 'noun') ||
            isGerund(position)
        );
    if (form === 'past' || form === 'done') return isPastVerb(position);
    return form !== undefined && (followsActivity(position) || isPresentVerb(position));
}

/** "Took the cake home", "the last train home". */
function isHomeward({ before, clauseVerb }: Position): boolean {
    return (
        isWord(before, 'bus', 'train', 'flight', 'way', 'walk', 'drive', 'ride', 'journey') ||
        (isCue(before, 'unit') && before.low !== 'second' && before.low !== 'weekend') ||
        ['take', 'bring', 'carry', 'drive', 'walk', 'follow', 'send'].includes(
            clauseVerb?.verb?.base ?? '',
        )
    );
}

function tagOf(position: Position): Tag {
    const { token, before, next } = position;
    if (token.low === "'s") return tagOfApostropheS(position);
    if (token.isName || token.isInCompound) return 'noun';
    if (token.low === 'one' && before.low === 'the' && next.verb?.form === 'ing') return 'noun';
    if (isCue(token, 'number') && !token.isPlural)
        return token.low === 'one' && !looksNominal(next) && next.low !== 'very' ? 'noun' : 'num';
    if (token.low === 'her' && !looksNominal(next)) return 'pron';
    if (token.low === 'like' && !position.clauseVerb && canBeSubject(before)) return 'verb';
    if (token.low === 'like' && before.tag === 'modal') return 'verb';
    if (
        token.low === 'that' &&
        looksNominal(next) &&
        isTag(before, 'edge', 'prep', 'verb', 'be') &&
        !inGroup(before, 'reports')
    )
        return 'det';
    if (
        isWord(token, 'most', 'many', 'several') &&
        !isTag(before, 'det', 'poss', 'wh') &&
        (next.isPlural || next.classes.startsWith('n'))
    )
        return 'det';
    if (
        token.low === 'home' &&
        before.tag === 'verb' &&
        (!next.classes.startsWith('n') ||
            /^(?:come|go)$/.test(before.verb?.base ?? '') ||
            isHomeward(position))
    )
        return 'particle';
    if (isWord(token, 'only', 'upstairs', 'downstairs') && isTag(before, 'det', 'poss'))
        return 'adj';
    if (token.low === 'past' && (before.tag === 'verb' || before.verb?.form === 'ing'))
        return 'prep';
    if (token.low === 'once' && (next.verb?.mayBePast || isTag(next, 'edge', 'mark'))) return 'adv';
    if (
        token.low === 'right' &&
        before.tag !== 'det' &&
        isWord(next, 'before', 'after', 'now', 'away')
    )
        return 'adv';
    if (token.low === 'thanks' && next.tag === 'to') return 'prep';
    if (token.low === 'run' && next.low === 'by' && before.tag === 'noun') return 'adj';
    if (
        token.low === 'home' &&
        before.tag === 'noun' &&
        !looksNominal(next) &&
        isHomeward(position)
    )
        return 'particle';
    if (token.low === 'so' && /^[ar]/.test(next.classes)) return 'adv';
    if (isWord(token, 'this', 'these') && isTag(next, 'be', 'modal', 'edge', 'mark', 'prep', 'det'))
        return 'pron';
    if (isWord(token, 'back', 'can', 'will') && isTag(before, 'det', 'poss')) return 'noun';
    if (
        isWord(token, 'may', 'march', 'am') &&
        (isTag(before, 'num', 'prep') || next.tag === 'num' || next.low === 'vs') &&
        before.tag !== 'pron'
    )
        return 'noun';
    if (/^\d0s$/.test(token.low) && before.tag === 'poss' && isTag(next, 'be', 'modal'))
        return 'noun';
    if (token.tag !== 'noun') return token.tag;
    if (
        !token.verb &&
        token.low.endsWith('ed') &&
        !position.clauseVerb &&
        isWord(before, 'i', 'we', 'he', 'she', 'they')
    )
        return 'verb';
    return readsAsVerb(position) ? 'verb' : tagOfNonVerb(position);
}

/** "Mugs made in Leeds" has no tense, and "my oven died at six" has. */
function isTenselessPast(position: Position): boolean {
    const { token, before, next, clauseVerb } = position;
    if (isTag(before, 'edge', 'mark'))
        return isTag(next, 'prep', 'edge', 'mark') || isCue(next, 'day');
    if (before.tag !== 'noun' || isTag(next, 'det', 'poss', 'pron')) return false;
    if (clauseVerb || isWord(next, 'by')) return true;
    if (before.sense?.cast)
        return isWord(token, 'named', 'called', 'dressed') && next.tag !== 'edge';
    if (isWord(at(position.tokens, startBefore(position) - 1), 'if', 'when', 'why')) return false;
    const opener = openerBefore(position);
    const isDefinite = opener.tag === 'poss' || opener.low === 'the' || before.isName;
    return (
        !isDefinite || (next.tag === 'prep' && (token.meaning === 'makes' || isWord(next, 'with')))
    );
}

function hasTense(position: Position): boolean {
    const { token, before, clauseVerb, lastVerb } = position;
    if (token.tag === 'modal') return true;
    if (token.tag === 'be') return !isWord(token, 'be', 'been', 'being');
    const form = token.verb?.form;
    if (token.tag !== 'verb' || form === 'ing' || form === 'done') return false;
    if (isTag(before, 'to', 'modal', 'be')) return false;
    if (before.tag === 'verb') return form === 's';
    if (before.tag === 'conj') return lastVerb?.isFinite ?? true;
    if (form === 'past') return !isTenselessPast(position);
    return form === 's' || !clauseVerb;
}

function startsClause(token: Token, next: Token): boolean {
    if (
        isTag(token, 'mark', 'sub', 'wh') ||
        isWord(token, 'i', 'we', 'he', 'she', 'they', 'but', 'then', 'until')
    )
        return true;
    const isJoint =
        token.tag === 'conj' ||
        isWord(token, 'before', 'after', 'since') ||
        (token.tag === 'verb' && inGroup(token, 'reports') && token.meaning !== 'finds');
    return (
        (isJoint && (isTag(next, 'det', 'poss', 'pron') || next.low === 'people')) ||
        (token.tag === 'noun' && canBeSubject(next))
    );
}

/** Settles each word's class from left to right. */
export function tagTokens(tokens: Phrase): void {
    const opener = at(tokens, 0);
    if (
        isWord(at(tokens, 1), 'my', 'our', 'a', 'an') &&
        !opener.closed &&
        !isCue(opener, 'time', 'vague')
    )
        opener.verb ??= assumedGerund(opener.low);

    let before = at(tokens, -1);
    let clauseVerb: Token | null = null;
    let lastVerb: Token | null = null;
    tokens.forEach((token, index) => {
        const next = at(tokens, index + 1);
        const position = { tokens, index, token, before, next, clauseVerb, lastVerb };
        token.tag = tagOf(position);
        token.isFinite = hasTense(position);
        if (isWord(token, 'may', 'march') && token.tag === 'noun' && before.tag !== 'det')
            token.text = capitalise(token.text);
        if (
            isCue(token, 'kin') &&
            !token.isPlural &&
            isTag(before, 'wh', 'sub', 'conj', 'verb', 'to')
        )
            token.text = capitalise(token.text);
        if (token.low === "'s" && token.tag === 'noun') token.isName = before.isName;
        if (isTag(token, 'verb', 'be', 'modal')) clauseVerb = lastVerb = token;
        if (startsClause(token, next) || at(tokens, index - 1).cues.twist === 2) clauseVerb = null;
        if (token.tag !== 'adv') before = token;
    });
}
