import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { EmptyState } from '../components/ui';
import { FONT_SOURCES, THEMES } from '../constants/theme';
import { ThemeProvider } from '../contexts/ThemeContext';
import { i18n } from '../i18n';

/** The root component of a build whose server address is missing or not HTTPS. It makes no request. */
export function InsecureServerScreen(): ReactNode {
    const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
    if (!areFontsLoaded && !fontError) return null;

    return (
        <ThemeProvider colorScheme="light">
            <View style={{ flex: 1, backgroundColor: THEMES.light.colors.page }}>
                <EmptyState
                    icon="lock-open-outline"
                    tone="red"
                    title={i18n.t('insecureServer.title')}
                    message={i18n.t('insecureServer.message')}
                />
            </View>
        </ThemeProvider>
    );
}
