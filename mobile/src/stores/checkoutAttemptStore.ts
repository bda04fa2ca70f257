import type { CheckoutRequest } from '@kho-zin/contract';
import { createAccountStore } from './createAccountStore';

export interface CheckoutAttempt {
    idempotencyKey: string;
    /** In epoch milliseconds. */
    createdAt: number;
    body: CheckoutRequest & { expectedTotal: number };
    /** Adds the address to the account once the orders exist. */
    savesAddress: boolean;
}

/**
 * The checkout whose outcome is not known yet. It is stored before it is sent and blocks any other checkout, so that
 * a retry has the same key and body even after a restart, or after the lost order has itself changed the stock.
 */
export const useCheckoutAttemptStore = createAccountStore<{ attempt: CheckoutAttempt | null }>(
    'checkoutAttempt',
    () => ({
        attempt: null
    })
);
