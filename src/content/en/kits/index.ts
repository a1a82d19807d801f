import type { Kit } from '@/engine/pack';

import cooking from './cooking.json';
import general from './general.json';

export const kits: Kit[] = [cooking, general];
