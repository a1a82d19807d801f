import type { Hook, Scene } from '@/domain/script';

import { mentionsSubject } from '../overlap';
import type { Wording } from '../pack';
import { penFor, type Draft, type Version } from '../plan/draft';
import type { Setting } from '../plan/settings';
import { ranked } from '../wording/rank';
import { phrase, render } from '../wording/render';
import { usable, withValues, type Scope } from '../wording/scope';

type SceneText = Pick<Scene, 'heading' | 'summary' | 'beat'>;

export function writeSceneTexts(
    settings: readonly Setting[],
    hook: Hook,
    draft: Draft,
    version: Version,
): SceneText[] {
    const pen = penFor(draft, 'scenes', version);
    // The outline should open by saying what it is about.
    const naming = (summaries: readonly Wording[], scope: Scope): string | undefined =>
        ranked(usable(summaries, scope), scope, pen)
            .map((wording) => render(wording, scope, pen).text)
            .find(
                (text) =>
                    mentionsSubject(text, draft.brief.subject) && !version.replaces.includes(text),
            );
    const scenes = settings.map(({ key, beat, scope }, position): SceneText => {
        const heading = phrase(beat.headings, scope, pen) ?? '';
        const summary =
            (position === 0 ? naming(beat.summaries, scope) : undefined) ??
            phrase(beat.summaries, scope, pen) ??
            '';
        pen.said += `${summary.toLowerCase()}\n`;
        return { heading, summary, beat: key };
    });
    const addTo = (scene: SceneText | undefined, note: string | undefined): void => {
        if (scene && note) scene.summary += draft.pack.common.joiners.sentence + note;
    };
    if (
        !scenes.some(({ heading, summary }) =>
            mentionsSubject(`${heading} ${summary}`, draft.brief.subject),
        )
    ) {
        addTo(scenes[0], phrase('{aboutNote}', draft.scope, pen));
    }
    if (hook.promise !== draft.storyline.id) {
        const scope = withValues(draft.scope, { text: hook.line.trim() });
        addTo(scenes.at(-1), phrase('{payoffNote}', scope, pen));
    }
    return scenes;
}
