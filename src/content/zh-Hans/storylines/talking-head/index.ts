import bestWishes from './best-wishes.json';
import explainer from './explainer.json';
import friendlyWarning from './friendly-warning.json';
import gently from './gently.json';
import honestAnswers from './honest-answers.json';
import hotTake from './hot-take.json';
import myReason from './my-reason.json';
import storytime from './storytime.json';
import straightAnswer from './straight-answer.json';
import theList from './the-list.json';
import theSubject from './the-subject.json';
import thisOrThat from './this-or-that.json';

export default [
    bestWishes,
    explainer,
    friendlyWarning,
    gently,
    honestAnswers,
    hotTake,
    myReason,
    storytime,
    straightAnswer,
    theList,
    theSubject,
    thisOrThat,
];
