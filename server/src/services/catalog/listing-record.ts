import {
    buildTierPrices,
    DEFAULT_LISTING_UNIT,
    getMinServiceablePrice,
    type PlatformSettings,
    type PriceLadder
} from '@kho-zin/contract';

/** The editable state of a listing, without its stock. */
export interface ListingValues extends PriceLadder {
    name: string;
    brand: string;
    unit: string;
    description: string;
    vatRate: number;
    barcode: string;
    imageIds: string[];
    modelLineIds: number[];
    modelCodes: string[];
    isRetailServiceable: boolean;
    needsServiceReview: boolean;
    isArchived: boolean;
}

export interface ListingDraft extends ListingValues {
    partNo: string;
    onHand: number;
    /** Units sold before the listing was created, which count in its search rank. */
    soldCount?: number;
}

export interface ListingRecord extends ListingDraft {
    id: number;
    sku: string;
    partKey: string;
    storeId: string;
    version: number;
    reserved: number;
    stockVersion: number;
}

export function createListingDraft(
    { partNo, name, retailPrice }: Pick<ListingDraft, 'partNo' | 'name' | 'retailPrice'>,
    settings: PlatformSettings
): ListingDraft {
    return {
        partNo,
        name,
        retailPrice,
        tierPrices: buildTierPrices(() => null),
        brand: '',
        unit: DEFAULT_LISTING_UNIT,
        description: '',
        vatRate: settings.defaultVatRate,
        barcode: '',
        imageIds: [],
        modelLineIds: [],
        modelCodes: [],
        isRetailServiceable: false,
        needsServiceReview: false,
        isArchived: false,
        onHand: 0
    };
}

/** Clears free installation for an admin's review when `edited` cuts the price to below the minimum for it. */
export function reviewPriceCut<Values extends ListingValues>(
    previous: ListingValues,
    edited: Values,
    { installRewardPoints }: PlatformSettings
): Values {
    const priceLimit = Math.min(previous.retailPrice, getMinServiceablePrice(installRewardPoints));
    return edited.isRetailServiceable && edited.retailPrice < priceLimit
        ? { ...edited, isRetailServiceable: false, needsServiceReview: true }
        : edited;
}
