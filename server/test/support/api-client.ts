import assert from 'node:assert';
import {
    buildRouteUrl,
    IDEMPOTENCY_KEY_HEADER,
    type RouteDefinition,
    type RouteRequest,
    type RouteResponse
} from '@kho-zin/contract';
import supertest from 'supertest';
import type { UploadedFile } from '../../src/services/files';

interface UncheckedRequest {
    params?: Record<string, unknown>;
    query?: object;
    body?: object;
    file?: UploadedFile;
    idempotencyKey?: string;
}

export type ApiClient = ReturnType<typeof createApiClient>;

/** An HTTP client for contract routes. Without `getAccessToken` it is a guest. */
export function createApiClient(serverUrl: string, getAccessToken?: () => string) {
    function createRequest(method: string, url: string) {
        const request = supertest(serverUrl)[method.toLowerCase() as 'get'](url);
        return getAccessToken ? request.auth(getAccessToken(), { type: 'bearer' }) : request;
    }

    /** Returns the raw response, whatever its status. A download's body is a Buffer. */
    async function send(route: RouteDefinition, { params, query, body, file, idempotencyKey }: UncheckedRequest = {}) {
        const request = createRequest(route.method, buildRouteUrl(route, params)).query(query ?? {});
        if (idempotencyKey) request.set(IDEMPOTENCY_KEY_HEADER, idempotencyKey);
        if (file) request.field({ ...body }).attach('file', file.bytes, file.name);
        else if (body) request.send(body);
        return route.response === 'file' ? readBinaryResponse(request) : request;
    }

    async function readBinaryResponse(request: supertest.Test) {
        const response = await request.responseType('blob');
        if (response.type === 'application/json') response.body = JSON.parse(response.body.toString());
        return response;
    }

    return {
        send,
        /** Returns the reply. Fails unless the call succeeds and the reply has exactly the fields of its schema. */
        async call<Route extends RouteDefinition>(route: Route, request?: RouteRequest<Route, UploadedFile>) {
            const { ok, status, body } = await send(route, request as UncheckedRequest);
            if (!ok) throw new Error(`${route.method} ${route.path} returned ${status}: ${JSON.stringify(body)}`);
            if (typeof route.response === 'string') return body as RouteResponse<Route>;
            const parsedBody = route.response.parse(body);
            assert.deepEqual(body, parsedBody);
            return parsedBody as RouteResponse<Route>;
        },
        /** Returns `{status, code, message, details}`. Fails if the call succeeds. */
        async callExpectingError(route: RouteDefinition, request?: UncheckedRequest) {
            const { ok, status, body } = await send(route, request);
            if (ok) throw new Error(`${route.method} ${route.path} returned ${status}, but an error was expected.`);
            return { status, ...body.error };
        },
        /** Downloads a server-relative URL from a reply, such as an `imageUrl`. */
        download: (url: string) => readBinaryResponse(createRequest('GET', url))
    };
}
