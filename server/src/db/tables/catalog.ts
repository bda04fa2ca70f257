import type { StockMovementKind } from '@kho-zin/contract';
import type { Generated, GeneratedAlways } from 'kysely';
import type { NullableTimestamp, Timestamp } from './column-types';

export interface CatalogTables {
    brands: { nameKey: string; name: string };
    products: {
        id: Generated<number>;
        sku: string;
        storeId: string;
        partNo: string;
        partKey: string;
        name: string;
        brand: Generated<string>;
        unit: Generated<string>;
        description: Generated<string>;
        vatRate: number;
        barcode: string | null;
        barcodeKey: string | null;
        retailPrice: number;
        priceC04: number | null;
        priceC03: number | null;
        priceC02: number | null;
        priceC01: number | null;
        isRetailServiceable: Generated<boolean>;
        needsServiceReview: Generated<boolean>;
        imageIds: Generated<string[]>;
        /** Every line that the part fits, including the lines of `modelCodes`. */
        modelLineIds: Generated<number[]>;
        /** Empty when the listing names only model lines. */
        modelCodes: Generated<string[]>;
        archivedAt: NullableTimestamp;
        version: Generated<number>;
        updatedAt: Timestamp;
    };
    listingImageUploads: { fileId: string; uploaderId: string | null; createdAt: Timestamp };
    stock: {
        productId: number;
        onHand: number;
        reserved: Generated<number>;
        soldCount: Generated<number>;
        /** At most LOW_STOCK_THRESHOLD units are available. */
        isLow: GeneratedAlways<boolean>;
        /** Increases whenever `onHand` changes. */
        version: Generated<number>;
        updatedAt: Timestamp;
    };
    stockMovements: {
        id: Generated<number>;
        productId: number;
        kind: StockMovementKind;
        onHandDelta: number;
        reservedDelta: number;
        onHandAfter: number;
        orderId: string | null;
        actorId: string | null;
        createdAt: Timestamp;
    };
    partSubstitutes: { partKey: string; partNo: string; substituteKey: string; substituteNo: string };
    partPrefixes: { prefix: string; maker: string; name: string; foldedName: string };
    storeProductCounts: { storeId: string; productCount: number };
}
