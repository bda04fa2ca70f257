import type { ManagedStore, StoreStatus } from '@kho-zin/contract';
import type { Context } from '../../context';
import { AppError } from '../../errors';
import type { Actor } from '../access';
import { sendNotification } from '../notifications';
import { findOwnerIds } from './memberships';
import { assertStoreVersion, recordStoreAudit, runWithStoreLock } from './store-changes';
import { getManagedStore } from './store-details.service';
import { storeNotifications, type StoreNotification } from './store-notifications';
import { updateStoreRecord, type StoreRecord } from './stores.repository';

/** `version` is the version of the application that the admin reviewed. */
type StatusChange =
    | { action: 'verify'; version: number }
    | { action: 'decline'; version: number; reason: string }
    | { action: 'suspend'; reason: string }
    | { action: 'restore' };

const TRANSITIONS: Record<StatusChange['action'], { from: StoreStatus; to: StoreStatus }> = {
    verify: { from: 'submitted', to: 'verified' },
    decline: { from: 'submitted', to: 'declined' },
    suspend: { from: 'verified', to: 'suspended' },
    restore: { from: 'suspended', to: 'verified' }
};

function assertStatus(store: StoreRecord, expectedStatus: StoreStatus): void {
    if (store.status !== expectedStatus)
        throw new AppError('store_status_conflict', `Store ${store.id} is ${store.status}, not ${expectedStatus}.`);
}

function buildNotification(store: StoreRecord, change: StatusChange): StoreNotification {
    switch (change.action) {
        case 'verify':
            return storeNotifications.verified(store.name);
        case 'decline':
            return storeNotifications.declined(change.reason);
        case 'suspend':
            return storeNotifications.suspended(change.reason);
        case 'restore':
            return storeNotifications.restored(store.name);
    }
}

/** `admin` is null when a job makes the change. */
export function changeStoreStatus(
    context: Context,
    admin: Actor | null,
    storeId: string,
    change: StatusChange
): Promise<ManagedStore> {
    const { action } = change;
    const { from, to } = TRANSITIONS[action];
    const reason = 'reason' in change ? change.reason : undefined;
    return runWithStoreLock(context, storeId, async (context, store) => {
        assertStatus(store, from);
        if ('version' in change) assertStoreVersion(store, change.version);

        const ownerIds = await findOwnerIds(context, storeId);
        await updateStoreRecord(context.db, storeId, {
            status: to,
            statusReason: reason ?? null,
            statusChangedAt: context.clock.now()
        });
        await recordStoreAudit(context, store, {
            actorId: admin?.userId ?? null,
            action: `store.${action}`,
            // A declined application is erased with its applicant.
            subjectUserId: action === 'decline' ? ownerIds[0] : undefined,
            after: { status: to },
            reason
        });
        await sendNotification(context, { recipients: { storeId }, ...buildNotification(store, change) });
        if (from === 'submitted') context.events.publish({ type: 'access.changed', userIds: ownerIds });
        if (action !== 'decline') context.events.publish({ type: 'catalog.changed' });
        return getManagedStore(context, storeId);
    });
}

export function setStoreFeatured(
    context: Context,
    admin: Actor,
    storeId: string,
    isFeatured: boolean
): Promise<ManagedStore> {
    return runWithStoreLock(context, storeId, async (context, store) => {
        if (isFeatured) assertStatus(store, 'verified');
        await updateStoreRecord(context.db, storeId, { isFeatured });
        await recordStoreAudit(context, store, {
            actorId: admin.userId,
            action: 'store.feature',
            after: { isFeatured }
        });
        return getManagedStore(context, storeId);
    });
}
