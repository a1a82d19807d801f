import type { Hook, Scene } from '@/domain/script';

import { mentionsSubject } from '../overlap';
import { penFor, type Draft, type Version } from '../plan/draft';
import type { ScopedStep } from '../plan/scopedSteps';
import { markSaid, type Pen } from '../wording/pen';
import { bestText, rankedTexts } from '../wording/render';
import { withValues } from '../wording/scope';
import { withSentence } from './notes';

type SceneText = Pick<Scene, 'heading' | 'summary' | 'beat'>;

function summaryNaming(subject: string, { beat, scope }: ScopedStep, pen: Pen): string | undefined {
    return rankedTexts(beat.summaries, scope, pen).find(
        (text) => mentionsSubject(text, subject) && !pen.replaces.includes(text),
    );
}

/** Makes up for a subject that no scene names, and for a hook that the storyline did not write. */
function withNotes(scenes: readonly SceneText[], hook: Hook, draft: Draft, pen: Pen): SceneText[] {
    const { brief, scope, storyline } = draft;
    const namesSubject = scenes.some(({ heading, summary }) =>
        mentionsSubject(`${heading} ${summary}`, brief.subject),
    );
    const about = namesSubject ? undefined : bestText('{aboutNote}', scope, pen);
    const payoff =
        hook.promise === storyline.id
            ? undefined
            : bestText('{payoffNote}', withValues(scope, { text: hook.line.trim() }), pen);
    return scenes.map((scene, at) => {
        let { summary } = scene;
        if (at === 0) summary = withSentence(summary, about, draft);
        if (at === scenes.length - 1) summary = withSentence(summary, payoff, draft);
        return { ...scene, summary };
    });
}

export function writeSceneTexts(
    steps: readonly ScopedStep[],
    hook: Hook,
    draft: Draft,
    version: Version,
): SceneText[] {
    const pen = penFor(draft, 'scenes', version);
    const scenes = steps.map((step, position): SceneText => {
        const { key, beat, scope } = step;
        const heading = bestText(beat.headings, scope, pen) ?? '';
        // The outline should open by saying what it is about.
        const opening = position === 0 ? summaryNaming(draft.brief.subject, step, pen) : undefined;
        const summary = opening ?? bestText(beat.summaries, scope, pen) ?? '';
        markSaid(summary, pen);
        return { heading, summary, beat: key };
    });
    return withNotes(scenes, hook, draft, pen);
}
