import type { FitmentIndex } from './fitment.repository';
import type { ListingValues } from './listing-record';

export type Fitment = Pick<ListingValues, 'modelLineIds' | 'modelCodes'>;

/**
 * Applies `changes` and keeps both lists consistent: a model code adds its line, and a removed line takes away the
 * codes that `changes` does not name.
 */
export function mergeFitment(
    current: Fitment,
    changes: Partial<Fitment>,
    { lineIdsByModelCode }: FitmentIndex
): Fitment {
    const lineIds = changes.modelLineIds ?? current.modelLineIds;
    const modelCodes =
        changes.modelCodes ??
        current.modelCodes.filter((code) => lineIds.some((lineId) => lineId === lineIdsByModelCode.get(code)));
    const impliedLineIds = modelCodes.flatMap((code) => lineIdsByModelCode.get(code) ?? []);
    return {
        modelLineIds: [...new Set([...lineIds, ...impliedLineIds])].sort((first, second) => first - second),
        modelCodes: [...new Set(modelCodes)].sort()
    };
}
