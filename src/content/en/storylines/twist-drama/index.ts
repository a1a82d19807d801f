import lastWords from './last-words.json';
import noAccident from './no-accident.json';
import ownTwist from './own-twist.json';
import plainSight from './plain-sight.json';
import thePromise from './the-promise.json';

export default [lastWords, noAccident, ownTwist, plainSight, thePromise];
