import { useQuery } from '@tanstack/react-query';

import type { Language } from '@/domain/languages';
import type { TemplateId } from '@/domain/options';
import { warmUp } from '@/services/scriptWriter';

/** Readies the Instant engine ahead of time. A failure is shown when the user generates. */
export function useWarmEngine(language: Language, templateId: TemplateId | null = null): void {
    useQuery({
        queryKey: ['engine', language, templateId],
        queryFn: () => warmUp(language, templateId),
        gcTime: Infinity,
        notifyOnChangeProps: [],
    });
}
