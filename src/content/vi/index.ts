import { createPlainReader } from '@/engine/read/plain';

import { toPack } from '../toPack';
import common from './common.json';
import lexicon from './lexicon.json';
import beforeAfter from './storylines/before-after.json';
import comedy from './storylines/comedy.json';
import dayInLife from './storylines/day-in-life.json';
import gently from './storylines/gently.json';
import notice from './storylines/notice.json';
import productSeeding from './storylines/product-seeding.json';
import storeReview from './storylines/store-review.json';
import talkingHead from './storylines/talking-head.json';
import tutorial from './storylines/tutorial.json';
import twistDrama from './storylines/twist-drama.json';
import world from './world.json';

const storylines = [
    beforeAfter,
    comedy,
    dayInLife,
    gently,
    notice,
    productSeeding,
    storeReview,
    talkingHead,
    tutorial,
    twistDrama,
];

export const pack = toPack({ common, storylines, ...world }, createPlainReader(lexicon));
