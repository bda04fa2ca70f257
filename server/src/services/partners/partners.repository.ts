import { foldText } from '@kho-zin/contract';
import { sql, type Insertable, type Selectable, type Updateable } from 'kysely';
import type { Database, Tables } from '../../db';

export type PartnerRecord = Selectable<Tables['partners']>;

export async function insertPartner(
    db: Database,
    partner: Omit<Insertable<Tables['partners']>, 'foldedName'>
): Promise<void> {
    await db
        .insertInto('partners')
        .values({ ...partner, foldedName: foldText(partner.name) })
        .execute();
}

export function findPartnerForUpdate(db: Database, partnerId: string): Promise<PartnerRecord | undefined> {
    return db.selectFrom('partners').selectAll().where('id', '=', partnerId).forNoKeyUpdate().executeTakeFirst();
}

export async function updatePartnerRecord(
    db: Database,
    partnerId: string,
    changes: Omit<Updateable<Tables['partners']>, 'foldedName'>
): Promise<void> {
    await db
        .updateTable('partners')
        .set({ ...changes, foldedName: changes.name && foldText(changes.name) })
        .where('id', '=', partnerId)
        .execute();
}

export async function addToInstallationCount(db: Database, partnerId: string, delta: number): Promise<void> {
    await db
        .updateTable('partners')
        .set((eb) => ({ installationCount: eb('installationCount', '+', delta) }))
        .where('id', '=', partnerId)
        .execute();
}

export async function deletePartnerRecord(db: Database, partnerId: string): Promise<void> {
    await db.deleteFrom('partners').where('id', '=', partnerId).execute();
}

export async function generatePartnerCode(db: Database): Promise<string> {
    const { partnerNumber } = await db
        .selectNoFrom(sql<number>`nextval('partner_numbers')`.as('partnerNumber'))
        .executeTakeFirstOrThrow();
    return `DT-${String(partnerNumber).padStart(4, '0')}`;
}
