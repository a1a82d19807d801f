import type { Hook, Scene } from '@/domain/script';

import { mentionsSubject } from '../overlap';
import { penFor, type Draft, type Version } from '../plan/draft';
import type { Setting } from '../plan/settings';
import { phrase } from '../wording/render';
import { withValues } from '../wording/scope';

export type SceneText = Pick<Scene, 'heading' | 'summary' | 'beat'>;

export function writeSceneTexts(
    settings: readonly Setting[],
    hook: Hook,
    draft: Draft,
    version: Version,
): SceneText[] {
    const pen = penFor(draft, 'scenes', version);
    const scenes = settings.map(({ key, beat, scope }): SceneText => {
        const heading = phrase(beat.headings, scope, pen) ?? '';
        const summary = phrase(beat.summaries, scope, pen) ?? '';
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
