import { chatRoutes } from '@kho-zin/contract';
import type { ReactElement } from 'react';
import { Outlet } from 'react-router';
import { PageHeader, PageTabs } from '../../components';
import { useQueueCounts } from '../../hooks';

export default function ReportsPage(): ReactElement {
    const counts = useQueueCounts(chatRoutes.getOpenReportCounts);
    return (
        <>
            <PageHeader breadcrumbs={[{ label: 'Cần xử lý' }]} title="Báo cáo vi phạm" />
            <PageTabs
                tabs={[
                    { label: 'Trò chuyện', to: '/reports', count: counts?.chatCount },
                    { label: 'Đánh giá', to: '/reports/reviews', count: counts?.reviewCount }
                ]}
            />
            <Outlet />
        </>
    );
}
