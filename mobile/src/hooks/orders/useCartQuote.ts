import { orderRoutes, type CartQuote } from '@kho-zin/contract';
import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { useLayoutEffect } from 'react';
import { useShallow } from 'zustand/shallow';
import { reconcileCart, useCartStore } from '../../stores/cartStore';
import { useCheckoutAttemptStore } from '../../stores/checkoutAttemptStore';
import { useApiQuery } from '../useApiQuery';

/** Reads the fees of the cart's stores, and keeps its lines at the current price and stock while mounted. */
export function useCartQuote(): UseQueryResult<CartQuote> {
    const skus = useCartStore(useShallow(({ lines }) => lines.map((line) => line.product.sku)));
    // An unanswered checkout may have reserved the stock itself, which is no change to report.
    const hasAttempt = useCheckoutAttemptStore(({ attempt }) => attempt !== null);
    const quote = useApiQuery(
        orderRoutes.quoteCart,
        { body: { skus } },
        // A quote that is kept after its screen closes could be older than the lines.
        { enabled: skus.length > 0, staleTime: 0, gcTime: 0, placeholderData: keepPreviousData }
    );
    const listings = quote.isPlaceholderData || hasAttempt ? undefined : quote.data?.listings;

    useLayoutEffect(() => {
        if (listings) reconcileCart(listings);
    }, [listings]);
    return quote;
}
