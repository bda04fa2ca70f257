import { spacing } from '@kho-zin/contract';
import { useIsFocused } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CartChangesNotice } from '../../components/cart/CartChangesNotice';
import { CartFooter } from '../../components/cart/CartFooter';
import { CartLineRow } from '../../components/cart/CartLineRow';
import { CartStoreHeader } from '../../components/cart/CartStoreHeader';
import { UnansweredCheckout } from '../../components/checkout/UnansweredCheckout';
import { EmptyState, IconButton, ItemList, Notice, Screen, ScreenHeader, Stack } from '../../components/ui';
import { useCartQuote } from '../../hooks/orders/useCartQuote';
import { useRemoveFromCart } from '../../hooks/orders/useRemoveFromCart';
import { useErrorText } from '../../hooks/useErrorText';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ScreenProps } from '../../navigation/types';
import { useCartStore, type CartLine } from '../../stores/cartStore';
import { useCheckoutAttemptStore } from '../../stores/checkoutAttemptStore';
import { confirmAction } from '../../stores/dialogStore';
import { groupCartLines, type CartGroup } from '../../utils/cartGroups';

/** A row without `line` is the header of `group`. */
interface CartRow {
    group: CartGroup;
    line?: CartLine;
}

function CartHeader({ lines }: { lines: CartLine[] }): ReactNode {
    const { t } = useTranslation('orders');
    const removeFromCart = useRemoveFromCart();

    async function confirmClear(): Promise<void> {
        const isConfirmed = await confirmAction({
            title: t('cart.clearTitle'),
            confirmLabel: t('cart.clearConfirm'),
            isDestructive: true
        });
        if (isConfirmed) removeFromCart(lines.map((line) => line.product.sku));
    }

    return (
        <ScreenHeader
            title={t('cart.title')}
            subtitle={t('lineCount', { count: lines.length })}
            right={<IconButton icon="trash-outline" label={t('cart.clear')} color="brand" onPress={confirmClear} />}
        />
    );
}

function FilledCart({ lines }: { lines: CartLine[] }): ReactNode {
    const { t } = useTranslation('ui');
    const isOnline = useIsOnline();
    const getErrorText = useErrorText();
    const quote = useCartQuote();
    const deselectedStoreIds = useCartStore((state) => state.deselectedStoreIds);
    const stores = quote.data?.stores;
    const groups = useMemo(() => groupCartLines(lines, stores), [lines, stores]);
    const rows = useMemo(
        () => groups.flatMap((group): CartRow[] => [{ group }, ...group.lines.map((line) => ({ group, line }))]),
        [groups]
    );
    const selectedGroups = groups.filter(
        (group) => group.orderableLines.length > 0 && !deselectedStoreIds.includes(group.storeId)
    );
    const hasQuoteError = isOnline && quote.isError;

    function renderRow({ group, line }: CartRow): ReactNode {
        if (line) return <CartLineRow line={line} isLast={line === group.lines.at(-1)} />;
        return <CartStoreHeader group={group} isSelected={selectedGroups.includes(group)} />;
    }

    return (
        <Screen
            header={<CartHeader lines={lines} />}
            footer={<CartFooter selectedGroups={selectedGroups} />}
            isScrollable={false}
        >
            {/* Outside the list, so that a change is seen at any scroll offset. */}
            {(hasQuoteError || lines.some((line) => line.previous)) && (
                <Stack gap="sm" style={styles.notices}>
                    {hasQuoteError && (
                        <Notice
                            tone="red"
                            message={getErrorText(quote.error)}
                            action={{ label: t('retry'), onPress: () => void quote.refetch() }}
                        />
                    )}
                    <CartChangesNotice lines={lines} />
                </Stack>
            )}
            <ItemList
                items={rows}
                gap="none"
                getKey={({ group, line }) => line?.product.sku ?? group.storeId}
                getItemType={({ line }) => (line ? 'line' : 'store')}
                renderItem={renderRow}
                onRefresh={quote.refetch}
            />
        </Screen>
    );
}

export function CartScreen({ navigation }: ScreenProps<'Cart'>): ReactNode {
    const { t } = useTranslation('orders');
    const isFocused = useIsFocused();
    const lines = useCartStore((state) => state.lines);
    const attempt = useCheckoutAttemptStore((state) => state.attempt);

    if (attempt && isFocused) return <UnansweredCheckout attempt={attempt} />;
    if (lines.length > 0) return <FilledCart lines={lines} />;
    return (
        <Screen header={<ScreenHeader title={t('cart.title')} />}>
            <EmptyState
                icon="cart-outline"
                title={t('cart.emptyTitle')}
                message={t('cart.emptyMessage')}
                action={{ label: t('cart.search'), icon: 'search', onPress: () => navigation.navigate('Search') }}
                secondaryAction={{ label: t('cart.diagrams'), onPress: () => navigation.navigate('ModelLines') }}
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    notices: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs }
});
