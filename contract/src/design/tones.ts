import { darkColors, lightColors, palette } from './colors';

export type Tone = 'amber' | 'violet' | 'blue' | 'green' | 'cyan' | 'red' | 'brand' | 'gold' | 'neutral';

/** A chip is `ink` on `tint`, a card's edge is `hue`, and white text sits on the `solid` to `solidDeep` gradient. */
export interface ToneColors {
    hue: string;
    tint: string;
    ink: string;
    solid: string;
    solidDeep: string;
}

export const lightTones: Record<Tone, ToneColors> = {
    amber: { hue: '#F59E0B', tint: '#FEF3C7', ink: '#92400E', solid: '#92400E', solidDeep: '#6B2E0A' },
    violet: { hue: '#8B5CF6', tint: '#EDE9FE', ink: '#6D28D9', solid: '#6D28D9', solidDeep: '#4C1D95' },
    blue: { hue: '#3B82F6', tint: '#DBEAFE', ink: '#1D4ED8', solid: '#1D4ED8', solidDeep: '#1E3A8A' },
    green: { hue: '#22C55E', tint: '#DCFCE7', ink: '#166534', solid: '#15803D', solidDeep: '#14532D' },
    cyan: { hue: '#06B6D4', tint: '#CFFAFE', ink: '#155E75', solid: '#155E75', solidDeep: '#0F4354' },
    red: { hue: '#EF4444', tint: '#FEE2E2', ink: '#B91C1C', solid: '#B91C1C', solidDeep: '#7F1D1D' },
    brand: {
        hue: palette.brand,
        tint: lightColors.brandWash,
        ink: lightColors.brandText,
        solid: palette.brand,
        solidDeep: palette.brandDeep
    },
    gold: {
        hue: palette.gold,
        tint: lightColors.goldWash,
        ink: lightColors.goldText,
        solid: palette.goldDeep,
        solidDeep: '#54410A'
    },
    neutral: {
        hue: '#A3A3A3',
        tint: lightColors.inset,
        ink: lightColors.textSecondary,
        solid: '#4A4A4A',
        solidDeep: '#2C2C30'
    }
};

export const darkTones: Record<Tone, ToneColors> = {
    amber: { ...lightTones.amber, tint: '#33240A', ink: '#FCD34D' },
    violet: { ...lightTones.violet, tint: '#251A42', ink: '#C4B5FD' },
    blue: { ...lightTones.blue, tint: '#142444', ink: '#93C5FD' },
    green: { ...lightTones.green, tint: '#0F2D1B', ink: '#86EFAC' },
    cyan: { ...lightTones.cyan, tint: '#0B2B33', ink: '#67E8F9' },
    red: { ...lightTones.red, tint: '#3A1414', ink: '#FCA5A5' },
    brand: { ...lightTones.brand, tint: darkColors.brandWash, ink: darkColors.brandText },
    gold: { ...lightTones.gold, tint: darkColors.goldWash, ink: darkColors.goldText },
    neutral: { ...lightTones.neutral, tint: darkColors.inset, ink: darkColors.textSecondary }
};
