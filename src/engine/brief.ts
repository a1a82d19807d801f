import type { TemplateId } from '@/domain/options';

/** What a reader finds in an idea. docs/content-reference.md describes every flag and slot. */

export const FORMS = [
    'thing',
    'service',
    'statement',
    'event',
    'plot',
    'situation',
    'whatif',
    'question',
    'howto',
    'list',
    'comparison',
    'review',
    'experiment',
    'change',
    'routine',
    'notice',
    'unknown',
] as const;

export const MEANINGS = [
    'judges',
    'hides',
    'finds',
    'loses',
    'steals',
    'helps',
    'ignores',
    'demands',
    'ruins',
    'fails',
    'struggles',
    'craves',
    'waits',
    'avoids',
    'pretends',
    'forgets',
    'fears',
    'oversleeps',
    'overspends',
    'overthinks',
    'promises',
    'argues',
    'messages',
    'haunts',
    'meets',
    'starts',
    'quits',
    'learns',
    'makes',
    'cleans',
    'fixes',
    'tries',
    'buys',
    'eats',
    'travels',
    'celebrates',
    'loves',
    'explains',
] as const;

/** Kinds that one person can pick up and bring to the camera. */
export const HANDHELD_KINDS = [
    'bread',
    'cake',
    'dish',
    'snack',
    'produce',
    'drink',
    'cosmetic',
    'scent',
    'clothing',
    'shoes',
    'accessory',
    'bag',
    'gadget',
    'tool',
    'kitchenware',
    'decor',
    'plant',
    'paper',
    'toy',
    'pet-gear',
    'goods',
] as const;
export const FIXED_KINDS = [
    'appliance',
    'furniture',
    'fixture',
    'vehicle',
    'room',
    'body',
] as const;
export const PHYSICAL_KINDS = [...HANDHELD_KINDS, ...FIXED_KINDS] as const;
export const VENUE_KINDS = ['eatery', 'cafe', 'shop', 'salon', 'stay', 'outing'] as const;
export const OBJECT_KINDS = [
    ...PHYSICAL_KINDS,
    ...VENUE_KINDS,
    'software',
    'service',
    'class',
    'skill',
    'person',
    'pet',
    'abstract',
    'unknown',
] as const;

export const TRAITS = [
    'owner',
    'me',
    'you',
    'past',
    'future',
    'habit',
    'secret',
    'against',
    'denies',
    'yesno',
    'personal',
    'reach',
    'elapsed',
    'into:sewn',
    'into:space',
    'into:garden',
    'into:built',
    'praise',
    'sensitive',
    'why',
    'advice',
    'new',
    'priced',
    'plural',
    'steps',
    'story',
    'casts',
    'cast:pet',
    'cast:child',
    'cast:family',
    'cast:partner',
    'cast:friend',
    'cast:work',
    'cast:stranger',
    'cast:unseen',
    'cast:object',
    'list:tips',
    'list:mistakes',
    'list:reasons',
    'list:picks',
    'list:types',
    'notice:hiring',
    'notice:event',
    'notice:sale',
    'notice:closure',
    'notice:appeal',
    'notice:thanks',
    'list:phrases',
    'list:warnings',
    'list:places',
    'list:never',
    'lesson',
    'framed',
    'frame:worth',
    'frame:debate',
    'frame:works',
    'frame:cause',
    'frame:consequence',
    'frame:history',
    'frame:signs',
    'frame:younger',
    'frame:miss',
    'frame:overcame',
    'frame:mistake',
    'frame:defence',
    'frame:cost',
    'frame:reply',
    'frame:tribute',
    'frame:identity',
    'frame:personality',
    'frame:urge',
    'frame:method',
    'frame:lived',
    'frame:untold',
    'frame:tricks',
    'frame:fact',
    'frame:insider',
    'frame:measure',
    'frame:tour',
] as const;

export const BRIEF_SLOTS = [
    'title',
    'gist',
    'stat',
    'object',
    'object.you',
    'premise',
    'sentence',
    'aim',
    'aim.you',
    'aim.my',
    'showpiece',
    'product',
    'aid',
    'proviso',
    'limit',
    'state',
    'outset',
    'milestone',
    'spark',
    'feat',
    'benefit',
    'angle',
    'angle.object',
    'order',
    'occasion',
    'feature',
    'sum',
    'objects',
    'claim',
    'question',
    'question.short',
    'topic',
    'topic.you',
    'thing',
    'thing.the',
    'thing.this',
    'thing.a',
    'thing.short',
    'thing.noun',
    'thing.you',
    'task',
    'task.ing',
    'task.you',
    'cast',
    'cast.you',
    'deed',
    'deed.ing',
    'deed.you',
    'setup',
    'turn',
    'turn.you',
    'twist',
    'twist.you',
    'ending',
    'a',
    'a.you',
    'b',
    'b.you',
    'goal',
    'span',
    'role',
    'role.a',
    'audience',
    'condition',
    'venue',
    'location',
    'list',
    'unit',
    'units',
] as const;

export const SHAPES = ['command', 'sentence', 'activity'] as const;

/** A `subtitle` is shown, and never spoken. */
export const FACT_KINDS = ['detail', 'price', 'terms', 'drawback', 'subtitle'] as const;

export type Form = (typeof FORMS)[number];
export type Meaning = (typeof MEANINGS)[number];
export type ObjectKind = (typeof OBJECT_KINDS)[number];
export type Trait = (typeof TRAITS)[number];
export type BriefSlot = (typeof BRIEF_SLOTS)[number];
export type FactKind = (typeof FACT_KINDS)[number];
export type BriefSlots = Partial<Record<BriefSlot, string>>;

export function isAmong(kinds: readonly ObjectKind[], kind: ObjectKind | undefined): boolean {
    return kind !== undefined && kinds.includes(kind);
}

/** What decides how some of the user's words can be said and filmed. */
export interface Build {
    /** Absent for a fragment. */
    shape?: (typeof SHAPES)[number];
    /** Something in them to point the camera at: "the showers". */
    object?: string;
}

/** In the user's words, with its qualifier, and able to be said on its own. */
export interface Fact extends Build {
    kind: FactKind;
    text: string;
    /** A fragment made into a sentence that contains it: "it has pockets". */
    said?: string;
    /** How it is written on screen, when `text` cannot stand alone: "it folds flat". */
    label?: string;
}

export function factsOfKind(kind: FactKind, facts: readonly Fact[]): Fact[] {
    return facts.filter((fact) => fact.kind === kind);
}

/** A step, point or happening that the idea itself lists. */
export interface Item extends Build {
    said: string;
    /** The same words as a direction to the creator: "my" becomes "your". */
    shown: string;
}

/** An object that the idea names and a shot could use. */
export interface OwnProp {
    name: string;
    /** The word by which an action mentions it. */
    word: string;
}

export interface Brief {
    form: Form;
    meaning: Meaning | null;
    traits: Trait[];
    /** A slot that the reader is unsure of is left out. */
    slots: BriefSlots & { title: string };
    /** The word or two, as they stand in `title`, that the video is about. */
    subject: string;
    /** The kind of `thing`. */
    kind: ObjectKind;
    /** Null when the topic is unsure. */
    kit: string | null;
    facts: Fact[];
    items: Item[];
    /** How many items the idea promises, whether or not it lists them. */
    count: number | null;
    props: OwnProp[];
    /** Phrases to make hashtags of, the subject's first. */
    keywords: string[];
}

/** Takes an idea that `tidyIdea` has cleaned, which is never empty. The template settles doubts. */
export type Reader = (text: string, template?: TemplateId | null) => Brief;
