import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { MAX_SCENE_SECONDS, MIN_SCENE_SECONDS } from '@/domain/pacing';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';

interface SecondsStepperProps {
    /** The last value that could be read. */
    seconds: number;
    typed: string;
    invalid: boolean;
    onChange: (typed: string) => void;
}

export function SecondsStepper({
    seconds,
    typed,
    invalid,
    onChange,
}: SecondsStepperProps): ReactNode {
    const { tw, colors } = useTheme();
    const { t } = useTranslation();
    return (
        <View
            style={tw(
                `flex-row items-center rounded-xl border bg-page border-${invalid ? 'danger' : 'transparent'}`,
            )}>
            <IconButton
                repeatable
                icon="remove"
                label={t('editor.shorter')}
                disabled={seconds <= MIN_SCENE_SECONDS}
                onPress={() => onChange(String(seconds - 1))}
            />
            <TextInput
                aria-label={t('editor.seconds')}
                aria-invalid={invalid}
                inputMode="numeric"
                selectTextOnFocus
                maxFontSizeMultiplier={1.2}
                selectionColor={colors.accent}
                value={typed}
                onChangeText={onChange}
                style={tw`bold h-11 w-9 p-0 text-center text-field text-ink`}
            />
            <Text aria-hidden maxFontSizeMultiplier={1.2} style={tw`text-muted`}>
                {t('editor.secondsUnit')}
            </Text>
            <IconButton
                repeatable
                icon="add"
                label={t('editor.longer')}
                disabled={seconds >= MAX_SCENE_SECONDS}
                onPress={() => onChange(String(seconds + 1))}
            />
        </View>
    );
}
