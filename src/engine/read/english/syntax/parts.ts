import {
    at,
    first,
    hasCue,
    hasTag,
    hasWord,
    inGroup,
    isCue,
    isNegative,
    isTag,
    isWord,
    last,
    say,
    skip,
    trim,
    type Phrase,
    type Token,
} from '../words/token';
import { isCommand, readClause } from './clause';

/** The words between two punctuation marks. */
export interface Part {
    tokens: Phrase;
    /** The mark before it, and the mark after it. */
    opener: Token;
    closer: Token;
}

const BREAKS = '.!?…:;,-–—|()[]{}»>→•·/~=';

function isBreak(tokens: Phrase, index: number): boolean {
    const [before, token, next] = [at(tokens, index - 1), at(tokens, index), at(tokens, index + 1)];
    const isNumbering =
        /^\d$/.test(token.low) &&
        (next.low === ')' ||
            (next.low === '.' &&
                tokens.some(
                    (other, place) => other.low === '2' && at(tokens, place + 1).low === '.',
                ))) &&
        before.tag !== 'prep' &&
        index + 2 < tokens.length;
    return isNumbering || (token.tag === 'mark' && BREAKS.includes(token.low));
}

/** A comma inside one thought: "a soft, warm scarf", "if you rent, ask", "my aunt, who sews". */
function belongsTo(part: Part, earlier: Part, isFirst: boolean): boolean {
    if (part.opener.low !== ',') return false;
    const opener = first(skip(earlier.tokens, (token) => token.tag === 'conj'));
    const isRegion = part.tokens.length === 1 && first(part.tokens).isName;
    if (isRegion && /\bin [A-Z]/.test(say(earlier.tokens.slice(-3)))) return true;
    if (isWord(first(part.tokens), 'who', 'which', 'because'))
        return !(at(part.tokens, 1).isFinite && isWord(at(part.tokens, 2), 'i', 'we', 'you'));
    const isCorrection =
        isFirst &&
        opener.tag === 'pron' &&
        first(part.tokens).low === opener.low &&
        earlier.tokens.some(isNegative);
    if (isCorrection && earlier.tokens.length + part.tokens.length <= 14) return true;
    const isAnswer =
        first(part.tokens).low === 'it' &&
        at(part.tokens, 1).tag === 'be' &&
        hasWord(earlier.tokens.slice(-4, -1), "isn't", "wasn't") &&
        last(earlier.tokens).tag === 'noun';
    const isWorkDone =
        earlier.tokens.length === 1 &&
        inGroup(opener, 'changes') &&
        [opener, first(part.tokens)].every((token) => token.low.endsWith('ed'));
    if (isAnswer || isWorkDone) return true;
    const isAdjectives =
        last(earlier.tokens).tag === 'adj' &&
        !hasTag(earlier.tokens.slice(-2), 'noun', 'be', 'verb', 'adv', 'pron');
    if (isAdjectives && isFirst && first(part.tokens).tag === 'adj') return true;
    if (isFirst && opener.low === 'as' && !hasTag(earlier.tokens, 'mark')) return true;
    const isLeadIn =
        isTag(opener, 'sub', 'to') ||
        isWord(opener, 'when', 'after', 'before', 'instead') ||
        (isFirst &&
            (opener.tag === 'prep' ||
                (isWord(opener, 'every', 'next') && isCue(at(earlier.tokens, 1), 'time', 'day'))));
    return (
        isLeadIn &&
        !hasTag(earlier.tokens, 'mark') &&
        (isCommand(part.tokens) || part.closer.low === '?' || readClause(part.tokens) !== null)
    );
}

function isListEntry({ tokens, opener }: Part): boolean {
    return (
        opener.low === ',' &&
        tokens.length <= 5 &&
        tokens.every((token) => isTag(token, 'noun', 'adj', 'conj', 'det'))
    );
}

/** Where the list that a part ends began: "with a brush, a comb and a case". Otherwise -1. */
function findListStart(part: Part, parts: Part[]): number {
    if (!isListEntry(part) || !hasTag(part.tokens, 'conj') || hasWord(part.tokens, 'but'))
        return -1;
    const start = parts.findLastIndex((earlier) => !isListEntry(earlier));
    const lead = parts[start]?.tokens ?? [];
    const isListed =
        hasWord(lead.slice(-4), 'with', 'of', 'includes') ||
        (start > 0 && hasWord(lead.slice(-3), 'in')) ||
        hasTag(lead.slice(-3, -1), 'verb');
    return isListed && isTag(last(lead), 'noun', 'adj') && !hasCue(lead, 'stint', 'routine')
        ? start
        : -1;
}

export function joinParts(earlier: Part, later: Part): Part {
    return {
        ...earlier,
        tokens: [...earlier.tokens, later.opener, ...later.tokens],
        closer: later.closer,
    };
}

/** Moves a bracket in mid-sentence to the end, so that the sentence around it stays whole. */
function withAsideLast(tokens: Phrase): Phrase {
    const start = tokens.findIndex((token) => token.low === '(');
    const end = tokens.findIndex((token) => token.low === ')') + 1;
    if (start < 0 || end <= start) return tokens;
    return [...tokens.slice(0, start), ...tokens.slice(end), ...tokens.slice(start, end)];
}

export function splitParts(phrase: Phrase): Part[] {
    const tokens = withAsideLast(phrase);
    const parts: Part[] = [];
    let start = 0;
    for (let index = 0; index <= tokens.length; index++) {
        if (index < tokens.length && !isBreak(tokens, index)) continue;
        const part = {
            tokens: trim(tokens.slice(start, index)),
            opener: at(tokens, start - 1),
            closer: at(tokens, index),
        };
        start = index + 1;
        if (part.tokens.length === 0) continue;
        const listStart = findListStart(part, parts);
        if (listStart >= 0) {
            parts.push([...parts.splice(listStart), part].reduce(joinParts));
            continue;
        }
        const earlier = parts.at(-1);
        if (earlier && belongsTo(part, earlier, parts.length === 1))
            parts.splice(-1, 1, joinParts(earlier, part));
        else parts.push(part);
    }
    return parts;
}
