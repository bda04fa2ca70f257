import type { OrderHeader } from '@kho-zin/contract';
import type { TFunction } from 'i18next';

export function getBuyerName({ buyer, address }: OrderHeader, t: TFunction<'dealer'>): string {
    return buyer?.displayName ?? address?.name ?? t('buyer.erased');
}

export function describeBuyer(order: OrderHeader, t: TFunction<'dealer'>): string {
    const name = getBuyerName(order, t);
    return order.tier === 'RETAIL' ? name : `${name} · ${order.tier}`;
}
