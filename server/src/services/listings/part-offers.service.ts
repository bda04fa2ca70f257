import type { ProductSummary, Tier } from '@kho-zin/contract';
import type { Context } from '../../context';
import { findListingsByPartKey } from './listings.repository';
import { findReachableSubstitutions } from './substitutes.repository';

export interface PartOffers {
    /** Best first; empty when nobody sells the part. */
    listings: ProductSummary[];
    /** The whole substitution chain, nearest first, including parts that nobody sells. */
    substitutes: { partNo: string; listings: ProductSummary[] }[];
}

/** Walks the one-way substitution links breadth first and returns the keys after `partKey`. */
function listSubstituteKeys(partKey: string, directSubstitutes: Map<string, string[]>): string[] {
    const visitedKeys = new Set([partKey]);
    // A Set iterator also visits the keys that are added during the loop.
    for (const key of visitedKeys) {
        for (const substituteKey of directSubstitutes.get(key) ?? []) visitedKeys.add(substituteKey);
    }
    return [...visitedKeys].slice(1);
}

/** Returns who sells each part and what replaces it, in two queries for any number of parts. */
export async function getPartOffers({ db }: Context, partKeys: string[], tier: Tier): Promise<Map<string, PartOffers>> {
    const directSubstitutes = new Map<string, string[]>();
    const partNumbers = new Map<string, string>();
    for (const link of await findReachableSubstitutions(db, partKeys)) {
        directSubstitutes.set(link.partKey, [...(directSubstitutes.get(link.partKey) ?? []), link.substituteKey]);
        partNumbers.set(link.substituteKey, link.substituteNo);
    }
    const listings = await findListingsByPartKey(db, [...partKeys, ...partNumbers.keys()], tier);

    return new Map(
        partKeys.map((partKey) => {
            const substitutes = listSubstituteKeys(partKey, directSubstitutes).map((key) => ({
                partNo: partNumbers.get(key) ?? key,
                listings: listings.get(key) ?? []
            }));
            return [partKey, { listings: listings.get(partKey) ?? [], substitutes }];
        })
    );
}
