import { promisify } from 'node:util';
import { IDEMPOTENCY_KEY_HEADER, MAX_JSON_BODY_BYTES, type HttpMethod } from '@kho-zin/contract';
import compression from 'compression';
import express, { type Request, type RequestHandler, type Router } from 'express';
import { ipKeyGenerator } from 'express-rate-limit';
import type { ServerContext } from '../context';
import { ROUTE_HANDLERS } from '../controllers';
import type { RouteHandler } from '../controllers/route-handler';
import { readUpload } from '../middleware/upload.middleware';
import { parseInput } from '../middleware/validation';
import { assertAccessLevel, type Actor } from '../services/access';
import { authenticateToken } from '../services/auth';
import type { FileContent } from '../services/files';
import { createIdempotencyKey } from '../services/idempotency';
import { sendFile } from './file-response';
import { sendJson } from './json-response';

const readJsonBody = promisify(express.json({ limit: MAX_JSON_BODY_BYTES }));

async function authenticateRequest(context: ServerContext, request: Request): Promise<Actor | null> {
    const header = request.headers.authorization;
    return header ? authenticateToken(context, header.replace(/^Bearer /i, '')) : null;
}

function createRequestHandler(context: ServerContext, { route, handle }: RouteHandler): RequestHandler {
    return async (request, response) => {
        // Authorization comes first, so that the body of a refused request is never buffered.
        const actor = route.ignoresToken ? null : await authenticateRequest(context, request);
        assertAccessLevel(actor, route.access);

        const file = route.upload && (await readUpload(request, response, route.upload.maxBytes));
        if (route.body && !route.upload) await readJsonBody(request, response);
        const params = route.params && parseInput(route.params, request.params, 'params');
        const query = route.query && parseInput(route.query, request.query, 'query');
        const body = route.body && parseInput(route.body, request.body ?? {}, 'body');

        const key = route.idempotent && request.get(IDEMPOTENCY_KEY_HEADER);
        const idempotencyKey =
            key && actor
                ? createIdempotencyKey(actor.userId, key, [route.method, route.path, params, body], file?.bytes)
                : null;
        // One IPv6 subscriber holds a whole subnet, which therefore counts as one address.
        const clientAddress = ipKeyGenerator(request.ip ?? '');

        const result = await handle({
            context,
            actor,
            params,
            query,
            body,
            file,
            idempotencyKey,
            clientAddress,
            request,
            response
        });

        response.setHeader('Cache-Control', 'no-store');
        if (route.response === 'file') await sendFile(response, result as FileContent);
        else if (route.response === 'empty') response.status(204).end();
        else await sendJson(request, response, result);
    };
}

/** Orders literal segments before parameters, so that /products/suggestions is not read as /products/:sku. */
function compareSpecificity(first: RouteHandler, second: RouteHandler): number {
    const getSortKey = ({ route }: RouteHandler) =>
        route.path
            .split('/')
            .map((segment) => (segment.startsWith(':') ? '1' : '0'))
            .join('');
    return getSortKey(first).localeCompare(getSortKey(second));
}

function getFirstSegment(path: string): string | undefined {
    return path.split('/', 2)[1];
}

/** Express tries a router's routes one by one, so each first path segment gets a router of its own. */
export function createApiRouter(context: ServerContext): RequestHandler {
    const routersBySegment = new Map<string | undefined, Router>();
    for (const handler of ROUTE_HANDLERS.toSorted(compareSpecificity)) {
        const { method, path, response } = handler.route;
        const middleware = response === 'file' ? [compression()] : [];
        const router = routersBySegment.get(getFirstSegment(path)) ?? express.Router();
        routersBySegment.set(getFirstSegment(path), router);
        router[method.toLowerCase() as Lowercase<HttpMethod>](path, middleware, createRequestHandler(context, handler));
    }
    return (request, response, next) => {
        const router = routersBySegment.get(getFirstSegment(request.path));
        return router ? router(request, response, next) : next();
    };
}
