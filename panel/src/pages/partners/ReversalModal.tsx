import { formatNumber, partnerRoutes, redemptionReversalSchema, type ManagedRedemption } from '@kho-zin/contract';
import { Checkbox, Text, Textarea } from '@mantine/core';
import type { ReactElement } from 'react';
import { FormModal } from '../../components';
import { showSuccessToast, useApiMutation, useSchemaForm } from '../../hooks';
import { PARTNER_QUERIES } from './partner-queries';

export function ReversalModal({
    redemption,
    onClose
}: {
    redemption: ManagedRedemption;
    onClose: () => void;
}): ReactElement {
    const { id, code, rewardPoints, mechanicName, canReissue } = redemption;
    const reverse = useApiMutation(partnerRoutes.reverseRedemption, {
        invalidates: PARTNER_QUERIES,
        onSuccess: ({ unrecoveredPoints }) => {
            showSuccessToast(
                `Đã thu hồi ${formatNumber(rewardPoints - unrecoveredPoints)} trong ${formatNumber(rewardPoints)} điểm`
            );
            onClose();
        }
    });
    const form = useSchemaForm({
        schema: redemptionReversalSchema,
        initialValues: { reason: '', shouldReissue: canReissue },
        onSubmit: (body) => reverse.mutateAsync({ params: { id }, body })
    });
    return (
        <FormModal
            title={`Thu hồi lượt lắp đặt ${code}?`}
            submitLabel="Thu hồi"
            isDestructive
            form={form}
            onClose={onClose}
        >
            <Text>
                Phiếu bị hủy và {mechanicName ?? 'thợ'} bị trừ tối đa {formatNumber(rewardPoints)} điểm. Nếu số dư không
                đủ, phần còn thiếu được ghi lại. Không thể hoàn tác.
            </Text>
            <Textarea
                label="Lý do"
                description="Thợ của tiệm sẽ thấy lý do này."
                data-autofocus
                autosize
                minRows={2}
                {...form.getInputProps('reason')}
            />
            <Checkbox
                label="Cấp phiếu mới cho khách"
                description={!canReissue && 'Không cấp lại được vì đơn đã trả hàng hoặc khách đã xóa tài khoản.'}
                disabled={!canReissue}
                {...form.getInputProps('shouldReissue', { type: 'checkbox' })}
            />
        </FormModal>
    );
}
