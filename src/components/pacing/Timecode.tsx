import type { ReactNode } from 'react';

import { Text, type TextProps } from '@/components/ui/Text';
import { formatSpan, type Span } from '@/domain/pacing';
import { useTheme } from '@/hooks/useTheme';

export function Timecode({ span, style }: { span: Span; style?: TextProps['style'] }): ReactNode {
    const { tw } = useTheme();
    return <Text style={[tw`ltr text-note text-muted`, style]}>{formatSpan(span)}</Text>;
}
