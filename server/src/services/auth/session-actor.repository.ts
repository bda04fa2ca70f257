import { sql, type Expression } from 'kysely';
import { definePreparedQuery, IS_ACTIVE_STORE, type Database, type ParamFactory } from '../../db';

/** Has no row when the session ended, or its account is suspended or due for erasure. */
function joinLiveSession(db: Database, sessionId: Expression<string>, erasureCutoff: Expression<string>) {
    return db
        .selectFrom('sessions')
        .innerJoin('users', 'users.id', 'sessions.userId')
        .leftJoin('storeMembers', 'storeMembers.userId', 'users.id')
        .leftJoin('stores', (join) => join.onRef('stores.id', '=', 'storeMembers.storeId').on(IS_ACTIVE_STORE))
        .select(['sessions.userId', 'users.displayName', 'stores.id as storeId'])
        .where('sessions.id', '=', sessionId)
        .where('users.suspendedAt', 'is', null)
        .where((eb) => eb('users.deletionRequestedAt', 'is', null).or('users.deletionRequestedAt', '>', erasureCutoff));
}

/** Selects a live session's user and active store. The limit keeps it a lookup by key when it is a lateral subquery. */
export function buildSessionUserQuery(
    db: Database,
    sessionId: Expression<string>,
    erasureCutoff: Expression<string>
): Expression<{ userId: string; displayName: string; storeId: string | null }> {
    return joinLiveSession(db, sessionId, erasureCutoff).limit(sql.lit(1));
}

export const selectSessionActor = definePreparedQuery(
    (db, param: ParamFactory<{ sessionId: string; erasureCutoff: string }>) =>
        joinLiveSession(db, param('sessionId'), param('erasureCutoff'))
            .leftJoin('partnerMembers', 'partnerMembers.userId', 'users.id')
            .leftJoin('partners', 'partners.id', 'partnerMembers.partnerId')
            .select([
                'users.tier',
                'users.isAdmin',
                'users.deletionRequestedAt',
                'storeMembers.role as storeRole',
                'partnerMembers.partnerId',
                'partnerMembers.role as partnerRole',
                'partners.status as partnerStatus'
            ])
);
