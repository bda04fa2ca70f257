import {
    catalogRoutes,
    LISTING_STATUS_LABELS,
    LOW_STOCK_THRESHOLD,
    spacing,
    type ListingSummary
} from '@kho-zin/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DealerHeader } from '../../components/layout/DealerHeader';
import { ListingCard } from '../../components/listings/ListingCard';
import { QuickEditSheet } from '../../components/listings/QuickEditSheet';
import {
    ChipTabs,
    EmptyState,
    IconButton,
    ListSkeleton,
    PagedList,
    Row,
    Screen,
    SearchField,
    Stack
} from '../../components/ui';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useLanguage } from '../../hooks/useLanguage';
import { usePagedQuery } from '../../hooks/usePagedQuery';

const STATUS_TABS = ['active', 'low_stock', 'out_of_stock', 'archived'] as const;
type StatusTab = (typeof STATUS_TABS)[number];

/** What sells most needs restocking first. */
const SORT_BY_STATUS = {
    active: 'created',
    low_stock: 'soldCount',
    out_of_stock: 'soldCount',
    archived: 'created'
} as const;

function StockHeader(searchProps: { value: string; onChangeText: (text: string) => void }): ReactNode {
    const { t } = useTranslation('catalog');
    const navigation = useAppNavigation();
    const scanButton = (
        <IconButton
            icon="barcode-outline"
            label={t('scan')}
            color="brand"
            onPress={() => navigation.navigate('Scanner', { mode: 'stock' })}
        />
    );
    return (
        <DealerHeader>
            <Row>
                <Stack flex>
                    <SearchField
                        variant="surface"
                        placeholder={t('stock.searchPlaceholder')}
                        right={scanButton}
                        {...searchProps}
                    />
                </Stack>
                <IconButton
                    icon="add"
                    label={t('stock.add')}
                    variant="onBrand"
                    shape="square"
                    size={46}
                    onPress={() => navigation.navigate('ListingEditor')}
                />
            </Row>
        </DealerHeader>
    );
}

function EmptyStock({ status, isSearching }: { status: StatusTab; isSearching: boolean }): ReactNode {
    const { t } = useTranslation('catalog');
    const navigation = useAppNavigation();
    const addAction = { label: t('stock.add'), onPress: () => navigation.navigate('ListingEditor') };
    return isSearching ? (
        <EmptyState
            icon="search-outline"
            title={t('stock.noMatchTitle')}
            message={t('stock.noMatchMessage')}
            action={addAction}
        />
    ) : (
        <EmptyState
            icon="cube-outline"
            title={t(`stock.empty.${status}.title`)}
            message={t(`stock.empty.${status}.message`, { threshold: LOW_STOCK_THRESHOLD })}
            action={status === 'active' ? addAction : undefined}
        />
    );
}

export function DealerStockScreen(): ReactNode {
    const navigation = useAppNavigation();
    const language = useLanguage();
    const storeId = useCurrentUser()?.storeId ?? undefined;
    const [searchText, setSearchText] = useState('');
    const [status, setStatus] = useState<StatusTab>('active');
    const [editedListing, setEditedListing] = useState<ListingSummary>();
    const q = useDebouncedValue(searchText.trim());
    const listings = usePagedQuery(
        catalogRoutes.listListings,
        { query: { storeId, q, status, sort: SORT_BY_STATUS[status] } },
        { persist: q === '' }
    );

    const openEditor = ({ sku }: ListingSummary): void => navigation.navigate('ListingEditor', { sku });
    const tabs = STATUS_TABS.map((value) => ({ value, label: LISTING_STATUS_LABELS[value][language] }));
    return (
        <Screen header={<StockHeader value={searchText} onChangeText={setSearchText} />} isScrollable={false}>
            <View style={styles.tabs}>
                <ChipTabs tabs={tabs} value={status} onChange={setStatus} />
            </View>
            <PagedList
                key={`${status}/${q}`}
                query={listings}
                gap="sm"
                getKey={(listing) => listing.sku}
                renderItem={(listing) => (
                    <ListingCard listing={listing} onPress={listing.isArchived ? openEditor : setEditedListing} />
                )}
                skeleton={<ListSkeleton shape="product" />}
                empty={<EmptyStock status={status} isSearching={q !== ''} />}
            />
            {editedListing && <QuickEditSheet listing={editedListing} onClose={() => setEditedListing(undefined)} />}
        </Screen>
    );
}

const styles = StyleSheet.create({
    tabs: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, marginBottom: -spacing.xs, zIndex: 1 }
});
