import {
    formatDateTime,
    formatMoney,
    formatPhoneNumber,
    getSettlingAmount,
    MAX_PROOF_REJECTIONS,
    ORDER_REASON_PRESETS,
    orderRoutes,
    type OrderHeader,
    type PaymentProof
} from '@kho-zin/contract';
import { Button, SimpleGrid, Stack, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { askForReason, DetailList, FormModal, MoneyInput, ProtectedImage } from '../../components';
import { useApiQuery, useSchemaForm } from '../../hooks';
import { useAmountConfirmation } from './useAmountConfirmation';
import { useOrderMutation } from './useOrderMutation';

export interface ProofReview {
    order: OrderHeader;
    proof: Pick<PaymentProof, 'id' | 'amount' | 'imageUrl' | 'createdAt'>;
}

type ProofReviewProps = ProofReview & { onClose: () => void };

function RejectProofButton({ order, proof, onClose }: ProofReviewProps): ReactElement {
    const rejectProof = useOrderMutation(orderRoutes.rejectProof, 'Đã từ chối ảnh chuyển khoản');

    function askToReject(): void {
        onClose();
        askForReason({
            title: `Từ chối ảnh của đơn ${order.code}?`,
            message: `Khách sẽ thấy lý do. Đơn chưa xác nhận sẽ tự hủy ở lần từ chối thứ ${MAX_PROOF_REJECTIONS}.`,
            confirmLabel: 'Từ chối ảnh',
            isDestructive: true,
            suggestions: ORDER_REASON_PRESETS.rejectProof.map((preset) => preset.vi),
            onConfirm: (reason) =>
                rejectProof.mutateAsync({ params: { id: order.id, proofId: proof.id }, body: { reason } })
        });
    }

    return (
        <Button variant="light" color="red" mt="auto" onClick={askToReject}>
            Từ chối ảnh này
        </Button>
    );
}

export function ProofReviewModal({ order, proof, onClose }: ProofReviewProps): ReactElement {
    const params = { id: order.id, proofId: proof.id };
    const currentOrder = useApiQuery(orderRoutes.getOrder, { params: { id: order.id } }).data;
    const account = currentOrder?.bankAccount;
    const amountDue = getSettlingAmount('record_transfer', currentOrder ?? order);
    const { requireConfirmation, renderWarning } = useAmountConfirmation(amountDue);
    const approveProof = useOrderMutation(orderRoutes.approveProof, 'Đã duyệt chuyển khoản', onClose);
    const form = useSchemaForm({
        schema: requireConfirmation(orderRoutes.approveProof.body),
        initialValues: { amount: proof.amount },
        onSubmit: (body) => approveProof.mutateAsync({ params, body })
    });
    return (
        <FormModal
            title={`Duyệt chuyển khoản ${order.code}`}
            submitLabel="Duyệt"
            size={880}
            form={form}
            onClose={onClose}
        >
            <SimpleGrid cols={2} spacing="lg">
                {proof.imageUrl && <ProtectedImage url={proof.imageUrl} alt="Ảnh chuyển khoản" height={460} />}
                <Stack gap="sm">
                    <div>
                        <Text size="xs" c="dimmed">
                            Cần thu
                        </Text>
                        <Text fz={28} fw={800} lh={1.3} c="brand">
                            {formatMoney(amountDue)}
                        </Text>
                    </div>
                    <DetailList
                        items={[
                            {
                                label: 'Khách báo',
                                value: `${formatMoney(proof.amount)} · ${formatDateTime(proof.createdAt)}`
                            },
                            {
                                label: 'Tài khoản nhận',
                                value: account && `${account.bankName} · ${account.accountNumber}`
                            },
                            {
                                label: 'Cửa hàng',
                                value: `${order.store.name} · ${formatPhoneNumber(order.store.phone)}`
                            }
                        ]}
                    />
                    <MoneyInput label="Số tiền thực nhận" data-autofocus {...form.getInputProps('amount')} />
                    {!approveProof.isPending && renderWarning(form.values.amount)}
                    <RejectProofButton order={order} proof={proof} onClose={onClose} />
                </Stack>
            </SimpleGrid>
        </FormModal>
    );
}
