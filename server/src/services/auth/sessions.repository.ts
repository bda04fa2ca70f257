import type { Insertable, Selectable, Updateable } from 'kysely';
import { definePreparedQuery, type Database, type ParamFactory, type Tables } from '../../db';

export type SessionRecord = Selectable<Tables['sessions']>;

export const selectSessionActor = definePreparedQuery((db, param: ParamFactory<{ sessionId: string }>) =>
    db
        .selectFrom('sessions')
        .innerJoin('users', 'users.id', 'sessions.userId')
        .leftJoin('storeMembers', 'storeMembers.userId', 'users.id')
        .leftJoin('stores', 'stores.id', 'storeMembers.storeId')
        .leftJoin('partnerMembers', 'partnerMembers.userId', 'users.id')
        .leftJoin('partners', 'partners.id', 'partnerMembers.partnerId')
        .select([
            'sessions.userId',
            'users.displayName',
            'users.tier',
            'users.isAdmin',
            'users.deletionRequestedAt',
            'storeMembers.storeId',
            'storeMembers.role as storeRole',
            'stores.status as storeStatus',
            'partnerMembers.partnerId',
            'partnerMembers.role as partnerRole',
            'partners.status as partnerStatus'
        ])
        .where('sessions.id', '=', param('sessionId'))
        .where('users.suspendedAt', 'is', null)
);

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
