import type { Brief } from '../brief';
import { headWord, wordsOf } from '../overlap';
import type { NicheRow, NicheTable, Pack, Phrases } from '../pack';
import { remembered } from '../remembered';
import { holds, type PhraseTables, type Scope } from '../wording/scope';

/** What the pack knows about the idea's own narrow subject. */
export interface Niche {
    kit: string;
    place: string;
    tags: string[];
    phrases: Phrases;
}

/** Each is some words that lead to the row when an idea has them all, in any order. */
const triggersOf = remembered((row: NicheRow): string[][] =>
    row[0].split(', ').map((trigger) => trigger.split(' ')),
);

/** Most rows are never a candidate, so the index keeps only the first word of each trigger. */
const rowsByFirstWord = remembered(({ rows }: NicheTable): Map<string, NicheRow[]> => {
    const index = new Map<string, NicheRow[]>();
    for (const row of rows) {
        for (const first of new Set(row[0].replace(/(?<!,) [^,]*/g, '').split(', ')))
            index.set(first, index.get(first)?.concat([row]) ?? [row]);
    }
    return index;
});

const SHORTEST_TELLING_WORD = 4;
const rowStems = new WeakMap<NicheRow, Set<string>>();

/** An idea's words in the forms that triggers have them. */
interface IdeaStems {
    /** A trigger's words must all be among these. */
    anywhere: ReadonlySet<string>;
    /** What the table is about. One of a trigger's words must be here. */
    central: ReadonlySet<string>;
    /** A trigger of one word must be here too: "the week after Easter" is not about Easter. */
    named: ReadonlySet<string>;
    /** A phrase's last word says what it is: a "coffee table" is a table. */
    heads: ReadonlySet<string>;
    /** What is done says more than what it is done to. */
    verb?: string;
    /** For the title and for the twist, the forms of each of its longer words. */
    telling: string[][][];
}

/** The share of the title's words that a row has in any cell, or of the twist's if that is less. */
function coverOf(row: NicheRow, { telling }: IdeaStems, pack: Pack): number {
    if (telling.length === 0) return 1;
    const known = rowStems.get(row) ?? new Set(pack.stemsOf(row.join(' ')));
    rowStems.set(row, known);
    const isKnown = (forms: string[]): boolean => forms.some((form) => known.has(form));
    return Math.min(...telling.map((words) => words.filter(isKnown).length / words.length));
}

function tellingWords(text: string, pack: Pack): string[][] {
    return wordsOf(text)
        .filter((word) => word.length >= SHORTEST_TELLING_WORD || !/^\w/.test(word))
        .map((word) => pack.stemsOf(word))
        .filter((forms) => forms.length > 0);
}

/** Longer triggers win, then those with the idea's weightier words. */
function bestRow(table: NicheTable, idea: IdeaStems, pack: Pack): NicheRow | undefined {
    const { anywhere, central, named, heads, verb } = idea;
    const weight = (word: string): number =>
        1 +
        Number(word === verb) / 2 +
        Number(central.has(word)) / 4 +
        Number(heads.has(word)) / 4 +
        word.length / 100;
    const fires = (words: string[]): boolean =>
        words.every((word) => anywhere.has(word)) &&
        words.some((word) => central.has(word) && (words.length > 1 || named.has(word)));

    let best: { row: NicheRow; score: number } | undefined;
    for (const stem of anywhere) {
        for (const row of rowsByFirstWord(table).get(stem) ?? []) {
            for (const words of triggersOf(row)) {
                if (words[0] !== stem || !fires(words)) continue;
                const cover = coverOf(row, idea, pack);
                const score = words.reduce((total, word) => total + weight(word), cover);
                if (cover >= (table.cover ?? 0) && score > (best?.score ?? 0))
                    best = { row, score };
            }
        }
    }
    return best?.row;
}

function toNiche({ fields }: NicheTable, [, kit, place, tags, ...cells]: NicheRow): Niche {
    const filled = fields.flatMap((field, at) => (cells[at] ? [[field, cells[at]] as const] : []));
    return { kit, place, tags: tags.split(' '), phrases: Object.fromEntries(filled) };
}

function stemsIn(pack: Pack, ...texts: (string | undefined)[]): Set<string> {
    return new Set(pack.stemsOf(texts.join(' ')));
}

/** The twist is only among the telling words, since a row that it led to would give it away. */
function stemsOfIdea({ slots, subject, facts }: Brief, pack: Pack): Omit<IdeaStems, 'central'> {
    const { title, premise, thing, role, cast, task, twist } = slots;
    return {
        anywhere: stemsIn(pack, title, premise, role, ...facts.map(({ text }) => text)),
        named: stemsIn(pack, subject, thing, role, cast, task),
        heads: stemsIn(pack, headWord(subject), headWord(cast ?? thing ?? '')),
        verb: task?.split(' ')[0],
        telling: [title, twist ?? '']
            .map((text) => tellingWords(text, pack))
            .filter((words) => words.length > 0),
    };
}

/** The row that one part of the idea leads to. A row that tells a whole story must cover it. */
function nicheIn(table: NicheTable, text: string | undefined, pack: Pack): Niche | undefined {
    if (!text) return undefined;
    const all = stemsIn(pack, text);
    const telling = table.cover ? [tellingWords(text, pack)].filter(({ length }) => length) : [];
    const row = bestRow(
        table,
        { anywhere: all, central: all, named: all, heads: all, telling },
        pack,
    );
    return row && toNiche(table, row);
}

/** From the first table that applies to the idea and has a row for it. */
export function findNiche(brief: Brief, scope: Scope, pack: Pack): Niche | undefined {
    const { slots } = brief;
    let idea: Omit<IdeaStems, 'central'> | undefined;
    for (const table of pack.niches) {
        if (table.adds || table.about === 'item' || !holds(table.when, scope)) continue;
        if (typeof table.about === 'string') {
            const niche = nicheIn(table, slots[table.about], pack);
            if (niche) return niche;
            continue;
        }
        idea ??= stemsOfIdea(brief, pack);
        const central = stemsIn(pack, table.about.map((slot) => slots[slot]).find(Boolean));
        const row = bestRow(table, { ...idea, central }, pack);
        if (row) return toNiche(table, row);
    }
    return undefined;
}

/** What the pack knows besides: of the idea's angle ("the cheapest"), or of its kind of twist. */
export function addedPhrases({ slots }: Brief, scope: Scope, pack: Pack): PhraseTables {
    return pack.niches.flatMap((table): PhraseTables => {
        if (!table.adds || !holds(table.when, scope)) return [];
        const text =
            table.about === 'twist' ? slots.twist : `${slots.title} ${slots.premise ?? ''}`;
        return [['', nicheIn(table, text, pack)?.phrases]];
    });
}

/** What the pack knows about an item that the idea lists. */
export function nicheOfItem(text: string | undefined, scope: Scope, pack: Pack): Niche | undefined {
    const table = pack.niches.find(({ about, when }) => about === 'item' && holds(when, scope));
    return table && nicheIn(table, text, pack);
}
