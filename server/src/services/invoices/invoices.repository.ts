import {
    formatLocation,
    MAX_ORDER_QUEUE_COUNT,
    type DealerInvoiceQuery,
    type OrderAmounts,
    type OrderStatus,
    type Page,
    type PageQuery,
    type PayMethod
} from '@kho-zin/contract';
import { sql, type Insertable, type Selectable, type Updateable } from 'kysely';
import { fetchPage, type Database, type Tables } from '../../db';
import type { InvoiceSeller } from '../../db/tables/invoices';
import { requireFound } from '../../errors';
import type { OwnedRecord } from '../access';

type InvoiceRow = Selectable<Tables['invoices']>;
export type InvoiceContent = Pick<InvoiceRow, 'seller' | 'lines'>;

export interface InvoiceRecord extends Omit<InvoiceRow, keyof InvoiceContent> {
    orderCode: string;
    orderStatus: OrderStatus;
    payMethod: PayMethod;
    buyerId: string | null;
}

function selectInvoices(db: Database) {
    return db
        .selectFrom('invoices')
        .innerJoin('orders', 'orders.id', 'invoices.orderId')
        .select(['invoices.id', 'orderId', 'batchNumber', 'invoices.storeId', 'invoices.status', 'invoices.createdAt'])
        .select(['invoices.subtotal', 'invoices.shippingFee', 'invoices.pointsUsed', 'invoices.total', 'vatAmount'])
        .select(['buyer', 'draftDocumentId', 'signedDocumentId', 'signedSeries', 'signedNumber'])
        .select(['orders.code as orderCode', 'orders.status as orderStatus', 'payMethod', 'buyerId']);
}

/** Inside a transaction, also locks the invoice. */
export async function getInvoiceRecord(db: Database, invoiceId: string): Promise<InvoiceRecord> {
    const query = selectInvoices(db).where('invoices.id', '=', invoiceId);
    const invoice = await (db.isTransaction ? query.forNoKeyUpdate('invoices') : query).executeTakeFirst();
    return requireFound(invoice, `Invoice ${invoiceId}`);
}

export function getInvoiceContent(db: Database, invoiceId: string): Promise<InvoiceContent> {
    return db.selectFrom('invoices').select(['seller', 'lines']).where('id', '=', invoiceId).executeTakeFirstOrThrow();
}

export async function getOrderOwners(db: Database, orderId: string): Promise<OwnedRecord> {
    const query = db.selectFrom('orders').select(['buyerId', 'storeId']).where('id', '=', orderId);
    return requireFound(await query.executeTakeFirst(), `Order ${orderId}`);
}

export function findOrderInvoicePage(db: Database, orderId: string, page: PageQuery): Promise<Page<InvoiceRecord>> {
    return fetchPage(selectInvoices(db).where('orderId', '=', orderId), page, {
        keys: ['invoices.createdAt', 'invoices.id'],
        direction: 'asc'
    });
}

export function findStoreInvoicePage(
    db: Database,
    storeId: string,
    { status, ...page }: DealerInvoiceQuery
): Promise<Page<InvoiceRecord>> {
    const query = selectInvoices(db).where('invoices.storeId', '=', storeId).where('invoices.status', '=', status);
    return fetchPage(query, page, {
        keys: ['invoices.createdAt', 'invoices.id'],
        direction: status === 'draft' ? 'asc' : 'desc'
    });
}

export async function countDraftInvoices(db: Database, storeId: string): Promise<number> {
    const drafts = db
        .selectFrom('invoices')
        .select('id')
        .where('storeId', '=', storeId)
        .where('status', '=', 'draft')
        .limit(MAX_ORDER_QUEUE_COUNT);
    const { count } = await db
        .selectFrom(drafts.as('drafts'))
        .select((eb) => eb.fn.countAll<number>().as('count'))
        .executeTakeFirstOrThrow();
    return count;
}

export function sumInvoicedAmounts(
    db: Database,
    orderId: string
): Promise<Pick<OrderAmounts, 'shippingFee' | 'pointsUsed'>> {
    return db
        .selectFrom('invoices')
        .select([
            sql<number>`coalesce(sum(shipping_fee), 0)`.as('shippingFee'),
            sql<number>`coalesce(sum(points_used), 0)`.as('pointsUsed')
        ])
        .where('orderId', '=', orderId)
        .executeTakeFirstOrThrow();
}

export async function getSeller(db: Database, storeId: string): Promise<Omit<InvoiceSeller, 'bankAccount'>> {
    const { name, taxCode, phone, ...location } = await db
        .selectFrom('stores')
        .select(['name', 'taxCode', 'phone', 'province', 'ward', 'street'])
        .where('id', '=', storeId)
        .executeTakeFirstOrThrow();
    return { company: name, taxCode, phone, address: formatLocation(location) };
}

export async function insertInvoice(db: Database, invoice: Insertable<Tables['invoices']>): Promise<void> {
    await db.insertInto('invoices').values(invoice).execute();
}

export async function updateInvoice(db: Database, id: string, changes: Updateable<Tables['invoices']>): Promise<void> {
    await db.updateTable('invoices').set(changes).where('id', '=', id).execute();
}

/** A signed invoice keeps its number and file, which the store needs in order to reverse it with the tax office. */
export async function cancelOrderInvoices(db: Database, orderId: string): Promise<void> {
    await db.updateTable('invoices').set({ status: 'cancelled' }).where('orderId', '=', orderId).execute();
}
