import appeal from './appeal.json';
import firstLook from './first-look.json';
import howItWorks from './how-it-works.json';
import noticeboard from './noticeboard.json';
import outNow from './out-now.json';
import plainOffer from './plain-offer.json';
import problemSolved from './problem-solved.json';
import quickFire from './quick-fire.json';
import thankYou from './thank-you.json';
import thePitch from './the-pitch.json';
import thinkTwice from './think-twice.json';
import worthEveryPenny from './worth-every-penny.json';

export default [
    appeal,
    firstLook,
    howItWorks,
    noticeboard,
    outNow,
    plainOffer,
    problemSolved,
    quickFire,
    thankYou,
    thePitch,
    thinkTwice,
    worthEveryPenny,
];
