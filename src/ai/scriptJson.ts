import { z } from 'zod/v3';

import { openBlanks } from '@/domain/blanks';
import { MAX_SCENE_SECONDS, MIN_SCENE_SECONDS } from '@/domain/pacing';
import {
    FIELD_LIMIT,
    FRAMINGS,
    LIST_LIMIT,
    textsOf,
    type RequestKind,
    type Script,
} from '@/domain/script';
import { looksEmpty } from '@/domain/text';

import { InvalidReply } from './errors';
import { plainLine, plainLines } from './plainText';
import { sectionsOf } from './schema';

const USUAL_BLANK_SECONDS = 1.5;

const field = z.string().max(FIELD_LIMIT);
const isFilled = (text: string): boolean => !looksEmpty(text);
const line = field.transform(plainLine);
const filledLine = line.refine(isFilled);
const position = z.coerce.number().int();
const framing = field
    .transform((name) =>
        name
            .trim()
            .toLowerCase()
            .replace(/[\s_]+/g, '-')
            .replace(/-?up\b|-the\b|-shot$/g, ''),
    )
    .pipe(z.enum(FRAMINGS));

function list<Item extends z.ZodTypeAny>(
    item: Item,
): z.ZodType<z.output<Item>[], z.ZodTypeDef, unknown> {
    // The length is checked first, so that a huge list is refused before its items are read.
    return z.array(z.unknown()).max(LIST_LIMIT).pipe(z.array(item));
}

const texts = list(line).transform((items) => [...new Set(items.filter(isFilled))]);
const filledTexts = texts.refine((items) => items.length > 0);

/** Reads what a model wrote. Numbers that the app works out again may be missing or wrong. */
const scriptJson = z.object({
    hook: z.object({ line: filledLine, framing, action: filledLine, overlay: line.catch('') }),
    scenes: list(
        z.object({
            index: position.catch(0),
            heading: filledLine,
            summary: filledLine,
            seconds: z.coerce
                .number()
                .catch(MIN_SCENE_SECONDS)
                .transform((seconds) =>
                    Math.min(Math.max(seconds, MIN_SCENE_SECONDS), MAX_SCENE_SECONDS),
                ),
        }),
    ),
    shots: list(
        z.object({
            number: position.catch(0),
            sceneIndex: position,
            framing,
            action: filledLine,
            line: filledLine,
        }),
    ),
    props: texts,
    locations: filledTexts,
    checklist: filledTexts,
    caption: field.transform(plainLines).refine(isFilled),
    hashtags: list(field),
    blanks: list(
        z.object({
            token: line.transform((token) => `[${token.replace(/[[\]]/g, '')}]`),
            question: filledLine,
            seconds: z.coerce.number().positive().finite().catch(USUAL_BLANK_SECONDS),
        }),
    )
        .nullish()
        .transform((blanks) => blanks ?? []),
});

/** A script as it travels: to and from a model, and out of the `generate` command. */
export type ScriptJson = z.output<typeof scriptJson>;

/** The sections that were asked for, with the blanks in them. */
export type SectionJson<Kind extends RequestKind> = Pick<
    ScriptJson,
    (Kind extends 'script' ? keyof ScriptJson : Kind) | 'blanks'
>;

export function readSectionJson<Kind extends RequestKind>(
    kind: Kind,
    json: unknown,
): SectionJson<Kind> {
    const names = [...sectionsOf(kind), 'blanks' as const];
    const shape = Object.fromEntries(names.map((name) => [name, scriptJson.shape[name]]));
    const { data, error } = z.object(shape).safeParse(json);
    if (!error) return data as SectionJson<Kind>;
    const path = error.issues[0]?.path.join('.');
    throw new InvalidReply(path ? `${path} was empty, missing or off the schema.` : undefined);
}

export function toScriptJson(script: Script): ScriptJson {
    const { hook, scenes } = script;
    return {
        hook: {
            line: hook.line,
            framing: hook.framing,
            action: hook.action,
            overlay: hook.overlay,
        },
        scenes: scenes.map(({ heading, summary, seconds }, at) => ({
            index: at + 1,
            heading,
            summary,
            seconds,
        })),
        shots: script.shots.map((shot, at) => ({
            number: at + 1,
            sceneIndex: scenes.findIndex((scene) => scene.id === shot.sceneId) + 1,
            framing: shot.framing,
            action: shot.action,
            line: shot.line,
        })),
        props: textsOf(script.props),
        locations: textsOf(script.locations),
        checklist: textsOf(script.checklist),
        caption: script.caption,
        hashtags: textsOf(script.hashtags),
        blanks: openBlanks(script).map(({ token, question, seconds }) => ({
            token,
            question,
            seconds,
        })),
    };
}
