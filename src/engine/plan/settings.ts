import type { Hook, Scene, Script } from '@/domain/script';
import { toSingleLine } from '@/domain/text';

import { comesAcross } from '../overlap';
import { valueOf, withFlags, withPhrases, withValues, type Scope } from '../wording/scope';
import { generalBeat, type Draft } from './draft';
import { findPart } from './niches';
import { singleStep, type Step } from './outline';

/** A step at its place in the script, with the slots and flags that it has there. */
export interface Setting extends Step {
    scope: Scope;
}

const QUOTED = /["“「«„]([^"“”「」«»„]+)["”」»“]/;

function settingAt(
    step: Step,
    position: number,
    total: number,
    draft: Draft,
    parent: Scope,
): Setting {
    const { joiners, ordinals } = draft.pack.common;
    const from = step.numbers[0] ?? 0;
    const to = step.numbers.at(-1) ?? 0;
    const only = to === from ? step.items[0] : undefined;
    // Several details sound right only as the run that was typed.
    const asTyped = step.beat.each?.ofDetails && to > from;
    const flagged = withFlags(parent, {
        [`item:${only?.shape}`]: only?.shape !== undefined,
        opens: position === 0,
        ends: position === total - 1,
        first: from === 1,
        last: to > 0 && to === draft.count,
        grouped: to > from,
    });
    const values =
        from === 0
            ? {}
            : {
                  n: to > from ? `${from}–${to}` : String(from),
                  nth: to > from ? undefined : ordinals[from - 1],
                  item: step.items
                      .map((item) => (asTyped ? item.shown : item.said))
                      .join(joiners.list),
                  'item.object': only?.object,
                  'item.you': step.items.map((item) => item.shown).join(joiners.list),
              };
    const scope = withValues(flagged, values);
    const part = findPart('item', only?.said, scope, draft.pack);
    if (!part) return { ...step, scope };
    return {
        ...step,
        scope: withValues(withPhrases(scope, [['', part.phrases]]), {
            'item.location': part.place,
        }),
    };
}

/** The first scene follows on from a hook that has `told` the title, or `asked` a question. */
function afterHook({ line }: Hook, { scope }: Draft): Scope {
    return withFlags(scope, {
        told: comesAcross(valueOf('title', scope) ?? '', line),
        asked: /[?？]$/.test(line),
    });
}

export function settingsOf(steps: readonly Step[], hook: Hook, draft: Draft): Setting[] {
    const scope = afterHook(hook, draft);
    return steps.map((step, position) => settingAt(step, position, steps.length, draft, scope));
}

export function stepOf(scene: Scene, draft: Draft): Step | undefined {
    return [...draft.steps, ...draft.spare].find((step) => step.key === scene.beat);
}

/** A scene that the user or an AI wrote speaks for itself: its own words become the action. */
function ownWords({ heading, summary }: Scene, draft: Draft): Scope {
    const scene = toSingleLine(summary) || toSingleLine(heading);
    return withValues(draft.scope, {
        scene,
        heading: toSingleLine(heading),
        quote: QUOTED.exec(scene)?.[1],
    });
}

/** The settings of scenes as they stand, in whatever order and by whoever they were written. */
export function settingsOfScenes(
    { hook, scenes }: Pick<Script, 'hook' | 'scenes'>,
    draft: Draft,
): (Setting & { scene: Scene })[] {
    const scope = afterHook(hook, draft);
    return scenes.map((scene, position) => {
        const known = stepOf(scene, draft);
        const step = known ?? singleStep(generalBeat(draft, position));
        const parent = known ? scope : ownWords(scene, draft);
        return { ...settingAt(step, position, scenes.length, draft, parent), scene };
    });
}
