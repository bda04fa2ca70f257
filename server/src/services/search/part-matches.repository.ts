import { sql, type Expression, type SqlBool } from 'kysely';
import type { Database } from '../../db';
import { IS_DOCUMENT_ON_SALE, selectStageIndex } from './document-conditions';
import { matchProductIds } from './matches.repository';
import { matchAnyResult } from './ranking-stages';
import type { MatchPosition, SearchPlan } from './retrieval.service';

export interface PartMatch extends MatchPosition {
    partKey: string;
}

export interface PartSearch {
    limit: number;
    after: MatchPosition;
    /** A condition on `products` that depends only on the part key. */
    condition?: Expression<SqlBool>;
}

/**
 * Returns the parts of `productIds`, or without them of every match. A part takes the position of its first listing, so
 * it appears once, however its sellers fall across pages.
 */
export async function findPartPositions(
    db: Database,
    { stages, pinnedIds }: SearchPlan,
    { limit, after, condition = sql`true` }: PartSearch,
    productIds?: number[]
): Promise<PartMatch[]> {
    const candidates = productIds
        ? sql`part_key = any(array(select part_key from products where ${matchProductIds(productIds)} and ${condition}))`
        : sql`lexemes @@ any(${matchAnyResult(stages).indexTsqueries}::tsquery[]) and ${condition}`;
    const { rows } = await sql<PartMatch>`
        select * from (
            select distinct on (part_key) part_key,
                case when pinned_index is null then stage.index else -1 end as stage_index,
                coalesce(pinned_index - 1, rank) as rank
            from (select id, part_key from products) as products join search_documents on product_id = id,
                array_position(${pinnedIds}::integer[], id) as pinned_index,
                lateral ${selectStageIndex(stages.map((stage) => stage.tsquery))} as stage (index)
            where ${candidates} and ${IS_DOCUMENT_ON_SALE}
            order by 1, 2, 3
        ) as parts
        where (stage_index, rank) > (${after.stageIndex}, ${after.rank})
        order by stage_index, rank limit ${limit}`.execute(db);
    return rows;
}
