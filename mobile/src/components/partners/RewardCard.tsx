import { formatSignedNumber, type Redemption } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppMode } from '../../hooks/useAppMode';
import { Button, Card, IconCircle, Stack, Text } from '../ui';
import { Perforation } from '../vouchers/TicketParts';

export function RewardCard({ redemption, onNext }: { redemption: Redemption; onNext: () => void }): ReactNode {
    const { t } = useTranslation('partners');
    const { switchMode } = useAppMode();
    return (
        <Card testID="reward-card" variant="gold">
            <Stack accessible role="alert" gap="xs" padding="xs" align="center">
                <IconCircle icon="checkmark" tone="green" size={64} />
                <Text variant="title" align="center">
                    {t('redeem.successTitle')}
                </Text>
                <Text variant="display" color="gold" align="center">
                    {t('points', { points: formatSignedNumber(redemption.rewardPoints) })}
                </Text>
                <Text
                    variant="small"
                    color="secondary"
                    align="center"
                >{`${redemption.code} · ${redemption.part.name}`}</Text>
            </Stack>
            <Perforation />
            <Stack gap="xs">
                <Button label={t('redeem.next')} onPress={onNext} />
                <Button
                    variant="text"
                    size="medium"
                    icon="cart-outline"
                    label={t('redeem.spend')}
                    onPress={() => switchMode('buyer')}
                />
            </Stack>
        </Card>
    );
}
