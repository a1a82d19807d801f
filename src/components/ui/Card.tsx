import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

export function Card({ style, ...props }: ViewProps): ReactNode {
    const { tw } = useTheme();
    return <View style={[tw`gap-2 rounded-2xl bg-surface p-3.5`, style]} {...props} />;
}
