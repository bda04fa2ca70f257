import { chatRoutes } from '@kho-zin/contract';
import {
    findBuyerConversations,
    findChatCounts,
    findChatStores,
    getConversation,
    listConversationOrders,
    listMessages,
    markConversationRead,
    openConversation,
    previewCard,
    readChatPhoto,
    reportConversation,
    updateConversation,
    uploadChatPhoto
} from '../../services/chat';
import { handleRoute } from '../route-handler';

export const conversationHandlers = [
    handleRoute(chatRoutes.openConversation, ({ context, actor, body }) =>
        openConversation(context, actor, body.storeId)
    ),
    handleRoute(chatRoutes.listConversations, ({ context, actor, query }) =>
        findBuyerConversations(context.db, actor.userId, query)
    ),
    handleRoute(chatRoutes.getChatCounts, ({ context, actor }) => findChatCounts(context.db, actor)),
    handleRoute(chatRoutes.listChatStores, ({ context, actor, query }) => findChatStores(context.db, actor, query)),
    handleRoute(chatRoutes.getConversation, ({ context, actor, params }) => getConversation(context, actor, params.id)),
    handleRoute(chatRoutes.updateConversation, ({ context, actor, params, body }) =>
        updateConversation(context, actor, params.id, body)
    ),
    handleRoute(chatRoutes.listMessages, ({ context, actor, params, query }) =>
        listMessages(context, actor, params.id, query)
    ),
    handleRoute(chatRoutes.markConversationRead, ({ context, actor, params, body }) =>
        markConversationRead(context, actor, params.id, body.seq)
    ),
    handleRoute(chatRoutes.uploadChatPhoto, ({ context, actor, params, file }) =>
        uploadChatPhoto(context, actor, params.id, file.bytes)
    ),
    handleRoute(chatRoutes.getChatPhoto, ({ context, actor, params, query }) =>
        readChatPhoto(context, actor, params, query.variant)
    ),
    handleRoute(chatRoutes.previewChatCard, ({ context, actor, params, body }) =>
        previewCard(context, actor, params.id, body.card)
    ),
    handleRoute(chatRoutes.listConversationOrders, ({ context, actor, params, query }) =>
        listConversationOrders(context, actor, params.id, query)
    ),
    handleRoute(chatRoutes.reportConversation, ({ context, actor, params, body }) =>
        reportConversation(context, actor, params.id, body.reason)
    )
];
