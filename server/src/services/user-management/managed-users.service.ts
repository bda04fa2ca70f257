import type { ManagedUser, ManagedUserQuery, Page } from '@kho-zin/contract';
import type { Context } from '../../context';
import { requireFound } from '../../errors';
import { findManagedUsers } from '../users';
import { findUserIdPage } from './managed-users.repository';

export async function listManagedUsers(context: Context, query: ManagedUserQuery): Promise<Page<ManagedUser>> {
    const { items, nextCursor } = await findUserIdPage(context.db, query);
    const userIds = items.map((item) => item.id);
    return { items: await findManagedUsers(context, userIds), nextCursor };
}

export async function getManagedUser(context: Context, userId: string): Promise<ManagedUser> {
    const [user] = await findManagedUsers(context, [userId]);
    return requireFound(user, `User ${userId}`);
}
