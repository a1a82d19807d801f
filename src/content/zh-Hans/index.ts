import type { Pack } from '@/engine/pack';
import { createChineseReader } from '@/engine/read/chinese';
import { chineseStems } from '@/engine/read/chinese/stems';

import { toPack } from '../toPack';
import common from './common.json';
import kinds from './kinds.json';
import { kits } from './kits';
import { lexicon } from './lexicon';
import { niches } from './niches';
import { storylines } from './storylines';

export const files = { common, kinds, kits, niches, storylines, added: lexicon.added };

export function packOf({ added, ...content }: typeof files): Pack {
    const read = createChineseReader({ ...lexicon, added }, content.kits);
    return toPack(content, read, chineseStems(lexicon));
}
