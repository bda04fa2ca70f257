import type { Database } from '../../db';

export interface FitmentIndex {
    lineNamesById: Map<number, string>;
    lineIdsByModelCode: Map<string, number>;
}

export async function loadFitmentIndex(db: Database): Promise<FitmentIndex> {
    const lines = await db.selectFrom('modelLines').select(['id', 'name']).execute();
    const codes = await db.selectFrom('modelCodes').select(['code', 'modelLineId']).execute();
    return {
        lineNamesById: new Map(lines.map(({ id, name }) => [id, name])),
        lineIdsByModelCode: new Map(codes.map(({ code, modelLineId }) => [code, modelLineId]))
    };
}
