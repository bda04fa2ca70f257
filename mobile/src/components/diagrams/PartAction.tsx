import type { DiagramRow, ProductSummary } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAddToCart } from '../../hooks/useAddToCart';
import type { PartChecklist } from '../../hooks/useDiagramSelection';
import { useCartQuantity } from '../../stores/cartStore';
import { AddButton } from '../product';
import { Badge, Checkbox } from '../ui';

interface PartActionProps {
    row: DiagramRow;
    /** The row's offer or its substitute. */
    product: ProductSummary;
    name: string;
    checklist: PartChecklist | null;
}

/** Adds the fitted quantity to the cart or, in multi-select mode, ticks the part. */
export function PartAction({ row, product, name, checklist }: PartActionProps): ReactNode {
    const { t } = useTranslation('diagrams');
    const addToCart = useAddToCart();
    const cartQuantity = useCartQuantity(product.sku);
    if (checklist) {
        return (
            <Checkbox
                label={t('rows.select', { name })}
                isLabelHidden
                isChecked={checklist.isChecked(row, product)}
                onChange={() => checklist.toggle(row, product)}
            />
        );
    }
    return (
        <View>
            <AddButton productName={name} size={36} onPress={() => addToCart([{ product, qty: row.quantity }])} />
            {cartQuantity > 0 && (
                <View
                    accessible
                    role="status"
                    aria-label={t('rows.inCart', { count: cartQuantity })}
                    style={styles.badge}
                >
                    <Badge count={cartQuantity} variant="gold" />
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({ badge: { position: 'absolute', top: -3, right: -3, pointerEvents: 'none' } });
