import type { Language } from '@/domain/languages';

/** One line for each interface language. A file is read when its language is first used. */
export const LOCALES: Record<Language, () => object> = {
    en: () => require('./en.json'),
    'zh-Hans': () => require('./zh-Hans.json'),
    'zh-Hant': () => require('./zh-Hant.json'),
    ja: () => require('./ja.json'),
    ko: () => require('./ko.json'),
    es: () => require('./es.json'),
    'pt-BR': () => require('./pt-BR.json'),
    fr: () => require('./fr.json'),
    de: () => require('./de.json'),
    it: () => require('./it.json'),
    ru: () => require('./ru.json'),
    ar: () => require('./ar.json'),
    hi: () => require('./hi.json'),
    id: () => require('./id.json'),
    vi: () => require('./vi.json'),
    th: () => require('./th.json'),
    tr: () => require('./tr.json'),
};
