import {
    buildRouteUrl,
    chatRoutes,
    REPORTED_MESSAGE_COUNT,
    type ChatReportDetail,
    type ChatReportResolution,
    type ImageVariant,
    type LocalizedText
} from '@kho-zin/contract';
import { runInTransaction, type Context } from '../../context';
import { createId } from '../../db';
import { AppError, requireFound } from '../../errors';
import type { Actor } from '../access';
import { recordAudit } from '../audit';
import { readPrivateFile, type FileContent } from '../files';
import { sendNotification } from '../notifications';
import { loadConversation } from './conversation-access.service';
import { findMessages, type MessageRecord } from './messages.repository';
import { presentMessages } from './messages.service';
import { closeChatReport, findChatReport, insertChatReport, type ChatReportRecord } from './reports.repository';

const OUTCOME_TEXTS: Record<ChatReportResolution['status'], LocalizedText> = {
    upheld: {
        vi: 'Kho Zin xác nhận cuộc trò chuyện có vi phạm. Cảm ơn bạn đã báo cáo.',
        en: 'Kho Zin found a violation in the conversation. Thank you for reporting it.'
    },
    dismissed: {
        vi: 'Kho Zin chưa thấy vi phạm trong cuộc trò chuyện này. Bạn vẫn có thể chặn tin nhắn.',
        en: 'Kho Zin found no violation in this conversation. You can still block it.'
    }
};

function publishQueueChange({ events }: Context): void {
    events.publish({ type: 'data.changed', topic: 'queues', audience: { admins: true } });
}

export async function reportConversation(
    context: Context,
    actor: Actor,
    conversationId: string,
    reason: string
): Promise<{ id: string }> {
    const { side, lastSeq } = await loadConversation(context, actor, conversationId);
    const report = await insertChatReport(context.db, {
        id: createId(),
        conversationId,
        reporterId: actor.userId,
        reporterSide: side,
        reason,
        lastSeq,
        createdAt: context.clock.now()
    });
    if (!report) throw new AppError('chat_report_pending', `Conversation ${conversationId} has an open report.`);
    publishQueueChange(context);
    return report;
}

async function loadReport({ db }: Context, id: string): Promise<ChatReportRecord> {
    return requireFound(await findChatReport(db, id), `Chat report ${id}`);
}

/** Admins see only these messages: nothing much older than the report, and nothing written after it. */
async function findReportedMessages(
    { db }: Context,
    conversationId: string,
    lastSeq: number
): Promise<MessageRecord[]> {
    const limit = Math.min(lastSeq, REPORTED_MESSAGE_COUNT);
    if (limit === 0) return [];
    const page = await findMessages(db, conversationId, { after: lastSeq - limit, limit });
    return page.items;
}

export async function getChatReport(context: Context, admin: Actor, id: string): Promise<ChatReportDetail> {
    const { conversationId, lastSeq, ...report } = await loadReport(context, id);
    const records = await findReportedMessages(context, conversationId, lastSeq);
    const messages = (await presentMessages(context, admin, records)).map((message) => ({
        ...message,
        photos: message.photos.map((photo) => ({
            ...photo,
            url: buildRouteUrl(chatRoutes.getChatReportPhoto, { id, photoId: photo.id })
        }))
    }));
    return { ...report, messages };
}

export async function readReportedPhoto(
    context: Context,
    { id, photoId }: { id: string; photoId: string },
    variant: ImageVariant
): Promise<FileContent> {
    const { conversationId, lastSeq } = await loadReport(context, id);
    const records = await findReportedMessages(context, conversationId, lastSeq);
    const photo = records.flatMap((record) => record.photos).find((photo) => photo.id === photoId);
    return readPrivateFile(context, requireFound(photo, `Photo ${photoId}`).id, variant);
}

export function resolveChatReport(
    context: Context,
    admin: Actor,
    id: string,
    resolution: ChatReportResolution
): Promise<void> {
    return runInTransaction(context, async (context) => {
        const report = await loadReport(context, id);
        const closedReport = await closeChatReport(context.db, id, resolution);
        if (!closedReport) throw new AppError('stale_version', `Chat report ${id} is already resolved.`);
        await recordAudit(context, {
            actorId: admin.userId,
            action: 'chat_report.resolve',
            entityId: id,
            entityLabel: `${report.buyerName} – ${report.storeName}`,
            subjectUserId: report.buyerId,
            before: { status: report.status },
            after: { status: resolution.status },
            reason: resolution.note
        });
        if (closedReport.reporterId) {
            await sendNotification(context, {
                recipients: { userIds: [closedReport.reporterId] },
                kind: 'account',
                title: { vi: 'Báo cáo của bạn đã được xem xét', en: 'Your report was reviewed' },
                body: OUTCOME_TEXTS[resolution.status],
                target: {
                    type: report.reporterSide === 'buyer' ? 'conversation' : 'dealerConversation',
                    conversationId: report.conversationId
                }
            });
        }
        publishQueueChange(context);
    });
}
