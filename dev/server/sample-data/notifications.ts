import { subDays } from 'date-fns/subDays';
import type { SampleContext } from './sample-context';

/** The other seeders create the notifications. As history, they are already mailed, and read if older than a day. */
export async function settleNotifications({ db, clock }: SampleContext): Promise<void> {
    await db.updateTable('notifications').set({ isMailPending: false }).execute();
    await db
        .updateTable('notifications')
        .set((eb) => ({ readAt: eb.ref('createdAt') }))
        .where('createdAt', '<', subDays(clock.now(), 1).toISOString())
        .execute();
}
