import { createHmac, randomInt } from 'node:crypto';
import {
    getLoginKind,
    VERIFICATION_CODE_LENGTH,
    VERIFICATION_CODE_TTL_MINUTES,
    type Language
} from '@kho-zin/contract';
import { addMinutes } from 'date-fns/addMinutes';
import type { Context, ServerContext } from '../../context';
import { AppError } from '../../errors';
import { consumeRateLimit } from '../rate-limits';
import { CODE_REQUESTS_PER_ADDRESS, CODE_REQUESTS_PER_LOGIN } from './auth-limits';
import { deleteCode, recordCodeAttempt, upsertCode, type CodeTarget } from './verification-codes.repository';

const MAX_ATTEMPTS_PER_CODE = 5;

const MESSAGE_BUILDERS: Record<Language, (code: string) => { subject: string; text: string }> = {
    vi: (code) => ({
        subject: 'Mã xác nhận Kho Zin',
        text: `Mã xác nhận Kho Zin của bạn là ${code}. Mã có hiệu lực trong ${VERIFICATION_CODE_TTL_MINUTES} phút. Đừng đưa mã này cho ai.`
    }),
    en: (code) => ({
        subject: 'Your Kho Zin code',
        text: `Your Kho Zin code is ${code}. It is valid for ${VERIFICATION_CODE_TTL_MINUTES} minutes. Do not share it.`
    })
};

// Keyed, because a plain hash of six digits is reversed by enumeration.
function hashCode({ tokenKey }: ServerContext, code: string): string {
    return createHmac('sha256', tokenKey).update(code).digest('base64');
}

export function createInvalidCodeError(): AppError {
    return new AppError('invalid_verification_code', 'code is incorrect, expired or was tried too often.');
}

export async function consumeCodeRequestLimits(context: Context, login: string, clientAddress: string): Promise<void> {
    await consumeRateLimit(context, CODE_REQUESTS_PER_ADDRESS, clientAddress);
    await consumeRateLimit(context, CODE_REQUESTS_PER_LOGIN, login);
}

/** Stores a new code and starts its delivery. Delivery is not awaited, so its time and outcome stay out of the reply. */
export async function sendVerificationCode(
    context: ServerContext,
    target: CodeTarget,
    language: Language
): Promise<void> {
    const code = String(randomInt(10 ** VERIFICATION_CODE_LENGTH)).padStart(VERIFICATION_CODE_LENGTH, '0');
    const expiresAt = addMinutes(context.clock.now(), VERIFICATION_CODE_TTL_MINUTES);
    await upsertCode(context.db, { ...target, codeHash: hashCode(context, code), expiresAt });

    const { subject, text } = MESSAGE_BUILDERS[language](code);
    const delivery =
        getLoginKind(target.login) === 'email'
            ? context.mail.send({ to: target.login, subject, text })
            : context.sms?.send({ to: target.login, text });
    delivery?.catch((error: unknown) => context.logger.error({ error }, 'Verification code was not delivered'));
}

/** Uses up the code, or throws. Call it outside a transaction, so that a failed attempt stays counted. */
export async function consumeVerificationCode(context: ServerContext, target: CodeTarget, code: string): Promise<void> {
    const storedCode = await recordCodeAttempt(context.db, target);
    const isValid =
        storedCode !== undefined &&
        storedCode.attemptCount <= MAX_ATTEMPTS_PER_CODE &&
        new Date(storedCode.expiresAt) > context.clock.now() &&
        storedCode.codeHash === hashCode(context, code);
    if (!isValid || !(await deleteCode(context.db, target))) throw createInvalidCodeError();
}
