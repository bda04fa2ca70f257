import {
    formatDateTime,
    formatMoney,
    formatMonth,
    formatNumber,
    getVietnamMonth,
    shiftMonth,
    storeRoutes,
    type PointsStatementEntry
} from '@kho-zin/contract';
import { Group, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { IoChevronBack, IoChevronForward, IoWalletOutline } from 'react-icons/io5';
import { IconButton, PagedTable, TextCell, ToneBadge, type TableColumn } from '../../components';
import { useTableState } from '../../hooks';

const COLUMNS: TableColumn<PointsStatementEntry>[] = [
    { accessor: 'orderCode', title: 'Đơn hàng', render: (entry) => <TextCell title={entry.orderCode} /> },
    { accessor: 'deliveredAt', title: 'Giao lúc', render: (entry) => formatDateTime(entry.deliveredAt) },
    { accessor: 'subtotal', title: 'Tiền hàng', textAlign: 'right', render: (entry) => formatMoney(entry.subtotal) },
    {
        accessor: 'pointsUsed',
        title: 'Điểm đã dùng',
        textAlign: 'right',
        render: (entry) => formatNumber(entry.pointsUsed)
    }
];

/** A store's monthly statement. The month is the URL parameter `month`. */
export function PointsStatementTable({ storeId }: { storeId: string }): ReactElement {
    const currentMonth = getVietnamMonth(Date.now());
    const table = useTableState(storeRoutes.getAdminPointsStatement, {
        fixedQuery: { storeId },
        defaults: { month: currentMonth }
    });
    const { month = currentMonth } = table.filters;
    const totals = table.result.data?.totals;
    const changeMonth = (offset: number): void => table.setFilters({ month: shiftMonth(month, offset) });
    return (
        <PagedTable
            title="Đối soát điểm"
            table={table}
            columns={COLUMNS}
            idAccessor="orderId"
            getRowLink={(entry) => `/orders/${entry.orderId}`}
            actions={
                <Group gap="xs">
                    {totals && !table.result.isPlaceholderData && (
                        <ToneBadge tone="gold">
                            Kho Zin trả {formatMoney(totals.points)} · {formatNumber(totals.orderCount)} đơn
                        </ToneBadge>
                    )}
                    <IconButton icon={IoChevronBack} label="Tháng trước" onClick={() => changeMonth(-1)} />
                    <Text fw={600}>Tháng {formatMonth(month)}</Text>
                    <IconButton
                        icon={IoChevronForward}
                        label="Tháng sau"
                        disabled={month >= currentMonth}
                        onClick={() => changeMonth(1)}
                    />
                </Group>
            }
            empty={{
                icon: IoWalletOutline,
                title: 'Không có đơn dùng điểm',
                description: 'Bảng này gồm các đơn giao xong trong tháng mà khách đã trả bằng điểm.'
            }}
        />
    );
}
