import { sql } from 'kysely';
import type { Database } from '../../db';

/** Needs a transaction. The lock makes concurrent registrations of one token take turns. */
export async function movePushToken(db: Database, sessionId: string, pushToken: string): Promise<void> {
    await sql`select pg_advisory_xact_lock(hashtextextended(${`push-token:${pushToken}`}, 0))`.execute(db);
    await db.updateTable('sessions').set({ pushToken: null }).where('pushToken', '=', pushToken).execute();
    await db.updateTable('sessions').set({ pushToken }).where('id', '=', sessionId).execute();
}
