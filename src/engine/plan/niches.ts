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
            if (
                !words.every((word) => anywhere.has(word)) ||
                !words.some((word) => central.has(word))
            )
                continue;
            const cover = coverOf(row, brief.slots.title, pack);
            const score = words.reduce((total, word) => total + weight(word), cover);
            if (cover >= (table.cover ?? 0) && score > (best?.score ?? 0)) best = { row, score };
        }
    }
    return best?.row;
}

/** From the first table that applies to the idea and has a row for it. The twist is not looked at. */
export function findNiche(brief: Brief, scope: Scope, pack: Pack): Niche | undefined {
    const { title, premise, topic, role } = brief.slots;
    const anywhere = new Set(
        pack.stemsOf(
            [title, premise, topic, role, ...brief.facts.map(({ text }) => text)].join(' '),
        ),
    );
    for (const table of pack.niches) {
        const row = holds(table.when, scope) ? bestRow(table, brief, anywhere, pack) : undefined;
        if (!row) continue;
        const [, kit, place, tags, ...cells] = row;
        const filled = table.fields.flatMap((field, at) =>
            cells[at] ? [[field, cells[at]] as const] : [],
        );
        return { kit, place, tags: tags.split(' '), phrases: Object.fromEntries(filled) };
    }
    return undefined;
}
