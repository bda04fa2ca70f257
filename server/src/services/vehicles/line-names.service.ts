import { getNameKey } from '@kho-zin/contract';
import type { Context } from '../../context';
import { getCachedValue, invalidateCache } from '../../events';
import { findIdsByNameKey, insertMissingModelLines } from './model-lines.repository';

/** Invalidated whenever a maker, a model line or a model code changes. */
export const VEHICLES_CACHE = 'vehicles';

interface NameIndex {
    makerIds: Map<string, number>;
    lineIds: Map<string, number>;
}

async function loadNameIndex({ db }: Context): Promise<NameIndex> {
    return { makerIds: await findIdsByNameKey(db, 'makers'), lineIds: await findIdsByNameKey(db, 'modelLines') };
}

/** Splits "Honda Vision" into the maker's id and "Vision". */
function parseLineName(fullName: string, { makerIds }: NameIndex) {
    const [, firstWord = '', remainder = ''] = /^\s*([^\s:-]+)[\s:-]+(.+)$/s.exec(fullName) ?? [];
    const makerId = getNameKey(remainder) ? makerIds.get(getNameKey(firstWord)) : undefined;
    const name = (makerId ? remainder : fullName).replace(/\s+/g, ' ').trim();
    return { makerId: makerId ?? null, name, nameKey: getNameKey(name) };
}

function lookUpLineId(name: string, index: NameIndex): number | undefined {
    return index.lineIds.get(getNameKey(name)) ?? index.lineIds.get(parseLineName(name, index).nameKey);
}

/** Matches `name` without regard to case, accents, spaces or a leading maker. */
export async function findModelLineId(context: Context, name: string): Promise<number | undefined> {
    return lookUpLineId(name, await getCachedValue(context, VEHICLES_CACHE, () => loadNameIndex(context)));
}

/** Returns the line id of each name, creating the missing lines. A name without letters or digits has no entry. */
export async function findOrCreateModelLines(context: Context, names: string[]): Promise<Map<string, number>> {
    const distinctNames = [...new Set(names)].filter(getNameKey);
    let index = await loadNameIndex(context);
    const missingLines = distinctNames
        .filter((name) => !lookUpLineId(name, index))
        .map((name) => parseLineName(name, index))
        // A fixed insertion order prevents a deadlock between concurrent imports.
        .sort((first, second) => first.nameKey.localeCompare(second.nameKey));

    if (missingLines.length > 0) {
        await insertMissingModelLines(context.db, missingLines);
        invalidateCache(context, VEHICLES_CACHE);
        index = await loadNameIndex(context);
    }
    return new Map(
        distinctNames.flatMap((name) => {
            const lineId = lookUpLineId(name, index);
            return lineId ? [[name, lineId]] : [];
        })
    );
}

/** Separates a leading maker from the name of a line. */
export async function splitLineName(
    context: Context,
    fullName: string
): Promise<{ makerId: number | null; name: string }> {
    return parseLineName(fullName, await loadNameIndex(context));
}
