import { existsSync } from 'node:fs';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { createTemporaryDatabase, dropDatabase } from '../../dev/server/databases';
import { startDevServer } from '../../dev/server/dev-server';
import type { TestServer } from '../../server/test/support';

export const WEB_APP_DIRECTORY = fileURLToPath(new URL('../../dev/mobile/dist', import.meta.url));

/** Starts a server on its own copy of the sample data. It serves the app at / and the panel at /admin. */
export async function startSampleServer(): Promise<TestServer> {
    const databaseUrl = await createTemporaryDatabase(process.env.TEMPLATE_DATABASE_URL);
    const filesDirectory = await mkdtemp(path.join(os.tmpdir(), 'kho-zin-files-'));
    const templateDirectory = process.env.TEMPLATE_FILES_DIRECTORY!;
    if (existsSync(templateDirectory)) await cp(templateDirectory, filesDirectory, { recursive: true });

    const server = await startDevServer({
        databaseUrl,
        filesDirectory,
        webAppDirectory: WEB_APP_DIRECTORY,
        rateLimitFactor: 1000
    });
    return { ...server, databaseUrl, filesDirectory };
}

export async function stopSampleServer(server: TestServer) {
    await server.close();
    await dropDatabase(server.databaseUrl);
    await rm(server.filesDirectory, { recursive: true });
}
