import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import {
    darkColors,
    darkTones,
    lightColors,
    lightTones,
    palette,
    type SchemeColors,
    type Tone,
    type ToneColors
} from '@kho-zin/contract';
import type { TextStyle } from 'react-native';

/** Each weight is a font family of its own, because Android does not apply `fontWeight` to a loaded font. */
export const fonts = {
    regular: 'Inter_400Regular',
    medium: 'Inter_500Medium',
    semibold: 'Inter_600SemiBold',
    bold: 'Inter_700Bold',
    extrabold: 'Inter_800ExtraBold'
} as const;
export type FontWeight = keyof typeof fonts;

export const FONT_SOURCES = {
    [fonts.regular]: Inter_400Regular,
    [fonts.medium]: Inter_500Medium,
    [fonts.semibold]: Inter_600SemiBold,
    [fonts.bold]: Inter_700Bold,
    [fonts.extrabold]: Inter_800ExtraBold,
    ...Ionicons.font
};

/** Line heights leave room for stacked Vietnamese accents. */
export const typography = {
    display: { fontFamily: fonts.extrabold, fontSize: 28, lineHeight: 38, letterSpacing: -0.5 },
    headline: { fontFamily: fonts.extrabold, fontSize: 24, lineHeight: 32, letterSpacing: -0.4 },
    title: { fontFamily: fonts.extrabold, fontSize: 18, lineHeight: 26, letterSpacing: -0.3 },
    heading: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 24, letterSpacing: -0.1 },
    subheading: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 21 },
    body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 22 },
    label: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 20 },
    small: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 20 },
    caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 18 },
    overline: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 18, letterSpacing: 0.4, textTransform: 'uppercase' }
} as const satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof typography;

/** Upper bound of the system text size setting; WCAG asks for 200%. */
export const MAX_FONT_SCALE = 2;

export const shadows = {
    card: `0 1px 3px ${palette.shadow}`,
    footer: `0 -4px 12px ${palette.shadow}`,
    floating: `0 6px 16px ${palette.shadowStrong}`
} as const;

export type ColorScheme = 'light' | 'dark';

/** The name of a text or icon color. A tone names its ink. */
export type ForegroundColor =
    | Tone
    | 'primary'
    | 'secondary'
    | 'muted'
    | 'success'
    | 'warning'
    | 'danger'
    | 'onBrand'
    | 'onBrandMuted'
    | 'goldOnBrand'
    | 'onGold'
    | 'amountOnNavy'
    | 'creditOnNavy'
    | 'star'
    | 'verified';

export interface Theme {
    isDark: boolean;
    colors: SchemeColors;
    tones: Record<Tone, ToneColors>;
    foregrounds: Record<ForegroundColor, string>;
}

function createTheme(isDark: boolean, colors: SchemeColors, tones: Record<Tone, ToneColors>): Theme {
    const foregrounds = {
        amber: tones.amber.ink,
        violet: tones.violet.ink,
        blue: tones.blue.ink,
        green: tones.green.ink,
        cyan: tones.cyan.ink,
        red: tones.red.ink,
        brand: tones.brand.ink,
        gold: tones.gold.ink,
        neutral: tones.neutral.ink,
        primary: colors.text,
        secondary: colors.textSecondary,
        muted: colors.textMuted,
        success: colors.success,
        warning: colors.warning,
        danger: colors.danger,
        onBrand: palette.white,
        onBrandMuted: palette.onBrandMuted,
        goldOnBrand: palette.goldOnBrand,
        onGold: palette.brandDeep,
        amountOnNavy: palette.amountOnNavy,
        creditOnNavy: palette.creditOnNavy,
        star: palette.gold,
        verified: palette.verified
    };
    return { isDark, colors, tones, foregrounds };
}

export const THEMES: Record<ColorScheme, Theme> = {
    light: createTheme(false, lightColors, lightTones),
    dark: createTheme(true, darkColors, darkTones)
};
