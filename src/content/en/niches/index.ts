import billings from './billings.json';
import bits from './bits.json';
import constraints from './constraints.json';
import days from './days.json';
import gags from './gags.json';
import goods from './goods.json';
import mediums from './mediums.json';
import methods from './methods.json';
import motifs from './motifs.json';
import moves from './moves.json';
import notes from './notes.json';
import occasions from './occasions.json';
import parts from './parts.json';
import perks from './perks.json';
import plots from './plots.json';
import points from './points.json';
import reveals from './reveals.json';
import tasks from './tasks.json';
import topics from './topics.json';
import venues from './venues.json';
import voices from './voices.json';
import ways from './ways.json';

/** A day's shots are worth having even when only one word, in passing, leads to them. */
const daysInPassing = { ...days, id: 'days-in-passing', when: 'form:routine', about: 'premise' };

/** A plot that brings its own twist takes a row's scenes only if they are nearly the same story. */
const motifsWithTwist = {
    ...motifs,
    id: 'motifs-with-twist',
    when: 'template:twist-drama twist',
    cover: 0.6,
};

/** A tutorial gives a row's steps as the method, so it asks more of a row than a makeover does. */
const methodsAndTasks = { ...methods, rows: [...methods.rows, ...tasks.rows] };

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
    methodsAndTasks,
    points,
    ways,
    tasks,
    topics,
    daysInPassing,
    billings,
    constraints,
    mediums,
    occasions,
    reveals,
];
