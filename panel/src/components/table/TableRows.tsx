import { VisuallyHidden } from '@mantine/core';
import { DataTable, type DataTableColumn, type DataTableProps } from 'mantine-datatable';
import type { KeyboardEvent, MouseEvent, ReactElement } from 'react';
import { useNavigate } from 'react-router';
import type { TableModel } from '../../hooks/useTableState';
import classes from './table.module.css';

const SORT_LABELS = { unsorted: 'Chưa sắp xếp', ascending: 'Tăng dần', descending: 'Giảm dần' };

export interface TableRowsProps<Item> {
    table: TableModel<Item>;
    /** A `sortable` column sends its `sortKey`, or else its `accessor`, as the route's `sort`. */
    columns: DataTableColumn<Item>[];
    /** Defaults to `id`. */
    idAccessor?: DataTableProps<Item>['idAccessor'];
    /** The page that a click on the row opens. */
    getRowLink?: (item: Item) => string;
    onRowClick?: (item: Item) => void;
    /** Marks the row whose details are open beside the table. */
    isRowActive?: (item: Item) => boolean;
    rowExpansion?: DataTableProps<Item>['rowExpansion'];
}

/** Reports whether the click hit a control in the row, or a menu or dialog that the row renders in a portal. */
function isControlClick({ target, currentTarget }: MouseEvent): boolean {
    return (
        target instanceof Element &&
        (!currentTarget.contains(target) || target.closest('a, button, input, label') !== null)
    );
}

/** Aligns the heading with its cells, and names an untitled column of row actions for screen readers. */
function applyHeadingDefaults<Item>(column: DataTableColumn<Item>): DataTableColumn<Item> {
    const title = column.title || <VisuallyHidden>Thao tác</VisuallyHidden>;
    return { titleStyle: { textAlign: column.textAlign }, ...column, title };
}

export function TableRows<Item>({
    table,
    columns,
    idAccessor,
    getRowLink,
    onRowClick,
    isRowActive,
    rowExpansion,
    isSelectable
}: TableRowsProps<Item> & { isSelectable: boolean }): ReactElement {
    const navigate = useNavigate();
    const openRow = getRowLink ? (item: Item) => void navigate(getRowLink(item)) : onRowClick;
    const sortedColumn = columns.find((column) => (column.sortKey ?? column.accessor) === table.sort);

    function getKeyboardAttributes(item: Item): Record<string, unknown> {
        const handleKeyDown = (event: KeyboardEvent): void => {
            if (event.key === 'Enter' && event.target === event.currentTarget) openRow?.(item);
        };
        return { tabIndex: 0, onKeyDown: handleKeyDown };
    }

    return (
        <DataTable<Item>
            records={table.items}
            columns={columns.map(applyHeadingDefaults)}
            idAccessor={idAccessor}
            fetching={table.result.isPlaceholderData}
            height="auto"
            horizontalSpacing={10}
            verticalSpacing={10}
            highlightOnHover
            highlightOnHoverColor="var(--kz-page)"
            selectionColor="var(--kz-row-selected)"
            borderColor="var(--kz-border)"
            rowBorderColor="var(--kz-border)"
            classNames={{ root: classes.table, header: classes.header }}
            rowClassName={(item) => (isRowActive?.(item) ? classes.activeRow : undefined)}
            rowExpansion={rowExpansion}
            sortLabels={SORT_LABELS}
            sortStatus={{ columnAccessor: sortedColumn?.accessor ?? '', direction: table.direction }}
            onSortStatusChange={({ sortKey, columnAccessor, direction }) =>
                table.setSort(sortKey ?? String(columnAccessor), direction)
            }
            onRowClick={openRow && (({ record, event }) => isControlClick(event) || openRow(record))}
            customRowAttributes={openRow && getKeyboardAttributes}
            selectedRecords={isSelectable ? table.selectedItems : undefined}
            onSelectedRecordsChange={isSelectable ? table.setSelectedItems : undefined}
            allRecordsSelectionCheckboxProps={{ 'aria-label': 'Chọn cả trang' }}
            getRecordSelectionCheckboxProps={(_item, index) => ({ 'aria-label': `Chọn dòng ${index + 1}` })}
        />
    );
}
