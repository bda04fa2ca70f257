import { isActiveStoreStatus } from '@kho-zin/contract';
import type { Context } from '../../context';
import { revokeAllInvitations } from '../invitations';
import { withdrawStoreApplication } from './applications.service';
import { deleteMember, findMemberStoreId } from './members.repository';
import { findOwnerIds } from './memberships';
import { runWithStoreLock } from './store-changes';
import { changeStoreStatus } from './store-status.service';

const NO_OWNER_REASON = 'Chủ cửa hàng đã xóa tài khoản. Hãy liên hệ Kho Zin để chỉ định chủ mới.';

/** Call it before erasing the user. It deletes an application, and suspends a store that is left without an owner. */
export async function releaseStoreMembership(context: Context, userId: string): Promise<void> {
    const storeId = await findMemberStoreId(context.db, userId);
    if (!storeId) return;
    await runWithStoreLock(context, storeId, async (context, store) => {
        if (!isActiveStoreStatus(store.status)) return withdrawStoreApplication(context, { userId });

        await deleteMember(context.db, userId);
        if ((await findOwnerIds(context, storeId)).length > 0) return;
        await revokeAllInvitations(context, { teamType: 'store', teamId: storeId });
        if (store.status === 'verified')
            await changeStoreStatus(context, null, storeId, { action: 'suspend', reason: NO_OWNER_REASON });
    });
}
