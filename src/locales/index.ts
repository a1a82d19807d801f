import type { Language } from '@/domain/languages';

/** One line for each interface language. A file is read when its language is first used. */
export const LOCALES: Partial<Record<Language, () => object>> = {
    en: () => require('./en.json'),
    de: () => require('./de.json'),
};
