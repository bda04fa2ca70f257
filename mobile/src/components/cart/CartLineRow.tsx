import { formatMoney, radii, spacing } from '@kho-zin/contract';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRemoveFromCart } from '../../hooks/orders/useRemoveFromCart';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { createStyles } from '../../hooks/useTheme';
import { getOrderableQty, setCartQuantity, type CartLine } from '../../stores/cartStore';
import { PriceText, ProductLine, StockLabel } from '../product';
import { Button, IconButton, QuantityStepper, Row, Stack, Text } from '../ui';

export const CartLineRow = memo(function CartLineRow({ line, isLast }: { line: CartLine; isLast: boolean }): ReactNode {
    const { t } = useTranslation('orders');
    const styles = useStyles();
    const navigation = useAppNavigation();
    const removeFromCart = useRemoveFromCart();
    const { sku, name, partNo, imageUrl, price, retailPrice, stock } = line.product;
    const isAvailable = getOrderableQty(line) > 0;
    const openProduct = (): void => navigation.push('Product', { sku });
    return (
        <Stack gap="xs" testID="cart-line" style={[styles.row, isLast && styles.lastRow]}>
            <ProductLine
                imageUrl={imageUrl}
                imageSize={60}
                name={name}
                caption={partNo}
                onPress={openProduct}
                right={
                    <IconButton
                        icon="close"
                        label={t('cart.remove', { name })}
                        color="muted"
                        size={32}
                        onPress={() => removeFromCart([sku])}
                        style={styles.remove}
                    />
                }
            >
                {isAvailable && <PriceText price={price} retailPrice={retailPrice} size="small" />}
            </ProductLine>
            <Row wrap justify="space-between">
                <Stack>
                    {isAvailable && (
                        <Text variant="subheading" color={line.previous ? 'warning' : 'primary'}>
                            {formatMoney(price * line.qty)}
                        </Text>
                    )}
                    <StockLabel stock={stock} />
                </Stack>
                {isAvailable ? (
                    <QuantityStepper
                        key={sku}
                        value={line.qty}
                        max={stock}
                        itemName={name}
                        onChange={(qty) => setCartQuantity(sku, qty)}
                    />
                ) : (
                    <Button label={t('cart.alternatives')} variant="tonal" size="small" onPress={openProduct} />
                )}
            </Row>
        </Stack>
    );
});

const useStyles = createStyles(({ colors }) => ({
    row: {
        padding: spacing.md,
        borderWidth: 1,
        borderTopWidth: 0,
        borderColor: colors.border,
        backgroundColor: colors.surface
    },
    lastRow: { marginBottom: spacing.md, borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
    remove: { alignSelf: 'flex-start', marginTop: -spacing.md, marginRight: -spacing.md }
}));
