import { formatMoney, formatNumber, spacing, type SavedAddress } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Checkout, CheckoutPricing } from '../../hooks/orders/useCheckout';
import { VatFields } from '../account';
import { SwitchField, TextField } from '../form';
import { MenuCard, Stack, ValueRow } from '../ui';
import { AddressSection } from './AddressSection';
import { OrderDraftCard } from './OrderDraftCard';
import { PayMethodChoice } from './PayMethodChoice';
import { PointsInputRow } from './PointsInputRow';

function CheckoutAmounts({ pricing }: { pricing: CheckoutPricing }): ReactNode {
    const { t } = useTranslation('orders');
    const { subtotal, shippingFee, pointsUsed, isFeeKnown } = pricing;
    const feeText = shippingFee > 0 ? formatMoney(shippingFee) : t('amounts.free');
    return (
        <Stack gap="xs" testID="checkout-amounts" style={styles.amounts}>
            <ValueRow label={t('amounts.subtotal')} value={formatMoney(subtotal)} />
            <ValueRow label={t('amounts.shippingFee')} value={isFeeKnown ? feeText : t('checkout.feeUnknown')} />
            {pointsUsed > 0 && (
                <ValueRow
                    label={t('amounts.pointsUsed', { points: formatNumber(pointsUsed) })}
                    value={formatMoney(-pointsUsed)}
                    valueColor="success"
                />
            )}
        </Stack>
    );
}

interface CheckoutFieldsProps extends Pick<Checkout, 'form' | 'pricing'> {
    addresses: SavedAddress[];
    pointsBalance: number;
}

export function CheckoutFields({ form, pricing, addresses, pointsBalance }: CheckoutFieldsProps): ReactNode {
    const { t } = useTranslation('orders');
    const { isVatRequested } = form.values;
    return (
        <>
            <AddressSection form={form} addresses={addresses} />
            {pricing.drafts.map((draft) => (
                <OrderDraftCard key={draft.store.id} draft={draft} isFeeKnown={pricing.isFeeKnown} />
            ))}
            <MenuCard>
                <Stack style={isVatRequested && styles.expandedRow}>
                    <SwitchField
                        form={form}
                        name="isVatRequested"
                        icon="document-text-outline"
                        title={t('checkout.vat')}
                        subtitle={t(isVatRequested ? 'checkout.vatOn' : 'checkout.vatOff')}
                    />
                    {isVatRequested && <VatFields form={form} name="vat" />}
                </Stack>
                <PointsInputRow
                    points={pricing.pointsUsed}
                    balance={pointsBalance}
                    cap={pricing.pointsCap}
                    onChange={(points) => void form.setFieldValue('points', points)}
                />
            </MenuCard>
            <PayMethodChoice
                drafts={pricing.drafts}
                value={pricing.payMethod}
                onChange={(payMethod) => void form.setFieldValue('payMethod', payMethod)}
            />
            <CheckoutAmounts pricing={pricing} />
            <TextField
                form={form}
                name="note"
                label={t('delivery.note')}
                placeholder={t('checkout.notePlaceholder')}
                multiline
            />
        </>
    );
}

const styles = StyleSheet.create({ amounts: { padding: spacing.xs }, expandedRow: { paddingBottom: spacing.lg } });
