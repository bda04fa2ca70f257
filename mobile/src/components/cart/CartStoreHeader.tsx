import { calculateGoodsValue, formatMoney, radii, spacing } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { createStyles } from '../../hooks/useTheme';
import { setStoreSelected } from '../../stores/cartStore';
import type { CartGroup } from '../../utils/cartGroups';
import { Checkbox, Icon, ProgressBar, Row, Stack, Text, Touchable, VerifiedName } from '../ui';

function FreeShippingProgress({ subtotal, threshold }: { subtotal: number; threshold: number }): ReactNode {
    const { t } = useTranslation('orders');
    const styles = useStyles();
    const isReached = subtotal >= threshold;
    const label = isReached
        ? t('cart.freeShipping')
        : t('cart.freeShippingGap', { amount: formatMoney(threshold - subtotal) });
    return (
        <Stack gap="xs" style={styles.detail}>
            <Row>
                <Icon name="truck" size={16} color={isReached ? 'success' : 'muted'} />
                <Text flex variant="caption" weight="medium" color={isReached ? 'success' : 'secondary'}>
                    {label}
                </Text>
            </Row>
            {!isReached && <ProgressBar progress={subtotal / threshold} label={label} tone="gold" />}
        </Stack>
    );
}

/** The top of a store's card; its lines are separate list rows that continue the card. */
export function CartStoreHeader({ group, isSelected }: { group: CartGroup; isSelected: boolean }): ReactNode {
    const { t } = useTranslation('orders');
    const styles = useStyles();
    const navigation = useAppNavigation();
    const { storeId, storeName, store, orderableLines } = group;
    return (
        <Stack style={styles.header}>
            <Row gap="none" align="stretch">
                <Checkbox
                    label={t('cart.selectStore', { name: storeName })}
                    isLabelHidden
                    isChecked={isSelected}
                    isDisabled={orderableLines.length === 0}
                    onChange={(isChecked) => setStoreSelected(storeId, isChecked)}
                />
                <Touchable onPress={() => navigation.navigate('Store', { storeId })} style={styles.storeLink}>
                    <VerifiedName name={storeName} isVerified={store?.verified ?? false} />
                    <Icon name="chevron-forward" size={16} color="muted" />
                </Touchable>
            </Row>
            {store?.isOwnStore && (
                <Text variant="caption" color="warning" style={styles.detail}>
                    {t('cart.ownStore')}
                </Text>
            )}
            {store && store.freeShippingFrom !== null && orderableLines.length > 0 && (
                <FreeShippingProgress
                    subtotal={calculateGoodsValue(orderableLines)}
                    threshold={store.freeShippingFrom}
                />
            )}
        </Stack>
    );
}

const useStyles = createStyles(({ colors }) => ({
    header: {
        paddingTop: 2,
        borderWidth: 1,
        borderColor: colors.border,
        borderTopLeftRadius: radii.card,
        borderTopRightRadius: radii.card,
        backgroundColor: colors.surface
    },
    storeLink: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: spacing.xs,
        paddingRight: spacing.md
    },
    detail: { paddingHorizontal: spacing.md, paddingBottom: spacing.md }
}));
