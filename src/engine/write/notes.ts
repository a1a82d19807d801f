import type { Take } from '@/domain/script';

import type { Draft } from '../plan/draft';

export function withSentence(text: string, sentence: string | undefined, { pack }: Draft): string {
    return sentence ? text + pack.common.joiners.sentence + sentence : text;
}

export function withNote<T extends Pick<Take, 'action'>>(
    take: T,
    note: string | undefined,
    draft: Draft,
): T {
    return note ? { ...take, action: withSentence(take.action, note, draft) } : take;
}
