import flashCards from './flash-cards.json';
import gently from './gently.json';
import hotSeat from './hot-seat.json';
import hotTake from './hot-take.json';
import myReason from './my-reason.json';
import noteToSelf from './note-to-self.json';
import straightAnswer from './straight-answer.json';
import theList from './the-list.json';
import thisOrThat from './this-or-that.json';

export default [
    flashCards,
    gently,
    hotSeat,
    hotTake,
    myReason,
    noteToSelf,
    straightAnswer,
    theList,
    thisOrThat,
];
