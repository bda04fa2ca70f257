import type { ManagedStore, Storefront } from '@kho-zin/contract';
import type { Context } from '../../context';
import { requireFound } from '../../errors';
import { findMemberStoreId } from './members.repository';
import { findManagedStore, findStorefront } from './store-views.repository';

export async function getStorefront({ db }: Context, storeId: string): Promise<Storefront> {
    return requireFound(await findStorefront(db, storeId), `Store ${storeId}`);
}

export async function getManagedStore({ db }: Context, storeId: string): Promise<ManagedStore> {
    return requireFound(await findManagedStore(db, storeId), `Store ${storeId}`);
}

export async function getOwnStore(context: Context, userId: string): Promise<ManagedStore | null> {
    const storeId = await findMemberStoreId(context.db, userId);
    return storeId ? getManagedStore(context, storeId) : null;
}
