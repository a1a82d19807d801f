import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import type { ColorToken } from '@/constants/palette';
import { useTheme } from '@/hooks/useTheme';

import { useDirection } from './DirectionView';

export type IconName = keyof typeof Ionicons.glyphMap;

const MIRRORED: Partial<Record<IconName, IconName>> = {
    'chevron-back': 'chevron-forward',
    'chevron-forward': 'chevron-back',
};

interface IconProps {
    name: IconName;
    size?: number;
    color?: ColorToken;
}

export function Icon({ name, size = 22, color = 'ink' }: IconProps): ReactNode {
    const { colors } = useTheme();
    const mirrored = useDirection() === 'rtl' ? MIRRORED[name] : undefined;
    return <Ionicons aria-hidden name={mirrored ?? name} size={size} color={colors[color]} />;
}
