import type { AreaDefinition } from '../types';

export type DealerParamList = {
    DealerOrders: undefined;
    DealerPayments: undefined;
    DealerOrder: { orderId: string };
};

export const dealerArea: AreaDefinition = { screens: [] };
