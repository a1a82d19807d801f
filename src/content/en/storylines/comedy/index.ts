import caseAgainst from './case-against.json';
import expectationReality from './expectation-reality.json';
import pressConference from './press-conference.json';

export default [caseAgainst, expectationReality, pressConference];
