import asItHappened from './as-it-happened.json';
import coldCase from './cold-case.json';
import foldedPhoto from './folded-photo.json';
import lastWords from './last-words.json';
import ownTwist from './own-twist.json';
import plainSight from './plain-sight.json';
import spareKey from './spare-key.json';
import theirList from './their-list.json';

export default [
    asItHappened,
    coldCase,
    foldedPhoto,
    lastWords,
    ownTwist,
    plainSight,
    spareKey,
    theirList,
];
