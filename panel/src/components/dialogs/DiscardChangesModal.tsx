import { Modal, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { Z_INDEXES } from '../../theme/z-indexes';
import { DialogActions } from './DialogActions';

interface DiscardChangesModalProps {
    isOpen: boolean;
    onKeep: () => void;
    onDiscard: () => void;
}

export function DiscardChangesModal({ isOpen, onKeep, onDiscard }: DiscardChangesModalProps): ReactElement {
    return (
        <Modal opened={isOpen} onClose={onKeep} title="Bỏ thay đổi chưa lưu?" zIndex={Z_INDEXES.discardChanges}>
            <Text mb="md">Nội dung bạn vừa nhập chưa được lưu và sẽ mất.</Text>
            <DialogActions
                cancelLabel="Tiếp tục sửa"
                confirmLabel="Bỏ thay đổi"
                isDestructive
                onCancel={onKeep}
                onConfirm={onDiscard}
            />
        </Modal>
    );
}
