import {
    ADMIN,
    allowRoles,
    ANY_STORE,
    BUYER_OR_STORE,
    excludeRoles,
    REASON,
    SIGNED_IN,
    STORE,
    type RouteCases
} from '../route-case';

export const chatCases: RouteCases = {
    openConversation: allowRoles(excludeRoles(SIGNED_IN, STORE), ({ store }) => ({ body: { storeId: store.id } }), [
        'own_store_conversation'
    ]),
    openOrderConversation: allowRoles(STORE, ({ orders }) => ({ body: { orderId: orders.shipping.id } })),
    listConversations: allowRoles(SIGNED_IN),
    getChatCounts: allowRoles(SIGNED_IN),
    listChatStores: allowRoles(SIGNED_IN),
    getConversation: allowRoles(BUYER_OR_STORE, ({ conversation }) => ({ params: conversation })),
    updateConversation: [
        allowRoles(BUYER_OR_STORE, ({ conversation }) => ({ params: conversation, body: { isBlocked: true } })),
        allowRoles(STORE, ({ conversation }) => ({ params: conversation, body: { isMuted: true, needsReply: false } }))
    ],
    listMessages: allowRoles(BUYER_OR_STORE, ({ conversation }) => ({ params: conversation })),
    markConversationRead: allowRoles(BUYER_OR_STORE, ({ conversation }) => ({
        params: conversation,
        body: { seq: 1 }
    })),
    uploadChatPhoto: allowRoles(BUYER_OR_STORE, ({ conversation, file }) => ({ params: conversation, file })),
    getChatPhoto: [
        allowRoles(BUYER_OR_STORE, ({ conversation, chatPhoto }) => ({
            params: { id: conversation.id, photoId: chatPhoto.id }
        })),
        allowRoles(
            [],
            ({ chatPhoto, unreportedConversation }) => ({
                params: { id: unreportedConversation.id, photoId: chatPhoto.id }
            }),
            ['not_found']
        )
    ],
    previewChatCard: [
        allowRoles(BUYER_OR_STORE, ({ orders, conversation }) => ({
            params: conversation,
            body: { card: { type: 'order', orderId: orders.shipping.id } }
        })),
        allowRoles(
            [],
            ({ orders, unreportedConversation }) => ({
                params: unreportedConversation,
                body: { card: { type: 'order', orderId: orders.shipping.id } }
            }),
            ['chat_attachment_unavailable']
        )
    ],
    listConversationOrders: allowRoles(BUYER_OR_STORE, ({ conversation }) => ({ params: conversation })),
    listInbox: allowRoles(ANY_STORE),
    assignConversation: allowRoles(STORE, ({ users, conversation }) => ({
        params: conversation,
        body: { assigneeId: users.staff.id }
    })),
    getChatBuyerProfile: allowRoles(STORE, ({ conversation }) => ({ params: conversation })),
    listChatAssignees: allowRoles(ANY_STORE),
    listSavedReplies: allowRoles(ANY_STORE),
    createSavedReply: allowRoles(ANY_STORE, () => ({ body: { text: 'Dạ còn hàng ạ.' } })),
    updateSavedReply: allowRoles(
        STORE,
        ({ savedReply }) => ({ params: savedReply, body: { text: 'Dạ còn hàng ạ.' } }),
        ['not_found']
    ),
    deleteSavedReply: allowRoles(STORE, ({ savedReply }) => ({ params: savedReply }), ['not_found']),
    reportConversation: allowRoles(['otherBuyer', ...STORE], ({ unreportedConversation }) => ({
        params: unreportedConversation,
        body: REASON
    })),
    listChatReports: allowRoles(ADMIN),
    getOpenReportCounts: allowRoles(ADMIN),
    getChatReport: allowRoles(ADMIN, ({ chatReport }) => ({ params: chatReport })),
    getChatReportPhoto: allowRoles(ADMIN, ({ chatPhoto, chatReport }) => ({
        params: { id: chatReport.id, photoId: chatPhoto.id }
    })),
    resolveChatReport: allowRoles(ADMIN, ({ chatReport }) => ({
        params: chatReport,
        body: { status: 'upheld', note: 'Đã xem xét' }
    }))
};
