import appeal from './appeal.json';
import firstLook from './first-look.json';
import fromTheMaker from './from-the-maker.json';
import howItWorks from './how-it-works.json';
import noticeboard from './noticeboard.json';
import quickFire from './quick-fire.json';
import thankYou from './thank-you.json';
import thePitch from './the-pitch.json';
import thinkTwice from './think-twice.json';

export default [
    appeal,
    firstLook,
    fromTheMaker,
    howItWorks,
    noticeboard,
    quickFire,
    thankYou,
    thePitch,
    thinkTwice,
];
