import caseAgainst from './case-against.json';

export default [caseAgainst];
