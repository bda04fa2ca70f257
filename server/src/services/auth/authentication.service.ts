import { isActivePartnerStatus, isActiveStoreStatus } from '@kho-zin/contract';
import type { Context, ServerContext } from '../../context';
import { AppError } from '../../errors';
import type { Actor } from '../access';
import { isPastDeletionGrace } from '../users';
import { selectSessionActor } from './sessions.repository';
import { verifyToken } from './tokens';

/** Returns null when the session ended, or its account is suspended or due for erasure. */
export async function findSessionActor(context: Context, sessionId: string): Promise<Actor | null> {
    const [row] = await selectSessionActor(context.db, { sessionId });
    if (!row || isPastDeletionGrace(context, row.deletionRequestedAt)) return null;
    const { storeId, storeRole, partnerId, partnerRole } = row;
    return {
        userId: row.userId,
        sessionId,
        displayName: row.displayName,
        tier: row.tier,
        isAdmin: row.isAdmin,
        isDeletionPending: row.deletionRequestedAt !== null,
        store: storeId && storeRole && isActiveStoreStatus(row.storeStatus) ? { id: storeId, role: storeRole } : null,
        partner:
            partnerId && partnerRole && isActivePartnerStatus(row.partnerStatus)
                ? { id: partnerId, role: partnerRole, isSuspended: row.partnerStatus === 'suspended' }
                : null
    };
}

export async function authenticateSession(context: Context, sessionId: string): Promise<Actor> {
    const actor = await findSessionActor(context, sessionId);
    if (!actor) throw new AppError('unauthenticated', 'The session has ended.');
    return actor;
}

export async function authenticateToken(context: ServerContext, accessToken: string): Promise<Actor> {
    const claims = verifyToken(context, 'access', accessToken);
    if (!claims) throw new AppError('unauthenticated', 'The access token is invalid or expired.');
    return authenticateSession(context, claims.sessionId);
}
