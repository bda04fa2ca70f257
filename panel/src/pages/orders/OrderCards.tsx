import {
    BUSINESS_TYPE_LABELS,
    formatDateTime,
    formatMoney,
    formatNumber,
    formatOrderAddress,
    formatOrderEventTitle,
    formatPhoneNumber,
    ORDER_EVENT_PARTY_LABELS,
    ORDER_STATUS_TONES,
    PAY_METHOD_LABELS,
    type Order,
    type OrderEvent,
    type OrderLine,
    type PaymentRecordAction
} from '@kho-zin/contract';
import { Button, Group, Stack, Text, Timeline } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import { DetailList, SectionCard, TextCell, ToneBadge } from '../../components';
import { TIER_NAMES } from '../users/user-labels';
import { LineTable } from './LineTable';
import { ERASED_BUYER_NAME } from './order-columns';
import { PAYMENT_RECORD_TITLES, PaymentRecordModal } from './PaymentRecordModal';
import { PaymentRow } from './PaymentRow';

export function PartiesCard({ order }: { order: Order }): ReactElement {
    const { buyer, store, address, vat, note } = order;
    const buyerDetails = [TIER_NAMES[order.tier], buyer?.businessType && BUSINESS_TYPE_LABELS[buyer.businessType].vi];
    return (
        <SectionCard title="Khách và giao hàng">
            <DetailList
                items={[
                    {
                        label: 'Khách hàng',
                        value: buyer ? (
                            <TextCell
                                title={buyer.displayName}
                                subtitle={buyerDetails.filter(Boolean).join(' · ')}
                                to={`/users/${order.buyerId}`}
                            />
                        ) : (
                            ERASED_BUYER_NAME
                        )
                    },
                    {
                        label: 'Cửa hàng',
                        value: (
                            <TextCell
                                title={store.name}
                                subtitle={formatPhoneNumber(store.phone)}
                                to={`/stores/${store.id}`}
                            />
                        )
                    },
                    { label: 'Người nhận', value: address && `${address.name} · ${formatPhoneNumber(address.phone)}` },
                    { label: 'Địa chỉ', value: address && formatOrderAddress(address) },
                    Boolean(note) && { label: 'Lời nhắn', value: note },
                    vat !== null && {
                        label: 'Hóa đơn VAT',
                        value: `${vat.company} · MST ${vat.taxCode} · ${vat.address}`
                    }
                ]}
            />
        </SectionCard>
    );
}

export function PaymentsCard({ order }: { order: Order }): ReactElement {
    const [openAction, setOpenAction] = useState<PaymentRecordAction | null>(null);
    const { pointsUsed, cashAccepted, cashRefunded, due, refundOwed, paymentDeadline } = order;
    const recordActions = order.actions.filter(
        (action): action is PaymentRecordAction => action in PAYMENT_RECORD_TITLES
    );
    return (
        <SectionCard
            title="Thanh toán"
            actions={<ToneBadge tone="neutral">{PAY_METHOD_LABELS[order.payMethod].vi}</ToneBadge>}
        >
            <Stack gap="sm">
                <DetailList
                    items={[
                        { label: 'Tiền hàng', value: formatMoney(order.subtotal) },
                        { label: 'Phí giao hàng', value: formatMoney(order.shippingFee) },
                        pointsUsed > 0 && {
                            label: order.status === 'cancelled' ? 'Điểm (đã hoàn)' : 'Dùng điểm',
                            value: formatMoney(-pointsUsed)
                        },
                        {
                            label: 'Tổng cộng',
                            value: (
                                <Text span fw={800} c="brand">
                                    {formatMoney(order.total)}
                                </Text>
                            )
                        },
                        cashAccepted > 0 && { label: 'Đã thu', value: formatMoney(cashAccepted) },
                        cashRefunded > 0 && { label: 'Đã hoàn', value: formatMoney(cashRefunded) },
                        due > 0 && { label: 'Còn phải thu', value: formatMoney(due) },
                        refundOwed > 0 && { label: 'Cần hoàn khách', value: formatMoney(refundOwed) },
                        paymentDeadline !== null && { label: 'Hạn thanh toán', value: formatDateTime(paymentDeadline) }
                    ]}
                />
                {order.proofs.map((proof) => (
                    <PaymentRow key={proof.id} order={order} proof={proof} />
                ))}
                <Group gap="xs">
                    {recordActions.map((action) => (
                        <Button key={action} size="xs" variant="light" onClick={() => setOpenAction(action)}>
                            {PAYMENT_RECORD_TITLES[action]}
                        </Button>
                    ))}
                </Group>
            </Stack>
            {openAction && <PaymentRecordModal order={order} action={openAction} onClose={() => setOpenAction(null)} />}
        </SectionCard>
    );
}

const LINE_COLUMNS = [
    { title: 'Đơn giá', render: (line: OrderLine) => formatMoney(line.unitPrice) },
    {
        title: 'Đặt',
        render: ({ qty, unit, closedQty }: OrderLine) => (
            <TextCell
                title={`${formatNumber(qty)} ${unit}`}
                subtitle={closedQty > 0 && `Đã bớt ${formatNumber(closedQty)}`}
            />
        )
    },
    { title: 'Đã giao', render: (line: OrderLine) => formatNumber(line.deliveredQty) },
    { title: 'Thành tiền', render: (line: OrderLine) => formatMoney(line.unitPrice * (line.qty - line.closedQty)) }
];

export function LinesCard({ order }: { order: Order }): ReactElement {
    return (
        <SectionCard title="Phụ tùng trong đơn" description={`${order.items.length} mã hàng`} isFlush>
            <LineTable lines={order.items} columns={LINE_COLUMNS} />
        </SectionCard>
    );
}

function formatEventTitle(event: OrderEvent): string {
    const title = formatOrderEventTitle(event, 'vi');
    return event.amount ? `${title} · ${formatMoney(event.amount)}` : title;
}

export function HistoryCard({ order: { timeline } }: { order: Order }): ReactElement {
    return (
        <SectionCard title="Lịch sử đơn hàng">
            <Timeline active={timeline.length} bulletSize={14} lineWidth={2}>
                {timeline.map((event) => (
                    <Timeline.Item
                        key={event.id}
                        color={ORDER_STATUS_TONES[event.status]}
                        title={formatEventTitle(event)}
                    >
                        <Text size="xs" c="dimmed">
                            {[
                                formatDateTime(event.createdAt),
                                ORDER_EVENT_PARTY_LABELS[event.party].vi,
                                event.actorName
                            ]
                                .filter(Boolean)
                                .join(' · ')}
                        </Text>
                        {event.note && <Text>{event.note}</Text>}
                    </Timeline.Item>
                ))}
            </Timeline>
        </SectionCard>
    );
}
