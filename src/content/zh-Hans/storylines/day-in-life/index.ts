import bestAndWorst from './best-and-worst.json';
import onShift from './on-shift.json';
import realDay from './real-day.json';
import startToFinish from './start-to-finish.json';
import theBigDay from './the-big-day.json';
import thePlan from './the-plan.json';
import whatIEat from './what-i-eat.json';
import withMe from './with-me.json';

export default [
    bestAndWorst,
    onShift,
    realDay,
    startToFinish,
    theBigDay,
    thePlan,
    whatIEat,
    withMe,
];
