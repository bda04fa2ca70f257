import type { ReactElement } from 'react';
import { IoCreateOutline, IoTrashOutline } from 'react-icons/io5';
import { confirmAction, RowMenu } from '../../components';

interface VehicleRowMenuProps {
    name: string;
    onEdit: () => void;
    onDelete: () => Promise<unknown>;
}

export function VehicleRowMenu({ name, onEdit, onDelete }: VehicleRowMenuProps): ReactElement {
    const confirmDeletion = (): void =>
        confirmAction({
            title: `Xóa “${name}”?`,
            message: 'Chỉ xóa được khi mục này không còn được dùng ở đâu.',
            confirmLabel: 'Xóa',
            isDestructive: true,
            onConfirm: onDelete
        });
    return (
        <RowMenu
            rowName={name}
            actions={[
                { label: 'Sửa', icon: IoCreateOutline, onClick: onEdit },
                { label: 'Xóa', icon: IoTrashOutline, isDestructive: true, onClick: confirmDeletion }
            ]}
        />
    );
}
