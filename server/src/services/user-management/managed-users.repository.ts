import { foldText, normalizeLogin, type AccountStatus, type ManagedUserQuery, type Page } from '@kho-zin/contract';
import { sql, type Expression, type SqlBool } from 'kysely';
import { buildContainsPattern, buildPhraseCondition, fetchPage, type Database } from '../../db';

const STATUS_CONDITIONS: Record<AccountStatus, Expression<SqlBool>> = {
    active: sql`suspended_at is null and deletion_requested_at is null`,
    suspended: sql`suspended_at is not null`,
    deletion_pending: sql`deletion_requested_at is not null`
};

const ROLE_CONDITIONS: Record<NonNullable<ManagedUserQuery['role']>, Expression<SqlBool>> = {
    admin: sql`is_admin`,
    dealer_staff: sql`id in (select user_id from store_members)`,
    partner: sql`id in (select user_id from partner_members)`
};

const SORT_KEYS: Record<ManagedUserQuery['sort'], Expression<unknown>[]> = {
    createdAt: [sql`created_at`, sql`id`],
    displayName: [sql`folded_name`, sql`id`],
    spend12m: [sql`spend12m`, sql`id`],
    pointsBalance: [sql`balance`, sql`user_id`]
};

export function findUserIdPage(
    db: Database,
    { q, tier, role, businessType, status, sort, direction, ...page }: ManagedUserQuery
): Promise<Page<{ id: string }>> {
    let query = db.selectFrom('users').innerJoin('pointsAccounts', 'pointsAccounts.userId', 'users.id').select('id');
    if (q) {
        const text = normalizeLogin(q) ?? foldText(q);
        const pattern = buildContainsPattern(text);
        query = query.where((eb) =>
            eb.or([
                buildPhraseCondition('foldedName', text),
                eb('phone', 'like', pattern),
                eb('email', 'like', pattern)
            ])
        );
    }
    if (tier) query = query.where('tier', '=', tier);
    if (businessType) query = query.where('businessType', '=', businessType);
    if (role) query = query.where(ROLE_CONDITIONS[role]);
    if (status) query = query.where(STATUS_CONDITIONS[status]);
    return fetchPage(query, page, { keys: SORT_KEYS[sort], direction });
}

/** Locks the admins who can sign in, so that two of them cannot remove each other at the same time. */
export async function lockActiveAdminIds(db: Database): Promise<string[]> {
    const admins = await db
        .selectFrom('users')
        .select('id')
        .where('isAdmin', '=', true)
        .where(STATUS_CONDITIONS.active)
        .orderBy('id')
        .forNoKeyUpdate()
        .execute();
    return admins.map((admin) => admin.id);
}
