import knownTwist from './known-twist.json';
import lastWords from './last-words.json';
import noAccident from './no-accident.json';
import ownTwist from './own-twist.json';
import plainSight from './plain-sight.json';
import thePromise from './the-promise.json';

export default [knownTwist, lastWords, noAccident, ownTwist, plainSight, thePromise];
