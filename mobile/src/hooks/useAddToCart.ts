import { authRoutes, catalogRoutes, formatNumber, MAX_ORDER_LINES, type User } from '@kho-zin/contract';
import { useQueryClient } from '@tanstack/react-query';
import type { TFunction } from 'i18next';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../contexts/ServicesContext';
import { navigationRef } from '../navigation/navigationRef';
import type { ApiClient } from '../services/api/ApiClient';
import { addCartLines, type CartAddition, type CartLine } from '../stores/cartStore';
import { useSessionStore } from '../stores/sessionStore';
import { showToast, type ToastOptions } from '../stores/toastStore';
import { getQueryKey } from '../utils/queryKeys';
import { useRequireSignIn } from './useRequireSignIn';

interface AddToCartOptions {
    /** Suppresses the toast of a complete addition. A limit is always reported. */
    isSilent?: boolean;
    /** Called when at least one unit was added. */
    onAdded?: (additions: CartAddition[]) => void;
}

function describeAdditions(additions: CartAddition[], t: TFunction<'catalog'>): ToastOptions {
    const count = additions.filter((addition) => addition.addedQty > 0).length;
    const summary = count > 1 ? t('cart.addedMany', { count }) : t('cart.added');
    const action = { label: t('cart.view'), onPress: () => navigationRef.navigate('Cart') };
    const { product, limit } = additions.find((addition) => addition.limit) ?? {};
    if (!product || !limit) return { tone: 'success', message: summary, action };

    const message = t(`cart.limits.${limit === 'stock' && product.stock <= 0 ? 'soldOut' : limit}`, {
        name: product.name,
        stock: formatNumber(product.stock),
        maxLines: MAX_ORDER_LINES
    });
    return count > 0 ? { tone: 'info', title: summary, message, action } : { tone: 'error', message };
}

function reloadProducts(api: ApiClient, lines: CartLine[]): Promise<CartLine[]> {
    return Promise.all(
        lines.map(async ({ product: { sku }, qty }) => ({
            product: await api.call(catalogRoutes.getProduct, { params: { sku } }),
            qty
        }))
    );
}

/** Returns a stable `addToCart(lines)`. A guest signs in first, and the lines are then added at the account's prices. */
export function useAddToCart(): (lines: CartLine[], options?: AddToCartOptions) => void {
    const { t } = useTranslation('catalog');
    const { api } = useServices();
    const queryClient = useQueryClient();
    const requireSignIn = useRequireSignIn();

    return useCallback(
        (lines, { isSilent = false, onAdded } = {}) => {
            function addLines(pricedLines: CartLine[]): void {
                const user = queryClient.getQueryData<User>(getQueryKey(authRoutes.getCurrentUser, {}));
                const additions = addCartLines(pricedLines, user?.storeId ?? null);
                if (!isSilent || additions.some((addition) => addition.limit))
                    showToast(describeAdditions(additions, t));
                if (additions.some((addition) => addition.addedQty > 0)) onAdded?.(additions);
            }

            if (useSessionStore.getState().userId !== null) return addLines(lines);
            requireSignIn(() => {
                reloadProducts(api, lines).then(addLines, () =>
                    showToast({ tone: 'error', message: t('cart.failed') })
                );
            });
        },
        [api, queryClient, requireSignIn, t]
    );
}
