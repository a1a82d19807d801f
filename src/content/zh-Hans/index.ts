import { createChineseReader } from '@/engine/read/chinese';
import { chineseStems } from '@/engine/read/chinese/stems';

import { toPack } from '../toPack';
import kinds from './kinds.json';
import { kits } from './kits';
import { lexicon } from './lexicon';
import { niches } from './niches';
import { common } from './phrases';
import { storylines } from './storylines';

export const pack = toPack(
    { common, kinds, kits, niches, storylines },
    createChineseReader(lexicon, kits),
    chineseStems(lexicon),
);
