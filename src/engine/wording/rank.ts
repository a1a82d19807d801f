import { bestFirst, randomFrom } from '../random';
import type { Condition, ParsedWording } from './parse';
import type { Pen } from './pen';
import type { Scope } from './scope';
import { slotWorth } from './slotWorth';

/** Always set. It marks a wording that is only for when no other fits. */
export const SPARE = 'spare';

/** Chance can outweigh one or two small merits, so that like ideas do not get like scripts. */
const CHANCE = 2.2;
const IN_STYLE = 2.3;
const OF_TYPE = 3.4;
const ONLY_SPARE = -12;
const PER_CONDITION = 0.9;
const ALREADY_USED = -6;
/** Wordings this close to the best take turns when a section is regenerated. */
const NEARLY_AS_GOOD = 4;
const SHARE_OF_STYLED_LINES_KEPT = 0.35;

interface Scored {
    wording: ParsedWording;
    score: number;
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
function keepsStyledLine(wording: ParsedWording | undefined, pen: Pen): boolean {
    if (
        !pen.borrowedStyle ||
        !wording?.conditions.some(({ onStyle, negated }) => onStyle && !negated)
    )
        return false;
    return luck(wording, pen, pen.counter) < CHANCE * SHARE_OF_STYLED_LINES_KEPT;
}

/** Deals the good wordings like cards, so that none comes back before the others have had a turn. */
function inTurn(ordered: readonly Scored[], pen: Pen): Scored[] {
    const best = Math.max(...ordered.map(({ score }) => score));
    // One that would repeat itself is not dealt while a plain one can be.
    const bar = Math.max(best - NEARLY_AS_GOOD, Math.min(best, 0) - 1);
    const good = ordered.filter(({ score }) => score > bar);
    const round = Math.floor(pen.counter / good.length);
    const deck = round === 0 ? good : bestFirst(good, ({ wording }) => luck(wording, pen, round));
    return [...new Set([...deck.slice(pen.counter % deck.length), ...deck, ...ordered])];
}

/** Best first. In a regenerate, the good ones take turns at the front. */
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
    const takesTurns = pen.counter > 0 && !keepsStyledLine(ordered[0]?.wording, pen);
    return (takesTurns ? inTurn(ordered, pen) : ordered).map(({ wording }) => wording);
}
