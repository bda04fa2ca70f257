import { formatMoney, formatNumber, type User } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TierProgressBar } from '../../components/business';
import { TierLadder } from '../../components/business/TierLadder';
import {
    GradientCard,
    IconCircle,
    MenuCard,
    MenuRow,
    Row,
    Screen,
    ScreenHeader,
    SectionHeader,
    Stack,
    Text,
    ValueBlock
} from '../../components/ui';
import { useCurrentUserQuery } from '../../hooks/useCurrentUser';
import type { ScreenProps } from '../../navigation/types';

const TIER_RULES = [
    { name: 'spend', icon: 'cube-outline' },
    { name: 'promotion', icon: 'trending-up' },
    { name: 'prices', icon: 'pricetags-outline' },
    { name: 'vouchers', icon: 'ticket-outline' }
] as const;

const POINTS_RULES = [
    { name: 'value', icon: 'sparkles-outline' },
    { name: 'earning', icon: 'construct-outline' },
    { name: 'refund', icon: 'arrow-undo-outline' }
] as const;

function TierHero({ user }: { user: User }): ReactNode {
    const { t } = useTranslation('business');
    const isRetail = user.tier === 'RETAIL';
    return (
        <GradientCard>
            <Row gap="md">
                <IconCircle icon={isRetail ? 'pricetag' : 'crown'} tone="gold" size={52} />
                <Stack flex>
                    <Text variant="small" color="onBrandMuted">
                        {t('tier.yours')}
                    </Text>
                    <Text role="heading" variant="headline" color="onBrand">
                        {isRetail ? t('tier.retailName') : t('tier.name', { tier: user.tier })}
                    </Text>
                </Stack>
            </Row>
            <ValueBlock
                label={t('tier.spend')}
                value={formatMoney(user.spend12m)}
                valueVariant="title"
                valueColor="goldOnBrand"
                isOnBrand
            />
            <TierProgressBar user={user} isOnBrand />
        </GradientCard>
    );
}

export function TierScreen({ navigation }: ScreenProps<'Tier'>): ReactNode {
    const { t } = useTranslation('business');
    const { data: user, refetch } = useCurrentUserQuery();
    return (
        <Screen header={<ScreenHeader title={t('tier.title')} />} onRefresh={user && refetch}>
            {user && <TierHero user={user} />}
            <SectionHeader title={t('tier.ladder')} />
            <TierLadder currentTier={user?.tier ?? 'RETAIL'} />
            <SectionHeader title={t('tier.rulesTitle')} />
            <MenuCard>
                {TIER_RULES.map(({ name, icon }) => (
                    <MenuRow
                        key={name}
                        icon={icon}
                        title={t(`tier.rules.${name}.title`)}
                        subtitle={t(`tier.rules.${name}.body`)}
                    />
                ))}
            </MenuCard>
            <SectionHeader title={t('tier.pointsTitle')} />
            <MenuCard>
                {POINTS_RULES.map(({ name, icon }) => (
                    <MenuRow
                        key={name}
                        icon={icon}
                        tone="gold"
                        title={t(`tier.rules.${name}.title`)}
                        subtitle={t(`tier.rules.${name}.body`)}
                    />
                ))}
                {user && (
                    <MenuRow
                        icon="time-outline"
                        tone="gold"
                        title={t('tier.pointsHistory')}
                        subtitle={t('tier.pointsBalance', { points: formatNumber(user.pointsBalance) })}
                        onPress={() => navigation.navigate('Points')}
                    />
                )}
            </MenuCard>
        </Screen>
    );
}
