import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Timecode } from '@/components/pacing/Timecode';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { withSpans } from '@/domain/pacing';
import { shotsOfScene, type Script, type Shot } from '@/domain/script';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';

import { FramingBadge } from './FramingBadge';
import { ScriptText } from './ScriptText';

function ShotLine({ shot, number }: { shot: Shot; number: number }): ReactNode {
    const { tw } = useTheme();
    return (
        <View testID="shot" style={tw`flex-row gap-1.5`}>
            <Text style={tw`bold min-w-5`}>{number}</Text>
            <View style={tw`flex-1 gap-1`}>
                <View style={tw`flex-row flex-wrap items-center gap-x-1.5 gap-y-1`}>
                    <FramingBadge framing={shot.framing} />
                    <ScriptText style={tw`max-w-full text-note text-muted`}>
                        {shot.action}
                    </ScriptText>
                </View>
                <ScriptText spoken style={tw`bold`}>
                    {shot.line}
                </ScriptText>
            </View>
        </View>
    );
}

/** One card for each scene, holding its shots. */
export function ShotCards({ scenes, shots }: Pick<Script, 'scenes' | 'shots'>): ReactNode {
    const { tw } = useTheme();
    const { t } = useTranslation();
    return withSpans(scenes).map((scene, position) => {
        const own = shotsOfScene(shots, scene.id);
        return (
            <Card
                key={scene.id}
                role="group"
                aria-label={t('script.scene', { number: position + 1 })}
                style={tw`gap-3`}>
                <View style={tw`flex-row gap-3`}>
                    <ScriptText
                        style={tw`bold flex-1 text-note text-muted`}>{`${position + 1}. ${scene.heading}`}</ScriptText>
                    <Timecode span={scene} />
                </View>
                {own.map((shot) => (
                    <ShotLine key={shot.id} shot={shot} number={shots.indexOf(shot) + 1} />
                ))}
                {own.length === 0 && (
                    <Text style={tw`text-note text-muted`}>{t('script.noShots')}</Text>
                )}
            </Card>
        );
    });
}
