import expectedAndGot from './expected-and-got.json';
import ownerTour from './owner-tour.json';
import putToTheTest from './put-to-the-test.json';
import scorecard from './scorecard.json';
import tasteTest from './taste-test.json';
import worthIt from './worth-it.json';
import wouldIReturn from './would-i-return.json';

export default [
    expectedAndGot,
    ownerTour,
    putToTheTest,
    scorecard,
    tasteTest,
    worthIt,
    wouldIReturn,
];
