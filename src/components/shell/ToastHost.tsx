import { usePathname } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/hooks/useTheme';
import type { ToastContent } from '@/hooks/useToast';

const ABOVE_TAB_BAR = 68;
const ABOVE_GENERATE = 132;

function ToastBubble({ message, failed, action }: ToastContent): ReactNode {
    const { tw } = useTheme();
    return (
        <View style={tw`min-h-12 max-w-11/12 flex-row items-center gap-2 rounded-3xl bg-ink px-4`}>
            <Icon name={failed ? 'alert-circle' : 'checkmark-circle'} size={20} color="page" />
            <Text role="alert" style={tw`medium shrink py-3 text-page`}>
                {message}
            </Text>
            {action && (
                <Touchable
                    onPress={() => {
                        Toast.hide();
                        action.onPress();
                    }}
                    style={tw`pull-end min-h-11 justify-center px-3`}>
                    <Text style={tw`bold text-page underline`}>{action.label}</Text>
                </Touchable>
            )}
        </View>
    );
}

const CONFIG: ToastConfig = {
    success: ({ isVisible, props }) => isVisible && <ToastBubble {...props} />,
};

export function ToastHost(): ReactNode {
    const { bottom } = useSafeAreaInsets();
    const path = usePathname();
    // A toast, and above all its Undo, belongs to the screen that raised it.
    useEffect(() => Toast.hide(), [path]);
    const clearance = path === '/new' ? ABOVE_GENERATE : ABOVE_TAB_BAR;
    return <Toast config={CONFIG} position="bottom" bottomOffset={bottom + clearance} />;
}
