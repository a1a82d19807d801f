import type { Brief, BriefSlot, BriefSlots, Fact, Form } from '../../brief';
import { findPrice } from './facts';
import { OFFER_FORMS, type Draft } from './forms/draft';
import type { Idea } from './idea';
import { findKeywords } from './keywords';
import type { Emphasis } from './kitLeads';
import { sortLeftovers } from './leftovers';
import { priceFact } from './prices';
import { findProps, objectSlots } from './props';
import { announcement } from './said/notices';
import { asInstructions } from './said/steps';
import { angleSlots } from './slots/angle';
import { castAs, findCast, type Casting } from './slots/cast';
import { clauseSlots } from './slots/clauses';
import { findGist } from './slots/gist';
import { findSpark, highlightSlots } from './slots/highlights';
import { comparesTimes } from './slots/moments';
import { readOffer } from './slots/offer';
import { findRole, roleSlots } from './slots/role';
import { openingSentence } from './slots/sentence';
import { findAudience, findCondition, placeSlots } from './slots/setting';
import { findSpan } from './slots/span';
import { findStat } from './slots/stat';
import { shortAction, taskSlots } from './slots/task';
import { thingSlots } from './slots/thing';
import { fallbackTopic, subjectOf, topicOfThing } from './subject';
import { isOneOf } from './syntax/nounPhrase';
import { sayToCreator } from './syntax/secondPerson';
import { withWorkpiece } from './templates/workpiece';
import { titleOf } from './title';
import { findMeaning, findTraits } from './traits';
import { hasWord, isNegative, makeToken, say, type Phrase } from './words/token';

const PRICED_FORMS: Form[] = [...OFFER_FORMS, 'change', 'experiment', 'howto'];
const TIMED_FORMS: Form[] = ['experiment', 'change', 'howto', 'review', 'event'];

function castingOf({ main }: Idea, { cast, clause }: Draft): Casting {
    return cast
        ? castAs(cast)
        : findCast(cast === null ? [] : main, cast === null ? null : (clause ?? null));
}

function asInTitle(subject: Phrase, title: string): string {
    const words = say(subject);
    return title.includes(words) ? words : title.slice(0, words.length);
}

/** Later sources win, and a slot without a value is left out. */
function mergeSlots(...sources: BriefSlots[]): BriefSlots {
    const slots: BriefSlots = {};
    for (const source of sources) {
        for (const name of Object.keys(source) as BriefSlot[]) {
            if (source[name]) slots[name] = source[name];
        }
    }
    return slots;
}

/** Completes what a form's rule found with all that any form may have. */
export function composeBrief(
    idea: Idea,
    found: Draft,
    findKit: (phrase: Phrase, emphasis: Emphasis) => string | null,
): Brief {
    const { main, opening } = idea;
    const draft = withWorkpiece(idea, found);
    const thing = draft.thing ?? null;
    const task = shortAction(draft.task ?? []);
    const casting = castingOf(idea, draft);
    const leftovers = sortLeftovers(idea, draft);
    const premise = draft.premise ?? main;
    const isPriced = PRICED_FORMS.includes(draft.form) || draft.traits?.includes('owner');
    const priced = isPriced ? findPrice(premise) : null;
    const facts: Fact[] = priced
        ? [priceFact(priced.price, draft), ...leftovers.facts]
        : leftovers.facts;
    const mark = (draft.isAsked ?? idea.isAsked) ? '?' : '';
    const title = titleOf(draft.headline ?? premise, mark);
    const role = draft.form === 'routine' ? findRole(opening, true) : findRole(main, false);
    const spoken = priced && !mark ? priced.others : premise;
    const doing = taskSlots(task);
    const offer = readOffer(idea, draft, facts);
    const slots = mergeSlots(
        objectSlots(
            leftovers.items.length > 0 ||
                ['routine', 'howto', 'plot', 'situation'].includes(draft.form) ||
                (thing && isOneOf(thing, ['eatery', 'cafe']))
                ? opening
                : main,
            thing,
        ),
        angleSlots(main, opening, draft, task),
        clauseSlots('twist', idea.twist),
        thing
            ? { ...thingSlots(thing), topic: topicOfThing(thing, draft) }
            : { topic: fallbackTopic(idea, draft, casting) },
        { ...doing, topic: draft.topic ? say(draft.topic) : doing['task.ing'] },
        casting.slots,
        offer.slots,
        roleSlots(role),
        placeSlots(opening, thing),
        {
            premise: spoken.length > 0 ? say(spoken) + mark : undefined,
            spark: findSpark(draft.headline ?? premise),
            ending: sayToCreator(idea.ending),
            span:
                TIMED_FORMS.includes(draft.form) && !hasWord(main, "couldn't", 'could')
                    ? findSpan(main, 'for', 'in', 'after')
                    : undefined,
            audience: idea.fields.audience ?? findAudience(opening),
            question: leftovers.question,
            sentence:
                (draft.form === 'notice' ? announcement(spoken, draft) : undefined) ??
                openingSentence(idea, spoken, mark, draft, facts),
            gist: findGist(idea, draft, spoken, mark),
            condition: draft.form === 'whatif' ? undefined : findCondition(main),
            stat: findStat(leftovers.details, draft.form === 'list' ? [] : main),
        },
        draft.slots ?? {},
    );
    const subject = subjectOf(draft.headline ?? premise, draft, casting, { ...slots, title });
    const meaning = findMeaning(idea, draft);
    const props = findProps(
        [...opening, makeToken('.', 'mark'), ...idea.twist],
        thing,
        OFFER_FORMS.includes(draft.form),
    );
    return {
        form: draft.form,
        meaning,
        traits: [
            ...new Set([
                ...(draft.traits ?? []),
                ...findTraits(idea, draft, facts),
                ...(premise.some(isNegative) ? (['denies'] as const) : []),
                ...(comparesTimes(opening, draft) ? (['elapsed'] as const) : []),
                ...offer.traits,
                ...casting.traits,
                ...leftovers.traits,
            ]),
        ],
        slots: { ...mergeSlots(slots, highlightSlots(slots, facts, props, idea.lex)), title },
        subject: asInTitle(subject, title),
        kind: thing?.kind ?? 'unknown',
        kit: findKit(opening, {
            kind: thing?.kind ?? 'unknown',
            form: draft.form,
            meaning,
            subject: [
                ...(thing?.core ?? []),
                ...task.slice(0, 1),
                ...(draft.topic ?? []),
                ...(draft.form === 'routine' ? (role?.core ?? []) : []),
            ],
            cast: casting.noun?.core ?? [],
            main,
        }),
        facts,
        items:
            draft.form === 'howto'
                ? asInstructions(leftovers.items, thing?.kind ?? 'unknown', idea.lex)
                : leftovers.items,
        count:
            draft.count ??
            (draft.form === 'list' && leftovers.items.length > 0 ? leftovers.items.length : null),
        props,
        keywords: findKeywords(subject, main, opening),
    };
}
