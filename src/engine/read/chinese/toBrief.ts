import type { Brief, BriefSlots, Form } from '../../brief';
import type { KitIndex } from '../chooseKit';
import { findCast } from './cast';
import { toTitle } from './clauses';
import { keywordsOf, kitOf } from './keywords';
import type { Dictionary } from './lexicon';
import { thingSlots } from './nounPhrase';
import type { Outline } from './outline';
import { ADDRESSED_SLOTS, toYou, withYou } from './person';
import { PLAIN_SLOTS } from './reading';
import { audienceOf, placeSlots, propsIn } from './setting';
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

function slotsOf({ told, lead, reading, ending }: Outline, dictionary: Dictionary): BriefSlots {
    const { added } = dictionary;
    const slots: BriefSlots = {
        ...(reading.thing && thingSlots(reading.thing, dictionary)),
        ...(reading.form !== 'comparison' &&
            reading.form !== 'list' &&
            placeSlots(lead, reading.thing, added)),
        'task.ing': reading.task?.text,
        'role.a': reading.role?.text,
        units: reading.unit?.text,
        audience: audienceOf(told),
        ending: ending && toYou(ending, added),
    };
    for (const slot of PLAIN_SLOTS) slots[slot] = reading[slot]?.text;
    for (const slot of ADDRESSED_SLOTS) Object.assign(slots, withYou(slot, reading[slot], added));
    if (
        reading.question ||
        (reading.form === 'howto' && lead.tags.includes('i') && !lead.key.includes('教'))
    ) {
        slots.premise += '？';
        slots['premise.you'] += '？';
    }
    return Object.fromEntries(Object.entries(slots).filter(([, value]) => value));
}

export function toBrief(outline: Outline, dictionary: Dictionary, kits: KitIndex): Brief {
    const { told, lead, labels, reading, items, facts } = outline;
    const { form, thing, premise = lead } = reading;
    const title = toTitle(premise);
    const cast = WITH_CAST.includes(form)
        ? (findCast(reading.setup ?? premise, dictionary.added) ??
          findCast(premise, dictionary.added))
        : undefined;
    const subjects = [
        cast?.slots.deed ? cast.name : undefined,
        thing?.name,
        reading.role,
        reading.a,
        reading.b,
        reading.topic,
        cast?.name,
    ];
    const keywords = keywordsOf(told, subjects, kits);
    const subject = [...subjects.map((phrase) => phrase?.text), ...keywords].find(
        (text) => text && title.includes(text),
    );
    const labelled = labels.split(' ').flatMap((label) => dictionary.cues.get(label) ?? []);
    const isGrave =
        reading.twist && traitsOf(reading.twist, lead, form, dictionary).includes('sensitive');
    const traits = [
        reading.traits ?? [],
        cast?.traits ?? [],
        labelled,
        traitsOf(told, lead, form, dictionary),
    ].flat();
    return {
        form,
        meaning: NAMING.includes(form) ? null : meaningOf(premise, dictionary),
        traits: [...new Set(isGrave ? [...traits, 'sensitive' as const] : traits)],
        slots: { ...slotsOf(outline, dictionary), ...cast?.slots, title },
        subject: subject ?? title,
        kind: thing?.kind ?? 'unknown',
        kit: kitOf(told, lead, thing?.name ?? reading.role ?? reading.topic, kits),
        facts,
        items: items.map((item) => ({ said: item.text, shown: toYou(item, dictionary.added) })),
        count: reading.count ?? (form === 'list' && items.length ? items.length : null),
        props: propsIn(told, thing),
        keywords,
    };
}
