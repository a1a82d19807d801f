import asItHappened from './as-it-happened.json';
import foldedPhoto from './folded-photo.json';
import howWeMet from './how-we-met.json';
import lastWords from './last-words.json';
import ownTwist from './own-twist.json';
import plainSight from './plain-sight.json';
import spareKey from './spare-key.json';
import theirList from './their-list.json';

export default [
    asItHappened,
    foldedPhoto,
    howWeMet,
    lastWords,
    ownTwist,
    plainSight,
    spareKey,
    theirList,
];
