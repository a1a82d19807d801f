import type { ReactNode } from 'react';

import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';

import { Text } from './Text';

export function ScreenTitle({ children }: { children: string }): ReactNode {
    const { tw } = useTheme();
    return (
        <Text role="heading" style={tw`bold text-title px-4 pb-3 pt-4`}>
            {children}
        </Text>
    );
}

export function GroupLabel({
    children,
    spaced,
}: {
    children: string;
    spaced?: boolean;
}): ReactNode {
    const { tw } = useTheme();
    const { language } = useTranslation();
    return (
        <Text
            role="heading"
            aria-level={2}
            style={[tw`bold px-4 pb-1.5 pt-3 text-tiny text-muted`, spaced && tw`pt-5`]}>
            {children.toLocaleUpperCase(language)}
        </Text>
    );
}
