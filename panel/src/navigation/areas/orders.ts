import { orderRoutes, OVERDUE_ORDER_HOURS } from '@kho-zin/contract';
import { IoReceiptOutline, IoSwapHorizontalOutline, IoWalletOutline } from 'react-icons/io5';
import { useQueueCounts } from '../../hooks';
import type { PanelArea } from '../panel-area';

export const ordersArea: PanelArea = {
    routes: [
        { path: '/orders', load: () => import('../../pages/orders/OrdersPage') },
        { path: '/orders/:id', load: () => import('../../pages/orders/OrderPage') },
        { path: '/payments', load: () => import('../../pages/orders/ProofQueuePage') },
        {
            path: '/finance',
            load: () => import('../../pages/finance/FinancePage'),
            children: [
                { path: '', load: () => import('../../pages/finance/RefundsTab') },
                { path: 'statements', load: () => import('../../pages/finance/StatementsTab') }
            ]
        }
    ],
    sidebarEntries: [
        {
            section: 'queues',
            order: 110,
            label: 'Đơn hàng',
            icon: IoReceiptOutline,
            path: '/orders',
            useQueueCount: () => useQueueCounts(orderRoutes.getAdminOrderCounts)?.overdue,
            queueLabel: `đơn chờ cửa hàng quá ${OVERDUE_ORDER_HOURS} giờ`,
            queuePath: '/orders?queue=overdue'
        },
        {
            section: 'queues',
            order: 120,
            label: 'Duyệt thanh toán',
            icon: IoWalletOutline,
            path: '/payments',
            useQueueCount: () => useQueueCounts(orderRoutes.getAdminOrderCounts)?.proofsToReview,
            queueLabel: 'đơn có ảnh chuyển khoản chờ duyệt'
        },
        {
            section: 'queues',
            order: 130,
            label: 'Hoàn tiền và đối soát',
            icon: IoSwapHorizontalOutline,
            path: '/finance',
            useQueueCount: () => useQueueCounts(orderRoutes.getAdminOrderCounts)?.refundsOwed,
            queueLabel: 'đơn cần hoàn tiền'
        }
    ]
};
