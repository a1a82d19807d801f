import spotTheDifference from './spot-the-difference.json';
import threeWishes from './three-wishes.json';

export default [spotTheDifference, threeWishes];
