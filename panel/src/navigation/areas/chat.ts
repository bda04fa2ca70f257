import { chatRoutes } from '@kho-zin/contract';
import { IoFlagOutline } from 'react-icons/io5';
import { useQueueCounts } from '../../hooks';
import type { PanelArea } from '../panel-area';

function useOpenReportCount(): number | undefined {
    const counts = useQueueCounts(chatRoutes.getOpenReportCounts);
    return counts && counts.chatCount + counts.reviewCount;
}

export const chatArea: PanelArea = {
    routes: [
        {
            path: '/reports',
            load: () => import('../../pages/reports/ReportsPage'),
            children: [
                { path: '', load: () => import('../../pages/reports/ChatReportsTab') },
                { path: 'reviews', load: () => import('../../pages/reports/ReviewReportsTab') }
            ]
        }
    ],
    sidebarEntries: [
        {
            section: 'queues',
            order: 160,
            label: 'Báo cáo vi phạm',
            icon: IoFlagOutline,
            path: '/reports',
            useQueueCount: useOpenReportCount,
            queueLabel: 'báo cáo chờ xem xét'
        }
    ]
};
