import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Message } from '@/components/ui/Message';
import { Text } from '@/components/ui/Text';
import type { SpeechFit } from '@/domain/fit';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';

interface SpeechMeterProps {
    fit: SpeechFit;
    /** Shares the meter's row, at its start. */
    children?: ReactNode;
}

/** How long the lines take to say against the time they have, and what to cut if they overrun. */
export function SpeechMeter({
    fit: { spoken, available, cut },
    children,
}: SpeechMeterProps): ReactNode {
    const { tw } = useTheme();
    const { t, formatNumber } = useTranslation();
    const color = cut ? 'caution' : 'muted';
    return (
        <>
            <View style={tw`flex-row flex-wrap items-center gap-x-2`}>
                <View style={tw`max-w-full grow`}>{children}</View>
                <Text style={tw(`max-w-full text-note text-${color}`)}>
                    {t('pacing.spoken', { seconds: formatNumber(spoken) })}
                </Text>
                <View style={tw`h-1 w-14 rounded-full bg-line`}>
                    <View
                        style={[
                            tw(`h-1 rounded-full bg-${color}`),
                            { width: `${Math.min(1, spoken / available) * 100}%` },
                        ]}
                    />
                </View>
            </View>
            {cut && (
                <Message tone="warning">
                    {t(`pacing.cut.${cut.unit}`, { count: cut.amount, seconds: available })}
                </Message>
            )}
        </>
    );
}
