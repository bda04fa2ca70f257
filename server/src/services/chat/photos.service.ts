import { buildRouteUrl, chatRoutes, type ChatPhoto, type ImageVariant } from '@kho-zin/contract';
import { subDays } from 'date-fns/subDays';
import { runInTransaction, type Context } from '../../context';
import { AppError, requireFound } from '../../errors';
import type { Actor } from '../access';
import { deleteFiles, encodeImage, readPrivateFile, storeFile, type FileContent } from '../files';
import { consumeRateLimit, type RateLimit } from '../rate-limits';
import { loadConversation } from './conversation-access.service';
import {
    findChatPhoto,
    findUnsentPhotoIds,
    insertChatPhoto,
    markPhotosSent,
    type StoredPhoto
} from './photos.repository';

const UPLOAD_LIMIT: RateLimit = { name: 'chat-photo', limit: 60, windowSeconds: 600 };
const UNSENT_PHOTO_RETENTION_DAYS = 7;

export function presentPhoto(conversationId: string, photo: StoredPhoto): ChatPhoto {
    return { ...photo, url: buildRouteUrl(chatRoutes.getChatPhoto, { id: conversationId, photoId: photo.id }) };
}

export async function uploadChatPhoto(
    context: Context,
    actor: Actor,
    conversationId: string,
    bytes: Buffer
): Promise<ChatPhoto> {
    const { buyerId, isBlockedByBuyer, isBlockedByStaff } = await loadConversation(context, actor, conversationId);
    if (isBlockedByBuyer || isBlockedByStaff) {
        throw new AppError('conversation_blocked', `Conversation ${conversationId} is blocked.`);
    }
    await consumeRateLimit(context, UPLOAD_LIMIT, actor.userId);
    const image = await encodeImage(bytes, { kind: 'photo' });
    return runInTransaction(context, async (context) => {
        // Erasing the buyer deletes the whole conversation, so the store's photos go with the buyer too.
        const id = await storeFile(context, image, { isPublic: false, ownerId: buyerId });
        await insertChatPhoto(context.db, conversationId, id);
        return presentPhoto(conversationId, { id, width: image.width, height: image.height });
    });
}

/** Keeps the uploaded photos for good, and returns them in the order of `photoIds`. */
export async function attachPhotos(context: Context, conversationId: string, photoIds: string[]): Promise<ChatPhoto[]> {
    if (photoIds.length === 0) return [];
    const photos = await markPhotosSent(context.db, conversationId, photoIds);
    return [...new Set(photoIds)].map((photoId) => {
        const photo = photos.find(({ id }) => id === photoId);
        if (photo) return presentPhoto(conversationId, photo);
        throw new AppError(
            'chat_attachment_unavailable',
            `Photo ${photoId} was not uploaded to conversation ${conversationId}.`
        );
    });
}

export async function readChatPhoto(
    context: Context,
    actor: Actor,
    { id, photoId }: { id: string; photoId: string },
    variant: ImageVariant
): Promise<FileContent> {
    await loadConversation(context, actor, id);
    const { fileId } = requireFound(await findChatPhoto(context.db, id, photoId), `Photo ${photoId}`);
    return readPrivateFile(context, fileId, variant);
}

/** Deletes the uploads that never became part of a message, and returns their number. */
export function deleteUnsentPhotos(context: Context): Promise<number> {
    return runInTransaction(context, async (context) => {
        const fileIds = await findUnsentPhotoIds(context.db, subDays(context.clock.now(), UNSENT_PHOTO_RETENTION_DAYS));
        await deleteFiles(context, fileIds);
        return fileIds.length;
    });
}
