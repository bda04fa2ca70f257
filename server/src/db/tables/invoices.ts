import type { BankAccount, InvoiceStatus, VatDetails } from '@kho-zin/contract';
import type { GeneratedAlways } from 'kysely';
import type { Json, Timestamp } from './column-types';

export interface InvoiceSeller extends VatDetails {
    phone: string;
    bankAccount: BankAccount | null;
}

export interface InvoiceLine {
    /** Null for the shipping fee. */
    partNo: string | null;
    name: string;
    unit: string;
    qty: number;
    /** Includes VAT. */
    unitPrice: number;
    vatRate: number;
    /** The VAT included in `qty` × `unitPrice`. */
    vatAmount: number;
}

export interface InvoicesTables {
    invoices: {
        id: string;
        orderId: string;
        batchNumber: number;
        storeId: string;
        status: InvoiceStatus;
        seller: Json<InvoiceSeller>;
        buyer: Json<VatDetails>;
        lines: Json<InvoiceLine[]>;
        subtotal: number;
        shippingFee: number;
        pointsUsed: number;
        total: GeneratedAlways<number>;
        vatAmount: number;
        /** Null until someone first opens the draft. */
        draftDocumentId: string | null;
        signedDocumentId: string | null;
        signedSeries: string | null;
        signedNumber: string | null;
        createdAt: Timestamp;
    };
}
