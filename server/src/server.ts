import { createSecretKey } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Express } from 'express';
import { createApp } from './app';
import type { ServerConfig } from './config';
import type { ServerContext } from './context';
import type { MailGateway, SmsGateway } from './gateways';
import { createHttpServer, drainHttpServer } from './http-server';
import { attachRealtime } from './realtime';
import { createRuntime, type RuntimeDependencies } from './runtime';

const DRAIN_TIMEOUT_MS = 20_000;

export interface ServerDependencies extends RuntimeDependencies {
    mail: MailGateway;
    sms: SmsGateway | null;
}

export interface RunningServer {
    context: ServerContext;
    app: Express;
    port: number;
    /** Stops accepting work, waits for requests and jobs in progress, then closes the database connections. */
    close(): Promise<void>;
}

/** Serves HTTP and sockets on a migrated database. The entry point starts the job workers. */
export async function createServer(config: ServerConfig, dependencies: ServerDependencies): Promise<RunningServer> {
    const runtime = await createRuntime(config, dependencies);
    const context: ServerContext = {
        ...runtime.context,
        config,
        tokenKey: createSecretKey(config.tokenSecret, 'utf8'),
        mail: dependencies.mail,
        sms: dependencies.sms
    };
    const app = createApp(context);
    const httpServer = createHttpServer(app);
    attachRealtime(context, runtime.io, httpServer);
    await once(httpServer.listen(config.port, config.host), 'listening');

    return {
        context,
        app,
        port: (httpServer.address() as AddressInfo).port,
        async close() {
            const drained = Promise.all([
                drainHttpServer(httpServer, DRAIN_TIMEOUT_MS),
                context.jobQueue.stop({ timeout: DRAIN_TIMEOUT_MS })
            ]);
            runtime.io.engine.close();
            await drained;
            await runtime.close();
        }
    };
}

export function closeOnSignal(server: RunningServer): void {
    let closing: Promise<void> | undefined;
    for (const signal of ['SIGTERM', 'SIGINT']) {
        process.on(signal, () => {
            server.context.logger.info({ signal }, 'Draining');
            closing ??= server.close().then(() => process.exit(0));
        });
    }
}
