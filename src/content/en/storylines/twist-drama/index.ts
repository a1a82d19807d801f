import theConfession from './the-confession.json';
import theWarning from './the-warning.json';

export default [theConfession, theWarning];
