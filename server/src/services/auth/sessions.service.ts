import type { AuthSession } from '@kho-zin/contract';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { subDays } from 'date-fns/subDays';
import { runInTransaction, type Context, type ServerContext } from '../../context';
import { createId } from '../../db';
import { AppError } from '../../errors';
import { getUser } from '../users';
import { findSessionActor } from './authentication.service';
import {
    deleteSessions,
    deleteSessionsIdleSince,
    insertSession,
    lockSession,
    updateSession,
    type SessionFilter,
    type SessionRecord
} from './sessions.repository';
import { SESSION_IDLE_DAYS, signToken, verifyToken, type TokenClaims } from './tokens';
import { deleteExpiredCodes } from './verification-codes.repository';

/** Repeats of one refresh within this window get the same successor, whichever reply the client ends up keeping. */
const CONCURRENT_REFRESH_SECONDS = 60;

async function issueTokens(context: ServerContext, session: SessionRecord): Promise<AuthSession> {
    const claims = { sessionId: session.id, generation: session.generation };
    return {
        accessToken: signToken(context, 'access', claims),
        refreshToken: signToken(context, 'refresh', claims),
        user: await getUser(context, session.userId)
    };
}

export async function startSession(context: ServerContext, userId: string, deviceName?: string): Promise<AuthSession> {
    const now = context.clock.now();
    return issueTokens(
        context,
        await insertSession(context.db, { id: createId(), userId, deviceName, refreshedAt: now, createdAt: now })
    );
}

/** Ends the matching sessions at once: their tokens stop working and their sockets are disconnected. */
export async function endSessions(context: Context, filter: SessionFilter): Promise<void> {
    context.events.publish({ type: 'sessions.ended', sessionIds: await deleteSessions(context.db, filter) });
}

/**
 * Advances the session to its next refresh token. The previous token stays valid until its successor is used, because
 * the reply may have been lost. Any older token was copied, so presenting it ends the session.
 */
async function rotateSession(context: Context, { sessionId, generation }: TokenClaims): Promise<SessionRecord | null> {
    const session = await lockSession(context.db, sessionId);
    if (!session || !(await findSessionActor(context, sessionId))) return null;

    const isRepeat = generation === session.previousGeneration;
    if (!isRepeat && generation !== session.generation) {
        await endSessions(context, { sessionId });
        return null;
    }
    const now = context.clock.now();
    if (isRepeat && differenceInSeconds(now, session.refreshedAt) < CONCURRENT_REFRESH_SECONDS) return session;
    return updateSession(context.db, sessionId, {
        generation: session.generation + 1,
        previousGeneration: generation,
        refreshedAt: now
    });
}

export async function refreshSession(context: ServerContext, refreshToken: string): Promise<AuthSession> {
    const claims = verifyToken(context, 'refresh', refreshToken);
    const session = claims && (await runInTransaction(context, (context) => rotateSession(context, claims)));
    if (!session) throw new AppError('invalid_refresh_token', 'refreshToken is invalid, expired or was already used.');
    return issueTokens(context, session);
}

export async function signOut(context: ServerContext, refreshToken: string): Promise<void> {
    const claims = verifyToken(context, 'refresh', refreshToken);
    if (claims) await endSessions(context, { sessionId: claims.sessionId });
}

export async function deleteExpiredCredentials({ db, clock }: Context): Promise<number> {
    const sessionCount = await deleteSessionsIdleSince(db, subDays(clock.now(), SESSION_IDLE_DAYS));
    return sessionCount + (await deleteExpiredCodes(db, clock.now()));
}
