import {
    buildRouteUrl,
    invoiceRoutes,
    type Invoice,
    type InvoiceDocumentKind,
    type PagedDocument,
    type SignedInvoiceInput
} from '@kho-zin/contract';
import { runInTransaction, type Context } from '../../context';
import { AppError, requireFound } from '../../errors';
import { assertCanManageStore, assertCanReadOrder, type Actor } from '../access';
import { recordAudit } from '../audit';
import { deleteDocument, describeDocument, prepareDocument, readDocumentFile, storeDocument } from '../documents';
import type { FileContent } from '../files';
import { sendNotification } from '../notifications';
import { consumeRateLimit, type RateLimit } from '../rate-limits';
import { createInvoicePdf } from './invoice-pdf';
import { buildInvoiceView } from './invoice-views.service';
import { getInvoiceContent, getInvoiceRecord, updateInvoice, type InvoiceRecord } from './invoices.repository';

const RENDERING_LIMIT: RateLimit = { name: 'invoice-rendering', limit: 120, windowSeconds: 600 };
/** Enough for the most lines that an order can have, each with the longest name. */
const MAX_DRAFT_PAGES = 150;

interface DocumentReference {
    id: string;
    kind: InvoiceDocumentKind;
}

function assertNotCancelled({ id, status }: InvoiceRecord): void {
    if (status === 'cancelled') throw new AppError('invoice_cancelled', `Invoice ${id} is cancelled.`);
}

function buildBaseName({ orderCode, batchNumber }: InvoiceRecord): string {
    return `hoa-don-${orderCode}-dot-${batchNumber}`;
}

/** Renders the draft on first use, which keeps that work out of the delivering transaction. Returns its document id. */
async function storeDraft(context: Context, actor: Actor, invoice: InvoiceRecord): Promise<string> {
    await consumeRateLimit(context, RENDERING_LIMIT, actor.userId);
    const pdf = await createInvoicePdf({ ...invoice, ...(await getInvoiceContent(context.db, invoice.id)) });
    const document = await prepareDocument(pdf, MAX_DRAFT_PAGES);

    return runInTransaction(context, async (context) => {
        const current = await getInvoiceRecord(context.db, invoice.id);
        if (current.draftDocumentId) return current.draftDocumentId;
        const draftDocumentId = await storeDocument(context, document, `${buildBaseName(invoice)}-ban-nhap`);
        await updateInvoice(context.db, invoice.id, { draftDocumentId });
        return draftDocumentId;
    });
}

async function getDocumentId(context: Context, actor: Actor, { id, kind }: DocumentReference): Promise<string> {
    const invoice = await getInvoiceRecord(context.db, id);
    assertCanReadOrder(actor, invoice);
    if (kind === 'signed') return requireFound(invoice.signedDocumentId, `The signed file of invoice ${id}`);
    assertNotCancelled(invoice);
    return invoice.draftDocumentId ?? storeDraft(context, actor, invoice);
}

export async function describeInvoiceDocument(
    context: Context,
    actor: Actor,
    reference: DocumentReference
): Promise<PagedDocument> {
    return describeDocument(context, await getDocumentId(context, actor, reference), (fileId) =>
        buildRouteUrl(invoiceRoutes.getInvoiceFile, { ...reference, fileId })
    );
}

export async function readInvoiceFile(
    context: Context,
    actor: Actor,
    { fileId, ...reference }: DocumentReference & { fileId: string }
): Promise<FileContent> {
    return readDocumentFile(context, await getDocumentId(context, actor, reference), fileId);
}

async function getSignableInvoice({ db }: Context, actor: Actor, invoiceId: string): Promise<InvoiceRecord> {
    const invoice = await getInvoiceRecord(db, invoiceId);
    assertCanManageStore(actor, invoice.storeId);
    assertNotCancelled(invoice);
    return invoice;
}

async function announceSignedInvoice(context: Context, invoice: InvoiceRecord): Promise<void> {
    const { orderId, orderCode, orderStatus, buyerId, storeId, batchNumber, signedNumber } = invoice;
    context.events.publish({ type: 'order.changed', orderId, buyerId, storeId, status: orderStatus });
    if (!buyerId) return;
    await sendNotification(context, {
        recipients: { userIds: [buyerId] },
        kind: 'order',
        title: { vi: `Đơn ${orderCode} đã có hóa đơn VAT`, en: `Order ${orderCode} has a VAT invoice` },
        body: {
            vi: `Cửa hàng đã xuất hóa đơn số ${signedNumber} cho đợt ${batchNumber}.`,
            en: `The store has issued invoice ${signedNumber} for batch ${batchNumber}.`
        },
        target: { type: 'order', orderId }
    });
}

export async function recordSignedInvoice(
    context: Context,
    actor: Actor,
    invoiceId: string,
    { series, number, bytes }: SignedInvoiceInput & { bytes: Buffer }
): Promise<Invoice> {
    // Authorized before the rendering, which is expensive, and again under the lock.
    await getSignableInvoice(context, actor, invoiceId);
    await consumeRateLimit(context, RENDERING_LIMIT, actor.userId);
    const document = await prepareDocument(bytes);

    return runInTransaction(context, async (context) => {
        const before = await getSignableInvoice(context, actor, invoiceId);
        const signedDocumentId = await storeDocument(context, document, buildBaseName(before));
        const numbering = { signedSeries: series || null, signedNumber: number };
        const changes = { ...numbering, signedDocumentId, status: 'signed' } as const;
        await updateInvoice(context.db, invoiceId, changes);
        if (before.signedDocumentId) await deleteDocument(context, before.signedDocumentId);

        await recordAudit(context, {
            actorId: actor.userId,
            action: 'invoice.record_signed',
            entityId: invoiceId,
            entityLabel: `${before.orderCode} · Đợt ${before.batchNumber}`,
            before,
            after: numbering
        });
        const invoice = { ...before, ...changes };
        await announceSignedInvoice(context, invoice);
        return buildInvoiceView(invoice);
    });
}
