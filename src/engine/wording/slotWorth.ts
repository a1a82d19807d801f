import { BRIEF_SLOTS } from '../brief';
import type { ParsedWording } from './parse';
import { lookUp, type Scope } from './scope';

const HANDLING = 1.2;
const NICHE = { unsaid: 3.8, said: -1 };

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
    'facts.said',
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
        return opening.type === 'text' && said.includes(opening.text.toLowerCase())
            ? NICHE.said
            : NICHE.unsaid;
    // A phrase is worth as much as the best wording that it can become.
    return Math.max(...(value ?? []).map((inner) => slotWorth(inner, scope, said)), 0) || undefined;
}

/** The most that any of its slots adds, or the cost of one that would only repeat itself. */
export function slotWorth(wording: ParsedWording, scope: Scope, said: string): number {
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
): { bringsNews: boolean; repeats: boolean } {
    const worth = slotWorth(wording, scope, said);
    return { bringsNews: worth === CONTENT[0], repeats: worth <= PREMISE[1] };
}
