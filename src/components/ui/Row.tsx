import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { pick, type Picker } from '@/stores/prompts';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowProps {
    icon: IconName;
    label: string;
    value: string;
    onPress: () => void;
}

export function Row({ icon, label, value, onPress }: RowProps): ReactNode {
    const { tw } = useTheme();
    return (
        <Touchable
            onPress={onPress}
            style={tw`min-h-13 flex-row items-center gap-3 border-b border-line px-4 py-2`}>
            <Icon name={icon} />
            <View style={tw`flex-1 flex-row flex-wrap items-center justify-between gap-x-3`}>
                <Text style={tw`max-w-full text-field`}>{label}</Text>
                <Text numberOfLines={1} style={tw`max-w-full text-muted`}>
                    {value}
                </Text>
            </View>
            <Icon name="chevron-forward" size={18} color="muted" />
        </Touchable>
    );
}

export function PickerRow<T>({ icon, ...picker }: Picker<T> & { icon: IconName }): ReactNode {
    const current = picker.choices.find(({ value }) => value === picker.selected);
    return (
        <Row
            icon={icon}
            label={picker.label}
            value={current?.label ?? ''}
            onPress={() => pick(picker)}
        />
    );
}
