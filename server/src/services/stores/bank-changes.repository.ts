import type { BankChangeStatus, ManagedBankChange, Page, PageQuery } from '@kho-zin/contract';
import type { Insertable, Selectable } from 'kysely';
import { fetchPage, type Database, type Tables } from '../../db';

export type BankChangeRecord = Selectable<Tables['bankChanges']>;

export async function insertBankChange(db: Database, change: Insertable<Tables['bankChanges']>): Promise<void> {
    await db.insertInto('bankChanges').values(change).execute();
}

export function findBankChange(db: Database, changeId: string): Promise<BankChangeRecord | undefined> {
    return db.selectFrom('bankChanges').selectAll().where('id', '=', changeId).executeTakeFirst();
}

/** Returns undefined when no pending request matches `filter`. */
export function closePendingBankChange(
    db: Database,
    filter: { id: string } | { storeId: string },
    outcome: { status: BankChangeStatus; rejectionReason?: string }
): Promise<BankChangeRecord | undefined> {
    return db
        .updateTable('bankChanges')
        .set(outcome)
        .where((eb) => eb.and({ ...filter, status: 'pending' }))
        .returningAll()
        .executeTakeFirst();
}

export function findBankChanges(
    db: Database,
    { status, storeId, ...page }: PageQuery & { status?: BankChangeStatus; storeId?: string }
): Promise<Page<ManagedBankChange>> {
    const query = db
        .selectFrom('bankChanges')
        .innerJoin('stores', 'stores.id', 'bankChanges.storeId')
        .leftJoin('users', 'users.id', 'bankChanges.requesterId')
        .select([
            'bankChanges.id',
            'bankChanges.status',
            'bankChanges.createdAt',
            'account',
            'previousAccount',
            'rejectionReason',
            'storeId',
            'stores.name as storeName',
            'stores.phone as storePhone',
            'users.displayName as requesterName'
        ])
        .where((eb) => eb.and({ 'bankChanges.status': status, storeId }));
    return fetchPage(query, page, { keys: ['bankChanges.sequenceNumber'], direction: 'desc' });
}
