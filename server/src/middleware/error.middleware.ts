import type { ErrorRequestHandler, RequestHandler } from 'express';
import type { Logger } from 'pino';
import { AppError } from '../errors';
import { reportError } from './error-report';
import { REQUEST_ID_HEADER } from './request-log.middleware';

export const rejectUnknownRoute: RequestHandler = (request) => {
    throw new AppError('not_found', `No ${request.method} route matches this path.`);
};

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
    return (error, _request, response, _next) => {
        const { status, body } = reportError(logger, error, String(response.getHeader(REQUEST_ID_HEADER)));
        if (response.headersSent) {
            // Closing the connection is the only way left to tell the client that a download is incomplete.
            response.destroy();
            return;
        }
        const retryAfterSeconds = body.error.details?.retryAfterSeconds;
        if (typeof retryAfterSeconds === 'number') response.setHeader('Retry-After', retryAfterSeconds);
        response.status(status).json(body);
    };
}
