import cheatSheet from './cheat-sheet.json';
import wrongThenRight from './wrong-then-right.json';

export default [cheatSheet, wrongThenRight];
