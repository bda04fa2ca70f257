import { formatMoney } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { OrderDraft } from '../../hooks/orders/useCheckout';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { CollapsedLines, PricedLineRow, StoreHeading } from '../orders';
import { Card, Text } from '../ui';

export function OrderDraftCard({ draft, isFeeKnown }: { draft: OrderDraft; isFeeKnown: boolean }): ReactNode {
    const { t } = useTranslation('orders');
    const isRetailBuyer = useCurrentUser()?.tier === 'RETAIL';
    const { store, lines, shippingFee } = draft;
    const feeText =
        shippingFee > 0 ? t('checkout.fee', { amount: formatMoney(shippingFee) }) : t('checkout.freeShipping');
    return (
        <Card padding="md" gap="sm" testID="order-draft">
            <StoreHeading store={store}>
                <Text variant="caption" color={isFeeKnown && shippingFee === 0 ? 'success' : 'muted'}>
                    {isFeeKnown ? feeText : t('checkout.feeUnknown')}
                </Text>
            </StoreHeading>
            <CollapsedLines
                title={store.name}
                lines={lines}
                renderLine={({ partNo, ...line }) => (
                    <PricedLineRow line={line} imageSize={38}>
                        {isRetailBuyer && line.isRetailServiceable && (
                            <Text variant="caption" weight="medium" color="gold">
                                {t('checkout.installation')}
                            </Text>
                        )}
                    </PricedLineRow>
                )}
            />
        </Card>
    );
}
