import { formatMoney, type ProductAlternatives, type ProductSummary } from '@kho-zin/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { ProductCard, ProductLine } from '../product';
import { BottomSheet, Card, Divider, MenuRow } from '../ui';

/** Menu rows, each under a divider, that open the substitutes and the other sellers of `partNo`. */
export function AlternativeRows({
    partNo,
    substitutes,
    otherSellers
}: ProductAlternatives & { partNo: string }): ReactNode {
    const { t } = useTranslation('catalog');
    const navigation = useAppNavigation();
    const [openSheet, setOpenSheet] = useState<'substitutes' | 'otherSellers'>();
    const closeSheet = (): void => setOpenSheet(undefined);
    const [bestOffer] = otherSellers;

    function openProduct({ sku }: ProductSummary): void {
        closeSheet();
        navigation.push('Product', { sku });
    }

    return (
        <>
            {substitutes.length > 0 && (
                <>
                    <Divider />
                    <MenuRow
                        icon="swap-horizontal"
                        title={t('product.substitutes', { count: substitutes.length })}
                        subtitle={substitutes.map((substitute) => substitute.partNo).join(', ')}
                        onPress={() => setOpenSheet('substitutes')}
                    />
                </>
            )}
            {bestOffer && (
                <>
                    <Divider />
                    <MenuRow
                        icon="storefront-outline"
                        title={t('product.otherSellers', { count: otherSellers.length })}
                        subtitle={
                            bestOffer.stock > 0
                                ? t('product.lowestPrice', { price: formatMoney(bestOffer.price) })
                                : t('product.allSoldOut')
                        }
                        onPress={() => setOpenSheet('otherSellers')}
                    />
                </>
            )}
            <BottomSheet
                isOpen={openSheet === 'substitutes'}
                onClose={closeSheet}
                title={t('product.substitutesTitle')}
                subtitle={t('product.substitutesHint', { partNo })}
            >
                {substitutes.map((substitute) =>
                    substitute.product ? (
                        <ProductCard key={substitute.partNo} product={substitute.product} onPress={openProduct} />
                    ) : (
                        <Card key={substitute.partNo} padding="md">
                            <ProductLine imageUrl={null} name={substitute.partNo} caption={t('product.unsold')} />
                        </Card>
                    )
                )}
            </BottomSheet>
            <BottomSheet
                isOpen={openSheet === 'otherSellers'}
                onClose={closeSheet}
                title={t('product.otherSellersTitle')}
                subtitle={partNo}
            >
                {otherSellers.map((product) => (
                    <ProductCard key={product.sku} product={product} onPress={openProduct} />
                ))}
            </BottomSheet>
        </>
    );
}
