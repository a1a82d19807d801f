import { FRAMINGS, SECTION_KINDS, type RequestKind, type SectionKind } from '@/domain/script';

export function sectionsOf(kind: RequestKind): readonly SectionKind[] {
    return kind === 'script' ? SECTION_KINDS : [kind];
}

/** Only the keywords that every provider takes. Bounds are in the prompt and checked on reply. */
export interface JsonSchema {
    type: 'object' | 'array' | 'string' | 'integer' | 'number';
    properties?: Record<string, JsonSchema>;
    required?: string[];
    additionalProperties?: false;
    items?: JsonSchema;
    enum?: readonly string[];
}

function object(properties: Record<string, JsonSchema>): JsonSchema {
    const required = Object.keys(properties);
    return { type: 'object', properties, required, additionalProperties: false };
}

function list(items: JsonSchema): JsonSchema {
    return { type: 'array', items };
}

const text: JsonSchema = { type: 'string' };
const integer: JsonSchema = { type: 'integer' };
const framing: JsonSchema = { type: 'string', enum: FRAMINGS };

const SECTIONS: Record<SectionKind, JsonSchema> = {
    hook: object({ line: text, framing, action: text, overlay: text }),
    scenes: list(object({ index: integer, heading: text, summary: text, seconds: integer })),
    shots: list(
        object({ number: integer, sceneIndex: integer, framing, action: text, line: text }),
    ),
    props: list(text),
    locations: list(text),
    checklist: list(text),
    caption: text,
    hashtags: list(text),
};

export function replySchema(kind: RequestKind): JsonSchema {
    return object({
        ...Object.fromEntries(sectionsOf(kind).map((section) => [section, SECTIONS[section]])),
        blanks: list(object({ token: text, question: text, seconds: { type: 'number' } })),
    });
}

/** The smallest value of a schema. Models that are not held to one follow an example better. */
export function exampleOf({ type, properties, items, enum: choices }: JsonSchema): unknown {
    if (items) return [exampleOf(items)];
    if (!properties) return type === 'string' ? (choices?.[0] ?? '…') : 1;
    return Object.fromEntries(
        Object.entries(properties).map(([name, schema]) => [name, exampleOf(schema)]),
    );
}
