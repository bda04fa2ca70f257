import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { OrderListChoices } from '../../hooks/business/useOrderListChoices';
import { SelectInput } from '../form';

/** Moves every line that a store can fill to that store at once, which saves shipping fees. */
export function PreferredStoreInput({ choices }: { choices: OrderListChoices }): ReactNode {
    const { t } = useTranslation('business');
    const { resolvedLines, preferredStoreId, preferStore } = choices;
    const storesById = new Map<string, { storeName: string; lineCount: number }>();
    for (const { line } of resolvedLines) {
        for (const { storeId, storeName } of line.listings.filter(({ stock }) => stock >= line.qty)) {
            storesById.set(storeId, { storeName, lineCount: (storesById.get(storeId)?.lineCount ?? 0) + 1 });
        }
    }
    if (storesById.size < 2) return null;

    const storeOptions = [...storesById]
        .sort(([, first], [, second]) => second.lineCount - first.lineCount)
        .map(([storeId, { storeName, lineCount }]) => ({
            value: storeId,
            label: storeName,
            description: t('preview.storeCoverage', { lineCount, total: resolvedLines.length })
        }));
    return (
        <SelectInput
            label={t('preview.preferredStore')}
            options={[{ value: null, label: t('preview.noPreferredStore') }, ...storeOptions]}
            value={preferredStoreId}
            onChange={preferStore}
        />
    );
}
