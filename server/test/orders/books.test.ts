import {
    getRemainingQty,
    orderRoutes,
    ORDER_STATUSES,
    partnerRoutes,
    pointsRoutes,
    type Order,
    type RouteDefinition
} from '@kho-zin/contract';
import fc from 'fast-check';
import { sql } from 'kysely';
import { runInTransaction } from '../../src/context';
import { findBookBreaches } from '../../src/services/books';
import { releaseBuyerOrders } from '../../src/services/orders';
import {
    createAdmin,
    createPhotoFile,
    createProduct,
    createStore,
    createUser,
    runCli,
    runJob,
    setUpTestServer,
    type TestUser
} from '../support';
import {
    createOrderFixture,
    deliverOrder,
    fetchOrder,
    placeOrder,
    shipOrder,
    TEST_TRACKING,
    uploadProof
} from '../support/orders';
import { createPartner, redeemVoucher } from '../support/partners';

const server = setUpTestServer();

describe('check-books', () => {
    test('exits with 0 when the books balance and with 1 on a breach', async () => {
        const { product } = await createOrderFixture(server);
        const setReserved = (reserved: number) =>
            server.context.db.updateTable('stock').set({ reserved }).where('productId', '=', product.id).execute();
        expect(await runCli(server, ['check-books'])).toMatchObject({
            exitCode: 0,
            stdout: '{"ok":true,"breaches":[]}\n'
        });
        await setReserved(3);
        const { exitCode, stdout } = await runCli(server, ['check-books']).finally(() => setReserved(2));
        expect(exitCode).toBe(1);
        expect(JSON.parse(stdout).breaches).toMatchObject([{ count: 1, examples: [product.sku] }]);
    });

    test.each([
        ['update orders set subtotal = subtotal + 1', 'subtotal is'],
        ['update orders set cash_accepted = cash_accepted + 1', 'due ='],
        ["update orders set status = 'pending_payment' where pay_method = 'cod'", 'pending_payment exactly'],
        ['update batches set cod_amount = cod_amount + 1', 'uncollected COD'],
        ['update points_accounts set balance = balance + 1', 'points balance'],
        ['update daily_sales set amount = amount + 1', 'daily sales'],
        ['insert into platform_totals (points) values (1)', "panel's totals"],
        ['insert into platform_totals (issued_voucher_count) values (1)', "panel's totals"],
        ['update search_sort_keys set retail_price = retail_price + 1', 'sort keys'],
        ['update orders set points_used = 0', 'less its refunds'],
        ['update batch_items set qty = qty + 1', 'line quantities'],
        ["update orders set status = 'shipping' where status = 'delivered'", 'unused vouchers']
    ])('detects "%s"', async (corruption, expectedInvariant) => {
        const { staff, order } = await createOrderFixture(server, { pointsUsed: 1000 });
        await deliverOrder(staff, order);
        const transaction = await server.context.db.startTransaction().execute();
        try {
            await sql.raw(corruption).execute(transaction);
            const breaches = await findBookBreaches(transaction);
            expect(breaches.map((breach) => breach.invariant)).toContainEqual(
                expect.stringContaining(expectedInvariant)
            );
        } finally {
            await transaction.rollback().execute();
        }
    });
});

describe("an erased buyer's orders", () => {
    function eraseBuyer(buyer: TestUser) {
        return runInTransaction(server.context, async (context) => {
            await releaseBuyerOrders(context, buyer.id);
            await context.db.deleteFrom('users').where('id', '=', buyer.id).execute();
        });
    }

    test('an unconfirmed order is cancelled and redacted', async () => {
        const { buyer, staff, order } = await createOrderFixture(server, { pointsUsed: 1000, note: 'Gọi trước' });
        await eraseBuyer(buyer);
        expect(await fetchOrder(staff, order)).toMatchObject({
            status: 'cancelled',
            buyer: null,
            address: null,
            note: null
        });
        expect(await findBookBreaches(server.context.db)).toEqual([]);
    });

    test('a shipping order keeps its contact until delivery, and its amounts afterwards', async () => {
        const { buyer, staff, order } = await createOrderFixture(server, { qty: 5 });
        const { id } = await shipOrder(staff, order);
        await eraseBuyer(buyer);
        expect((await fetchOrder(staff, order)).address).toEqual(order.address);
        await staff.call(orderRoutes.deliverBatch, { params: { id } });
        expect(await fetchOrder(staff, order)).toMatchObject({ status: 'delivered', subtotal: 500_000, address: null });
    });

    test('a shipping order is still found by its contact', async () => {
        const { buyer, staff, order } = await createOrderFixture(server);
        await shipOrder(staff, order);
        await eraseBuyer(buyer);
        const { items } = await staff.call(orderRoutes.listDealerOrders, { query: { q: order.address!.phone } });
        expect(items).toMatchObject([{ id: order.id }]);
    });

    test('a transfer photo is kept until its refund is paid', async () => {
        const { buyer, staff, order, params } = await createOrderFixture(server, { payMethod: 'vietqr' });
        const proofParams = await uploadProof(buyer, order);
        await eraseBuyer(buyer);
        await staff.call(orderRoutes.approveProof, { params: proofParams, body: { amount: order.due } });
        expect((await staff.send(orderRoutes.getProofImage, { params: proofParams })).status).toBe(200);
        await staff.call(orderRoutes.recordRefund, { params, body: { amount: order.due } });
        expect((await staff.send(orderRoutes.getProofImage, { params: proofParams })).status).toBe(404);
    });
});

describe('random order histories', () => {
    /** A move is `weight` times as likely as one of weight 1, so that histories get far before they are cancelled. */
    type Move = [weight: number, route: RouteDefinition, request: object];
    const VOUCHER_ACTION_WEIGHT = 4;

    const historyArbitrary = fc.record({
        quantities: fc.array(fc.integer({ min: 1, max: 4 }), { minLength: 1, maxLength: 3 }),
        payMethod: fc.constantFrom('vietqr' as const, 'cod' as const),
        pointsRatio: fc.constantFrom(0, 0.3, 0.9, 1),
        steps: fc.array(fc.record({ choice: fc.nat(10_000), ratio: fc.constantFrom(0.4, 1, 1, 1.3) }), {
            minLength: 18,
            maxLength: 18
        })
    });

    /** Builds a request for each action that the reply offers to its viewer. `ratio` scales amounts and quantities. */
    function listMoves(order: Order, ratio: number, file: object): Move[] {
        const params = { id: order.id };
        const reason = 'Lý do thử';
        const scaleByRatio = (value: number) => Math.max(1, Math.ceil(value * ratio));
        const items = order.items
            .map((line) => ({
                sku: line.sku,
                qty: Math.min(getRemainingQty(line), scaleByRatio(getRemainingQty(line)))
            }))
            .filter((item) => item.qty > 0);
        const payment = { amount: scaleByRatio(order.due) };
        const cancellation: Move = [1, orderRoutes.cancelOrder, { params, body: { reason } }];
        const selectMoves = (actions: string[], moves: Record<string, Move>) =>
            actions.filter((action) => action in moves).map((action) => moves[action]!);
        return [
            ...selectMoves(order.actions, {
                upload_proof: [3, orderRoutes.uploadProof, { params, body: payment, file }],
                confirm: [8, orderRoutes.confirmOrder, { params }],
                create_batch: [10, orderRoutes.createBatch, { params, body: { items, ...TEST_TRACKING } }],
                record_transfer: [2, orderRoutes.recordTransfer, { params, body: payment }],
                record_cash: [
                    2,
                    orderRoutes.recordCash,
                    { params, body: { amount: scaleByRatio(order.codToCollect) } }
                ],
                pay_refund: [
                    2,
                    orderRoutes.recordRefund,
                    { params, body: { amount: Math.min(order.refundOwed, scaleByRatio(order.refundOwed)) } }
                ],
                close_units: [2, orderRoutes.closeUnits, { params, body: { items: items.slice(0, 1), reason } }],
                cancel: cancellation,
                decline: cancellation,
                return: cancellation
            }),
            ...order.proofs.flatMap(({ id: proofId, actions }) =>
                selectMoves(actions, {
                    approve: [8, orderRoutes.approveProof, { params: { ...params, proofId }, body: payment }],
                    reject: [3, orderRoutes.rejectProof, { params: { ...params, proofId }, body: { reason } }],
                    delete: [2, orderRoutes.deleteProof, { params: { ...params, proofId } }]
                })
            ),
            ...order.batches.flatMap(({ id, actions, codAmount, items: batchItems }) =>
                selectMoves(actions, {
                    ship: [10, orderRoutes.shipBatch, { params: { id } }],
                    deliver: [4, orderRoutes.deliverBatch, { params: { id } }],
                    return: [3, orderRoutes.returnBatch, { params: { id } }],
                    edit: [
                        1,
                        orderRoutes.updateBatch,
                        { params: { id }, body: { items: batchItems.slice(0, 1), ...TEST_TRACKING } }
                    ],
                    delete: [1, orderRoutes.deleteBatch, { params: { id } }],
                    record_cash: [
                        2,
                        orderRoutes.recordCash,
                        { params, body: { batchId: id, amount: scaleByRatio(codAmount) } }
                    ]
                })
            )
        ];
    }

    /** Redeeming an issued voucher, reversing a redemption, and spending a reward so that a reversal falls short. */
    async function listVoucherActions(order: Order, mechanic: TestUser, admin: TestUser, ratio: number) {
        const actions: (() => Promise<unknown>)[] = [];
        for (const { code, status } of order.vouchers) {
            if (status === 'issued') actions.push(() => redeemVoucher(mechanic, { code: code! }));
            if (status !== 'redeemed') continue;
            const { items } = await admin.call(partnerRoutes.listManagedRedemptions, { query: { q: code! } });
            const body = { reason: 'Lý do thử', shouldReissue: ratio <= 1 };
            actions.push(() => admin.call(partnerRoutes.reverseRedemption, { params: items[0]!, body }));
        }
        const { balance } = await mechanic.call(pointsRoutes.getPointsHistory);
        if (actions.length > 0 && balance > 0) {
            const body = { delta: -Math.min(balance, Math.ceil(balance * ratio)), note: 'Điểm thử' };
            actions.push(() => admin.call(pointsRoutes.adjustUserPoints, { params: mechanic, body }));
        }
        return actions;
    }

    test('every offered action succeeds and keeps the books balanced', async () => {
        const [store, buyer, admin, file] = await Promise.all([
            createStore(server),
            createUser(server, { points: 1e9 }),
            createAdmin(server),
            createPhotoFile()
        ]);
        const products = await Promise.all(
            [33_333, 70_001, 185_000].map((retailPrice) =>
                createProduct(server, store.id, { retailPrice, onHand: 10_000, isRetailServiceable: true })
            )
        );
        const { owner: mechanic } = await createPartner(server);
        const visitedStatuses = new Set<string>();

        async function playStep(orderId: string, { choice, ratio }: { choice: number; ratio: number }) {
            const candidates: (() => Promise<unknown>)[] = [];
            for (const viewer of [buyer, admin]) {
                const order = await fetchOrder(viewer, { id: orderId });
                visitedStatuses.add(order.status);
                for (const [weight, route, request] of listMoves(order, ratio, file)) {
                    candidates.push(...Array(weight).fill(() => viewer.call(route, request)));
                }
                for (const action of await listVoucherActions(order, mechanic, admin, ratio)) {
                    candidates.push(...Array(VOUCHER_ACTION_WEIGHT).fill(action));
                }
            }
            candidates.push(() => {
                server.clock.advance({ hours: 21 });
                return runJob(server, 'expire-orders');
            });
            await candidates[choice % candidates.length]!();
        }

        const property = fc.asyncProperty(historyArbitrary, async ({ quantities, payMethod, pointsRatio, steps }) => {
            const cart = quantities.map((qty, index) => ({ ...products[index]!, qty }));
            const subtotal = cart.reduce((sum, entry) => sum + entry.qty * entry.retailPrice, 0);
            const order = await placeOrder(buyer, cart, { payMethod, pointsUsed: Math.floor(subtotal * pointsRatio) });
            for (const step of steps) {
                await playStep(order.id, step);
                expect(await findBookBreaches(server.context.db)).toEqual([]);
            }
        });
        await fc.assert(property, { seed: 20_270_104, numRuns: 15, endOnFailure: true, unbiased: true });
        expect(visitedStatuses).toEqual(new Set(ORDER_STATUSES));
        const reversals = await admin.call(partnerRoutes.listManagedRedemptions, {
            query: { status: 'reversed', limit: 100 }
        });
        expect(new Set(reversals.items.map(({ unrecoveredPoints }) => unrecoveredPoints > 0))).toEqual(
            new Set([true, false])
        );
    }, 180_000);
});
