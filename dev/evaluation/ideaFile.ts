import { readFileSync } from 'node:fs';
import { z } from 'zod/v3';

import { ideaProblem } from '@/domain/idea';
import { LANGUAGES, type Language } from '@/domain/languages';
import { TEMPLATE_IDS } from '@/domain/options';
import { toSingleLine } from '@/domain/text';

const rowSchema = z.object({
    idea: z
        .string()
        .transform(toSingleLine)
        .refine((idea) => !ideaProblem(idea), 'Needs 1 to 280 characters'),
    language: z.enum(LANGUAGES),
    template: z.enum(TEMPLATE_IDS).nullable().default(null),
});

type IdeaRow = z.infer<typeof rowSchema>;

/** An idea a line: plain text, or JSON with `idea` and optional `language` and `template`. */
export function readIdeaFile(path: string, language: Language): IdeaRow[] {
    return readFileSync(path, 'utf8')
        .split(/\r\n?|\n/)
        .flatMap((typed, at) => {
            const line = typed.trim();
            if (line === '') return [];
            try {
                return rowSchema.parse({
                    language,
                    ...(line.startsWith('{') ? JSON.parse(line) : { idea: line }),
                });
            } catch (error) {
                throw new Error(`${path}, line ${at + 1}: ${String(error)}`);
            }
        });
}
