import { foldText, type User } from '@kho-zin/contract';
import { sql } from 'kysely';
import { buildContainsPattern, type Database } from '../../db';

/** A miss is not linked to an account, so this finds those in which the user's name, phone or e-mail was typed. */
export async function deleteMissesNamingUser(
    db: Database,
    { displayName, phone, email }: Pick<User, 'displayName' | 'phone' | 'email'>
): Promise<void> {
    await db
        .deleteFrom('searchMisses')
        .where((eb) => {
            const conditions = [
                eb(sql`' ' || folded_query || ' '`, 'like', buildContainsPattern(` ${foldText(displayName)} `))
            ];
            if (email) conditions.push(eb('foldedQuery', 'like', buildContainsPattern(email)));
            // Digits only and without the leading 0, which also matches "+84 900 000 000".
            if (phone)
                conditions.push(
                    eb(sql`regexp_replace(query, '[^0-9]', '', 'g')`, 'like', buildContainsPattern(phone.slice(1)))
                );
            return eb.or(conditions);
        })
        .execute();
}
