import breakingNews from './breaking-news.json';
import caseAgainst from './case-against.json';
import pressConference from './press-conference.json';
import theClinic from './the-clinic.json';
import theFilmSet from './the-film-set.json';
import theMatch from './the-match.json';
import theStages from './the-stages.json';
import underControl from './under-control.json';
import whatIf from './what-if.json';

export default [
    breakingNews,
    caseAgainst,
    pressConference,
    theClinic,
    theFilmSet,
    theMatch,
    theStages,
    underControl,
    whatIf,
];
