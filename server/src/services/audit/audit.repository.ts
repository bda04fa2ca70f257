import { foldText, getVietnamDateRange, type AuditEntry, type AuditQuery, type Page } from '@kho-zin/contract';
import type { Insertable } from 'kysely';
import { buildPhraseCondition, fetchPage, type Database, type Tables } from '../../db';

export async function insertAuditEntry(db: Database, entry: Insertable<Tables['auditEntries']>): Promise<void> {
    await db.insertInto('auditEntries').values(entry).execute();
}

export function listAuditEntries(
    db: Database,
    { q, action, actorId, entityId, from, to, ...page }: AuditQuery
): Promise<Page<AuditEntry>> {
    let query = db
        .selectFrom('auditEntries as entries')
        .leftJoin('users', 'users.id', 'entries.actorId')
        .select(['entries.id', 'actorId', 'users.displayName as actorName', 'action', 'entityId', 'entityLabel'])
        .select(['changes', 'reason', 'entries.createdAt']);
    if (q) query = query.where(buildPhraseCondition('foldedLabel', foldText(q)));
    if (action) query = query.where('action', '=', action);
    if (actorId) query = query.where('actorId', '=', actorId);
    if (entityId) query = query.where('entityId', '=', entityId);
    if (from) query = query.where('entries.createdAt', '>=', getVietnamDateRange(from).start.toISOString());
    if (to) query = query.where('entries.createdAt', '<', getVietnamDateRange(to).end.toISOString());
    return fetchPage(query, page, { keys: ['entries.createdAt', 'entries.id'], direction: 'desc' });
}
