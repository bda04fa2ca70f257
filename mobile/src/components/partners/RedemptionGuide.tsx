import { partnerRoutes } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../hooks/useApiQuery';
import { Card, Chip, IconCircle, Row, Text } from '../ui';

const STEPS = [
    { name: 'check', icon: 'qr-code-outline' },
    { name: 'install', icon: 'build-outline' },
    { name: 'confirm', icon: 'sparkles-outline' }
] as const;

export function RedemptionGuide(): ReactNode {
    const { t } = useTranslation('partners');
    const activity = useApiQuery(partnerRoutes.getPartnerActivity, {}).data;
    return (
        <Card variant="gold">
            <Row wrap justify="space-between">
                <Text variant="heading">{t('redeem.guideTitle')}</Text>
                {activity && (
                    <Chip
                        tone="gold"
                        label={t('redeem.today', {
                            count: activity.todayRedemptionCount,
                            maxCount: activity.maxDailyRedemptions
                        })}
                    />
                )}
            </Row>
            {STEPS.map(({ name, icon }) => (
                <Row key={name} gap="md">
                    <IconCircle icon={icon} />
                    <Text color="secondary" flex>
                        {t(`redeem.guide.${name}`)}
                    </Text>
                </Row>
            ))}
        </Card>
    );
}
