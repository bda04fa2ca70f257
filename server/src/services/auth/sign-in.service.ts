import { getLoginKind, type AuthSession, type Credentials, type Registration } from '@kho-zin/contract';
import { hash, verify } from '@node-rs/argon2';
import type { Context, ServerContext } from '../../context';
import { AppError } from '../../errors';
import { consumeRateLimit, refundRateLimit } from '../rate-limits';
import { createUser, findUserRecordByLogin, isPastDeletionGrace, type UserChanges, type UserRecord } from '../users';
import { PASSWORD_FAILURES_PER_ADDRESS, PASSWORD_FAILURES_PER_LOGIN, REGISTRATIONS_PER_ADDRESS } from './auth-limits';
import { startSession } from './sessions.service';

/** Creates a user who can sign in, and returns the id. */
export async function createAccount(
    context: Context,
    { login, password, displayName }: Registration,
    attributes: UserChanges = {}
): Promise<string> {
    return createUser(context, {
        ...attributes,
        [getLoginKind(login)]: login,
        displayName,
        passwordHash: await hash(password)
    });
}

export async function registerUser(
    context: ServerContext,
    registration: Registration,
    clientAddress: string
): Promise<AuthSession> {
    await consumeRateLimit(context, REGISTRATIONS_PER_ADDRESS, clientAddress);
    return startSession(context, await createAccount(context, registration), registration.deviceName);
}

async function findUserByCredentials(context: Context, { login, password }: Credentials): Promise<UserRecord | null> {
    const user = await findUserRecordByLogin(context.db, login);
    if (user && !isPastDeletionGrace(context, user.deletionRequestedAt)) {
        return (await verify(user.passwordHash, password)) ? user : null;
    }
    // Hashing takes as long as verifying, so the response time does not reveal whether the account exists.
    await hash(password);
    return null;
}

export async function signIn(
    context: ServerContext,
    credentials: Credentials,
    { clientAddress, requireAdmin = false }: { clientAddress: string; requireAdmin?: boolean }
): Promise<AuthSession> {
    // Counted before the check and refunded on success, so that parallel guesses cannot outrun the limit.
    await consumeRateLimit(context, PASSWORD_FAILURES_PER_ADDRESS, clientAddress);
    await consumeRateLimit(context, PASSWORD_FAILURES_PER_LOGIN, credentials.login);
    const user = await findUserByCredentials(context, credentials);
    if (!user) throw new AppError('invalid_credentials', 'login or password is incorrect.');
    await refundRateLimit(context, PASSWORD_FAILURES_PER_ADDRESS, clientAddress);
    await refundRateLimit(context, PASSWORD_FAILURES_PER_LOGIN, credentials.login);

    if (user.suspendedAt) throw new AppError('account_suspended', 'The account is suspended.');
    if (requireAdmin && !user.isAdmin) throw new AppError('forbidden', 'Only an admin can sign in to the panel.');
    return startSession(context, user.id, credentials.deviceName);
}
