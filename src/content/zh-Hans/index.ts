import { createChineseReader } from '@/engine/read/chinese';

import { toPack } from '../toPack';
import common from './common.json';
import kinds from './kinds.json';
import { kits } from './kits';
import { lexicon } from './lexicon';
import { storylines } from './storylines';

export const pack = toPack({ common, kinds, kits, storylines }, createChineseReader(lexicon, kits));
