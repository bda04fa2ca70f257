import {
    formatMoney,
    getSettlingAmount,
    PAYMENT_RECORD_ROUTES,
    cashRecordSchema,
    type Batch,
    type OrderHeader,
    type PaymentRecordAction
} from '@kho-zin/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmAmount } from '../../hooks/orders/useConfirmAmount';
import { useOrderMutation } from '../../hooks/orders/useOrderMutation';
import { useForm } from '../../hooks/useForm';
import { hasErrorCode } from '../../utils/ApiError';
import { MoneyField, TextField } from '../form';
import { BottomSheet, Button, Card, Text, ValueRow } from '../ui';
import { getBuyerName } from './buyerText';

interface PaymentRecordSheetProps {
    order: OrderHeader;
    action: PaymentRecordAction;
    /** Limits COD cash to one batch. */
    batch?: Batch;
    onClose: () => void;
}

/** Records a transfer, COD cash or a refund against the amount that was due when it opened. Open while mounted. */
export function PaymentRecordSheet({ order, action, batch, onClose }: PaymentRecordSheetProps): ReactNode {
    const { t } = useTranslation('dealer');
    const confirmAmount = useConfirmAmount();
    const [expectedAmount] = useState(getSettlingAmount(action, order, batch));
    const recordPayment = useOrderMutation(PAYMENT_RECORD_ROUTES[action], {
        successMessage: t(`record.${action}.done`),
        silentErrors: 'all'
    });
    const form = useForm({
        schema: cashRecordSchema,
        initialValues: { amount: expectedAmount || null, note: '', expectedDue: order.due, batchId: batch?.id },
        errorFields: { refund_exceeds_owed: 'amount' },
        onSubmit: async (body) => {
            const isRefusedByServer = action === 'pay_refund' && body.amount > expectedAmount;
            if (!isRefusedByServer && !(await confirmAmount(body.amount, expectedAmount))) return;
            await recordPayment.mutateAsync({ params: { id: order.id }, body }).catch((error: unknown) => {
                // Closing reveals the order's new state.
                if (hasErrorCode(error, 'order_state_conflict')) onClose();
                throw error;
            });
            onClose();
        }
    });
    return (
        <BottomSheet
            isOpen
            onClose={onClose}
            title={t(`actions.${action}`)}
            subtitle={`${order.code} · ${getBuyerName(order, t)}`}
            hasUnsavedChanges={form.hasUnsavedChanges}
            footer={
                <Button label={t(`record.${action}.submit`)} isBusy={form.isSubmitting} onPress={form.submitForm} />
            }
        >
            <Card variant="inset" padding="md" gap="xs">
                <ValueRow label={t(`record.${action}.expected`)} value={formatMoney(expectedAmount)} isTotal />
                <Text variant="caption" color="secondary">
                    {t(`record.${action}.hint`)}
                </Text>
            </Card>
            <MoneyField
                form={form}
                name="amount"
                label={t(action === 'pay_refund' ? 'record.refundedAmount' : 'record.receivedAmount')}
            />
            <TextField form={form} name="note" label={t('record.note')} placeholder={t('record.notePlaceholder')} />
        </BottomSheet>
    );
}
