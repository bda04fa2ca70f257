import { invoiceRoutes, notificationRoutes, orderRoutes, sumAmounts } from '@kho-zin/contract';
import fc from 'fast-check';
import { findBookBreaches } from '../../src/services/books';
import { addVatAmounts } from '../../src/services/invoices/invoice-amounts';
import {
    createAdmin,
    createPhotoFile,
    createProduct,
    createStore,
    createUser,
    setUpTestServer,
    type ApiClient
} from '../support';
import { TEST_VAT } from '../support/business';
import { createOrderFixture, deliverOrder, fetchOrder, placeOrder, shipOrder } from '../support/orders';

const server = setUpTestServer();

async function listInvoices(viewer: ApiClient, { id }: { id: string }) {
    return (await viewer.call(invoiceRoutes.listOrderInvoices, { params: { id } })).items;
}

async function createInvoiceFixture() {
    const fixture = await createOrderFixture(server, { vat: TEST_VAT, pointsUsed: 20_000 });
    await deliverOrder(fixture.staff, fixture.order);
    return { ...fixture, invoice: (await listInvoices(fixture.buyer, fixture.order))[0]! };
}

async function buildSigningRequest({ id }: { id: string }, number = '00000123') {
    return { params: { id }, body: { series: '1c27taa', number }, file: await createPhotoFile() };
}

async function downloadDocumentText(viewer: ApiClient, documentUrl: string) {
    const { body } = await viewer.download((await viewer.download(documentUrl)).body.fileUrl);
    const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
    const page = await (await getDocument({ data: new Uint8Array(body), verbosity: 0 }).promise).getPage(1);
    const { items } = await page.getTextContent();
    return items
        .map((item) => ('str' in item ? item.str : ''))
        .join(' ')
        .replace(/\s+/g, ' ');
}

describe('issuing', () => {
    test('a delivered batch gets a draft, whose VAT is not lowered by points', async () => {
        const { invoice } = await createInvoiceFixture();
        expect(invoice).toMatchObject({
            status: 'draft',
            batchNumber: 1,
            buyer: TEST_VAT,
            subtotal: 200_000,
            shippingFee: 30_000,
            pointsUsed: 20_000,
            total: 210_000,
            vatAmount: 20_909
        });
    });

    test('an order without a VAT request gets none', async () => {
        const { staff, order } = await createOrderFixture(server);
        await deliverOrder(staff, order);
        expect(await listInvoices(staff, order)).toEqual([]);
    });

    test('a batch that buyer and staff mark delivered together gets one', async () => {
        const { buyer, staff, order } = await createOrderFixture(server, { vat: TEST_VAT });
        const { id } = await shipOrder(staff, order);
        await Promise.all([buyer, staff].map((user) => user.send(orderRoutes.deliverBatch, { params: { id } })));
        expect(await listInvoices(buyer, order)).toHaveLength(1);
    });

    test('VAT is rounded once per rate, not once per line', () => {
        const line = { partNo: 'A', name: 'Ốc', unit: 'Cái', qty: 1, unitPrice: 500, vatRate: 10 };
        const lines = addVatAmounts(Array.from({ length: 11 }, () => ({ ...line })));
        expect(sumAmounts(lines.map(({ vatAmount }) => vatAmount))).toBe(500);
    });

    test('the invoices of an order add up to it after any sequence of batches and closures', async () => {
        const [store, buyer] = await Promise.all([createStore(server), createUser(server, { points: 1e9 })]);
        const products = await Promise.all([
            createProduct(server, store.id, { retailPrice: 33_333, vatRate: 10, onHand: 1000 }),
            createProduct(server, store.id, { retailPrice: 1_237_001, vatRate: 8, onHand: 1000 })
        ]);
        const steps = fc.array(
            fc.record({
                product: fc.constantFrom(...products),
                qty: fc.integer({ min: 1, max: 5 }),
                isClosed: fc.boolean()
            }),
            { minLength: 2, maxLength: 4 }
        );
        const property = fc.asyncProperty(steps, fc.constantFrom(0, 0.1, 0.6, 1), async (steps, pointsRatio) => {
            fc.pre(steps.some(({ isClosed }) => !isClosed));
            const entries = steps.map(({ product, qty }) => ({ ...product, qty }));
            const subtotal = sumAmounts(entries.map(({ retailPrice, qty }) => retailPrice * qty));
            const order = await placeOrder(buyer, entries, {
                vat: TEST_VAT,
                pointsUsed: Math.floor(subtotal * pointsRatio)
            });
            for (const { product, qty, isClosed } of steps) {
                const body = { items: [{ sku: product.sku, qty }], reason: 'Hết hàng' };
                if (isClosed) await store.owner.call(orderRoutes.closeUnits, { params: order, body });
                else await deliverOrder(store.owner, order, body.items);
            }

            const [delivered, invoices] = await Promise.all([fetchOrder(buyer, order), listInvoices(buyer, order)]);
            expect(invoices).toHaveLength(delivered.batches.length);
            for (const field of ['subtotal', 'shippingFee', 'pointsUsed', 'total'] as const)
                expect(sumAmounts(invoices.map((invoice) => invoice[field]))).toBe(delivered[field]);
        });
        await fc.assert(property, { seed: 26, numRuns: 12 });
        expect(await findBookBreaches(server.context.db)).toEqual([]);
    }, 120_000);
});

describe('the draft', () => {
    test('is a whole Vietnamese invoice that keeps the seller as it was at delivery', async () => {
        const { buyer, store, invoice } = await createInvoiceFixture();
        await server.context.db.updateTable('stores').set({ name: 'Tên mới' }).where('id', '=', store.id).execute();
        const text = await downloadDocumentText(buyer, invoice.draftDocumentUrl!);

        for (const expectedText of [
            'BẢN NHÁP',
            `Cửa hàng thử Mã số thuế: ${store.taxCode}`,
            `${TEST_VAT.company} Mã số thuế: ${TEST_VAT.taxCode}`,
            'Phí giao hàng',
            'Thuế suất 10% 209.091 20.909 230.000',
            'Hai trăm ba mươi nghìn đồng.'
        ])
            expect(text).toContain(expectedText);
    }, 60_000);

    test('is stored once when buyer and staff first open it together', async () => {
        const { buyer, staff, invoice } = await createInvoiceFixture();
        const params = { id: invoice.id, kind: 'draft' } as const;
        const [first, second] = await Promise.all(
            [buyer, staff].map((user) => user.call(invoiceRoutes.getInvoiceDocument, { params }))
        );
        expect(first).toEqual(second);
    }, 60_000);
});

describe('the signed invoice', () => {
    test("moves out of the store's queue", async () => {
        const { staff, invoice } = await createInvoiceFixture();
        expect(await staff.call(invoiceRoutes.listDealerInvoices)).toMatchObject({ items: [invoice], draftCount: 1 });
        await staff.call(invoiceRoutes.recordSignedInvoice, await buildSigningRequest(invoice));
        expect(await staff.call(invoiceRoutes.listDealerInvoices)).toMatchObject({ items: [], draftCount: 0 });
    });

    test('is announced to the buyer', async () => {
        const { buyer, staff, invoice } = await createInvoiceFixture();
        await staff.call(invoiceRoutes.recordSignedInvoice, await buildSigningRequest(invoice));
        const [notification] = (await buyer.call(notificationRoutes.listNotifications)).items;
        expect(notification?.body).toBe('Cửa hàng đã xuất hóa đơn số 00000123 cho đợt 1.');
    });

    test('can be corrected, which removes the earlier file', async () => {
        const { buyer, staff, order, invoice } = await createInvoiceFixture();
        const signed = await staff.call(invoiceRoutes.recordSignedInvoice, await buildSigningRequest(invoice));
        const { fileUrl } = (await buyer.download(signed.signedDocumentUrl!)).body;
        await staff.call(invoiceRoutes.recordSignedInvoice, await buildSigningRequest(invoice, '124'));

        expect(await listInvoices(buyer, order)).toMatchObject([{ signedSeries: '1C27TAA', signedNumber: '124' }]);
        expect((await buyer.download(fileUrl)).status).toBe(404);
    });

    test('is refused unless its file is a PDF or a photo', async () => {
        const { staff, order, invoice } = await createInvoiceFixture();
        const request = { ...(await buildSigningRequest(invoice)), file: { name: 'a.pdf', bytes: Buffer.from('a') } };
        expect((await staff.callExpectingError(invoiceRoutes.recordSignedInvoice, request)).code).toBe(
            'invalid_document'
        );
        expect(await listInvoices(staff, order)).toEqual([invoice]);
    });

    test('cannot be recorded by the buyer', async () => {
        const { buyer, invoice } = await createInvoiceFixture();
        const request = await buildSigningRequest(invoice);
        expect((await buyer.callExpectingError(invoiceRoutes.recordSignedInvoice, request)).code).toBe('forbidden');
    });

    test('stays on record, cancelled, when the order is returned', async () => {
        const [{ staff, order, invoice }, admin] = await Promise.all([createInvoiceFixture(), createAdmin(server)]);
        const request = await buildSigningRequest(invoice);
        const signed = await staff.call(invoiceRoutes.recordSignedInvoice, request);
        await admin.call(orderRoutes.cancelOrder, { params: order, body: { reason: 'Trả hàng' } });

        expect(await listInvoices(staff, order)).toEqual([{ ...signed, status: 'cancelled', draftDocumentUrl: null }]);
        expect((await staff.callExpectingError(invoiceRoutes.recordSignedInvoice, request)).code).toBe(
            'invoice_cancelled'
        );
    });
});

test("another store's staff can read no part of an invoice", async () => {
    const [{ staff, params, invoice }, { owner: outsider }] = await Promise.all([
        createInvoiceFixture(),
        createStore(server)
    ]);
    const signed = await staff.call(invoiceRoutes.recordSignedInvoice, await buildSigningRequest(invoice));
    const { fileUrl } = (await staff.download(signed.signedDocumentUrl!)).body;

    expect((await outsider.send(invoiceRoutes.listOrderInvoices, { params })).status).toBe(403);
    for (const url of [signed.draftDocumentUrl, signed.signedDocumentUrl, fileUrl])
        expect((await outsider.download(url)).status).toBe(403);
});
