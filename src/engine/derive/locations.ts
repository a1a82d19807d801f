import {
    HOOK_ID,
    LIST_LIMIT,
    shotsOfScene,
    toListItems,
    type LocationItem,
    type Script,
    type Take,
} from '@/domain/script';

import { penFor, type Draft, type Version } from '../plan/draft';
import { bestText } from '../wording/render';
import { readOwnWords } from './ownWords';

type Filmed = Pick<Script, 'hook' | 'scenes' | 'shots'>;

/** Each place that the shots use with its scenes. A regenerate adds and varies a spare place. */
export function deriveLocations(script: Filmed, draft: Draft, version: Version): LocationItem[] {
    const pen = penFor(draft, 'locations', version);
    const placeNamedIn = (words: string): string | undefined =>
        readOwnWords(words, draft.pack)?.slots.location;
    const scenesAt = new Map<string, Set<string>>();
    // A shot that names no place is filmed where the one before it was.
    let place = bestText('{place1}', draft.scope, pen) ?? '';
    const film = (take: Take | undefined, sceneId: string, scenePlace?: string): void => {
        place = scenePlace ?? take?.place ?? placeNamedIn(take?.action ?? '') ?? place;
        scenesAt.set(place, (scenesAt.get(place) ?? new Set<string>()).add(sceneId));
    };

    film(script.hook, HOOK_ID);
    for (const scene of script.scenes) {
        const named = scene.beat === null ? placeNamedIn(scene.summary) : undefined;
        const shots = shotsOfScene(script.shots, scene.id);
        for (const shot of shots.length > 0 ? shots : [undefined]) film(shot, scene.id, named);
    }
    const spare = version.counter > 0 ? bestText('{sparePlace}', draft.scope, pen) : undefined;
    const places = spare ? [...scenesAt.keys(), spare] : [...scenesAt.keys()];
    return toListItems('place', places.slice(-LIST_LIMIT)).map((item) => ({
        ...item,
        sceneIds: [...(scenesAt.get(item.text) ?? [])],
    }));
}
