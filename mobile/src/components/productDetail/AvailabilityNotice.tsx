import { formatMoney, type Product, type ProductAlternatives } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Notice } from '../ui';

/** Tells the buyer of a product that cannot be ordered where to get the part. */
export function AvailabilityNotice({
    product,
    otherSellers = [],
    substitutes = []
}: Partial<ProductAlternatives> & { product: Product }): ReactNode {
    const { t } = useTranslation('catalog');
    const navigation = useAppNavigation();
    const title = t(product.isOnSale ? 'product.soldOutTitle' : 'product.offSaleTitle');
    const offer = [...otherSellers, ...substitutes.flatMap((substitute) => substitute.product ?? [])].find(
        ({ stock }) => stock > 0
    );
    return offer ? (
        <Notice
            tone="amber"
            title={title}
            message={t('product.availableElsewhere', {
                store: offer.storeName,
                partNo: offer.partNo,
                price: formatMoney(offer.price)
            })}
            action={{ label: t('product.viewOffer'), onPress: () => navigation.push('Product', { sku: offer.sku }) }}
        />
    ) : (
        <Notice
            tone="amber"
            title={title}
            message={t('product.unavailableMessage')}
            action={{ label: t('product.findSimilar'), onPress: () => navigation.push('Search', { q: product.name }) }}
        />
    );
}
