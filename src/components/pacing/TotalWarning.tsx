import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Message } from '@/components/ui/Message';
import { HOOK_SECONDS, MIN_SCENE_SECONDS, totalSeconds } from '@/domain/pacing';
import type { Scene } from '@/domain/script';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';

interface TotalWarningProps {
    scenes: readonly Scene[];
    length: number;
    onFit: () => void;
    /** Shows a right total too, so that a stepper below does not jump from under the thumb. */
    holdPlace?: boolean;
}

/** Warns while the hook and the scenes do not add up to the script's length. */
export function TotalWarning({ scenes, length, onFit, holdPlace }: TotalWarningProps): ReactNode {
    const { tw } = useTheme();
    const { t } = useTranslation();
    const total = totalSeconds(scenes);
    if (total === length) {
        return (
            holdPlace && (
                <View style={tw`min-h-11 justify-center rounded-xl bg-surface px-3`}>
                    <Message tone="success">{t('pacing.total', { total, length })}</Message>
                </View>
            )
        );
    }
    const canFit = scenes.length > 0 && scenes.length * MIN_SCENE_SECONDS <= length - HOOK_SECONDS;
    return (
        <Banner
            icon="warning-outline"
            message={t(total > length ? 'pacing.over' : 'pacing.under', {
                total,
                length,
                seconds: Math.abs(total - length),
            })}
            action={canFit ? { label: t('pacing.fit', { length }), onPress: onFit } : undefined}
        />
    );
}
