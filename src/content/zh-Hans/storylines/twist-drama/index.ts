import inOnIt from './in-on-it.json';
import oldPromise from './old-promise.json';
import ownTwist from './own-twist.json';
import plainSight from './plain-sight.json';
import stakeout from './stakeout.json';
import wrongAboutYou from './wrong-about-you.json';

export default [inOnIt, oldPromise, ownTwist, plainSight, stakeout, wrongAboutYou];
