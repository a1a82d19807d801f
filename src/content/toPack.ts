import type { Reader } from '@/engine/brief';
import { wordsOf } from '@/engine/overlap';
import type { Pack, PackContent } from '@/engine/pack';

import { TEMPLATES } from './templates';

type Files = Record<Exclude<keyof PackContent, 'niches'>, unknown> & { niches?: unknown };

/** The tests check bundled content against its schema, so the app spends no time doing it again. */
export function toPack(files: Files, read: Reader, stemsOf: Pack['stemsOf'] = wordsOf): Pack {
    return { ...({ niches: [], ...files } as PackContent), templates: TEMPLATES, read, stemsOf };
}
