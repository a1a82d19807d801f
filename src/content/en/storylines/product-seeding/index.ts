import firstLook from './first-look.json';
import guessThePrice from './guess-the-price.json';
import howItWorks from './how-it-works.json';
import notForYou from './not-for-you.json';
import noticeboard from './noticeboard.json';
import quickFire from './quick-fire.json';
import thePitch from './the-pitch.json';
import thinkTwice from './think-twice.json';

export default [
    firstLook,
    guessThePrice,
    howItWorks,
    notForYou,
    noticeboard,
    quickFire,
    thePitch,
    thinkTwice,
];
