import { z } from 'zod/v3';

import { TEMPLATES } from '@/content/templates';
import { DOCUMENT_FORMATS, type DocumentFormat } from '@/document';
import type { AiConnection } from '@/domain/aiProviders';
import { ideaProblem } from '@/domain/idea';
import { parseJson } from '@/domain/json';
import { LANGUAGES } from '@/domain/languages';
import {
    DEFAULT_STYLE,
    DEFAULT_VIDEO_TYPE,
    LENGTHS,
    PLATFORMS,
    STYLES,
    TEMPLATE_IDS,
    VIDEO_TYPES,
    type ScriptRequest,
} from '@/domain/options';
import { SECTION_KINDS, type SectionKind } from '@/domain/script';
import { foldCase, toAsciiDigits, toSingleLine } from '@/domain/text';
import { translatorFor } from '@/lib/i18n';

export interface Job {
    request: ScriptRequest;
    regenerate: SectionKind[];
    format: DocumentFormat | null;
    ai: AiConnection | null;
}

/** Each request field, with the flag that sets it on the command line. */
export const FLAGS = {
    templateId: 'template',
    videoType: 'type',
    style: 'style',
    lengthSec: 'length',
    platform: 'platform',
    language: 'language',
    regenerate: 'regenerate',
    format: 'format',
} as const;

const connection = z.object({
    provider: z.literal('compatible').default('compatible'),
    baseUrl: z.string(),
    model: z.string().nullish(),
    key: z.string().default(''),
});

function spelling(value: unknown): string {
    return foldCase(toAsciiDigits(toSingleLine(String(value)))).replace(/(?<=[a-z])[ _-]/g, '');
}

function oneOf<T>(field: string, choices: readonly T[], value: unknown): T {
    const typed = typeof value === 'object' ? null : spelling(value);
    const choice = choices.find((candidate) => spelling(candidate) === typed);
    if (choice === undefined) throw new Error(`"${field}" must be one of ${choices.join(', ')}.`);
    return choice;
}

/** Extra fields, such as a row's id, are ignored. One that was meant as an option is not. */
function refuseMisnamed(fields: Record<string, unknown>): void {
    for (const [field, flag] of Object.entries(FLAGS)) {
        const meant = Object.keys(fields).find((name) =>
            [spelling(field), flag].includes(spelling(name)),
        );
        if (meant && !(field in fields)) throw new Error(`Write "${meant}" as "${field}".`);
    }
}

function readIdea(value: unknown): string {
    if (typeof value !== 'string') throw new Error('"idea" must be text.');
    const problem = ideaProblem(value);
    if (problem) throw new Error(translatorFor('en')(`errors.${problem}`));
    return toSingleLine(value);
}

function readKinds(value: unknown): SectionKind[] {
    if (!Array.isArray(value)) throw new Error('"regenerate" must be a list of section kinds.');
    return value.map((kind) => oneOf('regenerate', SECTION_KINDS, kind));
}

function readConnection(value: unknown): AiConnection | null {
    const { data, error } = connection.nullish().safeParse(value);
    if (!error) return data ?? null;
    throw new Error(
        '"ai" needs "provider": "compatible", and "baseUrl", "model" and "key" as text.',
    );
}

/** Reads one request. Throws an error whose message says what to change. */
export function parseJob(input: unknown): Job {
    const fields = z.record(z.unknown()).safeParse(input).data;
    if (!fields) throw new Error('A request must be a JSON object.');
    refuseMisnamed(fields);
    const option = <T>(field: keyof typeof FLAGS, choices: readonly T[]): T | null =>
        (fields[field] ?? null) === null ? null : oneOf(field, choices, fields[field]);

    const idea = readIdea(fields.idea ?? '');
    const templateId = option('templateId', [...TEMPLATE_IDS, 'none' as const]) ?? 'none';
    const template = templateId === 'none' ? null : TEMPLATES[templateId];
    return {
        request: {
            idea,
            templateId: template?.id ?? null,
            videoType:
                option('videoType', VIDEO_TYPES) ?? template?.defaultType ?? DEFAULT_VIDEO_TYPE,
            lengthSec: option('lengthSec', LENGTHS) ?? 30,
            platform: option('platform', PLATFORMS) ?? 'tiktok',
            style: option('style', STYLES) ?? template?.defaultStyle ?? DEFAULT_STYLE,
            language: option('language', LANGUAGES) ?? 'en',
        },
        regenerate: readKinds(fields.regenerate ?? []),
        format: option('format', DOCUMENT_FORMATS),
        ai: readConnection(fields.ai),
    };
}

export function parseJobLine(line: string): Job {
    const input = parseJson(line);
    if (input === undefined) throw new Error('The line is not valid JSON.');
    return parseJob(input);
}
