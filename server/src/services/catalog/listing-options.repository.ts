import type { ListingOptions } from '@kho-zin/contract';
import type { Database } from '../../db';

const MAX_OPTION_COUNT = 5000;

export async function findListingOptions(db: Database): Promise<ListingOptions> {
    const findNames = async (table: 'brands' | 'modelLines') => {
        const rows = await db.selectFrom(table).select('name').orderBy('nameKey').limit(MAX_OPTION_COUNT).execute();
        return rows.map((row) => row.name);
    };
    return {
        brands: await findNames('brands'),
        modelLines: await findNames('modelLines'),
        modelCodes: await db
            .selectFrom('modelCodes')
            .select(['code', 'name'])
            .orderBy('name')
            .orderBy('yearFrom')
            .limit(MAX_OPTION_COUNT)
            .execute()
    };
}
