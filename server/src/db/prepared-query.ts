import { sql, type Compilable, type CompiledQuery, type RawBuilder } from 'kysely';
import type { Database } from './database';

const statementNamesBySql = new Map<string, string>();

export function findStatementName(sqlText: string): string | undefined {
    return statementNamesBySql.get(sqlText);
}

class Placeholder<Params> {
    constructor(readonly name: keyof Params) {}
}

export type ParamFactory<Params> = <Name extends keyof Params>(name: Name) => RawBuilder<Params[Name]>;

/**
 * Defines a query that Kysely compiles once and PostgreSQL plans once per connection.
 * Use it on hot paths whose best plan does not depend on the parameter values, such as lookups by key.
 * Put an array parameter in a subquery, or PostgreSQL plans again for every array of fewer than ten elements.
 */
export function definePreparedQuery<Params, Row>(
    buildQuery: (db: Database, param: ParamFactory<Params>) => Compilable<Row> | RawBuilder<Row>
): (db: Database, params: Params) => Promise<Row[]> {
    let compiledQuery: CompiledQuery<Row> | undefined;

    function compileQuery(db: Database): CompiledQuery<Row> {
        const query = buildQuery(db, (name) => sql`${new Placeholder<Params>(name)}`).compile(db);
        if (!statementNamesBySql.has(query.sql))
            statementNamesBySql.set(query.sql, `statement_${statementNamesBySql.size}`);
        return query;
    }

    return async (db, params) => {
        compiledQuery ??= compileQuery(db);
        const parameters = compiledQuery.parameters.map((value) =>
            value instanceof Placeholder ? params[value.name as keyof Params] : value
        );
        const result = await db.executeQuery<Row>({ ...compiledQuery, parameters });
        return result.rows;
    };
}
