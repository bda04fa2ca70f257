import { formatNumber, getDayPeriod, MIN_TOUCH_TARGET, palette, radii, spacing } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useNow } from '../../hooks/useNow';
import { HeaderActions } from '../layout/HeaderActions';
import { BrandHeader, Icon, IconButton, Row, SearchButton, Text, Touchable, type ButtonAction } from '../ui';

const GREETING_REFRESH_MS = 60_000;

function AccountPill({ icon, label, onPress }: Required<ButtonAction>): ReactNode {
    return (
        <Touchable onPress={onPress} style={styles.pillTarget}>
            <Row style={styles.pill}>
                <Icon name={icon} size={14} color="goldOnBrand" />
                <Text variant="label" color="goldOnBrand" style={styles.pillLabel}>
                    {label}
                </Text>
                <Icon name="chevron-forward" size={14} color="goldOnBrand" />
            </Row>
        </Touchable>
    );
}

export function HomeHeader(): ReactNode {
    const { t } = useTranslation('catalog');
    const navigation = useAppNavigation();
    const user = useCurrentUser();
    const dayPeriod = getDayPeriod(useNow(GREETING_REFRESH_MS));
    const isRetail = user?.tier === 'RETAIL';
    return (
        <BrandHeader
            caption={t(`home.greetings.${dayPeriod}`)}
            title={user?.displayName ?? t('home.guestTitle')}
            right={<HeaderActions variant="onBrand" />}
        >
            {user ? (
                <AccountPill
                    icon={isRetail ? 'wallet' : 'crown'}
                    label={t(isRetail ? 'home.retailAccount' : 'home.dealerAccount', {
                        tier: user.tier,
                        points: formatNumber(user.pointsBalance)
                    })}
                    onPress={() => navigation.navigate('Tier')}
                />
            ) : (
                <AccountPill icon="person" label={t('home.signIn')} onPress={() => navigation.navigate('SignIn')} />
            )}
            <SearchButton
                placeholder={t('home.searchPlaceholder')}
                onPress={() => navigation.navigate('Search')}
                right={
                    <IconButton
                        icon="barcode-outline"
                        label={t('scan')}
                        variant="tonal"
                        shape="square"
                        onPress={() => navigation.navigate('Scanner')}
                    />
                }
            />
        </BrandHeader>
    );
}

const styles = StyleSheet.create({
    // The touch target overlaps the surrounding gaps.
    pillTarget: {
        alignSelf: 'flex-start',
        justifyContent: 'center',
        maxWidth: '100%',
        minHeight: MIN_TOUCH_TARGET,
        marginVertical: -6
    },
    pill: {
        gap: 6,
        paddingHorizontal: spacing.md,
        paddingVertical: 6,
        borderRadius: radii.pill,
        borderWidth: 1,
        borderColor: palette.goldOverlay,
        backgroundColor: palette.goldOverlay
    },
    pillLabel: { flexShrink: 1 }
});
