import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';
import { prefetchProjectList } from '@/hooks/useProjects';
import { useSettingsQuery } from '@/hooks/useSettings';
import { FONTS } from '@/lib/fonts';
import { problemOf } from '@/services/problems';

import { Appearance } from './Appearance';
import { Failure } from './Failure';
import { PromptHost } from './PromptHost';
import { ToastHost } from './ToastHost';

/** Holds the splash screen until the fonts are in and the database has opened, or failed to. */
export function AppShell({ children }: { children: ReactNode }): ReactNode {
    const [fontsLoaded, fontError] = useFonts(FONTS);
    const { data: settings, error, isFetched, refetch } = useSettingsQuery();
    const ready = (fontsLoaded || fontError !== null) && isFetched;

    // The list is read while the fonts load and the navigators are drawn.
    useEffect(() => {
        if (settings) prefetchProjectList();
    }, [settings]);
    useEffect(() => {
        if (ready) hideSplashScreen();
    }, [ready]);

    return (
        <Appearance uiLanguage={settings?.uiLanguage ?? 'system'}>
            {ready && settings && <PromptHost>{children}</PromptHost>}
            {ready && error && (
                <Screen>
                    <Failure problem={problemOf(error, 'database-unreadable')} onRetry={refetch} />
                </Screen>
            )}
            <ToastHost />
        </Appearance>
    );
}
