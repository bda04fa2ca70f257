import { orderRoutes, type Order, type PaymentRecordAction } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOrderMutation } from '../../hooks/orders/useOrderMutation';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Button, MenuCard, MenuRow, Row, type IconName } from '../ui';

/** The order actions of staff that open a sheet or a screen. */
export type StaffAction = PaymentRecordAction | 'create_batch' | 'close_units' | 'decline';

const ACTION_ICONS: Record<StaffAction, IconName> = {
    create_batch: 'cube-outline',
    record_transfer: 'swap-horizontal',
    record_cash: 'cash-outline',
    pay_refund: 'arrow-undo-outline',
    close_units: 'remove-circle-outline',
    decline: 'close-circle-outline'
};

/** In order of priority. */
const PRIMARY_ACTIONS = ['confirm', 'create_batch', 'pay_refund'] as const;
const MENU_ACTIONS = ['record_transfer', 'record_cash', 'pay_refund', 'close_units', 'decline'] as const;

export function findPrimaryAction({ status, actions }: Order): StaffAction | 'confirm' | undefined {
    if (status === 'pending_payment' && actions.includes('record_transfer')) return 'record_transfer';
    if (status === 'delivered' && actions.includes('record_cash')) return 'record_cash';
    return PRIMARY_ACTIONS.find((action) => actions.includes(action));
}

interface OrderActionsProps {
    order: Order;
    onAction: (action: StaffAction) => void;
}

export function PrimaryActionBar({
    order,
    action,
    onAction
}: OrderActionsProps & { action: StaffAction | 'confirm' }): ReactNode {
    const { t } = useTranslation('dealer');
    const confirmOrder = useOrderMutation(orderRoutes.confirmOrder, { successMessage: t('order.confirmed') });
    if (action !== 'confirm') {
        return <Button label={t(`actions.${action}`)} icon={ACTION_ICONS[action]} onPress={() => onAction(action)} />;
    }
    return (
        <Row>
            <Button label={t('order.decline')} variant="outline" onPress={() => onAction('decline')} />
            <Button
                flex
                label={t('order.confirm')}
                isBusy={confirmOrder.isPending}
                onPress={() => confirmOrder.mutate({ params: { id: order.id } })}
            />
        </Row>
    );
}

/** The allowed actions other than the primary one, and the link to the order's invoices. */
export function OrderActionMenu({ order, onAction }: OrderActionsProps): ReactNode {
    const { t } = useTranslation('dealer');
    const navigation = useAppNavigation();
    const actions = MENU_ACTIONS.filter(
        (action) => order.actions.includes(action) && action !== findPrimaryAction(order)
    );
    if (actions.length === 0 && !order.vat) return null;
    return (
        <MenuCard>
            {order.vat && (
                <MenuRow
                    icon="document-text-outline"
                    title={t('order.invoices')}
                    onPress={() => navigation.navigate('OrderInvoices', { orderId: order.id })}
                />
            )}
            {actions.map((action) => (
                <MenuRow
                    key={action}
                    icon={ACTION_ICONS[action]}
                    tone={action === 'decline' ? 'red' : undefined}
                    title={t(`actions.${action}`)}
                    onPress={() => onAction(action)}
                />
            ))}
        </MenuCard>
    );
}
