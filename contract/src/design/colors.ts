/** Colors that are the same in the light and dark schemes: the brand blocks and whatever is drawn on them. */
export const palette = {
    brand: '#991B2E',
    brandDeep: '#721222',
    brandBright: '#B8263B',
    gold: '#CFA22B',
    goldLight: '#EBCA68',
    goldOnBrand: '#F7E3A1',
    goldDeep: '#7A5F0E',
    navy: '#1A1A2E',
    navyBright: '#0F3460',
    amountOnNavy: '#FFD700',
    creditOnNavy: '#6EE7B7',
    green: '#047857',
    badge: '#DC2626',
    verified: '#2563EB',
    white: '#FFFFFF',
    black: '#000000',
    ink: '#1A1A1A',
    /** Part pictures and diagrams are line art drawn for a light ground. */
    artBackground: '#F5F5F5',
    /** Over white, gives `artBackground`. */
    artOverlay: 'rgba(0, 0, 0, 0.04)',
    onBrandMuted: 'rgba(255, 255, 255, 0.84)',
    onBrandOverlay: 'rgba(255, 255, 255, 0.15)',
    goldOverlay: 'rgba(207, 162, 43, 0.22)',
    shadeOverlay: 'rgba(0, 0, 0, 0.2)',
    brandHalo: 'rgba(153, 27, 46, 0.2)',
    scrim: 'rgba(0, 0, 0, 0.55)',
    shadow: 'rgba(0, 0, 0, 0.06)',
    shadowStrong: 'rgba(0, 0, 0, 0.18)'
} as const;

export const gradients = {
    brand: ['#A61F34', palette.brandDeep],
    gold: [palette.goldLight, palette.gold],
    navy: [palette.navy, palette.navyBright]
} as const;

/** Backgrounds for initials; white text has a contrast above 4.5 on each. */
export const avatarColors = ['#721222', '#16213E', '#14532D', '#7A5F0E', '#4C1D95', '#155E75'] as const;

export const lightColors = {
    brandText: '#991B2E',
    brandWash: '#F7E8EA',
    goldWash: '#F8F1DE',
    goldText: '#7A5F0E',
    goldBorder: '#E6D29B',
    page: '#FAFAFA',
    surface: '#FFFFFF',
    inset: '#F5F5F5',
    border: '#E5E5E5',
    control: '#C9C9CE',
    skeleton: '#ECECEE',
    text: '#1A1A1A',
    textSecondary: '#4A4A4A',
    textMuted: '#6A6A6A',
    success: '#047857',
    warning: '#92400E',
    danger: '#B91C1C'
};
export type SchemeColors = typeof lightColors;

export const darkColors: SchemeColors = {
    brandText: '#F28B99',
    brandWash: '#2E1418',
    goldWash: '#26200F',
    goldText: '#E3C15F',
    goldBorder: '#54451A',
    page: '#0A0A0B',
    surface: '#141416',
    inset: '#1C1C1F',
    border: '#2C2C30',
    control: '#4B4B52',
    skeleton: '#26262A',
    text: '#FAFAFA',
    textSecondary: '#B4B4BC',
    textMuted: '#92929B',
    success: '#4ADE80',
    warning: '#FBBF24',
    danger: '#F87171'
};
