import { formatNumber } from '@kho-zin/contract';
import { Button, Group, Text } from '@mantine/core';
import { useDidUpdate } from '@mantine/hooks';
import { useRef, type ReactElement, type ReactNode } from 'react';
import type { EmptyStateProps } from '../page/EmptyState';
import { SectionCard } from '../page/SectionCard';
import classes from './table.module.css';
import { TableFooter } from './TableFooter';
import { TablePlaceholder } from './TablePlaceholder';
import { TableRows, type TableRowsProps } from './TableRows';

export type { DataTableColumn as TableColumn } from 'mantine-datatable';

interface PagedTableProps<Item> extends TableRowsProps<Item> {
    title?: string;
    filters?: ReactNode;
    /** Buttons at the right of the title, or of the filters when there is no title. */
    actions?: ReactNode;
    /** Enables row selection. These buttons show while `table.selectedItems` is not empty. */
    selectionActions?: ReactNode;
    /** Shown when the list has no rows and no filter is set. */
    empty: EmptyStateProps;
}

/** A card with the filters, rows and paging controls of a `useTableState` list. */
export function PagedTable<Item>({
    title,
    filters,
    actions,
    selectionActions,
    empty,
    ...rowsProps
}: PagedTableProps<Item>): ReactElement {
    const { table } = rowsProps;
    const { items, pagination, selectedItems } = table;
    const toolbarActions = title ? undefined : actions;
    const cardRef = useRef<HTMLElement>(null);

    useDidUpdate(() => {
        const card = cardRef.current;
        if (card && card.getBoundingClientRect().top < 0) card.scrollIntoView();
    }, [pagination.pageIndex]);

    return (
        <SectionCard ref={cardRef} title={title} actions={actions} isFlush>
            {(filters || toolbarActions) && (
                <div className={classes.toolbar}>
                    {filters}
                    {toolbarActions && (
                        <Group gap="xs" ml="auto">
                            {toolbarActions}
                        </Group>
                    )}
                </div>
            )}
            {items.length > 0 ? (
                <TableRows {...rowsProps} isSelectable={Boolean(selectionActions)} />
            ) : (
                <TablePlaceholder table={table} empty={empty} />
            )}
            {selectedItems.length > 0 && (
                <div className={classes.selectionBar}>
                    <Text fw={700} c="brand">
                        Đã chọn {formatNumber(selectedItems.length)} dòng
                    </Text>
                    <Button size="xs" variant="subtle" mr="auto" onClick={() => table.setSelectedItems([])}>
                        Bỏ chọn
                    </Button>
                    {selectionActions}
                </div>
            )}
            {(items.length > 0 || pagination.openPreviousPage) && (
                <TableFooter
                    pagination={pagination}
                    rowCount={items.length}
                    isLoading={table.result.isPlaceholderData}
                />
            )}
        </SectionCard>
    );
}
