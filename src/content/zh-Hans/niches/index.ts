import days from './days.json';
import growths from './growths.json';
import refits from './refits.json';
import dayslants from './dayslants.json';
import dayspheres from './dayspheres.json';
import gags from './gags.json';
import goods from './goods.json';
import notes from './notes.json';
import parts from './parts.json';
import perks from './perks.json';
import plots from './plots.json';
import tasks from './tasks.json';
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
    dayspheres,
    dayslants,
    refits,
    growths,
    parts,
    tasks,
    topics,
];
