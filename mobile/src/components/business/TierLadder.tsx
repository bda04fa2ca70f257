import { formatMoney, radii, spacing, TIER_THRESHOLDS, TIERS, type Tier } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createStyles } from '../../hooks/useTheme';
import { Card, Chip, IconCircle, Row, Stack, Text } from '../ui';

function LadderStep({ tier, currentTier }: { tier: Tier; currentTier: Tier }): ReactNode {
    const { t } = useTranslation('business');
    const styles = useStyles();
    const isCurrent = tier === currentTier;
    const isReached = TIERS.indexOf(tier) <= TIERS.indexOf(currentTier);
    const isRetail = tier === 'RETAIL';
    return (
        <Row gap="md" style={[styles.step, isCurrent && styles.currentStep]}>
            <IconCircle icon={isRetail ? 'pricetag' : 'crown'} tone={isReached ? 'gold' : 'neutral'} />
            <Row flex wrap gap="xs" justify="space-between">
                <Stack>
                    <Text variant="subheading">{isRetail ? t('tier.retailName') : t('tier.name', { tier })}</Text>
                    <Text variant="caption" color="secondary">
                        {isRetail
                            ? t('tier.retailStep')
                            : t('tier.threshold', { amount: formatMoney(TIER_THRESHOLDS[tier]) })}
                    </Text>
                </Stack>
                {isCurrent && <Chip label={t('tier.current')} tone="gold" icon="checkmark" />}
            </Row>
        </Row>
    );
}

export function TierLadder({ currentTier }: { currentTier: Tier }): ReactNode {
    return (
        <Card padding="sm" gap="none">
            {TIERS.map((tier) => (
                <LadderStep key={tier} tier={tier} currentTier={currentTier} />
            ))}
        </Card>
    );
}

const useStyles = createStyles(({ colors }) => ({
    step: { padding: spacing.sm, borderRadius: radii.field, borderWidth: 1.5, borderColor: colors.surface },
    currentStep: { borderColor: colors.goldBorder }
}));
