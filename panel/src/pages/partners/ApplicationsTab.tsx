import { formatDateTime, partnerRoutes, type ManagedPartner } from '@kho-zin/contract';
import { Button } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import { IoCheckmarkDoneOutline } from 'react-icons/io5';
import { PagedTable, type TableColumn } from '../../components';
import { useTableState } from '../../hooks';
import { ApplicationModal } from './ApplicationModal';
import { OWNER_COLUMN, SHOP_COLUMN } from './partner-columns';

export default function ApplicationsTab(): ReactElement {
    const table = useTableState(partnerRoutes.listManagedPartners, {
        fixedQuery: { status: 'submitted', direction: 'asc' }
    });
    const [reviewedPartner, setReviewedPartner] = useState<ManagedPartner | null>(null);
    const columns: TableColumn<ManagedPartner>[] = [
        SHOP_COLUMN,
        OWNER_COLUMN,
        {
            accessor: 'statusChangedAt',
            title: 'Gửi lúc',
            noWrap: true,
            render: (partner) => formatDateTime(partner.statusChangedAt)
        },
        {
            accessor: 'id',
            textAlign: 'right',
            render: (partner) => (
                <Button size="xs" variant="light" onClick={() => setReviewedPartner(partner)}>
                    Xem hồ sơ
                </Button>
            )
        }
    ];
    return (
        <>
            <PagedTable
                table={table}
                columns={columns}
                onRowClick={setReviewedPartner}
                empty={{
                    icon: IoCheckmarkDoneOutline,
                    title: 'Không có hồ sơ nào đang chờ',
                    description: 'Hồ sơ đối tác gửi từ ứng dụng sẽ hiện ở đây.'
                }}
            />
            {reviewedPartner && <ApplicationModal partner={reviewedPartner} onClose={() => setReviewedPartner(null)} />}
        </>
    );
}
