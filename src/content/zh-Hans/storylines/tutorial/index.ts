import resultFirst from './result-first.json';
import theBasics from './the-basics.json';
import theRescue from './the-rescue.json';
import wrongThenRight from './wrong-then-right.json';

export default [resultFirst, theBasics, theRescue, wrongThenRight];
