import { accountRoutes, authRoutes, ERROR_DEFINITIONS, isErrorCode, orderRoutes, type Order } from '@kho-zin/contract';
import { CommonActions } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { shallow } from 'zustand/shallow';
import { removeCartLines } from '../../stores/cartStore';
import { useCheckoutAttemptStore, type CheckoutAttempt } from '../../stores/checkoutAttemptStore';
import { showToast } from '../../stores/toastStore';
import { ApiError } from '../../utils/ApiError';
import { useApiMutation } from '../useApiMutation';
import { useAppNavigation } from '../useAppNavigation';
import { useCurrentUser } from '../useCurrentUser';
import { useOrderMutation } from './useOrderMutation';

const REFUSAL_STATUSES: number[] = [400, 403, 409];

/** Only a refusal proves that no order exists. After any other failure, this or an earlier send may have succeeded. */
export function isCheckoutRefusal(error: unknown): error is ApiError {
    return (
        error instanceof ApiError &&
        isErrorCode(error.code) &&
        REFUSAL_STATUSES.includes(ERROR_DEFINITIONS[error.code].status)
    );
}

/** Returns a function that replaces Cart and Checkout with the next step of the new orders. */
function useOpenPlacedOrders(): (orders: Order[]) => void {
    const { t } = useTranslation('orders');
    const navigation = useAppNavigation();

    function replaceCheckoutScreens(nextRoute: { name: 'Payment' | 'OrderDetail'; params: object }): void {
        navigation.dispatch((state) => {
            const routes = state.routes.filter(({ name }) => name !== 'Cart' && name !== 'Checkout');
            return CommonActions.reset({ index: routes.length, routes: [...routes, nextRoute] } as typeof state);
        });
    }

    return (orders) => {
        const orderIds = orders.filter((order) => order.actions.includes('pay')).map((order) => order.id);
        const onlyOrder = orders.length === 1 ? orders[0] : undefined;
        // The buyer may have left the screen while the request was in flight.
        const isFocused = navigation.isFocused();
        if (isFocused && orderIds.length > 0) return replaceCheckoutScreens({ name: 'Payment', params: { orderIds } });

        showToast({ tone: 'success', message: t('checkout.placed', { count: orders.length }) });
        if (!isFocused) return;
        if (onlyOrder) replaceCheckoutScreens({ name: 'OrderDetail', params: { orderId: onlyOrder.id } });
        else navigation.navigate('Orders');
    };
}

/** Returns a function that sends a checkout, or sends an unanswered one again. It rejects with the API's error. */
export function useSendCheckout(): (attempt: CheckoutAttempt) => Promise<void> {
    const user = useCurrentUser();
    const openPlacedOrders = useOpenPlacedOrders();
    const placeOrders = useOrderMutation(orderRoutes.placeOrders, { silentErrors: 'all' });
    const createAddress = useApiMutation(accountRoutes.createAddress, { invalidates: [accountRoutes.listAddresses] });
    const updateProfile = useApiMutation(accountRoutes.updateProfile, { invalidates: [authRoutes.getCurrentUser] });

    return async (attempt) => {
        const { idempotencyKey, body, savesAddress } = attempt;
        useCheckoutAttemptStore.setState({ attempt });
        const { orders } = await placeOrders.mutateAsync({ body, idempotencyKey }).catch((error: unknown) => {
            if (isCheckoutRefusal(error)) useCheckoutAttemptStore.setState({ attempt: null });
            throw error;
        });

        openPlacedOrders(orders);
        removeCartLines(body.items.map((item) => item.sku));
        useCheckoutAttemptStore.setState({ attempt: null });
        if (savesAddress) createAddress.mutate({ body: body.address });
        if (body.vat && !shallow(body.vat, user?.vat)) updateProfile.mutate({ body: { vat: body.vat } });
    };
}
