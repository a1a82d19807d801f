import days from './days.json';
import gags from './gags.json';
import goods from './goods.json';
import plots from './plots.json';
import tasks from './tasks.json';
import topics from './topics.json';
import venues from './venues.json';

/** In the order in which they are tried. */
export const niches = [gags, plots, venues, goods, days, tasks, topics];
