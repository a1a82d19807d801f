import explainer from './explainer.json';
import gently from './gently.json';
import honestAnswers from './honest-answers.json';
import hotTake from './hot-take.json';
import straightAnswer from './straight-answer.json';
import theList from './the-list.json';
import theRealReason from './the-real-reason.json';
import thisOrThat from './this-or-that.json';

export default [
    explainer,
    gently,
    honestAnswers,
    hotTake,
    straightAnswer,
    theList,
    theRealReason,
    thisOrThat,
];
