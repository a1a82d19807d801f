import days from './days.json';
import gags from './gags.json';
import goods from './goods.json';
import notes from './notes.json';
import parts from './parts.json';
import perks from './perks.json';
import plots from './plots.json';
import tasks from './tasks.json';
import contentions from './contentions.json';
import quandaries from './quandaries.json';
import wonderings from './wonderings.json';
import turnings from './turnings.json';
import hindsights from './hindsights.json';
import groundings from './groundings.json';
import rosters from './rosters.json';
import pitfalls from './pitfalls.json';
import matchups from './matchups.json';
import senses from './senses.json';
import postings from './postings.json';
import topics from './topics.json';
import venues from './venues.json';

/** A what-if takes only a fantasy. An everyday sketch on the same subject would ignore its premise. */
const fantasies = {
    ...gags,
    id: 'fantasies',
    when: 'form:whatif',
    rows: gags.rows.filter(([, , , tags]) => tags?.includes('脑洞')),
};

/** In the order in which they are tried. */
export const niches = [
    fantasies,
    gags,
    plots,
    venues,
    goods,
    perks,
    notes,
    days,
    parts,
    tasks,
    topics,
    postings,
    senses,
    matchups,
    pitfalls,
    rosters,
    groundings,
    hindsights,
    turnings,
    wonderings,
    quandaries,
    contentions,
];
