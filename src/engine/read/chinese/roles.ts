import type { Form, ObjectKind, Trait } from '../../brief';
import { DURATION } from './amounts';
import { joinClauses, type Clause } from './clauses';
import { factKind } from './facts';
import { takeItems, toCount } from './items';
import type { MainClause } from './mainClause';
import { concat, cut, dropStart, type Phrase } from './phrase';
import type { Reading } from './reading';
import { isVenue } from './setting';
import { hasPredicate } from './verbPhrase';

interface Roles {
    reading: Reading;
    items: Phrase[];
    /** The clauses after the main one that have no role yet. */
    others: Clause[];
}

const NARRATIVE: Form[] = ['event', 'plot', 'situation', 'statement'];
const LISTING: Form[] = ['howto', 'list', 'routine', 'change'];
export const FOR_SALE: Form[] = ['thing', 'service', 'review', 'notice'];
export const TURN = /^(?:结果|然而|但是?|可是?|实际上?|现实是?|下一秒|转头)$/;
export const THEN = /^(?:然后|接着|后来|于是|结果|最后)$/;
export const COOKED: ObjectKind[] = ['bread', 'cake', 'dish', 'snack', 'drink'];
const TEACHES = /^(?:只[要需])?[两三四五六\d]步|教你|教程|做法|一学就会|零失败/;
const TOOK = new RegExp(`^(历时|耗时|只?用了|花了)(${DURATION})$`);
const LATER = new RegExp(`^(${DURATION})([之以]?后.*)$`);
const CLOCK = /^(?:每天|周.)?[\d一两二三四五六七八九十]{1,2}点|^(?:早上|上午|清晨|凌晨)/;
/** Said about a day, and no part of it. */
const REMARK =
    /^(?:但|虽然|就是|感觉|真的|[很太好超挺])|[月时日][薪入]|工资|(?:累|充实|开心|治愈)了?$|^\d+岁$/;
export const PREMISE_LENGTH = 24;

function withTrait(reading: Reading, trait: Trait): Reading {
    return { ...reading, traits: [...(reading.traits ?? []), trait] };
}

/** The clauses after a sentence are its story, what it comes to, or the rest of the sentence. */
function narrate({ lead, reading }: MainClause, after: Clause[]): Roles {
    const [next, ...later] = after;
    if (!next || reading.turn) return { reading, items: [], others: after };
    const isPlot = reading.form === 'event' || reading.form === 'plot';
    if (isPlot && later.length && after.every(hasPredicate)) {
        const items = [lead, ...after].map((clause) => dropStart(clause, THEN));
        return { reading: withTrait(reading, 'story'), items, others: [] };
    }
    const premise = joinClauses([lead, next]);
    const turn = dropStart(next, TURN);
    const isOutcome = reading.form === 'situation' || /^(?:结果|下一秒|转头)/.test(next.key);
    if (isOutcome && hasPredicate(turn)) {
        const form = reading.form === 'statement' ? 'situation' : reading.form;
        const setup = reading.setup ?? lead;
        return { reading: { ...reading, form, premise, setup, turn }, items: [], others: later };
    }
    const isOneSentence =
        /^[, ]$/.test(lead.mark) &&
        factKind(next, isVenue(reading.thing)) === 'detail' &&
        !later.length;
    if (!isOneSentence || premise.key.length > PREMISE_LENGTH)
        return { reading, items: [], others: after };
    return { reading: { ...reading, premise }, items: [], others: later };
}

/** Steps, or a promise to teach, make a how-to of an action or of a dish. */
function asLesson(reading: Reading, make: Phrase): Reading {
    const { form, thing } = reading;
    const dish = form === 'thing' && thing && COOKED.includes(thing.kind) ? thing.name : undefined;
    const task = dish && !dish.key.startsWith('自制') ? concat(make, dish) : (dish ?? reading.task);
    const isHowto = task && (form === 'thing' || form === 'statement');
    return isHowto ? { ...reading, form: 'howto', task, topic: reading.topic ?? task } : reading;
}

/** Short asides that say more about the main clause: 三步搞定, 历时两周. */
function withAsides(reading: Reading, after: Clause[], make: Phrase): Reading {
    const span = reading.span ?? after.map((clause) => cut(clause, TOOK)?.[1]).find(Boolean);
    const later = after.map((clause) => cut(clause, LATER)?.[0]).find(Boolean);
    if (later && after.length === 1 && reading.form === 'statement' && reading.task)
        return { ...reading, form: 'experiment', span: later };
    if (later && reading.form === 'thing' && after.length === 1 && after[0]?.key.endsWith('后'))
        return { ...reading, form: 'change', span: later };
    const promise = after.find(({ key }) => TEACHES.test(key));
    if (!promise) return { ...reading, span };
    const count = reading.count ?? toCount(/(.)步/.exec(promise.key)?.[1] ?? '');
    return asLesson({ ...reading, count }, make);
}

/** What follows a day's heading is its parts. A heading such as 六点起床 is the first of them. */
function listDay({ lead, reading }: MainClause, after: Clause[]): Roles | undefined {
    const parts = after.filter(
        (clause) => factKind(clause, false) === 'detail' && !REMARK.test(clause.key),
    );
    const { items, others } = takeItems({ ...lead, mark: ':' }, parts, null);
    if (!items.length) return undefined;
    const isPart = CLOCK.test(lead.key) && /[vw]/.test(lead.tags) && !lead.tags.includes('u');
    return {
        reading: withTrait({ ...reading, form: 'routine' }, 'steps'),
        items: isPart ? [lead, ...items] : items,
        others: after.filter((clause) => others.includes(clause) || !parts.includes(clause)),
    };
}

/** Gives the clauses after the main one their roles. */
export function assignRoles(main: MainClause, after: Clause[], make: Phrase): Roles {
    const { lead } = main;
    const reading = withAsides(main.reading, after, make);
    if (/^(?:首?先|第[一1]步)/.test(lead.key) && after.length) {
        const steps = takeItems(lead, [lead, ...after], null);
        const premise = joinClauses([lead, ...after]);
        if (steps.items.length)
            return { ...steps, reading: { form: 'statement', premise, traits: ['steps'] } };
    }
    const isTimetable = reading.form === 'statement' && reading.task && CLOCK.test(lead.key);
    const day = (reading.form === 'routine' || isTimetable) && listDay({ lead, reading }, after);
    if (day) return day;
    const listed = takeItems(lead, after, reading.count ?? null);
    const isAnnounced = lead.mark === ':' && !FOR_SALE.includes(reading.form);
    const areActions =
        listed.items.filter((item) => /[vw]/.test(item.tags)).length * 2 > listed.items.length;
    const isDish =
        COOKED.includes(reading.thing?.kind ?? 'unknown') &&
        after.every((clause) => factKind(clause) === 'detail' && !/[bg]|u$/.test(clause.tags));
    const isRecipe =
        listed.isSequence ||
        ((lead.mark === ':' || isDish) && areActions && reading.form === 'thing');
    if (listed.items.length && (LISTING.includes(reading.form) || isAnnounced || isRecipe)) {
        const areSteps =
            reading.form !== 'list' && (reading.form === 'howto' || areActions || isRecipe);
        return {
            ...listed,
            reading: areSteps ? withTrait(asLesson(reading, make), 'steps') : reading,
        };
    }
    return NARRATIVE.includes(reading.form)
        ? narrate({ lead, reading }, after)
        : { reading, items: [], others: after };
}
