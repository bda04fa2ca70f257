import { palette } from '@kho-zin/contract';
import { createContext, useMemo, type ReactNode } from 'react';
import { configureFonts, DefaultTheme, ThemeProvider as PaperThemeProvider, type MD3Theme } from 'react-native-paper';
import { fonts, THEMES, type ColorScheme, type Theme } from '../constants/theme';

export const ThemeContext = createContext<Theme>(THEMES.light);

function createPaperTheme({ isDark, colors }: Theme): MD3Theme {
    return {
        ...DefaultTheme,
        dark: isDark,
        fonts: configureFonts({ config: { fontFamily: fonts.regular, fontWeight: '400', letterSpacing: 0 } }),
        colors: {
            ...DefaultTheme.colors,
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
            {/* Not PaperProvider, which bundles a second icon font of 1.3 MB. */}
            <PaperThemeProvider theme={paperTheme}>{children}</PaperThemeProvider>
        </ThemeContext>
    );
}
