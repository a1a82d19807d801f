import { useQuery } from '@tanstack/react-query';

import type { Language } from '@/domain/languages';
import type { TemplateId } from '@/domain/options';
import { warmUp } from '@/services/scriptWriter';

/** An idea this long exercises the whole reader, so the engine is run once more on it. */
const SENTENCE_LENGTH = 20;

/** Readies the Instant engine ahead of time. A failure is shown when the user generates. */
export function useWarmEngine(
    language: Language,
    templateId: TemplateId | null = null,
    idea = '',
): void {
    useQuery({
        queryKey: ['engine', language, templateId, idea.length >= SENTENCE_LENGTH],
        queryFn: () => warmUp(language, templateId, idea),
        gcTime: Infinity,
        notifyOnChangeProps: [],
    });
}
