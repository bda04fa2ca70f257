import { searchRoutes, spacing, type ProductSummary } from '@kho-zin/contract';
import { keepPreviousData } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { updateDraft } from '../../../stores/chatDraftStore';
import { PriceText, ProductLine, StockLabel } from '../../product';
import { BottomSheet, EmptyState, PagedList, Row, SearchField } from '../../ui';
import type { ThreadSheetProps } from '../sheetProps';

/** Searches the store's catalog and attaches the chosen listing to the draft. */
export function ProductPickerSheet({ conversation: { id, storeId, store }, onClose }: ThreadSheetProps): ReactNode {
    const { t } = useTranslation('chat');
    const [searchText, setSearchText] = useState('');
    const q = useDebouncedValue(searchText);
    const products = usePagedQuery(
        searchRoutes.searchProducts,
        { query: { q, storeId } },
        { placeholderData: keepPreviousData }
    );

    function attachProduct(product: ProductSummary): void {
        updateDraft(id, { card: { ...product, type: 'product' } });
        onClose();
    }

    return (
        <BottomSheet isOpen onClose={onClose} title={t('products.title')} subtitle={store.name} isScrollable={false}>
            <View style={styles.search}>
                <SearchField value={searchText} onChangeText={setSearchText} placeholder={t('products.search')} />
            </View>
            <PagedList
                query={products}
                getKey={(product) => product.sku}
                renderItem={(product) => (
                    <ProductLine
                        imageUrl={product.imageUrl}
                        imageSize={64}
                        name={product.name}
                        caption={product.partNo}
                        onPress={() => attachProduct(product)}
                    >
                        <Row wrap justify="space-between">
                            <PriceText price={product.price} size="small" />
                            <StockLabel stock={product.stock} />
                        </Row>
                    </ProductLine>
                )}
                empty={
                    <EmptyState
                        icon="search-outline"
                        title={t('products.emptyTitle')}
                        message={t('products.emptyMessage')}
                    />
                }
            />
        </BottomSheet>
    );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm } });
