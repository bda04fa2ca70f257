import { createHash } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import {
    applyPriceRule,
    findMisorderedTier,
    MAX_PRICE_CHANGE_LISTINGS,
    priceLadderSchema,
    type PriceChange,
    type PriceChangePreview,
    type PriceLadder
} from '@kho-zin/contract';
import { iterateBatches } from '../../batches';
import type { Context } from '../../context';
import { AppError } from '../../errors';
import type { Actor } from '../access';
import { recordAudit } from '../audit';
import { runIdempotently, type IdempotencyKey } from '../idempotency';
import { consumeRateLimit, type RateLimit } from '../rate-limits';
import { getSettings } from '../settings';
import { reviewPriceCut, type ListingRecord } from './listing-record';
import { saveListings } from './listing-writes.service';
import { findMatchingListingRecords } from './managed-listings.repository';
import { resolveListingFilter } from './managed-listings.service';

const SAMPLE_COUNT = 20;
const PRICE_CHANGE_LIMIT: RateLimit = { name: 'price-change', limit: 120, windowSeconds: 3600 };

interface RepricedListing {
    before: PriceLadder;
    after: PriceLadder;
    edited: ListingRecord;
    losesInstallation: boolean;
}

interface PriceChangePlan {
    changed: RepricedListing[];
    invalid: RepricedListing[];
    unchangedCount: number;
    fingerprint: string;
}

async function findListings(context: Context, actor: Actor, { filter, skus }: PriceChange): Promise<ListingRecord[]> {
    const criteria = { ...(await resolveListingFilter(context, actor, filter)), skus };
    const listings = await findMatchingListingRecords(context.db, criteria, MAX_PRICE_CHANGE_LISTINGS + 1);
    if (listings.length > MAX_PRICE_CHANGE_LISTINGS) {
        throw new AppError(
            'price_change_too_large',
            `filter matches more than ${MAX_PRICE_CHANGE_LISTINGS} listings.`,
            {
                maxCount: MAX_PRICE_CHANGE_LISTINGS
            }
        );
    }
    return listings;
}

async function planPriceChange(context: Context, actor: Actor, change: PriceChange): Promise<PriceChangePlan> {
    const listings = await findListings(context, actor, change);
    const settings = await getSettings(context);
    const changed: RepricedListing[] = [];
    const invalid: RepricedListing[] = [];
    const hash = createHash('sha256');

    for await (const batch of iterateBatches(listings)) {
        for (const listing of batch) {
            const before = { retailPrice: listing.retailPrice, tierPrices: listing.tierPrices };
            const after = applyPriceRule(before, change.rule, change.roundingStep);
            if (isDeepStrictEqual(before, after)) continue;

            const edited = reviewPriceCut(listing, { ...listing, ...after }, settings);
            const losesInstallation = listing.isRetailServiceable && !edited.isRetailServiceable;
            const isValid = priceLadderSchema.safeParse(after).success && !findMisorderedTier(after);
            (isValid ? changed : invalid).push({ before, after, edited, losesInstallation });
            hash.update(JSON.stringify([listing.id, before, after]));
        }
    }
    return {
        changed,
        invalid,
        unchangedCount: listings.length - changed.length - invalid.length,
        fingerprint: hash.digest('base64url')
    };
}

export async function previewPriceChange(
    context: Context,
    actor: Actor,
    change: PriceChange
): Promise<PriceChangePreview> {
    await consumeRateLimit(context, PRICE_CHANGE_LIMIT, actor.userId);
    const { changed, invalid, unchangedCount, fingerprint } = await planPriceChange(context, actor, change);
    const listSamples = (listings: RepricedListing[], isValid: boolean) =>
        listings
            .slice(0, SAMPLE_COUNT)
            .map(({ edited: { sku, name }, before, after }) => ({ sku, name, before, after, isValid }));
    return {
        changedCount: changed.length,
        invalidCount: invalid.length,
        unchangedCount,
        reviewCount: changed.filter((listing) => listing.losesInstallation).length,
        samples: [...listSamples(changed, true), ...listSamples(invalid, false)],
        fingerprint
    };
}

export async function applyPriceChange(
    context: Context,
    actor: Actor,
    { fingerprint, ...change }: PriceChange & { fingerprint: string },
    idempotencyKey: IdempotencyKey | null
): Promise<{ changedCount: number }> {
    await consumeRateLimit(context, PRICE_CHANGE_LIMIT, actor.userId);
    return runIdempotently(context, idempotencyKey, async (context) => {
        const plan = await planPriceChange(context, actor, change);
        if (plan.fingerprint !== fingerprint)
            throw new AppError(
                'stale_version',
                'The listings or their prices changed after the preview that gave fingerprint.'
            );

        for await (const batch of iterateBatches(plan.changed))
            await saveListings(
                context,
                batch.map((listing) => listing.edited)
            );
        const changedCount = plan.changed.length;
        await recordAudit(context, {
            actorId: actor.userId,
            action: 'listing.change_prices',
            entityId: change.filter.storeId ?? 'listings',
            entityLabel: 'Đổi giá hàng loạt',
            after: { ...change, changedCount }
        });
        return { changedCount };
    });
}
