import {
    DELETION_GRACE_HOURS,
    isActivePartnerStatus,
    isActiveStoreStatus,
    type ManagedUser,
    type User,
    type UserRole
} from '@kho-zin/contract';
import { subHours } from 'date-fns/subHours';
import type { Context } from '../../context';
import { createId, isConstraintViolation } from '../../db';
import { AppError, requireFound } from '../../errors';
import { findUserProfiles, insertUser, updateUserRecord, type NewUser, type UserChanges } from './users.repository';

/** Columns that decide a socket's rooms or prices. */
const ACCESS_COLUMNS = ['tier', 'isAdmin', 'suspendedAt'] as const;

function deriveRole(record: { isAdmin: boolean } & Pick<User, 'store' | 'partner'>): UserRole {
    if (record.isAdmin) return 'admin';
    if (isActiveStoreStatus(record.store?.status)) return 'dealer_staff';
    return isActivePartnerStatus(record.partner?.status) ? 'partner' : 'buyer';
}

function rethrowLoginConflict(error: unknown): never {
    if (isConstraintViolation(error, 'users_phone_key') || isConstraintViolation(error, 'users_email_key')) {
        throw new AppError('login_taken', 'login already belongs to an account.');
    }
    throw error;
}

export async function getUser(context: Context, userId: string): Promise<User> {
    const [profile] = await findUserProfiles(context.db, [userId]);
    const { isAdmin, suspendedAt, tierHoldUntil, ...user } = requireFound(profile, `User ${userId}`);
    return { ...user, role: deriveRole({ ...user, isAdmin }) };
}

/** Returns the users as admins see them, in the order of `userIds`. */
export async function findManagedUsers(context: Context, userIds: string[]): Promise<ManagedUser[]> {
    const profiles = await findUserProfiles(context.db, userIds);
    return profiles.map(({ isAdmin, pushTokens, ...user }) => ({ ...user, role: deriveRole({ ...user, isAdmin }) }));
}

export async function createUser(context: Context, user: Omit<NewUser, 'id' | 'createdAt'>): Promise<string> {
    const id = createId();
    await insertUser(context.db, { ...user, id, createdAt: context.clock.now() }).catch(rethrowLoginConflict);
    return id;
}

/** Writes `changes` and tells the user's open screens. */
export async function updateUser(context: Context, userId: string, changes: UserChanges): Promise<void> {
    if (Object.values(changes).every((value) => value === undefined)) return;
    await updateUserRecord(context.db, userId, changes).catch(rethrowLoginConflict);
    if (ACCESS_COLUMNS.some((column) => changes[column] !== undefined)) {
        context.events.publish({ type: 'access.changed', userIds: [userId] });
    } else {
        context.events.publish({ type: 'data.changed', topic: 'account', audience: { userIds: [userId] } });
    }
}

/** An account whose deletion was requested at or before this time counts as erased, even before the erasure job runs. */
export function getErasureCutoff({ clock }: Context): string {
    return subHours(clock.now(), DELETION_GRACE_HOURS).toISOString();
}

export function isPastDeletionGrace(context: Context, deletionRequestedAt: string | null): boolean {
    return deletionRequestedAt !== null && deletionRequestedAt <= getErasureCutoff(context);
}
