import isEqual from 'fast-deep-equal';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { SpeechMeter } from '@/components/pacing/SpeechMeter';
import { Timecode } from '@/components/pacing/Timecode';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { emptyShot } from '@/domain/editing';
import { sceneFit } from '@/domain/fit';
import type { Span } from '@/domain/pacing';
import type { Scene, Script, Shot } from '@/domain/script';
import type { ItemActions } from '@/hooks/useItems';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';

import type { ItemPlace } from './ItemControls';
import { ShotFields } from './ShotFields';

interface SceneShotsProps extends ItemPlace {
    script: Script;
    scene: Scene & Span;
    shots: Shot[];
    firstShotNumber: number;
    addedId: string | null;
    actions: ItemActions<Shot>;
    add: (create: (id: string) => Shot) => void;
}

/** One scene in the Shots editor. Its props are compared by value, so other scenes' keystrokes pass it by. */
export const SceneShots = memo(function SceneShots({
    script,
    scene,
    shots,
    firstShotNumber,
    addedId,
    actions,
    add,
    number,
    isFirst,
    isLast,
}: SceneShotsProps): ReactNode {
    const { tw } = useTheme();
    const { t } = useTranslation();
    const { language } = script.request;
    return (
        <View role="group" aria-label={t('script.scene', { number })} style={tw`gap-2 pb-4`}>
            <View style={tw`gap-0.5`}>
                <View style={tw`flex-row gap-3`}>
                    <Text
                        role="heading"
                        aria-level={2}
                        language={language}
                        style={tw`bold flex-1`}>{`${number}. ${scene.heading}`}</Text>
                    <Text style={tw`bold`}>{t('units.seconds', { seconds: scene.seconds })}</Text>
                </View>
                <SpeechMeter fit={sceneFit(scene, { ...script, shots })}>
                    <Timecode span={scene} />
                </SpeechMeter>
            </View>
            {shots.map((shot, position) => (
                <ShotFields
                    key={shot.id}
                    shot={shot}
                    scenes={script.scenes}
                    language={language}
                    autoFocus={shot.id === addedId}
                    actions={actions}
                    number={firstShotNumber + position}
                    isFirst={isFirst && position === 0}
                    isLast={isLast && position === shots.length - 1}
                />
            ))}
            <Button
                icon="add"
                label={t('editor.addShot')}
                onPress={() => add((id) => emptyShot(id, scene.id))}
            />
        </View>
    );
}, isEqual);
