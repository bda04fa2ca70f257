import { PARTNER_STATUS_LABELS, partnerRoutes, type ManagedPartner } from '@kho-zin/contract';
import { Button, Group, Modal, Stack, Text } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import { IoCheckmark } from 'react-icons/io5';
import { askForReason } from '../../components';
import { showSuccessToast, useApiMutation } from '../../hooks';
import { PARTNER_QUERIES } from './partner-queries';
import { PartnerDetailList, PartnerPhotos } from './PartnerProfile';

const REASON_DIALOGS = {
    request_info: {
        title: 'Hồ sơ cần bổ sung gì?',
        message: 'Hồ sơ rời hàng chờ và trở lại khi tiệm gửi bản bổ sung.',
        label: 'Nội dung cần bổ sung',
        confirmLabel: 'Gửi yêu cầu',
        suggestions: ['Cần ảnh mặt tiền thấy rõ biển hiệu', 'Cần ảnh khu sửa chữa', 'Chưa gọi được số của tiệm']
    },
    reject: {
        title: 'Từ chối hồ sơ này?',
        message: 'Người đăng ký sẽ thấy lý do và có thể sửa rồi gửi lại.',
        confirmLabel: 'Từ chối hồ sơ',
        isDestructive: true,
        suggestions: ['Địa chỉ không phải tiệm sửa xe', 'Ảnh không phải của tiệm', 'Tiệm đã là đối tác']
    }
};

export function ApplicationModal({ partner, onClose }: { partner: ManagedPartner; onClose: () => void }): ReactElement {
    // A snapshot that ignores refetches, so that the server refuses a decision on details that changed meanwhile.
    const [application] = useState(partner);
    const { id, name, version } = application;
    const decide = useApiMutation(partnerRoutes.decidePartnerStatus, {
        invalidates: PARTNER_QUERIES,
        onSuccess: ({ status, partnerCode }) => {
            showSuccessToast([name, PARTNER_STATUS_LABELS[status].vi, partnerCode].filter(Boolean).join(' · '));
            onClose();
        }
    });

    function askToReturn(action: keyof typeof REASON_DIALOGS): void {
        askForReason({
            ...REASON_DIALOGS[action],
            onConfirm: (reason) => decide.mutateAsync({ params: { id }, body: { action, version, reason } })
        });
    }

    function certifyPartner(): void {
        decide.mutate({ params: { id }, body: { action: 'certify', version } }, { onError: onClose });
    }

    return (
        <Modal opened title={`Duyệt hồ sơ ${name}`} size={640} onClose={onClose}>
            <Stack>
                <PartnerPhotos photoIds={application.photoIds} />
                <PartnerDetailList partner={application} />
                <Text size="xs" c="dimmed">
                    Sau khi chứng nhận, tiệm có mã đối tác, hiện trong danh bạ và nhận được phiếu lắp đặt.
                </Text>
                <Group gap="sm" grow>
                    <Button variant="default" onClick={() => askToReturn('reject')}>
                        Từ chối
                    </Button>
                    <Button variant="outline" onClick={() => askToReturn('request_info')}>
                        Yêu cầu bổ sung
                    </Button>
                    <Button leftSection={<IoCheckmark />} loading={decide.isPending} onClick={certifyPartner}>
                        Chứng nhận
                    </Button>
                </Group>
            </Stack>
        </Modal>
    );
}
