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

export const ordersArea: AreaDefinition = { screens: [] };
