import { useQuery } from '@tanstack/react-query';

import type { Language } from '@/domain/languages';
import { warmUp } from '@/services/scriptWriter';

/** Readies the Instant engine for a language. A failure is shown when the user generates. */
export function useWarmEngine(language: Language): void {
    useQuery({
        queryKey: ['engine', language],
        queryFn: () => warmUp(language),
        gcTime: Infinity,
        notifyOnChangeProps: [],
    });
}
