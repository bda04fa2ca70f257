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

export const chatArea: AreaDefinition = { screens: [] };
