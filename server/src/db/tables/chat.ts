import type { CardReference, ChatPhoto, ChatReportStatus, ChatSide, MessageKind } from '@kho-zin/contract';
import type { Generated } from 'kysely';
import type { Json, NullableJson, Timestamp } from './column-types';

export interface ChatTables {
    conversations: {
        id: string;
        buyerId: string;
        storeId: string;
        lastSeq: Generated<number>;
        lastMessageAt: Timestamp;
        buyerReadSeq: Generated<number>;
        staffReadSeq: Generated<number>;
        buyerUnreadCount: Generated<number>;
        staffUnreadCount: Generated<number>;
        isBlockedByBuyer: Generated<boolean>;
        isBlockedByStaff: Generated<boolean>;
        needsReply: Generated<boolean>;
        assigneeId: string | null;
    };
    conversationMutes: { userId: string; conversationId: string };
    messages: {
        conversationId: string;
        seq: number;
        side: ChatSide;
        senderId: string | null;
        clientId: string;
        kind: MessageKind;
        text: string;
        photos: Json<Omit<ChatPhoto, 'url'>[]>;
        card: NullableJson<CardReference>;
        createdAt: Timestamp;
    };
    chatPhotos: { fileId: string; conversationId: string; isSent: Generated<boolean> };
    savedReplies: { id: string; storeId: string; text: string };
    chatReports: {
        id: string;
        conversationId: string;
        reporterId: string | null;
        reporterSide: ChatSide;
        reason: string;
        lastSeq: number;
        status: Generated<ChatReportStatus>;
        resolutionNote: string | null;
        createdAt: Timestamp;
    };
}
