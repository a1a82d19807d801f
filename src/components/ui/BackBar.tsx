import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';

import { IconButton } from './IconButton';

interface BackBarProps {
    onBack: () => void;
    /** Actions, at the far end. */
    children?: ReactNode;
}

export function BackBar({ onBack, children }: BackBarProps): ReactNode {
    const { tw } = useTheme();
    const { t } = useTranslation();
    return (
        <View style={tw`flex-row px-4 pt-2`}>
            <IconButton
                icon="chevron-back"
                label={t('actions.back')}
                onPress={onBack}
                style={tw`pull-start`}
            />
            <View style={tw`flex-1 flex-row justify-end gap-2`}>{children}</View>
        </View>
    );
}
