import { randomUUID } from 'node:crypto';
import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

export const REQUEST_ID_HEADER = 'X-Request-Id';

/** Assigns the request id and logs one line per request. It logs the route pattern, since URLs hold search text. */
export function createRequestLog(logger: Logger): RequestHandler {
    return (request, response, next) => {
        const requestId = randomUUID();
        const startTime = performance.now();
        response.setHeader(REQUEST_ID_HEADER, requestId);
        response.on('finish', () => {
            const durationMs = Math.round(performance.now() - startTime);
            logger.info(
                {
                    requestId,
                    method: request.method,
                    route: request.route?.path,
                    status: response.statusCode,
                    durationMs
                },
                'Request completed'
            );
        });
        next();
    };
}
