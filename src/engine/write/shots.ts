import type { Blank, Script, Shot } from '@/domain/script';

import { penFor, type Draft, type Version } from '../plan/draft';
import { usable } from '../wording/scope';
import { addOnScreenText } from './onScreen';
import { writePicture } from './pictures';
import { speakScenes, voiceFor, type StagedScene } from './speech';

/** The hook says how the type is filmed. A reminder every few scenes keeps the actions readable. */
const STAGED_EVERY = 2;

/** Shots for the scenes as they stand, and the blanks that their lines ask for. */
export function writeShots(
    settings: readonly StagedScene[],
    script: Pick<Script, 'hook' | 'blanks'>,
    draft: Draft,
    version: Version,
): { shots: Shot[]; blanks: Blank[] } {
    const pen = penFor(draft, 'pictures', version);
    const spoken = speakScenes(settings, draft, voiceFor(draft, version, script));
    const shots: Shot[] = [];
    const blanks: Blank[] = [];
    for (const [position, setting] of settings.entries()) {
        const staged = position % STAGED_EVERY === 1;
        spoken[position]?.forEach((line, at) => {
            const own = line.wording.picture;
            const options = own && usable(own, line.scope).length > 0 ? own : line.moment.pictures;
            const order = {
                options,
                place: setting.beat.place,
                leads: staged && at === 0,
                line: line.text,
            };
            const picture = writePicture(order, line.scope, draft, pen);
            pen.said += `${picture.action.toLowerCase()}\n`;
            shots.push({
                id: `shot-${shots.length + 1}`,
                sceneId: setting.scene.id,
                ...picture,
                line: line.text,
            });
            blanks.push(...line.blanks);
        });
    }
    const byScene = new Map(settings.map((setting) => [setting.scene.id, setting]));
    return { shots: addOnScreenText(shots, script.hook, byScene, draft, pen), blanks };
}
