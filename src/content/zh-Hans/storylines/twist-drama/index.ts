import allStaged from './all-staged.json';
import ownTwist from './own-twist.json';
import plainSight from './plain-sight.json';
import stakeout from './stakeout.json';
import theWarning from './the-warning.json';
import wrongAboutYou from './wrong-about-you.json';

export default [allStaged, ownTwist, plainSight, stakeout, theWarning, wrongAboutYou];
