import {
    calculateGoodsValue,
    cartChangeSchema,
    deliveryAddressSchema,
    getPointsCap,
    MAX_SAVED_ADDRESSES,
    orderNoteSchema,
    priceStoreGroups,
    sumAmounts,
    vatDetailsSchema,
    type CartQuote,
    type CartStore,
    type DeliveryAddress,
    type OrderAmounts,
    type PayMethod,
    type VatDetails
} from '@kho-zin/contract';
import { useMemo, useState } from 'react';
import { z } from 'zod';
import { acknowledgeCartChanges, useCartStore, type CartLine } from '../../stores/cartStore';
import { groupCartLines, type CartGroup, type OrderableLine } from '../../utils/cartGroups';
import { createUuid } from '../../utils/createUuid';
import { useForm, type Form } from '../useForm';
import { isCheckoutRefusal, useSendCheckout } from './useSendCheckout';

export interface CheckoutValues {
    /** Null while the buyer types a new address. */
    savedAddressId: string | null;
    address: DeliveryAddress;
    isVatRequested: boolean;
    vat: VatDetails;
    points: number;
    payMethod: PayMethod;
    note: string;
}

const typedFieldsSchema = z.object({ address: deliveryAddressSchema, note: orderNoteSchema });
const checkoutFormSchema = z.discriminatedUnion('isVatRequested', [
    typedFieldsSchema.extend({ isVatRequested: z.literal(false) }),
    typedFieldsSchema.extend({ isVatRequested: z.literal(true), vat: vatDetailsSchema })
]);

export interface OrderDraft extends OrderAmounts {
    store: CartStore;
    lines: OrderableLine[];
}

export interface CheckoutPricing extends OrderAmounts {
    drafts: OrderDraft[];
    pointsCap: number;
    /** False until the address has a province. */
    isFeeKnown: boolean;
    payMethod: PayMethod;
}

/** The points and the pay method are derived, because a live change of the cart can rule out what the form holds. */
function priceCheckout(groups: CartGroup[], pointsBalance: number, values: CheckoutValues): CheckoutPricing {
    const orderableGroups = groups.flatMap(({ store, orderableLines: lines }) =>
        store && lines.length > 0 ? { store, lines } : []
    );
    const subtotal = calculateGoodsValue(orderableGroups.flatMap((group) => group.lines));
    const pointsCap = getPointsCap(pointsBalance, subtotal);
    const pointsUsed = Math.min(values.points, pointsCap);
    const drafts = priceStoreGroups(orderableGroups, values.address.province, pointsUsed);
    return {
        drafts,
        subtotal,
        pointsCap,
        isFeeKnown: values.address.province !== '',
        pointsUsed,
        shippingFee: sumAmounts(drafts.map((draft) => draft.shippingFee)),
        total: sumAmounts(drafts.map((draft) => draft.total)),
        payMethod: drafts.every((draft) => draft.store.acceptsVietQr) ? values.payMethod : 'cod'
    };
}

interface CheckoutOptions {
    storeIds: string[];
    quote: CartQuote;
    refetchQuote: () => Promise<{ error: Error | null }>;
    savedAddressCount: number;
    initialValues: CheckoutValues;
}

export interface Checkout {
    form: Form<CheckoutValues>;
    pricing: CheckoutPricing;
    /** The lines of the chosen stores, sold-out ones included. */
    lines: CartLine[];
    /** Set while the buyer is asked again after a change. */
    changeReview: { isFeeChange: boolean } | null;
    closeChangeReview: () => void;
    /** Submits the form, or first asks about changes that the buyer has not acknowledged. */
    placeOrders: () => void;
    acceptChanges: () => void;
}

export function useCheckout({
    storeIds,
    quote,
    refetchQuote,
    savedAddressCount,
    initialValues
}: CheckoutOptions): Checkout {
    const sendCheckout = useSendCheckout();
    const [changeReview, setChangeReview] = useState<Checkout['changeReview']>(null);
    const cartLines = useCartStore((state) => state.lines);
    const lines = useMemo(
        () => cartLines.filter((line) => storeIds.includes(line.product.storeId)),
        [cartLines, storeIds]
    );
    const groups = useMemo(() => groupCartLines(lines, quote.stores), [lines, quote.stores]);
    const form = useForm({ schema: checkoutFormSchema, initialValues, onSubmit: submitCheckout });
    const pricing = priceCheckout(groups, quote.pointsBalance, form.values);

    async function submitCheckout(fields: z.output<typeof checkoutFormSchema>): Promise<void> {
        const body = {
            items: pricing.drafts
                .flatMap((draft) => draft.lines)
                .map(({ sku, qty, unitPrice }) => ({ sku, qty, unitPrice })),
            pointsUsed: pricing.pointsUsed,
            payMethod: pricing.payMethod,
            expectedTotal: pricing.total,
            address: fields.address,
            vat: fields.isVatRequested ? fields.vat : null,
            note: fields.note
        };
        const savesAddress = form.values.savedAddressId === null && savedAddressCount < MAX_SAVED_ADDRESSES;
        try {
            await sendCheckout({ idempotencyKey: createUuid(), createdAt: Date.now(), body, savesAddress });
        } catch (error) {
            if (!isCheckoutRefusal(error)) throw error;
            // Any refusal can stem from an outdated quote: its stock, fees, pay methods or points balance.
            const { error: quoteError } = await refetchQuote();
            if (error.code !== 'cart_changed' || quoteError) throw error;
            const change = cartChangeSchema.parse(error.details);
            setChangeReview({ isFeeChange: change.lines.length === 0 });
        }
    }

    function placeOrders(): void {
        if (lines.some((line) => line.previous)) setChangeReview({ isFeeChange: false });
        else void form.submitForm();
    }

    function acceptChanges(): void {
        setChangeReview(null);
        acknowledgeCartChanges();
        void form.submitForm();
    }

    return {
        form,
        pricing,
        lines,
        changeReview,
        closeChangeReview: () => setChangeReview(null),
        placeOrders,
        acceptChanges
    };
}
