import { calculateGoodsValue, formatMoney } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsOnline } from '../../hooks/useIsOnline';
import { acknowledgeCartChanges } from '../../stores/cartStore';
import { calculateRetailSaving, type CartGroup } from '../../utils/cartGroups';
import { Icon, Row, Text } from '../ui';
import { TotalBar } from './TotalBar';

export function CartFooter({ selectedGroups }: { selectedGroups: CartGroup[] }): ReactNode {
    const { t } = useTranslation('orders');
    const navigation = useAppNavigation();
    const isOnline = useIsOnline();
    const lines = selectedGroups.flatMap((group) => group.orderableLines);
    const saving = calculateRetailSaving(lines);

    function openCheckout(): void {
        acknowledgeCartChanges();
        navigation.navigate('Checkout', { storeIds: selectedGroups.map((group) => group.storeId) });
    }

    return (
        <>
            {saving > 0 && (
                <Row>
                    <Icon name="crown" size={15} color="gold" />
                    <Text flex variant="caption" weight="semibold" color="gold">
                        {t('cart.saving', { amount: formatMoney(saving) })}
                    </Text>
                </Row>
            )}
            <TotalBar
                label={t('cart.subtotal', { count: lines.length })}
                amount={calculateGoodsValue(lines)}
                button={{
                    label: t('cart.checkOut'),
                    isDisabled: !isOnline || lines.length === 0,
                    onPress: openCheckout
                }}
            />
        </>
    );
}
