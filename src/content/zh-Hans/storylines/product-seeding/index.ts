import appeal from './appeal.json';
import firstLook from './first-look.json';
import howItWorks from './how-it-works.json';
import noticeboard from './noticeboard.json';
import thankYou from './thank-you.json';
import thePitch from './the-pitch.json';
import thinkTwice from './think-twice.json';

export default [appeal, firstLook, howItWorks, noticeboard, thankYou, thePitch, thinkTwice];
