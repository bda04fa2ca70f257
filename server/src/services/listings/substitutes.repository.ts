import { sql } from 'kysely';
import type { Database, Tables } from '../../db';

/** Returns every substitution link reachable from `partKeys`. UNION drops repeated rows, which ends a loop. */
export function findReachableSubstitutions(db: Database, partKeys: string[]): Promise<Tables['partSubstitutes'][]> {
    return db
        .withRecursive('links', (query) =>
            query
                .selectFrom('partSubstitutes')
                .selectAll()
                .where('partKey', '=', sql<string>`any(${partKeys})`)
                .union(
                    query
                        .selectFrom('partSubstitutes as next')
                        .innerJoin('links', 'links.substituteKey', 'next.partKey')
                        .selectAll('next')
                )
        )
        .selectFrom('links')
        .selectAll()
        .orderBy('substituteKey')
        .execute();
}
