import breakingNews from './breaking-news.json';
import caseAgainst from './case-against.json';
import theMatch from './the-match.json';
import theStages from './the-stages.json';
import threeLevels from './three-levels.json';
import underControl from './under-control.json';
import whatIf from './what-if.json';

export default [breakingNews, caseAgainst, theMatch, theStages, threeLevels, underControl, whatIf];
