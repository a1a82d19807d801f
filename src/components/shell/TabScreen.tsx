import type { ReactNode } from 'react';

import { useHeldWhileCovered } from '@/hooks/useHeldWhileCovered';
import { TranslationContext, useTranslation } from '@/hooks/useTranslation';

/** A hidden tab takes up a new language when it is next shown. */
export function TabScreen({ children }: { children: ReactNode }): ReactNode {
    const translation = useHeldWhileCovered(useTranslation());
    return <TranslationContext value={translation}>{children}</TranslationContext>;
}
