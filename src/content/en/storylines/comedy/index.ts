import canStopAnytime from './can-stop-anytime.json';
import caseAgainst from './case-against.json';
import designMeeting from './design-meeting.json';
import headToHead from './head-to-head.json';
import inTheWild from './in-the-wild.json';
import instantReplay from './instant-replay.json';
import itsOwnWords from './its-own-words.json';
import liveReport from './live-report.json';
import storytime from './storytime.json';
import theBriefing from './the-briefing.json';
import theExpert from './the-expert.json';
import theStages from './the-stages.json';
import underControl from './under-control.json';
import whatIf from './what-if.json';
import worldFinal from './world-final.json';

export default [
    canStopAnytime,
    caseAgainst,
    designMeeting,
    headToHead,
    inTheWild,
    instantReplay,
    itsOwnWords,
    liveReport,
    storytime,
    theBriefing,
    theExpert,
    theStages,
    underControl,
    whatIf,
    worldFinal,
];
