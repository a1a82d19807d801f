import type { ReactNode } from 'react';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { FRAMINGS, type Framing } from '@/domain/script';
import { labelled } from '@/hooks/useChoices';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { pick, type Picker } from '@/stores/prompts';

/** A picker's button, for inside a card. `value` is the selected choice in short. */
export function Select<T>({ value, ...picker }: Picker<T> & { value: string }): ReactNode {
    const { tw } = useTheme();
    const { t } = useTranslation();
    return (
        <Touchable
            aria-label={t('document.labelled', { label: picker.label, value })}
            onPress={() => pick(picker)}
            style={tw`min-h-11 max-w-full flex-row items-center gap-1.5 self-start rounded-xl bg-page px-3`}>
            <Text style={tw`medium shrink`}>{value}</Text>
            <Icon name="chevron-down" size={16} color="muted" />
        </Touchable>
    );
}

export function FramingSelect({
    selected,
    onSelect,
}: Pick<Picker<Framing>, 'selected' | 'onSelect'>): ReactNode {
    const { t } = useTranslation();
    return (
        <Select
            label={t('document.framing')}
            value={t(`framings.${selected}`)}
            choices={labelled(FRAMINGS, (framing) => t(`framings.${framing}`))}
            selected={selected}
            onSelect={onSelect}
        />
    );
}
