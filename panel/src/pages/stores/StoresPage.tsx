import { storeRoutes } from '@kho-zin/contract';
import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactElement } from 'react';
import { IoAdd } from 'react-icons/io5';
import { Outlet } from 'react-router';
import { PageHeader, PageTabs } from '../../components';
import { useDataChanged, useQueueCounts } from '../../hooks';
import { NewStoreModal } from './StoreFormModals';

export default function StoresPage(): ReactElement {
    const counts = useQueueCounts(storeRoutes.getStoreQueueCounts);
    const [isCreating, creation] = useDisclosure();
    useDataChanged('queues', [storeRoutes.listManagedStores, storeRoutes.listBankChanges]);
    return (
        <>
            <PageHeader
                breadcrumbs={[{ label: 'Cần xử lý' }]}
                title="Đại lý"
                actions={
                    <Button leftSection={<IoAdd />} onClick={creation.open}>
                        Thêm cửa hàng
                    </Button>
                }
            />
            <PageTabs
                tabs={[
                    { label: 'Tất cả cửa hàng', to: '/stores' },
                    { label: 'Hồ sơ chờ xác minh', to: '/stores/applications', count: counts?.submittedCount },
                    { label: 'Tài khoản nhận tiền', to: '/stores/bank-changes', count: counts?.pendingBankChangeCount }
                ]}
            />
            <Outlet />
            {isCreating && <NewStoreModal onClose={creation.close} />}
        </>
    );
}
