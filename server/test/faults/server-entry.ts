// The process that the fault tests start: the dev server with its job workers, sending mail over real SMTP.
import { startDevServer } from '../../../dev/server/dev-server';
import { coreEnvironmentSchema, createCoreConfig, createLogger, readEnvironment } from '../../src/config';
import { createSmtpMailGateway } from '../../src/gateways';
import { startJobWorkers } from '../../src/jobs';

const environment = readEnvironment(coreEnvironmentSchema);
const server = await startDevServer({
    ...createCoreConfig(environment),
    filesDirectory: environment.FILES_DIRECTORY,
    dependencies: {
        logger: createLogger('error'),
        mail: createSmtpMailGateway(process.env.SMTP_URL!, 'no-reply@example.test')
    }
});
await startJobWorkers(server.context);
console.log(server.url);
