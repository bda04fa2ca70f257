import { getLoginKind, type AuthSession, type PasswordChange, type PasswordReset } from '@kho-zin/contract';
import { hash, verify } from '@node-rs/argon2';
import { runInTransaction, type Context, type ServerContext } from '../../context';
import { AppError, requireFound } from '../../errors';
import type { Actor } from '../access';
import { clearRateLimit, consumeRateLimit, refundRateLimit } from '../rate-limits';
import { findUserRecord, findUserRecordByLogin, isPastDeletionGrace, updateUser, type UserRecord } from '../users';
import { CODE_ATTEMPTS_PER_ADDRESS, PASSWORD_FAILURES_PER_LOGIN } from './auth-limits';
import { endSessions, startSession } from './sessions.service';
import {
    consumeCodeRequestLimits,
    consumeVerificationCode,
    createInvalidCodeError,
    sendVerificationCode
} from './verification-codes.service';

async function findResettableUser(context: Context, login: string): Promise<UserRecord | null> {
    const user = await findUserRecordByLogin(context.db, login);
    return user && !user.suspendedAt && !isPastDeletionGrace(context, user.deletionRequestedAt) ? user : null;
}

/** Confirms a sensitive action of a signed-in user, under the same failure limit as sign-in. */
export async function assertCurrentPassword(context: Context, userId: string, password: string): Promise<void> {
    await consumeRateLimit(context, PASSWORD_FAILURES_PER_LOGIN, userId);
    const user = requireFound(await findUserRecord(context.db, userId), `User ${userId}`);
    if (!(await verify(user.passwordHash, password)))
        throw new AppError('incorrect_password', 'The current password is incorrect.');
    await refundRateLimit(context, PASSWORD_FAILURES_PER_LOGIN, userId);
}

export async function changePassword(context: Context, actor: Actor, change: PasswordChange): Promise<void> {
    await assertCurrentPassword(context, actor.userId, change.currentPassword);
    const passwordHash = await hash(change.newPassword);
    await runInTransaction(context, async (context) => {
        await updateUser(context, actor.userId, { passwordHash });
        await endSessions(context, { userId: actor.userId, exceptSessionId: actor.sessionId });
    });
}

export async function requestPasswordReset(
    context: ServerContext,
    login: string,
    clientAddress: string
): Promise<{ channel: 'email' | 'sms' | 'hotline' }> {
    const channel = getLoginKind(login) === 'email' ? 'email' : 'sms';
    if (channel === 'sms' && !context.sms) return { channel: 'hotline' };
    await consumeCodeRequestLimits(context, login, clientAddress);
    const user = await findResettableUser(context, login);
    if (user) await sendVerificationCode(context, { userId: user.id, purpose: 'password_reset', login }, user.language);
    return { channel };
}

export async function resetPassword(
    context: ServerContext,
    reset: PasswordReset,
    clientAddress: string
): Promise<AuthSession> {
    await consumeRateLimit(context, CODE_ATTEMPTS_PER_ADDRESS, clientAddress);
    const user = await findResettableUser(context, reset.login);
    if (!user) throw createInvalidCodeError();
    await consumeVerificationCode(
        context,
        { userId: user.id, purpose: 'password_reset', login: reset.login },
        reset.code
    );
    await clearRateLimit(context, PASSWORD_FAILURES_PER_LOGIN, reset.login);

    const passwordHash = await hash(reset.password);
    // Receiving the code proves that the address or number is the user's.
    const verification = getLoginKind(reset.login) === 'email' ? { isEmailVerified: true } : { isPhoneVerified: true };
    return runInTransaction(context, async (context) => {
        await updateUser(context, user.id, { passwordHash, ...verification });
        await endSessions(context, { userId: user.id });
        return startSession(context, user.id, reset.deviceName);
    });
}
