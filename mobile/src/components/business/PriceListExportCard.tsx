import {
    buildPriceListFileName,
    businessRoutes,
    getVietnamDate,
    storeRoutes,
    type StoreSummary
} from '@kho-zin/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useShareFile } from '../../hooks/useShareFile';
import { PickerBox } from '../form';
import { StoreRow } from '../product';
import { BottomSheet, Button, Checkbox, EmptyState, PagedList } from '../ui';
import { ExportCard } from './ExportCard';

function StoreList({ onSelect }: { onSelect: (store: StoreSummary | null) => void }): ReactNode {
    const { t } = useTranslation('business');
    const stores = usePagedQuery(storeRoutes.listStores, {});
    return (
        <PagedList
            query={stores}
            gap="sm"
            getKey={(store) => store.id}
            header={
                <Button label={t('exports.allStores')} variant="tonal" size="medium" onPress={() => onSelect(null)} />
            }
            renderItem={(store) => <StoreRow store={store} onPress={onSelect} />}
            empty={<EmptyState icon="storefront-outline" title={t('exports.noStores')} />}
        />
    );
}

export function PriceListExportCard(): ReactNode {
    const { t } = useTranslation('business');
    const tier = useCurrentUser()?.tier ?? 'RETAIL';
    const { isSharing, shareRoute } = useShareFile();
    const [store, setStore] = useState<StoreSummary | null>(null);
    const [isInStock, setIsInStock] = useState(true);
    const [isSheetOpen, setIsSheetOpen] = useState(false);

    function selectStore(selectedStore: StoreSummary | null): void {
        setStore(selectedStore);
        setIsSheetOpen(false);
    }

    function sharePriceList(): void {
        const fileName = buildPriceListFileName(tier, getVietnamDate(new Date()));
        shareRoute(fileName, businessRoutes.exportPriceList, { query: { storeId: store?.id, isInStock } });
    }

    return (
        <ExportCard
            icon="pricetags-outline"
            tone="gold"
            title={tier === 'RETAIL' ? t('exports.retailPriceList') : t('exports.priceList', { tier })}
            subtitle={t('exports.priceListHint')}
            button={{ label: t('exports.exportPriceList'), isBusy: isSharing, onPress: sharePriceList }}
        >
            <PickerBox
                label={t('exports.store')}
                valueText={store?.name ?? t('exports.allStores')}
                onPress={() => setIsSheetOpen(true)}
            />
            <Checkbox label={t('exports.inStockOnly')} isChecked={isInStock} onChange={setIsInStock} />
            <BottomSheet
                isOpen={isSheetOpen}
                onClose={() => setIsSheetOpen(false)}
                title={t('exports.store')}
                isScrollable={false}
            >
                <StoreList onSelect={selectStore} />
            </BottomSheet>
        </ExportCard>
    );
}
