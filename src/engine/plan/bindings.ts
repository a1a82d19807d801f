import type { StoredPlan } from '@/domain/script';

import type { Kit, Storyline } from '../pack';
import { bestFirst, shuffled, type Random } from '../random';
import { holds, withPhrases, withValues, type PhraseTables, type Scope } from '../wording/scope';

type Bindings = StoredPlan['bindings'];

const DRAWN_FROM_KIT = { act: 4, prop: 3, sight: 3 };

/** Chooses, once for the script, which of the kit's things and the storyline's sets it uses. */
export function chooseBindings(
    storyline: Storyline,
    kit: Kit,
    scope: Scope,
    random: Random,
): Bindings {
    const bindings: Bindings = {};
    const draw = (name: keyof typeof DRAWN_FROM_KIT, from: readonly unknown[]): void => {
        const drawn = shuffled([...from.keys()], random).slice(0, DRAWN_FROM_KIT[name]);
        // A kit lists its actions in the order that they happen.
        if (name === 'act') drawn.sort((a, b) => a - b);
        drawn.forEach((index, at) => (bindings[`${name}${at + 1}`] = index));
    };
    draw('act', kit.actions);
    draw('prop', kit.props);
    draw('sight', kit.sights);
    for (const [name, entries] of Object.entries(storyline.sets ?? {})) {
        const open = entries.filter(({ when }) => holds(when?.toString(), scope));
        const [entry] = bestFirst(open, ({ when }) => random() + Number(when !== undefined));
        if (entry) bindings[name] = entries.indexOf(entry);
    }
    return bindings;
}

/** Fills the slots that the bindings chose. A `location` takes the place of all the kit's own. */
export function boundScope(
    storyline: Storyline,
    kit: Kit,
    location: string | undefined,
    bindings: Bindings,
    parent: Scope,
): Scope {
    const values: Record<string, string | undefined> = {};
    const tables: PhraseTables = [['', storyline.phrases]];

    kit.places.forEach((place, index) => (values[`place${index + 1}`] = location ?? place));
    kit.mishaps.forEach((mishap, index) => tables.push([`mishap${index + 1}.`, mishap]));
    for (const [name, index] of Object.entries(bindings)) {
        const action = /^act\d$/.test(name) && kit.actions[index];
        if (action) {
            const { place, ...forms } = action;
            tables.push([`${name}.`, forms]);
            values[`${name}.do.place`] = values[`place${place + 1}`];
        } else if (/^prop\d$/.test(name)) {
            if (kit.props[index]) tables.push(['', { [name]: `<${kit.props[index]}>` }]);
        } else if (/^sight\d$/.test(name)) {
            if (kit.sights[index]) tables.push(['', { [name]: kit.sights[index] }]);
        } else {
            tables.push([`${name}.`, storyline.sets?.[name]?.[index]]);
        }
    }
    return withPhrases(withValues(parent, values), tables);
}
