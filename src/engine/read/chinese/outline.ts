import type { Fact, Form, ObjectKind, Trait } from '../../brief';
import { joinClauses, setLabelsAside, splitClauses, type Clause } from './clauses';
import { factKind, priceInside, toFact } from './facts';
import { readResolve } from './forms/sentence';
import { takeItems } from './items';
import type { Dictionary } from './lexicon';
import { joinDependent, readMainClause, type MainClause } from './mainClause';
import { takeEnding, takeTwist } from './payoff';
import { concat, dropStart, type Phrase } from './phrase';
import type { Reading } from './reading';
import { segment } from './segment';
import { hasPredicate } from './verbPhrase';

/** An idea with each of its clauses given a role. */
export interface Outline {
    /** Every clause but the twist and the direction. */
    told: Phrase;
    lead: Clause;
    labels: string;
    reading: Reading;
    ending?: Phrase;
    items: Phrase[];
    facts: Fact[];
}

interface Roles {
    reading: Reading;
    items: Phrase[];
    /** The clauses after the main one that have no role yet. */
    others: Clause[];
}

const NARRATIVE: Form[] = ['event', 'plot', 'situation', 'statement'];
const LISTING: Form[] = ['howto', 'list', 'routine', 'change'];
const FOR_SALE: Form[] = ['thing', 'service', 'review', 'notice'];
const TURN = /^(?:结果|然而|但是?|可是?|实际上?|现实是?|下一秒|转头)$/;
const THEN = /^(?:然后|接着|后来|于是|结果|最后)$/;
const RESOLVE = /说好|每[次天晚]都?说|发誓|本来?想|^我?(?:决定|打算|计划)/;
const COOKED: ObjectKind[] = ['bread', 'cake', 'dish', 'snack', 'drink'];
const PREMISE_LENGTH = 24;

function withTrait(reading: Reading, trait: Trait): Reading {
    return { ...reading, traits: [...(reading.traits ?? []), trait] };
}

/** The clauses after a sentence are its story, what it comes to, or the rest of the sentence. */
function narrate({ lead, reading }: MainClause, after: Clause[]): Roles {
    const [next, ...later] = after;
    if (!next) return { reading, items: [], others: [] };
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
        /^[, ]$/.test(lead.mark) && factKind(next, false) === 'detail' && !later.length;
    if (!isOneSentence || premise.key.length > PREMISE_LENGTH)
        return { reading, items: [], others: after };
    return { reading: { ...reading, premise }, items: [], others: later };
}

/** Steps make a how-to of an action or of a dish. */
function asSteps(reading: Reading, make: Phrase): Reading {
    const { form, thing } = reading;
    const task =
        form === 'thing' && thing && COOKED.includes(thing.kind)
            ? concat(make, thing.name)
            : reading.task;
    const isHowto = task && (form === 'thing' || form === 'statement');
    return withTrait(
        isHowto ? { ...reading, form: 'howto', task, topic: reading.topic ?? task } : reading,
        'steps',
    );
}

function assignRoles(main: MainClause, after: Clause[], make: Phrase): Roles {
    const { lead, reading } = main;
    if (/^首?先/.test(lead.key) && after.length) {
        const steps = takeItems(lead, [lead, ...after], null);
        const premise = joinClauses([lead, ...after]);
        if (steps.isSequence)
            return { ...steps, reading: { form: 'statement', premise, traits: ['steps'] } };
    }
    const listed = takeItems(lead, after, reading.count ?? null);
    const isAnnounced = lead.mark === ':' && !FOR_SALE.includes(reading.form);
    const areActions =
        listed.items.filter((item) => /[vw]/.test(item.tags)).length * 2 > listed.items.length;
    const isRecipe =
        listed.isSequence || (lead.mark === ':' && areActions && reading.form === 'thing');
    if (listed.items.length && (LISTING.includes(reading.form) || isAnnounced || isRecipe)) {
        const areSteps =
            reading.form !== 'list' && (reading.form === 'howto' || areActions || isRecipe);
        return { ...listed, reading: areSteps ? asSteps(reading, make) : reading };
    }
    return NARRATIVE.includes(reading.form)
        ? narrate(main, after)
        : { reading, items: [], others: after };
}

export function outlineOf(idea: Phrase, dictionary: Dictionary): Outline | undefined {
    const { labels, clauses: typed } = setLabelsAside(splitClauses(idea));
    const { clauses: spoken, ending } = takeEnding(typed);
    const { clauses: untwisted, twist } = takeTwist(spoken);
    const clauses = joinDependent(untwisted);
    const [first, ...rest] = clauses;
    if (!first) return undefined;
    const hasOutcome = rest.some(({ key }) => key.startsWith('结果'));
    const hasCast = first.words.some((word) => word.cast);
    const isStory =
        Boolean(twist) || (hasCast && rest.some((clause) => dropStart(clause, THEN) !== clause));
    const main =
        hasOutcome && RESOLVE.test(first.key)
            ? { lead: first, reading: readResolve(first) }
            : readMainClause([first, ...rest], labels, isStory);
    const at = clauses.indexOf(main.lead);
    const { reading, items, others } = assignRoles(
        main,
        clauses.slice(at + 1),
        segment(dictionary.added.make, dictionary),
    );
    const isForSale =
        FOR_SALE.includes(reading.form) ||
        clauses.some((clause) => clause !== main.lead && factKind(clause) === 'price');
    const facts = [...clauses.slice(0, at), ...others].map((clause) => toFact(clause, isForSale));
    const isPriced = FOR_SALE.includes(reading.form) || reading.form === 'change';
    // No owner lists a drawback or quotes what a visit costs a head.
    const isReview =
        reading.form === 'thing' &&
        !/我们|本店|自家/.test(idea.key) &&
        (idea.key.includes('人均') || facts.some(({ kind }) => kind === 'drawback'));
    const price = isPriced ? priceInside(main.lead) : null;
    return {
        told: joinClauses(clauses),
        lead: main.lead,
        labels,
        reading: {
            premise: main.lead,
            ...reading,
            twist,
            form: isReview ? 'review' : reading.form,
        },
        ending,
        items,
        facts: price ? [price, ...facts] : facts,
    };
}
