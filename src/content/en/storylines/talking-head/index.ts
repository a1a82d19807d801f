import hotSeat from './hot-seat.json';
import noteToSelf from './note-to-self.json';

export default [hotSeat, noteToSelf];
