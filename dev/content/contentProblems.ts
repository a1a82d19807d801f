import type { ZodTypeAny } from 'zod/v3';

import { TEMPLATES } from '@/content/templates';
import type { Language } from '@/domain/languages';
import { SCENE_COUNTS } from '@/domain/pacing';
import type { Beat, HookWording, Kit, NicheTable, PackContent, Storyline } from '@/engine/pack';
import { parseConditions } from '@/engine/wording/parse';

import { commonSchema, kindsSchema, kitSchema, nicheSchema, storylineSchema } from './packSchema';
import {
    ENGINE_PHRASES,
    IDEA_SLOTS,
    exclusiveFlags,
    flagNames,
    ownNames,
    slotNames,
} from './vocabulary';
import { unknownNames, wordingProblems, type Surroundings, type Use } from './wordingProblems';

/** A list has two items or more, which leaves this many scenes of the longest cut to other beats. */
const BEATS_BESIDE_A_LIST = SCENE_COUNTS[90] - 2;

function within(name: string, problems: readonly string[]): string[] {
    return problems.map((problem) => `${name}: ${problem}`);
}

/** Runs the deeper checks only on content of the right shape. */
function checked(schema: ZodTypeAny, content: unknown, deeper: () => string[]): string[] {
    const { error } = schema.safeParse(content);
    return error
        ? error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`)
        : deeper();
}

function each(sources: readonly (string | undefined)[], use: Use, around: Surroundings): string[] {
    return sources.flatMap((source) => {
        try {
            return source === undefined
                ? []
                : within(`"${source}"`, wordingProblems(source, use, around));
        } catch (error) {
            return [String(error)];
        }
    });
}

function narrowed(around: Surroundings, when = ''): Surroundings {
    return { ...around, when: `${around.when} ${when}` };
}

function hookProblems(hooks: readonly HookWording[], around: Surroundings): string[] {
    return hooks.flatMap(([line, overlay, picture]) => [
        ...each([line], 'hook', around),
        ...each([overlay], 'text', { ...around, fiction: true }),
        ...each([picture], 'picture', { ...around, fiction: true }),
    ]);
}

function beatProblems(beat: Beat, outer: Surroundings): string[] {
    const around = { ...narrowed(outer, beat.when), repeats: beat.each !== undefined };
    const conditions = [beat, ...beat.moments].flatMap(({ when = '' }) => parseConditions(when));
    return within(beat.id, [
        ...unknownNames(conditions, around),
        ...(beat.moments.some(({ rank }) => rank === 1) ? [] : ['no moment of rank 1']),
        ...each([...beat.headings, ...beat.summaries, beat.place], 'text', around),
        ...beat.moments.flatMap((moment) => [
            ...each(moment.pictures, 'picture', narrowed(around, moment.when)),
            ...each(moment.lines, 'line', narrowed(around, moment.when)),
        ]),
    ]);
}

function structureProblems(storyline: Storyline): string[] {
    const { beats, templates } = storyline;
    const source = JSON.stringify(storyline);
    const roles = templates.slice(0, 1).flatMap((id) => TEMPLATES[id].beatPattern);
    const certain = beats.filter((beat) => !beat.when && !beat.each).length;
    const needed = beats.some((beat) => beat.each && !beat.when)
        ? BEATS_BESIDE_A_LIST
        : SCENE_COUNTS[90];
    return [
        ...(certain < needed
            ? [`${certain} beats without a "when", but the longest cut needs ${needed}`]
            : []),
        ...(new Set(beats.map(({ id }) => id)).size < beats.length
            ? ['two beats share an id']
            : []),
        ...beats
            .filter(({ role }) => !roles.includes(role))
            .map(({ id }) => `${id}: its role is none of ${roles.join(', ')}`),
        ...[...new Set(ownNames(storyline))]
            .filter(
                (name) =>
                    !['lead', 'ask', 'closer'].includes(name) && !source.includes(`{${name}}`),
            )
            .map((name) => `{${name}} is never used`),
        ...Object.keys(storyline.blanks ?? {})
            .filter((key) => !source.includes(`[${key}]`))
            .map((key) => `[${key}] is never asked`),
    ];
}

function surroundings(language: Language, pack: PackContent, storyline?: Storyline): Surroundings {
    return {
        language,
        flags: flagNames(pack),
        exclusive: exclusiveFlags(pack),
        slots: slotNames(pack, storyline),
        blanks: { ...pack.common.blanks, ...storyline?.blanks },
        when: storyline?.when ?? '',
        repeats: false,
        fiction: storyline?.fiction ?? false,
    };
}

export function storylineProblems(
    storyline: Storyline,
    language: Language,
    pack: PackContent,
): string[] {
    const problems = checked(storylineSchema, storyline, () => {
        const around = surroundings(language, pack, storyline);
        const entries = Object.values(storyline.sets ?? {}).flat();
        const conditions = [
            storyline.when,
            storyline.likes,
            ...entries.map(({ when }) => when),
        ].join(' ');
        const phrases = [storyline.phrases, ...entries].flatMap((table) =>
            Object.entries(table).flatMap(([name, wordings]) => (name === 'when' ? [] : wordings)),
        );
        return [
            ...structureProblems(storyline),
            ...ownNames(storyline)
                .filter((name) => IDEA_SLOTS.includes(name))
                .map((name) => `{${name}} is taken by the idea`),
            ...unknownNames(parseConditions(conditions), around),
            ...each(phrases, 'phrase', { ...around, repeats: true }),
            ...hookProblems(storyline.hooks, around),
            ...storyline.beats.flatMap((beat) => beatProblems(beat, around)),
            ...each(
                [...storyline.checklist, ...storyline.tags, storyline.hookPlace],
                'text',
                around,
            ),
        ];
    });
    return within(storyline.id, problems);
}

function kitProblems(kit: Kit, around: Surroundings): string[] {
    const directions = (): string[] => [...kit.actions, ...kit.mishaps].map((entry) => entry.do);
    return within(
        `kit ${kit.id}`,
        checked(kitSchema, kit, () =>
            each([...directions(), ...kit.checklist, ...kit.tags], 'text', around),
        ),
    );
}

function nicheProblems(table: NicheTable, kits: readonly Kit[], around: Surroundings): string[] {
    const deeper = (): string[] => [
        ...unknownNames(parseConditions(table.when), around),
        ...table.rows.flatMap(([triggers, kit, , , ...cells]) => [
            ...(kit === '' || kits.some(({ id }) => id === kit)
                ? []
                : [`"${triggers}" names no kit`]),
            ...each(cells.filter(Boolean), 'phrase', { ...around, fiction: true }),
        ]),
    ];
    return within(`niches ${table.id}`, checked(nicheSchema, table, deeper));
}

/** Problems in all but the storylines. */
export function sharedProblems(language: Language, pack: PackContent): string[] {
    const { common, kinds, kits } = pack;
    const around = surroundings(language, pack);
    const commonProblems = (): string[] => {
        const missing = [
            ...ENGINE_PHRASES.filter((name) => !common.phrases[name]),
            ...Object.values(TEMPLATES).flatMap((template) => [
                ...template.hookPatterns.filter((id) => !common.hooks[id]),
                ...template.shotPatterns.filter(
                    (id) => !common.beats.some((beat) => beat.id === id),
                ),
                ...template.propHints.filter((id) => !common.gear[id]),
            ]),
        ];
        const stagings = Object.values(common.staging).flatMap(({ face, away }) => [
            ...face,
            ...away,
        ]);
        const tables = [common.phrases, common.delivery, common.checklist].flatMap((table) =>
            Object.values(table).flat(),
        );
        return [
            ...missing.map((name) => `"${name}" is missing`),
            ...hookProblems(Object.values(common.hooks).flat(), around),
            ...common.beats.flatMap((beat) => beatProblems(beat, around)),
            ...each([...tables, ...stagings, ...common.captions, ...common.tags], 'phrase', {
                ...around,
                repeats: true,
            }),
        ];
    };
    const handlings = (): string[] =>
        Object.values(kinds).flatMap((kind) => Object.values(kind).flat());
    return [
        ...within('common', checked(commonSchema, common, commonProblems)),
        ...within(
            'kinds',
            checked(kindsSchema, kinds, () => each(handlings(), 'phrase', around)),
        ),
        ...kits.flatMap((kit) => kitProblems(kit, around)),
        ...pack.niches.flatMap((table) => nicheProblems(table, kits, around)),
    ];
}
