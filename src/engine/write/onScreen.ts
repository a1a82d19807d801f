import type { Hook, Shot } from '@/domain/script';
import { capitalised } from '@/domain/sentences';

import { comesAcross, mentions, mentionsSubject } from '../overlap';
import type { Draft } from '../plan/draft';
import type { ScopedStep } from '../plan/scopedSteps';
import type { Pen } from '../wording/pen';
import { bestText } from '../wording/render';
import { withValues } from '../wording/scope';
import { withNote } from './notes';

/** An action quotes what it puts on screen. */
const IN_QUOTES = /["“「«].*["”」»]/;

/** What the lines left unsaid, each with the position of the shot that should show it. */
function untoldTexts(
    shots: readonly Shot[],
    hook: Hook,
    stepsByScene: ReadonlyMap<string, ScopedStep>,
    draft: Draft,
    title: string,
): [text: string, shot: number][] {
    const { slots, facts, items } = draft.brief;
    const written = shots.flatMap(({ action }) => action.match(IN_QUOTES) ?? []);
    let told = [hook.line, hook.overlay, ...shots.map((shot) => shot.line), ...written].join('\n');
    const shown: [string, number][] = [];
    const show = (text: string | undefined, shot: number): void => {
        if (text === undefined || mentions(told, text)) return;
        shown.push([text, shot]);
        told += `\n${text}`;
    };
    const last = shots.length - 1;
    const spread = (at: number, of: number): number => Math.round(((at + 1) * last) / (of + 1));

    const isTrimmed = draft.scope.flags.has('trimmed');
    const premise = isTrimmed ? title : (slots.premise ?? title);
    for (const headline of [premise, title])
        if (!mentions(told, headline) && !comesAcross(headline, told)) show(headline, 0);
    // In "My progress. From 205 to 149", the figures are in neither the title nor the facts.
    for (const part of [slots.question, slots.a, slots.b]) {
        const isLost = part?.match(/\d+/g)?.some((figure) => !told.includes(figure));
        if (isLost && !isTrimmed) show(part, part === slots.b ? last : 0);
    }
    items.forEach((item, at) => {
        const own = shots.findIndex((shot) => stepsByScene.get(shot.sceneId)?.items.includes(item));
        show(item.said, own >= 0 ? own : spread(at, items.length));
    });
    facts.forEach(({ kind, text, said = text }, at) => {
        if (!mentions(told, said)) show(text, kind === 'terms' ? last : spread(at, facts.length));
    });
    show(slots.turn, last);
    show(
        slots.twist,
        shots.findIndex((shot) => shot.sceneId === shots[last]?.sceneId),
    );
    return shown;
}

/** Nothing of the idea is lost: what there was no time to say is written on screen. */
export function addOnScreenText(
    shots: readonly Shot[],
    hook: Hook,
    stepsByScene: ReadonlyMap<string, ScopedStep>,
    draft: Draft,
    pen: Pen,
): Shot[] {
    const { brief, request } = draft;
    const title = bestText('{title}', draft.scope, pen) ?? '';
    const shown = untoldTexts(shots, hook, stepsByScene, draft, title);
    const all = [
        ...shots.flatMap((shot) => [shot.action, shot.line]),
        ...shown.map(([text]) => text),
    ];
    if (!mentionsSubject(all.join('\n'), brief.subject)) shown.unshift([title, 0]);

    return shots.map((shot, position) => {
        const texts = shown
            .filter(([, at]) => at === position)
            .map(([text]) => capitalised(text, request.language));
        if (texts.length === 0) return shot;
        const scope = withValues(draft.scope, { text: texts.join(' · ') });
        return withNote(shot, bestText('{onScreenNote}', scope, pen), draft);
    });
}
