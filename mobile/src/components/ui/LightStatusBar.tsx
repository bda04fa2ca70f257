import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

/** Light status bar icons for a screen with a dark top. Covered screens stay mounted, so it applies on focus only. */
export function LightStatusBar(): ReactNode {
    return useIsFocused() ? <StatusBar style="light" /> : null;
}
