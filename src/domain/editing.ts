import {
    FIELD_LIMIT,
    shotsOfScene,
    type Hook,
    type ListItem,
    type Scene,
    type Sections,
    type Shot,
    type Take,
} from './script';
import { exceedsCharacters, looksEmpty, toSingleLine } from './text';

const NEW_SCENE_SECONDS = 3;

export type Step = -1 | 1;

export function emptyScene(id: string): Scene {
    return { id, heading: '', summary: '', seconds: NEW_SCENE_SECONDS, beat: null };
}

const EMPTY_TAKE: Take = { framing: 'medium', action: '', line: '', props: [], place: null };
export const EMPTY_HOOK: Hook = { ...EMPTY_TAKE, overlay: '', promise: null };

export function emptyShot(id: string, sceneId: string): Shot {
    return { ...EMPTY_TAKE, id, sceneId };
}

export function patchItem<T extends { id: string }>(
    items: readonly T[],
    id: string,
    patch: Partial<T>,
): T[] {
    return items.map((item) => (item.id === id ? { ...item, ...patch } : item));
}

export function removeItem<T extends { id: string }>(items: readonly T[], id: string): T[] {
    return items.filter((item) => item.id !== id);
}

export function moveItem<T extends { id: string }>(
    items: readonly T[],
    id: string,
    step: Step,
): T[] {
    const position = items.findIndex((item) => item.id === id);
    const [moved, displaced] = [items[position], items[position + step]];
    if (!moved || !displaced) return [...items];
    return items.map((item) => (item === moved ? displaced : item === displaced ? moved : item));
}

/** Shots in the order of their scenes. One whose scene is gone goes with it. */
export function inSceneOrder(shots: readonly Shot[], scenes: readonly Scene[]): Shot[] {
    return scenes.flatMap((scene) => shotsOfScene(shots, scene.id));
}

/** One place up or down. From the edge of its scene, a shot crosses into the next scene. */
export function moveShot(
    shots: readonly Shot[],
    scenes: readonly Scene[],
    id: string,
    step: Step,
): Shot[] {
    const position = shots.findIndex((shot) => shot.id === id);
    const sceneId = shots[position]?.sceneId;
    if (shots[position + step]?.sceneId === sceneId) return moveItem(shots, id, step);
    const next = scenes[scenes.findIndex((scene) => scene.id === sceneId) + step];
    return next ? patchItem(shots, id, { sceneId: next.id }) : [...shots];
}

/** The scene that can take over a deleted scene's shots: the one before it, else the one after. */
export function neighbourOf(scenes: readonly Scene[], id: string): Scene | undefined {
    const position = scenes.findIndex((scene) => scene.id === id);
    return scenes[position - 1] ?? scenes[position + 1];
}

export function handShotsOver(
    shots: readonly Shot[],
    scenes: readonly Scene[],
    fromId: string,
): Shot[] {
    const sceneId = neighbourOf(scenes, fromId)?.id ?? fromId;
    return inSceneOrder(shots, scenes).map((shot) =>
        shot.sceneId === fromId ? { ...shot, sceneId } : shot,
    );
}

/** Each retyped item on one line, without the rows that were left empty. */
export function tidyList<T extends ListItem>(items: readonly T[], before: readonly T[]): T[] {
    return items
        .filter((item) => !looksEmpty(item.text))
        .map((item) => (before.includes(item) ? item : { ...item, text: toSingleLine(item.text) }));
}

/** True when any text inside `content` is longer than a field takes. */
export function hasOverlongText(content: unknown): boolean {
    if (typeof content === 'string') return exceedsCharacters(content, FIELD_LIMIT);
    return typeof content === 'object' && Object.values(content ?? {}).some(hasOverlongText);
}

function withoutOldSetting<T extends Take>(take: T, before: Take | undefined): T {
    return take.action === before?.action ? take : { ...take, props: [], place: null };
}

/** What the engine noted about a text no longer holds once the user has rewritten that text. */
export function forgetRewritten(
    edited: Sections,
    before: Sections,
): Pick<Sections, 'hook' | 'scenes' | 'shots'> {
    const hook = withoutOldSetting(edited.hook, before.hook);
    return {
        hook: hook.line === before.hook.line ? hook : { ...hook, promise: null },
        scenes: edited.scenes.map((scene) => {
            const old = before.scenes.find(({ id }) => id === scene.id);
            return scene.summary === old?.summary ? scene : { ...scene, beat: null };
        }),
        shots: edited.shots.map((shot) =>
            withoutOldSetting(
                shot,
                before.shots.find(({ id }) => id === shot.id),
            ),
        ),
    };
}
