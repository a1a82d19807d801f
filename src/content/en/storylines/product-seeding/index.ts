import quickFire from './quick-fire.json';
import thePitch from './the-pitch.json';

export default [quickFire, thePitch];
