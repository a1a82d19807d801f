import { createEnglishReader } from '@/engine/read/english';
import { englishStems } from '@/engine/read/english/stems';

import { toPack } from '../toPack';
import common from './common.json';
import kinds from './kinds.json';
import { kits } from './kits';
import { lexicon } from './lexicon';
import { niches } from './niches';
import { storylines } from './storylines';

export const pack = toPack(
    { common, kinds, kits, niches, storylines },
    createEnglishReader(lexicon, kits),
    englishStems,
);
