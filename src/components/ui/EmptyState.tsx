import type { ReactNode } from 'react';
import { ActivityIndicator, ScrollView, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
    icon: IconName | 'spinner';
    title: string;
    hint: string;
    /** The ways forward. */
    children?: ReactNode;
}

export function EmptyState({ icon, title, hint, children }: EmptyStateProps): ReactNode {
    const { tw, colors } = useTheme();
    return (
        <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={tw`grow items-center justify-center gap-2 px-8 pb-16 pt-6`}>
            <View
                aria-hidden
                style={tw`mb-3 h-20 w-20 items-center justify-center rounded-full bg-surface`}>
                {icon === 'spinner' ? (
                    <ActivityIndicator size="large" color={colors.accent} />
                ) : (
                    <Icon name={icon} size={36} />
                )}
            </View>
            <Text
                role="heading"
                aria-level={2}
                aria-live="polite"
                style={tw`bold text-center text-heading`}>
                {title}
            </Text>
            <Text style={tw`max-w-80 text-center text-muted`}>{hint}</Text>
            <View style={tw`mt-4 min-w-56 max-w-full gap-2`}>{children}</View>
        </ScrollView>
    );
}
