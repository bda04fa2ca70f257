import { listCalloutNumbers, type DiagramRow } from '@kho-zin/contract';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import type { DiagramSelection } from '../../hooks/useDiagramSelection';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { CalloutRows } from './CalloutRows';
import type { PartRowHandlers } from './PartRow';

interface PartsListProps extends Omit<PartRowHandlers, 'onSelect'> {
    rows: DiagramRow[];
    state: DiagramSelection;
    onRefresh: () => Promise<unknown>;
}

export function PartsList({ rows, state, onRefresh, ...handlers }: PartsListProps): ReactNode {
    const { selection, checklist, selectInList } = state;
    const callouts = useMemo(
        () => listCalloutNumbers(rows).map((no) => ({ no, rows: rows.filter((row) => row.no === no) })),
        [rows]
    );
    const listRef = useRef<FlashListRef<(typeof callouts)[number]>>(null);
    const refreshControl = useRefreshControl(onRefresh);
    const [isMeasured, setIsMeasured] = useState(false);
    const selectedIndex = callouts.findIndex(({ no }) => no === selection?.no);
    const hasVariants = (callouts[selectedIndex]?.rows.length ?? 0) > 1;

    useEffect(() => {
        if (!isMeasured || selectedIndex < 0 || selection?.source === 'list') return undefined;
        const scrollParams = {
            index: selectedIndex,
            // Variants may need the list's whole height.
            viewPosition: hasVariants ? 0 : 0.35,
            animated: selection?.source === 'drawing'
        };
        let isStale = false;
        // The first scroll uses estimated row heights, and stops short of a tall row at the end of the list.
        void listRef.current?.scrollToIndex(scrollParams).then(async () => {
            if (!isStale) await listRef.current?.scrollToIndex(scrollParams);
        });
        return () => {
            isStale = true;
        };
    }, [isMeasured, selectedIndex, hasVariants, selection]);

    return (
        <FlashList
            ref={listRef}
            testID="diagram-parts"
            data={callouts}
            keyExtractor={({ no }) => String(no)}
            renderItem={({ item }) => (
                <CalloutRows
                    {...item}
                    {...handlers}
                    isSelected={item.no === selection?.no}
                    checklist={checklist}
                    onSelect={selectInList}
                />
            )}
            onLoad={() => setIsMeasured(true)}
            refreshControl={refreshControl}
        />
    );
}
