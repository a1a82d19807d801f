import { z } from 'zod/v3';

import { STYLES, TEMPLATE_IDS, VIDEO_TYPES } from '@/domain/options';
import { BRIEF_SLOTS, OBJECT_KINDS } from '@/engine/brief';
import { IDEA_PARTS } from '@/engine/pack';

const text = z.string().min(1);
const texts = z.array(text);
const some = texts.min(1);
const phrases = z.record(z.union([text, some]));
const blanks = z.record(z.tuple([text, z.number().positive().max(5)]));
const hooks = z.array(z.tuple([text, text, text])).min(1);
const scenes = z.number().int().min(0).max(8);
const byLength = z.tuple([scenes, scenes, scenes, scenes]);

function forEvery(keys: readonly string[], value: z.ZodTypeAny): z.ZodTypeAny {
    return z.strictObject(Object.fromEntries(keys.map((key) => [key, value])));
}

const beat = z.strictObject({
    id: text,
    role: text,
    priority: z.number().int(),
    when: text.optional(),
    place: text.optional(),
    each: z
        .strictObject({
            reserve: byLength,
            ask: byLength,
            ofDetails: z.boolean().optional(),
        })
        .optional(),
    headings: some,
    summaries: some,
    moments: z
        .array(
            z.strictObject({
                rank: z.number().int().min(1).max(3),
                when: text.optional(),
                pictures: some,
                lines: some,
            }),
        )
        .min(1),
});

export const storylineSchema = z.strictObject({
    id: text,
    templates: z.array(z.enum(TEMPLATE_IDS)).min(1),
    when: text.optional(),
    fit: z.number().min(0).max(5),
    likes: text.optional(),
    fiction: z.boolean().optional(),
    sets: z.record(z.array(phrases).min(1)).optional(),
    phrases,
    blanks: blanks.optional(),
    hooks,
    hookPlace: text.optional(),
    beats: z.array(beat),
    checklist: texts.min(2),
    tags: some,
});

export const kitSchema = z.strictObject({
    id: text,
    words: texts,
    places: texts.length(3),
    props: texts,
    actions: z.array(
        z.strictObject({
            do: text,
            base: text,
            past: text,
            place: z.number().int().min(0).max(2),
        }),
    ),
    mishaps: z.array(z.strictObject({ do: text, say: text })),
    sights: texts,
    checklist: texts,
    tags: texts,
});

export const nicheSchema = z
    .strictObject({
        id: text,
        when: text,
        about: z.union([z.array(z.enum(BRIEF_SLOTS)).min(1), z.enum(IDEA_PARTS)]),
        cover: z.number().max(1).optional(),
        adds: z.boolean().optional(),
        fields: some,
        rows: z.array(z.array(z.string())),
    })
    .superRefine(({ fields, rows }, context) => {
        for (const row of rows.filter(({ length }) => length !== fields.length + 4)) {
            context.addIssue({ code: 'custom', message: `"${row[0]}" has ${row.length} cells` });
        }
    });

export const kindsSchema = z.record(z.enum(OBJECT_KINDS), phrases);

export const commonSchema = z.strictObject({
    joiners: z.strictObject({
        sentence: z.string(),
        list: text,
        lastClause: z.string().optional(),
        sharedLeads: z.array(z.string()).optional(),
    }),
    ordinals: texts.length(8),
    phrases,
    blanks,
    hooks: z.record(hooks),
    beats: z.array(beat),
    staging: forEvery(VIDEO_TYPES, z.strictObject({ face: some, away: some })),
    delivery: forEvery(STYLES, some),
    captions: some,
    gear: z.record(text),
    checklist: z.record(some),
    tags: texts.min(4),
});
