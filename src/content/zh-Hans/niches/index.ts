import days from './days.json';
import gags from './gags.json';
import goods from './goods.json';
import notes from './notes.json';
import parts from './parts.json';
import perks from './perks.json';
import plots from './plots.json';
import reveals from './reveals.json';
import tasks from './tasks.json';
import topics from './topics.json';
import venues from './venues.json';

/** In the order in which they are tried. */
export const niches = [
    gags,
    plots,
    reveals,
    venues,
    goods,
    perks,
    notes,
    days,
    parts,
    tasks,
    topics,
];
