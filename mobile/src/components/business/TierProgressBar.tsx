import { formatMoney, getTierProgress, type User } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProgressBar, Stack, Text } from '../ui';

interface TierProgressBarProps {
    user: Pick<User, 'tier' | 'spend12m'>;
    isOnBrand?: boolean;
}

export function TierProgressBar({ user, isOnBrand }: TierProgressBarProps): ReactNode {
    const { t } = useTranslation('business');
    const progress = getTierProgress(user.tier, user.spend12m);

    function getCaption(): string {
        if (!progress) return t('tierProgress.topTier');
        if (progress.remainingSpend === 0) return t('tierProgress.reached', { tier: progress.nextTier });
        return t('tierProgress.remaining', { amount: formatMoney(progress.remainingSpend), tier: progress.nextTier });
    }

    return (
        <Stack gap="sm">
            <ProgressBar
                progress={progress?.ratio ?? 1}
                label={t('tierProgress.label')}
                tone={isOnBrand ? 'onBrand' : 'gold'}
            />
            <Text variant="small" color={isOnBrand ? 'onBrandMuted' : 'secondary'}>
                {getCaption()}
            </Text>
        </Stack>
    );
}
