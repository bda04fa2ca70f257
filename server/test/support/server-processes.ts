import assert from 'node:assert/strict';
import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { waitUntil } from './wait-until';

export const DEV_SERVER_ENTRY = 'dev/server/main.ts';
/** Long enough to load the sample data on a busy machine. */
export const STARTUP_TIMEOUT_MS = 300_000;

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

const runningProcesses = new Set<ChildProcess>();

async function killProcess(child: ChildProcess) {
    if (child.kill('SIGKILL')) await once(child, 'exit');
}

/** Runs `entryPath` on a free port and waits until it prints its URL. */
export async function startServerProcess(
    entryPath: string,
    storage: { databaseUrl: string; filesDirectory: string },
    variables: NodeJS.ProcessEnv = {}
) {
    const env = {
        ...process.env,
        DATABASE_URL: storage.databaseUrl,
        FILES_DIRECTORY: storage.filesDirectory,
        PORT: '0',
        RATE_LIMIT_FACTOR: '1000',
        ...variables
    };
    const child = spawn(process.execPath, ['--import', 'tsx', entryPath], {
        env,
        stdio: ['ignore', 'pipe', 'inherit']
    });
    runningProcesses.add(child);
    child.once('exit', () => runningProcesses.delete(child));

    let output = '';
    child.stdout.on('data', (chunk) => (output += chunk));
    function findUrl() {
        assert(runningProcesses.has(child), `${entryPath} exited before it printed its URL.`);
        return /http:\/\/127\.0\.0\.1:\d+/.exec(output)?.[0];
    }
    await waitUntil(findUrl, 'the server process to start', STARTUP_TIMEOUT_MS);
    return {
        url: findUrl()!,
        getOutput: () => output,
        isRunning: () => runningProcesses.has(child),
        kill: () => killProcess(child)
    };
}

export function killServerProcesses() {
    return Promise.all([...runningProcesses].map(killProcess));
}
