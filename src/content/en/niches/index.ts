import arcs from './arcs.json';
import billings from './billings.json';
import bits from './bits.json';
import constraints from './constraints.json';
import days from './days.json';
import gags from './gags.json';
import goods from './goods.json';
import mediums from './mediums.json';
import motifs from './motifs.json';
import moves from './moves.json';
import notes from './notes.json';
import occasions from './occasions.json';
import parts from './parts.json';
import perks from './perks.json';
import plots from './plots.json';
import reveals from './reveals.json';
import tasks from './tasks.json';
import topics from './topics.json';
import venues from './venues.json';
import voices from './voices.json';

/** A day's shots are worth having even when only one word, in passing, leads to them. */
const daysInPassing = { ...days, id: 'days-in-passing', when: 'form:routine', about: 'premise' };

/** A plot that brings its own twist takes a row's scenes only if they are nearly the same story. */
const motifsWithTwist = {
    ...motifs,
    id: 'motifs-with-twist',
    when: 'template:twist-drama twist',
    cover: 0.6,
};

/** In the order in which they are tried. */
export const niches = [
    voices,
    gags,
    bits,
    plots,
    motifs,
    motifsWithTwist,
    venues,
    goods,
    perks,
    notes,
    days,
    parts,
    moves,
    tasks,
    topics,
    daysInPassing,
    arcs,
    billings,
    constraints,
    mediums,
    occasions,
    reveals,
];
