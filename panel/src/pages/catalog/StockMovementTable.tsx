import {
    catalogRoutes,
    formatDateTime,
    formatNumber,
    formatSignedNumber,
    STOCK_MOVEMENT_LABELS,
    type StockMovementEntry
} from '@kho-zin/contract';
import { Anchor, Text } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';
import { IoTimeOutline } from 'react-icons/io5';
import { Link } from 'react-router';
import { createOptions, PagedTable, SegmentedFilter, TextCell, type TableColumn } from '../../components';
import { useTableState } from '../../hooks';
import { getListingPath } from './listing-links';

function renderSource({ orderId, orderCode, actorName }: StockMovementEntry): ReactNode {
    if (!orderId) return actorName;
    return (
        <Anchor component={Link} to={`/orders/${orderId}`} inherit>
            {orderCode}
        </Anchor>
    );
}

function renderOnHandDelta({ onHandDelta }: StockMovementEntry): ReactNode {
    if (onHandDelta === 0) return '–';
    return (
        <Text fw={600} c={onHandDelta > 0 ? 'green' : 'red'}>
            {formatSignedNumber(onHandDelta)}
        </Text>
    );
}

const COLUMNS: TableColumn<StockMovementEntry>[] = [
    { accessor: 'createdAt', title: 'Thời gian', noWrap: true, render: ({ createdAt }) => formatDateTime(createdAt) },
    {
        accessor: 'sku',
        title: 'Sản phẩm',
        render: ({ name, sku }) => <TextCell title={name} subtitle={sku} to={getListingPath(sku)} />
    },
    {
        accessor: 'kind',
        title: 'Việc',
        noWrap: true,
        render: (movement) => (
            <TextCell title={STOCK_MOVEMENT_LABELS[movement.kind].vi} subtitle={renderSource(movement)} />
        )
    },
    { accessor: 'onHandDelta', title: 'Tồn kho', textAlign: 'right', render: renderOnHandDelta },
    {
        accessor: 'reservedDelta',
        title: 'Đang giữ',
        textAlign: 'right',
        render: ({ reservedDelta }) => (reservedDelta === 0 ? '–' : formatSignedNumber(reservedDelta))
    },
    {
        accessor: 'onHandAfter',
        title: 'Tồn sau đó',
        textAlign: 'right',
        render: ({ onHandAfter }) => formatNumber(onHandAfter)
    }
];

/** The movements of one listing, or of the whole catalog. */
export default function StockMovementTable({ sku }: { sku?: string }): ReactElement {
    const table = useTableState(catalogRoutes.listStockMovements, { fixedQuery: { sku } });
    return (
        <PagedTable
            table={table}
            title={sku && 'Nhật ký kho'}
            columns={COLUMNS.filter(({ accessor }) => !sku || accessor !== 'sku')}
            filters={
                <SegmentedFilter
                    label="Loại biến động"
                    options={createOptions(STOCK_MOVEMENT_LABELS)}
                    {...table.getFilterProps('kind')}
                />
            }
            empty={{
                icon: IoTimeOutline,
                title: 'Chưa có biến động kho',
                description: 'Mỗi lần nhập, giữ hay giao hàng sẽ được ghi ở đây.'
            }}
        />
    );
}
