import explainer from './explainer.json';
import fillTheList from './fill-the-list.json';
import gently from './gently.json';
import honestAnswers from './honest-answers.json';
import hotTake from './hot-take.json';
import livedIt from './lived-it.json';
import myReason from './my-reason.json';
import playItOut from './play-it-out.json';
import showAndTell from './show-and-tell.json';
import spelledOut from './spelled-out.json';
import straightAnswer from './straight-answer.json';
import theAngle from './the-angle.json';
import theList from './the-list.json';
import theRanking from './the-ranking.json';
import theSubject from './the-subject.json';
import theTip from './the-tip.json';
import thisOrThat from './this-or-that.json';

export default [
    explainer,
    fillTheList,
    gently,
    honestAnswers,
    hotTake,
    livedIt,
    myReason,
    playItOut,
    showAndTell,
    spelledOut,
    straightAnswer,
    theAngle,
    theList,
    theRanking,
    theSubject,
    theTip,
    thisOrThat,
];
