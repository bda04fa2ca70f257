import { STORE_STATUS_LABELS, STORE_STATUS_TONES, type ManagedStore } from '@kho-zin/contract';
import { Group } from '@mantine/core';
import type { ReactElement } from 'react';
import { IoStar } from 'react-icons/io5';
import { ToneBadge } from '../../components';

export function StoreBadges({ store: { status, isFeatured } }: { store: ManagedStore }): ReactElement {
    return (
        <Group gap={6}>
            <ToneBadge tone={STORE_STATUS_TONES[status]}>{STORE_STATUS_LABELS[status].vi}</ToneBadge>
            {isFeatured && status === 'verified' && (
                <ToneBadge tone="gold" icon={IoStar}>
                    Nổi bật
                </ToneBadge>
            )}
        </Group>
    );
}
