import type { PartnerRole, PartnerStatus, StoreRole, Tier } from '@kho-zin/contract';
import { sql, type Compilable, type Expression } from 'kysely';
import { definePreparedQuery, IS_ACTIVE_STORE, type Database, type ParamFactory } from '../../db';

interface SessionActorRow {
    userId: string;
    displayName: string;
    tier: Tier;
    isAdmin: boolean;
    deletionRequestedAt: string | null;
    /** Null unless the user is a member of an active store. */
    storeId: string | null;
    storeRole: StoreRole | null;
    partnerId: string | null;
    partnerRole: PartnerRole | null;
    partnerStatus: PartnerStatus | null;
}

/**
 * Selects no row when the session ended, or its account is suspended or due for erasure.
 * The limit keeps it a lookup by key when it is a lateral subquery.
 */
export function buildSessionActorQuery(
    db: Database,
    sessionId: Expression<string>,
    erasureCutoff: Expression<string>
): Expression<SessionActorRow> & Compilable<SessionActorRow> {
    return db
        .selectFrom('sessions')
        .innerJoin('users', 'users.id', 'sessions.userId')
        .leftJoin('storeMembers', 'storeMembers.userId', 'users.id')
        .leftJoin('stores', (join) => join.onRef('stores.id', '=', 'storeMembers.storeId').on(IS_ACTIVE_STORE))
        .leftJoin('partnerMembers', 'partnerMembers.userId', 'users.id')
        .leftJoin('partners', 'partners.id', 'partnerMembers.partnerId')
        .select([
            'sessions.userId',
            'users.displayName',
            'users.tier',
            'users.isAdmin',
            'users.deletionRequestedAt',
            'stores.id as storeId',
            'storeMembers.role as storeRole',
            'partnerMembers.partnerId',
            'partnerMembers.role as partnerRole',
            'partners.status as partnerStatus'
        ])
        .where('sessions.id', '=', sessionId)
        .where('users.suspendedAt', 'is', null)
        .where((eb) => eb('users.deletionRequestedAt', 'is', null).or('users.deletionRequestedAt', '>', erasureCutoff))
        .limit(sql.lit(1));
}

export const selectSessionActor = definePreparedQuery(
    (db, param: ParamFactory<{ sessionId: string; erasureCutoff: string }>) =>
        buildSessionActorQuery(db, param('sessionId'), param('erasureCutoff'))
);
