import { createAccountStore } from './createAccountStore';

interface OrderListDraft {
    text: string;
    /** The text is what remained of a list after the rest went into the cart. */
    isRemainder: boolean;
}

export const useOrderListDraftStore = createAccountStore<OrderListDraft>('orderListDraft', () => ({
    text: '',
    isRemainder: false
}));

export function setOrderListText(text: string): void {
    useOrderListDraftStore.setState({ text, isRemainder: false });
}

export function keepOrderListRemainder(rows: string[]): void {
    useOrderListDraftStore.setState({ text: rows.join('\n'), isRemainder: rows.length > 0 });
}
