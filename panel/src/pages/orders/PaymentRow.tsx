import {
    formatDateTime,
    formatMoney,
    formatNumber,
    orderRoutes,
    PROOF_KIND_LABELS,
    PROOF_STATUS_LABELS,
    PROOF_STATUS_TONES,
    type Order,
    type PaymentProof
} from '@kho-zin/contract';
import { Button, Group } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactElement } from 'react';
import { IoTrashOutline } from 'react-icons/io5';
import { confirmAction, IconButton, ProtectedImage, TextCell, ToneBadge } from '../../components';
import { ProofReviewModal } from './ProofReviewModal';
import { useOrderMutation } from './useOrderMutation';

interface PaymentRowProps {
    order: Order;
    proof: PaymentProof;
}

function describePayment({ createdAt, amount, claimedAmount, rejectionReason }: PaymentProof): string {
    const claimText = claimedAmount !== null && claimedAmount !== amount && `Khách báo ${formatMoney(claimedAmount)}`;
    return [formatDateTime(createdAt), claimText, rejectionReason].filter(Boolean).join(' · ');
}

function DeletePointsButton({ order, proof }: PaymentRowProps): ReactElement {
    const deleteProof = useOrderMutation(orderRoutes.deleteProof, 'Đã hoàn điểm cho khách');

    function askToDelete(): void {
        confirmAction({
            title: 'Xóa thanh toán bằng điểm?',
            message: `Khách được hoàn ${formatNumber(order.pointsUsed)} điểm và tổng đơn tăng lên ${formatMoney(order.total + order.pointsUsed)}. Không dùng lại điểm cho đơn này được.`,
            confirmLabel: 'Xóa và hoàn điểm',
            isDestructive: true,
            onConfirm: () => deleteProof.mutateAsync({ params: { id: order.id, proofId: proof.id } })
        });
    }

    return <IconButton icon={IoTrashOutline} label="Xóa thanh toán bằng điểm" onClick={askToDelete} />;
}

export function PaymentRow({ order, proof }: PaymentRowProps): ReactElement {
    const [isReviewing, review] = useDisclosure();
    const { kind, status, imageUrl, actions } = proof;
    return (
        <Group gap="sm" wrap="nowrap">
            {imageUrl && <ProtectedImage url={imageUrl} alt="Ảnh chuyển khoản" width={56} height={56} />}
            <TextCell
                title={`${PROOF_KIND_LABELS[kind].vi} · ${formatMoney(proof.amount)}`}
                subtitle={describePayment(proof)}
            />
            <Group gap={4} wrap="nowrap" ml="auto" flex="none">
                {kind === 'points' && actions.includes('delete') && <DeletePointsButton order={order} proof={proof} />}
                {actions.includes('approve') ? (
                    <Button size="xs" onClick={review.open}>
                        Xem và duyệt
                    </Button>
                ) : (
                    <ToneBadge tone={PROOF_STATUS_TONES[status]}>{PROOF_STATUS_LABELS[status].vi}</ToneBadge>
                )}
            </Group>
            {isReviewing && <ProofReviewModal order={order} proof={proof} onClose={review.close} />}
        </Group>
    );
}
