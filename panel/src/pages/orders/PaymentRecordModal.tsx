import {
    cashRecordSchema,
    formatMoney,
    getSettlingAmount,
    PAYMENT_RECORD_ROUTES,
    type Batch,
    type OrderHeader,
    type PaymentRecordAction
} from '@kho-zin/contract';
import { TextInput } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import { DetailList, FormModal, MoneyInput } from '../../components';
import { useSchemaForm } from '../../hooks';
import { useAmountConfirmation } from './useAmountConfirmation';
import { useOrderMutation } from './useOrderMutation';

export const PAYMENT_RECORD_TITLES: Record<PaymentRecordAction, string> = {
    record_transfer: 'Ghi nhận chuyển khoản',
    record_cash: 'Ghi nhận tiền thu hộ',
    pay_refund: 'Ghi nhận hoàn tiền'
};

interface PaymentRecordModalProps {
    order: OrderHeader;
    action: PaymentRecordAction;
    /** Limits COD cash to one batch. */
    batch?: Batch;
    onClose: () => void;
}

/** Records a transfer, COD cash or a refund against the amount that was due when it opened. */
export function PaymentRecordModal({ order, action, batch, onClose }: PaymentRecordModalProps): ReactElement {
    const [expectedAmount] = useState(getSettlingAmount(action, order, batch));
    const [expectedDue] = useState(order.due);
    const isRefund = action === 'pay_refund';
    const { requireConfirmation, renderWarning } = useAmountConfirmation(expectedAmount);
    const recordPayment = useOrderMutation(PAYMENT_RECORD_ROUTES[action], 'Đã ghi nhận', onClose);
    const form = useSchemaForm({
        schema: requireConfirmation(cashRecordSchema),
        initialValues: { amount: expectedAmount, note: '' },
        toInput: (values) => ({ ...values, expectedDue, batchId: batch?.id }),
        onSubmit: (body) => recordPayment.mutateAsync({ params: { id: order.id }, body })
    });
    return (
        <FormModal
            title={PAYMENT_RECORD_TITLES[action]}
            submitLabel="Ghi nhận"
            size={520}
            form={form}
            onClose={onClose}
        >
            <DetailList
                items={[
                    { label: 'Đơn hàng', value: order.code },
                    { label: 'Cửa hàng', value: order.store.name },
                    { label: isRefund ? 'Cần hoàn' : 'Cần thu', value: formatMoney(expectedAmount) }
                ]}
            />
            <MoneyInput
                label={isRefund ? 'Số tiền cửa hàng đã hoàn' : 'Số tiền thực nhận'}
                max={isRefund ? expectedAmount : undefined}
                clampBehavior="strict"
                data-autofocus
                {...form.getInputProps('amount')}
            />
            {renderWarning(form.values.amount)}
            <TextInput
                label="Ghi chú"
                description="Không bắt buộc. Khách và cửa hàng đều thấy."
                {...form.getInputProps('note')}
            />
        </FormModal>
    );
}
