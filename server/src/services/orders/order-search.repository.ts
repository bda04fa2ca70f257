import type { OrderListQuery } from '@kho-zin/contract';
import { expressionBuilder, sql, type Expression, type SqlBool } from 'kysely';
import { buildPrefixPattern, seekPage, type Database, type Tables } from '../../db';
import { parseOrderSearch, type OrderSearch } from './order-search';

const SAMPLE_SIZE = 1000;
const MIN_COMMON_MATCH_COUNT = 4;
const MAX_CONTACT_COUNT = 500;

type ListPage = Pick<OrderListQuery, 'sort' | 'direction' | 'cursor' | 'limit'>;

function buildMatchCondition({ patterns, total, codePrefix }: OrderSearch): Expression<SqlBool> {
    const eb = expressionBuilder<Tables, 'orders'>();
    if (codePrefix) return eb('code', 'like', buildPrefixPattern(codePrefix));
    if (patterns.length === 0) return eb.lit(false);
    const matchesText = eb.and(patterns.map((pattern) => eb('searchText', 'like', pattern)));
    return total === undefined ? matchesText : eb.or([matchesText, eb('total', '=', total)]);
}

/** Reports whether `condition` holds for several of the first orders of the unsearched list. */
async function isCommonMatch(
    db: Database,
    { sort, direction }: ListPage,
    filter: Expression<SqlBool>,
    condition: Expression<SqlBool>
): Promise<boolean> {
    const sample = db.selectFrom('orders').selectAll().where(filter).orderBy(sort, direction).limit(SAMPLE_SIZE);
    const matches = await db
        .selectFrom(sample.as('orders'))
        .select('id')
        .where(condition)
        .limit(MIN_COMMON_MATCH_COUNT)
        .execute();
    return matches.length === MIN_COMMON_MATCH_COUNT;
}

/** Returns the buyers that have a matching contact; undefined when they are too many to narrow the search. */
async function findContactBuyerIds(db: Database, patterns: string[]): Promise<string[] | undefined> {
    // Subqueries hide the patterns from the planner, which would scan the table for common words.
    const conditions = patterns.map((pattern) => sql`search_text like (select ${pattern}::text)`);
    const { rows } = await sql<{ buyerId: string }>`
        with contacts as materialized (select buyer_id from order_contacts where ${sql.join(conditions, sql` and `)})
        select * from contacts limit ${MAX_CONTACT_COUNT}`.execute(db);
    return rows.length < MAX_CONTACT_COUNT ? rows.map((row) => row.buyerId) : undefined;
}

/**
 * Returns a condition that covers one page of the orders of `filter` that match `q`.
 * The planner takes the words of a search to be independent and often picks the wrong index, so a sample decides.
 */
export async function buildSearchCondition(
    db: Database,
    q: string,
    filter: Expression<SqlBool>,
    page: ListPage
): Promise<Expression<SqlBool>> {
    const search = parseOrderSearch(q);
    const condition = buildMatchCondition(search);
    const unindexedCondition = sql`coalesce(${condition}, false)`;
    // The sort index is walked until the page is full.
    if (await isCommonMatch(db, page, filter, condition)) return sql`${filter} and ${unindexedCondition}`;

    const buyerIds = search.isContactSearch && (await findContactBuyerIds(db, search.patterns));
    const lookup = buyerIds
        ? sql<SqlBool>`(buyer_id = any(${buyerIds}) or buyer_id is null and address is not null) and ${unindexedCondition}`
        : condition;
    // The offset makes the planner collect the matches first. They are sorted before anything is joined to them.
    const matches = db
        .selectFrom('orders')
        .select(['id', 'createdAt', 'total'])
        .where(filter)
        .where(lookup)
        .offset(sql.lit(0));
    const sortedIds = seekPage(db.selectFrom(matches.as('orders')).select('id'), page.cursor, {
        keys: [page.sort, 'id'],
        direction: page.direction
    });
    return sql`orders.id = any(array${sortedIds.limit(page.limit + 1)})`;
}
