import { storeRoutes } from '@kho-zin/contract';
import { IoStorefrontOutline } from 'react-icons/io5';
import { useQueueCounts } from '../../hooks';
import type { PanelArea } from '../panel-area';

function useStoreQueueCount(): number | undefined {
    const counts = useQueueCounts(storeRoutes.getStoreQueueCounts);
    return counts && counts.submittedCount + counts.pendingBankChangeCount;
}

export const storesArea: PanelArea = {
    routes: [
        {
            path: '/stores',
            load: () => import('../../pages/stores/StoresPage'),
            children: [
                { path: '', load: () => import('../../pages/stores/StoreListTab') },
                { path: 'applications', load: () => import('../../pages/stores/ApplicationsTab') },
                { path: 'bank-changes', load: () => import('../../pages/stores/BankChangesTab') }
            ]
        },
        { path: '/stores/:id', load: () => import('../../pages/stores/StorePage') }
    ],
    sidebarEntries: [
        {
            section: 'queues',
            order: 140,
            label: 'Đại lý',
            icon: IoStorefrontOutline,
            path: '/stores',
            useQueueCount: useStoreQueueCount,
            queueLabel: 'hồ sơ và tài khoản chờ duyệt',
            queuePath: '/stores/applications'
        }
    ]
};
