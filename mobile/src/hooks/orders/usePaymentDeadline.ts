import type { Order } from '@kho-zin/contract';
import { useEffect, useState } from 'react';

interface PaymentDeadline {
    /** In epoch milliseconds of the phone's clock, however wrong that clock is; null when the order has none. */
    deadline: number | null;
    hasExpired: boolean;
}

/** `receivedAt` is the phone's time when `order` arrived. Re-renders once, when the deadline passes. */
export function usePaymentDeadline({ paymentDeadline, serverTime }: Order, receivedAt: number): PaymentDeadline {
    const deadline =
        paymentDeadline === null ? null : receivedAt + Date.parse(paymentDeadline) - Date.parse(serverTime);
    const [passedDeadline, setPassedDeadline] = useState<number>();

    useEffect(() => {
        if (deadline === null) return;
        const timer = setTimeout(() => setPassedDeadline(deadline), Math.max(0, deadline - Date.now()));
        return () => clearTimeout(timer);
    }, [deadline]);
    return { deadline, hasExpired: deadline !== null && (deadline === passedDeadline || deadline <= Date.now()) };
}
