import pg from 'pg';
import { createRuntime, type Runtime } from '../../src/runtime';
import { setUpTestServer, waitUntil } from '../support';

const DETECTION_TIMEOUT_MS = 40_000;

const server = setUpTestServer();
const publishEvent = (name: string) => server.context.events.publish({ type: 'cache.invalidated', name });

async function waitUntilEventsAreWithheld() {
    const payloads: string[] = [];
    const listener = new pg.Client(server.databaseUrl).on('notification', ({ payload }) => payloads.push(payload!));
    await listener.connect();
    await listener.query('listen "socket.io#/"');
    await waitUntil(
        () => {
            publishEvent('probe');
            return payloads.some((payload) => payload.includes('"hasWithheldEvents":true'));
        },
        'a heartbeat that reports withheld events',
        DETECTION_TIMEOUT_MS
    ).finally(() => listener.end());
}

describe('a process that joins a server which was alone', () => {
    const invalidatedNames: string[] = [];
    let missCount = 0;
    let newProcess: Runtime;

    beforeAll(async () => {
        await waitUntilEventsAreWithheld();
        newProcess = await createRuntime(server.context.config, server.context);
        newProcess.context.events.subscribe('events.missed', () => (missCount += 1));
        newProcess.context.events.subscribe('cache.invalidated', ({ name }) => invalidatedNames.push(name));
        // The server has not heard of the new process yet.
        publishEvent('withheld');
        await waitUntil(() => missCount > 0, 'the report of missed events');
    }, DETECTION_TIMEOUT_MS * 2);
    afterAll(() => newProcess.close());

    test('receives the later events, after one report that it missed some', async () => {
        publishEvent('shared');
        await waitUntil(() => invalidatedNames.length > 0, 'the event');
        expect({ invalidatedNames, missCount }).toEqual({ invalidatedNames: ['shared'], missCount: 1 });
    });
});
