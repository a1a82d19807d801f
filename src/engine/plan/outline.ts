import { LENGTHS, type LengthSec } from '@/domain/options';
import { SCENE_COUNTS } from '@/domain/pacing';

import { factsOfKind, type Brief, type Item } from '../brief';
import type { Beat, Storyline } from '../pack';
import { bestFirst } from '../random';
import { holds, type Scope } from '../wording/scope';

/** A beat's one appearance in a script. */
export interface Step {
    /** What a scene stores to find its way back here. */
    key: string;
    beat: Beat;
    /** In a repeated beat: the numbers of this scene's items, and the items if the idea lists them. */
    numbers: number[];
    items: Item[];
}

export interface Outline {
    steps: Step[];
    /** Beats that this length has no room for, most important first. */
    spare: Step[];
    /** How many items the steps deliver. */
    count: number;
}

const MOST_ITEMS_IN_A_SCENE = 10;

export function singleStep(beat: Beat): Step {
    return { key: beat.id, beat, numbers: [], items: [] };
}

function detailsAsItems({ facts }: Brief): Item[] {
    return factsOfKind('detail', facts).map(
        ({ text, said = text, label = text, shape, object }) => ({
            said,
            shown: label,
            shape,
            object,
        }),
    );
}

/** A how-to's steps, and whatever the user wrote out, are grouped. Only unnamed tips are trimmed. */
function countToDeliver(brief: Brief, asked: number, room: number): number {
    if (brief.items.length > 0) return brief.items.length;
    const wanted = brief.count ?? asked;
    const canGroup = brief.traits.includes('steps') && wanted <= room * MOST_ITEMS_IN_A_SCENE;
    return canGroup ? wanted : Math.min(wanted, room);
}

function repeatedSteps(beat: Beat, brief: Brief, lengthSec: LengthSec): Step[] {
    if (!beat.each) return [];
    const { reserve, ask, ofDetails } = beat.each;
    const lengthIndex = LENGTHS.indexOf(lengthSec);
    const room = SCENE_COUNTS[lengthSec] - (reserve[lengthIndex] ?? 0);
    const asked = ask[lengthIndex] ?? 0;
    const items = ofDetails ? detailsAsItems(brief) : brief.items;
    const count = ofDetails ? Math.max(items.length, asked) : countToDeliver(brief, asked, room);
    const scenes = Math.min(count, room);
    return Array.from({ length: scenes }, (_, scene) => {
        const from = Math.ceil((scene * count) / scenes);
        const to = Math.ceil(((scene + 1) * count) / scenes);
        return {
            key: `${beat.id}#${scene + 1}`,
            beat,
            numbers: Array.from({ length: to - from }, (__, offset) => from + offset + 1),
            items: items.slice(from, to),
        };
    });
}

/** Cuts a storyline to the scenes that a length has, keeping its beats in their order. */
export function outline(
    storyline: Storyline,
    brief: Brief,
    lengthSec: LengthSec,
    scope: Scope,
): Outline {
    const beats = storyline.beats.filter((beat) => holds(beat.when, scope));
    const repeatedBeat = beats.find((beat) => beat.each);
    const repeated = repeatedBeat ? repeatedSteps(repeatedBeat, brief, lengthSec) : [];
    const singles = bestFirst(
        beats.filter((beat) => !beat.each),
        (beat) => -beat.priority,
    ).map(singleStep);
    const room = SCENE_COUNTS[lengthSec] - repeated.length;
    return {
        steps: bestFirst(
            [...repeated, ...singles.slice(0, room)],
            (step) => -beats.indexOf(step.beat),
        ),
        spare: singles.slice(room),
        count: repeated.flatMap((step) => step.numbers).length,
    };
}
