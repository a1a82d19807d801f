import caseAgainst from './case-against.json';
import expectationReality from './expectation-reality.json';
import innerVoice from './inner-voice.json';
import pressConference from './press-conference.json';
import storytime from './storytime.json';
import theMatch from './the-match.json';
import theStages from './the-stages.json';
import whatIf from './what-if.json';

export default [
    caseAgainst,
    expectationReality,
    innerVoice,
    pressConference,
    storytime,
    theMatch,
    theStages,
    whatIf,
];
