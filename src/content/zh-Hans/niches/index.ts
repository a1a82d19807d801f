import bookings from './bookings.json';
import buyers from './buyers.json';
import coachings from './coachings.json';
import daydreams from './daydreams.json';
import days from './days.json';
import dayslants from './dayslants.json';
import dayspheres from './dayspheres.json';
import errands from './errands.json';
import facings from './facings.json';
import gags from './gags.json';
import goods from './goods.json';
import growths from './growths.json';
import howtos from './howtos.json';
import larders from './larders.json';
import lessonmarks from './lessonmarks.json';
import mysteryDoubts from './mysteryDoubts.json';
import mysteryEvents from './mysteryEvents.json';
import mysteryPeople from './mysteryPeople.json';
import mysterySolved from './mysterySolved.json';
import notes from './notes.json';
import parts from './parts.json';
import perks from './perks.json';
import proofs from './proofs.json';
import plots from './plots.json';
import refits from './refits.json';
import shelves from './shelves.json';
import skits from './skits.json';
import spokespeople from './spokespeople.json';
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
import wishes from './wishes.json';
import yarns from './yarns.json';
import debates from './debates.json';
import dissuasions from './dissuasions.json';
import checkpoints from './checkpoints.json';
import senses from './senses.json';
import postings from './postings.json';
import topics from './topics.json';
import twistKinds from './twistKinds.json';
import twistMotives from './twistMotives.json';
import venues from './venues.json';
import walkthroughs from './walkthroughs.json';
import wardrobes from './wardrobes.json';
import yardsticks from './yardsticks.json';

let fantasyRows: string[][] | undefined;

/** A what-if takes only a fantasy. An everyday sketch on the same subject would ignore its premise. */
const fantasies = {
    ...gags,
    id: 'fantasies',
    when: 'form:whatif',
    // Reading a row's tags inflates it, so this waits for the first what-if.
    get rows(): string[][] {
        return (fantasyRows ??= gags.rows.filter(([, , , tags]) => tags?.includes('脑洞')));
    },
};

/** In the order in which they are tried. */
export const niches = [
    fantasies,
    gags,
    daydreams,
    facings,
    spokespeople,
    skits,
    plots,
    twistKinds,
    twistMotives,
    mysteryDoubts,
    mysteryEvents,
    mysteryPeople,
    mysterySolved,
    venues,
    goods,
    perks,
    proofs,
    shelves,
    larders,
    wardrobes,
    bookings,
    buyers,
    notes,
    yardsticks,
    walkthroughs,
    errands,
    days,
    dayspheres,
    dayslants,
    refits,
    growths,
    parts,
    howtos,
    tasks,
    coachings,
    lessonmarks,
    topics,
    postings,
    wishes,
    yarns,
    debates,
    dissuasions,
    checkpoints,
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
