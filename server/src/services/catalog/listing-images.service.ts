import { subDays } from 'date-fns/subDays';
import { runInTransaction, type Context } from '../../context';
import { AppError } from '../../errors';
import { assertAccessLevel, type Actor } from '../access';
import { deleteFiles, encodeImage, storeFile, type UploadedFile } from '../files';
import { consumeRateLimit, type RateLimit } from '../rate-limits';
import { deleteImageUploads, deleteImageUploadsBefore, insertImageUpload } from './listing-images.repository';

const UPLOAD_LIMIT: RateLimit = { name: 'listing-image', limit: 600, windowSeconds: 3600 };
const UNUSED_UPLOAD_RETENTION_DAYS = 2;

export async function uploadListingImage(context: Context, actor: Actor, file: UploadedFile): Promise<{ id: string }> {
    if (!actor.isAdmin) assertAccessLevel(actor, 'staff');
    await consumeRateLimit(context, UPLOAD_LIMIT, actor.userId);
    const image = await encodeImage(file.bytes, { kind: 'photo' });
    return runInTransaction(context, async (context) => {
        const id = await storeFile(context, image, { isPublic: true, ownerId: null });
        await insertImageUpload(context.db, { fileId: id, uploaderId: actor.userId, createdAt: context.clock.now() });
        return { id };
    });
}

/** Makes the uploads permanent. A photo that is later removed from its listing stays, because carts and chats copy its URL. */
export async function attachListingImages({ db }: Context, actor: Actor, newImageIds: string[]): Promise<void> {
    if (newImageIds.length === 0) return;
    if ((await deleteImageUploads(db, actor.userId, newImageIds)) < newImageIds.length) {
        throw new AppError(
            'listing_image_unknown',
            'Each new entry of imageIds must be an unused upload of the caller.'
        );
    }
}

export function deleteUnusedListingImages(context: Context): Promise<number> {
    return runInTransaction(context, async (context) => {
        const fileIds = await deleteImageUploadsBefore(
            context.db,
            subDays(context.clock.now(), UNUSED_UPLOAD_RETENTION_DAYS)
        );
        await deleteFiles(context, fileIds);
        return fileIds.length;
    });
}
