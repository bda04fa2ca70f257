import { chatRoutes, type OrderChatCard } from '@kho-zin/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { EmptyState, PagedList } from '../ui';
import { OrderMessageCard } from './cards/MessageCard';

interface ConversationOrdersProps {
    conversationId: string;
    header?: ReactElement;
    onSelect: (card: OrderChatCard) => void;
}

/** The orders between the conversation's buyer and store. */
export function ConversationOrders({ conversationId, header, onSelect }: ConversationOrdersProps): ReactNode {
    const { t } = useTranslation('chat');
    const orders = usePagedQuery(chatRoutes.listConversationOrders, { params: { id: conversationId } });
    return (
        <PagedList
            query={orders}
            gap="sm"
            header={header}
            getKey={(card) => card.orderId}
            renderItem={(card) => <OrderMessageCard card={card} onPress={() => onSelect(card)} />}
            empty={
                <EmptyState icon="receipt-outline" title={t('orders.emptyTitle')} message={t('orders.emptyMessage')} />
            }
        />
    );
}
