import { withStocks } from '../../stock';
import { stocks } from '../stock';
import beforeAfter from './before-after';
import comedy from './comedy';
import dayInLife from './day-in-life';
import productSeeding from './product-seeding';
import storeReview from './store-review';
import talkingHead from './talking-head';
import tutorial from './tutorial';
import twistDrama from './twist-drama';

const files = [
    twistDrama,
    productSeeding,
    storeReview,
    talkingHead,
    comedy,
    tutorial,
    dayInLife,
    beforeAfter,
].flat();

export const storylines = withStocks(files, stocks);
