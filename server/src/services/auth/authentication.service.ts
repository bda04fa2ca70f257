import { isActivePartnerStatus } from '@kho-zin/contract';
import type { Context, ServerContext } from '../../context';
import { AppError } from '../../errors';
import type { Actor } from '../access';
import { getErasureCutoff } from '../users';
import { selectSessionActor } from './session-actor.repository';
import { verifyToken } from './tokens';

export async function findSessionActor(context: Context, sessionId: string): Promise<Actor | null> {
    const [row] = await selectSessionActor(context.db, { sessionId, erasureCutoff: getErasureCutoff(context) });
    if (!row) return null;
    const { storeId, storeRole, partnerId, partnerRole } = row;
    return {
        userId: row.userId,
        sessionId,
        displayName: row.displayName,
        tier: row.tier,
        isAdmin: row.isAdmin,
        isDeletionPending: row.deletionRequestedAt !== null,
        store: storeId && storeRole ? { id: storeId, role: storeRole } : null,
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
