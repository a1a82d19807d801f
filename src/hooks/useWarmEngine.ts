import { useEffect } from 'react';

import { loadPack } from '@/content/packs';
import type { Language } from '@/domain/languages';
import type { ScriptRequest } from '@/domain/options';
import { warmUp } from '@/services/warmUp';

/** Lets the screen be drawn first, and keeps the work out of a run of keystrokes. */
const PAUSE_MS = 150;

/** Readies the Instant engine ahead of time. A failure is shown when the user generates. */
export function useWarmEngine(request: ScriptRequest): void {
    useEffect(() => {
        const timer = setTimeout(() => warmUp(request).catch(() => {}), PAUSE_MS);
        return () => clearTimeout(timer);
    }, [request]);
}

/** A browser must have the pack before it goes offline, so it is fetched along with the page. */
export function usePreloadedPack(language: Language): void {
    useEffect(() => void loadPack(language).catch(() => {}), [language]);
}
