import {
    getPartKey,
    MAX_PAGE_SIZE,
    type ModelGroups,
    type Page,
    type ReferencePart,
    type ReferenceQuery,
    type ReferenceSubstitute,
    type Tier
} from '@kho-zin/contract';
import type { Context } from '../../context';
import { requireFound } from '../../errors';
import { findModelGroups } from '../diagrams';
import { findListingsByPartKey, getPartOffers } from '../listings';
import { searchProducts } from '../search';
import { findModelCode } from '../vehicles';
import { searchPartKeys, searchSubstitutions } from './name-search.service';
import { findPartKeyPage, findSubstitutionPage, isKnownKeyPrefix } from './reference.repository';

/** An empty text counts as the start of every number. */
async function isPartNumberPrefix({ db }: Context, text: string): Promise<boolean> {
    const keyPrefix = getPartKey(text);
    return keyPrefix === '' || (/\d/.test(keyPrefix) && isKnownKeyPrefix(db, keyPrefix));
}

export async function listReferenceParts(
    context: Context,
    { q, ...page }: ReferenceQuery,
    tier: Tier
): Promise<Page<ReferencePart>> {
    const { items, nextCursor } = (await isPartNumberPrefix(context, q))
        ? await findPartKeyPage(context.db, getPartKey(q), page)
        : await searchPartKeys(context, q, page);
    const listingsByPartKey = await findListingsByPartKey(
        context.db,
        items.map(({ partKey }) => partKey),
        tier
    );
    return {
        items: [...listingsByPartKey.values()].flatMap((listings) =>
            listings[0] ? [{ ...listings[0], sellerCount: listings.length }] : []
        ),
        nextCursor
    };
}

export async function listReferenceSubstitutes(
    context: Context,
    { q, ...page }: ReferenceQuery,
    tier: Tier
): Promise<Page<ReferenceSubstitute>> {
    const { items, nextCursor } = (await isPartNumberPrefix(context, q))
        ? await findSubstitutionPage(context.db, getPartKey(q), page)
        : await searchSubstitutions(context, q, page);
    const offersByPartKey = await getPartOffers(
        context,
        items.map(({ substituteKey }) => substituteKey),
        tier
    );
    return {
        items: items.map(({ partNo, substituteNo, substituteKey }) => {
            const { listings = [], substitutes = [] } = offersByPartKey.get(substituteKey) ?? {};
            const candidates = [...listings, ...substitutes.flatMap((substitute) => substitute.listings)];
            return { partNo, substituteNo, offer: candidates.find(({ stock }) => stock > 0) ?? candidates[0] ?? null };
        }),
        nextCursor
    };
}

/** Searches the diagrams' own words first, and then their parts' listings, which also answer to street names. */
export async function getModelGroups(context: Context, code: string, searchText = ''): Promise<ModelGroups> {
    const model = requireFound(await findModelCode(context.db, code), `Model code ${code}`);
    const groups = await findModelGroups(context.db, code, searchText);
    if (groups.length > 0 || searchText === '') return { model, groups };

    const { items, ignoredWords } = await searchProducts(
        context,
        { q: searchText, modelCode: code, sort: 'relevance', limit: MAX_PAGE_SIZE },
        'RETAIL'
    );
    const partKeys = ignoredWords.length > 0 ? [] : items.map(({ partNo }) => getPartKey(partNo));
    return { model, groups: await findModelGroups(context.db, code, searchText, partKeys) };
}
