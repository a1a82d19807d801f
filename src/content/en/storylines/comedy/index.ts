import canStopAnytime from './can-stop-anytime.json';
import caseAgainst from './case-against.json';
import emergencyCall from './emergency-call.json';
import headToHead from './head-to-head.json';
import inTheWild from './in-the-wild.json';
import neverOverIt from './never-over-it.json';
import storytime from './storytime.json';
import theExpert from './the-expert.json';
import theStages from './the-stages.json';
import underControl from './under-control.json';
import whatIf from './what-if.json';

export default [
    canStopAnytime,
    caseAgainst,
    emergencyCall,
    headToHead,
    inTheWild,
    neverOverIt,
    storytime,
    theExpert,
    theStages,
    underControl,
    whatIf,
];
