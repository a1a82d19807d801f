import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { CAPTION_LIMITS } from '@/domain/caption';
import type { ListItem } from '@/domain/script';
import { useTheme } from '@/hooks/useTheme';

import { CaptionWarning, HashtagCountWarning, type CaptionProps } from './PostWarnings';
import { ScriptText } from './ScriptText';

export function CaptionCard({ caption, platform }: CaptionProps): ReactNode {
    const { tw } = useTheme();
    return (
        <Card>
            <ScriptText>{caption}</ScriptText>
            <Text
                style={tw`self-end text-note text-muted`}>{`${caption.length}/${CAPTION_LIMITS[platform]}`}</Text>
            <CaptionWarning caption={caption} platform={platform} />
        </Card>
    );
}

export function HashtagsCard({ items }: { items: ListItem[] }): ReactNode {
    const { tw } = useTheme();
    return (
        <Card>
            <View role="list" style={tw`flex-row flex-wrap gap-2`}>
                {items.map((item) => (
                    <View
                        key={item.id}
                        role="listitem"
                        style={tw`max-w-full rounded-2xl bg-page px-3 py-1.5`}>
                        <ScriptText style={tw`medium`}>{item.text}</ScriptText>
                    </View>
                ))}
            </View>
            <HashtagCountWarning count={items.length} />
        </Card>
    );
}
