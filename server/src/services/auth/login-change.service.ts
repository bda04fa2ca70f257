import { getLoginKind, type LoginCodeRequest, type LoginConfirmation, type User } from '@kho-zin/contract';
import type { ServerContext } from '../../context';
import { AppError } from '../../errors';
import { consumeRateLimit } from '../rate-limits';
import { getUser, updateUser } from '../users';
import { CODE_ATTEMPTS_PER_ADDRESS, CODE_REQUESTS_PER_ACCOUNT } from './auth-limits';
import { assertCurrentPassword } from './password.service';
import { consumeCodeRequestLimits, consumeVerificationCode, sendVerificationCode } from './verification-codes.service';

/** Sends the code even when another account has `login`, so that only whoever receives it can find that out. */
export async function requestLoginCode(
    context: ServerContext,
    userId: string,
    { login, password }: LoginCodeRequest,
    clientAddress: string
): Promise<void> {
    if (getLoginKind(login) === 'phone' && !context.sms) {
        throw new AppError('sms_unavailable', 'login is a phone number and the server has no SMS gateway.');
    }
    await assertCurrentPassword(context, userId, password);
    await consumeRateLimit(context, CODE_REQUESTS_PER_ACCOUNT, userId);
    await consumeCodeRequestLimits(context, login, clientAddress);
    const { language } = await getUser(context, userId);
    await sendVerificationCode(context, { userId, purpose: 'login_verification', login }, language);
}

export async function confirmLogin(
    context: ServerContext,
    userId: string,
    { login, code }: LoginConfirmation,
    clientAddress: string
): Promise<User> {
    await consumeRateLimit(context, CODE_ATTEMPTS_PER_ADDRESS, clientAddress);
    await consumeVerificationCode(context, { userId, purpose: 'login_verification', login }, code);
    const changes =
        getLoginKind(login) === 'email'
            ? { email: login, isEmailVerified: true }
            : { phone: login, isPhoneVerified: true };
    await updateUser(context, userId, changes);
    return getUser(context, userId);
}
