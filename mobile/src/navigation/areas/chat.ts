import { useNeedsReplyCount, useUnreadMessageCount } from '../../hooks/chat/useChatCounts';
import { useChatSync } from '../../hooks/chat/useChatSync';
import { useOutboxDelivery } from '../../hooks/chat/useOutboxDelivery';
import { useLiveStock } from '../../hooks/useLiveStock';
import { ChatThreadScreen } from '../../screens/chat/ChatThreadScreen';
import { ConversationsScreen } from '../../screens/chat/ConversationsScreen';
import { DealerInboxScreen } from '../../screens/chat/DealerInboxScreen';
import type { AreaDefinition } from '../types';

export type ChatParamList = {
    Conversations: undefined;
    DealerInbox: undefined;
    ChatThread: {
        conversationId?: string;
        storeId?: string;
        sku?: string;
        orderId?: string;
        diagramId?: string;
        calloutNo?: number;
    };
};

function useBackgroundSync(): void {
    useChatSync();
    useOutboxDelivery();
    useLiveStock();
}

export const chatArea: AreaDefinition = {
    screens: [
        {
            name: 'ChatThread',
            component: ChatThreadScreen,
            path: 'chat/:conversationId?',
            parse: { calloutNo: Number },
            requiresSignIn: true
        }
    ],
    tabs: [
        {
            name: 'Conversations',
            component: ConversationsScreen,
            path: 'chats',
            mode: 'buyer',
            order: 4,
            icon: 'chatbubble-ellipses',
            useBadgeCount: useUnreadMessageCount
        },
        {
            name: 'DealerInbox',
            component: DealerInboxScreen,
            path: 'dealer/chats',
            mode: 'dealer',
            order: 4,
            icon: 'chatbubble-ellipses',
            useBadgeCount: useNeedsReplyCount
        }
    ],
    useBackgroundSync
};
