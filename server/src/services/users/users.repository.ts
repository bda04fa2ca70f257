import { foldText, getLoginKind, type User } from '@kho-zin/contract';
import { sql, type Insertable, type Selectable, type Updateable } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Database, Tables } from '../../db';

export type UserRecord = Selectable<Tables['users']>;
type UserProfile = Omit<User, 'role'> & Pick<UserRecord, 'isAdmin' | 'suspendedAt' | 'tierHoldUntil'>;
export type NewUser = Omit<Insertable<Tables['users']>, 'foldedName'>;
export type UserChanges = Omit<Updateable<Tables['users']>, 'id' | 'foldedName' | 'createdAt'>;

export async function insertUser(db: Database, user: NewUser): Promise<void> {
    await db
        .insertInto('users')
        .values({ ...user, foldedName: foldText(user.displayName) })
        .execute();
}

export async function updateUserRecord(db: Database, userId: string, changes: UserChanges): Promise<void> {
    const foldedName = changes.displayName && foldText(changes.displayName);
    await db
        .updateTable('users')
        .set({ ...changes, foldedName })
        .where('id', '=', userId)
        .execute();
}

export function findUserRecord(db: Database, userId: string): Promise<UserRecord | undefined> {
    return db.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirst();
}

/** Serializes the transactions of one account without blocking inserts that reference it. */
export function lockUserRecord(db: Database, userId: string): Promise<UserRecord | undefined> {
    return db.selectFrom('users').selectAll().where('id', '=', userId).forNoKeyUpdate().executeTakeFirst();
}

export function findUserRecordByLogin(db: Database, login: string): Promise<UserRecord | undefined> {
    return db.selectFrom('users').selectAll().where(getLoginKind(login), '=', login).executeTakeFirst();
}

/** Returns the profiles in the order of `userIds`. */
export function findUserProfiles(db: Database, userIds: string[]): Promise<UserProfile[]> {
    return db
        .selectFrom('users')
        .leftJoin('pointsAccounts', 'pointsAccounts.userId', 'users.id')
        .leftJoin('storeMembers', 'storeMembers.userId', 'users.id')
        .leftJoin('partnerMembers', 'partnerMembers.userId', 'users.id')
        .select((eb) => [
            'users.id',
            'isAdmin',
            'suspendedAt',
            'tierHoldUntil',
            'phone',
            'email',
            'isPhoneVerified',
            'isEmailVerified',
            'displayName',
            'tier',
            'spend12m',
            'businessType',
            'language',
            'vat',
            'deletionRequestedAt',
            'users.createdAt',
            'storeMembers.storeId',
            'partnerMembers.partnerId',
            eb.fn.coalesce('pointsAccounts.balance', eb.lit(0)).as('pointsBalance'),
            sql<
                string[]
            >`array(select push_token from sessions where user_id = users.id and push_token is not null)`.as(
                'pushTokens'
            ),
            jsonObjectFrom(
                eb
                    .selectFrom('stores')
                    .select(['stores.name', 'stores.status'])
                    .select(eb.ref('storeMembers.role').$notNull().as('role'))
                    .whereRef('stores.id', '=', 'storeMembers.storeId')
            ).as('store'),
            jsonObjectFrom(
                eb
                    .selectFrom('partners')
                    .select(['partners.name', 'partners.partnerCode', 'partners.status'])
                    .select(eb.ref('partnerMembers.role').$notNull().as('role'))
                    .whereRef('partners.id', '=', 'partnerMembers.partnerId')
            ).as('partner')
        ])
        .where('users.id', '=', sql<string>`any(${userIds})`)
        .orderBy(sql`array_position(${userIds}::uuid[], users.id)`)
        .execute();
}
