import type { ReactNode } from 'react';
import { FlatList } from 'react-native';

import type { LongListProps } from './LongList';

/**
 * Not FlashList: a browser hides a covered screen, whose rows then measure zero, and FlashList
 * answers by drawing every one of them. Keying by position makes FlatList reuse its rows too.
 */
export function LongList<T>(props: LongListProps<T>): ReactNode {
    return <FlatList keyExtractor={(_, position) => String(position)} windowSize={2} {...props} />;
}
