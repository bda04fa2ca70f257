import {
    coreEnvironmentSchema,
    createCoreConfig,
    createLogger,
    portSchema,
    readEnvironment
} from '../../server/src/config';
import { exitWithError } from '../../server/src/exit-with-error';
import { startJobWorkers } from '../../server/src/jobs';
import { closeOnSignal } from '../../server/src/server';
import { ensureDatabase, getDevDatabaseUrl } from './databases';
import { startDevServer } from './dev-server';
import { prepareSampleDatabase } from './sample-data';

async function runDevServer(): Promise<void> {
    const environment = readEnvironment(coreEnvironmentSchema.extend({ PORT: portSchema }), {
        LOG_LEVEL: 'warn',
        ...process.env,
        DATABASE_URL: getDevDatabaseUrl()
    });
    await ensureDatabase(environment.DATABASE_URL);
    await prepareSampleDatabase(environment.DATABASE_URL, environment.FILES_DIRECTORY);

    const server = await startDevServer({
        ...createCoreConfig(environment),
        port: environment.PORT,
        filesDirectory: environment.FILES_DIRECTORY,
        dependencies: { logger: createLogger(environment.LOG_LEVEL) }
    });
    closeOnSignal(server);
    await startJobWorkers(server.context);

    console.log(`The dev server is at ${server.url}; the test logins are in dev/accounts.json.`);
}

await runDevServer().catch(exitWithError);
