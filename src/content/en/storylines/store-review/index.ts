import ownerTour from './owner-tour.json';
import putToTheTest from './put-to-the-test.json';
import scorecard from './scorecard.json';
import sealedGuess from './sealed-guess.json';
import worthIt from './worth-it.json';
import wouldIReturn from './would-i-return.json';

export default [ownerTour, putToTheTest, scorecard, sealedGuess, worthIt, wouldIReturn];
