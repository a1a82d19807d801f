import bits from './bits.json';
import days from './days.json';
import gags from './gags.json';
import goods from './goods.json';
import parts from './parts.json';
import notes from './notes.json';
import perks from './perks.json';
import motifs from './motifs.json';
import plots from './plots.json';
import tasks from './tasks.json';
import topics from './topics.json';
import venues from './venues.json';
import voices from './voices.json';

/** A day's shots are worth having even when only one word, in passing, leads to them. */
const daysInPassing = { ...days, id: 'days-in-passing', when: 'form:routine', about: 'premise' };

/** In the order in which they are tried. */
export const niches = [
    voices,
    gags,
    bits,
    plots,
    motifs,
    venues,
    goods,
    perks,
    notes,
    days,
    parts,
    tasks,
    topics,
    daysInPassing,
];
