import kinds from './kinds.json';
import { kits } from './kits';
import { niches } from './niches';
import { common } from './phrases';
import { storylines } from './storylines';

export const files = { common, kinds, kits, niches, storylines };
