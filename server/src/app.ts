import { API_PREFIX } from '@kho-zin/contract';
import compression from 'compression';
import cookieParser from 'cookie-parser';
import cors from 'cors';
import express, { type Express } from 'express';
import type { ServerContext } from './context';
import { PANEL_COOKIE_PATH } from './controllers/auth.controller';
import { createErrorHandler, rejectUnknownRoute } from './middleware/error.middleware';
import { createRequestLog, REQUEST_ID_HEADER } from './middleware/request-log.middleware';
import { createAddressRateLimit, createSecurityHeaders, rejectPlainHttp } from './middleware/security.middleware';
import { createApiRouter } from './routes/api.routes';
import { createDocsRouter, DOCS_PATH } from './routes/docs.routes';
import { createHealthRouter } from './routes/health.routes';
import { createPanelRouter } from './routes/panel.routes';

export function createApp(context: ServerContext): Express {
    const { config, logger } = context;
    const app = express();
    app.set('trust proxy', config.trustedProxies);
    // API replies are never cached, so hashing them is wasted work.
    app.set('etag', false);

    app.use(createRequestLog(logger), createSecurityHeaders(config));
    if (config.corsOrigins.length > 0) {
        app.use(
            cors({
                origin: config.corsOrigins,
                exposedHeaders: ['Content-Disposition', 'Date', REQUEST_ID_HEADER],
                maxAge: 3600
            })
        );
    }
    // Before the HTTPS check: load balancers probe the server directly.
    app.use('/health', createHealthRouter(context));
    if (config.requireHttps) app.use(rejectPlainHttp);
    app.use(createAddressRateLimit(config));

    app.use(PANEL_COOKIE_PATH, cookieParser());
    app.use(API_PREFIX, createApiRouter(context));
    app.use(DOCS_PATH, compression(), createDocsRouter());
    app.use('/api', rejectUnknownRoute);
    app.use('/admin', compression(), createPanelRouter(config.panelDirectory));
    app.use(createErrorHandler(logger));
    return app;
}
