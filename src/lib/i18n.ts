import { I18n } from 'i18n-js';

import type { Language } from '@/domain/languages';
import { LOCALES } from '@/locales';
import type { Translate } from '@/locales/keys';

// As i18n-js loads it. An import would put the package's other build in the bundle too.
// eslint-disable-next-line @typescript-eslint/no-require-imports
const pluralRules = require('make-plural');

const i18n = new I18n({}, { defaultLocale: 'en', enableFallback: true });
// In one pass, so that a title which itself holds "{{title}}" stays text.
i18n.interpolate = (_, message, values) =>
    message.replace(/\{\{(\w+)\}\}/g, (_match, name: string) => String(values[name]));

const DATE_FORMS = {
    day: { month: 'short', day: 'numeric' },
    dayAndYear: { year: 'numeric', month: 'short', day: 'numeric' },
} as const;

export interface Translation {
    language: Language;
    t: Translate;
    formatNumber: (value: number) => string;
    /** "Today", "Yesterday" or a short date, with its year when that is not this one. */
    formatDay: (date: Date, now: Date) => string;
}

function load(language: Language): void {
    i18n.store({ [language]: LOCALES[language]?.() ?? {} });
    const rule = pluralRules[language.replace(/-.*/, '')] as (count: number) => string;
    i18n.pluralization.register(language, (_, count) => [rule(count), 'other']);
}

function createTranslation(language: Language): Translation {
    load(language);
    const t: Translate = (key, values) => i18n.t(key, { ...values, locale: language });
    // Timecodes and counters use 0–9 in every language, so dates and decimals do too.
    const locale = `${language}-u-nu-latn`;
    const number = new Intl.NumberFormat(locale);
    // Slow to make, and many screens show no date.
    const dateFormats: Record<string, Intl.DateTimeFormat> = {};

    function formatDay(date: Date, now: Date): string {
        const yesterday = new Date(now.getFullYear(), now.getMonth(), now.getDate() - 1);
        if (date.toDateString() === now.toDateString()) return t('dates.today');
        if (date.toDateString() === yesterday.toDateString()) return t('dates.yesterday');
        const form = date.getFullYear() === now.getFullYear() ? 'day' : 'dayAndYear';
        dateFormats[form] ??= new Intl.DateTimeFormat(locale, DATE_FORMS[form]);
        return dateFormats[form].format(date);
    }

    return { language, t, formatNumber: (value) => number.format(value), formatDay };
}

load('en');
const translations: Partial<Record<Language, Translation>> = {};

export function translationFor(language: Language): Translation {
    return (translations[language] ??= createTranslation(language));
}

export function translatorFor(language: Language): Translate {
    return translationFor(language).t;
}
