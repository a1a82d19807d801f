import type { Style, Template, TemplateId, VideoType } from '@/domain/options';

import type { BriefSlot, ObjectKind, Reader } from './brief';

/** Text with conditions, slots, props and blanks. docs/content-reference.md gives the syntax. */
export type Wording = string;

/** Named lists of wordings, which other wordings use as slots. */
export type Phrases = Record<string, Wording | Wording[]>;

/** A blank's question and the seconds that its answer may take, by the text in its brackets. */
export type BlankTable = Record<string, [question: Wording, seconds: number]>;

/** A blank this long asks for the user's own words. A shorter one asks for a figure. */
export const OPEN_ANSWER_SECONDS = 2;

export type HookWording = [line: Wording, overlay: Wording, picture: Wording];

/** One thing that happens in a beat. Any of its lines goes with any of its pictures. */
export interface Moment {
    /** 1 is always filmed. 2, then 3, are added while the scene has time. */
    rank: 1 | 2 | 3;
    when?: string;
    pictures: Wording[];
    lines: Wording[];
}

/** One number for each of the four lengths. */
type ByLength = [number, number, number, number];

/** How a beat repeats for each item. */
export interface Repetition {
    /** The scenes that go to other beats. */
    reserve: ByLength;
    /** How many items stand in for none. */
    ask: ByLength;
    /** The idea's details are the items, and blanks make them up to `ask`. */
    ofDetails?: boolean;
}

export interface Beat {
    id: string;
    /** One of its template's `beatPattern` roles. */
    role: string;
    /** The lowest numbers make the shortest cut. */
    priority: number;
    when?: string;
    place?: Wording;
    each?: Repetition;
    headings: Wording[];
    summaries: Wording[];
    moments: Moment[];
}

export interface Storyline {
    id: string;
    /** Its own template first, then any that borrow it. */
    templates: TemplateId[];
    when?: string;
    /** From 0, which takes any idea, to 4, which must win wherever it applies. */
    fit: number;
    /** Conditions that each make it likelier. */
    likes?: string;
    /** Fiction may invent its plot, and has no blanks. */
    fiction?: boolean;
    /** One entry of each set is chosen for the whole script. An entry's `when` limits it. */
    sets?: Record<string, Phrases[]>;
    phrases: Phrases;
    blanks?: BlankTable;
    hooks: HookWording[];
    /** Where the hook is filmed. Like a beat's `place`, it defaults to `{place1}`. */
    hookPlace?: Wording;
    beats: Beat[];
    checklist: Wording[];
    tags: Wording[];
}

export interface Kit {
    id: string;
    /** Everyday words and phrases that lead here. */
    words: string[];
    places: string[];
    props: string[];
    /** In the order in which they would happen. `place` is an index into `places`. */
    actions: { do: Wording; base: string; past: string; place: number }[];
    /** Small, bigger, biggest. */
    mishaps: { do: Wording; say: string }[];
    /** What a visitor can film without taking part. */
    sights: string[];
    checklist: Wording[];
    tags: Wording[];
}

/** `triggers` is a comma-separated list. An empty cell leaves its field to the kit or the kind. */
export type NicheRow = [
    triggers: string,
    kit: string,
    place: string,
    tags: string,
    ...cells: Wording[],
];

/** A table about one of these is matched against that part's words alone. */
export const IDEA_PARTS = ['premise', 'twist', 'item'] as const;
type IdeaPart = (typeof IDEA_PARTS)[number];

/** What can be filmed for narrow subjects of one sort: a row for each job, say, or each product. */
export interface NicheTable {
    id: string;
    when: string;
    /** The first of these slots that the idea has must hold one of a trigger's words. */
    about: BriefSlot[] | IdeaPart;
    /** The share of the title's longer words that a row must have. A whole story needs most. */
    cover?: number;
    /** Its row stands beside the idea's own niche, and does not compete to be it. */
    adds?: boolean;
    /** The slots that a row's cells fill. */
    fields: string[];
    rows: NicheRow[];
}

/** What every storyline of a language draws on. */
export interface Common {
    /**
     * What stands between two sentences, between two items of a list, and before a last clause.
     * `sharedLeads` are said once for a run of clauses that open with them.
     */
    joiners: { sentence: string; list: string; lastClause?: string; sharedLeads?: string[] };
    ordinals: string[];
    phrases: Phrases;
    blanks: BlankTable;
    /** By the ids in a template's `hookPatterns`. */
    hooks: Record<string, HookWording[]>;
    /** For scenes with no known beat, by the ids in a template's `shotPatterns`. */
    beats: Beat[];
    /** How each type films an `{action}`, with the speaker's face in it and without. */
    staging: Record<VideoType, { face: Wording[]; away: Wording[] }>;
    /** How to say the hook. */
    delivery: Record<Style, Wording[]>;
    captions: Wording[];
    /** By the ids in a template's `propHints`. */
    gear: Record<string, string>;
    /** One item comes from each group that has one to give. */
    checklist: Record<string, Wording[]>;
    tags: Wording[];
}

export interface PackContent {
    common: Common;
    storylines: Storyline[];
    /** One of them has the id `general`. */
    kits: Kit[];
    /** What can be done with each kind of object. `unknown` fills in for whatever a kind lacks. */
    kinds: Partial<Record<ObjectKind, Phrases>>;
    niches: NicheTable[];
}

export interface Pack extends PackContent {
    templates: Record<TemplateId, Template>;
    read: Reader;
    /** The words of a text in the form that niche triggers have them. */
    stemsOf: (text: string) => string[];
}
