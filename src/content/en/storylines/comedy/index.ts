import caseAgainst from './case-against.json';
import emergencyCall from './emergency-call.json';
import inTheWild from './in-the-wild.json';
import storytime from './storytime.json';
import theExpert from './the-expert.json';
import theMatch from './the-match.json';
import theStages from './the-stages.json';
import underControl from './under-control.json';
import whatIf from './what-if.json';

export default [
    caseAgainst,
    emergencyCall,
    inTheWild,
    storytime,
    theExpert,
    theMatch,
    theStages,
    underControl,
    whatIf,
];
