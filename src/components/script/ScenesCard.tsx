import { useDeferredValue, type ReactNode } from 'react';
import { View } from 'react-native';

import { SpeechMeter } from '@/components/pacing/SpeechMeter';
import { Timecode } from '@/components/pacing/Timecode';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { sceneFit } from '@/domain/fit';
import { withSpans } from '@/domain/pacing';
import type { Script } from '@/domain/script';
import type { Anchor } from '@/hooks/useAnchors';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';

import { ScriptText } from './ScriptText';

/** As many as a phone shows under the hook. The others follow with the cards below. */
const FIRST_SCENES = 3;

interface ScenesCardProps extends Pick<Script, 'scenes' | 'shots' | 'blanks' | 'request'> {
    anchor: Anchor;
}

export function ScenesCard({ scenes, anchor, ...spoken }: ScenesCardProps): ReactNode {
    const { tw } = useTheme();
    const { t } = useTranslation();
    const drawn = useDeferredValue(Infinity, FIRST_SCENES);
    return (
        <Card role="list" style={tw`gap-0 py-0.5`}>
            {withSpans(scenes.slice(0, drawn)).map((scene, position) => (
                <View
                    key={scene.id}
                    ref={(view) => anchor(scene.id, view)}
                    role="listitem"
                    collapsable={false}
                    style={[tw`gap-1 py-3`, position > 0 && tw`border-t border-line`]}>
                    <View style={tw`flex-row gap-3`}>
                        <ScriptText
                            style={tw`bold flex-1`}>{`${position + 1}. ${scene.heading}`}</ScriptText>
                        <Text testID="seconds" style={tw`bold`}>
                            {t('units.seconds', { seconds: scene.seconds })}
                        </Text>
                    </View>
                    <ScriptText>{scene.summary}</ScriptText>
                    <SpeechMeter fit={sceneFit(scene, spoken)}>
                        <Timecode span={scene} />
                    </SpeechMeter>
                </View>
            ))}
        </Card>
    );
}
