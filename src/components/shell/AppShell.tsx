import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';
import { useProjectListRead } from '@/hooks/useProjects';
import { useSettingsQuery } from '@/hooks/useSettings';
import { FONTS } from '@/lib/fonts';
import { problemOf } from '@/services/problems';

import { Appearance } from './Appearance';
import { Failure } from './Failure';
import { PromptHost } from './PromptHost';
import { ToastHost } from './ToastHost';

/** Holds the splash screen until the fonts and the first projects are in, or have failed. */
export function AppShell({ children }: { children: ReactNode }): ReactNode {
    const [fontsLoaded, fontError] = useFonts(FONTS);
    const { data: settings, error, isFetched, refetch } = useSettingsQuery();
    const opened = settings !== undefined;
    const listed = useProjectListRead(opened);
    const ready = (fontsLoaded || fontError !== null) && (opened ? listed : isFetched);

    useEffect(() => {
        if (ready) hideSplashScreen();
    }, [ready]);

    // One element that a change of settings leaves alone, or a browser would redraw every view.
    const app = (
        <>
            {ready && opened && <PromptHost>{children}</PromptHost>}
            {ready && error && (
                <Screen>
                    <Failure problem={problemOf(error, 'database-unreadable')} onRetry={refetch} />
                </Screen>
            )}
            <ToastHost />
        </>
    );
    return <Appearance uiLanguage={settings?.uiLanguage ?? 'system'}>{app}</Appearance>;
}
