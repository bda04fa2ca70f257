import { useOrderSync } from '../../hooks/orders/useOrderSync';
import { useUnpaidOrderCount } from '../../hooks/orders/useUnpaidOrderCount';
import { CartScreen } from '../../screens/orders/CartScreen';
import { CheckoutScreen } from '../../screens/orders/CheckoutScreen';
import { DocumentViewerScreen } from '../../screens/orders/DocumentViewerScreen';
import { OrderDetailScreen } from '../../screens/orders/OrderDetailScreen';
import { OrdersScreen } from '../../screens/orders/OrdersScreen';
import { PaymentScreen } from '../../screens/orders/PaymentScreen';
import { PointsScreen } from '../../screens/orders/PointsScreen';
import type { AreaDefinition } from '../types';

export type OrdersParamList = {
    Cart: undefined;
    Checkout: { storeIds: string[] };
    Payment: { orderIds: string[] };
    Orders: undefined;
    OrderDetail: { orderId: string };
    Points: undefined;
    DocumentViewer: { title: string; documentUrl: string };
};

function parseIdList(text: string): string[] {
    return text.split(',');
}

export const ordersArea: AreaDefinition = {
    screens: [
        { name: 'Cart', component: CartScreen, path: 'cart', requiresSignIn: true },
        {
            name: 'Checkout',
            component: CheckoutScreen,
            path: 'checkout/:storeIds',
            parse: { storeIds: parseIdList },
            requiresSignIn: true
        },
        {
            name: 'Payment',
            component: PaymentScreen,
            path: 'payment/:orderIds',
            parse: { orderIds: parseIdList },
            requiresSignIn: true
        },
        { name: 'OrderDetail', component: OrderDetailScreen, path: 'orders/:orderId', requiresSignIn: true },
        { name: 'Points', component: PointsScreen, path: 'points', requiresSignIn: true },
        { name: 'DocumentViewer', component: DocumentViewerScreen, path: 'document', requiresSignIn: true }
    ],
    tabs: [
        {
            name: 'Orders',
            component: OrdersScreen,
            path: 'orders',
            mode: 'buyer',
            order: 3,
            icon: 'receipt',
            useBadgeCount: useUnpaidOrderCount
        }
    ],
    useBackgroundSync: useOrderSync
};
