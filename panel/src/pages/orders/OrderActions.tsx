import {
    formatMoney,
    formatNumber,
    ORDER_REASON_PRESETS,
    orderRoutes,
    type Order,
    type OrderAction
} from '@kho-zin/contract';
import { Button } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import { askForReason, confirmAction } from '../../components';
import { BatchModal, UnitClosureModal } from './FulfillmentModals';
import { useOrderMutation } from './useOrderMutation';

function describeCancellation({ status, pointsUsed, cashAccepted, cashRefunded }: Order): string {
    const paidAmount = cashAccepted - cashRefunded;
    const consequences = [
        status === 'delivered' && 'Hàng được nhập lại kho và phiếu lắp đặt chưa dùng bị hủy.',
        pointsUsed > 0 && `Khách được hoàn ${formatNumber(pointsUsed)} điểm.`,
        paidAmount > 0 && `Cửa hàng phải hoàn khách ${formatMoney(paidAmount)}.`,
        'Đơn đã hủy không mở lại được.'
    ];
    return consequences.filter(Boolean).join(' ');
}

function CancelButton({ order }: { order: Order }): ReactElement {
    const isReturn = order.actions.includes('return');
    const label = isReturn ? 'Nhận trả hàng' : 'Hủy đơn';
    const cancelOrder = useOrderMutation(orderRoutes.cancelOrder, isReturn ? 'Đã nhận trả hàng' : 'Đã hủy đơn');

    function askToCancel(): void {
        askForReason({
            title: `${label} ${order.code}?`,
            message: describeCancellation(order),
            confirmLabel: label,
            isDestructive: true,
            suggestions: isReturn
                ? ['Giao sai hàng', 'Hàng bị lỗi']
                : ORDER_REASON_PRESETS.decline.map((preset) => preset.vi),
            onConfirm: (reason) => cancelOrder.mutateAsync({ params: { id: order.id }, body: { reason } })
        });
    }

    return (
        <Button variant="outline" onClick={askToCancel}>
            {label}
        </Button>
    );
}

export function OrderActions({ order }: { order: Order }): ReactElement {
    const [modal, setModal] = useState<OrderAction | null>(null);
    const closeModal = (): void => setModal(null);
    const confirmOrder = useOrderMutation(orderRoutes.confirmOrder, 'Đã xác nhận đơn');
    const isAllowed = (action: OrderAction): boolean => order.actions.includes(action);

    function askToConfirm(): void {
        confirmAction({
            title: `Xác nhận đơn thay ${order.store.name}?`,
            message: 'Cửa hàng sẽ được báo để soạn hàng, và khách không tự hủy đơn được nữa.',
            confirmLabel: 'Xác nhận đơn',
            onConfirm: () => confirmOrder.mutateAsync({ params: { id: order.id } })
        });
    }

    return (
        <>
            {isAllowed('close_units') && (
                <Button variant="default" onClick={() => setModal('close_units')}>
                    Bớt hàng
                </Button>
            )}
            {(isAllowed('decline') || isAllowed('return')) && <CancelButton order={order} />}
            {isAllowed('confirm') && <Button onClick={askToConfirm}>Xác nhận đơn</Button>}
            {isAllowed('create_batch') && <Button onClick={() => setModal('create_batch')}>Tạo đợt giao</Button>}
            {modal === 'create_batch' && <BatchModal order={order} onClose={closeModal} />}
            {modal === 'close_units' && <UnitClosureModal order={order} onClose={closeModal} />}
        </>
    );
}
