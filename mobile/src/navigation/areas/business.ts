import type { AreaDefinition } from '../types';

export type BusinessParamList = {
    Tier: undefined;
    BusinessType: { isOnboarding?: boolean } | undefined;
    QuickOrder: { orderId?: string } | undefined;
    FrequentParts: undefined;
    Exports: undefined;
};

export const businessArea: AreaDefinition = { screens: [] };
