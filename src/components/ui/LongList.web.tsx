import { Fragment, useImperativeHandle, useRef, useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

import type { LongListProps } from './LongList';

const SHORTEST_ROW = 80;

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
            scrollEventThrottle={50}
            onScroll={({ nativeEvent }) =>
                setPassed(Math.ceil(nativeEvent.contentOffset.y / SHORTEST_ROW))
            }>
            {data.slice(0, passed + screenful + ahead).map((item, position) => (
                <Fragment key={position}>{renderItem({ item })}</Fragment>
            ))}
        </ScrollView>
    );
}
