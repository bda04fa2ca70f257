import { coreEnvironmentSchema, createCoreConfig, createLogger, readEnvironment } from '../config';
import type { Context } from '../context';
import { createDiskFileStorage, systemClock } from '../gateways';
import { createRuntime } from '../runtime';

// Standard output carries only the command's result.
export const commandLogger = createLogger('warn', process.stderr);

export function printResult(result: object): void {
    console.log(JSON.stringify(result));
}

/** Runs `command` against DATABASE_URL and prints its result as JSON. Running servers receive its events. */
export async function runCommand(command: (context: Context) => Promise<object>): Promise<void> {
    const environment = readEnvironment(coreEnvironmentSchema);
    const runtime = await createRuntime(createCoreConfig(environment), {
        clock: systemClock,
        files: createDiskFileStorage(environment.FILES_DIRECTORY),
        logger: commandLogger
    });
    try {
        printResult(await command(runtime.context));
    } finally {
        await runtime.close();
    }
}
