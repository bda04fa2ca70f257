import { ORDER_STATUS_LABELS, ORDER_STATUS_TONES, type OrderStatus } from '@kho-zin/contract';
import type { ReactElement } from 'react';
import { ToneBadge } from '../../components';

export function OrderStatusBadge({ status }: { status: OrderStatus }): ReactElement {
    return <ToneBadge tone={ORDER_STATUS_TONES[status]}>{ORDER_STATUS_LABELS[status].vi}</ToneBadge>;
}
