import { chatRoutes, formatDate, orderRoutes, REVIEW_STATUS_LABELS, type ManagedReview } from '@kho-zin/contract';
import { Button, Group, Rating, Stack, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { IoStarOutline } from 'react-icons/io5';
import {
    confirmAction,
    createOptions,
    PagedTable,
    SegmentedFilter,
    TextCell,
    type TableColumn
} from '../../components';
import { useApiMutation, useDataChanged, useTableState } from '../../hooks';

const invalidates = [orderRoutes.listAdminReviews, chatRoutes.getOpenReportCounts];

function ReviewActions({ review: { id, status, storeName } }: { review: ManagedReview }): ReactElement {
    const dismissReport = useApiMutation(orderRoutes.dismissReviewReport, {
        invalidates,
        successMessage: 'Đã giữ lại đánh giá'
    });
    const hideReview = useApiMutation(orderRoutes.hideReview, { invalidates, successMessage: 'Đã ẩn đánh giá' });

    function confirmHiding(): void {
        confirmAction({
            title: 'Ẩn đánh giá này?',
            message: `Đánh giá sẽ không còn hiển thị và không tính vào điểm của ${storeName}.`,
            confirmLabel: 'Ẩn đánh giá',
            isDestructive: true,
            onConfirm: () => hideReview.mutateAsync({ params: { id } })
        });
    }

    return (
        <Group gap="xs" justify="flex-end" wrap="nowrap">
            {status === 'reported' && (
                <Button
                    size="xs"
                    variant="light"
                    color="gray"
                    loading={dismissReport.isPending}
                    onClick={() => dismissReport.mutate({ params: { id } })}
                >
                    Giữ lại
                </Button>
            )}
            {status !== 'hidden' && (
                <Button size="xs" variant="light" onClick={confirmHiding}>
                    Ẩn
                </Button>
            )}
        </Group>
    );
}

const COLUMNS: TableColumn<ManagedReview>[] = [
    {
        accessor: 'comment',
        title: 'Đánh giá',
        render: ({ rating, comment }) => (
            <Stack gap={2} maw={360}>
                <Rating value={rating} readOnly size="xs" color="gold" role="img" aria-label={`${rating} sao`} />
                <Text c={comment ? undefined : 'dimmed'}>{comment || 'Không có nhận xét'}</Text>
            </Stack>
        )
    },
    {
        accessor: 'buyerName',
        title: 'Người mua',
        render: ({ buyerName, createdAt }) => (
            <TextCell title={buyerName ?? 'Tài khoản đã xóa'} subtitle={formatDate(createdAt)} />
        )
    },
    {
        accessor: 'orderCode',
        title: 'Đơn hàng',
        render: ({ orderCode, orderId, storeName }) => (
            <TextCell title={orderCode} subtitle={storeName} to={`/orders/${orderId}`} />
        )
    },
    { accessor: 'reportReason', title: 'Lý do báo cáo' },
    { accessor: 'actions', width: 160, render: (review) => <ReviewActions review={review} /> }
];

export default function ReviewReportsTab(): ReactElement {
    const table = useTableState(orderRoutes.listAdminReviews, { defaults: { status: 'reported' } });
    useDataChanged('queues', [orderRoutes.listAdminReviews]);
    return (
        <PagedTable
            table={table}
            columns={COLUMNS}
            filters={
                <SegmentedFilter
                    label="Trạng thái"
                    allLabel={null}
                    options={createOptions(REVIEW_STATUS_LABELS)}
                    {...table.getFilterProps('status')}
                />
            }
            empty={{
                icon: IoStarOutline,
                title: 'Không có đánh giá nào',
                description: 'Đánh giá mà đại lý báo cáo sẽ hiện ở đây.'
            }}
        />
    );
}
