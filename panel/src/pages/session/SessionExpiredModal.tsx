import type { User } from '@kho-zin/contract';
import { Modal, noop, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { Z_INDEXES } from '../../theme/z-indexes';
import { SignInForm } from './SignInForm';

/** Covers the page and its dialogs without unmounting them, so unsaved input survives the new sign-in. */
export function SessionExpiredModal({ user }: { user: User }): ReactElement {
    return (
        <Modal
            opened
            onClose={noop}
            withCloseButton={false}
            title="Phiên đăng nhập đã kết thúc"
            zIndex={Z_INDEXES.sessionExpired}
            overlayProps={{ blur: 12 }}
        >
            <Text c="dimmed" mb="md">
                Đăng nhập lại để tiếp tục. Nội dung bạn đang nhập vẫn được giữ nguyên.
            </Text>
            <SignInForm initialLogin={user.email ?? user.phone ?? ''} />
        </Modal>
    );
}
