import firstPatch from './first-patch.json';
import sameSpot from './same-spot.json';
import spotTheDifference from './spot-the-difference.json';
import theDiary from './the-diary.json';
import thenAndNow from './then-and-now.json';
import threeWishes from './three-wishes.json';

export default [firstPatch, sameSpot, spotTheDifference, theDiary, thenAndNow, threeWishes];
