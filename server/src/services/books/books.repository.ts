import { sql } from 'kysely';
import type { Database } from '../../db';
import { INVARIANTS } from './invariants';

const MAX_EXAMPLES = 10;

export interface Breach {
    invariant: string;
    count: number;
    examples: string[];
}

/** Checks every invariant over the whole database. Each is one statement, so concurrent writes cause no false report. */
export async function findBookBreaches(db: Database): Promise<Breach[]> {
    const breaches: Breach[] = [];
    for (const { description, breachQuery } of INVARIANTS) {
        // Materialized, because a plan that is optimized for the limit is slow when there is no breach to stop at.
        const { rows } = await sql<{ subject: string; count: number }>`
            with breaches (subject) as materialized (${sql.raw(breachQuery)})
            select subject::text, count(*) over () as count from breaches limit ${MAX_EXAMPLES}`.execute(db);
        if (rows[0]) {
            breaches.push({ invariant: description, count: rows[0].count, examples: rows.map((row) => row.subject) });
        }
    }
    return breaches;
}
