import type { ReactNode } from 'react';

import type { ColorToken } from '@/constants/palette';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
    icon: IconName;
    label: string;
    color?: ColorToken;
}

export function IconButton({ icon, label, color, style, ...props }: IconButtonProps): ReactNode {
    const { tw } = useTheme();
    return (
        <Touchable
            aria-label={label}
            style={[tw`h-11 w-11 items-center justify-center rounded-full`, style]}
            {...props}>
            <Icon name={icon} color={color} />
        </Touchable>
    );
}
