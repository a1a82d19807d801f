import type { Brief, BriefSlot, BriefSlots, Form } from '../../brief';
import type { KitIndex } from '../chooseKit';
import { toItem } from './build';
import { findCast, type Cast } from './cast';
import { toTitle } from './clauses';
import { highlightsOf } from './highlights';
import { keywordsOf, kitOf } from './keywords';
import type { Dictionary } from './lexicon';
import { thingSlots } from './nounPhrase';
import type { Outline } from './outline';
import { toYou } from './person';
import { slice, type Phrase } from './phrase';
import { ADDRESSED_SLOTS, PLAIN_SLOTS, type Reading } from './reading';
import { audienceOf, placeSlots, propsIn } from './setting';
import { coreOf } from './subject';
import { traitsOf } from './traits';
import { meaningOf } from './verbPhrase';

const WITH_CAST: Form[] = [
    'statement',
    'event',
    'plot',
    'situation',
    'whatif',
    'question',
    'unknown',
];

const NAMING: Form[] = ['thing', 'service', 'review', 'notice'];

function castOf(
    { form, setup, traits = [] }: Reading,
    premise: Phrase,
    { added }: Dictionary,
): Cast | undefined {
    // Whoever is made over is there to be filmed, but does nothing.
    const madeOver =
        form === 'change' && /^我?[给带帮替]/.test(premise.key) && /^.*h/.exec(premise.tags);
    if (madeOver) return findCast(slice(premise, 0, madeOver[0].length), added);
    if (!WITH_CAST.includes(form)) return undefined;
    const cast = (setup && findCast(setup, added)) ?? findCast(premise, added);
    // Advice about 同事 in general has nobody to film.
    const isGeneral =
        (traits.includes('advice') ||
            traits.includes('why') ||
            (form === 'question' && !cast?.slots.deed)) &&
        cast?.trait !== 'cast:pet';
    return isGeneral && !cast?.slots.cast?.startsWith('我') ? undefined : cast;
}

function slotsOf({ told, lead, reading, ending }: Outline, dictionary: Dictionary): BriefSlots {
    const { added } = dictionary;
    const slots = reading.thing ? thingSlots(reading.thing, dictionary) : {};
    const put = (slot: BriefSlot, value?: string): void => {
        if (value) slots[slot] = value;
    };
    if (reading.form !== 'comparison' && reading.form !== 'list')
        Object.assign(slots, placeSlots(lead, reading, added));
    for (const slot of PLAIN_SLOTS) put(slot, reading[slot]?.text);
    for (const slot of ADDRESSED_SLOTS) {
        const phrase = reading[slot];
        if (!phrase) continue;
        put(slot, phrase.text);
        put(`${slot}.you`, toYou(phrase, added));
    }
    put('premise', slots.premise?.replace(/(?<=.{4})的? ?vlog$/i, ''));
    put('task.ing', slots.task);
    put('role.a', slots.role);
    if (slots.unit) slots.units ??= added.these[0]?.slice(1);
    put('audience', audienceOf(told));
    put('ending', ending && toYou(ending, added));
    if (
        reading.question ||
        (reading.form === 'howto' && lead.tags.includes('i') && !lead.key.includes('教'))
    )
        slots.premise += '？';
    return slots;
}

/** In 捡纸箱的大爷，其实是工程师, the twist needs its subject again to stand alone. */
function twistWithSubject({ premise, twist }: Reading, cast: Cast | undefined): BriefSlots {
    const name = cast?.name;
    if (!name || !twist?.key.startsWith('是') || !premise?.key.endsWith(name.key)) return {};
    const whole = name.text + twist.text;
    return twist.key.includes('我') ? { twist: whole } : { twist: whole, 'twist.you': whole };
}

export function toBrief(outline: Outline, dictionary: Dictionary, kits: KitIndex): Brief {
    const { told, lead, labels, reading, items, facts } = outline;
    const { form, thing, premise = lead } = reading;
    const title = toTitle(premise);
    const cast = castOf(reading, premise, dictionary);
    const seen = cast?.trait === 'cast:unseen' ? undefined : cast?.name;
    const subjects = [
        cast?.slots.deed ? seen : undefined,
        thing?.name,
        reading.role,
        reading.a,
        reading.b,
        reading.topic,
        seen,
    ];
    const keywords = keywordsOf(told, subjects, kits);
    const subject = [...subjects, premise]
        .map((phrase) => phrase && coreOf(phrase, kits))
        .find((text) => text && title.includes(text));
    const props = propsIn(told, thing);
    const labelled = labels.split(' ').flatMap((label) => dictionary.cues.get(label) ?? []);
    const isGrave =
        reading.twist && traitsOf(reading.twist, lead, form, dictionary).includes('sensitive');
    const traits = [
        reading.traits ?? [],
        cast?.trait ?? [],
        labelled,
        traitsOf(told, lead, form, dictionary),
        outline.isOwner && !outline.isFiction ? ['owner' as const] : [],
        isGrave ? ['sensitive' as const] : [],
    ].flat();
    return {
        form,
        meaning: NAMING.includes(form) ? null : meaningOf(premise, dictionary),
        traits: [...new Set(traits)].filter((trait) => trait !== 'sensitive' || !outline.isFiction),
        slots: {
            ...slotsOf(outline, dictionary),
            ...cast?.slots,
            ...twistWithSubject(reading, cast),
            ...highlightsOf(outline, props, dictionary),
            title,
        },
        subject: subject ?? title,
        kind: thing?.kind ?? 'unknown',
        kit: kitOf(told, lead, thing?.name ?? reading.role ?? reading.topic, kits),
        facts,
        items: items.map((item) => toItem(item, reading, dictionary.added)),
        count: reading.count ?? (form === 'list' && items.length ? items.length : null),
        props,
        keywords,
    };
}
