import { STYLES } from '@/domain/options';
import { FRAMINGS, type Framing } from '@/domain/script';

import type { Wording } from '../pack';
import { seedOf } from '../random';
import { remembered } from '../remembered';

/** Holds when any of its names is set, or, negated, when none is. */
export interface Condition {
    negated: boolean;
    names: string[];
    /** It names a style or a family such as `form:`, so no slot can satisfy it. */
    onlyFlags: boolean;
    onStyle: boolean;
}

export type Part =
    | { type: 'text'; text: string }
    | { type: 'slot'; name: string }
    | { type: 'choice'; conditions: Condition[]; then: Part[]; otherwise: Part[] }
    | { type: 'prop'; parts: Part[] }
    /** With no `question` of its own, a blank is looked up by its `key`. */
    | { type: 'blank'; key: string; parts: Part[]; question: Wording | undefined };

export interface ParsedWording {
    conditions: Condition[];
    /** The conditions that are left to check once the style's wordings have been picked out. */
    demands: Condition[];
    parts: Part[];
    /** Null when it has no optional tail. */
    partsWithTail: Part[] | null;
    /** Its slots outside any choice. */
    slots: string[];
    /** Gives the wording the same luck wherever it stands in its list. */
    seed: number;
    framing: Framing | null;
    /** The speaker says the line on camera. */
    face: boolean;
    /** The picture that a line brings along. */
    picture: Wording | null;
}

function isStyle(name: string): boolean {
    return STYLES.some((style) => style === name);
}

function parseCondition(term: string): Condition {
    // In `kind:bread/cake` the family carries over. `twist/form:plot` names it anew.
    let family = '';
    const names = term
        .replace(/^!/, '')
        .split('/')
        .map((name) => {
            if (!name.includes(':')) return family + name;
            family = name.slice(0, name.indexOf(':') + 1);
            return name;
        });
    return {
        negated: term.startsWith('!'),
        names,
        onlyFlags: names.every((name) => name.includes(':') || isStyle(name)),
        onStyle: names.every(isStyle),
    };
}

export const parseConditions = remembered((source: string) =>
    source.split(' ').filter(Boolean).map(parseCondition),
);

const TOKEN = /(\{[^{}?|]+\?|\{[^{}?|]+\}|[}|<>[\]])/;

function parseParts(source: string): Part[] {
    const tokens = source.split(TOKEN).filter(Boolean);
    let at = 0;

    function partsUntil(closer: string | undefined): Part[] {
        const parts: Part[] = [];
        for (let token = tokens[at++]; token !== closer; token = tokens[at++]) {
            if (token === undefined || /^[}|>\]]$/.test(token)) {
                throw new Error(`Unbalanced wording: ${source}`);
            }
            parts.push(partFrom(token));
        }
        return parts;
    }

    function partFrom(token: string): Part {
        if (token === '<') return { type: 'prop', parts: partsUntil('>') };
        if (token === '[') {
            const start = at;
            partsUntil(']');
            const [key = '', question] = tokens
                .slice(start, at - 1)
                .join('')
                .split(/: (.*)/);
            return { type: 'blank', key, parts: parseParts(key), question };
        }
        if (!token.startsWith('{')) return { type: 'text', text: token };
        const name = token.slice(1, -1);
        if (token.endsWith('}')) return { type: 'slot', name };
        const conditions = parseConditions(name);
        return { type: 'choice', conditions, then: partsUntil('|'), otherwise: partsUntil('}') };
    }

    return partsUntil(undefined);
}

function neededSlots(parts: readonly Part[]): string[] {
    return parts.flatMap((part) => {
        if (part.type === 'slot') return [part.name];
        return part.type === 'prop' || part.type === 'blank' ? neededSlots(part.parts) : [];
    });
}

/** What may open a wording: `(conditions) framing face: `. */
const HEAD = new RegExp(`^(?:\\(([A-Za-z0-9 !:/.-]+)\\) )?(?:(${FRAMINGS.join('|')})( face)?: )?`);

const UNSPACED_PUNCTUATION = /[。！？，；：]/;

export const parseWording = remembered((wording: Wording): ParsedWording => {
    const [own = '', picture = null] = wording.split(' @@ ');
    const [head = '', conditions = '', framing = null, face] = HEAD.exec(own) ?? [];
    const [body = '', tail] = own.slice(head.length).split(' ~ ');
    const parts = parseParts(body);
    const gap = UNSPACED_PUNCTUATION.test(own) ? '' : ' ';
    return {
        conditions: parseConditions(conditions),
        demands: parseConditions(conditions).filter(({ onStyle }) => !onStyle),
        parts,
        partsWithTail: tail === undefined ? null : parseParts(body + gap + tail),
        slots: neededSlots(parts),
        seed: seedOf(wording),
        framing: framing as Framing | null,
        face: face !== undefined,
        picture,
    };
});

/** A pack's list without the wordings of other styles, which are most of it. Remembered by identity. */
export const wordingsInStyle = remembered((style: string) =>
    remembered((wordings: Wording | readonly Wording[]): ParsedWording[] =>
        [wordings]
            .flat()
            .map(parseWording)
            .filter(({ conditions }) =>
                conditions.every(
                    ({ onStyle, names, negated }) => !onStyle || names.includes(style) !== negated,
                ),
            ),
    ),
);
