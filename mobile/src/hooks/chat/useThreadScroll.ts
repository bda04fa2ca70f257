import { useEffect, useRef, useState, type RefObject } from 'react';
import type { FlatList, FlatListProps } from 'react-native';
import type { ThreadRow } from '../../utils/chatMessages';

const NEAR_LATEST_DISTANCE = 160;
const INITIAL_ROW_COUNT = 16;
const UNREAD_DIVIDER_POSITION = 0.9;
const LAYOUT_RETRY_MS = 50;

interface ThreadScroll {
    listProps: Partial<FlatListProps<ThreadRow>> & { ref: RefObject<FlatList<ThreadRow> | null> };
    isNearLatest: boolean;
    scrollToLatest: () => void;
}

/** Opens an inverted list on its unread divider, and follows new messages only while the latest ones are in view. */
export function useThreadScroll(rows: ThreadRow[]): ThreadScroll {
    const ref = useRef<FlatList<ThreadRow>>(null);
    const [dividerIndex] = useState(() => rows.findIndex((row) => row.type === 'unread'));
    const [isNearLatest, setIsNearLatest] = useState(true);
    const hasLayout = useRef(false);

    function scrollToDivider(): void {
        ref.current?.scrollToIndex({ index: dividerIndex, viewPosition: UNREAD_DIVIDER_POSITION, animated: false });
    }

    const outgoingKey = rows[0]?.type === 'pending' ? rows[0].key : undefined;
    useEffect(() => {
        if (outgoingKey) ref.current?.scrollToOffset({ offset: 0, animated: false });
    }, [outgoingKey]);

    return {
        isNearLatest,
        scrollToLatest: () => ref.current?.scrollToOffset({ offset: 0 }),
        listProps: {
            ref,
            initialNumToRender: INITIAL_ROW_COUNT + dividerIndex,
            maintainVisibleContentPosition: { minIndexForVisible: 0, autoscrollToTopThreshold: NEAR_LATEST_DISTANCE },
            scrollEventThrottle: 50,
            onScroll: ({ nativeEvent }) => setIsNearLatest(nativeEvent.contentOffset.y < NEAR_LATEST_DISTANCE),
            // The divider is always among the first rendered rows, so it only lacks its measurement.
            onScrollToIndexFailed: () => setTimeout(scrollToDivider, LAYOUT_RETRY_MS),
            onLayout: () => {
                if (!hasLayout.current && dividerIndex >= 0) scrollToDivider();
                hasLayout.current = true;
            }
        }
    };
}
