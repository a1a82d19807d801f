import isEqual from 'fast-deep-equal';

import { fillBlanks } from './blanks';
import { forgetRewritten, inSceneOrder, patchItem } from './editing';
import type { Engine } from './options';
import type { SavedScript, SectionState } from './project';
import { DEPENDENTS, replaceSection } from './replaceSection';
import { SECTION_KINDS, type Script, type SectionKind, type Sections } from './script';

export function forEachSection<T>(value: (kind: SectionKind) => T): Record<SectionKind, T> {
    const entries = SECTION_KINDS.map((kind) => [kind, value(kind)]);
    return Object.fromEntries(entries) as Record<SectionKind, T>;
}

export function firstState(sourceEngine: Engine): SectionState {
    return { edited: false, sourceEngine, counter: 0, revision: 1, stale: false };
}

export function newlyWritten(script: Script, engine: Engine): SavedScript {
    return { script, states: forEachSection(() => firstState(engine)) };
}

type StateChanges = Partial<Record<SectionKind, Partial<SectionState>>>;

/** Every change ends here, which raises the revision of each section whose content differs. */
function revise(saved: SavedScript, script: Script, changes: StateChanges = {}): SavedScript {
    const states = forEachSection((kind) => ({
        ...saved.states[kind],
        ...changes[kind],
        revision: saved.states[kind].revision + Number(!isEqual(script[kind], saved.script[kind])),
    }));
    return { script, states };
}

/** `content` is the edited section. An edit of the scenes may bring the shots that it moved. */
export function withEdit(
    saved: SavedScript,
    kind: SectionKind,
    content: Partial<Sections>,
): SavedScript {
    const merged = { ...saved.script, ...content };
    const ordered = { ...merged, shots: inSceneOrder(merged.shots, merged.scenes) };
    if (isEqual(ordered, saved.script)) return saved;
    const script = { ...ordered, ...forgetRewritten(ordered, saved.script) };
    return revise(saved, script, { [kind]: { edited: true, stale: false } });
}

export function withTick(saved: SavedScript, itemId: string, done: boolean): SavedScript {
    const checklist = patchItem(saved.script.checklist, itemId, { done });
    return revise(saved, { ...saved.script, checklist });
}

export function withAnswers(saved: SavedScript, answers: Record<string, string>): SavedScript {
    return revise(saved, fillBlanks(saved.script, answers));
}

function hasOrphanedShot({ shots, scenes }: Script): boolean {
    return inSceneOrder(shots, scenes).length < shots.length;
}

function dependentStates(
    kind: SectionKind,
    stale: (dependent: SectionKind) => boolean,
): StateChanges {
    return Object.fromEntries(
        DEPENDENTS[kind].map((dependent) => [dependent, { stale: stale(dependent) }]),
    );
}

interface Rewrite {
    kind: SectionKind;
    engine: Engine;
    /** The section's revision when the engine was asked. */
    revision: number;
    written: Script;
}

/** Null when the script has moved on since the engine was asked. */
export function withRewrite(
    saved: SavedScript,
    { kind, engine, revision, written }: Rewrite,
): SavedScript | null {
    const state = saved.states[kind];
    const script = {
        ...replaceSection(saved.script, kind, written[kind], written.blanks),
        plan: written.plan,
    };
    if (state.revision !== revision || hasOrphanedShot(script)) return null;
    return revise(saved, script, {
        ...dependentStates(kind, () => true),
        [kind]: { edited: false, stale: false, sourceEngine: engine, counter: state.counter + 1 },
    });
}

/** What it takes to undo a regenerate. */
export interface Replaced {
    kind: SectionKind;
    before: SavedScript;
    /** The section's revision once it was regenerated. */
    revision: number;
}

/** Null when the script has moved on. The counter stays, so the next regenerate is new again. */
export function withUndo(
    saved: SavedScript,
    { kind, before, revision }: Replaced,
): SavedScript | null {
    const state = saved.states[kind];
    // The old list goes in first so that its own ticks are the ones kept.
    const restored = { ...saved.script, [kind]: before.script[kind], plan: before.script.plan };
    const script = replaceSection(restored, kind, before.script[kind], before.script.blanks);
    if (state.revision !== revision || hasOrphanedShot(script)) return null;
    return revise(saved, script, {
        ...dependentStates(kind, (dependent) => before.states[dependent].stale),
        [kind]: { ...before.states[kind], counter: state.counter },
    });
}

export function withoutTicks(saved: SavedScript): SavedScript {
    const checklist = saved.script.checklist.map((item) => ({ ...item, done: false }));
    return revise(saved, { ...saved.script, checklist });
}
