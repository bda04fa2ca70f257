import { chatRoutes, MAX_MESSAGE_LENGTH } from '@kho-zin/contract';
import { sql } from 'kysely';
import { PeerMonitor } from '../../src/events/peer-monitor';
import { createStore, createUser, setUpTestServer, waitUntil } from '../support';
import { joinConversation } from '../support/chat';
import {
    DEV_SERVER_ENTRY,
    killServerProcesses,
    startServerProcess,
    STARTUP_TIMEOUT_MS,
    type ServerProcess
} from '../support/server-processes';

const server = setUpTestServer();

async function createParticipants() {
    const [store, buyer] = await Promise.all([createStore(server), createUser(server)]);
    const { id } = await buyer.call(chatRoutes.openConversation, { body: { storeId: store.id } });
    return {
        store,
        connectBuyer: (target: { url: string }) => joinConversation(target, buyer, id),
        connectStaff: (target: { url: string }) => joinConversation(target, store.owner, id)
    };
}

// The tests share the two processes, so the destructive ones come last.
describe('two server processes', () => {
    let first: ServerProcess;
    let second: ServerProcess;

    beforeAll(async () => {
        // The dev server loads no sample data once a user exists.
        await createUser(server);
        [first, second] = await Promise.all([
            startServerProcess(DEV_SERVER_ENTRY, server),
            startServerProcess(DEV_SERVER_ENTRY, server)
        ]);
    }, STARTUP_TIMEOUT_MS);
    afterAll(killServerProcesses);

    test('deliver messages to each other, also those too large for one NOTIFY', async () => {
        const { connectBuyer, connectStaff } = await createParticipants();
        const [buyer, staff] = [await connectBuyer(first), await connectStaff(second)];
        const question = await buyer.sendMessage('ệ'.repeat(MAX_MESSAGE_LENGTH));
        expect(await staff.waitForEvents('message.new')).toEqual([question]);
        const answer = await staff.sendMessage('Dạ');
        expect(await buyer.waitForEvents('message.new', 2)).toEqual([question, answer]);
    });

    test('share whether a store is online', async () => {
        const { store, connectBuyer, connectStaff } = await createParticipants();
        const buyer = await connectBuyer(first);
        await buyer.socket.emitWithAck('presence.watch', {});
        await connectStaff(second);
        expect(await buyer.waitForEvents('presence.update')).toEqual([{ storeId: store.id, isOnline: true }]);
    });

    test('apply a revocation that another process published', async () => {
        const staff = await (await createParticipants()).connectStaff(second);
        const disconnection = new Promise((resolve) => staff.socket.once('disconnect', resolve));
        server.context.events.publish({ type: 'access.changed', userIds: [staff.id] });
        expect(await disconnection).toBe('io server disconnect');
    });

    test('lose and double nothing when one is killed mid-conversation', async () => {
        const { connectBuyer, connectStaff } = await createParticipants();
        const [buyer, staff] = [await connectBuyer(first), await connectStaff(second)];
        const clientIds = Array.from({ length: 90 }, (_, index) => `message-${index + 1}`);
        const attempts = clientIds.map((clientId) => buyer.sendMessage('a', { clientId }));
        const settledAttempts = Promise.allSettled(attempts);
        await attempts[9];
        await first.kill();

        const results = await settledAttempts;
        const reconnectedBuyer = await connectBuyer(second);
        for (const clientId of clientIds.filter((_, index) => results[index]!.status === 'rejected')) {
            await reconnectedBuyer.sendMessage('a', { clientId });
        }
        // The survivor cannot know which events died with the other process, so it makes its clients catch up.
        await waitUntil(() => staff.socket.disconnected, 'the survivor to notice the dead process', 40_000);

        const storedMessages = await staff.listMessages();
        const receivedSeqs = staff.getPayloads('message.new').map(({ seq }) => seq);
        expect(storedMessages.map(({ seq, clientId }) => [seq, clientId])).toEqual(
            clientIds.map((clientId, index) => [index + 1, clientId])
        );
        expect(new Set(receivedSeqs).size).toBe(receivedSeqs.length);
        expect(await staff.getConversation()).toMatchObject({ unreadCount: clientIds.length });
    });

    test('make their clients catch up and deliver again after the database connections are cut', async () => {
        const { connectBuyer, connectStaff } = await createParticipants();
        const staff = await connectStaff(second);
        await sql`
            select pg_terminate_backend(pid) from pg_stat_activity
            where datname = current_database() and pid <> pg_backend_pid()`.execute(server.context.db);
        await waitUntil(() => staff.socket.disconnected, 'the server to ask for a catch-up');

        const deliveredTexts: string[] = [];
        server.context.events.subscribe('message.created', ({ message }) => deliveredTexts.push(message.text));
        // Each process listens again after its own random delay, so earlier messages reach it only by catch-up.
        await waitUntil(async () => {
            await connectBuyer(second)
                .then((buyer) => buyer.sendMessage('Sau sự cố'))
                .catch(() => undefined);
            return deliveredTexts.length > 0;
        }, 'a message to cross processes');
        expect(deliveredTexts).toContain('Sau sự cố');
    });
});

describe('PeerMonitor', () => {
    function countLosses(batchNumbers: number[], finalBatchNumber?: number) {
        const monitor = new PeerMonitor();
        for (const batchNumber of batchNumbers) {
            monitor.recordBatch({ processId: 'peer', batchNumber, isFinal: batchNumber === finalBatchNumber });
        }
        return Array.from({ length: 20 }, () => monitor.detectLoss()).filter(Boolean).length;
    }

    test('accepts reordered batches and a clean stop', () => expect(countLosses([5, 7, 8, 6], 8)).toBe(0));
    test('does not assume that it is alone before others could be heard', () =>
        expect(new PeerMonitor().isOnlyProcess()).toBe(false));
    test('is not alone while another process sends heartbeats', () => {
        const monitor = new PeerMonitor();
        for (let batchNumber = 1; batchNumber <= 20; batchNumber++) {
            monitor.recordBatch({ processId: 'peer', batchNumber, isFinal: false });
            monitor.detectLoss();
        }
        expect(monitor.isOnlyProcess()).toBe(false);
    });
    test('reports a dropped batch once', () => expect(countLosses([1, 3], 3)).toBe(1));
    test('reports a process that falls silent once', () => expect(countLosses([1, 2])).toBe(1));
});
