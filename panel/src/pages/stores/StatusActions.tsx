import { storeRoutes, type ManagedStore } from '@kho-zin/contract';
import { Button } from '@mantine/core';
import type { ReactElement } from 'react';
import { IoCheckmark, IoPauseCircleOutline, IoStar, IoStarOutline } from 'react-icons/io5';
import { askForReason, confirmAction } from '../../components';
import { useApiMutation } from '../../hooks';
import { STORE_QUERIES as invalidates } from './store-queries';

const DECLINE_REASONS = [
    'Ảnh giấy phép bị mờ hoặc thiếu góc',
    'Mã số thuế không khớp với giấy phép',
    'Địa chỉ không khớp với giấy phép'
];
const SUSPENSION_REASONS = ['Bán hàng không chính hãng', 'Để nhiều đơn chờ quá lâu', 'Theo yêu cầu của cửa hàng'];

export function ApplicationDecision({
    store: { id, name, version },
    onDone
}: {
    store: ManagedStore;
    onDone?: () => void;
}): ReactElement {
    const verify = useApiMutation(storeRoutes.verifyStore, { invalidates, successMessage: `Đã xác minh ${name}` });
    const decline = useApiMutation(storeRoutes.declineStore, {
        invalidates,
        successMessage: 'Đã từ chối hồ sơ',
        onSuccess: onDone
    });

    function askToDecline(): void {
        askForReason({
            title: `Từ chối hồ sơ của ${name}?`,
            message: 'Người đăng ký sẽ thấy lý do và có thể sửa rồi gửi lại.',
            confirmLabel: 'Từ chối hồ sơ',
            isDestructive: true,
            suggestions: DECLINE_REASONS,
            onConfirm: (reason) => decline.mutateAsync({ params: { id }, body: { version, reason } })
        });
    }

    return (
        <>
            <Button variant="outline" onClick={askToDecline}>
                Từ chối
            </Button>
            <Button
                leftSection={<IoCheckmark />}
                loading={verify.isPending}
                onClick={() => verify.mutate({ params: { id }, body: { version } }, { onSettled: onDone })}
            >
                Xác minh
            </Button>
        </>
    );
}

export function VerifiedStoreActions({ store: { id, name, isFeatured } }: { store: ManagedStore }): ReactElement {
    const suspend = useApiMutation(storeRoutes.suspendStore, { invalidates, successMessage: `Đã tạm ngưng ${name}` });
    const feature = useApiMutation(storeRoutes.setStoreFeatured, { invalidates });

    function askToSuspend(): void {
        askForReason({
            title: `Tạm ngưng ${name}?`,
            message:
                'Cửa hàng và sản phẩm bị ẩn khỏi tìm kiếm, khách không đặt được đơn mới. Nhân viên vẫn xử lý các đơn đã nhận.',
            confirmLabel: 'Tạm ngưng',
            isDestructive: true,
            suggestions: SUSPENSION_REASONS,
            onConfirm: (reason) => suspend.mutateAsync({ params: { id }, body: { reason } })
        });
    }

    return (
        <>
            <Button
                variant="default"
                leftSection={isFeatured ? <IoStar /> : <IoStarOutline />}
                loading={feature.isPending}
                onClick={() => feature.mutate({ params: { id }, body: { isFeatured: !isFeatured } })}
            >
                {isFeatured ? 'Bỏ nổi bật' : 'Đặt nổi bật'}
            </Button>
            <Button variant="outline" leftSection={<IoPauseCircleOutline />} onClick={askToSuspend}>
                Tạm ngưng
            </Button>
        </>
    );
}

export function RestoreStoreButton({ store: { id, name } }: { store: ManagedStore }): ReactElement {
    const restore = useApiMutation(storeRoutes.restoreStore, { invalidates, successMessage: `Đã mở lại ${name}` });

    function askToRestore(): void {
        confirmAction({
            title: `Mở lại ${name}?`,
            message: 'Cửa hàng và sản phẩm sẽ hiện lại với khách ngay.',
            confirmLabel: 'Mở lại',
            onConfirm: () => restore.mutateAsync({ params: { id } })
        });
    }

    return <Button onClick={askToRestore}>Mở lại cửa hàng</Button>;
}
