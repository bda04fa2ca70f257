import { catalogRoutes, spacing, type Product, type ProductAlternatives } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { HeaderActions } from '../../components/layout/HeaderActions';
import { StoreRow } from '../../components/product';
import { AlternativeRows } from '../../components/productDetail/AlternativeRows';
import { AvailabilityNotice } from '../../components/productDetail/AvailabilityNotice';
import { ProductFacts } from '../../components/productDetail/ProductFacts';
import { GALLERY_HEIGHT, ProductGallery } from '../../components/productDetail/ProductGallery';
import { ProductHeadline } from '../../components/productDetail/ProductHeadline';
import { PurchaseBar } from '../../components/productDetail/PurchaseBar';
import {
    Card,
    MenuRow,
    Notice,
    QueryView,
    Screen,
    ScreenHeader,
    Skeleton,
    SkeletonGroup,
    Stack
} from '../../components/ui';
import { PartDiagramsRow, PartFitment } from '../../components/vehicle';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import type { ScreenProps } from '../../navigation/types';

function ProductSkeleton(): ReactNode {
    return (
        <SkeletonGroup gap="none">
            <Skeleton height={GALLERY_HEIGHT} />
            <Stack gap="md" padding="lg">
                <Skeleton width="70%" height={20} />
                <Skeleton width="35%" />
                <Skeleton width="45%" height={26} />
                <Skeleton height={140} radius="card" />
                <Skeleton height={72} radius="card" />
            </Stack>
        </SkeletonGroup>
    );
}

function ProductContent({
    product,
    alternatives
}: {
    product: Product;
    alternatives?: ProductAlternatives;
}): ReactNode {
    const { t } = useTranslation('catalog');
    const navigation = useAppNavigation();
    const tier = useCurrentUser()?.tier ?? 'RETAIL';
    const isOrderable = product.stock > 0;
    return (
        <>
            <ProductGallery imageUrls={product.images} />
            <ProductHeadline product={product} tier={tier} />
            <Stack style={styles.sections}>
                {!isOrderable && <AvailabilityNotice product={product} {...alternatives} />}
                {isOrderable && product.isRetailServiceable && tier === 'RETAIL' && (
                    <Notice
                        icon="construct"
                        title={t('product.installationTitle')}
                        message={t('product.installationMessage')}
                    />
                )}
                <Card padding="none" gap="none" style={styles.fitmentCard}>
                    {product.modelLines.length > 0 ? (
                        <PartFitment modelLines={product.modelLines} models={product.models} />
                    ) : (
                        <MenuRow
                            icon="help"
                            tone="neutral"
                            title={t('product.noFitment')}
                            subtitle={t('product.noFitmentHint')}
                        />
                    )}
                    <PartDiagramsRow partNo={product.partNo} />
                    {alternatives && <AlternativeRows partNo={product.partNo} {...alternatives} />}
                </Card>
                <StoreRow store={product.store} onPress={({ id }) => navigation.push('Store', { storeId: id })} />
                <ProductFacts product={product} />
            </Stack>
        </>
    );
}

export function ProductScreen({ route }: ScreenProps<'Product'>): ReactNode {
    const { t } = useTranslation('catalog');
    const request = { params: { sku: route.params.sku } };
    const product = useApiQuery(catalogRoutes.getProduct, request, { persist: true });
    const alternatives = useApiQuery(catalogRoutes.getProductAlternatives, request, { persist: true });
    return (
        <Screen
            header={<ScreenHeader title={t('product.title')} right={<HeaderActions />} />}
            footer={product.data && <PurchaseBar key={product.data.sku} product={product.data} />}
            padding="none"
            gap="none"
            onRefresh={() => Promise.all([product.refetch(), alternatives.refetch()])}
        >
            <QueryView query={product} skeleton={<ProductSkeleton />}>
                {(data) => <ProductContent key={data.sku} product={data} alternatives={alternatives.data} />}
            </QueryView>
        </Screen>
    );
}

const styles = StyleSheet.create({
    sections: { gap: 10, padding: spacing.lg, paddingTop: spacing.md },
    fitmentCard: { paddingHorizontal: 14 }
});
