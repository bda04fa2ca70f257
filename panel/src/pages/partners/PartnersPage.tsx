import { partnerRoutes } from '@kho-zin/contract';
import type { ReactElement } from 'react';
import { Outlet } from 'react-router';
import { PageHeader, PageTabs } from '../../components';
import { useDataChanged, useQueueCounts } from '../../hooks';
import { VoucherCodeAlert } from './VoucherCodeAlert';

export default function PartnersPage(): ReactElement {
    const counts = useQueueCounts(partnerRoutes.getPartnerQueueCounts);
    useDataChanged('queues', [partnerRoutes.listManagedPartners]);
    return (
        <>
            <PageHeader breadcrumbs={[{ label: 'Cần xử lý' }]} title="Đối tác" />
            <VoucherCodeAlert />
            <PageTabs
                tabs={[
                    { label: 'Tất cả đối tác', to: '/partners' },
                    { label: 'Hồ sơ chờ duyệt', to: '/partners/applications', count: counts?.submittedCount },
                    { label: 'Lượt lắp đặt', to: '/partners/redemptions' }
                ]}
            />
            <Outlet />
        </>
    );
}
