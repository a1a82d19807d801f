import type { Blank, Script, Shot } from '@/domain/script';

import type { Wording } from '../pack';
import { penFor, type Draft, type Version } from '../plan/draft';
import { markSaid, type Pen } from '../wording/pen';
import { bestText } from '../wording/render';
import { usable } from '../wording/scope';
import type { Line } from './candidates';
import { withNote } from './notes';
import { addOnScreenText } from './onScreen';
import { writePicture } from './pictures';
import { speakScenes, voiceFor, type TimedStep } from './speech';

/** The hook says how the type is filmed. A reminder every few scenes keeps the actions readable. */
const SCENES_PER_REMINDER = 2;

function picturesFor({ wording: { picture }, moment, scope }: Line): Wording | Wording[] {
    return picture && usable(picture, scope).length > 0 ? picture : moment.pictures;
}

/** A direction such as "end with the cat" is followed, and never spoken. */
function withEnding(shots: readonly Shot[], draft: Draft, pen: Pen): Shot[] {
    const note = bestText('{endingNote}', draft.scope, pen);
    return shots.map((shot, at) => (at === shots.length - 1 ? withNote(shot, note, draft) : shot));
}

/** Shots for the scenes as they stand, and the blanks that their lines ask for. */
export function writeShots(
    steps: readonly TimedStep[],
    script: Pick<Script, 'hook' | 'blanks'>,
    draft: Draft,
    version: Version,
): { shots: Shot[]; blanks: Blank[] } {
    const pen = penFor(draft, 'pictures', version);
    markSaid(script.hook.action, pen);
    const spoken = speakScenes(steps, draft, voiceFor(draft, version, script));
    const shots: Shot[] = [];
    for (const [position, { beat, scene }] of steps.entries()) {
        spoken[position]?.forEach((line, at) => {
            const wanted = {
                options: picturesFor(line),
                place: beat.place,
                line: line.text,
                explainsType: at === 0 && position % SCENES_PER_REMINDER === 1,
            };
            const picture = writePicture(wanted, line.scope, draft, pen);
            markSaid(picture.action, pen);
            shots.push({
                id: `shot-${shots.length + 1}`,
                sceneId: scene.id,
                ...picture,
                line: line.text,
            });
        });
    }
    const stepsByScene = new Map(steps.map((step) => [step.scene.id, step]));
    const withText = addOnScreenText(shots, script.hook, stepsByScene, draft, pen);
    return {
        shots: withEnding(withText, draft, pen),
        blanks: spoken.flat().flatMap((line) => line.blanks),
    };
}
