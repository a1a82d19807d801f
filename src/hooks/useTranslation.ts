import { createContext, use } from 'react';

import { translationFor, type Translation } from '@/lib/i18n';

export const TranslationContext = createContext(translationFor('en'));

export function useTranslation(): Translation {
    return use(TranslationContext);
}
