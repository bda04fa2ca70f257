import { palette, spacing } from '@kho-zin/contract';
import { StatusBar } from 'expo-status-bar';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOnline } from '../../hooks/useIsOnline';
import { createStyles, useTheme } from '../../hooks/useTheme';
import { Icon, Row, Text } from '../ui';

/** Draws the offline banner under the status bar. Screens stay clear of it, because it extends their top inset. */
export function AppFrame({ children }: { children: ReactNode }): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const { isDark } = useTheme();
    const isOnline = useIsOnline();
    const insets = useSafeAreaInsets();
    const [bannerHeight, setBannerHeight] = useState(insets.top);
    const screenInsets = useMemo(
        () => (isOnline ? insets : { ...insets, top: bannerHeight }),
        [bannerHeight, insets, isOnline]
    );

    return (
        <View style={styles.frame}>
            <StatusBar style={isDark || !isOnline ? 'light' : 'dark'} />
            <SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>
            {!isOnline && (
                <Row
                    aria-live="polite"
                    justify="center"
                    onLayout={(event) => setBannerHeight(event.nativeEvent.layout.height)}
                    style={[styles.banner, { paddingTop: insets.top + spacing.xs }]}
                >
                    <Icon name="cloud-offline-outline" size={16} color="goldOnBrand" />
                    <Text variant="caption" weight="semibold" color="onBrand" style={styles.bannerText}>
                        {t('offlineBanner')}
                    </Text>
                </Row>
            )}
        </View>
    );
}

const useStyles = createStyles(({ colors }) => ({
    frame: { flex: 1, backgroundColor: colors.page },
    banner: {
        position: 'absolute',
        top: 0,
        right: 0,
        left: 0,
        paddingBottom: spacing.sm,
        paddingHorizontal: spacing.md,
        backgroundColor: palette.navy
    },
    bannerText: { flexShrink: 1 }
}));
