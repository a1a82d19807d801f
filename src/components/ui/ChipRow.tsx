import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import type { Picker } from '@/stores/prompts';

import { Button } from './Button';
import { useDirection } from './DirectionView';
import { GroupLabel } from './Headings';

const WIDE_WINDOW = 600;

interface ChipRowProps<T> extends Picker<T> {
    /** The chips share the row's width. */
    fill?: boolean;
    /** Follows the last chip. */
    note?: ReactNode;
}

export function ChipRow<T>({
    label,
    choices,
    selected,
    onSelect,
    fill,
    note,
}: ChipRowProps<T>): ReactNode {
    const { tw } = useTheme();
    const { width } = useWindowDimensions();
    const direction = useDirection();
    const scroller = useRef<ScrollView>(null);
    const row = useRef<View>(null);
    const selectedChip = useRef<View>(null);
    const [rowWidth, setRowWidth] = useState(0);

    useEffect(() => {
        if (!row.current || rowWidth === 0) return;
        selectedChip.current?.measureLayout(row.current, (left, _top, chipWidth) =>
            scroller.current?.scrollTo({ x: Math.max(0, left + (chipWidth - width) / 2) }),
        );
    }, [selected, width, rowWidth]);

    // A mouse cannot drag a row, and the platforms disagree on right-to-left scroll offsets.
    const wraps = fill || note !== undefined || width >= WIDE_WINDOW || direction === 'rtl';
    const chips = (
        <View
            ref={row}
            role="radiogroup"
            aria-label={label}
            collapsable={false}
            style={[tw`flex-row items-center gap-2 px-4`, wraps && tw`flex-wrap`]}>
            {choices.map(({ value, label: name, disabled }) => (
                <Button
                    key={String(value)}
                    ref={value === selected ? selectedChip : undefined}
                    role="radio"
                    aria-checked={value === selected}
                    label={name}
                    look={value === selected ? 'solid' : 'soft'}
                    disabled={disabled}
                    onPress={() => onSelect(value)}
                    style={fill && tw`grow px-2`}
                />
            ))}
            {note}
        </View>
    );

    return (
        <View>
            <GroupLabel>{label}</GroupLabel>
            {wraps ? (
                chips
            ) : (
                <ScrollView
                    ref={scroller}
                    horizontal
                    showsHorizontalScrollIndicator={false}
                    keyboardShouldPersistTaps="handled"
                    onContentSizeChange={(measured) => setRowWidth(measured)}>
                    {chips}
                </ScrollView>
            )}
        </View>
    );
}
