import { z } from 'zod/v3';

import { EMPTY_HOOK, emptyScene } from './editing';
import { parseJson } from './json';
import {
    FRAMINGS,
    SECTION_KINDS,
    type Blank,
    type SectionKind,
    type Sections,
    type StoredPlan,
} from './script';

/** A section's two content columns. `items` is JSON. */
export interface StoredSection {
    text: string | null;
    items: string | null;
}

const take = z.object({
    framing: z.enum(FRAMINGS),
    action: z.string(),
    line: z.string(),
    props: z.string().array(),
    place: z.string().nullable(),
});
const listItem = z.object({ id: z.string(), text: z.string(), done: z.boolean() });

const SCHEMAS: { [Kind in SectionKind]: z.ZodType<Sections[Kind]> } = {
    hook: take.extend({ overlay: z.string(), promise: z.string().nullable() }),
    scenes: z.array(
        z.object({
            id: z.string(),
            heading: z.string(),
            summary: z.string(),
            seconds: z.number().int().positive(),
            beat: z.string().nullable(),
        }),
    ),
    shots: take.extend({ id: z.string(), sceneId: z.string() }).array(),
    props: listItem.array(),
    locations: listItem.extend({ sceneIds: z.string().array() }).array(),
    checklist: listItem.array(),
    caption: z.string(),
    hashtags: listItem.array(),
};
const planSchema = z.object({ storyline: z.string(), bindings: z.record(z.number()) });
const blanksSchema = z.array(
    z.object({
        token: z.string(),
        question: z.string(),
        seconds: z.number(),
        answer: z.string().nullable(),
    }),
);

export function toStoredSection(kind: SectionKind, sections: Sections): StoredSection {
    if (kind === 'caption') return { text: sections.caption, items: null };
    if (kind !== 'hook') return { text: null, items: JSON.stringify(sections[kind]) };
    const { line, ...rest } = sections.hook;
    return { text: line, items: JSON.stringify(rest) };
}

function readSection<K extends SectionKind>(
    kind: K,
    stored: StoredSection | undefined,
): Sections[K] | undefined {
    const items = parseJson(stored?.items ?? '');
    const content =
        kind === 'caption'
            ? stored?.text
            : kind === 'hook'
              ? { ...Object(items), line: stored?.text }
              : items;
    return SCHEMAS[kind].safeParse(content).data;
}

interface ReadSections {
    sections: Sections;
    /** Those that were missing or unreadable. Each stands empty in `sections`. */
    damaged: SectionKind[];
}

export function readSections(stored: Record<SectionKind, StoredSection | undefined>): ReadSections {
    const unreadable = new Set<SectionKind>();
    function read<K extends SectionKind>(kind: K, empty: Sections[K]): Sections[K] {
        const content = readSection(kind, stored[kind]);
        if (content === undefined) unreadable.add(kind);
        return content ?? empty;
    }
    const shots = read('shots', []);
    const sections = {
        hook: read('hook', EMPTY_HOOK),
        // Sound shots still need scenes to stand in.
        scenes: read('scenes', [...new Set(shots.map((shot) => shot.sceneId))].map(emptyScene)),
        shots,
        props: read('props', []),
        locations: read('locations', []),
        checklist: read('checklist', []),
        caption: read('caption', ''),
        hashtags: read('hashtags', []),
    };
    return { sections, damaged: SECTION_KINDS.filter((kind) => unreadable.has(kind)) };
}

export function readPlan(json: string | null): StoredPlan | null {
    return planSchema.safeParse(parseJson(json ?? '')).data ?? null;
}

export function readBlanks(json: string | null): Blank[] {
    return blanksSchema.safeParse(parseJson(json ?? '')).data ?? [];
}
