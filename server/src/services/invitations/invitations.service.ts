import { randomInt } from 'node:crypto';
import {
    INVITATION_CODE_LENGTH,
    INVITATION_LIFETIME_HOURS,
    MAX_OPEN_INVITATIONS,
    type Invitation
} from '@kho-zin/contract';
import { addHours } from 'date-fns/addHours';
import { runInTransaction, type Context } from '../../context';
import { createId } from '../../db';
import { AppError } from '../../errors';
import { consumeRateLimit, refundRateLimit, type RateLimit } from '../rate-limits';
import {
    deleteInvitations,
    findOpenInvitationByCode,
    findOpenInvitations,
    insertInvitation,
    type Team
} from './invitations.repository';

/** Omits 0, 1, I, L and O, which are easy to misread. */
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

const USER_GUESS_LIMIT: RateLimit = { name: 'invitation-user', limit: 5, windowSeconds: 3600 };
const ADDRESS_GUESS_LIMIT: RateLimit = { name: 'invitation-address', limit: 30, windowSeconds: 3600 };

export interface InvitationAttempt {
    code: string;
    userId: string;
    clientAddress: string;
}

function generateCode(): string {
    return Array.from({ length: INVITATION_CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join(
        ''
    );
}

export function listInvitations({ db, clock }: Context, team: Team): Promise<Invitation[]> {
    return findOpenInvitations(db, team, clock.now());
}

/** Call it while holding the team's row lock, which makes MAX_OPEN_INVITATIONS exact. */
export async function createInvitation(context: Context, team: Team): Promise<Invitation> {
    const now = context.clock.now();
    await deleteInvitations(context.db, team, { expiredAt: now });
    if ((await listInvitations(context, team)).length >= MAX_OPEN_INVITATIONS) {
        throw new AppError('too_many_invitations', `The team has ${MAX_OPEN_INVITATIONS} unused invitations.`, {
            maxCount: MAX_OPEN_INVITATIONS
        });
    }
    const expiresAt = addHours(now, INVITATION_LIFETIME_HOURS).toISOString();
    const invitation = { id: createId(), code: generateCode(), expiresAt };
    await insertInvitation(context.db, team, invitation);
    return invitation;
}

export async function revokeInvitation({ db }: Context, team: Team, invitationId: string): Promise<void> {
    if ((await deleteInvitations(db, team, { id: invitationId })) === 0)
        throw new AppError('not_found', `Invitation ${invitationId} does not exist.`);
}

/** Call it when a member stops being an owner, because owners can read every unused code. */
export async function revokeAllInvitations({ db }: Context, team: Team): Promise<void> {
    await deleteInvitations(db, team);
}

/**
 * Runs `addMember` and uses up the code in one transaction; if `addMember` throws, the code stays valid.
 * Only failed attempts count against the guess limits.
 */
export async function redeemInvitation<Result>(
    context: Context,
    teamType: Team['teamType'],
    { code, userId, clientAddress }: InvitationAttempt,
    addMember: (context: Context, teamId: string) => Promise<Result>
): Promise<Result> {
    await consumeRateLimit(context, USER_GUESS_LIMIT, userId);
    await consumeRateLimit(context, ADDRESS_GUESS_LIMIT, clientAddress);
    const invalidCodeError = new AppError('invitation_invalid', 'code is unknown, used or expired.');
    const result = await runInTransaction(context, async (context) => {
        const invitation = await findOpenInvitationByCode(context.db, teamType, code, context.clock.now());
        if (!invitation) throw invalidCodeError;
        const { id, teamId } = invitation;
        // `addMember` locks the team first, in the same order as the writers that revoke invitations.
        const result = await addMember(context, teamId);
        if ((await deleteInvitations(context.db, { teamType, teamId }, { id })) === 0) throw invalidCodeError;
        return result;
    });
    await refundRateLimit(context, USER_GUESS_LIMIT, userId);
    await refundRateLimit(context, ADDRESS_GUESS_LIMIT, clientAddress);
    return result;
}
