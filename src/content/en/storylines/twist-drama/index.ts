import asItHappened from './as-it-happened.json';
import chalkMark from './chalk-mark.json';
import crayonOrders from './crayon-orders.json';
import foldedPhoto from './folded-photo.json';
import lastWords from './last-words.json';
import ownTwist from './own-twist.json';
import plainSight from './plain-sight.json';
import rigged from './rigged.json';
import spareKey from './spare-key.json';

export default [
    asItHappened,
    chalkMark,
    crayonOrders,
    foldedPhoto,
    lastWords,
    ownTwist,
    plainSight,
    rigged,
    spareKey,
];
