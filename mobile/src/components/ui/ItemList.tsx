import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { Keyboard, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { getSpace, type Space } from './Layout';

// FlashList anchors the first visible row by default, which would hide a row that is added above it.
const NO_SCROLL_ANCHOR = { disabled: true };

export interface ItemListProps<Item> extends Pick<
    FlashListProps<Item>,
    'numColumns' | 'getItemType' | 'onEndReached' | 'onViewableItemsChanged' | 'testID'
> {
    items: readonly Item[];
    /** Rows are recycled: state inside one carries over to another item unless the row has a `key`. */
    renderItem: (item: Item, index: number) => ReactNode;
    getKey: (item: Item, index: number) => string;
    header?: ReactNode;
    footer?: ReactNode;
    /** Rendered in place of the rows when `items` is empty. */
    placeholder?: ReactNode;
    padding?: Space;
    gap?: Space;
    hasDividers?: boolean;
    onRefresh?: () => Promise<unknown>;
    ref?: Ref<FlashListRef<Item>>;
}

function RowDivider(): ReactNode {
    return <Divider />;
}

/** A virtualized list or grid that fills its parent. */
export function ItemList<Item>({
    items,
    renderItem,
    getKey,
    header,
    footer,
    placeholder,
    padding = 'lg',
    gap = 'md',
    hasDividers,
    onRefresh,
    ...listProps
}: ItemListProps<Item>): ReactNode {
    const refreshControl = useRefreshControl(onRefresh);
    // FlashList has no `gap`, so each cell carries half of it on every side.
    const halfGap = getSpace(gap) / 2;
    const sideGap = Math.min(halfGap, getSpace(padding));
    const cellStyle = { paddingVertical: halfGap, paddingHorizontal: sideGap };
    return (
        <FlashList
            data={items}
            keyExtractor={getKey}
            renderItem={({ item, index }) => <View style={cellStyle}>{renderItem(item, index)}</View>}
            ListHeaderComponent={header ? <View style={[cellStyle, { gap: getSpace(gap) }]}>{header}</View> : null}
            ListFooterComponent={footer ? <View style={[cellStyle, { gap: getSpace(gap) }]}>{footer}</View> : null}
            ListEmptyComponent={<View style={cellStyle}>{placeholder}</View>}
            ItemSeparatorComponent={hasDividers ? RowDivider : undefined}
            contentContainerStyle={{ padding: getSpace(padding) - sideGap }}
            maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
            onEndReachedThreshold={1}
            keyboardShouldPersistTaps="handled"
            onScrollBeginDrag={Keyboard.dismiss}
            refreshControl={refreshControl}
            {...listProps}
        />
    );
}
