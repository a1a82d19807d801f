import type { Reader } from '@/engine/brief';
import type { Pack, PackContent } from '@/engine/pack';

import { TEMPLATES } from './templates';

/** The tests check bundled content against its schema, so the app spends no time doing it again. */
export function toPack(content: Record<keyof PackContent, unknown>, read: Reader): Pack {
    return { ...(content as PackContent), templates: TEMPLATES, read };
}
