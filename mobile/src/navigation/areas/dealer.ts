import { useOrdersBadgeCount, usePaymentsBadgeCount } from '../../hooks/orders/useDealerOrderCounts';
import { BatchEditorScreen } from '../../screens/dealer/BatchEditorScreen';
import { DealerOrderScreen } from '../../screens/dealer/DealerOrderScreen';
import { DealerOrdersScreen, DealerPaymentsScreen } from '../../screens/dealer/DealerQueueScreens';
import { UnitClosureScreen } from '../../screens/dealer/UnitClosureScreen';
import type { AreaDefinition } from '../types';

export type DealerParamList = {
    DealerOrders: undefined;
    DealerPayments: undefined;
    DealerOrder: { orderId: string };
    BatchEditor: { orderId: string; batchId?: string };
    UnitClosure: { orderId: string };
};

export const dealerArea: AreaDefinition = {
    screens: [
        { name: 'DealerOrder', component: DealerOrderScreen, path: 'dealer/orders/:orderId', requiresSignIn: true },
        {
            name: 'BatchEditor',
            component: BatchEditorScreen,
            path: 'dealer/orders/:orderId/batch',
            requiresSignIn: true
        },
        {
            name: 'UnitClosure',
            component: UnitClosureScreen,
            path: 'dealer/orders/:orderId/closure',
            requiresSignIn: true
        }
    ],
    tabs: [
        {
            name: 'DealerOrders',
            component: DealerOrdersScreen,
            path: 'dealer/orders',
            mode: 'dealer',
            order: 1,
            icon: 'receipt',
            useBadgeCount: useOrdersBadgeCount
        },
        {
            name: 'DealerPayments',
            component: DealerPaymentsScreen,
            path: 'dealer/payments',
            mode: 'dealer',
            order: 2,
            icon: 'wallet',
            useBadgeCount: usePaymentsBadgeCount
        }
    ]
};
