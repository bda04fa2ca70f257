import type {
    BankAccount,
    BatchStatus,
    OrderAddress,
    OrderEventParty,
    OrderEventType,
    OrderStatus,
    PayMethod,
    ProofKind,
    ProofStatus,
    ReviewStatus,
    StoreNextAction,
    Tier,
    VatDetails
} from '@kho-zin/contract';
import type { Generated, GeneratedAlways } from 'kysely';
import type { Json, NullableJson, NullableTimestamp, Timestamp } from './column-types';

export interface OrdersTables {
    orders: {
        id: string;
        code: string;
        buyerId: string | null;
        storeId: string;
        status: OrderStatus;
        payMethod: PayMethod;
        tier: Tier;
        /** The value of the units that are not closed. */
        subtotal: number;
        shippingFee: number;
        pointsUsed: number;
        total: GeneratedAlways<number>;
        cashAccepted: Generated<number>;
        cashRefunded: Generated<number>;
        due: GeneratedAlways<number>;
        address: NullableJson<OrderAddress>;
        vat: NullableJson<VatDetails>;
        note: string | null;
        bankAccount: NullableJson<BankAccount>;
        /** The end of a VietQR order's payment window. */
        expiresAt: NullableTimestamp;
        isReminderSent: Generated<boolean>;
        /** Derived after every change, like `waitingSince` and `codToCollect`, so that the work queues have indexes. */
        nextAction: StoreNextAction | null;
        waitingSince: Timestamp;
        codToCollect: Generated<number>;
        /** The folded code, names and phone number, each token preceded by a space. */
        searchText: string;
        createdAt: Timestamp;
        deliveredAt: NullableTimestamp;
    };
    orderLines: {
        orderId: string;
        productId: number;
        lineNumber: number;
        sku: string;
        partNo: string;
        name: string;
        unit: string;
        unitPrice: number;
        vatRate: number;
        isVoucherEligible: boolean;
        qty: number;
        batchedQty: Generated<number>;
        shippedQty: Generated<number>;
        deliveredQty: Generated<number>;
        closedQty: Generated<number>;
    };
    orderEvents: {
        orderId: string;
        sequenceNumber: GeneratedAlways<number>;
        id: Generated<string>;
        type: OrderEventType;
        status: OrderStatus;
        party: OrderEventParty;
        actorId: string | null;
        amount: number | null;
        batchNumber: number | null;
        note: string | null;
        createdAt: Timestamp;
    };
    paymentProofs: {
        id: Generated<string>;
        orderId: string;
        sequenceNumber: GeneratedAlways<number>;
        kind: ProofKind;
        status: ProofStatus;
        amount: number;
        claimedAmount: number | null;
        imageId: string | null;
        rejectionReason: string | null;
        createdAt: Timestamp;
    };
    documents: {
        id: string;
        name: string;
        pages: Json<{ fileId: string; width: number; height: number }[]>;
    };
    batches: {
        id: string;
        orderId: string;
        number: number;
        status: BatchStatus;
        carrier: string | null;
        trackingNo: string | null;
        codAmount: Generated<number>;
        isCodCollected: Generated<boolean>;
        handoverId: string | null;
        createdAt: Timestamp;
        shippedAt: NullableTimestamp;
        deliveredAt: NullableTimestamp;
    };
    batchItems: { batchId: string; orderId: string; productId: number; qty: number };
    /** Maintained by a trigger on `orders`. */
    dailySales: {
        date: string;
        storeId: string;
        hasPoints: boolean;
        amount: number;
        orderCount: number;
        points: number;
    };
    reviews: {
        id: string;
        orderId: string;
        storeId: string;
        rating: number;
        comment: string;
        status: ReviewStatus;
        reportReason: string | null;
        createdAt: Timestamp;
    };
}
