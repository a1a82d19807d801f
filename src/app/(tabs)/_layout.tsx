import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { TabBar } from '@/components/shell/TabBar';

export default function TabRoutes(): ReactNode {
    return (
        <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
            <Tabs.Screen name="index" />
            <Tabs.Screen name="new" />
            <Tabs.Screen name="settings" />
        </Tabs>
    );
}
