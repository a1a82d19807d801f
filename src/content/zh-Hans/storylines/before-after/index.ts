import theDiary from './the-diary.json';
import theReveal from './the-reveal.json';
import thenAndNow from './then-and-now.json';
import whatChanged from './what-changed.json';

export default [theDiary, theReveal, thenAndNow, whatChanged];
