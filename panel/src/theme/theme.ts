import { lightColors, lightTones, palette, radii, spacing, type ToneColors } from '@kho-zin/contract';
import { createTheme, darken, rem, type MantineColorsTuple } from '@mantine/core';
import { componentThemes } from './component-themes';

const FONT_FAMILY = '"Inter Variable", system-ui, sans-serif';

/** Mantine fills with shade 6 and hovers with 7; its light variant is shade 9 on 1 and hovers with 2. */
function createShades({ tint, hue, solid, solidDeep, ink }: ToneColors): MantineColorsTuple {
    return [tint, tint, darken(tint, 0.05), hue, hue, hue, solid, solidDeep, solidDeep, ink];
}

const grayShades: MantineColorsTuple = [
    lightColors.page,
    lightColors.inset,
    lightColors.border,
    lightColors.border,
    darken(lightColors.border, 0.05),
    lightTones.neutral.hue,
    lightColors.textMuted,
    lightColors.textSecondary,
    lightTones.neutral.solidDeep,
    lightColors.text
];

export const theme = createTheme({
    // Every tone is also a Mantine color name, so `color={tone}` works on any component.
    colors: {
        ...Object.fromEntries(Object.entries(lightTones).map(([tone, colors]) => [tone, createShades(colors)])),
        gray: grayShades
    },
    primaryColor: 'brand',
    primaryShade: 6,
    white: palette.white,
    black: lightColors.text,
    fontFamily: FONT_FAMILY,
    fontSizes: { xs: rem(12), sm: rem(14), md: rem(14), lg: rem(16), xl: rem(18) },
    headings: {
        fontFamily: FONT_FAMILY,
        sizes: {
            h1: { fontSize: rem(24), lineHeight: '1.35', fontWeight: '800' },
            h2: { fontSize: rem(16), lineHeight: '1.5', fontWeight: '700' },
            h3: { fontSize: rem(14), lineHeight: '1.55', fontWeight: '700' }
        }
    },
    spacing: {
        xs: rem(spacing.sm),
        sm: rem(spacing.md),
        md: rem(spacing.lg),
        lg: rem(spacing.xl),
        xl: rem(spacing.xxl)
    },
    radius: {
        xs: rem(radii.tag / 2),
        sm: rem(radii.tag),
        md: rem(radii.field),
        lg: rem(radii.card),
        xl: rem(radii.leadCard)
    },
    defaultRadius: 'md',
    shadows: { xs: `0 1px 3px ${palette.shadow}` },
    cursorType: 'pointer',
    respectReducedMotion: true,
    components: componentThemes
});
