import { execFile } from 'node:child_process';

/** Runs `npm run -s cli` as an operator would, against the server's database and files. */
export function runCli(server: { databaseUrl: string; filesDirectory: string }, args: string[]) {
    const env = { ...process.env, DATABASE_URL: server.databaseUrl, FILES_DIRECTORY: server.filesDirectory };
    return new Promise<{ exitCode: number; stdout: string; stderr: string }>((resolve) => {
        execFile('npm', ['run', '-s', 'cli', '--', ...args], { env }, (error, stdout, stderr) =>
            resolve({ exitCode: Number(error?.code ?? 0), stdout, stderr })
        );
    });
}
