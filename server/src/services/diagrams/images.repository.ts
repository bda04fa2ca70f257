import { sql } from 'kysely';
import type { Database } from '../../db';

export async function insertDiagramImage(db: Database, fileId: string, lastUsedAt: Date): Promise<void> {
    await db.insertInto('diagramImages').values({ fileId, lastUsedAt }).execute();
}

/** Returns false when `fileId` is not a diagram image. */
export async function markImageUsed(db: Database, fileId: string, lastUsedAt: Date): Promise<boolean> {
    const { numUpdatedRows } = await db
        .updateTable('diagramImages')
        .set({ lastUsedAt })
        .where('fileId', '=', fileId)
        .executeTakeFirstOrThrow();
    return numUpdatedRows > 0;
}

export async function lockUnusedImages(db: Database, lastUsedBefore: Date): Promise<string[]> {
    const images = await db
        .selectFrom('diagramImages')
        .select('fileId')
        .where('lastUsedAt', '<', lastUsedBefore.toISOString())
        .where(sql<boolean>`not exists (select from diagram_drafts where image_id = file_id)`)
        .where(sql<boolean>`not exists (select from diagrams where image_id = file_id)`)
        .forUpdate()
        .skipLocked()
        .execute();
    return images.map(({ fileId }) => fileId);
}
