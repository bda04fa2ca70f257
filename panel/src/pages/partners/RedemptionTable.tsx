import {
    formatDateTime,
    formatNumber,
    formatSignedNumber,
    partnerRoutes,
    type ManagedRedemption
} from '@kho-zin/contract';
import { Stack, Text } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import { IoArrowUndoOutline, IoBuildOutline } from 'react-icons/io5';
import {
    createOptions,
    DateRangeFilter,
    PagedTable,
    RowMenu,
    SearchFilter,
    SegmentedFilter,
    TextCell,
    ToneBadge,
    type TableColumn
} from '../../components';
import { useDataChanged, useTableState } from '../../hooks';
import { ReversalModal } from './ReversalModal';

const STATUS_OPTIONS = createOptions({ redeemed: 'Đã lắp', reversed: 'Đã thu hồi' });

function RewardCell({ redemption }: { redemption: ManagedRedemption }): ReactElement {
    const { status, rewardPoints, unrecoveredPoints, reversalReason, replacementCode } = redemption;
    if (status === 'redeemed') return <ToneBadge tone="green">{formatSignedNumber(rewardPoints)}</ToneBadge>;
    return (
        <Stack gap={2} align="flex-start" maw={180}>
            <ToneBadge tone="red">Đã thu hồi</ToneBadge>
            {unrecoveredPoints > 0 && (
                <Text size="xs" c="red">
                    Còn thiếu {formatNumber(unrecoveredPoints)} điểm
                </Text>
            )}
            <Text size="xs" c="dimmed">
                {reversalReason}
            </Text>
            {replacementCode && (
                <Text size="xs" c="dimmed">
                    Cấp lại {replacementCode}
                </Text>
            )}
        </Stack>
    );
}

const COLUMNS: TableColumn<ManagedRedemption>[] = [
    {
        accessor: 'code',
        title: 'Phiếu',
        noWrap: true,
        render: ({ code, redeemedAt }) => <TextCell title={code} subtitle={formatDateTime(redeemedAt)} />
    },
    {
        accessor: 'part',
        title: 'Phụ tùng',
        render: ({ part }) => <TextCell title={part.name} subtitle={part.partNo} />
    },
    {
        accessor: 'orderCode',
        title: 'Đơn hàng',
        render: ({ orderId, orderCode, buyerName }) => (
            <TextCell title={orderCode} subtitle={buyerName} to={`/orders/${orderId}`} />
        )
    },
    {
        accessor: 'partnerName',
        title: 'Tiệm và thợ',
        render: ({ partnerId, partnerName, mechanicName }) => (
            <TextCell
                title={partnerName ?? 'Tiệm đã đóng'}
                subtitle={mechanicName ?? 'Tài khoản đã xóa'}
                to={partnerId ? `/partners/${partnerId}` : undefined}
            />
        )
    },
    { accessor: 'rewardPoints', title: 'Điểm thưởng', render: (redemption) => <RewardCell redemption={redemption} /> }
];

export function RedemptionTable({ partnerId }: { partnerId?: string }): ReactElement {
    const table = useTableState(partnerRoutes.listManagedRedemptions, { fixedQuery: { partnerId } });
    const [selectedRedemption, setSelectedRedemption] = useState<ManagedRedemption | null>(null);
    useDataChanged('queues', [partnerRoutes.listManagedRedemptions]);
    const menuColumn: TableColumn<ManagedRedemption> = {
        accessor: 'id',
        render: (redemption) =>
            redemption.status === 'redeemed' && (
                <RowMenu
                    rowName={redemption.code}
                    actions={[
                        {
                            label: 'Thu hồi lượt lắp đặt',
                            icon: IoArrowUndoOutline,
                            isDestructive: true,
                            onClick: () => setSelectedRedemption(redemption)
                        }
                    ]}
                />
            )
    };
    return (
        <>
            <PagedTable
                table={table}
                title={partnerId && 'Lượt lắp đặt'}
                columns={[...COLUMNS, menuColumn]}
                filters={
                    <>
                        <SearchFilter placeholder="Mã phiếu, mã đơn hoặc mã đối tác" {...table.getFilterProps('q')} />
                        <SegmentedFilter
                            label="Trạng thái"
                            options={STATUS_OPTIONS}
                            {...table.getFilterProps('status')}
                        />
                        <DateRangeFilter {...table.getDateRangeProps('from', 'to')} />
                    </>
                }
                empty={{
                    icon: IoBuildOutline,
                    title: 'Chưa có lượt lắp đặt nào',
                    description: 'Mỗi phiếu mà thợ xác nhận trong ứng dụng sẽ hiện ở đây.'
                }}
            />
            {selectedRedemption && (
                <ReversalModal redemption={selectedRedemption} onClose={() => setSelectedRedemption(null)} />
            )}
        </>
    );
}
