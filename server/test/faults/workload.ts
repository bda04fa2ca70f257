import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { chatRoutes, orderRoutes, partnerRoutes, type RouteDefinition } from '@kho-zin/contract';
import {
    connectSocket,
    createApiClient,
    createPhotoFile,
    createProduct,
    createStore,
    createUser,
    waitUntil,
    type TestServer,
    type TestUser
} from '../support';
import { buildCheckoutBody, TEST_TRACKING } from '../support/orders';
import { createPartner } from '../support/partners';
import type { Cluster } from './cluster';

export const BUYER_COUNT = 6;
export const INITIAL_POINTS = 50_000;
export const POINTS_PER_ORDER = 10_000;
export const INITIAL_STOCK = 100;
const RETRY_TIMEOUT_MS = 60_000;

export type Workload = Awaited<ReturnType<typeof createWorkload>>;

/** Alternates between the processes, and retries as the app does: after a network error or a 503, with the same key. */
function createRetryingClient({ processes }: Cluster) {
    const counts = { attempts: 0, retries: 0 };

    /** `attempt` returns undefined to ask for a retry. */
    async function retryUntilAnswered<Reply>(
        description: string,
        attempt: (url: string) => Promise<Reply | undefined>
    ) {
        let reply: Reply | undefined;
        await waitUntil(
            async () => {
                reply = await attempt(processes[counts.attempts++ % processes.length]!.url).catch(() => undefined);
                if (!reply) counts.retries++;
                return reply;
            },
            description,
            RETRY_TIMEOUT_MS
        );
        return reply!;
    }

    function sendWithRetry(user: TestUser, route: RouteDefinition, request: object = {}) {
        const idempotencyKey = randomUUID();
        return retryUntilAnswered(route.path, async (url) => {
            const response = await createApiClient(url, user.getAccessToken).send(route, {
                ...request,
                idempotencyKey
            });
            return response.status === 503 ? undefined : response;
        });
    }

    return {
        counts,
        async call(...args: Parameters<typeof sendWithRetry>) {
            const { ok, body } = await sendWithRetry(...args);
            assert(ok, `${args[1].path} failed: ${JSON.stringify(body)}`);
            return body;
        },
        /** A status change has no key: when the reply to an attempt is lost, the retry finds the change made. */
        async changeStatus(...args: Parameters<typeof sendWithRetry>) {
            const { ok, body } = await sendWithRetry(...args);
            assert(ok || body.error.code === 'order_state_conflict', `${args[1].path} failed: ${JSON.stringify(body)}`);
        },
        async sendMessage(user: TestUser, message: object) {
            const reply = await retryUntilAnswered('message.send', async (url) => {
                const { socket } = await connectSocket({ url }, user);
                const reply = await socket.emitWithAck('message.send', message).finally(() => socket.disconnect());
                return reply.error?.code === 'service_unavailable' ? undefined : reply;
            });
            assert.equal(reply.error, undefined);
        }
    };
}

/** Prepares buyers who each order one part, pay, chat, receive it and have its voucher redeemed, all at once. */
export async function createWorkload(server: TestServer, cluster: Cluster) {
    const [store, { owner: mechanic }, file] = await Promise.all([
        createStore(server),
        createPartner(server),
        createPhotoFile()
    ]);
    const staff = store.owner;
    const product = await createProduct(server, store.id, { onHand: INITIAL_STOCK, isRetailServiceable: true });
    const client = createRetryingClient(cluster);

    async function createBuyer() {
        const buyer = await createUser(server, { points: INITIAL_POINTS, isEmailVerified: true });
        const conversation = await buyer.call(chatRoutes.openConversation, { body: { storeId: store.id } });
        return { ...buyer, conversationId: conversation.id };
    }
    const buyers = await Promise.all(Array.from({ length: BUYER_COUNT }, createBuyer));

    async function completePurchase(buyer: (typeof buyers)[number]) {
        const { conversationId } = buyer;
        const body = buildCheckoutBody([product], { payMethod: 'vietqr', pointsUsed: POINTS_PER_ORDER });
        const [{ id, due }] = (await client.call(buyer, orderRoutes.placeOrders, { body })).orders;
        const { proofs } = await client.call(buyer, orderRoutes.uploadProof, {
            params: { id },
            body: { amount: due },
            file
        });
        await client.sendMessage(buyer, { conversationId, clientId: 'question', text: 'Đã chuyển khoản' });
        await client.changeStatus(staff, orderRoutes.approveProof, {
            params: { id, proofId: proofs.at(-1).id },
            body: { amount: due }
        });
        await client.sendMessage(staff, { conversationId, clientId: 'answer', text: 'Dạ đã nhận' });

        const items = [{ sku: product.sku, qty: 1 }];
        const batch = await client.call(staff, orderRoutes.createBatch, {
            params: { id },
            body: { items, ...TEST_TRACKING }
        });
        await client.changeStatus(staff, orderRoutes.shipBatch, { params: batch });
        await client.changeStatus(buyer, orderRoutes.deliverBatch, { params: batch });
        const [voucher] = (await client.call(buyer, partnerRoutes.listVouchers)).items;
        await client.call(mechanic, partnerRoutes.redeemVoucher, { params: voucher });
    }

    return { buyers, mechanic, product, counts: client.counts, run: () => Promise.all(buyers.map(completePurchase)) };
}
