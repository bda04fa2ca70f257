import {
    findMisorderedTier,
    getPartKey,
    type Listing,
    type ListingFields,
    type ListingUpdate,
    type NewListing
} from '@kho-zin/contract';
import { runInTransaction, type Context } from '../../context';
import { isConstraintViolation } from '../../db';
import { AppError, requireFound } from '../../errors';
import { assertAccessLevel, assertCanManageStore, type Actor } from '../access';
import { recordAudit } from '../audit';
import { runIdempotently, type IdempotencyKey } from '../idempotency';
import { indexProducts } from '../search';
import { getSettings } from '../settings';
import { lockStockRows, moveStock } from '../stock';
import { findModelLineId } from '../vehicles';
import { mergeFitment, type Fitment } from './fitment';
import { loadFitmentIndex } from './fitment.repository';
import { attachListingImages } from './listing-images.service';
import { createListingDraft, reviewPriceCut, type ListingDraft, type ListingRecord } from './listing-record';
import { findListingRecord, findListingStore, findStoreListingRecords } from './listing-records.repository';
import { insertListings, saveListings } from './listing-writes.service';
import { getListing } from './managed-listings.service';
import { replaceSubstitutes } from './part-references.service';

type ListingChanges = Partial<Omit<ListingFields, 'onHand'>> & { isArchived?: boolean };

function rejectUnknownFitment(name: string): never {
    throw new AppError('listing_fitment_unknown', `"${name}" is not a known model line or model code.`, { name });
}

async function resolveFitment(
    context: Context,
    current: Fitment,
    { modelLines, modelCodes }: ListingChanges
): Promise<Fitment> {
    const index = await loadFitmentIndex(context.db);
    const unknownCode = modelCodes?.find(
        (code) => !index.lineIdsByModelCode.has(code) && !current.modelCodes.includes(code)
    );
    if (unknownCode) rejectUnknownFitment(unknownCode);

    const modelLineIds: number[] = [];
    for (const name of modelLines ?? [])
        modelLineIds.push((await findModelLineId(context, name)) ?? rejectUnknownFitment(name));
    return mergeFitment(current, { modelLineIds: modelLines && modelLineIds, modelCodes }, index);
}

/** Checks `changes` and returns `listing` with them applied. Photos and substitutes are written here. */
async function applyChanges<Draft extends ListingDraft>(
    context: Context,
    actor: Actor,
    listing: Draft,
    changes: ListingChanges
): Promise<Draft> {
    const { modelLines, modelCodes, substitutes, ...values } = changes;
    const edited: Draft = { ...listing, ...values, ...(await resolveFitment(context, listing, changes)) };
    if (substitutes || edited.isRetailServiceable !== listing.isRetailServiceable) assertAccessLevel(actor, 'admin');

    const tier = findMisorderedTier(edited);
    if (tier)
        throw new AppError('tier_price_misordered', `tierPrices.${tier} exceeds the price of the tier below it.`, {
            tier
        });

    await attachListingImages(
        context,
        actor,
        edited.imageIds.filter((id) => !listing.imageIds.includes(id))
    );
    if (substitutes) await replaceSubstitutes(context, listing.partNo, substitutes);

    const isAdminDecision = actor.isAdmin && changes.isRetailServiceable !== undefined;
    return isAdminDecision
        ? { ...edited, needsServiceReview: false }
        : reviewPriceCut(listing, edited, await getSettings(context));
}

async function setOnHand(
    context: Context,
    actor: Actor,
    { id, sku }: ListingRecord,
    onHand: number,
    stockVersion?: number
): Promise<void> {
    const [lockedRow] = await lockStockRows(context.db, { productIds: [id] });
    const { version, reserved, onHand: previousOnHand } = requireFound(lockedRow, `Stock of ${sku}`);
    if (version !== stockVersion)
        throw new AppError(
            'stale_version',
            `stockVersion is ${stockVersion}, but the stock of ${sku} is at ${version}.`
        );
    if (onHand < reserved)
        throw new AppError('stock_below_reserved', `onHand ${onHand} is below the ${reserved} reserved.`, { reserved });
    if (onHand === previousOnHand) return;

    const changes = [{ productId: id, onHandDelta: onHand - previousOnHand, reservedDelta: 0 }];
    await moveStock(context, { kind: 'edit', changes, actorId: actor.userId });
}

async function auditListing(context: Context, actor: Actor, listing: Listing, before?: Listing): Promise<void> {
    const { version, stockVersion, reserved, soldCount, imageUrl, ...after } = listing;
    await recordAudit(context, {
        actorId: actor.userId,
        action: before ? 'listing.update' : 'listing.create',
        entityId: listing.sku,
        entityLabel: listing.sku,
        before,
        after
    });
}

async function insertListing(
    context: Context,
    actor: Actor,
    storeId: string,
    { storeId: _storeId, ...fields }: NewListing
): Promise<string> {
    const store = requireFound(await findListingStore(context.db, storeId), `Store ${storeId}`);
    const emptyDraft = createListingDraft(fields, await getSettings(context));
    const draft = await applyChanges(context, actor, { ...emptyDraft, onHand: fields.onHand ?? 0 }, fields);
    const [createdListing] = await insertListings(context, store, [draft], { kind: 'edit', actorId: actor.userId });
    const { sku } = requireFound(createdListing, `Listing ${fields.partNo}`);
    await auditListing(context, actor, await getListing(context, actor, sku));
    return sku;
}

export async function createListing(
    context: Context,
    actor: Actor,
    input: NewListing,
    idempotencyKey: IdempotencyKey | null
): Promise<Listing> {
    const storeId = input.storeId ?? actor.store?.id;
    if (!storeId) {
        assertAccessLevel(actor, 'admin');
        throw new AppError('validation_failed', 'body.storeId is required for an admin.');
    }
    assertCanManageStore(actor, storeId);
    try {
        const sku = await runIdempotently(context, idempotencyKey, (context) =>
            insertListing(context, actor, storeId, input)
        );
        return await getListing(context, actor, sku);
    } catch (error) {
        if (!isConstraintViolation(error, 'products_part_store_key')) throw error;
        const [existing] = await findStoreListingRecords(context.db, storeId, [getPartKey(input.partNo)]);
        throw new AppError('listing_exists', `The store already lists part ${input.partNo}.`, { sku: existing?.sku });
    }
}

export function updateListing(
    context: Context,
    actor: Actor,
    sku: string,
    { version, onHand, stockVersion, ...changes }: ListingUpdate
): Promise<Listing> {
    return runInTransaction(context, async (context) => {
        const before = await getListing(context, actor, sku);
        const record = requireFound(await findListingRecord(context.db, sku), `Listing ${sku}`);
        if (record.version !== version)
            throw new AppError('stale_version', `version is ${version}, but listing ${sku} is at ${record.version}.`);

        if (onHand !== undefined) await setOnHand(context, actor, record, onHand, stockVersion);
        if (Object.keys(changes).length > 0) {
            await saveListings(context, [await applyChanges(context, actor, record, changes)]);
            await indexProducts(context, [record.id]);
        }
        const listing = await getListing(context, actor, sku);
        await auditListing(context, actor, listing, before);
        return listing;
    });
}
