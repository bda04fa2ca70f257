import { readFile } from 'node:fs/promises';
import type { Context } from '../../../server/src/context';
import type { Actor, StaffActor } from '../../../server/src/services/access';
import type accounts from '../../accounts.json';
import type { AdjustableClock } from '../adjustable-clock';

export type AccountKey = keyof typeof accounts;

export interface SampleStore {
    id: string;
    shortCode: string;
    owner: StaffActor;
}

/** What each area's seeder receives. All seeders share one transaction, so an interrupted first run leaves nothing. */
export interface SampleContext extends Context {
    /** Move it to backdate records; it is reset after each seeder. */
    clock: AdjustableClock;
    /** The accounts of dev/accounts.json. */
    actors: Record<AccountKey, Actor>;
    /** Buyers without a test login, for variety in orders, chats and reviews. */
    otherBuyers: Actor[];
    /** Six verified stores. The first belongs to `staff` and `colleague`, the second to `otherStaff`; the last takes COD only. */
    stores: SampleStore[];
}

export function readArtFile(relativePath: string): Promise<Buffer> {
    return readFile(new URL(`../../art/${relativePath}`, import.meta.url));
}
