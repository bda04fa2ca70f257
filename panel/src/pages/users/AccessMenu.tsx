import { adminRoutes, type ManagedUser } from '@kho-zin/contract';
import { Code, Stack, Text } from '@mantine/core';
import { modals } from '@mantine/modals';
import type { ReactElement } from 'react';
import { IoKeyOutline, IoLockClosedOutline, IoLockOpenOutline, IoShieldOutline } from 'react-icons/io5';
import { askForReason, confirmAction, RowMenu, type RowAction } from '../../components';
import { useUserMutation } from './useUserMutation';

function showGeneratedPassword(password: string): void {
    modals.open({
        title: 'Mật khẩu mới',
        closeOnClickOutside: false,
        children: (
            <Stack>
                <Code block fz="xl" fw={700} ta="center">
                    {password}
                </Code>
                <Text>Đọc cho khách và nhắc khách đổi mật khẩu sau khi đăng nhập. Mật khẩu chỉ hiện một lần.</Text>
            </Stack>
        )
    });
}

function usePasswordAction({ id }: ManagedUser): RowAction {
    const replacePassword = useUserMutation(adminRoutes.replaceUserPassword, 'Đã cấp lại mật khẩu');
    const label = 'Cấp lại mật khẩu';
    const onClick = (): void =>
        askForReason({
            title: label,
            message: 'Hãy gọi lại đúng số đã đăng ký để chắc chắn đó là chủ tài khoản. Mọi thiết bị sẽ bị đăng xuất.',
            confirmLabel: label,
            onConfirm: async (reason) =>
                showGeneratedPassword(
                    (await replacePassword.mutateAsync({ params: { id }, body: { reason } })).password
                )
        });
    return { label, icon: IoKeyOutline, onClick };
}

function useAdminAction({ id, displayName, role }: ManagedUser): RowAction {
    const setAdmin = useUserMutation(adminRoutes.setUserAdmin, 'Đã đổi quyền quản trị');
    const isAdmin = role === 'admin';
    const label = isAdmin ? 'Thu hồi quyền quản trị' : 'Cấp quyền quản trị';
    const onClick = (): void =>
        confirmAction({
            title: label,
            message: isAdmin
                ? `${displayName} sẽ không vào được trang quản trị nữa.`
                : `${displayName} sẽ xem và sửa được mọi dữ liệu trong trang quản trị.`,
            confirmLabel: label,
            onConfirm: () => setAdmin.mutateAsync({ params: { id }, body: { isAdmin: !isAdmin } })
        });
    return { label, icon: IoShieldOutline, onClick };
}

function useSuspensionAction({ id, suspendedAt }: ManagedUser): RowAction {
    const suspend = useUserMutation(adminRoutes.suspendUser, 'Đã khóa tài khoản');
    const restore = useUserMutation(adminRoutes.restoreUser, 'Đã mở khóa tài khoản');
    if (suspendedAt)
        return {
            label: 'Mở khóa tài khoản',
            icon: IoLockOpenOutline,
            onClick: () => restore.mutate({ params: { id } })
        };
    const label = 'Khóa tài khoản';
    const onClick = (): void =>
        askForReason({
            title: label,
            message: 'Tài khoản bị đăng xuất ngay và không đăng nhập được cho đến khi mở khóa.',
            confirmLabel: label,
            isDestructive: true,
            onConfirm: (reason) => suspend.mutateAsync({ params: { id }, body: { reason } })
        });
    return { label, icon: IoLockClosedOutline, isDestructive: true, onClick };
}

export function AccessMenu({ user }: { user: ManagedUser }): ReactElement {
    const passwordAction = usePasswordAction(user);
    const adminAction = useAdminAction(user);
    const suspensionAction = useSuspensionAction(user);
    return (
        <RowMenu
            rowName={user.displayName}
            actions={[user.role !== 'admin' && passwordAction, adminAction, suspensionAction]}
        />
    );
}
