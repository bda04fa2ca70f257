import { palette } from '@kho-zin/contract';
import Ionicons from '@expo/vector-icons/Ionicons';
import { createContext, useMemo, type ReactNode } from 'react';
import {
    configureFonts,
    MD3DarkTheme,
    MD3LightTheme,
    PaperProvider,
    type MD3Theme,
    type ProviderProps
} from 'react-native-paper';
import { fonts, THEMES, type ColorScheme, type Theme } from '../constants/theme';

export const ThemeContext = createContext<Theme>(THEMES.light);

const PAPER_SETTINGS: ProviderProps['settings'] = {
    icon: ({ name, color, size }) => <Ionicons name={name} color={color} size={size} />
};

function createPaperTheme({ isDark, colors }: Theme): MD3Theme {
    const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
    return {
        ...baseTheme,
        fonts: configureFonts({ config: { fontFamily: fonts.regular, fontWeight: '400', letterSpacing: 0 } }),
        colors: {
            ...baseTheme.colors,
            primary: palette.brand,
            onPrimary: palette.white,
            primaryContainer: colors.brandWash,
            onPrimaryContainer: colors.brandText,
            secondary: palette.gold,
            background: colors.page,
            onBackground: colors.text,
            surface: colors.surface,
            onSurface: colors.text,
            surfaceVariant: colors.inset,
            onSurfaceVariant: colors.textSecondary,
            outline: colors.control,
            outlineVariant: colors.border,
            error: colors.danger,
            backdrop: palette.scrim
        }
    };
}

interface ThemeProviderProps {
    colorScheme: ColorScheme;
    children: ReactNode;
}

export function ThemeProvider({ colorScheme, children }: ThemeProviderProps): ReactNode {
    const theme = THEMES[colorScheme];
    const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
    return (
        <ThemeContext value={theme}>
            <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
                {children}
            </PaperProvider>
        </ThemeContext>
    );
}
