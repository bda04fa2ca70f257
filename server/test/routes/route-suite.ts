import { createLogger } from '../../src/config';
import type { FileStorage } from '../../src/gateways';
import { setUpTestServer } from '../support';
import { createDatabaseSnapshot, type DatabaseSnapshot } from './database-snapshot';
import { createRouteFixture, type RouteFixture } from './fixture';

/** Never removes a file, because restoring the snapshot brings its record back. */
function createAppendOnlyStorage(): FileStorage {
    const bytesByKey = new Map<string, Buffer>();
    return {
        write: async (key, bytes) => void bytesByKey.set(key, bytes),
        read: async (key) => bytesByKey.get(key)!,
        remove: async () => undefined
    };
}

/** Gives the test file a server with a record of every kind. The returned object is filled before the first test. */
export function setUpRouteSuite() {
    const errorLogs: string[] = [];
    const logger = createLogger('error', { write: (line) => errorLogs.push(line) });
    // Registered before the server's own hook, which drops the database.
    afterAll(() => suite.snapshot?.close());
    const server = setUpTestServer({ dependencies: { files: createAppendOnlyStorage(), logger } });
    const suite = { server, errorLogs } as {
        server: typeof server;
        errorLogs: string[];
        fixture: RouteFixture;
        snapshot: DatabaseSnapshot;
    };

    beforeAll(async () => {
        suite.fixture = await createRouteFixture(server);
        suite.snapshot = await createDatabaseSnapshot(server);
    }, 120_000);
    return suite;
}
