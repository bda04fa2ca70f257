import { z } from 'zod';
import {
    createIssueOptions,
    createTextSchema,
    idSchema,
    pageQuerySchema,
    searchTextSchema,
    sortDirectionSchema,
    timestampSchema,
    type LocalizedText
} from '../core';
import {
    findMisorderedTier,
    getPartKey,
    MAX_STOCK_QUANTITY,
    MAX_UNIT_PRICE,
    skuSchema,
    stockMovementKindSchema,
    type PriceLadder,
    type StockMovementKind
} from '../products';
import { vatRateSchema } from '../settings';

export const MAX_LISTING_IMAGES = 6;
export const DEFAULT_LISTING_UNIT = 'Cái';
/** Leaves room in a SKU for the store's short code. */
const MAX_LISTING_PART_NO_LENGTH = 48;
const PART_NO_PATTERN = /^[\p{L}\d][\p{L}\d ._/+()#*,-]*$/u;
const MAX_FITMENT_COUNT = 100;
const MAX_SUBSTITUTE_COUNT = 20;

function createLineSchema(maxLength: number, minLength = 1): z.ZodString {
    return createTextSchema(maxLength, minLength).overwrite((text) => text.replace(/\s+/g, ' '));
}

export const listingPartNoSchema = createLineSchema(MAX_LISTING_PART_NO_LENGTH)
    .toUpperCase()
    .overwrite((text) => text.replace(/[\u2010-\u2015\u2212]/g, '-'))
    .refine(
        (text) => PART_NO_PATTERN.test(text) && getPartKey(text) !== '',
        createIssueOptions({
            vi: 'Mã chỉ gồm chữ, số và các dấu - . / _ + ( )',
            en: 'Use only letters, digits and - . / _ + ( )'
        })
    );

const priceSchema = z.int().min(1).max(MAX_UNIT_PRICE);

const tierPricesSchema = z.object({
    C04: priceSchema.nullable(),
    C03: priceSchema.nullable(),
    C02: priceSchema.nullable(),
    C01: priceSchema.nullable()
});

export const priceLadderSchema = z.object({ retailPrice: priceSchema, tierPrices: tierPricesSchema });

/** The rules of each editable value, shared by the forms, the API and imports. */
export const listingFieldsSchema = priceLadderSchema.extend({
    name: createLineSchema(200),
    brand: createLineSchema(60, 0),
    unit: createLineSchema(20),
    description: createTextSchema(2000, 0),
    vatRate: vatRateSchema,
    /** Empty when the listing has none. */
    barcode: z
        .string()
        .trim()
        .max(64)
        .regex(/^[ -~]*$/),
    modelLines: z.array(createLineSchema(60)).max(MAX_FITMENT_COUNT),
    modelCodes: z.array(createLineSchema(20).toUpperCase()).max(MAX_FITMENT_COUNT),
    imageIds: z.array(idSchema).max(MAX_LISTING_IMAGES),
    onHand: z.int().min(0).max(MAX_STOCK_QUANTITY),
    /** Only an admin may change it. */
    isRetailServiceable: z.boolean(),
    /** The part numbers that replace this part, for every seller. Only an admin may change them. */
    substitutes: z.array(listingPartNoSchema).max(MAX_SUBSTITUTE_COUNT)
});
export type ListingFields = z.output<typeof listingFieldsSchema>;

function checkTierOrder({ retailPrice, tierPrices }: Partial<PriceLadder>, context: z.RefinementCtx): void {
    const tier = retailPrice && tierPrices && findMisorderedTier({ retailPrice, tierPrices });
    if (!tier) return;
    context.addIssue({
        code: 'custom',
        path: ['tierPrices', tier],
        ...createIssueOptions({ vi: 'Không được cao hơn giá hạng dưới', en: 'Must not exceed the lower tier’s price' })
    });
}

export const newListingSchema = listingFieldsSchema
    .partial()
    .required({ name: true, retailPrice: true })
    .extend({
        partNo: listingPartNoSchema,
        /** Defaults to the caller's store. */
        storeId: idSchema.optional()
    })
    .superRefine(checkTierOrder);
export type NewListing = z.output<typeof newListingSchema>;

/** An omitted field keeps its value. */
export const listingUpdateSchema = listingFieldsSchema
    .partial()
    .extend({
        version: z.int(),
        /** Required with `onHand`. */
        stockVersion: z.int().optional(),
        isArchived: z.boolean().optional()
    })
    .superRefine(checkTierOrder)
    .refine(({ onHand, stockVersion }) => onHand === undefined || stockVersion !== undefined, {
        path: ['stockVersion'],
        message: 'stockVersion is required with onHand'
    });
export type ListingUpdate = z.output<typeof listingUpdateSchema>;

/** A listing as its store's staff and admins see it in a list. */
export const listingSummarySchema = priceLadderSchema.extend({
    sku: z.string(),
    partNo: z.string(),
    name: z.string(),
    brand: z.string(),
    unit: z.string(),
    imageUrl: z.string().nullable(),
    storeId: idSchema,
    storeName: z.string(),
    onHand: z.int(),
    reserved: z.int(),
    soldCount: z.int(),
    isRetailServiceable: z.boolean(),
    /** A price cut cleared `isRetailServiceable`, and no admin has decided on it since. */
    needsServiceReview: z.boolean(),
    isArchived: z.boolean(),
    version: z.int(),
    stockVersion: z.int()
});
export type ListingSummary = z.output<typeof listingSummarySchema>;

export const listingSchema = listingSummarySchema.extend({
    description: z.string(),
    vatRate: z.int(),
    barcode: z.string(),
    imageIds: z.array(idSchema),
    modelLines: z.array(z.string()),
    modelCodes: z.array(z.string()),
    substitutes: z.array(z.string())
});
export type Listing = z.output<typeof listingSchema>;

export const listingOptionsSchema = z.object({
    brands: z.array(z.string()),
    modelLines: z.array(z.string()),
    modelCodes: z.array(z.object({ code: z.string(), name: z.string() }))
});
export type ListingOptions = z.output<typeof listingOptionsSchema>;

/** `low_stock` includes `out_of_stock`. */
const LISTING_STATUSES = ['active', 'low_stock', 'out_of_stock', 'archived', 'needs_review'] as const;
export type ListingStatus = (typeof LISTING_STATUSES)[number];

export const LISTING_STATUS_LABELS: Record<ListingStatus, LocalizedText> = {
    active: { vi: 'Đang bán', en: 'On sale' },
    low_stock: { vi: 'Sắp hết', en: 'Low stock' },
    out_of_stock: { vi: 'Hết hàng', en: 'Out of stock' },
    archived: { vi: 'Ngừng bán', en: 'Archived' },
    needs_review: { vi: 'Chờ xét lắp đặt', en: 'Installation review' }
};

export const listingFilterSchema = z.object({
    /** Defaults to every store for an admin, and to the caller's store for staff. */
    storeId: idSchema.optional(),
    q: searchTextSchema.optional(),
    status: z.enum(LISTING_STATUSES).default('active'),
    brand: searchTextSchema.optional(),
    modelLine: searchTextSchema.optional()
});
export type ListingFilter = z.output<typeof listingFilterSchema>;

export const listingListQuerySchema = listingFilterSchema.extend({
    ...pageQuerySchema.shape,
    sort: z.enum(['created', 'partNo', 'retailPrice', 'onHand', 'soldCount']).default('created'),
    direction: sortDirectionSchema.default('desc')
});
export type ListingListQuery = z.output<typeof listingListQuerySchema>;

export const STOCK_MOVEMENT_LABELS: Record<StockMovementKind, LocalizedText> = {
    reserve: { vi: 'Giữ cho đơn', en: 'Reserved' },
    release: { vi: 'Bỏ giữ', en: 'Released' },
    ship: { vi: 'Xuất giao', en: 'Shipped' },
    return: { vi: 'Hàng hoàn', en: 'Returned' },
    edit: { vi: 'Sửa tồn kho', en: 'Stock edit' },
    import: { vi: 'Nhập từ tệp', en: 'Import' }
};

export const stockMovementQuerySchema = pageQuerySchema.extend({
    /** Only an admin may omit it. */
    sku: skuSchema.optional(),
    kind: stockMovementKindSchema.optional()
});
export type StockMovementQuery = z.output<typeof stockMovementQuerySchema>;

export const stockMovementEntrySchema = z.object({
    id: z.int(),
    sku: z.string(),
    name: z.string(),
    kind: stockMovementKindSchema,
    onHandDelta: z.int(),
    reservedDelta: z.int(),
    onHandAfter: z.int(),
    orderId: idSchema.nullable(),
    orderCode: z.string().nullable(),
    /** Set for edits and imports only. */
    actorName: z.string().nullable(),
    createdAt: timestampSchema
});
export type StockMovementEntry = z.output<typeof stockMovementEntrySchema>;

/** Below this retail price, the installation reward is large enough to be a reason for buying the part. */
export function getMinServiceablePrice(installRewardPoints: number): number {
    return 2 * installRewardPoints;
}
