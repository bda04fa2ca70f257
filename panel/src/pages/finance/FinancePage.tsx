import { orderRoutes, storeRoutes } from '@kho-zin/contract';
import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactElement } from 'react';
import { IoDownloadOutline } from 'react-icons/io5';
import { Outlet } from 'react-router';
import { PageHeader, PageTabs } from '../../components';
import { useDataChanged, useQueueCounts } from '../../hooks';
import { AccountingExportModal } from './AccountingExportModal';

export default function FinancePage(): ReactElement {
    const counts = useQueueCounts(orderRoutes.getAdminOrderCounts);
    const [isExportOpen, exportModal] = useDisclosure();
    useDataChanged('queues', [orderRoutes.listAdminOrders, storeRoutes.listStoreStatements]);
    return (
        <>
            <PageHeader
                breadcrumbs={[{ label: 'Cần xử lý' }]}
                title="Hoàn tiền và đối soát"
                actions={
                    <Button leftSection={<IoDownloadOutline />} onClick={exportModal.open}>
                        Xuất cho kế toán
                    </Button>
                }
            />
            <PageTabs
                tabs={[
                    { label: 'Cần hoàn tiền', to: '/finance', count: counts?.refundsOwed },
                    { label: 'Đối soát điểm', to: '/finance/statements' }
                ]}
            />
            <Outlet />
            {isExportOpen && <AccountingExportModal onClose={exportModal.close} />}
        </>
    );
}
