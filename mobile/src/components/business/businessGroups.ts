import type { BusinessType } from '@kho-zin/contract';

export const BUSINESS_GROUPS = ['rider', 'workshop', 'trade', 'service'] as const;
export type BusinessGroup = (typeof BUSINESS_GROUPS)[number];

/** The types of one group get the same Home. */
export const GROUPS_BY_BUSINESS_TYPE: Record<BusinessType, BusinessGroup> = {
    self_repairer: 'rider',
    mechanic: 'workshop',
    garage: 'workshop',
    showroom: 'workshop',
    retail_shop: 'trade',
    wholesale_shop: 'trade',
    distributor_level_3: 'trade',
    distributor_level_2: 'trade',
    distributor_level_1: 'trade',
    service_shop: 'service'
};

export function getBusinessGroup(user: { businessType: BusinessType | null } | null): BusinessGroup {
    return GROUPS_BY_BUSINESS_TYPE[user?.businessType ?? 'self_repairer'];
}
