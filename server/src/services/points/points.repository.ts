import type { Page, PageQuery, PointsReason, PointsTransaction } from '@kho-zin/contract';
import { definePreparedQuery, fetchPage, type Database, type ParamFactory } from '../../db';

const TRANSACTION_COLUMNS = [
    'id',
    'userId',
    'delta',
    'reason',
    'refId',
    'note',
    'orderId',
    'balanceAfter',
    'createdAt'
] as const;

interface LedgerEntry {
    id: string;
    userId: string;
    delta: number;
    reason: PointsReason;
    refId: string;
    note: string;
    orderId: string | null;
    actorId: string | null;
    createdAt: Date;
}

/** Moves the balance and appends the entry in one statement. Returns no row when the balance would become negative. */
export const appendLedgerEntry = definePreparedQuery((db, param: ParamFactory<LedgerEntry>) => {
    const columns = ['id', 'userId', 'delta', 'reason', 'refId', 'note', 'orderId', 'actorId', 'createdAt'] as const;
    return db
        .with('account', (query) =>
            query
                .updateTable('pointsAccounts')
                .set((eb) => ({ balance: eb('balance', '+', param('delta')) }))
                .where('userId', '=', param('userId'))
                .where((eb) => eb(eb('balance', '+', param('delta')), '>=', 0))
                .returning('balance')
        )
        .insertInto('pointsTransactions')
        .columns([...columns, 'balanceAfter'])
        .expression((eb) =>
            eb.selectFrom('account').select([...columns.map((column) => param(column).as(column)), 'balance'])
        )
        .returning(TRANSACTION_COLUMNS);
});

/** With `lock`, the balance cannot change until the transaction ends. */
export async function getPointsBalance(
    db: Database,
    userId: string,
    { lock = false }: { lock?: boolean } = {}
): Promise<number> {
    const account = await db
        .selectFrom('pointsAccounts')
        .select('balance')
        .where('userId', '=', userId)
        .$if(lock, (query) => query.forUpdate())
        .executeTakeFirst();
    return account?.balance ?? 0;
}

export function findLedgerEntry(db: Database, entryId: string): Promise<PointsTransaction | undefined> {
    return db.selectFrom('pointsTransactions').select(TRANSACTION_COLUMNS).where('id', '=', entryId).executeTakeFirst();
}

export function listLedgerEntries(db: Database, userId: string, page: PageQuery): Promise<Page<PointsTransaction>> {
    const query = db.selectFrom('pointsTransactions').select(TRANSACTION_COLUMNS).where('userId', '=', userId);
    return fetchPage(query, page, { keys: ['sequenceNumber'], direction: 'desc' });
}
