import type { Hook, Shot } from '@/domain/script';

import { comesAcross, mentions, mentionsSubject } from '../overlap';
import type { Draft } from '../plan/draft';
import type { Setting } from '../plan/settings';
import type { Pen } from '../wording/pen';
import { capitalised, phrase } from '../wording/render';
import { withValues } from '../wording/scope';
import { withNote } from './pictures';

/** An action quotes what it puts on screen. */
const IN_QUOTES = /["“「«].*["”」»]/;

/** What the lines left unsaid, each with the position of the shot that should show it. */
function unsaid(
    shots: readonly Shot[],
    hook: Hook,
    scenes: ReadonlyMap<string, Setting>,
    draft: Draft,
    title: string,
): [text: string, shot: number][] {
    const { slots, facts, items } = draft.brief;
    const written = shots.flatMap(({ action }) => action.match(IN_QUOTES) ?? []);
    let told = [hook.line, hook.overlay, ...shots.map((shot) => shot.line), ...written].join('\n');
    const placed: [string, number][] = [];
    const place = (text: string | undefined, shot: number): void => {
        if (text === undefined || mentions(told, text)) return;
        placed.push([text, shot]);
        told += `\n${text}`;
    };
    const last = shots.length - 1;
    const spread = (at: number, of: number): number => Math.round(((at + 1) * last) / (of + 1));

    const premise = draft.scope.flags.has('trimmed') ? title : (slots.premise ?? title);
    for (const headline of [premise, title])
        if (!mentions(told, headline) && !comesAcross(headline, told)) place(headline, 0);
    items.forEach((item, at) => {
        const own = shots.findIndex((shot) => scenes.get(shot.sceneId)?.items.includes(item));
        place(item.said, own >= 0 ? own : spread(at, items.length));
    });
    facts.forEach(({ kind, text, said = text }, at) => {
        if (!mentions(told, said)) place(text, kind === 'terms' ? last : spread(at, facts.length));
    });
    place(slots.turn, last);
    place(
        slots.twist,
        shots.findIndex((shot) => shot.sceneId === shots[last]?.sceneId),
    );
    return placed;
}

/** Nothing of the idea is lost: what there was no time to say is written on screen. */
export function addOnScreenText(
    shots: readonly Shot[],
    hook: Hook,
    scenes: ReadonlyMap<string, Setting>,
    draft: Draft,
    pen: Pen,
): Shot[] {
    const { brief, request } = draft;
    const title = phrase('{title}', draft.scope, pen) ?? '';
    const placed = unsaid(shots, hook, scenes, draft, title);
    const all = [
        ...shots.flatMap((shot) => [shot.action, shot.line]),
        ...placed.map(([text]) => text),
    ];
    if (!mentionsSubject(all.join('\n'), brief.subject)) placed.unshift([title, 0]);

    return shots.map((shot, position) => {
        const isLast = position === shots.length - 1;
        const texts = placed
            .filter(([, at]) => at === position)
            .map(([text]) => capitalised(text, request.language));
        if (texts.length === 0 && !isLast) return shot;
        const scope = withValues(draft.scope, { text: texts.join(' · ') });
        const shown = withNote(shot, phrase('{onScreenNote}', scope, pen), draft);
        return isLast ? withNote(shown, phrase('{endingNote}', scope, pen), draft) : shown;
    });
}
