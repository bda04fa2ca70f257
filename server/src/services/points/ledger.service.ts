import type { PageQuery, PointsHistory, PointsTransaction } from '@kho-zin/contract';
import type { Context } from '../../context';
import { createId } from '../../db';
import { AppError } from '../../errors';
import { appendLedgerEntry, getPointsBalance, listLedgerEntries } from './points.repository';

export interface PointsChange extends Pick<PointsTransaction, 'userId' | 'delta' | 'reason' | 'refId' | 'note'> {
    orderId?: string;
    /** The admin who made the change. */
    actorId?: string;
}

/** The only writer of balances. `refId` and `reason` are unique together, so a change cannot be applied twice. */
export async function applyPointsChange(context: Context, change: PointsChange): Promise<PointsTransaction> {
    const { userId, delta } = change;
    const [entry] = await appendLedgerEntry(context.db, {
        orderId: null,
        actorId: null,
        ...change,
        id: createId(),
        createdAt: context.clock.now()
    });
    if (!entry) {
        const balance = await getPointsBalance(context.db, userId);
        throw new AppError(
            'insufficient_points',
            `A deduction of ${-delta} points exceeds the balance of ${balance}.`,
            { balance }
        );
    }
    context.events.publish({ type: 'data.changed', topic: 'account', audience: { userIds: [userId] } });
    return entry;
}

export async function getPointsHistory({ db }: Context, userId: string, page: PageQuery): Promise<PointsHistory> {
    const [entries, balance] = await Promise.all([listLedgerEntries(db, userId, page), getPointsBalance(db, userId)]);
    return { ...entries, balance };
}
