import type { Phrases, Wording } from '../pack';
import { parseConditions, parseWording, type Condition, type ParsedWording } from './parse';

/** What wordings can refer to. A name is looked up here first, then in `parent`. */
export interface Scope {
    parent?: Scope;
    flags?: ReadonlySet<string>;
    /** Plain text, such as the user's words. It is never parsed. */
    values?: Readonly<Record<string, string | undefined>>;
    phrases?: Phrases;
}

export function flagsWhere(states: Record<string, boolean | undefined>): Set<string> {
    return new Set(Object.keys(states).filter((flag) => states[flag]));
}

/** A slot's text, or the wordings that can fill it here. */
export function lookUp(name: string, scope: Scope): string | ParsedWording[] | undefined {
    for (let layer: Scope | undefined = scope; layer; layer = layer.parent) {
        const value = layer.values?.[name];
        if (value) return value;
        const phrase = layer.phrases?.[name];
        const wordings = phrase === undefined ? undefined : usable(phrase, scope);
        if (wordings?.length) return wordings;
    }
    return undefined;
}

function hasFlag(name: string, scope: Scope): boolean {
    for (let layer: Scope | undefined = scope; layer; layer = layer.parent) {
        if (layer.flags?.has(name)) return true;
    }
    return false;
}

function anySet({ names, onlyFlags }: Condition, scope: Scope): boolean {
    for (const name of names) {
        if (hasFlag(name, scope) || (!onlyFlags && lookUp(name, scope) !== undefined)) return true;
    }
    return false;
}

export function allHold(conditions: readonly Condition[], scope: Scope): boolean {
    for (const condition of conditions)
        if (anySet(condition, scope) === condition.negated) return false;
    return true;
}

export function holds(when: string | undefined, scope: Scope): boolean {
    return when === undefined || allHold(parseConditions(when), scope);
}

export function hasSlots(slots: readonly string[], scope: Scope): boolean {
    for (const slot of slots) if (lookUp(slot, scope) === undefined) return false;
    return true;
}

export function isUsable(wording: ParsedWording, scope: Scope): boolean {
    return allHold(wording.conditions, scope) && hasSlots(wording.slots, scope);
}

export function usable(wordings: Wording | readonly Wording[], scope: Scope): ParsedWording[] {
    const all = typeof wordings === 'string' ? [wordings] : wordings;
    return all.map(parseWording).filter((wording) => isUsable(wording, scope));
}
