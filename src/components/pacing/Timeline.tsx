import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { HOOK_SECONDS, totalSeconds } from '@/domain/pacing';
import { HOOK_ID, type Scene } from '@/domain/script';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';

/** A segment with less of the bar than this has room for its number only. */
const SHARE_FOR_UNIT = 0.13;

interface TimelineProps {
    scenes: readonly Pick<Scene, 'id' | 'seconds'>[];
    /** Receives a scene's id, or HOOK_ID. */
    onSelect?: (id: string) => void;
}

export function Timeline({ scenes, onSelect }: TimelineProps): ReactNode {
    const { tw } = useTheme();
    const { t } = useTranslation();
    const total = totalSeconds(scenes);
    const withUnits = scenes.every(({ seconds }) => seconds / total >= SHARE_FOR_UNIT);

    return (
        <ScrollView
            horizontal
            role="group"
            aria-label={t('pacing.timeline')}
            showsHorizontalScrollIndicator={false}
            alwaysBounceHorizontal={false}
            style={tw`shrink-0 grow-0`}
            contentContainerStyle={tw`grow gap-0.75`}>
            {[{ id: HOOK_ID, seconds: HOOK_SECONDS }, ...scenes].map(({ id, seconds }, number) => {
                const isHook = number === 0;
                const length = t('units.seconds', { seconds });
                const label = t('document.labelled', {
                    label: isHook ? t('sections.hook') : t('script.scene', { number }),
                    value: length,
                });
                const style = [tw`h-11 min-w-6.5 basis-0 justify-center`, { flexGrow: seconds }];
                const bar = (
                    <View
                        style={tw(`h-8 justify-center rounded-md bg-${isHook ? 'accent' : 'ink'}`)}>
                        <Text
                            numberOfLines={1}
                            maxFontSizeMultiplier={1.2}
                            style={tw(
                                `bold text-center text-tiny text-${isHook ? 'on-fill' : 'page'}`,
                            )}>
                            {withUnits && !isHook ? length : seconds}
                        </Text>
                    </View>
                );
                return onSelect ? (
                    <Touchable
                        key={id}
                        aria-label={label}
                        onPress={() => onSelect(id)}
                        style={style}>
                        {bar}
                    </Touchable>
                ) : (
                    <View key={id} accessible role="img" aria-label={label} style={style}>
                        {bar}
                    </View>
                );
            })}
        </ScrollView>
    );
}
