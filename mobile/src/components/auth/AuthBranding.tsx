import { palette, radii } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Logo, Row, Stack, Text } from '../ui';

const BENEFITS = [
    { key: 'tierPrices', icon: 'pricetags-outline' },
    { key: 'installation', icon: 'construct-outline' },
    { key: 'delivery', icon: 'cube-outline' }
] as const;

export function BrandLockup(): ReactNode {
    const { t } = useTranslation(['auth', 'common']);
    return (
        <Stack align="center" gap="sm">
            <Logo size={64} />
            <Stack align="center">
                <Text variant="display" color="onBrand">
                    {t('common:appName')}
                </Text>
                <Text weight="medium" color="goldOnBrand" align="center">
                    {t('tagline')}
                </Text>
            </Stack>
        </Stack>
    );
}

export function AccountBenefits(): ReactNode {
    const { t } = useTranslation('auth');
    return (
        <Row align="flex-start">
            {BENEFITS.map(({ key, icon }) => (
                <Stack key={key} flex align="center" gap="sm">
                    <View style={styles.iconCircle}>
                        <Icon name={icon} color="goldOnBrand" />
                    </View>
                    <Text variant="caption" weight="medium" color="onBrandMuted" align="center">
                        {t(`benefits.${key}`)}
                    </Text>
                </Stack>
            ))}
        </Row>
    );
}

const styles = StyleSheet.create({
    iconCircle: {
        width: 44,
        height: 44,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.pill,
        backgroundColor: palette.onBrandOverlay
    }
});
