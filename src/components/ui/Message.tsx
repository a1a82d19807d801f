import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { Text } from './Text';

const TONES = {
    error: { icon: 'alert-circle-outline', color: 'danger', role: 'alert' },
    warning: { icon: 'warning-outline', color: 'caution', role: 'status' },
    success: { icon: 'checkmark-circle-outline', color: 'ink', role: 'status' },
    info: { icon: 'information-circle-outline', color: 'muted', role: undefined },
} as const;

interface MessageProps {
    tone: keyof typeof TONES;
    children: string;
}

/** A line about the field or card beside it. */
export function Message({ tone, children }: MessageProps): ReactNode {
    const { tw } = useTheme();
    const { icon, color, role } = TONES[tone];
    return (
        <View style={tw`flex-row items-center gap-1.5`}>
            <Icon name={icon} size={17} color={color} />
            <Text
                role={role}
                aria-live={role && 'polite'}
                style={tw(`flex-1 text-note text-${color}`)}>
                {children}
            </Text>
        </View>
    );
}
