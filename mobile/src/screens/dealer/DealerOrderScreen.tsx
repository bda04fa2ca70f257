import type { Order } from '@kho-zin/contract';
import type { TFunction } from 'i18next';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BuyerCard } from '../../components/dealer/BuyerCard';
import { DealerBatchCard } from '../../components/dealer/DealerBatchCard';
import { DeclineSheet } from '../../components/dealer/DeclineSheet';
import {
    findPrimaryAction,
    OrderActionMenu,
    PrimaryActionBar,
    type StaffAction
} from '../../components/dealer/OrderActions';
import { PaymentRecordSheet } from '../../components/dealer/PaymentRecordSheet';
import { ProofReviewCard } from '../../components/dealer/ProofReviewCard';
import {
    DeliveryCard,
    OrderHero,
    OrderLinesCard,
    OrderSkeleton,
    OrderTimelineCard,
    PaymentsCard
} from '../../components/orders';
import { QueryView, Screen, ScreenHeader } from '../../components/ui';
import { useOrder } from '../../hooks/orders/useOrder';
import type { ScreenProps } from '../../navigation/types';

/** Returns undefined for a closed order, whose sentence is the same for staff and the buyer. */
function describeNextStep({ nextAction, status }: Order, t: TFunction<'dealer'>): string | undefined {
    if (status === 'cancelled') return undefined;
    if (nextAction) return t(`nextStep.${nextAction}`);
    return status === 'pending_payment' ? t('nextStep.await_payment') : undefined;
}

function OrderSections({ order, onAction }: { order: Order; onAction: (action: StaffAction) => void }): ReactNode {
    const { t } = useTranslation('dealer');
    const waitingProofs = order.proofs.filter((proof) => proof.actions.includes('approve'));
    return (
        <>
            <OrderHero order={order} message={describeNextStep(order, t)} />
            {waitingProofs.map((proof) => (
                <ProofReviewCard key={proof.id} order={order} proof={proof} />
            ))}
            <BuyerCard order={order} />
            {order.batches.map((batch) => (
                <DealerBatchCard key={batch.id} order={order} batch={batch} />
            ))}
            <OrderLinesCard order={order} />
            <DeliveryCard order={order} />
            <PaymentsCard order={order} renderActions={() => null} />
            <OrderTimelineCard order={order} />
            <OrderActionMenu order={order} onAction={onAction} />
        </>
    );
}

export function DealerOrderScreen({ route, navigation }: ScreenProps<'DealerOrder'>): ReactNode {
    const { t } = useTranslation('dealer');
    const { orderId } = route.params;
    const query = useOrder(orderId);
    const order = query.data;
    const [sheet, setSheet] = useState<Exclude<StaffAction, 'create_batch' | 'close_units'>>();
    const closeSheet = (): void => setSheet(undefined);
    const primaryAction = order && findPrimaryAction(order);

    function startAction(action: StaffAction): void {
        if (action === 'create_batch') navigation.navigate('BatchEditor', { orderId });
        else if (action === 'close_units') navigation.navigate('UnitClosure', { orderId });
        else setSheet(action);
    }

    return (
        <Screen
            key={orderId}
            header={<ScreenHeader title={t('order.title')} />}
            footer={primaryAction && <PrimaryActionBar order={order} action={primaryAction} onAction={startAction} />}
            onRefresh={query.refetch}
        >
            <QueryView query={query} skeleton={<OrderSkeleton />}>
                {(loadedOrder) => <OrderSections order={loadedOrder} onAction={startAction} />}
            </QueryView>
            {order && sheet === 'decline' && <DeclineSheet order={order} onClose={closeSheet} />}
            {order && sheet && sheet !== 'decline' && (
                <PaymentRecordSheet order={order} action={sheet} onClose={closeSheet} />
            )}
        </Screen>
    );
}
