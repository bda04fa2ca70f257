import {
    formatMoney,
    formatNumber,
    formatPhoneNumber,
    gradients,
    palette,
    radii,
    spacing,
    type User
} from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { getInitials } from '../../utils/names';
import { TierProgressBar } from '../business';
import { Gradient, GradientCard, Icon, Row, Stack, Text, Touchable, type IconName } from '../ui';

const INITIALS_SIZE = 56;

interface StatTileProps {
    icon: IconName;
    label: string;
    value: string;
    onPress: () => void;
}

function StatTile({ icon, label, value, onPress }: StatTileProps): ReactNode {
    return (
        <Touchable onPress={onPress} style={styles.tile}>
            <Row gap="xs" justify="space-between">
                <Text shrink variant="caption" color="onBrandMuted">
                    {label}
                </Text>
                <Icon name="chevron-forward" size={14} color="onBrandMuted" />
            </Row>
            <Row gap="xs">
                <Icon name={icon} size={18} color="goldOnBrand" />
                <Text shrink variant="title" color="goldOnBrand">
                    {value}
                </Text>
            </Row>
        </Touchable>
    );
}

export function AccountCard({ user }: { user: User }): ReactNode {
    const { t } = useTranslation('account');
    const { navigate } = useAppNavigation();
    return (
        <GradientCard gap="lg">
            <Touchable accessibilityHint={t('profile.title')} onPress={() => navigate('Profile')}>
                <Row gap="md">
                    <Gradient aria-hidden colors={gradients.gold} style={styles.initials}>
                        <Text variant="title" color="onGold" maxFontSizeMultiplier={1}>
                            {getInitials(user.displayName)}
                        </Text>
                    </Gradient>
                    <Stack flex>
                        <Text variant="title" color="onBrand" numberOfLines={2}>
                            {user.displayName}
                        </Text>
                        <Text variant="small" color="onBrandMuted" numberOfLines={1}>
                            {user.phone ? formatPhoneNumber(user.phone) : user.email}
                        </Text>
                    </Stack>
                    <Icon name="create-outline" color="onBrand" />
                </Row>
            </Touchable>
            <Row align="stretch" wrap>
                <StatTile
                    icon={user.tier === 'RETAIL' ? 'pricetag' : 'crown'}
                    label={t('card.tier')}
                    value={user.tier === 'RETAIL' ? t('card.retailTier') : user.tier}
                    onPress={() => navigate('Tier')}
                />
                <StatTile
                    icon="sparkles"
                    label={t('card.points')}
                    value={formatNumber(user.pointsBalance)}
                    onPress={() => navigate('Points')}
                />
            </Row>
            <Stack gap="sm">
                <Row justify="space-between" wrap gap="xs">
                    <Text variant="small" color="onBrandMuted">
                        {t('card.spend')}
                    </Text>
                    <Text variant="subheading" color="onBrand">
                        {formatMoney(user.spend12m)}
                    </Text>
                </Row>
                <TierProgressBar user={user} isOnBrand />
            </Stack>
        </GradientCard>
    );
}

const styles = StyleSheet.create({
    initials: {
        width: INITIALS_SIZE,
        height: INITIALS_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.pill
    },
    tile: {
        flexGrow: 1,
        minWidth: '45%',
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.sm,
        borderRadius: radii.card,
        backgroundColor: palette.shadeOverlay
    }
});
