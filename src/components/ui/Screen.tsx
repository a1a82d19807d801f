import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/hooks/useTheme';

/** Keeps its content in the centred column, clear of the status bar and a notch. */
export function Screen({ children }: { children?: ReactNode }): ReactNode {
    const { tw } = useTheme();
    const { top, left, right } = useSafeAreaInsets();
    return (
        <View
            role="main"
            style={[
                tw`flex-1 bg-page`,
                { paddingTop: top, paddingHorizontal: Math.max(left, right) },
            ]}>
            <View style={tw`column flex-1`}>{children}</View>
        </View>
    );
}

/** The height of the home bar, for the foot of a screen that has no tab bar. */
export function HomeBarSpace(): ReactNode {
    return <View style={{ height: useSafeAreaInsets().bottom }} />;
}
