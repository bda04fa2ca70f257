import { useOrderSync } from '../../hooks/orders/useOrderSync';
import { DocumentViewerScreen } from '../../screens/orders/DocumentViewerScreen';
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

export const ordersArea: AreaDefinition = {
    screens: [{ name: 'DocumentViewer', component: DocumentViewerScreen, path: 'document', requiresSignIn: true }],
    useBackgroundSync: useOrderSync
};
