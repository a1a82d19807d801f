import bestAndWorst from './best-and-worst.json';
import oneBigJob from './one-big-job.json';
import realDay from './real-day.json';
import startToFinish from './start-to-finish.json';
import thePlan from './the-plan.json';

export default [bestAndWorst, oneBigJob, realDay, startToFinish, thePlan];
