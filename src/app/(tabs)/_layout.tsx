import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { TabBar } from '@/components/shell/TabBar';
import { useTranslation } from '@/hooks/useTranslation';
import { useWarmEngine } from '@/hooks/useWarmEngine';

export default function TabRoutes(): ReactNode {
    useWarmEngine(useTranslation().language);
    return (
        <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
            <Tabs.Screen name="index" />
            <Tabs.Screen name="new" />
            <Tabs.Screen name="settings" />
        </Tabs>
    );
}
