import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { TabBar } from '@/components/shell/TabBar';
import { TabScreen } from '@/components/shell/TabScreen';
import { useTranslation } from '@/hooks/useTranslation';
import { usePreloadedPack } from '@/hooks/useWarmEngine';

export default function TabRoutes(): ReactNode {
    usePreloadedPack(useTranslation().language);
    return (
        <Tabs
            tabBar={(props) => <TabBar {...props} />}
            screenLayout={({ children }) => <TabScreen>{children}</TabScreen>}
            screenOptions={{ headerShown: false }}>
            <Tabs.Screen name="index" />
            <Tabs.Screen name="new" />
            <Tabs.Screen name="settings" />
        </Tabs>
    );
}
