import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { createTemporaryDatabase, dropDatabase } from '../../dev/server/databases';
import { waitUntil } from '../../server/test/support';

const STARTUP_TIMEOUT_MS = 90_000;

export type Deployment = Awaited<ReturnType<typeof createDeployment>>;

/** An empty database and files directory on which tests start the built production server. */
export async function createDeployment() {
    const databaseUrl = await createTemporaryDatabase();
    const filesDirectory = await mkdtemp(path.join(os.tmpdir(), 'kho-zin-files-'));
    const env = {
        ...process.env,
        NODE_OPTIONS: '',
        DATABASE_URL: databaseUrl,
        FILES_DIRECTORY: filesDirectory,
        LOG_LEVEL: 'info',
        HOST: '127.0.0.1',
        PORT: '0',
        TOKEN_SECRET: randomBytes(48).toString('base64'),
        TRUSTED_PROXIES: 'loopback',
        // Never contacted: no account of these tests has a verified address.
        SMTP_URL: 'smtp://127.0.0.1:2525',
        MAIL_FROM: 'no-reply@example.test'
    };
    const stopFunctions: (() => Promise<unknown>)[] = [];

    async function startServer() {
        const child = spawn(process.execPath, ['server/dist/main.js'], { env, stdio: ['ignore', 'pipe', 'inherit'] });
        const exitCode = once(child, 'exit').then(([code]) => code);
        const stop = () => {
            child.kill('SIGTERM');
            return exitCode;
        };
        stopFunctions.push(stop);

        const logEntries: { msg: string; port: number; appliedMigrations: string[] }[] = [];
        createInterface(child.stdout).on('line', (line) => logEntries.push(JSON.parse(line)));
        async function waitForLogEntry(message: string) {
            const findEntry = () => logEntries.find((entry) => entry.msg === message);
            await waitUntil(findEntry, `the log entry "${message}"`, STARTUP_TIMEOUT_MS);
            return findEntry()!;
        }

        const { port, appliedMigrations } = await waitForLogEntry('Server started');
        return { url: `http://127.0.0.1:${port}`, appliedMigrations, waitForLogEntry, stop };
    }

    async function destroy() {
        await Promise.all(stopFunctions.map((stop) => stop()));
        await dropDatabase(databaseUrl);
        await rm(filesDirectory, { recursive: true });
    }

    return { databaseUrl, filesDirectory, startServer, destroy };
}
