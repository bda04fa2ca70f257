import type { ManagedUser } from '@kho-zin/contract';
import { Button } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import { IoRibbonOutline, IoSparklesOutline } from 'react-icons/io5';
import { useCurrentUser } from '../../hooks';
import { AccessMenu } from './AccessMenu';
import { PointsModal } from './PointsModal';
import { TierModal } from './TierModal';

export function UserActions({ user }: { user: ManagedUser }): ReactElement {
    const currentUser = useCurrentUser();
    const [openModal, setOpenModal] = useState<'tier' | 'points' | null>(null);
    const closeModal = (): void => setOpenModal(null);
    return (
        <>
            <Button variant="outline" leftSection={<IoRibbonOutline />} onClick={() => setOpenModal('tier')}>
                Đổi hạng
            </Button>
            <Button leftSection={<IoSparklesOutline />} onClick={() => setOpenModal('points')}>
                Điều chỉnh điểm
            </Button>
            {user.id !== currentUser?.id && <AccessMenu user={user} />}
            {openModal === 'tier' && <TierModal user={user} onClose={closeModal} />}
            {openModal === 'points' && <PointsModal user={user} onClose={closeModal} />}
        </>
    );
}
