import type { Tier } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../ui';

/** Names the price list that the viewer sees. */
export function TierChip({ tier }: { tier: Tier }): ReactNode {
    const { t } = useTranslation('ui');
    return tier === 'RETAIL' ? (
        <Chip icon="pricetag-outline" label={t('product.retailTier')} />
    ) : (
        <Chip tone="gold" icon="crown" label={t('product.dealerTier', { tier })} />
    );
}
