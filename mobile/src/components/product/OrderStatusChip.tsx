import { ORDER_STATUS_LABELS, ORDER_STATUS_TONES, type OrderStatus } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useLanguage } from '../../hooks/useLanguage';
import { Chip } from '../ui';

export function OrderStatusChip({ status }: { status: OrderStatus }): ReactNode {
    const language = useLanguage();
    return <Chip tone={ORDER_STATUS_TONES[status]} label={ORDER_STATUS_LABELS[status][language]} />;
}
