import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import type { ColorToken } from '@/constants/palette';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const LOOKS = {
    accent: { fill: 'accent', text: 'on-fill' },
    danger: { fill: 'danger-fill', text: 'on-fill' },
    solid: { fill: 'ink', text: 'page' },
    soft: { fill: 'surface', text: 'ink' },
    bare: { fill: 'transparent', text: 'ink' },
} satisfies Record<string, { fill: ColorToken | 'transparent'; text: ColorToken }>;

interface ButtonProps extends TouchableProps {
    label: string;
    look?: keyof typeof LOOKS;
    icon?: IconName;
    /** A screen's main action. */
    large?: boolean;
    busy?: boolean;
}

export function Button({
    label,
    look = 'soft',
    icon,
    large,
    busy,
    style,
    ...props
}: ButtonProps): ReactNode {
    const { tw, colors } = useTheme();
    const { fill, text } = LOOKS[look];
    return (
        <Touchable
            aria-busy={busy}
            style={[
                tw(
                    `flex-row items-center justify-center gap-1.5 rounded-full px-4 py-2 bg-${fill}`,
                ),
                large ? tw`min-h-13 px-7` : tw`min-h-11 min-w-11`,
                style,
            ]}
            {...props}>
            {icon && <Icon name={icon} size={18} color={text} />}
            <Text
                style={[
                    tw(`shrink text-center text-${text}`),
                    large ? tw`bold text-field` : tw`medium`,
                    busy && tw`opacity-0`,
                ]}>
                {label}
            </Text>
            {busy && (
                <ActivityIndicator aria-hidden color={colors[text]} style={tw`absolute inset-0`} />
            )}
        </Touchable>
    );
}
