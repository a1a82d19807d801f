export const LANGUAGES = [
    'en',
    'zh-Hans',
    'zh-Hant',
    'ja',
    'ko',
    'es',
    'pt-BR',
    'fr',
    'de',
    'it',
    'ru',
    'ar',
    'hi',
    'id',
    'vi',
    'th',
    'tr',
] as const;

export type Language = (typeof LANGUAGES)[number];
export type Direction = 'ltr' | 'rtl';

/** Each language under its own name, so that people find theirs from any interface language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
    en: 'English',
    'zh-Hans': '简体中文',
    'zh-Hant': '繁體中文',
    ja: '日本語',
    ko: '한국어',
    es: 'Español',
    'pt-BR': 'Português (Brasil)',
    fr: 'Français',
    de: 'Deutsch',
    it: 'Italiano',
    ru: 'Русский',
    ar: 'العربية',
    hi: 'हिन्दी',
    id: 'Bahasa Indonesia',
    vi: 'Tiếng Việt',
    th: 'ไทย',
    tr: 'Türkçe',
};

export function directionOf(language: Language): Direction {
    return language === 'ar' ? 'rtl' : 'ltr';
}

function supportedLanguage(tag: string): Language | undefined {
    const [code, ...rest] = tag.toLowerCase().split(/[-_]/);
    if (code === 'zh') {
        const traditional = rest.some((part) => ['hant', 'tw', 'hk', 'mo'].includes(part));
        return traditional && !rest.includes('hans') ? 'zh-Hant' : 'zh-Hans';
    }
    // Android still reports Indonesian under its old code.
    if (code === 'in') return 'id';
    return LANGUAGES.find((language) => language.split('-')[0] === code);
}

/** The first supported language among the device's BCP-47 tags, else English. */
export function systemLanguage(deviceTags: readonly string[]): Language {
    return deviceTags.map(supportedLanguage).find(Boolean) ?? 'en';
}
