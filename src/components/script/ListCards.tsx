import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { locationUseText } from '@/document';
import type { ListItem, LocationItem, Scene } from '@/domain/script';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';

import { ScriptText } from './ScriptText';

function Entry({ icon, text, note }: { icon: IconName; text: string; note?: string }): ReactNode {
    const { tw } = useTheme();
    return (
        <View role="listitem" style={tw`flex-row gap-2.5`}>
            <Icon name={icon} size={19} color="muted" />
            <View style={tw`flex-1`}>
                <ScriptText>{text}</ScriptText>
                {note ? <Text style={tw`text-note text-muted`}>{note}</Text> : null}
            </View>
        </View>
    );
}

export function PropsCard({ items }: { items: ListItem[] }): ReactNode {
    return (
        <Card role="list">
            {items.map((item) => (
                <Entry key={item.id} icon="cube-outline" text={item.text} />
            ))}
        </Card>
    );
}

export function LocationsCard({
    items,
    scenes,
}: {
    items: LocationItem[];
    scenes: Scene[];
}): ReactNode {
    const { t } = useTranslation();
    return (
        <Card role="list">
            {items.map((item) => (
                <Entry
                    key={item.id}
                    icon="location-outline"
                    text={item.text}
                    note={locationUseText(item, { scenes }, t)}
                />
            ))}
        </Card>
    );
}
