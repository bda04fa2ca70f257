import type { OrderStatus } from '@kho-zin/contract';
import type { IconName } from '../ui';

export const ORDER_STATUS_ICONS: Record<OrderStatus, IconName> = {
    pending_payment: 'wallet-outline',
    awaiting_confirmation: 'hourglass-outline',
    confirmed: 'cube-outline',
    shipping: 'truck',
    delivered: 'flag-outline',
    cancelled: 'close-circle-outline'
};
