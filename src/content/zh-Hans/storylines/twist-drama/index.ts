import lastWords from './last-words.json';
import noAccident from './no-accident.json';
import ownTwist from './own-twist.json';
import plainSight from './plain-sight.json';

export default [lastWords, noAccident, ownTwist, plainSight];
