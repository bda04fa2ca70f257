import { chatRoutes } from '@kho-zin/contract';
import {
    assignConversation,
    createSavedReply,
    deleteSavedReply,
    findChatAssignees,
    findInboxConversations,
    findSavedReplies,
    getBuyerProfile,
    openOrderConversation,
    updateSavedReply
} from '../../services/chat';
import { handleRoute } from '../route-handler';

export const inboxHandlers = [
    handleRoute(chatRoutes.listInbox, ({ context, actor, query }) => findInboxConversations(context.db, actor, query)),
    handleRoute(chatRoutes.openOrderConversation, ({ context, actor, body }) =>
        openOrderConversation(context, actor, body.orderId)
    ),
    handleRoute(chatRoutes.assignConversation, ({ context, actor, params, body }) =>
        assignConversation(context, actor, params.id, body)
    ),
    handleRoute(chatRoutes.getChatBuyerProfile, ({ context, actor, params }) =>
        getBuyerProfile(context, actor, params.id)
    ),
    handleRoute(chatRoutes.listChatAssignees, ({ context, actor, query }) =>
        findChatAssignees(context.db, actor.store.id, query)
    ),
    handleRoute(chatRoutes.listSavedReplies, ({ context, actor, query }) =>
        findSavedReplies(context.db, actor.store.id, query)
    ),
    handleRoute(chatRoutes.createSavedReply, ({ context, actor, body }) => createSavedReply(context, actor, body.text)),
    handleRoute(chatRoutes.updateSavedReply, ({ context, actor, params, body }) =>
        updateSavedReply(context, actor, { ...params, ...body })
    ),
    handleRoute(chatRoutes.deleteSavedReply, ({ context, actor, params }) =>
        deleteSavedReply(context, actor, params.id)
    )
];
