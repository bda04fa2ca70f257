import type { ProfileChanges, User } from '@kho-zin/contract';
import type { Context } from '../../context';
import { getUser, updateUser } from '../users';

export async function updateProfile(context: Context, userId: string, changes: ProfileChanges): Promise<User> {
    await updateUser(context, userId, { ...changes, vat: changes.vat && JSON.stringify(changes.vat) });
    return getUser(context, userId);
}
