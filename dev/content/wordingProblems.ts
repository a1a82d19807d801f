import { hookFit } from '@/domain/fit';
import type { Language } from '@/domain/languages';
import { speechSeconds } from '@/domain/speech';
import type { BlankTable } from '@/engine/pack';
import { parseConditions, parseWording, type Condition, type Part } from '@/engine/wording/parse';

import { ITEM_NAMES } from './vocabulary';

/** No scene leaves one line more time than this. */
const LONGEST_LINE_SECONDS = 7;

export type Use = 'line' | 'hook' | 'picture' | 'text' | 'phrase';

/** What is gathered across a whole pack. */
export interface Survey {
    language: Language;
    /** A shared wording need be reachable in only one of its places. */
    reachable: Map<string, boolean>;
    /** Every slot, condition and blank that is referred to. */
    named: Set<string>;
}

/** Where a wording stands, and what it may refer to there. */
export interface Surroundings extends Survey {
    flags: ReadonlySet<string>;
    exclusive: readonly string[][];
    slots: ReadonlySet<string>;
    blanks: BlankTable;
    /** The conditions of the storyline, beat and moment around it. */
    when: string;
    repeats: boolean;
    fiction: boolean;
}

function everyPart(parts: readonly Part[]): Part[] {
    return parts.flatMap((part) => {
        if (part.type === 'choice') return [part, ...everyPart([...part.then, ...part.otherwise])];
        return 'parts' in part ? [part, ...everyPart(part.parts)] : [part];
    });
}

function canHold(conditions: readonly Condition[], exclusive: readonly string[][]): boolean {
    const barred = conditions.filter(({ negated }) => negated).flatMap(({ names }) => names);
    const wanted = conditions
        .filter(({ negated }) => !negated)
        .map(({ names }) => names.filter((name) => !barred.includes(name)));
    return (
        wanted.every((names) => names.length > 0) &&
        exclusive.every((group) => {
            const within = wanted.filter((names) => names.every((name) => group.includes(name)));
            return group.some((flag) => within.every((names) => names.includes(flag)));
        })
    );
}

export function unknownNames(conditions: readonly Condition[], around: Surroundings): string[] {
    const all = conditions.flatMap(({ names }) => names);
    for (const name of all) around.named.add(name);
    return all
        .filter((name) => !around.flags.has(name) && !around.slots.has(name))
        .map((name) => `unknown condition "${name}"`);
}

/** Why a wording is malformed. Whether it could ever be chosen goes into the survey. */
export function wordingProblems(source: string, use: Use, around: Surroundings): string[] {
    const wording = parseWording(source);
    const parts = everyPart(wording.partsWithTail ?? wording.parts);
    const slots = parts.flatMap((part) => (part.type === 'slot' ? part.name : []));
    const blanks = parts.flatMap((part) => (part.type === 'blank' ? part : []));
    const choices = parts.flatMap((part) => (part.type === 'choice' ? part.conditions : []));
    const fixed = wording.parts.map((part) => (part.type === 'text' ? part.text : '')).join('');
    const needs = [
        ...parseConditions(`${around.when} ${wording.slots.join(' ')}`),
        ...wording.conditions,
    ];
    const needsItem = needs.some(
        ({ negated, names }) => !negated && names.every((name) => ITEM_NAMES.includes(name)),
    );

    around.reachable.set(source, around.reachable.get(source) || canHold(needs, around.exclusive));
    for (const name of [...slots, ...blanks.map(({ key }) => key)]) around.named.add(name);

    const faults: [found: boolean, problem: string][] = [
        [needsItem && !around.repeats, 'it needs a repeated beat'],
        [
            (use === 'picture') !== (wording.framing !== null),
            'pictures, and only they, start with a framing',
        ],
        [wording.partsWithTail !== null && use !== 'line', 'only a line can have a tail'],
        [wording.picture !== null && use !== 'line', 'only a line can bring a picture'],
        [
            slots.some((slot) => ['detail', 'fact'].includes(slot)) && use !== 'line',
            '{detail} and {fact} are for lines only',
        ],
        [
            blanks.length > 0 && (around.fiction || use === 'hook'),
            'no blank may be in fiction or a hook',
        ],
        [use === 'hook' && slots.includes('twist'), 'the hook gives the twist away'],
        [use === 'hook' && hookFit(fixed, around.language).cut !== null, 'too long for a hook'],
        [
            use === 'line' && speechSeconds(fixed, around.language) > LONGEST_LINE_SECONDS,
            'too long for a scene',
        ],
    ];
    return [
        ...unknownNames([...wording.conditions, ...choices], around),
        ...slots.filter((slot) => !around.slots.has(slot)).map((slot) => `unknown slot {${slot}}`),
        ...blanks
            .filter(({ key, question }) => !question && !around.blanks[key])
            .map(({ key }) => `no question for [${key}]`),
        ...faults.filter(([found]) => found).map(([, problem]) => problem),
        ...(wording.picture ? wordingProblems(wording.picture, 'picture', around) : []),
    ];
}
