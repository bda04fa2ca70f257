import {
    API_PREFIX,
    ERROR_DEFINITIONS,
    IDEMPOTENCY_KEY_HEADER,
    isErrorCode,
    ROUTE_GROUPS,
    type ParsedPart,
    type RouteDefinition,
    type User
} from '@kho-zin/contract';
import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';
import type { FileContent } from '../../src/gateways/sharing';
import type { ApiResponse } from '../../src/services/api/ApiClient';
import { ApiError } from '../../src/utils/ApiError';

export interface FakeRequest<Route extends RouteDefinition = RouteDefinition> {
    params: ParsedPart<Route, 'params'>;
    query: ParsedPart<Route, 'query'>;
    body: ParsedPart<Route, 'body'>;
    user: Route['access'] extends 'public' ? User | undefined : User;
    /** The name of the uploaded file. */
    fileName: string | undefined;
    idempotencyKey: string | undefined;
}

/** Returns the reply, or throws an ApiError to refuse. The codes `offline` and `timeout` simulate a lost reply. */
type RouteHandler<Route extends RouteDefinition> = (
    request: FakeRequest<Route>
) => ApiResponse<Route> | Promise<ApiResponse<Route>>;

// Routes with fewer params come first, so that a literal segment wins over `:id`.
const ROUTE_PATTERNS = Object.values(ROUTE_GROUPS)
    .flatMap((group) => Object.values(group))
    .sort((first, second) => first.path.split(':').length - second.path.split(':').length)
    .map((route) => ({
        route,
        pattern: new RegExp(`^${API_PREFIX}${route.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`)
    }));

function matchRoute({ method, url }: InternalAxiosRequestConfig) {
    const path = url!.split('?')[0]!;
    const match = ROUTE_PATTERNS.find(
        ({ route, pattern }) => route.method === method!.toUpperCase() && pattern.test(path)
    );
    if (!match) throw new ApiError('not_found');
    const segments = Object.entries(match.pattern.exec(path)!.groups ?? {});
    const params = Object.fromEntries(segments.map(([name, value]) => [name, decodeURIComponent(value)]));
    return { route: match.route, params };
}

function parsePart(schema: RouteDefinition['body'], value: unknown) {
    const result = schema?.safeParse(value);
    if (result?.error) throw new ApiError('validation_failed', { issues: result.error.issues });
    return result?.data;
}

/** An in-memory stand-in for the HTTP API. It replaces axios's network adapter, so the app's real client runs above it. */
export class FakeApi {
    isReachable = true;
    /** Above 0, a reply arrives while the test awaits it, instead of between two of its steps and outside `act`. */
    latencyMs = 0;
    readonly users: User[] = [];
    readonly usersByAccessToken = new Map<string, User>();
    readonly usersByRefreshToken = new Map<string, User>();
    private readonly handlers = new Map<RouteDefinition, (request: never) => unknown>();
    private readonly requestLog: { route: RouteDefinition; request: unknown }[] = [];

    /** Sets or replaces the handler of `route`. A route without a handler answers 404. */
    handle<Route extends RouteDefinition>(route: Route, handler: RouteHandler<Route>) {
        this.handlers.set(route, handler);
    }

    /** Returns the requests to `route` that passed authentication and validation, oldest first. */
    getRequests<Route extends RouteDefinition>(route: Route) {
        return this.requestLog
            .filter((entry) => entry.route === route)
            .map(({ request }) => request as FakeRequest<Route>);
    }

    readonly adapter: AxiosAdapter = async (config) => {
        const response = { status: 200, statusText: '', headers: {}, config };
        if (this.latencyMs > 0) await new Promise((resolve) => setTimeout(resolve, this.latencyMs));
        try {
            if (!this.isReachable) throw new ApiError('offline');
            const { route, params } = matchRoute(config);
            const reply = await this.dispatch(route, params, config);
            if (route.response !== 'file') return { ...response, data: JSON.stringify(reply) };
            const { bytes, mimeType } = reply as FileContent;
            return { ...response, headers: { 'content-type': mimeType }, data: bytes };
        } catch (error) {
            if (!(error instanceof ApiError)) throw error;
            const { code, message, details } = error;
            if (!isErrorCode(code)) {
                throw new AxiosError(message, code === 'timeout' ? AxiosError.ETIMEDOUT : AxiosError.ERR_NETWORK);
            }
            const json = JSON.stringify({ error: { code, message, details, requestId: 'fake' } });
            const data = config.responseType === 'arraybuffer' ? new TextEncoder().encode(json) : json;
            return { ...response, status: ERROR_DEFINITIONS[code].status, data };
        }
    };

    private dispatch(
        route: RouteDefinition,
        params: object,
        { headers, data, params: query }: InternalAxiosRequestConfig
    ) {
        const accessToken = (headers.get('Authorization') as string | undefined)?.replace('Bearer ', '');
        const user = this.usersByAccessToken.get(accessToken ?? '');
        if (!user && (accessToken || route.access !== 'public')) throw new ApiError('unauthenticated');

        const fields = route.upload ? Object.fromEntries(data.entries()) : JSON.parse(data ?? '{}');
        const request = {
            params: parsePart(route.params, params),
            query: parsePart(route.query, query ?? {}),
            body: parsePart(route.body, fields),
            user,
            fileName: fields.file,
            idempotencyKey: headers.get(IDEMPOTENCY_KEY_HEADER)
        };
        this.requestLog.push({ route, request });

        const handler = this.handlers.get(route);
        if (!handler) throw new ApiError('not_found');
        return handler(request as never);
    }
}
