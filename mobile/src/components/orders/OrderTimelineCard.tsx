import {
    formatDateTime,
    formatMoney,
    formatOrderEventTitle,
    ORDER_EVENT_PARTY_LABELS,
    type Language,
    type Order,
    type OrderEvent,
    type OrderEventType
} from '@kho-zin/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../hooks/useLanguage';
import { BottomSheet, Card, SectionHeader, Timeline, type TimelineStep } from '../ui';
import { buildMilestones } from './orderMilestones';

const FAILURE_EVENT_TYPES: OrderEventType[] = [
    'proof_rejected',
    'batch_returned',
    'cancelled',
    'expired',
    'rejection_limit_reached',
    'returned'
];

function buildEventStep(event: OrderEvent, language: Language): TimelineStep {
    const title = formatOrderEventTitle(event, language);
    const author = event.actorName ?? ORDER_EVENT_PARTY_LABELS[event.party][language];
    const byline = `${formatDateTime(event.createdAt)} · ${author}`;
    return {
        title: event.amount ? `${title} · ${formatMoney(event.amount)}` : title,
        caption: event.note ? `${byline}\n${event.note}` : byline,
        state: FAILURE_EVENT_TYPES.includes(event.type) ? 'failed' : 'done'
    };
}

/** The milestones of an order, with its full event log in a sheet. */
export function OrderTimelineCard({ order }: { order: Order }): ReactNode {
    const { t } = useTranslation('orders');
    const language = useLanguage();
    const [isLogOpen, setIsLogOpen] = useState(false);
    return (
        <Card>
            <SectionHeader
                title={t('timeline.title')}
                actionLabel={t('timeline.details')}
                onAction={() => setIsLogOpen(true)}
            />
            <Timeline steps={buildMilestones(order, t, language)} />
            <BottomSheet
                isOpen={isLogOpen}
                onClose={() => setIsLogOpen(false)}
                title={t('timeline.title')}
                subtitle={order.code}
            >
                <Timeline steps={order.timeline.map((event) => buildEventStep(event, language))} />
            </BottomSheet>
        </Card>
    );
}
