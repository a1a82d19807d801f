/** Derives the Traditional Chinese pack from the Simplified one: `npm run content:traditional`. */
import { writeFileSync } from 'node:fs';

import { traditionalContent } from './traditional';

writeFileSync('src/content/zh-Hant/content.json', traditionalContent());
