import type { ReactNode } from 'react';

import { Message } from '@/components/ui/Message';
import { inSceneOrder, moveShot } from '@/domain/editing';
import { withSpans } from '@/domain/pacing';
import { shotsOfScene, type Shot } from '@/domain/script';
import { useItems, type ItemActions } from '@/hooks/useItems';
import { useTranslation } from '@/hooks/useTranslation';

import type { EditorProps } from './EditorFrame';
import { placeAt } from './ItemControls';
import { SceneShots } from './SceneShots';
import { SectionFrame } from './SectionFrame';

export function ShotsEditor({ projectId, script }: EditorProps): ReactNode {
    const { t } = useTranslation();
    const { items, setItems, actions, add, addedId } = useItems(script.shots);
    const { scenes } = script;
    const shots = inSceneOrder(items, scenes);
    const shotActions: ItemActions<Shot> = {
        ...actions,
        move: (id, step) =>
            setItems((current) => moveShot(inSceneOrder(current, scenes), scenes, id, step)),
    };

    return (
        <SectionFrame projectId={projectId} script={script} kind="shots" draft={{ shots }}>
            {scenes.length === 0 && <Message tone="info">{t('errors.no-scenes')}</Message>}
            {withSpans(scenes).map((scene, position) => (
                <SceneShots
                    key={scene.id}
                    script={script}
                    scene={scene}
                    shots={shotsOfScene(shots, scene.id)}
                    firstShotNumber={shots.findIndex((shot) => shot.sceneId === scene.id) + 1}
                    addedId={addedId}
                    actions={shotActions}
                    add={add}
                    {...placeAt(position, scenes.length)}
                />
            ))}
        </SectionFrame>
    );
}
