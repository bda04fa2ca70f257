import type { Insertable } from 'kysely';
import type { Database, Tables } from '../../db';

export async function insertImageUpload(
    db: Database,
    upload: Insertable<Tables['listingImageUploads']>
): Promise<void> {
    await db.insertInto('listingImageUploads').values(upload).execute();
}

/** Returns how many of `fileIds` were pending uploads of `uploaderId`. */
export async function deleteImageUploads(db: Database, uploaderId: string, fileIds: string[]): Promise<number> {
    const { numDeletedRows } = await db
        .deleteFrom('listingImageUploads')
        .where('uploaderId', '=', uploaderId)
        .where('fileId', 'in', fileIds)
        .executeTakeFirstOrThrow();
    return Number(numDeletedRows);
}

/** Returns the file ids of the deleted uploads. */
export async function deleteImageUploadsBefore(db: Database, cutoff: Date): Promise<string[]> {
    const uploads = await db
        .deleteFrom('listingImageUploads')
        .where('createdAt', '<', cutoff.toISOString())
        .returning('fileId')
        .execute();
    return uploads.map((upload) => upload.fileId);
}
