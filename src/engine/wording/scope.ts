import type { Style } from '@/domain/options';

import type { Phrases, Wording } from '../pack';
import {
    parseConditions,
    wordingsInStyle,
    type Condition,
    type ParsedWording,
    type Part,
} from './parse';

/** What wordings can refer to. */
export interface Scope {
    inStyle: (wordings: Wording | readonly Wording[]) => ParsedWording[];
    flags: ReadonlySet<string>;
    /** Each phrase's wordings, followed by those that it stands in front of. */
    phrases: ReadonlyMap<string, (Wording | Wording[])[]>;
    /** Plain text, such as the user's words, which is never parsed. The nearest comes first. */
    values: readonly ReadonlyMap<string, string>[];
    /** What each name has turned out to be here. Null is unfilled. */
    found: Map<string, Filling | null>;
}

/** A slot's text, or the wordings that can fill it. */
type Filling = string | ParsedWording[];

function derivedScope(
    scope: Scope,
    { flags = scope.flags, phrases = scope.phrases, values = scope.values }: Partial<Scope>,
): Scope {
    return { inStyle: scope.inStyle, flags, phrases, values, found: new Map() };
}

export function scopeOf(style: Style, flags: readonly string[]): Scope {
    return {
        inStyle: wordingsInStyle(style),
        flags: new Set([style, ...flags]),
        phrases: new Map(),
        values: [],
        found: new Map(),
    };
}

export function withFlags(scope: Scope, states: Record<string, boolean | undefined>): Scope {
    const added = Object.keys(states).filter((flag) => states[flag]);
    if (added.length === 0) return scope;
    const flags = new Set(scope.flags);
    for (const flag of added) flags.add(flag);
    return derivedScope(scope, { flags });
}

/** An empty value leaves its slot unfilled. */
export function withValues(scope: Scope, texts: Record<string, string | undefined>): Scope {
    const added = new Map<string, string>();
    for (const name in texts) if (texts[name]) added.set(name, texts[name]);
    return added.size === 0 ? scope : derivedScope(scope, { values: [added, ...scope.values] });
}

export type PhraseTables = [prefix: string, table: Phrases | undefined][];

/** Each table's names get its prefix. A later table stands in front of an earlier one. */
export function withPhrases(scope: Scope, tables: PhraseTables): Scope {
    const phrases = new Map(scope.phrases);
    for (const [prefix, table] of tables) {
        for (const [field, wordings] of Object.entries(table ?? {})) {
            const name = prefix + field;
            phrases.set(name, [wordings, ...(phrases.get(name) ?? [])]);
        }
    }
    return derivedScope(scope, { phrases });
}

export function valueOf(name: string, scope: Scope): string | undefined {
    // Counted loops here and below: these run thousands of times a script, and Hermes has no JIT.
    for (let at = 0; at < scope.values.length; at++) {
        const value = scope.values[at]?.get(name);
        if (value !== undefined) return value;
    }
    return undefined;
}

function wordingsFor(name: string, scope: Scope): ParsedWording[] | null {
    for (const phrase of scope.phrases.get(name) ?? []) {
        const wordings = usable(phrase, scope);
        if (wordings.length > 0) return wordings;
    }
    return null;
}

export function lookUp(name: string, scope: Scope): Filling | undefined {
    let filling = scope.found.get(name);
    if (filling === undefined) {
        filling = valueOf(name, scope) ?? wordingsFor(name, scope);
        scope.found.set(name, filling);
    }
    return filling ?? undefined;
}

/** The nearest wordings of a phrase that are not among `used`. */
export function unusedWordings(
    name: string,
    scope: Scope,
    used: ReadonlySet<ParsedWording>,
): ParsedWording[] | undefined {
    return scope.phrases
        .get(name)
        ?.map((phrase) => usable(phrase, scope).filter((wording) => !used.has(wording)))
        .find((wordings) => wordings.length > 0);
}

function isFilled(name: string, scope: Scope): boolean {
    return lookUp(name, scope) !== undefined;
}

function anySet({ names, onlyFlags }: Condition, scope: Scope): boolean {
    for (let at = 0; at < names.length; at++) {
        const name = names[at] as string;
        if (scope.flags.has(name) || (!onlyFlags && isFilled(name, scope))) return true;
    }
    return false;
}

export function allHold(conditions: readonly Condition[], scope: Scope): boolean {
    for (let at = 0; at < conditions.length; at++) {
        const condition = conditions[at] as Condition;
        if (anySet(condition, scope) === condition.negated) return false;
    }
    return true;
}

export function holds(when: string | undefined, scope: Scope): boolean {
    return when === undefined || allHold(parseConditions(when), scope);
}

/** Every slot that would be written here has a value. */
export function canFill(parts: readonly Part[], scope: Scope): boolean {
    for (let at = 0; at < parts.length; at++) {
        const part = parts[at] as Part;
        if (part.type === 'text') continue;
        const isOpen =
            part.type === 'slot'
                ? !isFilled(part.name, scope)
                : !canFill(part.type === 'choice' ? chosenSide(part, scope) : part.parts, scope);
        if (isOpen) return false;
    }
    return true;
}

export function chosenSide(choice: Extract<Part, { type: 'choice' }>, scope: Scope): Part[] {
    return allHold(choice.conditions, scope) ? choice.then : choice.otherwise;
}

export function isUsable(wording: ParsedWording, scope: Scope): boolean {
    return allHold(wording.conditions, scope) && canFill(wording.parts, scope);
}

export function usable(wordings: Wording | readonly Wording[], scope: Scope): ParsedWording[] {
    return scope
        .inStyle(wordings)
        .filter(({ demands, parts }) => allHold(demands, scope) && canFill(parts, scope));
}
