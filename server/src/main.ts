import { fileURLToPath } from 'node:url';
import { createCoreConfig, createLogger, productionEnvironmentSchema, readEnvironment } from './config';
import { exitWithError } from './exit-with-error';
import { createDiskFileStorage, createHttpSmsGateway, createSmtpMailGateway, systemClock } from './gateways';
import { startJobWorkers } from './jobs';
import { prepareDatabase } from './runtime';
import { closeOnSignal, createServer } from './server';

async function startProductionServer(): Promise<void> {
    const environment = readEnvironment(productionEnvironmentSchema);
    const logger = createLogger(environment.LOG_LEVEL);
    const appliedMigrations = await prepareDatabase(environment.DATABASE_URL, logger);

    const server = await createServer(
        {
            ...createCoreConfig(environment),
            host: environment.HOST,
            port: environment.PORT,
            tokenSecret: environment.TOKEN_SECRET,
            requireHttps: true,
            trustedProxies: environment.TRUSTED_PROXIES,
            corsOrigins: environment.CORS_ORIGINS,
            panelDirectory: fileURLToPath(new URL('../../panel/dist', import.meta.url))
        },
        {
            logger,
            clock: systemClock,
            files: createDiskFileStorage(environment.FILES_DIRECTORY),
            mail: createSmtpMailGateway(environment.SMTP_URL, environment.MAIL_FROM),
            sms: environment.SMS_GATEWAY_URL
                ? createHttpSmsGateway(environment.SMS_GATEWAY_URL, environment.SMS_GATEWAY_TOKEN)
                : null
        }
    );
    closeOnSignal(server);
    await startJobWorkers(server.context);
    logger.info({ port: server.port, appliedMigrations }, 'Server started');
}

await startProductionServer().catch(exitWithError);
