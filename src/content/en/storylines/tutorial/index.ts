import doItWithMe from './do-it-with-me.json';
import onScreen from './on-screen.json';
import resultFirst from './result-first.json';
import theBasics from './the-basics.json';
import theRescue from './the-rescue.json';
import wrongThenRight from './wrong-then-right.json';

export default [doItWithMe, onScreen, resultFirst, theBasics, theRescue, wrongThenRight];
