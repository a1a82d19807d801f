import allStaged from './all-staged.json';
import halfThePicture from './half-the-picture.json';
import ownTwist from './own-twist.json';
import stakeout from './stakeout.json';
import theFind from './the-find.json';
import theWarning from './the-warning.json';
import wrongAboutYou from './wrong-about-you.json';

export default [allStaged, halfThePicture, ownTwist, stakeout, theFind, theWarning, wrongAboutYou];
