import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { createTemporaryDatabase, dropDatabase } from '../../../dev/server/databases';
import { startDevServer, type DevServer, type DevServerOptions } from '../../../dev/server/dev-server';

export type TestServer = DevServer & { databaseUrl: string; filesDirectory: string };

/** Gives the test file its own database and server. The returned object is filled before the first test. */
export function setUpTestServer(
    options: Partial<DevServerOptions> = {},
    createDatabase = () => createTemporaryDatabase(process.env.TEMPLATE_DATABASE_URL)
) {
    const server = {} as TestServer;
    beforeAll(async () => {
        const databaseUrl = await createDatabase();
        const filesDirectory = await mkdtemp(path.join(os.tmpdir(), 'kho-zin-files-'));
        Object.assign(
            server,
            { databaseUrl, filesDirectory },
            await startDevServer({ databaseUrl, filesDirectory, rateLimitFactor: 1000, ...options })
        );
    });
    afterEach(() => server.clock.reset());
    afterAll(async () => {
        await server.close();
        await dropDatabase(server.databaseUrl);
        await rm(server.filesDirectory, { recursive: true });
    });
    return server;
}
