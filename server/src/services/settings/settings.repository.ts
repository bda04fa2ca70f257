import type { PlatformSettings } from '@kho-zin/contract';
import type { Database } from '../../db';

export async function findStoredSettings(db: Database): Promise<Partial<PlatformSettings>> {
    const rows = await db.selectFrom('settings').selectAll().execute();
    return Object.fromEntries(rows.map(({ name, value }) => [name, value]));
}

export async function upsertSettings(db: Database, settings: Partial<PlatformSettings>): Promise<void> {
    await db
        .insertInto('settings')
        .values(Object.entries(settings).map(([name, value]) => ({ name, value: JSON.stringify(value) })))
        .onConflict((conflict) => conflict.column('name').doUpdateSet((eb) => ({ value: eb.ref('excluded.value') })))
        .execute();
}
