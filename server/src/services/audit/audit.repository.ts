import type { Insertable } from 'kysely';
import type { Database, Tables } from '../../db';

export async function insertAuditEntry(db: Database, entry: Insertable<Tables['auditEntries']>): Promise<void> {
    await db.insertInto('auditEntries').values(entry).execute();
}
