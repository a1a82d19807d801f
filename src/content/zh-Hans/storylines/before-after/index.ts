import firstPatch from './first-patch.json';
import sameSpot from './same-spot.json';
import stepByStep from './step-by-step.json';
import theDiary from './the-diary.json';
import theReveal from './the-reveal.json';
import thenAndNow from './then-and-now.json';
import whatChanged from './what-changed.json';

export default [firstPatch, sameSpot, stepByStep, theDiary, theReveal, thenAndNow, whatChanged];
