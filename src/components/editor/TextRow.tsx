import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Field, type FieldProps } from '@/components/ui/Field';
import type { ListItem } from '@/domain/script';
import type { ItemActions } from '@/hooks/useItems';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';

import { ItemControls, type ItemPlace } from './ItemControls';

interface TextRowProps extends ItemPlace, Omit<FieldProps, 'label' | 'value'> {
    item: ListItem;
    actions: ItemActions<ListItem>;
}

export const TextRow = memo(function TextRow({
    item,
    actions,
    number,
    isFirst,
    isLast,
    ...field
}: TextRowProps): ReactNode {
    const { tw } = useTheme();
    const { t } = useTranslation();
    const name = t('editor.item', { number });
    return (
        <View style={tw`flex-row flex-wrap items-start justify-end gap-x-1`}>
            <Field
                hideLabel
                label={name}
                value={item.text}
                onChangeText={(text) => actions.patch(item.id, { text })}
                enterKeyHint="done"
                submitBehavior="blurAndSubmit"
                // On a narrow screen a sentence takes the row, and its controls go below.
                style={field.multiline ? tw`shrink grow basis-50` : tw`flex-1`}
                {...field}
            />
            <View>
                <ItemControls
                    id={item.id}
                    item={name}
                    isFirst={isFirst}
                    isLast={isLast}
                    actions={actions}
                />
            </View>
        </View>
    );
});
