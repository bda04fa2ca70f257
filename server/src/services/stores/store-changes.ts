import { runInTransaction, type Context } from '../../context';
import { AppError, requireFound } from '../../errors';
import { recordAudit, type AuditRecord } from '../audit';
import { findStoreForUpdate, type StoreRecord } from './stores.repository';

/** Tells the store's staff and the admins to refetch. */
export function publishStoreChange({ events }: Context, storeId: string): void {
    events.publish({ type: 'data.changed', topic: 'queues', audience: { storeId, admins: true } });
    events.publish({ type: 'data.changed', topic: 'account', audience: { storeId } });
}

/** Runs `work` in a transaction that holds the store's row lock. It publishes the change after the commit. */
export function runWithStoreLock<Result>(
    context: Context,
    storeId: string,
    work: (context: Context, store: StoreRecord) => Promise<Result>
): Promise<Result> {
    return runInTransaction(context, async (context) => {
        const store = requireFound(await findStoreForUpdate(context.db, storeId), `Store ${storeId}`);
        const result = await work(context, store);
        publishStoreChange(context, storeId);
        return result;
    });
}

export function assertStoreVersion(store: StoreRecord, version: number): void {
    if (store.version !== version)
        throw new AppError('stale_version', `version is ${version}, but the store is at ${store.version}.`);
}

export function recordStoreAudit(
    context: Context,
    store: StoreRecord,
    record: Omit<AuditRecord, 'entityId' | 'entityLabel'>
): Promise<void> {
    return recordAudit(context, { entityId: store.id, entityLabel: store.name, before: store, ...record });
}
