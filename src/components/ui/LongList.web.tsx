import { useImperativeHandle, useRef, useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { LONG_PAGE } from '@/lib/typesetting';

import type { LongListProps } from './LongList';

const SHORTEST_ROW = 80;

interface SlotProps<T> extends Pick<LongListProps<T>, 'renderItem'> {
    item: T | undefined;
}

/** A row is slow to make, so one that a search leaves without an item is hidden for reuse. */
function Slot<T>({ item, renderItem }: SlotProps<T>): ReactNode {
    const { tw } = useTheme();
    const [last, setLast] = useState(item);
    if (item && item !== last) setLast(item);
    return last && <View style={!item && tw`hidden`}>{renderItem({ item: last })}</View>;
}

/**
 * Draws rows as far as the user has scrolled, and reuses them by position. Not FlashList: a browser
 * hides a covered screen, whose rows then measure zero, and FlashList answers by drawing them all.
 */
export function LongList<T>({ ref, data, renderItem }: LongListProps<T>): ReactNode {
    const scroller = useRef<ScrollView>(null);
    const [passed, setPassed] = useState(0);
    const screenful = Math.ceil(useWindowDimensions().height / SHORTEST_ROW);
    const ahead = passed > 0 ? screenful : 0;

    useImperativeHandle(ref, () => ({
        scrollToOffset: ({ offset, animated }) =>
            scroller.current?.scrollTo({ y: offset, animated }),
    }));

    return (
        <ScrollView
            ref={scroller}
            contentContainerStyle={LONG_PAGE}
            scrollEventThrottle={50}
            onScroll={({ nativeEvent }) =>
                setPassed(Math.ceil(nativeEvent.contentOffset.y / SHORTEST_ROW))
            }>
            {Array.from({ length: passed + screenful + ahead }, (_, position) => (
                <Slot key={position} item={data[position]} renderItem={renderItem} />
            ))}
        </ScrollView>
    );
}
