export * from './assignment.service';
export * from './buyer-history.service';
export { previewCard } from './cards.service';
export { findChatAssignees, findChatStores } from './chat-stores.repository';
export {
    findBuyerConversations,
    findChatCounts,
    findContactedStoreIds,
    findInboxConversations
} from './conversations.repository';
export * from './conversations.service';
export { listMessages } from './messages.service';
export * from './order-conversation.service';
export { deleteUnsentPhotos, readChatPhoto, uploadChatPhoto } from './photos.service';
export { countOpenReports, findChatReports } from './reports.repository';
export * from './reports.service';
export { findSavedReplies } from './saved-replies.repository';
export * from './saved-replies.service';
export * from './send-message.service';
