import type { ReactNode, Ref } from 'react';
import {
    Pressable,
    type PressableProps,
    type StyleProp,
    type View,
    type ViewStyle,
} from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { isSecondTap, pressedBySpace } from '@/lib/taps';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
    onPress: () => void;
    /** For controls that people tap in quick runs. On any other, a double tap counts once. */
    repeatable?: boolean;
    style?: StyleProp<ViewStyle>;
    ref?: Ref<View>;
}

export function Touchable({
    onPress,
    repeatable,
    role = 'button',
    disabled,
    style,
    ...props
}: TouchableProps): ReactNode {
    const { tw } = useTheme();
    return (
        <Pressable
            role={role}
            disabled={disabled}
            onPress={(event) => {
                if (repeatable || !isSecondTap(event)) onPress();
            }}
            style={({ pressed }) => [style, pressed && tw`opacity-60`, disabled && tw`opacity-40`]}
            {...(role !== 'button' && !disabled && pressedBySpace(onPress))}
            {...props}
        />
    );
}
