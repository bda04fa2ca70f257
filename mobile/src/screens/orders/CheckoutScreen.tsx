import type { CartQuote, SavedAddress, User } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { shallow } from 'zustand/shallow';
import { getInitialAddress, getInitialVatDetails } from '../../components/account';
import { CartChangesNotice } from '../../components/cart/CartChangesNotice';
import { TotalBar } from '../../components/cart/TotalBar';
import { hasTypedAddress } from '../../components/checkout/AddressSection';
import { ChangeReviewSheet } from '../../components/checkout/ChangeReviewSheet';
import { CheckoutFields } from '../../components/checkout/CheckoutFields';
import { UnansweredCheckout } from '../../components/checkout/UnansweredCheckout';
import { FormLoader } from '../../components/layout/FormLoader';
import { EmptyState, Notice, Screen, ScreenHeader } from '../../components/ui';
import { useSavedAddresses } from '../../hooks/account/useSavedAddresses';
import { useCartQuote } from '../../hooks/orders/useCartQuote';
import { useCheckout, type Checkout, type CheckoutValues } from '../../hooks/orders/useCheckout';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ScreenProps } from '../../navigation/types';
import { useCartStore, type CartLine } from '../../stores/cartStore';
import { useCheckoutAttemptStore } from '../../stores/checkoutAttemptStore';

function getInitialValues(user: User | null, [defaultAddress]: SavedAddress[]): CheckoutValues {
    const isBusiness = Boolean(user?.businessType) && user?.businessType !== 'self_repairer';
    return {
        savedAddressId: defaultAddress?.id ?? null,
        address: defaultAddress ?? getInitialAddress(user),
        isVatRequested: isBusiness && Boolean(user?.vat),
        vat: getInitialVatDetails(user),
        points: 0,
        payMethod: 'vietqr',
        note: ''
    };
}

function EmptyCheckout({ lines }: { lines: CartLine[] }): ReactNode {
    const { t } = useTranslation('orders');
    const navigation = useAppNavigation();
    return (
        <Screen header={<ScreenHeader title={t('checkout.title')} />}>
            <CartChangesNotice lines={lines} />
            <EmptyState
                icon="cart-outline"
                title={t('checkout.emptyTitle')}
                message={t('checkout.emptyMessage')}
                action={{ label: t('checkout.backToCart'), onPress: () => navigation.popTo('Cart') }}
            />
        </Screen>
    );
}

function CheckoutFooter({ checkout: { form, pricing, placeOrders } }: { checkout: Checkout }): ReactNode {
    const { t } = useTranslation('orders');
    const isOnline = useIsOnline();
    const navigation = useAppNavigation();
    const user = useCurrentUser();
    const { drafts, total, shippingFee, isFeeKnown } = pricing;
    const totalLabel = drafts.length > 1 ? t('checkout.totalOfOrders', { count: drafts.length }) : t('amounts.total');

    if (user?.deletionRequestedAt) {
        const action = { label: t('checkout.reviewDeletion'), onPress: () => navigation.navigate('AccountDeletion') };
        return <Notice tone="red" message={t('checkout.deletionPending')} action={action} />;
    }
    return (
        <TotalBar
            label={isFeeKnown ? totalLabel : t('checkout.totalBeforeShipping')}
            amount={isFeeKnown ? total : total - shippingFee}
            button={{
                label: t('checkout.place'),
                isBusy: form.isSubmitting,
                isDisabled: !isOnline,
                onPress: placeOrders
            }}
        />
    );
}

interface CheckoutFormProps {
    storeIds: string[];
    addresses: SavedAddress[];
    quote: CartQuote;
    refetchQuote: () => Promise<{ error: Error | null }>;
}

function CheckoutForm({ addresses, ...options }: CheckoutFormProps): ReactNode {
    const { t } = useTranslation('orders');
    const initialValues = getInitialValues(useCurrentUser(), addresses);
    const attempt = useCheckoutAttemptStore((state) => state.attempt);
    const checkout = useCheckout({ ...options, initialValues, savedAddressCount: addresses.length });
    const { form, pricing, lines } = checkout;
    const hasTypedText =
        form.values.note !== '' || hasTypedAddress(form.values) || !shallow(form.values.vat, initialValues.vat);
    useDiscardGuard(form.hasUnsavedChanges && hasTypedText && !attempt);

    if (attempt && !form.isSubmitting) return <UnansweredCheckout attempt={attempt} />;
    if (pricing.drafts.length === 0) return <EmptyCheckout lines={lines} />;
    return (
        <Screen header={<ScreenHeader title={t('checkout.title')} />} footer={<CheckoutFooter checkout={checkout} />}>
            <CartChangesNotice lines={lines} />
            <CheckoutFields
                form={form}
                pricing={pricing}
                addresses={addresses}
                pointsBalance={options.quote.pointsBalance}
            />
            <ChangeReviewSheet checkout={checkout} />
        </Screen>
    );
}

export function CheckoutScreen({ route }: ScreenProps<'Checkout'>): ReactNode {
    const { t } = useTranslation('orders');
    const quoteQuery = useCartQuote();
    const addressesQuery = useSavedAddresses();
    const isCartEmpty = useCartStore(({ lines }) => lines.length === 0);

    if (isCartEmpty) return <EmptyCheckout lines={[]} />;
    return (
        <FormLoader title={t('checkout.title')} query={quoteQuery}>
            {(quote) => (
                <FormLoader title={t('checkout.title')} query={addressesQuery}>
                    {({ items }) => (
                        <CheckoutForm
                            storeIds={route.params.storeIds}
                            addresses={items}
                            quote={quote}
                            refetchQuote={quoteQuery.refetch}
                        />
                    )}
                </FormLoader>
            )}
        </FormLoader>
    );
}
