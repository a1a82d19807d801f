import { plainPack } from '../plainPack';
import common from './common.json';
import lexicon from './lexicon.json';
import niches from './niches.json';
import stock from './stock.json';
import beforeAfter from './storylines/before-after.json';
import comedy from './storylines/comedy.json';
import dayInLife from './storylines/day-in-life.json';
import gently from './storylines/gently.json';
import list from './storylines/list.json';
import mystery from './storylines/mystery.json';
import notice from './storylines/notice.json';
import productSeeding from './storylines/product-seeding.json';
import storeReview from './storylines/store-review.json';
import talkingHead from './storylines/talking-head.json';
import tutorial from './storylines/tutorial.json';
import twistDrama from './storylines/twist-drama.json';
import versus from './storylines/versus.json';
import world from './world.json';

const storylines = [
    beforeAfter,
    comedy,
    dayInLife,
    gently,
    list,
    mystery,
    notice,
    productSeeding,
    storeReview,
    talkingHead,
    tutorial,
    twistDrama,
    versus,
];

export const pack = plainPack({ common, lexicon, niches, stock, storylines, world });
