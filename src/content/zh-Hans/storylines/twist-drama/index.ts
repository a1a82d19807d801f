import coldCase from './cold-case.json';
import lastWords from './last-words.json';
import noAccident from './no-accident.json';
import ownTwist from './own-twist.json';
import petKnows from './pet-knows.json';
import plainSight from './plain-sight.json';
import quietReason from './quiet-reason.json';

export default [coldCase, lastWords, noAccident, ownTwist, petKnows, plainSight, quietReason];
