import breakingNews from './breaking-news.json';
import caseAgainst from './case-against.json';
import theClinic from './the-clinic.json';
import theMatch from './the-match.json';
import theStages from './the-stages.json';
import underControl from './under-control.json';
import whatIf from './what-if.json';

export default [breakingNews, caseAgainst, theClinic, theMatch, theStages, underControl, whatIf];
