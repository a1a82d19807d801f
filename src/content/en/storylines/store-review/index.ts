import goodAndBad from './good-and-bad.json';
import oddOneOut from './odd-one-out.json';
import onAMission from './on-a-mission.json';
import ownerTour from './owner-tour.json';
import putToTheTest from './put-to-the-test.json';
import scorecard from './scorecard.json';
import worthIt from './worth-it.json';

export default [goodAndBad, oddOneOut, onAMission, ownerTour, putToTheTest, scorecard, worthIt];
