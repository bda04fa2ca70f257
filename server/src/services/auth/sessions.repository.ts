import type { Insertable, Selectable, Updateable } from 'kysely';
import type { Database, Tables } from '../../db';

export type SessionRecord = Selectable<Tables['sessions']>;

export function insertSession(db: Database, session: Insertable<Tables['sessions']>): Promise<SessionRecord> {
    return db.insertInto('sessions').values(session).returningAll().executeTakeFirstOrThrow();
}

export function lockSession(db: Database, sessionId: string): Promise<SessionRecord | undefined> {
    return db.selectFrom('sessions').selectAll().where('id', '=', sessionId).forUpdate().executeTakeFirst();
}

export function updateSession(
    db: Database,
    sessionId: string,
    changes: Updateable<Tables['sessions']>
): Promise<SessionRecord> {
    return db.updateTable('sessions').set(changes).where('id', '=', sessionId).returningAll().executeTakeFirstOrThrow();
}

export type SessionFilter = { sessionId: string; userId?: string } | { userId: string; exceptSessionId?: string };

/** Returns the ids of the deleted sessions. */
export async function deleteSessions(db: Database, filter: SessionFilter): Promise<string[]> {
    let query = db.deleteFrom('sessions').returning('id');
    if (filter.userId !== undefined) query = query.where('userId', '=', filter.userId);
    if ('sessionId' in filter) query = query.where('id', '=', filter.sessionId);
    else if (filter.exceptSessionId) query = query.where('id', '!=', filter.exceptSessionId);
    return (await query.execute()).map((session) => session.id);
}

export async function deleteSessionsIdleSince(db: Database, cutoff: Date): Promise<number> {
    const result = await db
        .deleteFrom('sessions')
        .where('refreshedAt', '<', cutoff.toISOString())
        .executeTakeFirstOrThrow();
    return Number(result.numDeletedRows);
}
