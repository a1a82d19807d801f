import { z } from 'zod/v3';

import { AI_PROVIDERS, type AiTarget } from './aiProviders';
import { LANGUAGES } from './languages';
import { ENGINES, LENGTHS, PLATFORMS, type LengthSec } from './options';

/** A value that is missing or unreadable falls back to its default. */
export const settingsSchema = z.object({
    uiLanguage: z.enum(['system', ...LANGUAGES]).catch('system'),
    defaultEngine: z.enum(ENGINES).catch('instant'),
    defaultPlatform: z.enum(PLATFORMS).catch('tiktok'),
    defaultLengthSec: z.custom<LengthSec>((value) => LENGTHS.includes(value)).catch(30),
    aiProvider: z.enum(AI_PROVIDERS).catch('openai'),
    aiAddress: z.string().catch(''),
    aiModel: z.string().catch(''),
    keyLast4: z.string().nullable().catch(null),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});

export function aiTargetOf(settings: Settings): AiTarget {
    return { provider: settings.aiProvider, baseUrl: settings.aiAddress };
}
