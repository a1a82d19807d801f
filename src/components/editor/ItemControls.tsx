import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import type { ItemActions } from '@/hooks/useItems';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';

export interface ItemPlace {
    number: number;
    isFirst: boolean;
    isLast: boolean;
}

export function placeAt(position: number, count: number): ItemPlace {
    return { number: position + 1, isFirst: position === 0, isLast: position === count - 1 };
}

interface ItemControlsProps extends Omit<ItemPlace, 'number'> {
    id: string;
    /** What a screen reader calls the item. */
    item: string;
    actions: Omit<ItemActions<never>, 'patch'>;
}

export function ItemControls({ id, item, isFirst, isLast, actions }: ItemControlsProps): ReactNode {
    const { tw } = useTheme();
    const { t } = useTranslation();
    return (
        <View style={tw`pull-end grow flex-row justify-end`}>
            <IconButton
                icon="arrow-up"
                label={t('editor.moveUp', { item })}
                disabled={isFirst}
                onPress={() => actions.move(id, -1)}
            />
            <IconButton
                icon="arrow-down"
                label={t('editor.moveDown', { item })}
                disabled={isLast}
                onPress={() => actions.move(id, 1)}
            />
            <IconButton
                icon="trash-outline"
                label={t('editor.delete', { item })}
                onPress={() => actions.remove(id)}
            />
        </View>
    );
}
