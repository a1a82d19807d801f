import type { ScriptRequest } from './options';

export const SECTION_KINDS = [
    'hook',
    'scenes',
    'shots',
    'props',
    'locations',
    'checklist',
    'caption',
    'hashtags',
] as const;
export const FRAMINGS = [
    'wide',
    'medium',
    'close',
    'extreme-close',
    'over-shoulder',
    'pov',
    'top-down',
] as const;

export type SectionKind = (typeof SECTION_KINDS)[number];
/** What an engine is asked to write. A whole script is one request, so that its sections agree. */
export type RequestKind = SectionKind | 'script';
export type Framing = (typeof FRAMINGS)[number];

export const FIELD_LIMIT = 5000;
export const LIST_LIMIT = 100;
export const MAX_SHOTS_PER_SCENE = 3;

/** Stands for the hook among a location's scene ids. */
export const HOOK_ID = 'hook';

/** One set-up of the camera, which the hook and every shot have in common. */
export interface Take {
    framing: Framing;
    action: string;
    line: string;
    /** What the action uses, as the Props list names it. */
    props: string[];
    /** Where it is filmed, as the Locations list names it. Null when nobody has said. */
    place: string | null;
}

export interface Hook extends Take {
    overlay: string;
    /** What the scenes owe the viewer: a storyline's id, or null when any telling pays it off. */
    promise: string | null;
}

/** Its number is its position, so nothing goes stale on a reorder. */
export interface Scene {
    id: string;
    heading: string;
    summary: string;
    seconds: number;
    /** The storyline beat that it tells. Null when the user or an AI wrote it. */
    beat: string | null;
}

export interface Shot extends Take {
    id: string;
    sceneId: string;
}

export interface ListItem {
    id: string;
    text: string;
    /** Used by the checklist only. */
    done: boolean;
}

export interface LocationItem extends ListItem {
    sceneIds: string[];
}

/** Something that only the user knows. */
export interface Blank {
    token: string;
    question: string;
    /** How long the answer may take to say. */
    seconds: number;
    answer: string | null;
}

/** What the Instant engine chose, kept so that a regenerated section belongs with the rest. */
export interface StoredPlan {
    storyline: string;
    bindings: Record<string, number>;
}

export interface Sections {
    hook: Hook;
    scenes: Scene[];
    shots: Shot[];
    props: ListItem[];
    locations: LocationItem[];
    checklist: ListItem[];
    caption: string;
    hashtags: ListItem[];
}

export interface Script extends Sections {
    request: ScriptRequest;
    /** Null for a script that an AI wrote. */
    plan: StoredPlan | null;
    blanks: Blank[];
}

export function isEmptySection(kind: SectionKind, sections: Sections): boolean {
    return kind !== 'hook' && sections[kind].length === 0;
}

export function shotsOfScene(shots: readonly Shot[], sceneId: string): Shot[] {
    return shots.filter((shot) => shot.sceneId === sceneId);
}

interface LocationUse {
    inHook: boolean;
    sceneNumbers: number[];
}

export function locationUse(location: LocationItem, scenes: readonly Scene[]): LocationUse {
    return {
        inHook: location.sceneIds.includes(HOOK_ID),
        sceneNumbers: scenes.flatMap((scene, position) =>
            location.sceneIds.includes(scene.id) ? [position + 1] : [],
        ),
    };
}

export function toListItems(prefix: string, texts: readonly string[]): ListItem[] {
    return texts.map((text, position) => ({ id: `${prefix}-${position + 1}`, text, done: false }));
}

export function textsOf(items: readonly ListItem[]): string[] {
    return items.map((item) => item.text);
}

/** Items that come back after a regenerate keep their ticks. */
export function keepTicks(next: readonly ListItem[], previous: readonly ListItem[]): ListItem[] {
    const ticked = new Set(textsOf(previous.filter((item) => item.done)));
    return next.map((item) => ({ ...item, done: ticked.has(item.text) }));
}
