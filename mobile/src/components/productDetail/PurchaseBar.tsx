import { formatNumber, type Product } from '@kho-zin/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useAddToCart } from '../../hooks/useAddToCart';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useRequireSignIn } from '../../hooks/useRequireSignIn';
import { useCartQuantity } from '../../stores/cartStore';
import { Button, IconButton, QuantityStepper, Row, Text } from '../ui';

const MIN_WIDTH_FOR_FULL_LABEL = 375;

export function PurchaseBar({ product }: { product: Product }): ReactNode {
    const { t } = useTranslation('catalog');
    const navigation = useAppNavigation();
    const addToCart = useAddToCart();
    const requireSignIn = useRequireSignIn();
    const cartQty = useCartQuantity(product.sku);
    const isOwnListing = useCurrentUser()?.storeId === product.storeId;
    const { width, fontScale } = useWindowDimensions();
    const [requestedQty, setRequestedQty] = useState(1);
    // Stock is live, so it can fall below what was requested.
    const qty = Math.min(requestedQty, product.stock);
    const openChat = (): void =>
        requireSignIn(() => navigation.navigate('ChatThread', { storeId: product.storeId, sku: product.sku }));

    if (isOwnListing) {
        return (
            <Button
                icon="create-outline"
                label={t('product.edit')}
                onPress={() => navigation.navigate('ListingEditor', { sku: product.sku })}
            />
        );
    }
    if (product.stock <= 0) {
        return (
            <Button variant="tonal" icon="chatbubble-ellipses-outline" label={t('product.chat')} onPress={openChat} />
        );
    }
    return (
        <>
            {cartQty > 0 && (
                <Text variant="caption" color="muted" align="right">
                    {t('product.inCart', { quantity: formatNumber(cartQty) })}
                </Text>
            )}
            <Row>
                <IconButton
                    icon="chatbubble-ellipses-outline"
                    label={t('product.chat')}
                    variant="tonal"
                    shape="square"
                    size={48}
                    onPress={openChat}
                />
                <QuantityStepper size="large" value={qty} max={product.stock} onChange={setRequestedQty} />
                <Button
                    flex
                    icon="cart-outline"
                    label={t(width / fontScale < MIN_WIDTH_FOR_FULL_LABEL ? 'product.addShort' : 'product.add')}
                    aria-label={t('product.add')}
                    onPress={() => addToCart([{ product, qty }])}
                />
            </Row>
        </>
    );
}
