import type { Brief } from '../brief';
import { headWord, wordsOf } from '../overlap';
import type { NicheRow, NicheTable, Pack, Phrases } from '../pack';
import { remembered } from '../remembered';
import { holds, type Scope } from '../wording/scope';

/** What the pack knows about the idea's own narrow subject. */
export interface Niche {
    kit: string;
    place: string;
    tags: string[];
    phrases: Phrases;
}

/** Words that lead to a row when an idea has them all, in any order. */
interface Trigger {
    words: string[];
    row: NicheRow;
}

const triggersByFirstWord = remembered((table: NicheTable): Map<string, Trigger[]> => {
    const index = new Map<string, Trigger[]>();
    for (const row of table.rows) {
        for (const trigger of row[0].split(', ')) {
            const words = trigger.split(' ');
            const [first = ''] = words;
            index.set(first, [...(index.get(first) ?? []), { words, row }]);
        }
    }
    return index;
});

const SHORTEST_TELLING_WORD = 4;
const rowStems = new WeakMap<NicheRow, Set<string>>();

/** How much of the title a row is about, by the words in all its cells. */
function coverOf(row: NicheRow, title: string, pack: Pack): number {
    const known = rowStems.get(row) ?? new Set(pack.stemsOf(row.join(' ')));
    rowStems.set(row, known);
    const isKnown = (word: string): boolean => pack.stemsOf(word).some((stem) => known.has(stem));
    const telling = wordsOf(title).filter(
        (word) => word.length >= SHORTEST_TELLING_WORD || !/^\w/.test(word),
    );
    return telling.length === 0 ? 1 : telling.filter(isKnown).length / telling.length;
}

/** The row with the most words in the idea. One of them must be in what the table is `about`. */
function bestRow(
    table: NicheTable,
    brief: Brief,
    anywhere: ReadonlySet<string>,
    pack: Pack,
): NicheRow | undefined {
    const about = table.about.map((slot) => brief.slots[slot]).find(Boolean) ?? '';
    const central = new Set(pack.stemsOf(about));
    // One word in passing, as in "the week after Easter", is not what an idea is about.
    const { thing, role, cast, task } = brief.slots;
    const names = pack.stemsOf([brief.subject, thing, role, cast, task].join(' '));
    const named = new Set(names.filter((stem) => central.has(stem)));
    const subject = new Set(
        [brief.subject, brief.slots.cast ?? brief.slots.thing ?? ''].flatMap((noun) =>
            pack.stemsOf(headWord(noun)),
        ),
    );
    const weight = (word: string): number =>
        1 + Number(central.has(word)) / 4 + Number(subject.has(word)) / 4 + word.length / 100;

    let best: { row: NicheRow; score: number } | undefined;
    for (const stem of anywhere) {
        for (const { words, row } of triggersByFirstWord(table).get(stem) ?? []) {
            const near = words.length > 1 || isAboutTwist(table) ? central : named;
            if (!words.every((word) => anywhere.has(word)) || !words.some((word) => near.has(word)))
                continue;
            const cover = coverOf(row, brief.slots.title, pack);
            const score = words.reduce((total, word) => total + weight(word), cover);
            if (cover >= (table.cover ?? 0) && score > (best?.score ?? 0)) best = { row, score };
        }
    }
    return best?.row;
}

function cellsOf(table: NicheTable, row: NicheRow | undefined): Phrases {
    const cells = row?.slice(4) ?? [];
    return Object.fromEntries(
        table.fields.flatMap((field, at) => (cells[at] ? [[field, cells[at]]] : [])),
    );
}

function isAboutTwist({ about }: NicheTable): boolean {
    return about.includes('twist');
}

/** From the first table that applies to the idea and has a row for it. The twist is not looked at. */
export function findNiche(brief: Brief, scope: Scope, pack: Pack): Niche | undefined {
    const { title, premise, role } = brief.slots;
    const anywhere = new Set(
        pack.stemsOf([title, premise, role, ...brief.facts.map(({ text }) => text)].join(' ')),
    );
    for (const table of pack.niches) {
        const applies = !isAboutTwist(table) && holds(table.when, scope);
        const row = applies ? bestRow(table, brief, anywhere, pack) : undefined;
        if (!row) continue;
        const [, kit, place, tags] = row;
        return { kit, place, tags: tags.split(' '), phrases: cellsOf(table, row) };
    }
    return undefined;
}

/** How to plant and pay off the idea's own kind of twist. */
export function findReveal(brief: Brief, pack: Pack): Phrases | undefined {
    const { twist } = brief.slots;
    const table = pack.niches.find(isAboutTwist);
    if (!twist || !table) return undefined;
    return cellsOf(table, bestRow(table, brief, new Set(pack.stemsOf(twist)), pack));
}
