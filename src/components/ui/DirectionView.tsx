import { createContext, use, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import type { Direction } from '@/domain/languages';
import { layoutProps } from '@/lib/typesetting';

const DirectionContext = createContext<Direction>('ltr');

export function useDirection(): Direction {
    return use(DirectionContext);
}

/** Lays out everything inside it in one direction, which can change without a restart. */
export function DirectionView({
    direction,
    style,
    ...props
}: ViewProps & { direction: Direction }): ReactNode {
    const layout = layoutProps(direction);
    return (
        <DirectionContext value={direction}>
            <View {...props} {...layout} style={[layout.style, style]} />
        </DirectionContext>
    );
}
