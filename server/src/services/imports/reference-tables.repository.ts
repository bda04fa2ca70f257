import type { NewModelCode, Page, PageQuery, PartPrefixInput, SubstituteLink } from '@kho-zin/contract';
import { fetchPage, type Database } from '../../db';

export function findSubstitutePage(db: Database, page: PageQuery): Promise<Page<SubstituteLink>> {
    const query = db.selectFrom('partSubstitutes').select(['partNo', 'substituteNo']);
    return fetchPage(query, page, { keys: ['partKey', 'substituteKey'], direction: 'asc' });
}

export function findModelCodePage(db: Database, page: PageQuery): Promise<Page<NewModelCode>> {
    const query = db
        .selectFrom('modelCodes')
        .innerJoin('modelLines', 'modelLines.id', 'modelCodes.modelLineId')
        .select(['code', 'modelLines.name as modelLine', 'modelCodes.name', 'yearFrom', 'yearTo', 'engineCc']);
    return fetchPage(query, page, { keys: ['code'], direction: 'asc' });
}

export function findPrefixPage(db: Database, page: PageQuery): Promise<Page<PartPrefixInput>> {
    const query = db.selectFrom('partPrefixes').select(['prefix', 'maker', 'name']);
    return fetchPage(query, page, { keys: ['prefix'], direction: 'asc' });
}
