import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BannerProps {
    icon: IconName;
    message: string;
    action?: { label: string; onPress: () => void };
}

/** Something that needs the user, with the one tap that deals with it. */
export function Banner({ icon, message, action }: BannerProps): ReactNode {
    const { tw } = useTheme();
    return (
        <View style={tw`min-h-11 flex-row items-center gap-2 rounded-xl bg-caution-wash px-3`}>
            <Icon name={icon} size={18} color="caution" />
            <Text role="status" aria-live="polite" style={tw`flex-1 py-2 text-note text-caution`}>
                {message}
            </Text>
            {action && (
                <Touchable
                    onPress={action.onPress}
                    style={tw`pull-end min-h-11 max-w-1/2 justify-center rounded-xl px-2.5`}>
                    <Text style={tw`bold text-note text-caution`}>{action.label}</Text>
                </Touchable>
            )}
        </View>
    );
}
