import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, RefCallback } from 'react';

export type ListHandle = Pick<FlashListRef<unknown>, 'scrollToOffset'>;

export interface LongListProps<T> {
    ref: RefCallback<ListHandle>;
    data: readonly T[];
    renderItem: (row: { item: T }) => ReactElement;
}

// By default the list would hold its place, and a new item would arrive above the top, unseen.
const FOLLOW_THE_TOP = { disabled: true };

/** Draws only the rows in view, and reuses them for other items. */
export function LongList<T extends { id: string }>(props: LongListProps<T>): ReactNode {
    return (
        <FlashList
            keyExtractor={(item) => item.id}
            maintainVisibleContentPosition={FOLLOW_THE_TOP}
            keyboardShouldPersistTaps="handled"
            automaticallyAdjustKeyboardInsets
            {...props}
        />
    );
}
