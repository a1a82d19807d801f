import type { LengthSec } from './options';
import type { Scene } from './script';
import { toAsciiDigits, toSingleLine } from './text';

export const HOOK_SECONDS = 3;
export const SCENE_COUNTS: Record<LengthSec, number> = { 15: 3, 30: 4, 60: 6, 90: 8 };

/** What the user may set. */
export const MIN_SCENE_SECONDS = 1;
export const MAX_SCENE_SECONDS = 600;
/** What a split gives each scene whenever there is that much to give. */
const SPLIT_FLOOR = 2;

export function sum(values: readonly number[]): number {
    return values.reduce((total, value) => total + value, 0);
}

function byLargestRemainder(total: number, shares: readonly number[]): number[] {
    const whole = shares.map((share) => Math.floor(share));
    const roundedUp = shares
        .map((share, position) => ({ position, remainder: share % 1 }))
        .sort((a, b) => b.remainder - a.remainder || a.position - b.position)
        .slice(0, total - sum(whole))
        .map(({ position }) => position);
    return whole.map((seconds, position) => seconds + Number(roundedUp.includes(position)));
}

export interface Claim {
    /** Its share of the time, relative to the others. Above zero. */
    weight: number;
    /** The seconds that its lines take to say. */
    needs: number;
}

/** Shares in proportion to weight, where one that would fall under its floor is held there. */
function sharesAboveFloors(total: number, weights: number[], floors: number[]): number[] {
    const parts = weights.map((weight, position) => ({ weight, floor: floors[position] ?? 0 }));
    let free = parts;
    let rest = total;
    for (;;) {
        const rate = rest / sum(free.map((part) => part.weight));
        const held = free.filter((part) => part.weight * rate < part.floor);
        if (held.length === 0) {
            return parts.map((part) => (free.includes(part) ? part.weight * rate : part.floor));
        }
        rest -= sum(held.map((part) => part.floor));
        free = free.filter((part) => !held.includes(part));
    }
}

/**
 * Whole seconds that sum to `total`, by weight, with each claim's lines given their time. When the
 * lines cannot all fit, the time follows the lines instead. More claims than seconds get 1 s each.
 */
export function splitSeconds(total: number, claims: readonly Claim[]): number[] {
    if (claims.length >= total) return claims.map(() => MIN_SCENE_SECONDS);
    const floor = claims.length * SPLIT_FLOOR <= total ? SPLIT_FLOOR : MIN_SCENE_SECONDS;
    const needed = claims.map((claim) => Math.max(floor, Math.ceil(claim.needs)));
    const shares =
        sum(needed) <= total
            ? sharesAboveFloors(
                  total,
                  claims.map((claim) => claim.weight),
                  needed,
              )
            : sharesAboveFloors(
                  total,
                  needed,
                  needed.map(() => floor),
              );
    return byLargestRemainder(total, shares);
}

type Timed = Pick<Scene, 'seconds'>;

export function totalSeconds(scenes: readonly Timed[]): number {
    return HOOK_SECONDS + sum(scenes.map((scene) => scene.seconds));
}

export interface Span {
    start: number;
    end: number;
}

export const HOOK_SPAN: Span = { start: 0, end: HOOK_SECONDS };

export function withSpans<T extends Timed>(scenes: readonly T[]): (T & Span)[] {
    let end = HOOK_SECONDS;
    return scenes.map((scene) => {
        const start = end;
        end += scene.seconds;
        return { ...scene, start, end };
    });
}

function timecode(seconds: number): string {
    return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export function formatSpan({ start, end }: Span): string {
    return `${timecode(start)}–${timecode(end)}`;
}

type SecondsProblem = 'seconds-empty' | 'seconds-not-whole' | 'seconds-out-of-range';

/** Reads seconds typed in any script's digits. */
export function parseSeconds(typed: string): number | SecondsProblem {
    const text = toAsciiDigits(toSingleLine(typed));
    if (text === '') return 'seconds-empty';
    if (!/^-?\d+$/.test(text)) return 'seconds-not-whole';
    const seconds = Number(text);
    const inRange = seconds >= MIN_SCENE_SECONDS && seconds <= MAX_SCENE_SECONDS;
    return inRange ? seconds : 'seconds-out-of-range';
}
