import type { ManagedStore, StoreImageKind, StoreUpdate } from '@kho-zin/contract';
import type { Context } from '../../context';
import type { Actor, StaffActor } from '../access';
import { deleteFiles, encodeImage, storeFile } from '../files';
import { assertStoreVersion, recordStoreAudit, runWithStoreLock } from './store-changes';
import { getManagedStore } from './store-details.service';
import { updateStoreRecord } from './stores.repository';

const IMAGE_SLOTS = {
    logo: { column: 'logoId', maxDimension: 512 },
    cover: { column: 'coverId', maxDimension: 1600 }
} as const;

export function updateStore(
    context: Context,
    actor: Actor,
    storeId: string,
    { version, ...changes }: StoreUpdate
): Promise<ManagedStore> {
    return runWithStoreLock(context, storeId, async (context, store) => {
        assertStoreVersion(store, version);
        await updateStoreRecord(context.db, storeId, { ...changes, version: version + 1 });
        await recordStoreAudit(context, store, { actorId: actor.userId, action: 'store.update', after: changes });
        return getManagedStore(context, storeId);
    });
}

/** Null `imageBytes` removes the image. The version stays, so that an open storefront form can still be saved. */
export async function setStoreImage(
    context: Context,
    actor: StaffActor,
    kind: StoreImageKind,
    imageBytes: Buffer | null
): Promise<ManagedStore> {
    const { column, maxDimension } = IMAGE_SLOTS[kind];
    const image = imageBytes && (await encodeImage(imageBytes, { kind: 'photo', maxDimension }));
    return runWithStoreLock(context, actor.store.id, async (context, store) => {
        const fileId = image && (await storeFile(context, image, { isPublic: true, ownerId: null }));
        await updateStoreRecord(context.db, store.id, { [column]: fileId });
        if (store[column]) await deleteFiles(context, [store[column]]);
        await recordStoreAudit(context, store, { actorId: actor.userId, action: `store.update_${kind}` });
        return getManagedStore(context, store.id);
    });
}
