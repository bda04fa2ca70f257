import { MAX_SAVED_ADDRESSES, type SavedAddress, type SavedAddressInput } from '@kho-zin/contract';
import { runInTransaction, type Context } from '../../context';
import { createId } from '../../db';
import { AppError, requireFound } from '../../errors';
import { runIdempotently, type IdempotencyKey } from '../idempotency';
import { lockUserRecord } from '../users';
import {
    deleteAddressRecord,
    findAddresses,
    insertAddress,
    moveDefaultAddress,
    updateAddressRecord,
    type AddressKey
} from './addresses.repository';

// Every write locks the user's row, so that concurrent requests keep the limit and exactly one default.

async function getAddress({ db }: Context, { id, userId }: AddressKey): Promise<SavedAddress> {
    const addresses = await findAddresses(db, userId);
    return requireFound(
        addresses.find((address) => address.id === id),
        `Address ${id}`
    );
}

export async function createAddress(
    context: Context,
    userId: string,
    { isDefault, ...address }: SavedAddressInput,
    idempotencyKey: IdempotencyKey | null
): Promise<SavedAddress> {
    const addressId = await runIdempotently(context, idempotencyKey, async ({ db, clock }) => {
        await lockUserRecord(db, userId);
        const addressCount = (await findAddresses(db, userId)).length;
        if (addressCount >= MAX_SAVED_ADDRESSES) {
            throw new AppError('address_limit_reached', `An account holds at most ${MAX_SAVED_ADDRESSES} addresses.`, {
                maxCount: MAX_SAVED_ADDRESSES
            });
        }
        const id = createId();
        await insertAddress(db, { ...address, id, userId, createdAt: clock.now() });
        if (isDefault || addressCount === 0) await moveDefaultAddress(db, { id, userId });
        return id;
    });
    return getAddress(context, { id: addressId, userId });
}

export function updateAddress(
    context: Context,
    key: AddressKey,
    { isDefault, ...address }: SavedAddressInput
): Promise<SavedAddress> {
    return runInTransaction(context, async (context) => {
        await lockUserRecord(context.db, key.userId);
        await updateAddressRecord(context.db, key, address);
        if (isDefault) await moveDefaultAddress(context.db, key);
        return getAddress(context, key);
    });
}

export function deleteAddress(context: Context, key: AddressKey): Promise<void> {
    return runInTransaction(context, async ({ db }) => {
        await lockUserRecord(db, key.userId);
        await deleteAddressRecord(db, key);
        const [firstAddress] = await findAddresses(db, key.userId);
        if (firstAddress && !firstAddress.isDefault) await moveDefaultAddress(db, { ...key, id: firstAddress.id });
    });
}
