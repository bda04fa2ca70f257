import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmAction } from '../../stores/dialogStore';
import { MenuCard, MenuRow } from '../ui';

export function LeaveTeamCard({ teamName, onLeave }: { teamName: string; onLeave: () => void }): ReactNode {
    const { t } = useTranslation('stores');

    async function confirmLeaving(): Promise<void> {
        const isConfirmed = await confirmAction({
            title: t('team.leave.title', { teamName }),
            message: t('team.leave.message'),
            confirmLabel: t('team.leave.action'),
            isDestructive: true
        });
        if (isConfirmed) onLeave();
    }

    return (
        <MenuCard>
            <MenuRow
                icon="exit-outline"
                tone="red"
                title={t('team.leave.action')}
                onPress={() => void confirmLeaving()}
            />
        </MenuCard>
    );
}
