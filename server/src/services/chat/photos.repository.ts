import type { ChatPhoto } from '@kho-zin/contract';
import type { NotNull } from 'kysely';
import type { Database } from '../../db';

export type StoredPhoto = Omit<ChatPhoto, 'url'>;

export async function insertChatPhoto(db: Database, conversationId: string, fileId: string): Promise<void> {
    await db.insertInto('chatPhotos').values({ conversationId, fileId }).execute();
}

export function findChatPhoto(
    db: Database,
    conversationId: string,
    fileId: string
): Promise<{ fileId: string } | undefined> {
    return db
        .selectFrom('chatPhotos')
        .select('fileId')
        .where((eb) => eb.and({ conversationId, fileId }))
        .executeTakeFirst();
}

/** Returns those of `fileIds` that were uploaded to the conversation, in no particular order. */
export function markPhotosSent(db: Database, conversationId: string, fileIds: string[]): Promise<StoredPhoto[]> {
    return db
        .updateTable('chatPhotos')
        .from('files')
        .set({ isSent: true })
        .whereRef('files.id', '=', 'fileId')
        .where('fileId', 'in', fileIds)
        .where('conversationId', '=', conversationId)
        .returning(['files.id', 'files.width', 'files.height'])
        .$narrowType<{ width: NotNull; height: NotNull }>()
        .execute();
}

export async function findUnsentPhotoIds(db: Database, uploadedBefore: Date): Promise<string[]> {
    const rows = await db
        .selectFrom('chatPhotos')
        .innerJoin('files', 'files.id', 'fileId')
        .select('fileId')
        .where('isSent', '=', false)
        .where('files.createdAt', '<', uploadedBefore.toISOString())
        .forUpdate()
        .execute();
    return rows.map((row) => row.fileId);
}
