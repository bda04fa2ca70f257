import { palette, spacing } from '@kho-zin/contract';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOnline } from '../../hooks/useIsOnline';
import { createStyles, useTheme } from '../../hooks/useTheme';
import { Icon, Row, Text } from '../ui';

function OfflineBanner(): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    return (
        <Row aria-live="polite" justify="center" style={[styles.banner, { paddingTop: insets.top + spacing.sm }]}>
            <Icon name="cloud-offline-outline" size={16} color="goldOnBrand" />
            <Text variant="caption" weight="semibold" color="onBrand" style={styles.bannerText}>
                {t('offlineBanner')}
            </Text>
        </Row>
    );
}

/** Places the offline banner above every screen. */
export function AppFrame({ children }: { children: ReactNode }): ReactNode {
    const styles = useStyles();
    const { isDark } = useTheme();
    const isOnline = useIsOnline();
    return (
        <View style={styles.frame}>
            <StatusBar style={isDark || !isOnline ? 'light' : 'dark'} />
            {!isOnline && <OfflineBanner />}
            {/* Measures the insets below the banner, which already covers the status bar. */}
            <SafeAreaProvider>{children}</SafeAreaProvider>
        </View>
    );
}

const useStyles = createStyles(({ colors }) => ({
    frame: { flex: 1, backgroundColor: colors.page },
    banner: { paddingBottom: spacing.sm, paddingHorizontal: spacing.lg, backgroundColor: palette.navy },
    bannerText: { flexShrink: 1 }
}));
