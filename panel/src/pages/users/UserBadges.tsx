import type { ManagedUser } from '@kho-zin/contract';
import { Group } from '@mantine/core';
import type { ReactElement } from 'react';
import { ToneBadge } from '../../components';
import { ACCOUNT_STATUS_LABELS, MEMBERSHIP_LABELS, TIER_NAMES } from './user-labels';

export function UserBadges({ user }: { user: ManagedUser }): ReactElement {
    return (
        <Group gap={6}>
            <ToneBadge tone={user.tier === 'RETAIL' ? 'neutral' : 'gold'}>{TIER_NAMES[user.tier]}</ToneBadge>
            {user.role !== 'buyer' && (
                <ToneBadge tone={user.role === 'admin' ? 'brand' : 'blue'}>{MEMBERSHIP_LABELS[user.role]}</ToneBadge>
            )}
            {user.suspendedAt && <ToneBadge tone="red">{ACCOUNT_STATUS_LABELS.suspended}</ToneBadge>}
            {user.deletionRequestedAt && <ToneBadge tone="amber">{ACCOUNT_STATUS_LABELS.deletion_pending}</ToneBadge>}
        </Group>
    );
}
