import { DEFAULT_PAGE_SIZE, formatNumber, MAX_PAGE_SIZE } from '@kho-zin/contract';
import { Select, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { IoChevronBack, IoChevronForward } from 'react-icons/io5';
import type { Pagination } from '../../hooks/useTableState';
import { IconButton } from '../page/IconButton';
import classes from './table.module.css';

const PAGE_SIZES = [10, DEFAULT_PAGE_SIZE, 50, MAX_PAGE_SIZE];

interface TableFooterProps {
    pagination: Pagination;
    rowCount: number;
    isLoading: boolean;
}

/** Keyset paging has no total, so the total is known only on the last page. */
function formatRowRange({ pageIndex, pageSize, openNextPage }: Pagination, rowCount: number): string {
    if (pageIndex === undefined || rowCount === 0) return `${rowCount} dòng`;
    const firstRow = formatNumber(pageIndex * pageSize + 1);
    const lastRow = formatNumber(pageIndex * pageSize + rowCount);
    return openNextPage ? `Dòng ${firstRow}–${lastRow}` : `${firstRow}–${lastRow} trong ${lastRow}`;
}

export function TableFooter({ pagination, rowCount, isLoading }: TableFooterProps): ReactElement {
    const { pageSize, setPageSize, openPreviousPage, openNextPage } = pagination;
    const pageSizes = [...new Set([...PAGE_SIZES, pageSize])].sort((left, right) => left - right);
    return (
        <div className={classes.footer}>
            <Text size="xs" c="dimmed" flex={1} aria-live="polite">
                {isLoading ? 'Đang tải…' : formatRowRange(pagination, rowCount)}
            </Text>
            <Select
                aria-label="Số dòng mỗi trang"
                size="xs"
                radius="sm"
                w={140}
                mr="xs"
                data={pageSizes.map((size) => ({ value: size, label: `${size} dòng / trang` }))}
                value={pageSize}
                onChange={(size) => size && setPageSize(size)}
            />
            <IconButton
                icon={IoChevronBack}
                label="Trang trước"
                color="brand"
                disabled={!openPreviousPage}
                onClick={openPreviousPage}
            />
            <IconButton
                icon={IoChevronForward}
                label="Trang sau"
                color="brand"
                disabled={!openNextPage}
                onClick={openNextPage}
            />
        </div>
    );
}
