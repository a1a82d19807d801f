import type { Pack } from '@/engine/pack';
import { createChineseReader, type ChineseLexicon } from '@/engine/read/chinese';
import { chineseStems } from '@/engine/read/chinese/stems';
import { remembered } from '@/engine/remembered';

import { toPack, type Files } from './toPack';
import { lexicon } from './zh-Hans/lexicon';

export interface ChineseFiles extends Files {
    kits: Parameters<typeof createChineseReader>[1];
    added?: ChineseLexicon['added'];
}

export const toChinesePack = remembered(({ added = lexicon.added, ...files }: ChineseFiles): Pack =>
    toPack(files, createChineseReader({ ...lexicon, added }, files.kits), chineseStems(lexicon)),
);
