import { distinctBlanks } from '@/domain/blanks';
import type { ScriptRequest } from '@/domain/options';
import type { Script } from '@/domain/script';

import { deriveCaption } from './derive/caption';
import { deriveChecklist } from './derive/checklist';
import { deriveHashtags } from './derive/hashtags';
import { deriveLocations } from './derive/locations';
import { deriveProps } from './derive/props';
import type { Pack } from './pack';
import { FIRST_VERSION, makeDraft } from './plan/draft';
import { writeHook } from './write/hook';
import { writeScenes } from './write/scenes';
import { writeShots } from './write/shots';

/** The same request and pack always give the same script. */
export function generate(request: ScriptRequest, pack: Pack): Script {
    const draft = makeDraft(request, pack, null);
    const hook = writeHook(draft, FIRST_VERSION, []);
    const steps = writeScenes(
        { request, hook, scenes: [], shots: [], blanks: [] },
        draft,
        FIRST_VERSION,
    );
    const scenes = steps.map(({ scene }) => scene);
    const { shots, blanks } = writeShots(steps, { hook, blanks: [] }, draft, FIRST_VERSION);

    const hashtags = deriveHashtags(null, draft, FIRST_VERSION);
    const posted = deriveCaption(hashtags, draft, FIRST_VERSION);
    return {
        request,
        plan: draft.plan,
        hook,
        scenes,
        shots,
        props: deriveProps({ hook, scenes, shots, props: [] }, draft, FIRST_VERSION),
        locations: deriveLocations({ hook, scenes, shots }, draft, FIRST_VERSION),
        checklist: deriveChecklist({ hook, shots, blanks }, draft, FIRST_VERSION),
        caption: posted.caption,
        hashtags,
        blanks: distinctBlanks([...blanks, ...posted.blanks]),
    };
}
