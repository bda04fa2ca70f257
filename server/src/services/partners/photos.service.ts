import { MAX_PARTNER_PHOTOS, type ImageVariant } from '@kho-zin/contract';
import { runInTransaction, type Context } from '../../context';
import { AppError, requireFound } from '../../errors';
import { assertCanReadPartnerPhoto, type Actor } from '../access';
import { deleteFiles, encodeImage, readPrivateFile, storeFile, type FileContent } from '../files';
import { consumeRateLimit, type RateLimit } from '../rate-limits';
import { attachPhotos, findPhoto, findPhotoIds, insertPhoto } from './photos.repository';

const UPLOAD_LIMIT: RateLimit = { name: 'partner-photo', limit: 30, windowSeconds: 3600 };
/** Bounds the storage that an abandoned form can hold; the oldest uploads are deleted first. */
const MAX_UNATTACHED_PHOTOS = 3 * MAX_PARTNER_PHOTOS;

export async function uploadPartnerPhoto(context: Context, { userId }: Actor, bytes: Buffer): Promise<{ id: string }> {
    await consumeRateLimit(context, UPLOAD_LIMIT, userId);
    const image = await encodeImage(bytes, { kind: 'photo' });
    return runInTransaction(context, async (context) => {
        const fileId = await storeFile(context, image, { isPublic: false, ownerId: userId });
        await insertPhoto(context.db, { fileId, uploaderId: userId, partnerId: null });
        const unattachedIds = await findPhotoIds(context.db, { uploaderId: userId, partnerId: null });
        await deleteFiles(context, unattachedIds.slice(MAX_UNATTACHED_PHOTOS));
        return { id: fileId };
    });
}

/** Makes `photoIds` the application's photos, and deletes its other photos and the applicant's unused uploads. */
export async function replacePhotos(
    context: Context,
    { partnerId, uploaderId }: { partnerId: string; uploaderId: string },
    photoIds: string[]
): Promise<void> {
    const availableIds = [
        ...(await findPhotoIds(context.db, { partnerId })),
        ...(await findPhotoIds(context.db, { uploaderId, partnerId: null }))
    ];
    const missingId = photoIds.find((id) => !availableIds.includes(id));
    if (missingId)
        throw new AppError('partner_photo_missing', `photoIds has ${missingId}, which is not the caller's upload.`);
    await attachPhotos(context.db, partnerId, photoIds);
    const unusedIds = availableIds.filter((id) => !photoIds.includes(id));
    await deleteFiles(context, unusedIds);
}

export async function deletePartnerPhotos(context: Context, partnerId: string): Promise<void> {
    await deleteFiles(context, await findPhotoIds(context.db, { partnerId }));
}

export async function readPartnerPhoto(
    context: Context,
    actor: Actor,
    fileId: string,
    variant: ImageVariant
): Promise<FileContent> {
    const { uploaderId } = requireFound(await findPhoto(context.db, fileId), `Photo ${fileId}`);
    assertCanReadPartnerPhoto(actor, uploaderId);
    return readPrivateFile(context, fileId, variant);
}
