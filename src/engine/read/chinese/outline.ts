import type { TemplateId } from '@/domain/options';

import type { Fact } from '../../brief';
import { joinClauses, splitClauses, type Clause } from './clauses';
import { factKind, priceInside, toFact } from './facts';
import { readResolve } from './forms/sentence';
import { sellingPoints } from './items';
import { isSubtitle, setLabelsAside, takeSpeaker } from './labels';
import { joinDependent, readMainClause } from './mainClause';
import { takeEnding, takeTwist } from './payoff';
import { opensWith, type Phrase } from './phrase';
import type { Context, Reading } from './reading';
import { assignRoles, FOR_SALE, THEN } from './roles';
import { isVenue } from './setting';
import { REREADINGS } from './templates';
import { speaksAsOwner } from './traits';

/** An idea with each of its clauses given a role. */
export interface Outline {
    /** Every clause but the twist and the direction. */
    told: Phrase;
    lead: Clause;
    labels: string;
    isFiction: boolean;
    isOwner: boolean;
    reading: Reading;
    ending?: Phrase;
    items: Phrase[];
    facts: Fact[];
}

/** Too weak a sign to make an owner of anyone, but enough to rule out a review. */
const OURS = /我们(?![去吃点住等排俩两三四一这]|小区|学校|公司[楼附旁])|本店|自家/;
const RESOLVE = /说好|每[次天晚]都?说|发誓|本来?想|^我?(?:决定|打算|计划)/;

/** A price makes a sentence about an object an offer. A drawback or a visit makes an offer a review. */
function inLightOfFacts(reading: Reading, told: Phrase, facts: Fact[], isOwner: boolean): Reading {
    const { form, thing } = reading;
    const isSentence =
        (form === 'statement' || form === 'event') && !reading.traits?.includes('advice');
    const isPriced =
        facts.some(({ kind }) => kind !== 'detail') && !told.words.some((word) => word.cast);
    if (!thing || !(form === 'thing' || (isSentence && isPriced))) return reading;
    const isVisit =
        /人均/.test(told.key) ||
        (isSentence && /[吃去住试买]|[这那]家/.test(reading.claim?.key ?? ''));
    const isReview = (isVisit || facts.some(({ kind }) => kind === 'drawback')) && !isOwner;
    const topic = isSentence ? thing.name : reading.topic;
    return {
        ...reading,
        form: isReview ? 'review' : 'thing',
        topic,
        traits: isSentence ? [] : reading.traits,
    };
}

export function outlineOf(
    idea: Phrase,
    added: Context['added'],
    template?: TemplateId | null,
): Outline | undefined {
    const { labels, clauses: typed, headings } = setLabelsAside(splitClauses(idea));
    const { speaker, clauses: advice } = takeSpeaker(typed);
    const { clauses: spoken, ending } = takeEnding(advice);
    const isDrama = template === 'twist-drama' || /剧/.test(labels);
    // In a sketch, 其实还在洗头 is the punchline, and no plot's twist.
    const isSketch = template === 'comedy' && !isDrama && spoken.length === 2;
    const { clauses: untwisted, twist } = isSketch
        ? { clauses: spoken, twist: undefined }
        : takeTwist(spoken, isDrama);
    const clauses = joinDependent(untwisted);
    const [first, ...rest] = clauses;
    if (!first) return undefined;
    const isOwner = speaksAsOwner(idea);
    const context = { labels, added, isOwner: isOwner || OURS.test(idea.key) };
    const hasOutcome = rest.some(({ key }) => key.startsWith('结果'));
    const hasCast = first.words.some((word) => word.cast);
    const isStory =
        Boolean(twist) ||
        (hasCast &&
            rest.some((clause) => opensWith(clause, THEN) || /^(?:有一?天|直到)/.test(clause.key)));
    const read =
        hasOutcome && RESOLVE.test(first.key)
            ? { lead: first, reading: readResolve(first) }
            : readMainClause([first, ...rest], context, isStory);
    const chosen = isDrama ? 'twist-drama' : template;
    const settled = chosen ? REREADINGS[chosen]?.(read, [first, ...rest], context) : undefined;
    const main = settled ?? read;
    const at = clauses.indexOf(main.lead);
    const before = settled ? [] : clauses.slice(0, at);
    const unsaid = before.filter(({ key }) => !main.reading.premise?.key.includes(key));
    const after =
        settled?.rest ??
        clauses.filter((clause) => clause !== main.lead && !before.includes(clause));
    const { reading, items, others } = assignRoles(main, after, added.make);
    const isForSale =
        FOR_SALE.includes(reading.form) ||
        (isVenue(reading.thing) && !isStory) ||
        clauses.some((clause) => clause !== main.lead && factKind(clause) === 'price');
    const points = [...unsaid, ...others].flatMap((clause) =>
        isForSale ? sellingPoints(clause) : [clause],
    );
    const facts = points.map((clause): Fact => {
        const isGripe = reading.form === 'routine' && factKind(clause) === 'drawback';
        const fact = toFact(clause, isForSale || isGripe);
        return isSubtitle(fact, clause, headings) ? { kind: 'subtitle', text: fact.text } : fact;
    });
    const isPriced = FOR_SALE.includes(reading.form) || reading.form === 'change';
    const price = isPriced ? priceInside(main.lead) : null;
    const told = joinClauses(clauses);
    const { premise = main.lead } = reading;
    return {
        told,
        lead: main.lead,
        labels,
        isOwner,
        isFiction: isDrama && reading.form === 'plot',
        reading: {
            ...inLightOfFacts(reading, told, facts, context.isOwner),
            premise: speaker ? joinClauses([speaker, { ...premise, mark: '' }]) : premise,
            twist,
        },
        ending,
        items,
        facts: price ? [price, ...facts] : facts,
    };
}
