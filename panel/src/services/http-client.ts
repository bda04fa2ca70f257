import {
    buildRouteUrl,
    errorResponseSchema,
    IDEMPOTENCY_KEY_HEADER,
    type RouteDefinition,
    type RouteRequest,
    type RouteResponse
} from '@kho-zin/contract';
import axios, { isAxiosError, type AxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { ApiError, NetworkError } from './api-error';

const REQUEST_TIMEOUT_MS = 30_000;
const FILE_TRANSFER_TIMEOUT_MS = 10 * 60_000;

export type ApiRequest<Route extends RouteDefinition> = RouteRequest<Route, File>;

interface RequestParts {
    params?: Record<string, unknown>;
    query?: Record<string, unknown>;
    body?: object;
    file?: File;
    idempotencyKey?: string;
}

// `indexes: null` repeats the key of an array (a=1&a=2), which is the form that Express parses.
const httpClient = axios.create({ paramsSerializer: { indexes: null } });

export function buildRequestConfig<Route extends RouteDefinition>(
    route: Route,
    request: ApiRequest<Route>
): AxiosRequestConfig {
    const { params, query, body, file, idempotencyKey } = request as RequestParts;
    return {
        method: route.method,
        url: buildRouteUrl(route, params),
        params: query,
        data: file ? axios.toFormData({ ...body, file }, new FormData(), { indexes: null }) : body,
        headers: { [IDEMPOTENCY_KEY_HEADER]: idempotencyKey },
        timeout: file || route.response === 'file' ? FILE_TRANSFER_TIMEOUT_MS : REQUEST_TIMEOUT_MS
    };
}

async function convertAxiosError(error: AxiosError): Promise<Error> {
    const data = error.response?.data;
    // A failed download carries its JSON error as a Blob.
    const isJsonBlob = data instanceof Blob && data.type.includes('json');
    const parsed = errorResponseSchema.safeParse(isJsonBlob ? JSON.parse(await data.text()) : data);
    return error.response && parsed.success
        ? new ApiError(error.response.status, parsed.data.error)
        : new NetworkError(error.message, { cause: error });
}

/** Sends one request. Rejects with ApiError or NetworkError. */
export async function sendRequest(config: AxiosRequestConfig, accessToken?: string): Promise<AxiosResponse<unknown>> {
    const headers = { ...config.headers, Authorization: accessToken && `Bearer ${accessToken}` };
    try {
        return await httpClient.request({ ...config, headers });
    } catch (error) {
        throw isAxiosError(error) ? await convertAxiosError(error) : error;
    }
}

export function parseResponse<Route extends RouteDefinition>(
    route: Route,
    response: AxiosResponse<unknown>
): RouteResponse<Route> {
    const schema = route.response;
    return (typeof schema === 'string' ? undefined : schema.parse(response.data)) as RouteResponse<Route>;
}
