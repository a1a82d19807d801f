import type { Fact, Form, Trait } from '../../brief';
import { joinClauses, setLabelsAside, splitClauses, type Clause } from './clauses';
import { factKind, priceInside, toFact } from './facts';
import { readThing } from './forms/offering';
import { takeItems } from './items';
import { joinDependent, readMainClause, type MainClause } from './mainClause';
import { takeEnding, takeTwist } from './payoff';
import { dropStart, type Phrase } from './phrase';
import type { Reading } from './reading';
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

function assignRoles(main: MainClause, after: Clause[]): Roles {
    const { lead, reading } = main;
    const listed = takeItems(lead, after, reading.count ?? null);
    const isAnnounced = lead.mark === ':' && !FOR_SALE.includes(reading.form);
    const areActions = listed.items.every((item) => /[vw]/.test(item.tags));
    const isRecipe =
        listed.isSequence || (lead.mark === ':' && areActions && reading.form === 'thing');
    if (listed.items.length && (LISTING.includes(reading.form) || isAnnounced || isRecipe)) {
        const areSteps =
            reading.form !== 'list' && (reading.form === 'howto' || areActions || isRecipe);
        const form =
            areSteps && reading.form === 'statement' && reading.task ? 'howto' : reading.form;
        return {
            ...listed,
            reading: areSteps ? withTrait({ ...reading, form }, 'steps') : reading,
        };
    }
    return NARRATIVE.includes(reading.form)
        ? narrate(main, after)
        : { reading, items: [], others: after };
}

export function outlineOf(idea: Phrase): Outline | undefined {
    const { labels, clauses: typed } = setLabelsAside(splitClauses(idea));
    const { clauses: spoken, ending } = takeEnding(typed);
    const { clauses: untwisted, twist } = takeTwist(spoken);
    const clauses = joinDependent(untwisted);
    const [first, ...rest] = clauses;
    if (!first) return undefined;
    const hasOutcome = rest.some(({ key }) => key.startsWith('结果'));
    const isPromise =
        hasOutcome &&
        (/^说好/.test(first.key) || (hasPredicate(first) && readThing(first, labels)));
    const main: MainClause = isPromise
        ? {
              lead: first,
              reading: {
                  form: 'situation',
                  setup: first,
                  topic: readThing(first, labels)?.thing?.head,
              },
          }
        : readMainClause([first, ...rest], labels, Boolean(twist));
    const at = clauses.indexOf(main.lead);
    const { reading, items, others } = assignRoles(main, clauses.slice(at + 1));
    const isForSale =
        FOR_SALE.includes(reading.form) ||
        clauses.some((clause) => clause !== main.lead && factKind(clause) === 'price');
    const facts = [...clauses.slice(0, at), ...others].map((clause) => toFact(clause, isForSale));
    const isPriced = FOR_SALE.includes(reading.form) || reading.form === 'change';
    const price = isPriced ? priceInside(main.lead) : null;
    return {
        told: joinClauses(clauses),
        lead: main.lead,
        labels,
        reading: { premise: main.lead, ...reading, twist },
        ending,
        items,
        facts: price ? [price, ...facts] : facts,
    };
}
