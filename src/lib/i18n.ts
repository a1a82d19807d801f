import { I18n } from 'i18n-js';

import type { Language } from '@/domain/languages';
import en from '@/locales/en.json';
import type { Translate } from '@/locales/keys';

const i18n = new I18n({ en }, { defaultLocale: 'en', enableFallback: true });

export function translatorFor(language: Language): Translate {
    return (key, values) => i18n.t(key, { ...values, locale: language });
}
