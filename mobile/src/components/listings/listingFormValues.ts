import {
    buildTierPrices,
    DEFAULT_LISTING_UNIT,
    newListingSchema,
    type Listing,
    type TierPrices
} from '@kho-zin/contract';
import { z } from 'zod';

export interface StockAndPriceValues {
    onHand: number | null;
    retailPrice: number | null;
    tierPrices: TierPrices;
}

type DetailField =
    'partNo' | 'name' | 'brand' | 'unit' | 'barcode' | 'description' | 'imageIds' | 'modelLines' | 'modelCodes';

export interface ListingFormValues extends StockAndPriceValues, Pick<Listing, DetailField> {
    vatRate: number | null;
}

/** An empty VAT rate is left to the server: the platform's default, or the listing's current rate. */
export const listingFormSchema = z.preprocess(
    ({ vatRate, ...values }: Partial<ListingFormValues>) => ({ ...values, vatRate: vatRate ?? undefined }),
    newListingSchema
);

export const EMPTY_LISTING_VALUES: ListingFormValues = {
    partNo: '',
    name: '',
    brand: '',
    unit: DEFAULT_LISTING_UNIT,
    barcode: '',
    description: '',
    imageIds: [],
    modelLines: [],
    modelCodes: [],
    vatRate: null,
    onHand: null,
    retailPrice: null,
    tierPrices: buildTierPrices(() => null)
};
