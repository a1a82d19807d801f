import { QueryClientProvider } from '@tanstack/react-query';
import { Stack, type ErrorBoundaryProps } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { enableScreens } from 'react-native-screens';

import { Appearance } from '@/components/shell/Appearance';
import { AppShell } from '@/components/shell/AppShell';
import { Failure } from '@/components/shell/Failure';
import { queryClient } from '@/lib/queryClient';

void preventAutoHideAsync();
// In a browser this is off by default, which leaves hidden tabs within the keyboard's reach.
enableScreens();

export const unstable_settings = { anchor: '(tabs)' };

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
    return (
        <Appearance uiLanguage="system">
            <Failure problem="unexpected" onRetry={retry} />
        </Appearance>
    );
}

export default function RootLayout(): ReactNode {
    return (
        <GestureHandlerRootView>
            <KeyboardProvider>
                <QueryClientProvider client={queryClient}>
                    <AppShell>
                        <Stack screenOptions={{ headerShown: false }} />
                    </AppShell>
                </QueryClientProvider>
            </KeyboardProvider>
        </GestureHandlerRootView>
    );
}
