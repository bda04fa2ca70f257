import type { Database, Tables } from '../../db';

type PhotoRecord = Tables['partnerPhotos'];

export async function insertPhoto(db: Database, photo: PhotoRecord): Promise<void> {
    await db.insertInto('partnerPhotos').values(photo).execute();
}

export function findPhoto(db: Database, fileId: string): Promise<PhotoRecord | undefined> {
    return db.selectFrom('partnerPhotos').selectAll().where('fileId', '=', fileId).executeTakeFirst();
}

/** Returns the file ids of the photos that match `filter`, newest first. */
export async function findPhotoIds(db: Database, filter: Partial<PhotoRecord>): Promise<string[]> {
    const rows = await db
        .selectFrom('partnerPhotos')
        .select('fileId')
        .where((eb) => eb.and(filter))
        .orderBy('fileId', 'desc')
        .execute();
    return rows.map((row) => row.fileId);
}

export async function attachPhotos(db: Database, partnerId: string, fileIds: string[]): Promise<void> {
    await db.updateTable('partnerPhotos').set({ partnerId }).where('fileId', 'in', fileIds).execute();
}
