import { createEnglishReader } from '@/engine/read/english';
import { englishStems } from '@/engine/read/english/stems';

import { toPack } from '../toPack';
import common from './common.json';
import itemPhrases from './itemPhrases.json';
import kinds from './kinds.json';
import { kits } from './kits';
import { lexicon } from './lexicon';
import { niches } from './niches';
import stepPhrases from './stepPhrases.json';
import { storylines } from './storylines';

const phrases = { ...common.phrases, ...itemPhrases, ...stepPhrases };

export const pack = toPack(
    { common: { ...common, phrases }, kinds, kits, niches, storylines },
    createEnglishReader(lexicon, kits),
    englishStems,
);
