import { once } from 'node:events';
import https from 'node:https';
import type { AddressInfo } from 'node:net';
import express from 'express';
import { createProxyServer } from 'http-proxy-3';
import { generate as generateCertificate } from 'selfsigned';
import { createWebAppRouter } from '../../dev/server/dev-server';
import { WEB_APP_DIRECTORY } from './sample-server';

const SERVER_PATH = /^\/(api|admin|health)\b/;

/** Terminates TLS on loopback in front of `serverUrl`, and serves the app's web export on the same origin. */
export async function startTlsProxy(serverUrl: string) {
    const proxy = createProxyServer({ target: serverUrl, xfwd: true });
    proxy.on('error', (_error, _request, response) => response.destroy());
    const app = express()
        .all(SERVER_PATH, (request, response) => proxy.web(request, response))
        .use(createWebAppRouter(WEB_APP_DIRECTORY));

    const certificate = await generateCertificate([{ name: 'commonName', value: '127.0.0.1' }], {
        algorithm: 'sha256'
    });
    const server = https.createServer({ key: certificate.private, cert: certificate.cert }, app);
    server.on('upgrade', (request, socket, head) => proxy.ws(request, socket, head));
    await once(server.listen(0, '127.0.0.1'), 'listening');

    return {
        url: `https://127.0.0.1:${(server.address() as AddressInfo).port}`,
        close: () => server.close().closeAllConnections()
    };
}
