import { getVietnamDate } from '@kho-zin/contract';
import { createCsvFile } from '../../support/imports';
import { buildCheckoutBody, TEST_TRACKING } from '../../support/orders';
import {
    ADMIN,
    allowRoles,
    ANY_STORE,
    EVERYONE,
    excludeRoles,
    ORDER_PARTIES,
    REASON,
    SIGNED_IN,
    STORE,
    STORE_OR_ADMIN,
    type RouteCases
} from '../route-case';

const PAYMENT = { amount: 1000 };
const TODAY = { from: getVietnamDate(new Date()), to: getVietnamDate(new Date()) };

export const orderCases: RouteCases = {
    quoteCart: allowRoles(SIGNED_IN, ({ product }) => ({ body: { skus: [product.sku] } })),
    placeOrders: allowRoles(excludeRoles(SIGNED_IN, STORE), ({ product }) => ({ body: buildCheckoutBody([product]) }), [
        'own_store_order'
    ]),
    listOrders: allowRoles(SIGNED_IN, ({ users, store }) => ({
        query: { buyerId: users.buyer.id, storeId: store.id }
    })),
    getOrder: allowRoles(ORDER_PARTIES, ({ orders }) => ({ params: orders.shipping })),
    confirmOrder: allowRoles(STORE_OR_ADMIN, ({ orders }) => ({ params: orders.unconfirmed })),
    cancelOrder: [
        allowRoles(ORDER_PARTIES, ({ orders }) => ({ params: orders.unconfirmed, body: REASON })),
        allowRoles(STORE_OR_ADMIN, ({ orders }) => ({ params: orders.confirmed, body: REASON }), [
            'order_state_conflict'
        ]),
        allowRoles(ADMIN, ({ orders }) => ({ params: orders.delivered, body: REASON }), ['order_state_conflict'])
    ],
    closeUnits: allowRoles(STORE_OR_ADMIN, ({ product, orders }) => ({
        params: orders.confirmed,
        body: { items: [{ sku: product.sku, qty: 1 }], ...REASON }
    })),
    listDealerOrders: allowRoles(ANY_STORE, ({ users, store }) => ({
        query: { buyerId: users.buyer.id, storeId: store.id }
    })),
    getDealerOrderCounts: allowRoles(ANY_STORE),
    listAdminOrders: allowRoles(ADMIN),
    getAdminOrderCounts: allowRoles(ADMIN),
    exportAccounting: allowRoles(ADMIN, () => ({ query: TODAY })),
    uploadProof: allowRoles(['buyer'], ({ orders, file }) => ({ params: orders.unpaid, body: PAYMENT, file })),
    deleteProof: [
        allowRoles(['buyer'], ({ photoProof }) => ({ params: photoProof })),
        allowRoles(['buyer', 'admin'], ({ pointsProof }) => ({ params: pointsProof }))
    ],
    getProofImage: allowRoles(ORDER_PARTIES, ({ photoProof }) => ({ params: photoProof })),
    approveProof: allowRoles(STORE_OR_ADMIN, ({ photoProof }) => ({ params: photoProof, body: PAYMENT })),
    rejectProof: allowRoles(STORE_OR_ADMIN, ({ photoProof }) => ({ params: photoProof, body: REASON })),
    recordTransfer: allowRoles(STORE_OR_ADMIN, ({ orders }) => ({ params: orders.unpaid, body: PAYMENT })),
    recordCash: allowRoles(STORE_OR_ADMIN, ({ orders }) => ({ params: orders.shipping, body: PAYMENT })),
    recordRefund: allowRoles(STORE_OR_ADMIN, ({ orders }) => ({ params: orders.overpaid, body: PAYMENT })),
    createBatch: allowRoles(STORE_OR_ADMIN, ({ product, orders }) => ({
        params: orders.confirmed,
        body: { items: [{ sku: product.sku, qty: 1 }] }
    })),
    updateBatch: allowRoles(STORE_OR_ADMIN, ({ product, batches }) => ({
        params: batches.preparing,
        body: { items: [{ sku: product.sku, qty: 2 }] }
    })),
    deleteBatch: allowRoles(STORE_OR_ADMIN, ({ batches }) => ({ params: batches.preparing })),
    shipBatch: allowRoles(STORE_OR_ADMIN, ({ batches }) => ({ params: batches.preparing, body: TEST_TRACKING })),
    deliverBatch: allowRoles(ORDER_PARTIES, ({ batches }) => ({ params: batches.shipped })),
    returnBatch: allowRoles(STORE_OR_ADMIN, ({ batches }) => ({ params: batches.shipped, body: REASON })),
    attachHandover: allowRoles(STORE_OR_ADMIN, ({ batches, file }) => ({ params: batches.shipped, file })),
    getHandover: allowRoles(ORDER_PARTIES, ({ batches }) => ({ params: batches.shipped })),
    getHandoverFile: [
        allowRoles(ORDER_PARTIES, ({ batches, handover }) => ({
            params: { id: batches.shipped.id, fileId: handover.original }
        })),
        allowRoles(ORDER_PARTIES, ({ batches, handover }) => ({
            params: { id: batches.shipped.id, fileId: handover.page }
        })),
        allowRoles(
            [],
            ({ partnerPhoto, batches }) => ({ params: { id: batches.shipped.id, fileId: partnerPhoto.id } }),
            ['not_found']
        )
    ],
    printHandoverForm: allowRoles(STORE_OR_ADMIN, ({ batches }) => ({ params: batches.shipped })),
    rateOrder: allowRoles(['buyer'], ({ orders }) => ({ params: orders.delivered, body: { rating: 5 } })),
    listStoreReviews: allowRoles(EVERYONE, ({ store }) => ({ params: store })),
    listDealerReviews: allowRoles(ANY_STORE),
    reportReview: allowRoles(STORE, ({ reviews }) => ({ params: reviews.published, body: REASON })),
    listAdminReviews: allowRoles(ADMIN),
    hideReview: allowRoles(ADMIN, ({ reviews }) => ({ params: reviews.reported })),
    dismissReviewReport: allowRoles(ADMIN, ({ reviews }) => ({ params: reviews.reported }))
};

export const invoiceCases: RouteCases = {
    listOrderInvoices: allowRoles(ORDER_PARTIES, ({ orders }) => ({ params: orders.delivered })),
    listDealerInvoices: allowRoles(ANY_STORE),
    recordSignedInvoice: allowRoles(STORE_OR_ADMIN, ({ invoice, file }) => ({
        params: invoice,
        body: { number: '2' },
        file
    })),
    getInvoiceDocument: [
        allowRoles(ORDER_PARTIES, ({ invoice }) => ({ params: { id: invoice.id, kind: 'draft' } })),
        allowRoles(ORDER_PARTIES, ({ invoice }) => ({ params: { id: invoice.id, kind: 'signed' } }))
    ],
    getInvoiceFile: [
        allowRoles(ORDER_PARTIES, ({ invoice }) => ({
            params: { id: invoice.id, kind: 'draft', fileId: invoice.draft.original }
        })),
        allowRoles(ORDER_PARTIES, ({ invoice }) => ({
            params: { id: invoice.id, kind: 'signed', fileId: invoice.signed.page }
        })),
        allowRoles(
            [],
            ({ partnerPhoto, invoice }) => ({ params: { id: invoice.id, kind: 'signed', fileId: partnerPhoto.id } }),
            ['not_found']
        )
    ]
};

export const businessCases: RouteCases = {
    previewOrderList: allowRoles(SIGNED_IN, ({ product }) => ({ body: { text: `${product.partNo} 2` } })),
    previewOrderListFile: allowRoles(SIGNED_IN, ({ product }) => ({
        file: createCsvFile('Mã hàng,Số lượng', `${product.partNo},2`)
    })),
    previewReorder: allowRoles(['buyer'], ({ orders }) => ({ params: orders.delivered })),
    listFrequentParts: allowRoles(SIGNED_IN),
    exportPriceList: allowRoles(SIGNED_IN),
    exportOrders: allowRoles(SIGNED_IN, () => ({ query: TODAY }))
};
