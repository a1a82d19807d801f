import answers from './answers.json';
import arcs from './arcs.json';
import billings from './billings.json';
import bits from './bits.json';
import builds from './builds.json';
import bulletins from './bulletins.json';
import cases from './cases.json';
import cautions from './cautions.json';
import characters from './characters.json';
import choices from './choices.json';
import constraints from './constraints.json';
import contests from './contests.json';
import crowds from './crowds.json';
import culprits from './culprits.json';
import dares from './dares.json';
import days from './days.json';
import decisions from './decisions.json';
import entries from './entries.json';
import fronts from './fronts.json';
import gags from './gags.json';
import games from './games.json';
import genres from './genres.json';
import goods from './goods.json';
import habits from './habits.json';
import identities from './identities.json';
import knacks from './knacks.json';
import lessons from './lessons.json';
import lineups from './lineups.json';
import makeovers from './makeovers.json';
import mediums from './mediums.json';
import methods from './methods.json';
import motifs from './motifs.json';
import moves from './moves.json';
import notes from './notes.json';
import notions from './notions.json';
import occasions from './occasions.json';
import oddities from './oddities.json';
import outings from './outings.json';
import pairs from './pairs.json';
import parts from './parts.json';
import perks from './perks.json';
import plots from './plots.json';
import pointers from './pointers.json';
import points from './points.json';
import proTips from './pro-tips.json';
import provisos from './provisos.json';
import quirks from './quirks.json';
import releases from './releases.json';
import reveals from './reveals.json';
import rooms from './rooms.json';
import services from './services.json';
import settings from './settings.json';
import setups from './setups.json';
import shapes from './shapes.json';
import sidelines from './sidelines.json';
import slants from './slants.json';
import sorrows from './sorrows.json';
import stances from './stances.json';
import subjects from './subjects.json';
import tasks from './tasks.json';
import themes from './themes.json';
import tidings from './tidings.json';
import topics from './topics.json';
import venues from './venues.json';
import voices from './voices.json';
import warnings from './warnings.json';
import ways from './ways.json';
import witnesses from './witnesses.json';
import yardsticks from './yardsticks.json';
import yarns from './yarns.json';

/** A day's shots are worth having even when only one word, in passing, leads to them. */
const daysInPassing = { ...days, id: 'days-in-passing', when: 'form:routine', about: 'premise' };

/** A plot that brings its own twist takes a row's scenes only if they are nearly the same story. */
const motifsWithTwist = {
    ...motifs,
    id: 'motifs-with-twist',
    when: 'template:twist-drama twist',
    cover: 0.6,
};

/** A relative or a job in a twist is only who someone is when the idea says "X is really Y". */
const secrets = { ...identities, rows: [...identities.rows, ...reveals.rows] };
const reasons = { ...reveals, rows: [...reveals.rows, ...culprits.rows] };
/** A tutorial gives a row's steps as the method, so it asks more of a row than a makeover does. */
const methodsAndTasks = { ...methods, rows: [...methods.rows, ...tasks.rows] };

/** "The lonely part of moving abroad" tells of an experience too, with no verb to say so. */
const lessonsUnframed = {
    ...lessons,
    id: 'lessons-unframed',
    when: 'template:talking-head form:statement !claim !framed !advice !why !items !twist !sensitive',
};

/** "Why you procrastinate" asks for an answer, and "why I procrastinate" is the speaker's own. */
const answersUnasked = {
    ...answers,
    id: 'answers-unasked',
    when: 'template:talking-head form:statement why !me !lesson !items !sensitive',
};

/** In the order in which they are tried. */
export const niches = [
    voices,
    gags,
    bits,
    plots,
    motifs,
    motifsWithTwist,
    shapes,
    habits,
    venues,
    goods,
    perks,
    knacks,
    services,
    crowds,
    releases,
    notes,
    days,
    parts,
    moves,
    methodsAndTasks,
    points,
    proTips,
    ways,
    rooms,
    builds,
    makeovers,
    tasks,
    subjects,
    topics,
    slants,
    stances,
    warnings,
    choices,
    cases,
    cautions,
    decisions,
    pairs,
    lessons,
    lessonsUnframed,
    themes,
    answers,
    answersUnasked,
    daysInPassing,
    arcs,
    billings,
    oddities,
    quirks,
    sidelines,
    constraints,
    mediums,
    occasions,
    reasons,
    culprits,
    secrets,
    settings,
    fronts,
    notions,
    lineups,
    outings,
    genres,
    pointers,
    entries,
    bulletins,
    tidings,
    dares,
    games,
    contests,
    yardsticks,
    provisos,
    yarns,
    sorrows,
    characters,
    witnesses,
    setups,
];
