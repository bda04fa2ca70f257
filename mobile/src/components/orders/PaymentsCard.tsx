import { PAY_METHOD_LABELS, type Order, type PaymentProof } from '@kho-zin/contract';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../hooks/useLanguage';
import { Card, Chip, Divider, SectionHeader } from '../ui';
import { OrderTotals } from './OrderTotals';
import { PaymentRow } from './PaymentRow';

interface PaymentsCardProps {
    order: Order;
    /** Returns the viewer's buttons for one payment. */
    renderActions: (proof: PaymentProof) => ReactNode;
    children?: ReactNode;
}

/** The totals of an order, then each of its payments. */
export function PaymentsCard({ order, renderActions, children }: PaymentsCardProps): ReactNode {
    const { t } = useTranslation('orders');
    const language = useLanguage();
    return (
        <Card>
            <SectionHeader
                title={t('payments.title')}
                right={<Chip label={PAY_METHOD_LABELS[order.payMethod][language]} />}
            />
            <OrderTotals order={order} />
            {order.proofs.map((proof) => (
                <Fragment key={proof.id}>
                    <Divider />
                    <PaymentRow proof={proof}>{renderActions(proof)}</PaymentRow>
                </Fragment>
            ))}
            {children}
        </Card>
    );
}
