import { useEffect } from 'react';

import type { Language } from '@/domain/languages';
import { DEFAULT_STYLE, DEFAULT_VIDEO_TYPE } from '@/domain/options';
import { translatorFor } from '@/lib/i18n';
import { warmUp } from '@/services/scriptWriter';

/** Lets the screen that asked be drawn first. */
const DELAY_MS = 150;

/** Gets the Instant engine ready for a language before the user asks it for anything. */
export function useWarmEngine(language: Language): void {
    useEffect(() => {
        const timer = setTimeout(() => {
            // A failure here comes back, and is shown, when the user generates.
            warmUp({
                idea: translatorFor(language)('newScript.ideaPlaceholder'),
                templateId: null,
                videoType: DEFAULT_VIDEO_TYPE,
                style: DEFAULT_STYLE,
                lengthSec: 30,
                platform: 'tiktok',
                language,
            }).catch(() => {});
        }, DELAY_MS);
        return () => clearTimeout(timer);
    }, [language]);
}
