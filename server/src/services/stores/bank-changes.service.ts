import { isDeepStrictEqual } from 'node:util';
import type { BankAccountInput, ManagedStore } from '@kho-zin/contract';
import type { Context } from '../../context';
import { createId } from '../../db';
import { AppError, requireFound } from '../../errors';
import type { Actor, StaffActor } from '../access';
import { sendNotification } from '../notifications';
import { closePendingBankChange, findBankChange, insertBankChange } from './bank-changes.repository';
import { VIETQR_BANKS } from './banks';
import { findOwnerIds } from './memberships';
import { recordStoreAudit, runWithStoreLock } from './store-changes';
import { getManagedStore } from './store-details.service';
import { storeNotifications } from './store-notifications';
import { updateStoreRecord } from './stores.repository';

function createClosedError(): AppError {
    return new AppError('bank_change_closed', 'The bank account request is not pending.');
}

/** A request is never edited, so an admin approves exactly the account that was reviewed. */
export function requestBankChange(context: Context, actor: StaffActor, input: BankAccountInput): Promise<ManagedStore> {
    const bank = VIETQR_BANKS.find(({ bin }) => bin === input.bankBin);
    if (!bank) throw new AppError('bank_not_supported', `bankBin ${input.bankBin} is not a VietQR bank.`);
    const account = { ...input, bankName: bank.shortName };

    return runWithStoreLock(context, actor.store.id, async (context, store) => {
        if (isDeepStrictEqual(account, { ...store.bankAccount }))
            throw new AppError('bank_account_unchanged', 'The store already uses this account.');
        await closePendingBankChange(context.db, { storeId: store.id }, { status: 'cancelled' });
        await insertBankChange(context.db, {
            id: createId(),
            storeId: store.id,
            requesterId: actor.userId,
            status: 'pending',
            account: JSON.stringify(account),
            previousAccount: store.bankAccount && JSON.stringify(store.bankAccount),
            createdAt: context.clock.now()
        });
        await recordStoreAudit(context, store, {
            actorId: actor.userId,
            action: 'store.request_bank_change',
            after: { bankAccount: account }
        });
        // The requester is told too, in case someone else is using that account.
        await sendNotification(context, {
            recipients: { userIds: await findOwnerIds(context, store.id) },
            ...storeNotifications.bankChangeRequested(account)
        });
        return getManagedStore(context, store.id);
    });
}

export function cancelBankChange(context: Context, actor: StaffActor): Promise<ManagedStore> {
    return runWithStoreLock(context, actor.store.id, async (context, store) => {
        if (!(await closePendingBankChange(context.db, { storeId: store.id }, { status: 'cancelled' })))
            throw createClosedError();
        await recordStoreAudit(context, store, { actorId: actor.userId, action: 'store.cancel_bank_change' });
        return getManagedStore(context, store.id);
    });
}

export async function approveBankChange(context: Context, admin: Actor, id: string): Promise<void> {
    const { storeId, account } = requireFound(await findBankChange(context.db, id), `Bank account request ${id}`);
    await runWithStoreLock(context, storeId, async (context, store) => {
        if (!(await closePendingBankChange(context.db, { id }, { status: 'approved' }))) throw createClosedError();
        await updateStoreRecord(context.db, storeId, { bankAccount: JSON.stringify(account) });
        await recordStoreAudit(context, store, {
            actorId: admin.userId,
            action: 'store.approve_bank_change',
            after: { bankAccount: account }
        });
        await sendNotification(context, { recipients: { storeId }, ...storeNotifications.bankChangeApproved(account) });
    });
}

export async function rejectBankChange(context: Context, admin: Actor, id: string, reason: string): Promise<void> {
    const { storeId } = requireFound(await findBankChange(context.db, id), `Bank account request ${id}`);
    await runWithStoreLock(context, storeId, async (context, store) => {
        if (!(await closePendingBankChange(context.db, { id }, { status: 'rejected', rejectionReason: reason })))
            throw createClosedError();
        await recordStoreAudit(context, store, { actorId: admin.userId, action: 'store.reject_bank_change', reason });
        await sendNotification(context, {
            recipients: { userIds: await findOwnerIds(context, storeId) },
            ...storeNotifications.bankChangeRejected(reason)
        });
    });
}
