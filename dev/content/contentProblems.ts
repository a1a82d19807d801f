import type { ZodTypeAny } from 'zod/v3';

import { TEMPLATES } from '@/content/templates';
import type { Language } from '@/domain/languages';
import { SCENE_COUNTS } from '@/domain/pacing';
import type { Beat, HookWording, Kit, NicheTable, PackContent, Storyline } from '@/engine/pack';
import { parseConditions } from '@/engine/wording/parse';

import { fewestScenes } from './fewestScenes';
import { commonSchema, kindsSchema, kitSchema, nicheSchema, storylineSchema } from './packSchema';
import {
    ENGINE_PHRASES,
    IDEA_SLOTS,
    RETAKE_PHRASES,
    exclusiveFlags,
    flagNames,
    ownNames,
    slotNames,
} from './vocabulary';
import {
    unknownNames,
    wordingProblems,
    type Surroundings,
    type Survey,
    type Use,
} from './wordingProblems';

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
    const roles = templates.slice(0, 1).flatMap((id) => TEMPLATES[id].beatPattern);
    const scenes = fewestScenes(beats);
    return [
        ...(scenes < SCENE_COUNTS[90] ? [`some ideas get only ${scenes} scenes from it`] : []),
        ...(new Set(beats.map(({ id, when }) => `${id} ${when}`)).size < beats.length
            ? ['two beats share an id']
            : []),
        ...beats
            .filter(({ role }) => !roles.includes(role))
            .map(({ id }) => `${id}: its role is none of ${roles.join(', ')}`),
    ];
}

function surroundings(survey: Survey, pack: PackContent, storyline?: Storyline): Surroundings {
    return {
        ...survey,
        flags: flagNames(pack),
        exclusive: exclusiveFlags(pack),
        slots: slotNames(pack, storyline),
        blanks: { ...pack.common.blanks, ...storyline?.blanks },
        when: storyline?.when ?? '',
        repeats: false,
        fiction: storyline?.fiction ?? false,
    };
}

function storylineProblems(storyline: Storyline, survey: Survey, pack: PackContent): string[] {
    const problems = checked(storylineSchema, storyline, () => {
        const around = surroundings(survey, pack, storyline);
        const entries = Object.values(storyline.sets ?? {}).flat();
        const conditions = [
            storyline.when,
            storyline.likes,
            ...entries.map(({ when }) => when),
        ].join(' ');
        const phrases = [storyline.phrases, ...entries].flatMap((table) =>
            Object.entries(table).flatMap(([name, wordings]) => (name === 'when' ? [] : wordings)),
        );
        const questions = Object.values(storyline.blanks ?? {}).map(([question]) => question);
        return [
            ...structureProblems(storyline),
            ...ownNames(storyline)
                .filter((name) => IDEA_SLOTS.includes(name))
                .map((name) => `{${name}} is taken by the idea`),
            ...unknownNames(parseConditions(conditions), around),
            ...each([...phrases, ...questions], 'phrase', { ...around, repeats: true }),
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
            ...each(cells.filter(Boolean), 'phrase', around),
        ]),
    ];
    return within(`niches ${table.id}`, checked(nicheSchema, table, deeper));
}

/** Storylines share phrases and blanks, so one is unused only when the whole pack leaves it so. */
function unusedNames({ named }: Survey, { common, storylines }: PackContent): string[] {
    const phrases = [...Object.keys(common.phrases), ...storylines.flatMap(ownNames)];
    const blanks = [common, ...storylines].flatMap((owner) => Object.keys(owner.blanks ?? {}));
    return [...new Set([...phrases, ...blanks])]
        .filter(
            (name) => !named.has(name) && ![...ENGINE_PHRASES, ...RETAKE_PHRASES].includes(name),
        )
        .map((name) => `"${name}" is never used`);
}

/** Problems in all but the storylines. */
function sharedProblems(survey: Survey, pack: PackContent): string[] {
    const { common, kinds, kits } = pack;
    const around = surroundings(survey, pack);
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

export function packProblems(language: Language, pack: PackContent): string[] {
    const survey: Survey = { language, reachable: new Map(), named: new Set() };
    const problems = [
        ...sharedProblems(survey, pack),
        ...pack.storylines.flatMap((storyline) => storylineProblems(storyline, survey, pack)),
    ];
    const unreachable = [...survey.reachable].flatMap(([source, isReached]) =>
        isReached ? [] : `"${source}": its conditions can never hold`,
    );
    return [...problems, ...unreachable, ...unusedNames(survey, pack)];
}
