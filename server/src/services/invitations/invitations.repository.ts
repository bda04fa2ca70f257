import type { Invitation } from '@kho-zin/contract';
import type { Database, Tables } from '../../db';

export type Team = Pick<Tables['invitations'], 'teamType' | 'teamId'>;

export async function insertInvitation(db: Database, team: Team, invitation: Invitation): Promise<void> {
    await db
        .insertInto('invitations')
        .values({ ...team, ...invitation })
        .execute();
}

export function findOpenInvitations(db: Database, team: Team, now: Date): Promise<Invitation[]> {
    return db
        .selectFrom('invitations')
        .select(['id', 'code', 'expiresAt'])
        .where((eb) => eb.and(team))
        .where('expiresAt', '>', now.toISOString())
        .orderBy('id', 'desc')
        .execute();
}

/** Deletes the team's invitations that match `filter`, and returns their count. */
export async function deleteInvitations(
    db: Database,
    team: Team,
    { id, expiredAt }: { id?: string; expiredAt?: Date } = {}
): Promise<number> {
    let query = db.deleteFrom('invitations').where((eb) => eb.and(team));
    if (id) query = query.where('id', '=', id);
    if (expiredAt) query = query.where('expiresAt', '<=', expiredAt.toISOString());
    const { numDeletedRows } = await query.executeTakeFirstOrThrow();
    return Number(numDeletedRows);
}

export function findOpenInvitationByCode(
    db: Database,
    teamType: Team['teamType'],
    code: string,
    now: Date
): Promise<{ id: string; teamId: string } | undefined> {
    return db
        .selectFrom('invitations')
        .select(['id', 'teamId'])
        .where((eb) => eb.and({ teamType, code }))
        .where('expiresAt', '>', now.toISOString())
        .executeTakeFirst();
}
