import { randomInt } from 'node:crypto';
import type { ManagedUser, TierChange } from '@kho-zin/contract';
import { hash } from '@node-rs/argon2';
import { runInTransaction, type Context } from '../../context';
import { AppError, requireFound } from '../../errors';
import type { Actor } from '../access';
import { recordAudit, type AuditRecord } from '../audit';
import { endSessions } from '../auth';
import { notifyTierChange } from '../tiers';
import { findUserRecord, updateUser, type UserChanges, type UserRecord } from '../users';
import { lockActiveAdminIds } from './managed-users.repository';
import { getManagedUser } from './managed-users.service';

// Digits only, because the admin reads the password out over the phone.
const GENERATED_PASSWORD_LENGTH = 12;

interface UserAction extends Pick<AuditRecord, 'action' | 'reason'> {
    userId: string;
    changes: UserChanges;
}

/** Applies and audits the changes, and returns the user as it was before them. */
async function applyUserAction(
    context: Context,
    actor: Actor,
    { userId, changes, ...record }: UserAction
): Promise<UserRecord> {
    const before = requireFound(await findUserRecord(context.db, userId), `User ${userId}`);
    await updateUser(context, userId, changes);
    const { passwordHash, ...after } = changes;
    await recordAudit(context, {
        ...record,
        actorId: actor.userId,
        entityId: userId,
        entityLabel: before.displayName,
        subjectUserId: userId,
        before,
        after
    });
    return before;
}

/** Guarantees that an admin remains: the caller is one, and cannot remove their own access. */
async function assertCanRemoveAccess({ db }: Context, actor: Actor, userId: string): Promise<void> {
    if (userId === actor.userId) throw new AppError('own_account_change', 'An admin cannot change their own access.');
    if (!(await lockActiveAdminIds(db)).includes(actor.userId))
        throw new AppError('forbidden', 'The caller is no longer an active admin.');
}

export function changeUserTier(
    context: Context,
    actor: Actor,
    userId: string,
    { tier, holdUntil, reason }: TierChange
): Promise<ManagedUser> {
    return runInTransaction(context, async (context) => {
        const before = await applyUserAction(context, actor, {
            userId,
            action: 'user.change_tier',
            reason,
            changes: { tier, tierHoldUntil: holdUntil }
        });
        if (before.tier !== tier) await notifyTierChange(context, { userIds: [userId], tier, cause: 'adjustment' });
        return getManagedUser(context, userId);
    });
}

export function suspendUser(context: Context, actor: Actor, userId: string, reason: string): Promise<ManagedUser> {
    return runInTransaction(context, async (context) => {
        await assertCanRemoveAccess(context, actor, userId);
        await applyUserAction(context, actor, {
            userId,
            action: 'user.suspend',
            reason,
            changes: { suspendedAt: context.clock.now() }
        });
        await endSessions(context, { userId });
        return getManagedUser(context, userId);
    });
}

export function restoreUser(context: Context, actor: Actor, userId: string): Promise<ManagedUser> {
    return runInTransaction(context, async (context) => {
        await applyUserAction(context, actor, { userId, action: 'user.restore', changes: { suspendedAt: null } });
        return getManagedUser(context, userId);
    });
}

export function setUserAdmin(context: Context, actor: Actor, userId: string, isAdmin: boolean): Promise<ManagedUser> {
    return runInTransaction(context, async (context) => {
        await assertCanRemoveAccess(context, actor, userId);
        await applyUserAction(context, actor, { userId, action: 'user.set_admin', changes: { isAdmin } });
        return getManagedUser(context, userId);
    });
}

export async function replaceUserPassword(
    context: Context,
    actor: Actor,
    userId: string,
    reason: string
): Promise<{ password: string }> {
    const password = Array.from({ length: GENERATED_PASSWORD_LENGTH }, () => randomInt(10)).join('');
    const passwordHash = await hash(password);
    await runInTransaction(context, async (context) => {
        // Knowing another admin's password would let the caller act under that admin's name.
        if ((await getManagedUser(context, userId)).role === 'admin')
            throw new AppError('admin_password_protected', `User ${userId} is an admin.`);
        await applyUserAction(context, actor, {
            userId,
            action: 'user.replace_password',
            reason,
            changes: { passwordHash }
        });
        await endSessions(context, { userId });
    });
    return { password };
}
