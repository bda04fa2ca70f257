import type { Language } from '@kho-zin/contract';
import type { Database } from '../../db';
import { LOCALIZED_COLUMNS } from './notifications.repository';

/** Clears the flag of up to `limit` notifications that wait for a mail job, and returns their ids. */
export async function takePendingMailIds(db: Database, limit: number): Promise<string[]> {
    const rows = await db
        .with('pending', (db) =>
            db
                .selectFrom('notifications')
                .select('id')
                .where('isMailPending', '=', true)
                .orderBy('sequenceNumber')
                .limit(limit)
                .forUpdate()
        )
        .updateTable('notifications')
        .from('pending')
        .set({ isMailPending: false })
        .whereRef('notifications.id', '=', 'pending.id')
        .returning('notifications.id')
        .execute();
    return rows.map((row) => row.id);
}

interface OrderMail {
    userId: string;
    email: string | null;
    language: Language;
    title: string;
    body: string;
}

/** Returns undefined when the recipient was erased or no longer has a verified address. */
export function findOrderMail(db: Database, notificationId: string): Promise<OrderMail | undefined> {
    return db
        .selectFrom('notifications')
        .innerJoin('users', 'users.id', 'notifications.userId')
        .select(['userId', 'users.email', 'users.language', ...LOCALIZED_COLUMNS])
        .where('notifications.id', '=', notificationId)
        .where('users.isEmailVerified', '=', true)
        .executeTakeFirst();
}
