import { partnerRoutes } from '@kho-zin/contract';
import { IoConstructOutline, IoRibbonOutline } from 'react-icons/io5';
import { useQueueCounts } from '../../hooks';
import type { PanelArea } from '../panel-area';

export const partnersArea: PanelArea = {
    routes: [
        {
            path: '/partners',
            load: () => import('../../pages/partners/PartnersPage'),
            children: [
                { path: '', load: () => import('../../pages/partners/PartnerListTab') },
                { path: 'applications', load: () => import('../../pages/partners/ApplicationsTab') },
                { path: 'redemptions', load: () => import('../../pages/partners/RedemptionsTab') }
            ]
        },
        { path: '/partners/:id', load: () => import('../../pages/partners/PartnerPage') },
        { path: '/consultants', load: () => import('../../pages/consultants/ConsultantsPage') }
    ],
    sidebarEntries: [
        {
            section: 'queues',
            order: 150,
            label: 'Đối tác',
            icon: IoConstructOutline,
            path: '/partners',
            useQueueCount: () => useQueueCounts(partnerRoutes.getPartnerQueueCounts)?.submittedCount,
            queueLabel: 'hồ sơ đối tác chờ duyệt',
            queuePath: '/partners/applications'
        },
        { section: 'catalog', order: 260, label: 'Bảng vàng tư vấn', icon: IoRibbonOutline, path: '/consultants' }
    ]
};
