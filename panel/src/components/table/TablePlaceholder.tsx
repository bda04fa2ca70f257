import { Button, Group, Skeleton, Stack } from '@mantine/core';
import type { ReactElement } from 'react';
import { IoSearchOutline } from 'react-icons/io5';
import type { TableModel } from '../../hooks/useTableState';
import { EmptyState, type EmptyStateProps } from '../page/EmptyState';
import { ErrorState } from '../page/ErrorState';

const SKELETON_ROW_COUNT = 6;

function TableSkeleton(): ReactElement {
    return (
        <Stack p="md" role="status" aria-label="Đang tải" aria-busy>
            {Array.from({ length: SKELETON_ROW_COUNT }, (_, rowIndex) => (
                <Group key={rowIndex} gap="lg" wrap="nowrap">
                    <Skeleton height={40} width={40} radius="sm" />
                    <Skeleton height={14} flex={3} />
                    <Skeleton height={14} flex={2} />
                    <Skeleton height={14} flex={1} />
                </Group>
            ))}
        </Stack>
    );
}

interface TablePlaceholderProps<Item> {
    table: TableModel<Item>;
    empty: EmptyStateProps;
}

/** The loading, error and empty states of a table without rows. */
export function TablePlaceholder<Item>({ table, empty }: TablePlaceholderProps<Item>): ReactElement {
    const { result, pagination } = table;
    if (result.isError) return <ErrorState query={result} />;
    if (result.isPending || result.isPlaceholderData) return <TableSkeleton />;
    if (pagination.openPreviousPage) {
        return (
            <EmptyState
                icon={empty.icon}
                title="Trang này không còn dòng nào"
                action={
                    <Button variant="outline" onClick={pagination.openPreviousPage}>
                        Xem các dòng trước
                    </Button>
                }
            />
        );
    }
    if (!table.isFiltered) return <EmptyState {...empty} />;
    return (
        <EmptyState
            icon={IoSearchOutline}
            title="Không có kết quả phù hợp"
            description="Hãy thử từ khóa khác hoặc bỏ bớt bộ lọc."
            action={
                <Button variant="outline" onClick={table.resetFilters}>
                    Xóa bộ lọc
                </Button>
            }
        />
    );
}
