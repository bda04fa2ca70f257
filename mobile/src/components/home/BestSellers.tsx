import type { ProductSummary } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAddToCart } from '../../hooks/useAddToCart';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { ProductCard } from '../product';
import { SectionHeader } from '../ui';

export function BestSellers({ products }: { products: ProductSummary[] }): ReactNode {
    const { t } = useTranslation('catalog');
    const navigation = useAppNavigation();
    const addToCart = useAddToCart();
    return (
        <>
            <SectionHeader title={t('home.bestSellers')} />
            {products.map((product) => (
                <ProductCard
                    key={product.sku}
                    product={product}
                    onPress={() => navigation.navigate('Product', { sku: product.sku })}
                    onAdd={() => addToCart([{ product, qty: 1 }])}
                />
            ))}
        </>
    );
}
