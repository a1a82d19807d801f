import ownTwist from './own-twist.json';
import stakeout from './stakeout.json';
import theConfession from './the-confession.json';
import theFind from './the-find.json';
import theWarning from './the-warning.json';
import wrongAboutYou from './wrong-about-you.json';

export default [ownTwist, stakeout, theConfession, theFind, theWarning, wrongAboutYou];
