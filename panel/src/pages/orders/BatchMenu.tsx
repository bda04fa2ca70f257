import { ORDER_REASON_PRESETS, orderRoutes, type Batch, type BatchAction, type Order } from '@kho-zin/contract';
import { useState, type ReactElement } from 'react';
import {
    IoArrowUndoOutline,
    IoCashOutline,
    IoCreateOutline,
    IoFlagOutline,
    IoSendOutline,
    IoTrashOutline
} from 'react-icons/io5';
import { askForReason, confirmAction, RowMenu, type RowAction } from '../../components';
import { BatchModal, ShipBatchModal } from './FulfillmentModals';
import { PAYMENT_RECORD_TITLES, PaymentRecordModal } from './PaymentRecordModal';
import { useOrderMutation } from './useOrderMutation';

function useBatchDialogs({ id, number }: Batch): Record<'askToDeliver' | 'askToReturn' | 'askToDelete', () => void> {
    const deliverBatch = useOrderMutation(orderRoutes.deliverBatch, `Đã giao đợt ${number}`);
    const returnBatch = useOrderMutation(orderRoutes.returnBatch, `Đã nhập lại hàng đợt ${number}`);
    const deleteBatch = useOrderMutation(orderRoutes.deleteBatch, `Đã xóa đợt ${number}`);
    const params = { id };
    return {
        askToDeliver: () =>
            confirmAction({
                title: `Khách đã nhận đợt ${number}?`,
                message: 'Xác nhận rồi sẽ không đổi lại được.',
                confirmLabel: 'Đã giao',
                onConfirm: () => deliverBatch.mutateAsync({ params })
            }),
        askToReturn: () =>
            askForReason({
                title: `Đợt ${number} bị hoàn về?`,
                message: 'Hàng được nhập lại kho. Cửa hàng có thể gửi lại hoặc bớt khỏi đơn.',
                confirmLabel: 'Đã nhận lại hàng',
                isDestructive: true,
                suggestions: ORDER_REASON_PRESETS.returnBatch.map((preset) => preset.vi),
                onConfirm: (reason) => returnBatch.mutateAsync({ params, body: { reason } })
            }),
        askToDelete: () =>
            confirmAction({
                title: `Xóa đợt ${number}?`,
                message: 'Hàng vẫn ở trong đơn và có thể xếp vào đợt khác.',
                confirmLabel: 'Xóa đợt',
                isDestructive: true,
                onConfirm: () => deleteBatch.mutateAsync({ params })
            })
    };
}

export function BatchMenu({ order, batch }: { order: Order; batch: Batch }): ReactElement {
    const [modal, setModal] = useState<BatchAction | null>(null);
    const closeModal = (): void => setModal(null);
    const { askToDeliver, askToReturn, askToDelete } = useBatchDialogs(batch);
    const actions: (RowAction & { name: BatchAction })[] = [
        { name: 'ship', label: 'Gửi hàng', icon: IoSendOutline, onClick: () => setModal('ship') },
        { name: 'deliver', label: 'Xác nhận đã giao', icon: IoFlagOutline, onClick: askToDeliver },
        {
            name: 'record_cash',
            label: PAYMENT_RECORD_TITLES.record_cash,
            icon: IoCashOutline,
            onClick: () => setModal('record_cash')
        },
        { name: 'edit', label: 'Sửa đợt', icon: IoCreateOutline, onClick: () => setModal('edit') },
        {
            name: 'return',
            label: 'Hàng bị hoàn về',
            icon: IoArrowUndoOutline,
            isDestructive: true,
            onClick: askToReturn
        },
        { name: 'delete', label: 'Xóa đợt', icon: IoTrashOutline, isDestructive: true, onClick: askToDelete }
    ];
    return (
        <>
            <RowMenu
                rowName={`đợt ${batch.number}`}
                actions={actions.filter(({ name }) => batch.actions.includes(name))}
            />
            {modal === 'ship' && <ShipBatchModal batch={batch} onClose={closeModal} />}
            {modal === 'edit' && <BatchModal order={order} batch={batch} onClose={closeModal} />}
            {modal === 'record_cash' && (
                <PaymentRecordModal order={order} batch={batch} action={modal} onClose={closeModal} />
            )}
        </>
    );
}
