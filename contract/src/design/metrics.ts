export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radii = { tag: 8, field: 12, card: 16, leadCard: 24, pill: 999 } as const;
export const MIN_TOUCH_TARGET = 44;
