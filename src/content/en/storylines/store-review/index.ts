import scorecard from './scorecard.json';
import sealedGuess from './sealed-guess.json';

export default [scorecard, sealedGuess];
