import beforeAfter from './before-after';
import comedy from './comedy';
import dayInLife from './day-in-life';
import productSeeding from './product-seeding';
import storeReview from './store-review';
import talkingHead from './talking-head';
import tutorial from './tutorial';
import twistDrama from './twist-drama';

export const storylines: unknown[] = [
    twistDrama,
    productSeeding,
    storeReview,
    talkingHead,
    comedy,
    tutorial,
    dayInLife,
    beforeAfter,
].flat();
