import { randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import {
    accountRoutes,
    authRoutes,
    catalogRoutes,
    chatRoutes,
    invoiceRoutes,
    notificationRoutes,
    orderRoutes,
    partnerRoutes,
    pointsRoutes,
    searchRoutes,
    storeRoutes,
    vehicleRoutes
} from '@kho-zin/contract';
import {
    createPhotoFile,
    createUser,
    runJob,
    TEST_ADDRESS,
    waitUntil,
    type TestServer,
    type TestStore,
    type TestUser
} from '../support';
import { joinConversation } from '../support/chat';
import { createModel } from '../support/diagrams';
import { buildCheckoutBody, deliverOrder, placeOrder, shipOrder, uploadProof } from '../support/orders';
import {
    addPartnerMember,
    applyAsPartner,
    createPartner,
    createVoucherFixture,
    redeemVoucher,
    suspendPartner
} from '../support/partners';

/** Part of every personal text below. It is one ASCII word, so it also survives folding and tokenizing. */
export const MARKER = 'zqmarker';
export const MARKED_PHONE = '0900000777';
export const MARKED_TAX_CODE = '099000000777';

const MARKED_ADDRESS = { ...TEST_ADDRESS, name: `Người nhận ${MARKER}`, phone: MARKED_PHONE, street: `1 ${MARKER}` };
const MARKED_VAT = { taxCode: MARKED_TAX_CODE, company: `Công ty ${MARKER}`, address: `2 ${MARKER}` };
const reason = `Lý do ${MARKER}`;
const note = `Ghi chú ${MARKER}`;

interface Fixture {
    server: TestServer;
    /** The account that is erased. */
    user: TestUser;
    admin: TestUser;
    store: TestStore;
    /** A serviceable listing of `store`. */
    product: { sku: string; retailPrice: number };
    /** A feature adds the ids of its files that erasure must keep; every other stored file must be gone. */
    retainedFileIds: string[];
}

async function createMarkedPhoto() {
    return { ...(await createPhotoFile()), name: `${MARKER}.jpg` };
}

async function createMarkedPdf() {
    const { default: PdfDocument } = await import('pdfkit');
    const document = new PdfDocument({ info: { Title: MARKER } });
    document.end();
    return { bytes: await buffer(document), name: `${MARKER}.pdf` };
}

async function seedProfile({ user }: Fixture) {
    const { login, password } = user;
    await user.call(accountRoutes.updateProfile, { body: { vat: MARKED_VAT } });
    await user.call(accountRoutes.createAddress, { body: MARKED_ADDRESS, idempotencyKey: `address-${MARKER}` });
    await user.call(accountRoutes.requestLoginCode, { body: { login: `new-${login}`, password } });
    await user.call(authRoutes.signIn, { body: { login, password, deviceName: `Máy ${MARKER}` } });
    await user.call(notificationRoutes.registerPushToken, { body: { token: `token-${MARKER}` } });
}

async function seedBike({ user, admin }: Fixture) {
    const body = { modelCode: (await createModel(admin)).code, nickname: `Xe ${MARKER}`, year: null, isPrimary: true };
    await user.call(vehicleRoutes.saveBike, { params: { id: randomUUID() }, body });
}

async function seedPointsNote({ user, admin }: Fixture) {
    await admin.call(pointsRoutes.adjustUserPoints, {
        params: { id: user.id },
        body: { delta: 50_000, note },
        idempotencyKey: randomUUID()
    });
}

async function seedSearches({ user, admin }: Fixture) {
    const queries = [user.login, `đơn của Khách ${MARKER}`, MARKED_PHONE];
    for (const q of queries) await user.call(searchRoutes.searchProducts, { query: { q } });
    await waitUntil(
        async () => (await admin.call(searchRoutes.listSearchMisses)).items.length === queries.length,
        'the search misses'
    );
}

async function seedChat({ server, user, admin, store }: Fixture) {
    const { id } = await user.call(chatRoutes.openConversation, { body: { storeId: store.id } });
    const params = { id };
    for (const sender of [store.owner, user]) {
        const photo = await sender.call(chatRoutes.uploadChatPhoto, { params, file: await createMarkedPhoto() });
        await (await joinConversation(server, sender, id)).sendMessage(`Tin nhắn ${MARKER}`, { photoIds: [photo.id] });
        const report = await sender.call(chatRoutes.reportConversation, { params, body: { reason } });
        await admin.call(chatRoutes.resolveChatReport, { params: report, body: { status: 'dismissed', note } });
    }
    // A photo that was uploaded and never sent.
    await user.call(chatRoutes.uploadChatPhoto, { params, file: await createMarkedPhoto() });
}

async function seedDeliveredOrder({ user, admin, store: { owner: staff }, product }: Fixture) {
    const options = { payMethod: 'vietqr', address: MARKED_ADDRESS, vat: MARKED_VAT, note } as const;
    const body = buildCheckoutBody([{ ...product, qty: 2 }], options);
    const order = (await user.call(orderRoutes.placeOrders, { body, idempotencyKey: randomUUID() })).orders[0]!;
    const params = { id: order.id };
    await staff.call(orderRoutes.rejectProof, { params: await uploadProof(user, order), body: { reason } });
    await staff.call(orderRoutes.approveProof, { params: await uploadProof(user, order), body: { amount: order.due } });
    await staff.call(orderRoutes.returnBatch, { params: await shipOrder(staff, order), body: { reason } });
    await staff.call(orderRoutes.closeUnits, { params, body: { items: [{ sku: product.sku, qty: 1 }], reason } });
    await staff.call(orderRoutes.recordRefund, {
        params,
        body: { amount: product.retailPrice, note },
        idempotencyKey: randomUUID()
    });
    await staff.call(orderRoutes.attachHandover, {
        params: await deliverOrder(staff, order),
        file: await createMarkedPdf()
    });

    await user.call(orderRoutes.rateOrder, { params, body: { rating: 2, comment: `Nhận xét ${MARKER}` } });
    const review = (await staff.call(orderRoutes.listDealerReviews)).items[0]!;
    await staff.call(orderRoutes.reportReview, { params: review, body: { reason } });
    await admin.call(orderRoutes.dismissReviewReport, { params: review });
}

async function seedSignedInvoice({ store: { owner: staff }, retainedFileIds }: Fixture) {
    const { id } = (await staff.call(invoiceRoutes.listDealerInvoices)).items[0]!;
    const request = { params: { id }, body: { number: '123' }, file: await createMarkedPhoto() };
    await staff.call(invoiceRoutes.recordSignedInvoice, request);
    const { fileUrl, pages } = await staff.call(invoiceRoutes.getInvoiceDocument, { params: { id, kind: 'signed' } });
    retainedFileIds.push(...[fileUrl, ...pages.map((page) => page.url)].map((url) => url.split('/').at(-1)!));
}

async function seedUnconfirmedOrders({ user, store, product }: Fixture) {
    const options = { address: MARKED_ADDRESS, pointsUsed: 10_000, note };
    for (const canceller of [user, store.owner]) {
        await canceller.call(orderRoutes.cancelOrder, {
            params: await placeOrder(user, [product], options),
            body: { reason }
        });
    }
    await placeOrder(user, [product], options);
}

async function seedStaffWork({ server, user, store, retainedFileIds }: Fixture) {
    const { code } = await store.owner.call(storeRoutes.createStoreInvitation);
    await user.call(storeRoutes.joinStore, { body: { code } });
    await store.owner.call(storeRoutes.setStoreMemberRole, { params: { userId: user.id }, body: { role: 'owner' } });
    retainedFileIds.push((await user.call(catalogRoutes.uploadListingImage, { file: await createMarkedPhoto() })).id);

    const buyer = await createUser(server);
    const { id } = await buyer.call(chatRoutes.openConversation, { body: { storeId: store.id } });
    await (await joinConversation(server, buyer, id)).sendMessage('Còn hàng không?');
    await (await joinConversation(server, user, id)).sendMessage('Dạ còn ạ.');
    await user.call(storeRoutes.leaveStore);
}

async function seedStoreApplication({ user, admin }: Fixture) {
    const { id, version } = await user.call(storeRoutes.submitStoreApplication, {
        body: { ...MARKED_ADDRESS, taxCode: MARKED_TAX_CODE },
        file: await createMarkedPhoto()
    });
    await admin.call(storeRoutes.declineStore, { params: { id }, body: { version, reason } });
}

async function seedReversedVoucher({ server, user, admin }: Fixture) {
    const { voucher } = await createVoucherFixture(server, { user });
    const { id } = await redeemVoucher((await createPartner(server)).owner, voucher);
    await admin.call(partnerRoutes.reverseRedemption, { params: { id }, body: { reason } });
}

async function seedPartner({ server, user, admin }: Fixture) {
    const partner = await applyAsPartner(user, { ...MARKED_ADDRESS, note });
    await admin.call(partnerRoutes.decidePartnerStatus, {
        params: { id: partner.id },
        body: { action: 'certify', version: partner.version }
    });
    await user.call(partnerRoutes.uploadPartnerPhoto, { file: await createMarkedPhoto() });

    const memberParams = { userId: (await addPartnerMember(server, partner.id)).id };
    await user.call(partnerRoutes.setPartnerMemberRole, { params: memberParams, body: { role: 'owner' } });
    await user.call(partnerRoutes.removePartnerMember, { params: memberParams });

    const { vouchers } = await createVoucherFixture(server, { voucherCount: 2 });
    await user.send(partnerRoutes.lookUpVoucher, { params: { code: 'SV-000000' } });
    await redeemVoucher(user, vouchers[0]!);
    const { id } = await redeemVoucher(user, vouchers[1]!);
    await admin.call(partnerRoutes.reverseRedemption, { params: { id }, body: { reason } });
    await suspendPartner(admin, partner);
}

async function seedQueuedMail({ server }: Fixture) {
    await runJob(server, 'queue-order-mail');
}

/** One function for each feature that stores personal data, run in this order. */
export const MARKED_DATA_SEEDERS = [
    seedProfile,
    seedBike,
    seedPointsNote,
    seedSearches,
    seedChat,
    seedDeliveredOrder,
    seedSignedInvoice,
    seedUnconfirmedOrders,
    seedStaffWork,
    seedStoreApplication,
    seedReversedVoucher,
    seedPartner,
    seedQueuedMail
];
