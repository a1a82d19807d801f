import breakingNews from './breaking-news.json';
import caseAgainst from './case-against.json';
import expectationReality from './expectation-reality.json';
import inTheWild from './in-the-wild.json';
import innerVoice from './inner-voice.json';
import storytime from './storytime.json';
import theMatch from './the-match.json';
import theStages from './the-stages.json';
import totallyNormal from './totally-normal.json';
import whatIf from './what-if.json';

export default [
    breakingNews,
    caseAgainst,
    expectationReality,
    inTheWild,
    innerVoice,
    storytime,
    theMatch,
    theStages,
    totallyNormal,
    whatIf,
];
