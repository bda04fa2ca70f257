import { readdir } from 'node:fs/promises';
import { jest } from '@jest/globals';
import {
    adminRoutes,
    chatRoutes,
    importRoutes,
    notificationRoutes,
    orderRoutes,
    pointsRoutes
} from '@kho-zin/contract';
import { runWithAdvisoryLock } from '../../src/db';
import { findBookBreaches } from '../../src/services/books';
import { createAdmin, createApiClient, createStore, runCli, setUpTestServer, waitUntil } from '../support';
import { readFixture } from '../support/imports';
import { fetchOrder, getStockLevels } from '../support/orders';
import { killServerProcesses, STARTUP_TIMEOUT_MS } from '../support/server-processes';
import { startCluster, type Cluster, type Fault } from './cluster';
import {
    BUYER_COUNT,
    createWorkload,
    INITIAL_POINTS,
    INITIAL_STOCK,
    POINTS_PER_ORDER,
    type Workload
} from './workload';

const INSTALL_REWARD = 20_000;
const ORDER_EVENTS = [
    'placed',
    'proof_submitted',
    'proof_approved',
    'confirmed',
    'batch_created',
    'batch_shipped',
    'batch_delivered',
    'delivered'
];

jest.setTimeout(STARTUP_TIMEOUT_MS);

const server = setUpTestServer();
let cluster: Cluster;

/** Runs the workload, and calls `injectFault` once a server is in the middle of a write to each of `tables` in turn. */
async function runWithFaults(workload: Workload, tables: string[], injectFault: Fault) {
    const barriers = await Promise.all(tables.map(cluster.blockWrites));
    async function injectFaults() {
        for (const barrier of barriers) await barrier.interruptWrite(injectFault);
    }
    await Promise.all([workload.run(), injectFaults()]);
}

async function expectPurchaseRecordedOnce(buyer: Workload['buyers'][number]) {
    const { items: orders } = await buyer.call(orderRoutes.listOrders);
    expect(orders).toMatchObject([{ status: 'delivered', due: 0 }]);
    expect((await fetchOrder(buyer, orders[0]!)).timeline.map(({ type }) => type)).toEqual(ORDER_EVENTS);
    expect((await buyer.call(pointsRoutes.getPointsHistory)).balance).toBe(INITIAL_POINTS - POINTS_PER_ORDER);

    const { items: messages } = await buyer.call(chatRoutes.listMessages, { params: { id: buyer.conversationId } });
    expect(messages.map(({ clientId }) => clientId)).toEqual(['question', 'answer']);
    const { items: notifications } = await buyer.call(notificationRoutes.listNotifications);
    expect(notifications.map(({ kind }) => kind).sort()).toEqual([
        'chat',
        ...ORDER_EVENTS.map(() => 'order'),
        'voucher',
        'voucher'
    ]);
}

async function expectNoDataLoss({ buyers, mechanic, product }: Workload) {
    for (const buyer of buyers) await expectPurchaseRecordedOnce(buyer);
    expect((await mechanic.call(pointsRoutes.getPointsHistory)).balance).toBe(BUYER_COUNT * INSTALL_REWARD);
    expect(await getStockLevels(server, product)).toEqual({ onHand: INITIAL_STOCK - BUYER_COUNT, reserved: 0 });
    expect(await findBookBreaches(server.context.db)).toEqual([]);

    async function hasAllMailArrived() {
        await cluster.skipMailDelays();
        return buyers.every(({ login }) => cluster.mailServer.countMessages(login) === ORDER_EVENTS.length);
    }
    await waitUntil(hasAllMailArrived, 'every order mail', 60_000);
}

// The tests share the two processes, so those that kill one come last.
describe('two server processes', () => {
    beforeAll(async () => {
        cluster = await startCluster(server);
    });
    afterAll(async () => {
        await killServerProcesses();
        await cluster.mailServer.stop();
    });

    test('lose nothing when their database connections are cut in the middle of each kind of write', async () => {
        const workload = await createWorkload(server, cluster);
        const tables = ['points_transactions', 'files', 'messages', 'batch_items', 'vouchers', 'redemptions'];
        await runWithFaults(workload, tables, cluster.cutConnections);
        expect(workload.counts.retries).toBeGreaterThanOrEqual(tables.length);
        await expectNoDataLoss(workload);
    });

    test('lose nothing while file writes fail', async () => {
        const workload = await createWorkload(server, cluster);
        await cluster.storage.failWrites();
        const outage = waitUntil(() => workload.counts.retries >= BUYER_COUNT, 'the uploads to be refused');
        await Promise.all([workload.run(), outage.finally(cluster.storage.restoreWrites)]);
        await expectNoDataLoss(workload);
    });

    test('deliver the mail of an outage once the mail server is back', async () => {
        const [workload, admin] = await Promise.all([createWorkload(server, cluster), createAdmin(server)]);
        async function hasMailFailed() {
            const { items } = await admin.call(adminRoutes.listJobs);
            return items.some(({ lastRun }) => lastRun?.lastError?.includes('ECONNREFUSED'));
        }
        await cluster.mailServer.stop();
        await workload.run();
        await waitUntil(hasMailFailed, 'a mail job to fail').finally(cluster.mailServer.start);
        await expectNoDataLoss(workload);
    });

    test('keep running when the connection is cut as a job completes', async () => {
        const { auxiliaryPool, jobQueue } = server.context;
        // Holding the job's lock keeps it running until the barrier is in place.
        const barrier = await runWithAdvisoryLock(auxiliaryPool, 'job:delete-unsent-photos', async () => {
            const jobId = await jobQueue.send('delete-unsent-photos', {});
            const isActive = async () =>
                (await jobQueue.getJobById('delete-unsent-photos', jobId!))?.state === 'active';
            await waitUntil(isActive, 'the job to start');
            return cluster.blockJobCompletion(jobId!);
        });
        await barrier.interruptWrite(cluster.cutConnections);

        const hasLoggedFailure = () =>
            cluster.processes.some((child) => child.getOutput().includes('Unhandled promise rejection'));
        await waitUntil(hasLoggedFailure, 'the failed completion to be logged');
        expect(cluster.processes.map((child) => child.isRunning())).toEqual([true, true]);
    });

    test('lose nothing when one is killed between storing a photo and committing it', async () => {
        const workload = await createWorkload(server, cluster);
        await runWithFaults(workload, ['files'], cluster.killProcess);
        await expectNoDataLoss(workload);

        async function hasOnlyRecordedFiles() {
            await server.context.jobQueue.send('remove-orphaned-files', {});
            const records = await server.context.db.selectFrom('files').select('id').execute();
            const paths = await readdir(cluster.storage.directory, { recursive: true });
            return paths.filter((filePath) => filePath.includes('original-')).length === records.length;
        }
        await waitUntil(hasOnlyRecordedFiles, 'the uncommitted photos to be removed');
    });

    test('finish an import whose process was killed before the commit', async () => {
        const [store, user] = await Promise.all([createStore(server), createAdmin(server)]);
        const admin = createApiClient(cluster.processes.find((child) => child.isRunning())!.url, user.getAccessToken);
        const { id, layouts } = await admin.call(importRoutes.uploadImport, {
            body: { kind: 'listings', storeId: store.id },
            file: readFixture('price-list.csv')
        });
        const params = { id };
        const waitForStatus = (status: string) =>
            waitUntil(
                async () => (await user.call(importRoutes.getImport, { params })).status === status,
                `the status ${status}`,
                60_000
            );
        const listProducts = () =>
            server.context.db.selectFrom('products').select('sku').where('storeId', '=', store.id).execute();
        await admin.call(importRoutes.previewImport, { params, body: { layouts } });
        await waitForStatus('previewed');

        const barrier = await cluster.blockWrites('audit_entries');
        await admin.call(importRoutes.applyImport, { params });
        await barrier.interruptWrite(cluster.killProcess);
        expect(await listProducts()).toHaveLength(0);

        await cluster.addProcess();
        await waitForStatus('applied');
        expect(await listProducts()).toHaveLength(5);
    });

    test('leave books that pass check-books', async () => {
        expect(await runCli(server, ['check-books'])).toMatchObject({ exitCode: 0 });
    });
});
