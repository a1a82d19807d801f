import type { Hook, Scene, Script } from '@/domain/script';
import { toSingleLine } from '@/domain/text';

import { comesAcross } from '../overlap';
import { valueOf, withFlags, withPhrases, withValues, type Scope } from '../wording/scope';
import { asOneSentence } from './clauses';
import { generalBeat, type Draft } from './draft';
import { nicheOfItem } from './niches';
import { singleStep, type Step } from './outline';

/** A step at its position in the script, with the slots and flags that it has there. */
export interface ScopedStep extends Step {
    scope: Scope;
}

const QUOTED = /["“「«„]([^"“”「」«»„]+)["”」»“]/;

/** The slots and flags of the items that a scene of a repeated beat delivers. */
function withItems({ beat, numbers, items }: Step, { pack, count }: Draft, parent: Scope): Scope {
    const [from, to] = [numbers[0], numbers.at(-1)];
    if (from === undefined) return parent;
    const { joiners, ordinals } = pack.common;
    const grouped = numbers.length > 1;
    const only = grouped ? undefined : items[0];
    // Several details sound right only as whole sentences, or as the run that was typed.
    const asTyped =
        beat.each?.ofDetails && grouped && items.some(({ said, shown }) => said === shown);
    const shown = items.map((item) => item.shown).join(joiners.list);
    const flagged = withFlags(parent, {
        [`item:${only?.shape}`]: only?.shape !== undefined,
        first: from === 1,
        last: to === count,
        grouped,
    });
    const scope = withValues(flagged, {
        n: grouped ? `${from}–${to}` : String(from),
        nth: grouped ? undefined : ordinals[from - 1],
        item: asTyped
            ? shown
            : asOneSentence(
                  items.map((item) => item.said),
                  joiners,
              ),
        'item.object': only?.object,
        'item.you': shown,
    });
    const niche = nicheOfItem(only?.said, scope, pack);
    if (!niche) return scope;
    return withValues(withPhrases(scope, [['', niche.phrases]]), { 'item.location': niche.place });
}

function scopeStep(
    step: Step,
    position: number,
    total: number,
    draft: Draft,
    parent: Scope,
): ScopedStep {
    const scope = withFlags(parent, {
        opens: position === 0,
        ends: position === total - 1,
        [`scene:${position + 1}`]: true,
    });
    return { ...step, scope: withItems(step, draft, scope) };
}

/** The first scene follows on from a hook that has `told` the title, or `asked` a question. */
function afterHook({ line }: Hook, { scope }: Draft): Scope {
    return withFlags(scope, {
        told: comesAcross(valueOf('title', scope) ?? '', line),
        asked: /[?？]$/.test(line),
    });
}

export function scopeSteps(steps: readonly Step[], hook: Hook, draft: Draft): ScopedStep[] {
    const scope = afterHook(hook, draft);
    return steps.map((step, position) => scopeStep(step, position, steps.length, draft, scope));
}

export function stepOf(scene: Scene, draft: Draft): Step | undefined {
    return [...draft.steps, ...draft.spare].find((step) => step.key === scene.beat);
}

/** A scene that the user or an AI wrote speaks for itself: its own words become the action. */
function withOwnWords({ heading, summary }: Scene, draft: Draft): Scope {
    const scene = toSingleLine(summary) || toSingleLine(heading);
    return withValues(draft.scope, {
        scene,
        heading: toSingleLine(heading),
        quote: QUOTED.exec(scene)?.[1],
    });
}

/** For scenes as they stand, in whatever order and by whoever they were written. */
export function scopeScenes(
    { hook, scenes }: Pick<Script, 'hook' | 'scenes'>,
    draft: Draft,
): (ScopedStep & { scene: Scene })[] {
    const scope = afterHook(hook, draft);
    return scenes.map((scene, position) => {
        const known = stepOf(scene, draft);
        const step = known ?? singleStep(generalBeat(draft, position));
        const parent = known ? scope : withOwnWords(scene, draft);
        return { ...scopeStep(step, position, scenes.length, draft, parent), scene };
    });
}
