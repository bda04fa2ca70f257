import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import type { ColorScheme } from '../constants/theme';
import type { SystemGateway } from '../gateways/system';
import { usePreferencesStore } from '../stores/preferencesStore';

/** Returns the color scheme that the user chose, and applies it to the keyboard and other system views. */
export function useColorSchemePreference(system: SystemGateway): ColorScheme {
    const theme = usePreferencesStore((state) => state.theme);
    const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
    useEffect(() => system.setColorScheme(theme === 'system' ? 'unspecified' : theme), [system, theme]);
    return theme === 'system' ? systemScheme : theme;
}
