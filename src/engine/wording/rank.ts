import { BRIEF_SLOTS } from '../brief';
import { bestFirst, randomFrom } from '../random';
import type { Condition, ParsedWording } from './parse';
import type { Pen } from './pen';
import { lookUp, type Scope } from './scope';

/** Chance can outweigh one or two small merits, so that like ideas do not get like scripts. */
const CHANCE = 2.2;
const IN_STYLE = 2.3;
const OF_TYPE = 3.4;
/** Always set. It marks a wording that is only for when no other fits. */
export const SPARE = 'spare';
const ONLY_SPARE = -12;
const PER_CONDITION = 0.9;
const HANDLING = 1.2;
const NICHE = 3.8;
const STYLED_LINES_KEPT = 0.35;
const ALREADY_USED = -6;
/** Wordings this close to the best take turns when a section is regenerated. */
const NEARLY_AS_GOOD = 4;

/** What a slot is worth before its words have been spoken, once they have, and after that. */
type Worth = readonly [unsaid: number, saidOnce: number, saidOften: number];
const CONTENT: Worth = [8, -3, -3];
const PREMISE: Worth = [2.6, -2.5, -4];
const SUBJECT: Worth = [1.4, 0.4, -0.4];
const LONG_SUBJECT: Worth = [2.3, 0.4, -2.4];

const CONTENT_SLOTS = [
    'sentence',
    'detail',
    'fact',
    'details',
    'price',
    'terms',
    'drawback',
    'price.said',
    'terms.said',
    'drawback.said',
    'facts',
    'quote',
    'item',
    'item.you',
    'setup',
    'turn',
    'turn.you',
    'twist',
    'twist.you',
];
const PREMISE_SLOTS = [
    'premise',
    'spark',
    'feature',
    'claim',
    'gist',
    'stat',
    'question',
    'deed',
    'audience',
    'condition',
    'goal',
];
/** Too long to say more than twice. */
const LONG_SLOTS = ['topic', 'task', 'task.ing', 'role.a'];

const WORTH = new Map<string, Worth>([
    ...BRIEF_SLOTS.map((slot) => [slot, SUBJECT] as const),
    ...LONG_SLOTS.map((slot) => [slot, LONG_SUBJECT] as const),
    ...PREMISE_SLOTS.map((slot) => [slot, PREMISE] as const),
    ...CONTENT_SLOTS.map((slot) => [slot, CONTENT] as const),
    // A quoted title reads like a form letter, so it is a last resort.
    ['title', [-0.4, -3, -4]],
]);

/** Counts no further than two. */
function timesIn(text: string, words: string): number {
    const first = text.indexOf(words);
    return first < 0 ? 0 : 1 + Number(text.includes(words, first + 1));
}

function worthOf(slot: string, scope: Scope, said: string): number | undefined {
    // Every handling of an object names it.
    if (slot.startsWith('kind.')) return HANDLING;
    const value = lookUp(slot, scope);
    if (typeof value === 'string') return WORTH.get(slot)?.[timesIn(said, value.toLowerCase())];
    // A niche's own shots and lines say more about the idea than any general wording, once.
    const opening = slot.startsWith('own.') ? value?.[0]?.parts[0] : undefined;
    if (opening)
        return opening.type === 'text' && said.includes(opening.text.toLowerCase()) ? -1 : NICHE;
    // A phrase is worth as much as the best wording that it can become.
    return Math.max(...(value ?? []).map((inner) => slotWorth(inner, scope, said)), 0) || undefined;
}

/** The most that any of its slots adds, or the cost of one that would only repeat itself. */
function slotWorth(wording: ParsedWording, scope: Scope, said: string): number {
    if (wording.slots.length === 0) return 0;
    let best: number | undefined;
    for (const slot of wording.slots) {
        const worth = worthOf(slot, scope, said);
        if (worth !== undefined) best = Math.max(best ?? worth, worth);
    }
    return best ?? 0;
}

/** Whether it says a fact, item or clause of the user's for the first time, or over again. */
export function newsIn(
    wording: ParsedWording,
    scope: Scope,
    said: string,
): { carries: boolean; repeats: boolean } {
    const worth = slotWorth(wording, scope, said);
    return { carries: worth === CONTENT[0], repeats: worth <= PREMISE[1] };
}

function worthOfCondition({ negated, onStyle, names }: Condition, { flags }: Scope): number {
    if (negated) return 0;
    if (onStyle) return names.some((style) => flags.has(style)) ? IN_STYLE : 0;
    const [name = ''] = names;
    if (name === SPARE) return ONLY_SPARE;
    return name.startsWith('type:') ? OF_TYPE : PER_CONDITION;
}

export function merit(wording: ParsedWording, scope: Scope, pen: Pen): number {
    let score = slotWorth(wording, scope, pen.said) + (pen.used.has(wording) ? ALREADY_USED : 0);
    for (const condition of wording.conditions) score += worthOfCondition(condition, scope);
    return score;
}

export function luck(wording: ParsedWording, pen: Pen, round = 0): number {
    return randomFrom(Math.imul(wording.seed ^ pen.seed, 2 * round + 1))() * CHANCE;
}

/** Most moments have one line for each style, so replacing every one would lose the style. */
function keepsVoice(wording: ParsedWording | undefined, pen: Pen): boolean {
    if (!pen.borrows || !wording?.conditions.some(({ onStyle, negated }) => onStyle && !negated))
        return false;
    return luck(wording, pen, pen.counter) < CHANCE * STYLED_LINES_KEPT;
}

/**
 * Best first. A regenerate deals the good wordings like cards instead, so that none comes back
 * before the others have had their turn.
 */
export function ranked(
    wordings: readonly ParsedWording[],
    scope: Scope,
    pen: Pen,
    bonus?: (wording: ParsedWording) => number,
): readonly ParsedWording[] {
    if (wordings.length < 2) return wordings;
    const scored = wordings.map((wording) => ({
        wording,
        score: merit(wording, scope, pen) + (bonus?.(wording) ?? 0),
    }));
    const ordered = bestFirst(scored, ({ wording, score }) => score + luck(wording, pen));
    if (pen.counter === 0 || keepsVoice(ordered[0]?.wording, pen))
        return ordered.map(({ wording }) => wording);

    const best = Math.max(...scored.map(({ score }) => score));
    // One that would repeat itself is not dealt while a plain one can be.
    const bar = Math.max(best - NEARLY_AS_GOOD, Math.min(best, 0) - 1);
    const good = ordered.filter(({ score }) => score > bar);
    const round = Math.floor(pen.counter / good.length);
    const deck = round === 0 ? good : bestFirst(good, ({ wording }) => luck(wording, pen, round));
    const dealt = new Set([...deck.slice(pen.counter % deck.length), ...deck, ...ordered]);
    return Array.from(dealt, ({ wording }) => wording);
}
