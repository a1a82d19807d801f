import { useEffect, useRef, useState, type ReactNode } from 'react';

import { Timeline } from '@/components/pacing/Timeline';
import { TotalWarning } from '@/components/pacing/TotalWarning';
import { Button } from '@/components/ui/Button';
import { emptyScene, handShotsOver, neighbourOf } from '@/domain/editing';
import { fitToLength } from '@/domain/fit';
import { parseSeconds, withSpans } from '@/domain/pacing';
import { shotsOfScene, type Scene } from '@/domain/script';
import { useItems } from '@/hooks/useItems';
import { useTranslation } from '@/hooks/useTranslation';
import { ask } from '@/stores/prompts';

import type { EditorProps } from './EditorFrame';
import { placeAt } from './ItemControls';
import { SceneFields, type SceneDraft } from './SceneFields';
import { SectionFrame } from './SectionFrame';

const toDraft = (scene: Scene): SceneDraft => ({ ...scene, typedSeconds: String(scene.seconds) });
const toScene = ({ typedSeconds, ...scene }: SceneDraft): Scene => scene;

export function ScenesEditor({ projectId, script }: EditorProps): ReactNode {
    const { t } = useTranslation();
    const { items, setItems, actions, add, addedId } = useItems(script.scenes.map(toDraft));
    const [shots, setShots] = useState(script.shots);
    const { blanks, request } = script;
    const scenes = items.map(toScene);
    const spans = withSpans(scenes);

    // Deleting reads the scenes from here, so that typing does not hand every row a new function.
    const latest = useRef(items);
    useEffect(() => {
        latest.current = items;
    }, [items]);

    async function remove(id: string): Promise<void> {
        const current = latest.current;
        const count = shotsOfScene(shots, id).length;
        if (count === 0) return actions.remove(id);
        const neighbour = neighbourOf(current, id);
        const number = current.findIndex((scene) => scene === neighbour) + 1;
        const keepShots = await ask({
            title: t('editor.deleteSceneTitle'),
            message: t('editor.deleteSceneMessage', { count }),
            choices: [
                ...(neighbour
                    ? [{ value: true, label: t('editor.handShotsOver', { number }) }]
                    : []),
                { value: false, label: t('editor.deleteShotsToo'), destructive: true },
            ],
        });
        if (keepShots === undefined) return;
        if (keepShots) setShots(handShotsOver(shots, current, id));
        actions.remove(id);
    }
    const rowActions = { ...actions, remove };

    return (
        <SectionFrame
            projectId={projectId}
            script={script}
            kind="scenes"
            draft={shots === script.shots ? { scenes } : { scenes, shots }}
            unreadable={items.some((scene) => parseSeconds(scene.typedSeconds) !== scene.seconds)}
            pinned={
                <>
                    <Timeline scenes={scenes} />
                    <TotalWarning
                        holdPlace
                        scenes={scenes}
                        length={request.lengthSec}
                        onFit={() =>
                            setItems(fitToLength(scenes, { shots, blanks, request }).map(toDraft))
                        }
                    />
                </>
            }>
            {items.map((scene, position) => (
                <SceneFields
                    key={scene.id}
                    scene={scene}
                    start={spans[position]?.start ?? 0}
                    shots={shots}
                    blanks={blanks}
                    request={request}
                    autoFocus={scene.id === addedId}
                    actions={rowActions}
                    {...placeAt(position, items.length)}
                />
            ))}
            <Button
                icon="add"
                label={t('editor.addScene')}
                onPress={() => add((id) => toDraft(emptyScene(id)))}
            />
        </SectionFrame>
    );
}
