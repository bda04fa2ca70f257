import { SETUP_STEPS, type SetupStep } from '@kho-zin/contract';
import { Button, Group, Stack } from '@mantine/core';
import type { ReactElement } from 'react';
import type { IconType } from 'react-icons';
import {
    IoCallOutline,
    IoCheckmark,
    IoCloudUploadOutline,
    IoLayersOutline,
    IoMailOutline,
    IoStorefrontOutline
} from 'react-icons/io5';
import { Link } from 'react-router';
import { IconCircle, SectionCard, TextCell, ToneBadge } from '../../components';

const STEP_DETAILS: Record<
    SetupStep,
    { icon: IconType; title: string; description: string; action: string; path: string }
> = {
    hotline: {
        icon: IoCallOutline,
        title: 'Đặt số tổng đài 24/7',
        description: 'Khách gọi số này khi cần hỗ trợ kỹ thuật.',
        action: 'Đặt số',
        path: '/settings'
    },
    mail: {
        icon: IoMailOutline,
        title: 'Kiểm tra máy chủ thư',
        description: 'Mã xác nhận và tin đơn hàng được gửi qua e-mail.',
        action: 'Gửi thư thử',
        path: '/settings'
    },
    store: {
        icon: IoStorefrontOutline,
        title: 'Xác minh đại lý đầu tiên',
        description: 'Duyệt hồ sơ gửi từ ứng dụng, hoặc tự tạo đại lý.',
        action: 'Mở đại lý',
        path: '/stores'
    },
    catalog: {
        icon: IoCloudUploadOutline,
        title: 'Nhập bảng giá',
        description: 'Dùng ngay tệp Excel hoặc CSV của đại lý.',
        action: 'Nhập tệp',
        path: '/imports'
    },
    diagram: {
        icon: IoLayersOutline,
        title: 'Đăng sơ đồ đầu tiên',
        description: 'Tải hình, dán danh sách phụ tùng rồi gắn số.',
        action: 'Tạo sơ đồ',
        path: '/diagrams'
    }
};

export function SetupChecklist({ completedSteps }: { completedSteps: SetupStep[] }): ReactElement | null {
    if (completedSteps.length === SETUP_STEPS.length) return null;
    return (
        <SectionCard
            title="Chuẩn bị mở sàn"
            description="Làm xong các bước này là khách có thể mua hàng."
            actions={
                <ToneBadge tone="gold">
                    Đã xong {completedSteps.length}/{SETUP_STEPS.length}
                </ToneBadge>
            }
        >
            <Stack gap="sm">
                {SETUP_STEPS.map((step) => {
                    const { icon, title, description, action, path } = STEP_DETAILS[step];
                    const isComplete = completedSteps.includes(step);
                    return (
                        <Group key={step} gap="sm" wrap="nowrap">
                            <IconCircle icon={isComplete ? IoCheckmark : icon} tone={isComplete ? 'green' : 'brand'} />
                            <TextCell title={title} subtitle={isComplete ? 'Đã xong' : description} />
                            {!isComplete && (
                                <Button component={Link} to={path} size="xs" variant="light" ml="auto">
                                    {action}
                                </Button>
                            )}
                        </Group>
                    );
                })}
            </Stack>
        </SectionCard>
    );
}
