import type { Selectable } from 'kysely';
import type { Database, Tables } from '../../db';

export type DocumentRecord = Selectable<Tables['documents']>;

export async function insertDocument(db: Database, document: DocumentRecord): Promise<void> {
    await db
        .insertInto('documents')
        .values({ ...document, pages: JSON.stringify(document.pages) })
        .execute();
}

export function findDocument(db: Database, documentId: string): Promise<DocumentRecord | undefined> {
    return db.selectFrom('documents').selectAll().where('id', '=', documentId).executeTakeFirst();
}
