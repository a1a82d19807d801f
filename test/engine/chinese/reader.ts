import { lexicon } from '@/content/zh-Hans/lexicon';
import { createChineseReader } from '@/engine/read/chinese';

export const kits = [
    { id: 'coffee', words: ['咖啡', '拿铁'] },
    { id: 'dance', words: ['跳舞', '广场舞'] },
];
export const read = createChineseReader(lexicon, kits);
