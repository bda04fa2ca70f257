import {
    adminRoutes,
    AUDIT_ACTION_LABELS,
    formatDateTime,
    formatOrderEventTitle,
    orderEventTypeSchema,
    type AuditEntry
} from '@kho-zin/contract';
import { Button } from '@mantine/core';
import type { ReactElement } from 'react';
import { IoClose, IoTimeOutline } from 'react-icons/io5';
import {
    createOptions,
    DateRangeFilter,
    PagedTable,
    PageHeader,
    SearchFilter,
    SelectFilter,
    TextCell,
    type TableColumn
} from '../../components';
import { useTableState } from '../../hooks';
import { AuditChanges } from './AuditChanges';

const ACTION_LABELS: Record<string, string> = {
    ...AUDIT_ACTION_LABELS,
    ...Object.fromEntries(
        orderEventTypeSchema.options.map((type) => [`order.${type}`, formatOrderEventTitle({ type }, 'vi')])
    )
};

const COLUMNS: TableColumn<AuditEntry>[] = [
    {
        accessor: 'actorName',
        title: 'Người thực hiện',
        width: 200,
        render: ({ actorId, actorName, createdAt }) => (
            <TextCell
                title={actorName ?? 'Hệ thống'}
                subtitle={formatDateTime(createdAt)}
                to={actorId ? `/audit?actorId=${actorId}` : undefined}
            />
        )
    },
    {
        accessor: 'action',
        title: 'Thao tác',
        width: '32%',
        render: (entry) => <TextCell title={ACTION_LABELS[entry.action]} subtitle={entry.entityLabel} />
    },
    { accessor: 'changes', title: 'Thay đổi', render: (entry) => <AuditChanges entry={entry} /> }
];

export default function AuditPage(): ReactElement {
    const table = useTableState(adminRoutes.listAuditEntries);
    const { actorId, entityId } = table.filters;
    return (
        <>
            <PageHeader breadcrumbs={[{ label: 'Hệ thống' }]} title="Nhật ký thao tác" />
            <PagedTable
                table={table}
                columns={COLUMNS}
                filters={
                    <>
                        <SearchFilter placeholder="Tìm tên, mã hàng, mã đơn" {...table.getFilterProps('q')} />
                        <SelectFilter
                            label="Thao tác"
                            options={createOptions(ACTION_LABELS)}
                            {...table.getFilterProps('action')}
                        />
                        <DateRangeFilter {...table.getDateRangeProps('from', 'to')} />
                        {(actorId || entityId) && (
                            <Button
                                size="xs"
                                variant="light"
                                rightSection={<IoClose />}
                                onClick={() => table.setFilters({ actorId: null, entityId: null })}
                            >
                                {actorId ? 'Một người thực hiện' : 'Một đối tượng'}
                            </Button>
                        )}
                    </>
                }
                empty={{
                    icon: IoTimeOutline,
                    title: 'Chưa có thao tác nào',
                    description: 'Mọi thay đổi của quản trị viên và đại lý được ghi ở đây.'
                }}
            />
        </>
    );
}
