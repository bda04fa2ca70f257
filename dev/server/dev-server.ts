import { fileURLToPath } from 'node:url';
import express from 'express';
import { createLogger, type ServerConfig } from '../../server/src/config';
import { createDiskFileStorage } from '../../server/src/gateways';
import { createServer, type RunningServer, type ServerDependencies } from '../../server/src/server';
import { createAdjustableClock, type AdjustableClock } from './adjustable-clock';
import { createOutbox, type Outbox } from './outbox';

const DEV_CONFIG: Omit<ServerConfig, 'databaseUrl'> = {
    databasePoolSize: 10,
    rateLimitFactor: 1,
    host: '127.0.0.1',
    port: 0,
    tokenSecret: 'kho-zin-development-token-secret',
    requireHttps: false,
    trustedProxies: [],
    corsOrigins: [/^http:\/\/(localhost|127\.0\.0\.1):\d+$/],
    panelDirectory: fileURLToPath(new URL('../../panel/dist', import.meta.url))
};

export interface DevServerOptions extends Partial<ServerConfig> {
    /** Of a migrated database. */
    databaseUrl: string;
    filesDirectory: string;
    /** A web export of dev/mobile, served at the root. */
    webAppDirectory?: string;
    dependencies?: Partial<ServerDependencies>;
}

export interface DevServer extends RunningServer {
    url: string;
    clock: AdjustableClock;
    outbox: Outbox;
}

export function createWebAppRouter(webAppDirectory: string): express.Router {
    return express
        .Router()
        .use((_request, response, next) => {
            // The panel's policy forbids the WebAssembly barcode decoder that the browser build uses.
            response.removeHeader('Content-Security-Policy');
            response.setHeader('Cache-Control', 'no-cache');
            next();
        })
        .use(express.static(webAppDirectory))
        .get('/{*screenPath}', (_request, response) => response.sendFile('index.html', { root: webAppDirectory }));
}

/** Starts the real server with the development stand-ins handed in. It does not start the job workers. */
export async function startDevServer({
    filesDirectory,
    webAppDirectory,
    dependencies,
    ...config
}: DevServerOptions): Promise<DevServer> {
    const clock = createAdjustableClock();
    const outbox = createOutbox();
    const server = await createServer(
        { ...DEV_CONFIG, ...config },
        {
            clock,
            mail: outbox.mail,
            sms: outbox.sms,
            files: createDiskFileStorage(filesDirectory),
            logger: createLogger('error', process.stderr),
            ...dependencies
        }
    );
    server.app.get('/dev/outbox', (_request, response) => response.json(outbox.messages.toReversed()));
    if (webAppDirectory) server.app.use(createWebAppRouter(webAppDirectory));
    return { ...server, url: `http://127.0.0.1:${server.port}`, clock, outbox };
}
