import { isActivePartnerStatus, partnerRoutes, type ManagedPartner } from '@kho-zin/contract';
import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactElement } from 'react';
import { IoCreateOutline, IoPauseCircleOutline } from 'react-icons/io5';
import { askForReason, confirmAction } from '../../components';
import { useApiMutation } from '../../hooks';
import { ApplicationModal } from './ApplicationModal';
import { ListingModal } from './ListingModal';
import { PARTNER_QUERIES } from './partner-queries';

const SUSPENSION_REASONS = ['Thu tiền công của khách có phiếu', 'Xác nhận phiếu khi chưa lắp', 'Theo yêu cầu của tiệm'];

export function PartnerActions({ partner }: { partner: ManagedPartner }): ReactElement {
    const { id, name, status } = partner;
    const [isEditing, editor] = useDisclosure();
    const [isReviewing, review] = useDisclosure();
    const decide = useApiMutation(partnerRoutes.decidePartnerStatus, {
        invalidates: PARTNER_QUERIES,
        successMessage: `Đã đổi trạng thái của ${name}`
    });

    function askToSuspend(): void {
        askForReason({
            title: `Tạm ngưng ${name}?`,
            message: 'Tiệm bị ẩn khỏi danh bạ và không nhận được phiếu. Thợ vẫn giữ và dùng được điểm đã có.',
            confirmLabel: 'Tạm ngưng',
            isDestructive: true,
            suggestions: SUSPENSION_REASONS,
            onConfirm: (reason) => decide.mutateAsync({ params: { id }, body: { action: 'suspend', reason } })
        });
    }

    function askToRestore(): void {
        confirmAction({
            title: `Mở lại ${name}?`,
            message: 'Tiệm hiện lại trong danh bạ và nhận được phiếu ngay, với mã đối tác cũ.',
            confirmLabel: 'Mở lại',
            onConfirm: () => decide.mutateAsync({ params: { id }, body: { action: 'restore' } })
        });
    }

    return (
        <>
            {isActivePartnerStatus(status) && (
                <Button variant="default" leftSection={<IoCreateOutline />} onClick={editor.open}>
                    Sửa thông tin
                </Button>
            )}
            {status === 'certified' && (
                <Button variant="outline" leftSection={<IoPauseCircleOutline />} onClick={askToSuspend}>
                    Tạm ngưng
                </Button>
            )}
            {status === 'suspended' && <Button onClick={askToRestore}>Mở lại đối tác</Button>}
            {status === 'submitted' && <Button onClick={review.open}>Duyệt hồ sơ</Button>}
            {isEditing && <ListingModal partner={partner} onClose={editor.close} />}
            {isReviewing && <ApplicationModal partner={partner} onClose={review.close} />}
        </>
    );
}
