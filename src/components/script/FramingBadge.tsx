import type { ReactNode } from 'react';

import { Text } from '@/components/ui/Text';
import type { Framing } from '@/domain/script';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';

export function FramingBadge({ framing }: { framing: Framing }): ReactNode {
    const { tw } = useTheme();
    const { t } = useTranslation();
    return (
        <Text
            style={tw`medium overflow-hidden rounded-xl border border-line bg-page px-2 py-0.5 text-tiny text-muted`}>
            {t(`framings.${framing}`)}
        </Text>
    );
}
