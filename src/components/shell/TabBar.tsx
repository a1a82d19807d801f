import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { HomeBarSpace } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';

const TABS = [
    { route: 'index', label: 'projects.title', icon: 'albums' },
    { route: 'new', label: 'newScript.tab', icon: 'add-circle' },
    { route: 'settings', label: 'settings.title', icon: 'settings' },
] as const;

export function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
    const { tw } = useTheme();
    const { t } = useTranslation();
    return (
        <View role="navigation" style={tw`border-t border-line bg-page`}>
            <View role="tablist" style={tw`column flex-row`}>
                {TABS.map(({ route, label, icon }) => {
                    const selected = state.routes[state.index]?.name === route;
                    return (
                        <Touchable
                            key={route}
                            role="tab"
                            aria-selected={selected}
                            onPress={() => navigation.navigate(route)}
                            style={tw`min-h-14 flex-1 items-center justify-center gap-0.5 py-1.5`}>
                            <Icon
                                name={selected ? icon : `${icon}-outline`}
                                size={24}
                                color={selected ? 'ink' : 'muted'}
                            />
                            <Text
                                numberOfLines={1}
                                maxFontSizeMultiplier={1.3}
                                style={selected ? tw`bold text-tiny` : tw`text-tiny text-muted`}>
                                {t(label)}
                            </Text>
                        </Touchable>
                    );
                })}
            </View>
            <HomeBarSpace />
        </View>
    );
}
