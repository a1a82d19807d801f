/** Derives the table that makes the Simplified pack Traditional: `npm run content:traditional`. */
import { writeFileSync } from 'node:fs';

import { traditionalWords } from './traditional';

writeFileSync('src/content/zh-Hant/words.json', `${JSON.stringify(traditionalWords(), null, 2)}\n`);
